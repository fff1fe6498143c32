import { LinearGradient } from 'expo-linear-gradient';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle } from 'react-native-reanimated';

import { colors, gradients, radii, tones, type Tone } from '@/constants/theme';
import { useAnimatedFraction } from '@/hooks/useAnimatedFraction';

type ProgressBarProps = {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  /** The brand gradient is used when omitted. */
  tone?: Tone;
};

export function ProgressBar({ label, fraction, tone }: ProgressBarProps) {
  const animatedFraction = useAnimatedFraction(fraction);
  const widthStyle = useAnimatedStyle(() => ({ width: `${animatedFraction.get() * 100}%` }));
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={Math.round(Math.min(1, fraction) * 100)}
      style={styles.track}
    >
      <Animated.View style={[styles.fill, widthStyle]}>
        <LinearGradient
          colors={tone ? [tones[tone], tones[tone]] : gradients.brand}
          start={[0, 0.5]}
          end={[1, 0.5]}
          style={StyleSheet.absoluteFill}
        />
      </Animated.View>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radii.pill, backgroundColor: colors.input, overflow: 'hidden' },
  fill: { height: '100%', borderRadius: radii.pill, overflow: 'hidden' },
});
