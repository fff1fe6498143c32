import { spacing } from '@/constants/theme';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

import { Chip } from './Chip';
import { Row } from './Layout';

// Lets six chips of the minimum width share a line on a narrow phone.
const NARROW_GAP = 3;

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
  const columnGap = useIsNarrowScreen() ? NARROW_GAP : spacing.sm;
  // Each chip's touch target already adds vertical space, so lines need no gap.
  return (
    <Row role="radiogroup" aria-label={label} isWrapping lineGap="none" style={{ columnGap }}>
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
