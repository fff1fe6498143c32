import { useField, useFormikContext } from 'formik';

import { TextField, type TextFieldProps } from './TextField';

export type FormFieldProps = Omit<TextFieldProps, 'value' | 'error'> & { name: string };

/** A TextField bound to the Formik field `name`. */
export function FormField({ name, onChangeText, ...props }: FormFieldProps) {
  const [{ value }, { touched, error }, { setValue, setTouched }] = useField<string>(name);
  const { submitCount } = useFormikContext();
  // Leaving an empty field is not an error until the form is submitted.
  const isErrorVisible = submitCount > 0 || (touched && value !== '');
  return (
    <TextField
      value={value}
      error={isErrorVisible ? error : undefined}
      onChangeText={(text) => {
        void setValue(text);
        onChangeText?.(text);
      }}
      onBlur={() => void setTouched(true, false)}
      {...props}
    />
  );
}
