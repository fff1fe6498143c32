import { router } from 'expo-router';

import { CredentialsForm } from '@/components/auth/CredentialsForm';
import { LegalLinks } from '@/components/legal/LegalLinks';
import { Button } from '@/components/ui/Button';
import { Column } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { useSignUp } from '@/queries/auth';

export default function SignUpScreen() {
  return (
    <CredentialsForm
      title="Create your account"
      message="It's free, and it works on your phone and on the web."
      submitLabel="Create account"
      isNewAccount
      mutation={useSignUp()}
    >
      <Button variant="link" label="I already have an account" onPress={() => router.replace('/sign-in')} />
      <Column gap="none" justify="flex-end" style={{ flexGrow: 1 }}>
        <Text variant="small" tone="muted" isCentered>
          By creating an account you accept our terms.
        </Text>
        <LegalLinks />
      </Column>
    </CredentialsForm>
  );
}
