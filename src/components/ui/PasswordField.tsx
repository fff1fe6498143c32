import { useState } from 'react';

import { FormField, type FormFieldProps } from './FormField';
import { IconButton } from './IconButton';

export function PasswordField(props: FormFieldProps & { autoComplete: 'current-password' | 'new-password' }) {
  const [isVisible, setIsVisible] = useState(false);
  return (
    <FormField
      secureTextEntry={!isVisible}
      autoCapitalize="none"
      autoCorrect={false}
      control={
        <IconButton
          icon={isVisible ? 'eye-off-outline' : 'eye-outline'}
          label={isVisible ? 'Hide password' : 'Show password'}
          tone="muted"
          onPress={() => setIsVisible(!isVisible)}
        />
      }
      {...props}
    />
  );
}
