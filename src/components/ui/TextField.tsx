import { use, useState, type ComponentType, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';

import { colors, MAX_FONT_SCALE, radii, sizes, spacing, tones, typography } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { IsInsideSheetContext } from './Sheet';
import { SheetTextInput } from './SheetTextInput';
import { Text } from './Text';

export type TextFieldProps = TextInputProps & {
  label: string;
  /** Keeps the label for screen readers only, where a heading or a placeholder already names the field. */
  isLabelHidden?: boolean;
  error?: string;
  hint?: string;
  icon?: IconName;
  /** A control at the end of the field. */
  control?: ReactNode;
  ref?: Ref<TextInput>;
};

export function TextField({
  label,
  isLabelHidden,
  error,
  hint,
  icon,
  control,
  onFocus,
  onBlur,
  style,
  ...props
}: TextFieldProps) {
  const [isFocused, setIsFocused] = useState(false);
  const Input: ComponentType<TextInputProps> = use(IsInsideSheetContext) ? SheetTextInput : TextInput;
  return (
    <Column gap="sm">
      {!isLabelHidden && (
        <Text variant="chip" tone="secondary">
          {label}
        </Text>
      )}
      <View
        style={[
          styles.frame,
          props.multiline && styles.multilineFrame,
          isFocused && styles.focused,
          error ? styles.invalid : null,
        ]}
      >
        {icon && <Icon name={icon} tone="muted" />}
        <Input
          aria-label={label}
          placeholderTextColor={tones.muted}
          selectionColor={tones.accent}
          keyboardAppearance="dark"
          maxFontSizeMultiplier={MAX_FONT_SCALE}
          onFocus={(event) => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, props.multiline && styles.multilineInput, style]}
          {...props}
        />
        {control && <View style={styles.control}>{control}</View>}
      </View>
      {error || hint ? (
        <Text variant="small" tone={error ? 'red' : 'muted'} role={error ? 'alert' : undefined}>
          {error || hint}
        </Text>
      ) : null}
    </Column>
  );
}

const styles = StyleSheet.create({
  frame: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.gutter,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
  multilineFrame: { borderRadius: radii.card, paddingHorizontal: spacing.lg },
  focused: { borderColor: colors.accent },
  invalid: { borderColor: tones.red },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.button - 4,
    color: tones.primary,
    // A line height misaligns single-line inputs on iOS, so only the font is applied.
    fontFamily: typography.body.fontFamily,
    fontSize: typography.body.fontSize,
    // The frame's border shows focus.
    outlineStyle: 'solid',
    outlineWidth: 0,
  },
  multilineInput: {
    minHeight: 132,
    lineHeight: typography.body.lineHeight,
    paddingVertical: spacing.md,
    textAlignVertical: 'top',
  },
  control: { marginRight: -spacing.md },
});
