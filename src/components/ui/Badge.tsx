import { StyleSheet, View } from 'react-native';

import { getToneFill, radii, spacing, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';

type BadgeProps = { label: string; tone?: Tone; icon?: IconName };

export function Badge({ label, tone = 'accent', icon }: BadgeProps) {
  return (
    <View style={[styles.badge, { backgroundColor: getToneFill(tone) }]}>
      {icon && <Icon name={icon} tone={tone} size={13} isInline />}
      <Text variant="caption" tone={tone} style={styles.label}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.xs,
    paddingHorizontal: 10,
    paddingVertical: spacing.xs,
    borderRadius: radii.inset,
  },
  label: { flexShrink: 1 },
});
