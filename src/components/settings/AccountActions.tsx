import { Button } from '@/components/ui/Button';
import { useDeleteAccount } from '@/queries/account';
import { useSignOut } from '@/queries/auth';
import { requestConfirmation } from '@/stores/dialog';

export function SignOutButton() {
  const signOut = useSignOut();
  return (
    <Button
      variant="secondary"
      label="Sign out"
      isLoading={signOut.isPending}
      onPress={() => signOut.mutate()}
    />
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
