import { router } from 'expo-router';

import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { useSignIn } from '@/queries/auth';

export default function SignInScreen() {
  return (
    <CredentialsForm
      title="Welcome back"
      message="Sign in to pick up where you left off."
      submitLabel="Sign in"
      isNewAccount={false}
      mutation={useSignIn()}
    >
      <Column gap="none">
        <Button
          variant="link"
          label="Forgotten your password?"
          onPress={() => router.navigate('/forgot-password')}
        />
        <Button variant="link" label="Create a free account" onPress={() => router.replace('/sign-up')} />
      </Column>
    </CredentialsForm>
  );
}
