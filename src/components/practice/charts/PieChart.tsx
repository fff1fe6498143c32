import Svg, { Path } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Column, Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { colors, tones } from '@/constants/theme';

import { describeChart, getSeriesTone, type ChartProps } from './chartData';

const RADIUS = 54;

/** The point on the rim at `fraction` of a turn clockwise from twelve o'clock. */
function formatRimPoint(fraction: number): string {
  const angle = 2 * Math.PI * fraction;
  return `${RADIUS * (1 + Math.sin(angle))} ${RADIUS * (1 - Math.cos(angle))}`;
}

function buildSlicePath(start: number, end: number): string {
  const largeArcFlag = end - start > 0.5 ? 1 : 0;
  return `M ${RADIUS} ${RADIUS} L ${formatRimPoint(start)} A ${RADIUS} ${RADIUS} 0 ${largeArcFlag} 1 ${formatRimPoint(end)} Z`;
}

function sumValues(values: number[]): number {
  return values.reduce((sum, value) => sum + value, 0);
}

export function PieChart({ data }: ChartProps) {
  const { values = [], formattedValues = [] } = data.series[0] ?? {};
  const getBoundary = (index: number) => sumValues(values.slice(0, index)) / sumValues(values);

  return (
    <Row accessible role="img" aria-label={describeChart(data)} justify="space-around" isWrapping>
      <Svg width={2 * RADIUS} height={2 * RADIUS}>
        {data.labels.map((label, index) => (
          <Path
            key={label}
            d={buildSlicePath(getBoundary(index), getBoundary(index + 1))}
            fill={tones[getSeriesTone(index)]}
            stroke={colors.overlay}
            strokeWidth={2}
          />
        ))}
      </Svg>
      <Column gap="xs">
        {data.labels.map((label, index) => (
          <Row key={label} gap="sm" justify="space-between">
            <Row gap="xs">
              <Icon name="square" size={12} tone={getSeriesTone(index)} />
              <Text variant="small" tone="secondary">
                {label}
              </Text>
            </Row>
            <Text variant="small">{formattedValues[index]}</Text>
          </Row>
        ))}
      </Column>
    </Row>
  );
}
