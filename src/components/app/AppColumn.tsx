import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { colors, sizes } from '@/constants/theme';

/** Fills a phone, and centres the app in a column on a wider window. */
export function AppColumn({ children }: { children: ReactNode }) {
  const isWideWindow = useWindowDimensions().width > sizes.maxContentWidth;
  return (
    <View style={styles.window}>
      <View role="main" style={[styles.column, isWideWindow && styles.edges]}>
        {children}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  window: { flex: 1, alignItems: 'center', backgroundColor: colors.background },
  column: { flex: 1, width: '100%', maxWidth: sizes.maxContentWidth, overflow: 'hidden' },
  edges: { borderLeftWidth: 1, borderRightWidth: 1, borderColor: colors.border },
});
