import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { Card } from '@/components/ui/Card';
import { ScoreRing } from '@/components/ui/ScoreRing';
import { colors, radii, spacing, tones } from '@/constants/theme';

const RING_SIZE = 64;

const TEXT_LINES = [
  { width: 52, opacity: 0.85 },
  { width: 86, opacity: 0.3 },
  { width: 72, opacity: 0.3 },
  { width: 38, opacity: 0.6 },
  { width: 90, opacity: 0.3 },
  { width: 80, opacity: 0.3 },
  { width: 56, opacity: 0.3 },
];

export function CvIllustration({ isScanning }: { isScanning?: boolean }) {
  return (
    <View aria-hidden>
      <Card variant="highlight" style={styles.page}>
        {TEXT_LINES.map((line, index) => (
          <View key={index} style={[styles.line, line]} />
        ))}
      </Card>
      <View style={styles.ring}>
        {isScanning ? (
          <ActivityIndicator size="large" color={tones.accent} />
        ) : (
          <ScoreRing label="No score yet" fraction={0.75} valueText="?" size={RING_SIZE} />
        )}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  page: { width: 132, height: 168, gap: 10, padding: 18 },
  line: { height: 8, borderRadius: radii.pill, backgroundColor: tones.primary },
  ring: {
    position: 'absolute',
    right: -spacing.gutter,
    bottom: -spacing.md,
    minWidth: RING_SIZE,
    minHeight: RING_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radii.pill,
    backgroundColor: colors.background,
  },
});
