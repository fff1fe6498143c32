import { StyleSheet, View } from 'react-native';

import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors } from '@/constants/theme';

import { describeRow, type ChartProps } from './chartData';

// Leaves a column of short values room for its heading.
const MIN_COLUMN_CHARACTER_COUNT = 5;

/** Columns share the width in proportion to their longest cell. */
function buildColumnStyle(cells: string[]) {
  return { flex: Math.max(MIN_COLUMN_CHARACTER_COUNT, ...cells.map((cell) => cell.length)) };
}

export function DataTable({ data }: ChartProps) {
  const { labels, series } = data;
  const labelStyle = buildColumnStyle(labels);
  const columns = series.map((column) => ({
    ...column,
    style: [styles.value, buildColumnStyle(column.formattedValues)],
  }));
  return (
    <View role="list">
      <Row gap="xs" align="flex-end" aria-hidden style={styles.header}>
        <View style={labelStyle} />
        {columns.map(({ name, style }) => (
          <Text key={name} variant="caption" tone="muted" style={style}>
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
          <Text variant="small" tone="secondary" style={labelStyle}>
            {label}
          </Text>
          {columns.map(({ name, formattedValues, style }) => (
            <Text key={name} variant="small" style={style}>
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
  value: { textAlign: 'right', fontVariant: ['tabular-nums'] },
});
