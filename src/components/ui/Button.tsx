import { LinearGradient } from 'expo-linear-gradient';
import { ActivityIndicator, StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, gradients, radii, shadows, sizes, spacing, tones, type Tone } from '@/constants/theme';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';

type ButtonVariant = 'primary' | 'secondary' | 'destructive' | 'link';

type ButtonProps = {
  label: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** Shows progress and ignores further presses. */
  isLoading?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
};

const BORDER_WIDTH = 2;

const LABEL_TONES: Record<ButtonVariant, Tone> = {
  primary: 'primary',
  secondary: 'primary',
  destructive: 'red',
  link: 'accent',
};

export function Button({
  label,
  onPress,
  variant = 'primary',
  icon,
  isLoading,
  isDisabled,
  style,
}: ButtonProps) {
  const tone = LABEL_TONES[variant];
  return (
    <Touchable
      label={label}
      onPress={onPress}
      disabled={isDisabled || isLoading}
      aria-busy={isLoading}
      style={[styles.button, styles[variant], isDisabled && styles.disabled, style]}
    >
      {variant === 'primary' && (
        <LinearGradient colors={gradients.brand} start={[0, 0.5]} end={[1, 0.5]} style={styles.border}>
          <View style={styles.fill} />
        </LinearGradient>
      )}
      <View style={styles.content}>
        {isLoading ? (
          <ActivityIndicator color={tones[tone]} aria-hidden />
        ) : (
          icon && <Icon name={icon} tone={tone} />
        )}
        <Text variant={variant === 'link' ? 'label' : 'button'} tone={tone} isCentered style={styles.label}>
          {label}
        </Text>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: sizes.button,
    borderRadius: radii.row,
    justifyContent: 'center',
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  primary: { boxShadow: shadows.glow },
  secondary: { backgroundColor: colors.row },
  destructive: { backgroundColor: colors.card },
  link: { minHeight: sizes.touchTarget, paddingHorizontal: spacing.sm },
  disabled: { opacity: 0.45 },
  border: { position: 'absolute', inset: 0, borderRadius: radii.row, padding: BORDER_WIDTH },
  fill: { flex: 1, borderRadius: radii.row - BORDER_WIDTH, backgroundColor: colors.accentFill },
  content: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: spacing.sm },
  label: { flexShrink: 1 },
});
