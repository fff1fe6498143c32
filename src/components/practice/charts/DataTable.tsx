import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';

import { describeRow, type ChartProps } from './chartData';

export function DataTable({ data }: ChartProps) {
  const { labels, series } = data;
  return (
    <View role="list">
      <Row gap="xs" align="flex-end" aria-hidden style={styles.header}>
        <View style={styles.label} />
        {series.map(({ name }) => (
          <Text key={name} variant="caption" tone="muted" style={styles.value}>
            {name}
          </Text>
        ))}
      </Row>
      {labels.map((label, index) => (
        <Row
          key={label}
          accessible
          role="listitem"
          aria-label={describeRow(data, index)}
          gap="xs"
          style={styles.row}
        >
          <Text variant="small" tone="secondary" style={styles.label}>
            {label}
          </Text>
          {series.map(({ name, formattedValues }) => (
            <Text key={name} variant="small" style={styles.value}>
              {formattedValues[index]}
            </Text>
          ))}
        </Row>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: 6 },
  row: { paddingVertical: 6, borderTopWidth: 1, borderTopColor: colors.border },
  label: { flex: 1 },
  value: { flex: 1, textAlign: 'right', fontVariant: ['tabular-nums'] },
});
