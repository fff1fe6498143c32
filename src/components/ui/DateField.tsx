import { StyleSheet } from 'react-native';

import { colors, radii, sizes, spacing } from '@/constants/theme';

import { DatePicker, type DatePickerProps } from './DatePicker';
import { Row } from './Layout';
import { Text } from './Text';

/** A labelled row with the platform's date or time picker. */
export function DateField(props: DatePickerProps) {
  return (
    <Row justify="space-between" isWrapping style={styles.field}>
      <Text variant="label">{props.label}</Text>
      <DatePicker {...props} />
    </Row>
  );
}

const styles = StyleSheet.create({
  field: {
    minHeight: sizes.button,
    paddingLeft: spacing.gutter,
    paddingRight: spacing.md,
    paddingVertical: spacing.xs,
    borderRadius: radii.row,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.input,
  },
});
