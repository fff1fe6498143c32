import { FormField, type FormFieldProps } from '@/components/ui/FormField';

export function EmailField(props: Partial<FormFieldProps>) {
  return (
    <FormField
      name="email"
      label="E-mail"
      placeholder="name@example.com"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      {...props}
    />
  );
}
