import { useId, useState } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Defs, LinearGradient, Polygon, Polyline, Stop } from 'react-native-svg';

import { tones, type Tone } from '@/constants/theme';

const HEIGHT = 56;
const PADDING = 6;

type TrendChartProps = {
  /** Names the series. The values are appended to form the text alternative. */
  label: string;
  /** At least two values, oldest first. */
  values: number[];
  /** The smallest range that the vertical axis spans, so that a small change looks small. */
  minRange: number;
  tone?: Tone;
};

export function TrendChart({ label, values, minRange, tone = 'accent' }: TrendChartProps) {
  const gradientId = useId();
  const [width, setWidth] = useState(0);

  const highestValue = Math.max(...values);
  const lowestValue = Math.min(...values);
  const range = Math.max(minRange, highestValue - lowestValue);
  // A spread smaller than the range is centred, so that a flat run of low scores is not drawn at the top.
  const topValue = (highestValue + lowestValue + range) / 2;
  const points = values.map((value, index) => ({
    x: PADDING + (index / Math.max(1, values.length - 1)) * (width - 2 * PADDING),
    y: PADDING + ((topValue - value) / range) * (HEIGHT - 3 * PADDING),
  }));
  const linePoints = points.map(({ x, y }) => `${x},${y}`).join(' ');
  const lastPoint = points.at(-1);

  return (
    <View
      accessible
      role="img"
      aria-label={`${label}, oldest first: ${values.join(', ')}`}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
      style={{ height: HEIGHT }}
    >
      {width > 0 && lastPoint && (
        <Svg width={width} height={HEIGHT} style={{ position: 'absolute' }}>
          <Defs>
            <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
              <Stop offset="0" stopColor={tones[tone]} stopOpacity={0.4} />
              <Stop offset="1" stopColor={tones[tone]} stopOpacity={0} />
            </LinearGradient>
          </Defs>
          <Polygon
            points={`${PADDING},${HEIGHT} ${linePoints} ${lastPoint.x},${HEIGHT}`}
            fill={`url(#${gradientId})`}
          />
          <Polyline
            points={linePoints}
            fill="none"
            stroke={tones[tone]}
            strokeWidth={2.5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          <Circle cx={lastPoint.x} cy={lastPoint.y} r={4.5} fill={tones.primary} />
        </Svg>
      )}
    </View>
  );
}
