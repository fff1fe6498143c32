import { Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { tones, typography, type TextVariant, type Tone } from '@/constants/theme';

export type TextProps = NativeTextProps & { variant?: TextVariant; tone?: Tone; isCentered?: boolean };

export function Text({ variant = 'body', tone = 'primary', isCentered, style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[typography[variant], { color: tones[tone] }, isCentered && { textAlign: 'center' }, style]}
      {...props}
    />
  );
}
