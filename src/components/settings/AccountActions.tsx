import { Button } from '@/components/ui/Button';
import { useDeleteAccount } from '@/queries/account';
import { useSignOut } from '@/queries/auth';
import { requestConfirmation } from '@/stores/dialog';
import { usePendingChangeCount } from '@/stores/tracker';
import { formatCount } from '@/utils/format';

export function SignOutButton() {
  const signOut = useSignOut();
  const pendingCount = usePendingChangeCount();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed =
      pendingCount === 0 ||
      (await requestConfirmation({
        title: 'Sign out and lose your changes?',
        message: `Your tracker has ${formatCount(pendingCount, 'change')} that we haven't synced yet. Reconnect first to keep your work.`,
        confirmLabel: 'Sign out anyway',
        cancelLabel: 'Stay signed in',
        isDestructive: true,
      }));
    if (isConfirmed) signOut.mutate();
  }

  return (
    <Button variant="secondary" label="Sign out" isLoading={signOut.isPending} onPress={confirmSignOut} />
  );
}

export function DeleteAccountButton() {
  const deletion = useDeleteAccount();

  async function confirmDeletion(): Promise<void> {
    const isConfirmed = await requestConfirmation({
      title: 'Delete your account?',
      message:
        "This removes your CVs, results and applications at once, and can't be undone. If you have a subscription, cancel it separately in your App Store account.",
      confirmLabel: 'Delete everything',
      isDestructive: true,
    });
    if (isConfirmed) deletion.mutate();
  }

  return (
    <Button
      variant="destructive"
      label="Delete account"
      isLoading={deletion.isPending}
      onPress={confirmDeletion}
    />
  );
}
