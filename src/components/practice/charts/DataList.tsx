import { StyleSheet, View } from 'react-native';

import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, spacing } from '@/constants/theme';

import { describeRow, type ChartProps } from './chartData';

/** The figures of a table or a chart in one column, for large text. */
export function DataList({ data }: ChartProps) {
  const { labels, series } = data;
  return (
    <View role="list">
      {labels.map((label, index) => (
        <Column
          key={label}
          accessible
          role="listitem"
          aria-label={describeRow(data, index)}
          gap="none"
          style={styles.item}
        >
          <Text variant="chip">{label}</Text>
          {series.map(({ name, formattedValues }) => (
            <Row key={name} justify="space-between" isWrapping lineGap="none">
              <Text variant="small" tone="muted" style={styles.name}>
                {name}
              </Text>
              <Text variant="small">{formattedValues[index]}</Text>
            </Row>
          ))}
        </Column>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  item: { paddingVertical: spacing.sm, borderTopWidth: 1, borderTopColor: colors.border },
  name: { flexShrink: 1 },
});
