import { FormikProvider, useFormik } from 'formik';
import { useRef } from 'react';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import { currentPasswordSchema, newPasswordSchema, PASSWORD_HINT } from '@/components/auth/validation';
import { FormScreen } from '@/components/ui/FormScreen';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { PasswordField } from '@/components/ui/PasswordField';
import { useChangePassword } from '@/queries/auth';

export default function PasswordScreen() {
  const newPasswordRef = useRef<TextInput>(null);
  const passwordChange = useChangePassword();
  const form = useFormik({
    initialValues: { currentPassword: '', newPassword: '' },
    validationSchema: object({ currentPassword: currentPasswordSchema, newPassword: newPasswordSchema }),
    onSubmit: (values) => passwordChange.mutate(values),
  });

  return (
    <FormikProvider value={form}>
      <FormScreen
        title="Change password"
        successMessage="Password changed. Your other devices are signed out."
        isSaving={passwordChange.isPending}
        isSaved={passwordChange.isSuccess}
      >
        <ErrorBanner error={passwordChange.error} />
        <PasswordField
          name="currentPassword"
          label="Current password"
          autoComplete="current-password"
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => newPasswordRef.current?.focus()}
        />
        <PasswordField
          ref={newPasswordRef}
          name="newPassword"
          label="New password"
          hint={PASSWORD_HINT}
          autoComplete="new-password"
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
      </FormScreen>
    </FormikProvider>
  );
}
