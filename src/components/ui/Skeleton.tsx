import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withRepeat, withTiming } from 'react-native-reanimated';

import { colors, radii, spacing } from '@/constants/theme';

const PULSE_DURATION_MS = 800;
const ROW_HEIGHT = 70;

/** A number is a card of that height; `row` is a pill the size of a ListRow. */
type SkeletonShape = number | 'row';

export function Skeleton({ shapes }: { shapes: SkeletonShape[] }) {
  const opacity = useSharedValue(1);
  useEffect(
    () => opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true)),
    [opacity],
  );
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));

  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={[styles.container, pulseStyle]}>
      {shapes.map((shape, index) => (
        <View key={index} style={[styles.block, shape === 'row' ? styles.row : { height: shape }]} />
      ))}
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  container: { gap: spacing.md },
  block: { borderRadius: radii.card, backgroundColor: colors.card },
  row: { height: ROW_HEIGHT, borderRadius: radii.row },
});
