import { StyleSheet } from 'react-native';

import type { Tone } from '@/constants/theme';

import { Column, Row } from './Layout';
import { ProgressBar } from './ProgressBar';
import { Text } from './Text';

type MeterProps = { label: string; valueText: string; fraction: number; tone?: Tone };

/** A labelled bar, for a rubric criterion, a topic's accuracy or a usage counter. */
export function Meter({ label, valueText, fraction, tone }: MeterProps) {
  return (
    <Column gap="xs">
      <Row justify="space-between" isWrapping lineGap="none">
        <Text variant="small" style={styles.label}>
          {label}
        </Text>
        <Text variant="small" tone="muted">
          {valueText}
        </Text>
      </Row>
      <ProgressBar label={`${label}: ${valueText}`} fraction={fraction} tone={tone} />
    </Column>
  );
}

const styles = StyleSheet.create({ label: { flexShrink: 1 } });
