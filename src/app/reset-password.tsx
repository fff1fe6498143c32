import { useLocalSearchParams } from 'expo-router';
import { FormikProvider, useFormik } from 'formik';
import { object } from 'yup';

import { newPasswordSchema, PASSWORD_HINT } from '@/components/auth/validation';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { PageIntro } from '@/components/ui/PageIntro';
import { PasswordField } from '@/components/ui/PasswordField';
import { Screen } from '@/components/ui/Screen';
import { useResetPassword } from '@/queries/auth';
import { navigateToStart } from '@/utils/navigation';

export default function ResetPasswordScreen() {
  const { token = '' } = useLocalSearchParams<{ token?: string }>();
  const reset = useResetPassword();
  const form = useFormik({
    initialValues: { password: '' },
    validationSchema: object({ password: newPasswordSchema }),
    onSubmit: ({ password }) => reset.mutate({ token, password }),
  });

  if (reset.isSuccess) {
    return (
      <Screen>
        <EmptyState
          icon="lock-closed"
          tone="green"
          title="Password changed"
          message="You're signed in here, and signed out everywhere else."
        >
          <Button label="Continue" onPress={navigateToStart} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <FormikProvider value={form}>
      <Screen
        exit="close"
        footer={<Button label="Save password" isLoading={reset.isPending} onPress={form.submitForm} />}
      >
        <PageIntro title="Choose a new password" message="This signs you out on your other devices." />
        <ErrorBanner error={reset.error} />
        <PasswordField
          name="password"
          label="New password"
          hint={PASSWORD_HINT}
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
      </Screen>
    </FormikProvider>
  );
}
