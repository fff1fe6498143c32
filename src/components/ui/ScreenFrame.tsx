import { useId, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, RadialGradient, Rect, Stop } from 'react-native-svg';

import { colors } from '@/constants/theme';

import { ScreenHeader, type ScreenHeaderProps } from './ScreenHeader';

const GLOW_HEIGHT = 520;

/** The background, top inset and header that Screen and ListScreen share. */
export function ScreenFrame({ children, ...header }: ScreenHeaderProps & { children: ReactNode }) {
  const gradientId = useId();
  const insets = useSafeAreaInsets();
  return (
    <View style={[styles.frame, { paddingTop: insets.top }]}>
      <Svg width="100%" height={GLOW_HEIGHT} style={styles.glow} aria-hidden>
        <Defs>
          <RadialGradient id={gradientId} cx="50%" cy="0%" fx="50%" fy="0%" r="50%">
            <Stop offset="0" stopColor={colors.glow} stopOpacity={0.5} />
            <Stop offset="1" stopColor={colors.glow} stopOpacity={0} />
          </RadialGradient>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
      </Svg>
      <ScreenHeader {...header} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  frame: { flex: 1, backgroundColor: colors.background },
  glow: { position: 'absolute', top: 0, pointerEvents: 'none' },
});
