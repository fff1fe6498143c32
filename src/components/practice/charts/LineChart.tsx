import { Circle, G, Line, Polyline } from 'react-native-svg';

import { colors, tones } from '@/constants/theme';

import { AxisLabels, ChartCanvas, ChartLabel, LABEL_HEIGHT } from './ChartCanvas';
import { describeChart, getSeriesTone, type ChartProps } from './chartData';

const PLOT_TOP = LABEL_HEIGHT + 4;
const PLOT_HEIGHT = 80;
// Leaves room for a value under the lowest point.
const AXIS_Y = PLOT_TOP + PLOT_HEIGHT + LABEL_HEIGHT + 6;

export function LineChart({ data }: ChartProps) {
  const { labels, series } = data;
  const allValues = series.flatMap(({ values }) => values);
  const maxValue = Math.max(...allValues);
  const range = maxValue - Math.min(...allValues) || 1;

  function renderLines(width: number) {
    return series.map(({ name, values, formattedValues }, seriesIndex) => {
      const color = tones[getSeriesTone(seriesIndex)];
      const points = values.map((value, index) => ({
        x: ((index + 0.5) * width) / labels.length,
        y: PLOT_TOP + ((maxValue - value) / range) * PLOT_HEIGHT,
        // The label goes on the outside of the bend, where the line does not cross it.
        isDip: (values[index - 1] ?? value) + (values[index + 1] ?? value) > 2 * value,
      }));
      return (
        <G key={name}>
          <Polyline
            points={points.map(({ x, y }) => `${x},${y}`).join(' ')}
            fill="none"
            stroke={color}
            strokeWidth={2}
          />
          {points.map(({ x, y, isDip }, index) => (
            <G key={index}>
              <Circle cx={x} cy={y} r={4} fill={color} />
              <ChartLabel x={x} y={isDip ? y + 19 : y - 11}>
                {formattedValues[index]}
              </ChartLabel>
            </G>
          ))}
        </G>
      );
    });
  }

  return (
    <ChartCanvas label={describeChart(data)} height={AXIS_Y + 2 * LABEL_HEIGHT}>
      {(width) => (
        <>
          <Line x1={0} x2={width} y1={AXIS_Y} y2={AXIS_Y} stroke={colors.border} />
          {renderLines(width)}
          <AxisLabels labels={labels} width={width} y={AXIS_Y} />
        </>
      )}
    </ChartCanvas>
  );
}
