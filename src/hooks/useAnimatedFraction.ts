import { useEffect } from 'react';
import { useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';

import { ANIMATION_DURATION_MS } from '@/constants/theme';

/** Animates to `fraction`, clamped to 0–1. Reanimated skips the animation under reduced motion. */
export function useAnimatedFraction(fraction: number): SharedValue<number> {
  const animatedFraction = useSharedValue(0);
  useEffect(() => {
    const clampedFraction = Math.min(1, Math.max(0, fraction));
    animatedFraction.set(withTiming(clampedFraction, { duration: ANIMATION_DURATION_MS }));
  }, [animatedFraction, fraction]);
  return animatedFraction;
}
