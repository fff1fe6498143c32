import { useMutation, useQuery } from '@tanstack/react-query';

import { deleteAccount, fetchDataExport, fetchUser } from '@/api/account';
import { getSession, setSession, setUser } from '@/stores/session';
import { showToast } from '@/stores/toast';
import { removeAccountValues } from '@/utils/accountStorage';
import { cancelAllReminders } from '@/utils/reminders';
import { deleteSharedFile, shareJsonFile } from '@/utils/shareJsonFile';

import { sharedKeys } from './keys';

const EXPORT_FILE_NAME = 'gradlane-data.json';

export async function refreshUser(): Promise<null> {
  setUser(await fetchUser());
  return null;
}

/** Signs out and removes everything that this device holds for the account. */
export async function clearDeviceAccount(): Promise<void> {
  const userId = getSession()?.user.id;
  setSession(null);
  if (userId) await Promise.all([removeAccountValues(userId), cancelAllReminders()]);
  deleteSharedFile(EXPORT_FILE_NAME);
}

/** Keeps the session store's user current. The store owns the user; the query only schedules the fetch. */
export function useUserRefresh(): void {
  useQuery({ queryKey: sharedKeys.user, queryFn: refreshUser, staleTime: 0 });
}

export function useDeleteAccount() {
  return useMutation({
    mutationFn: deleteAccount,
    onSuccess: async () => {
      await clearDeviceAccount();
      showToast({ kind: 'success', message: 'Your account has been deleted.' });
    },
  });
}

export function useDownloadData() {
  return useMutation({
    mutationFn: async () => shareJsonFile(EXPORT_FILE_NAME, await fetchDataExport()),
  });
}
