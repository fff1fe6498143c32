import { FormikProvider, useFormik } from 'formik';
import { object } from 'yup';

import { EmailField } from '@/components/auth/EmailField';
import { emailSchema } from '@/components/auth/validation';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { PageIntro } from '@/components/ui/PageIntro';
import { Screen } from '@/components/ui/Screen';
import { useRequestPasswordReset } from '@/queries/auth';
import { navigateBack } from '@/utils/navigation';

export default function ForgotPasswordScreen() {
  const resetRequest = useRequestPasswordReset();
  const form = useFormik({
    initialValues: { email: '' },
    validationSchema: object({ email: emailSchema }),
    onSubmit: (values) => resetRequest.mutate(values),
  });

  if (resetRequest.isSuccess) {
    return (
      <Screen exit="back">
        <EmptyState
          icon="mail"
          title="Check your inbox"
          message={`If ${form.values.email.trim()} has an account, we've sent it a link to choose a new password.`}
        >
          <Button label="Back to sign in" onPress={navigateBack} />
        </EmptyState>
      </Screen>
    );
  }

  return (
    <FormikProvider value={form}>
      <Screen
        exit="back"
        footer={<Button label="Send link" isLoading={resetRequest.isPending} onPress={form.submitForm} />}
      >
        <PageIntro title="Reset your password" message="We'll e-mail you a link to choose a new one." />
        <ErrorBanner error={resetRequest.error} />
        <EmailField returnKeyType="send" onSubmitEditing={form.submitForm} />
      </Screen>
    </FormikProvider>
  );
}
