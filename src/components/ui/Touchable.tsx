import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';

import { playHaptic, type HapticKind } from '@/utils/haptics';

type TouchableProps = Omit<PressableProps, 'style' | 'onPress'> & {
  label: string;
  onPress: () => void;
  haptic?: HapticKind;
  style?: StyleProp<ViewStyle>;
};

/** The base of every control: it adds a role, a label, a pressed state and a haptic. */
export function Touchable({
  label,
  onPress,
  haptic = 'navigation',
  role = 'button',
  style,
  ...props
}: TouchableProps) {
  function handlePress(): void {
    playHaptic(haptic);
    onPress();
  }

  return (
    <Pressable
      role={role}
      aria-label={label}
      onPress={handlePress}
      style={({ pressed }) => [style, pressed && styles.pressed]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({ pressed: { opacity: 0.7 } });
