import { G, Rect } from 'react-native-svg';

import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Layout';
import { Text } from '@/components/ui/Text';
import { tones } from '@/constants/theme';

import { AxisLabels, ChartCanvas, ChartLabel, LABEL_HEIGHT } from './ChartCanvas';
import { describeChart, getSeriesTone, type ChartProps } from './chartData';

const PLOT_HEIGHT = 104;
const BASELINE_Y = LABEL_HEIGHT + PLOT_HEIGHT;
const MAX_BAR_PITCH = 44;
const BAR_GAP = 4;
const GROUP_GAP = 6;

export function BarChart({ data }: ChartProps) {
  const { labels, series } = data;
  const maxValue = Math.max(...series.flatMap(({ values }) => values));

  function renderBars(width: number) {
    const slotWidth = width / labels.length;
    const pitch = Math.min(MAX_BAR_PITCH, (slotWidth - GROUP_GAP) / series.length);
    return series.map(({ name, values, formattedValues }, seriesIndex) =>
      values.map((value, index) => {
        const centerX = (index + 0.5) * slotWidth + (seriesIndex - (series.length - 1) / 2) * pitch;
        const height = (value / maxValue) * PLOT_HEIGHT;
        return (
          <G key={`${name}-${index}`}>
            <Rect
              x={centerX - (pitch - BAR_GAP) / 2}
              y={BASELINE_Y - height}
              width={pitch - BAR_GAP}
              height={height}
              rx={5}
              fill={tones[getSeriesTone(seriesIndex)]}
            />
            <ChartLabel x={centerX} y={BASELINE_Y - height - 6}>
              {formattedValues[index]}
            </ChartLabel>
          </G>
        );
      }),
    );
  }

  return (
    <>
      {series.length > 1 && (
        <Row isWrapping>
          {series.map(({ name }, index) => (
            <Row key={name} gap="xs">
              <Icon name="square" size={12} tone={getSeriesTone(index)} />
              <Text variant="caption" tone="secondary">
                {name} ({index === 0 ? 'left' : 'right'})
              </Text>
            </Row>
          ))}
        </Row>
      )}
      <ChartCanvas label={describeChart(data)} height={BASELINE_Y + 2 * LABEL_HEIGHT}>
        {(width) => (
          <>
            {renderBars(width)}
            <AxisLabels labels={labels} width={width} y={BASELINE_Y} />
          </>
        )}
      </ChartCanvas>
    </>
  );
}
