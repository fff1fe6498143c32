import { useEffect } from 'react';

import { useUserRefresh } from '@/queries/account';
import { useTokenRenewal } from '@/queries/auth';
import { useLiveConnection } from '@/queries/liveUpdates';
import { useTimeZoneUpdate } from '@/queries/profile';
import { removeStoredReplies } from '@/queries/queryClient';
import { getSession } from '@/stores/session';
import { cancelAllReminders } from '@/utils/reminders';

/** Background work that lasts for one sign-in. Its key is the user's id. */
export function SessionEffects({ userId }: { userId: string }) {
  useUserRefresh();
  useTokenRenewal();
  useTimeZoneUpdate();
  useLiveConnection();

  // After a 401, cached replies and reminders go. Unsent work stays for the same user's next sign-in.
  useEffect(
    () => () => {
      if (getSession()?.user.id === userId) return;
      void removeStoredReplies(userId);
      void cancelAllReminders();
    },
    [userId],
  );

  return null;
}
