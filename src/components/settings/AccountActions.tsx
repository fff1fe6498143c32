import { Button } from '@/components/ui/Button';
import { useUnsentWork } from '@/hooks/useUnsentWork';
import { useDeleteAccount } from '@/queries/account';
import { useSignOut } from '@/queries/auth';
import { requestConfirmation } from '@/stores/dialog';
import { formatList } from '@/utils/format';

export function SignOutButton() {
  const signOut = useSignOut();
  const unsentWork = useUnsentWork();

  async function confirmSignOut(): Promise<void> {
    const isConfirmed =
      unsentWork.length === 0 ||
      (await requestConfirmation({
        title: 'Sign out and lose your work?',
        message: `Signing out deletes what hasn't been sent from this device: ${formatList(unsentWork)}.`,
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
