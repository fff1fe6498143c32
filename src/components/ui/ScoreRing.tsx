import { useId } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, { useAnimatedProps } from 'react-native-reanimated';
import Svg, { Circle, Defs, LinearGradient, Stop } from 'react-native-svg';

import { colors, gradients, MAX_GRAPHIC_SCALE, tones, type Tone } from '@/constants/theme';
import { useAnimatedFraction } from '@/hooks/useAnimatedFraction';
import { useFontScale } from '@/hooks/useFontScale';

import { Text } from './Text';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

export type ScoreRingProps = {
  /** The text alternative, such as "CV score 72 out of 100". */
  label: string;
  /** From 0 to 1. */
  fraction: number;
  valueText: string;
  caption?: string;
  /** The diameter at the default text size. */
  size: number;
  /** The brand gradient is used when omitted. */
  tone?: Tone;
};

export function ScoreRing({ label, fraction, valueText, caption, size: baseSize, tone }: ScoreRingProps) {
  const size = baseSize * useFontScale(MAX_GRAPHIC_SCALE);
  const gradientId = useId();
  const strokeWidth = Math.round(size / 13);
  const radius = (size - strokeWidth) / 2;
  const circumference = 2 * Math.PI * radius;
  const circle = { cx: size / 2, cy: size / 2, r: radius, strokeWidth, fill: 'none' };
  const fontSize = size * (valueText.length > 2 ? 0.27 : 0.33);
  const captionFontSize = size * 0.115;

  const animatedFraction = useAnimatedFraction(fraction);
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: circumference * (1 - animatedFraction.get()),
  }));

  return (
    <View accessible role="img" aria-label={label} style={[styles.ring, { width: size, height: size }]}>
      <Svg width={size} height={size} style={styles.drawing}>
        <Defs>
          <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="0">
            <Stop offset="0" stopColor={gradients.brand[0]} />
            <Stop offset="1" stopColor={gradients.brand[1]} />
          </LinearGradient>
        </Defs>
        <Circle {...circle} stroke={colors.input} />
        {fraction > 0 && (
          <AnimatedCircle
            {...circle}
            stroke={tone ? tones[tone] : `url(#${gradientId})`}
            strokeLinecap="round"
            strokeDasharray={circumference}
            animatedProps={animatedProps}
          />
        )}
      </Svg>
      <Text variant="title" allowFontScaling={false} style={{ fontSize, lineHeight: fontSize * 1.2 }}>
        {valueText}
      </Text>
      {caption && (
        <Text
          variant="caption"
          tone="muted"
          allowFontScaling={false}
          style={{ fontSize: captionFontSize, lineHeight: captionFontSize * 1.3 }}
        >
          {caption}
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // The rotation starts the arc at twelve o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
