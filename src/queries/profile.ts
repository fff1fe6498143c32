import { keepPreviousData, useMutation, useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { fetchUser } from '@/api/account';
import { fetchRoleSuggestions, saveProfile } from '@/api/profile';
import type { Schemas } from '@/api/types';
import { useIsOnline } from '@/hooks/useIsOnline';
import { getSession, setUser } from '@/stores/session';

function getDeviceTimeZone(): string {
  return Intl.DateTimeFormat().resolvedOptions().timeZone;
}

export function useSaveProfile({ isSilent = false } = {}) {
  const queryClient = useQueryClient();
  return useMutation({
    mutationFn: (answers: Schemas['ProfileRequest']) =>
      saveProfile({ ...answers, timeZone: getDeviceTimeZone() }),
    onSuccess: (profile) => {
      const user = getSession()?.user;
      if (user?.id === profile.userId) setUser({ ...user, profile });
      // The profile shapes the plan, the matches and the drill.
      void queryClient.invalidateQueries();
    },
    meta: { hasInlineError: isSilent },
  });
}

/** Moves the user's local day when the app starts, or reconnects, in another time zone than the profile's. */
export function useTimeZoneUpdate(): void {
  const { mutate } = useSaveProfile({ isSilent: true });
  const isOnline = useIsOnline();

  useEffect(() => {
    async function updateTimeZone(): Promise<void> {
      // The stored answers may be older than the server's, and saving sends them back.
      const { profile } = await fetchUser();
      if (!profile) return;
      const { targetRole, visaRoute, dailyMinutes } = profile;
      mutate({ targetRole, visaRoute, dailyMinutes });
    }

    // The profile is read once rather than watched, or two devices in different zones would alternate.
    const timeZone = getSession()?.user.profile?.timeZone;
    if (isOnline && timeZone && timeZone !== getDeviceTimeZone()) updateTimeZone().catch(() => undefined);
  }, [isOnline, mutate]);
}

export function useRoleSuggestions(query: string) {
  return useQuery({
    queryKey: ['role-suggestions', query],
    queryFn: () => fetchRoleSuggestions(query),
    placeholderData: keepPreviousData,
    staleTime: Infinity,
  });
}
