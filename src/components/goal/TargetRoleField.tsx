import { useField } from 'formik';
import { Keyboard } from 'react-native';

import { Chip } from '@/components/ui/Chip';
import { FormField, type FormFieldProps } from '@/components/ui/FormField';
import { Row } from '@/components/ui/Layout';
import { useDebouncedValue } from '@/hooks/useDebouncedValue';
import { useRoleSuggestions } from '@/queries/profile';

import { MAX_ROLE_LENGTH } from './goalForm';

export function TargetRoleField(props: Partial<FormFieldProps>) {
  const [{ value }, , { setValue }] = useField<string>('targetRole');
  const { data: suggestions = [] } = useRoleSuggestions(useDebouncedValue(value.trim()));

  function selectSuggestion(suggestion: string): void {
    void setValue(suggestion);
    Keyboard.dismiss();
  }

  return (
    <>
      <FormField
        name="targetRole"
        label="Target role"
        placeholder="e.g. Graduate Data Analyst"
        autoCapitalize="words"
        maxLength={MAX_ROLE_LENGTH}
        {...props}
      />
      {!suggestions.includes(value) && (
        <Row gap="sm" isWrapping lineGap="none">
          {suggestions.map((suggestion) => (
            <Chip key={suggestion} label={suggestion} onPress={() => selectSuggestion(suggestion)} />
          ))}
        </Row>
      )}
    </>
  );
}
