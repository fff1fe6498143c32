import { StyleSheet } from 'react-native';

import { sizes } from '@/constants/theme';

import { SelectionMark } from './SelectionMark';
import { Touchable } from './Touchable';

type CheckboxProps = { label: string; isChecked: boolean; onChange: (isChecked: boolean) => void };

export function Checkbox({ label, isChecked, onChange }: CheckboxProps) {
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      haptic="choice"
      onPress={() => onChange(!isChecked)}
      style={styles.target}
    >
      <SelectionMark isSelected={isChecked} tone="green" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    width: sizes.touchTarget,
    height: sizes.touchTarget,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
