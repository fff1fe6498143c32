import { StyleSheet } from 'react-native';

import { Chip } from './Chip';
import { Row } from './Layout';

type ChipGroupProps<Value> = {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value | null;
  onChange: (value: Value) => void;
};

/** A single choice between a few short options, or between the views of a screen. */
export function ChipGroup<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: ChipGroupProps<Value>) {
  return (
    <Row role="radiogroup" aria-label={label} gap="sm" isWrapping style={styles.group}>
      {options.map((option) => (
        <Chip
          key={option.value}
          role="radio"
          label={option.label}
          isSelected={option.value === value}
          onPress={() => onChange(option.value)}
        />
      ))}
    </Row>
  );
}

// Each chip's touch target already adds vertical space.
const styles = StyleSheet.create({ group: { rowGap: 0 } });
