import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Text as SvgText } from 'react-native-svg';

import { tones, typography, type Tone } from '@/constants/theme';

export const LABEL_HEIGHT = 18;
// The mean advance of a character in the caption font, rounded up.
const CHARACTER_WIDTH = 7;

type ChartCanvasProps = {
  /** The text alternative. */
  label: string;
  height: number;
  children: (width: number) => ReactNode;
};

/** An SVG as wide as its parent. */
export function ChartCanvas({ label, height, children }: ChartCanvasProps) {
  const [width, setWidth] = useState(0);
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      style={{ height }}
      onLayout={(event) => setWidth(event.nativeEvent.layout.width)}
    >
      {width > 0 && (
        <Svg width={width} height={height}>
          {children(width)}
        </Svg>
      )}
    </View>
  );
}

type ChartLabelProps = { x: number; y: number; tone?: Tone; children?: string };

export function ChartLabel({ x, y, tone = 'primary', children }: ChartLabelProps) {
  const { fontFamily, fontSize } = typography.caption;
  return (
    <SvgText x={x} y={y} fill={tones[tone]} fontFamily={fontFamily} fontSize={fontSize} textAnchor="middle">
      {children}
    </SvgText>
  );
}

/** Labels centred in equal slots below `y`. They alternate between two lines when one is too tight. */
export function AxisLabels({ labels, width, y }: { labels: string[]; width: number; y: number }) {
  const slotWidth = width / labels.length;
  const isStaggered = labels.some((label) => label.length * CHARACTER_WIDTH > slotWidth);
  return labels.map((label, index) => {
    const halfLabelWidth = (label.length * CHARACTER_WIDTH) / 2;
    const x = Math.min(Math.max((index + 0.5) * slotWidth, halfLabelWidth), width - halfLabelWidth);
    const lineNumber = isStaggered && index % 2 === 1 ? 2 : 1;
    return (
      <ChartLabel key={label} x={x} y={y + lineNumber * (LABEL_HEIGHT - 2)} tone="muted">
        {label}
      </ChartLabel>
    );
  });
}
