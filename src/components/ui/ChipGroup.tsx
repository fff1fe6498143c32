import { StyleSheet } from 'react-native';

import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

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
  const isNarrow = useIsNarrowScreen();
  return (
    <Row
      role="radiogroup"
      aria-label={label}
      gap="sm"
      isWrapping
      style={[styles.group, isNarrow && styles.narrow]}
    >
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

const styles = StyleSheet.create({
  // Each chip's touch target already adds vertical space.
  group: { rowGap: 0 },
  // Six chips of the minimum width fit on one line.
  narrow: { columnGap: 3 },
});
