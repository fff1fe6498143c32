import { StyleSheet, View } from 'react-native';

import { colors, radii, sizes, spacing, type Tone } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ChipProps = {
  label: string;
  onPress: () => void;
  /** `button` performs an action, `checkbox` toggles a filter, and `radio` is one of a ChipGroup. */
  role?: 'button' | 'checkbox' | 'radio';
  isSelected?: boolean;
  icon?: IconName;
  iconTone?: Tone;
};

export function Chip({ label, onPress, role = 'button', isSelected = false, icon, iconTone }: ChipProps) {
  const isNarrow = useIsNarrowScreen();
  const isLargeText = useIsLargeText();
  return (
    <Touchable
      label={label}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      haptic="choice"
      onPress={onPress}
      style={styles.target}
    >
      <View style={[styles.chip, isNarrow && styles.narrow, isSelected && styles.selected]}>
        {icon && <Icon name={icon} tone={iconTone} size={16} />}
        <Text variant="chip" numberOfLines={isLargeText ? 2 : 1} style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  target: {
    minHeight: sizes.touchTarget,
    minWidth: sizes.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: spacing.xs,
  },
  chip: {
    minHeight: 36,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
    paddingHorizontal: 14,
    paddingVertical: spacing.xs,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.card,
  },
  narrow: { paddingHorizontal: 9 },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  label: { flexShrink: 1 },
});
