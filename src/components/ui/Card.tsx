import { LinearGradient } from 'expo-linear-gradient';
import type { ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { colors, gradients, radii, spacing } from '@/constants/theme';

type CardProps = {
  children: ReactNode;
  /** `highlight` marks the screen's main card; `inset` is a quotation or example inside a card. */
  variant?: 'default' | 'highlight' | 'inset';
  style?: StyleProp<ViewStyle>;
  testID?: string;
};

export function Card({ children, variant = 'default', style, testID }: CardProps) {
  return (
    <View testID={testID} style={[styles.card, styles[variant], style]}>
      {variant === 'highlight' && (
        <LinearGradient colors={gradients.highlight} start={[0, 0]} end={[1, 1]} style={styles.gradient} />
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: {
    gap: spacing.md,
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    overflow: 'hidden',
  },
  default: { backgroundColor: colors.card, borderColor: colors.border },
  highlight: { borderColor: colors.accentBorder },
  inset: { padding: spacing.md, borderRadius: radii.inset, borderWidth: 0, backgroundColor: colors.inset },
  gradient: { position: 'absolute', inset: 0, zIndex: -1 },
});
