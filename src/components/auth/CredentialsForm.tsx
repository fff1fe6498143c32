import type { UseMutationResult } from '@tanstack/react-query';
import { FormikProvider, useFormik } from 'formik';
import { useRef, type ReactNode } from 'react';
import type { TextInput } from 'react-native';
import { object } from 'yup';

import type { Schemas } from '@/api/types';
import { Button } from '@/components/ui/Button';
import { ErrorBanner } from '@/components/ui/ErrorBanner';
import { PageIntro } from '@/components/ui/PageIntro';
import { PasswordField } from '@/components/ui/PasswordField';
import { Screen } from '@/components/ui/Screen';

import { EmailField } from './EmailField';
import { currentPasswordSchema, emailSchema, newPasswordSchema, PASSWORD_HINT } from './validation';

type CredentialsFormProps = {
  title: string;
  message: string;
  submitLabel: string;
  isNewAccount: boolean;
  mutation: UseMutationResult<unknown, Error, Schemas['LoginRequest']>;
  /** Links shown below the fields. */
  children: ReactNode;
};

/** The e-mail and password form that sign-up and sign-in share. */
export function CredentialsForm({
  title,
  message,
  submitLabel,
  isNewAccount,
  mutation,
  children,
}: CredentialsFormProps) {
  const passwordRef = useRef<TextInput>(null);
  const form = useFormik({
    initialValues: { email: '', password: '' },
    validationSchema: object({
      email: emailSchema,
      password: isNewAccount ? newPasswordSchema : currentPasswordSchema,
    }),
    onSubmit: (credentials) => mutation.mutate(credentials),
  });

  return (
    <FormikProvider value={form}>
      <Screen
        exit="back"
        footer={<Button label={submitLabel} isLoading={mutation.isPending} onPress={form.submitForm} />}
      >
        <PageIntro title={title} message={message} />
        <ErrorBanner error={mutation.error} />
        <EmailField
          returnKeyType="next"
          submitBehavior="submit"
          onSubmitEditing={() => passwordRef.current?.focus()}
        />
        <PasswordField
          ref={passwordRef}
          name="password"
          label="Password"
          hint={isNewAccount ? PASSWORD_HINT : undefined}
          autoComplete={isNewAccount ? 'new-password' : 'current-password'}
          returnKeyType="go"
          onSubmitEditing={form.submitForm}
        />
        {children}
      </Screen>
    </FormikProvider>
  );
}
