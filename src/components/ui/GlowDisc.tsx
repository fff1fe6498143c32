import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, shadows } from '@/constants/theme';

/** The face of a round microphone button. */
export function GlowDisc({ size, children }: { size: number; children: ReactNode }) {
  return <View style={[styles.disc, { width: size, height: size }]}>{children}</View>;
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    borderWidth: 2,
    borderColor: colors.accent,
    backgroundColor: colors.accentFill,
    boxShadow: shadows.glow,
  },
});
