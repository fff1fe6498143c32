import { IconButton } from './IconButton';
import { TextField, type TextFieldProps } from './TextField';

type SearchFieldProps = TextFieldProps & { value: string; onChangeText: (text: string) => void };

const MAX_QUERY_LENGTH = 80;

export function SearchField(props: SearchFieldProps) {
  return (
    <TextField
      isLabelHidden
      icon="search"
      placeholder={props.label}
      returnKeyType="search"
      autoCapitalize="none"
      autoCorrect={false}
      maxLength={MAX_QUERY_LENGTH}
      control={
        props.value !== '' && (
          <IconButton
            icon="close-circle"
            label="Clear search"
            tone="muted"
            onPress={() => props.onChangeText('')}
          />
        )
      }
      {...props}
    />
  );
}
