import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import { tones, typography, type TextVariant, type Tone } from '@/constants/theme';

export type TextProps = NativeTextProps & { variant?: TextVariant; tone?: Tone; isCentered?: boolean };

export function Text({ variant = 'body', tone = 'primary', isCentered, style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={2}
      style={[
        styles.text,
        typography[variant],
        { color: tones[tone] },
        isCentered && { textAlign: 'center' },
        style,
      ]}
      {...props}
    />
  );
}

// On the web, text in a row is otherwise at least as wide as its longest word.
const styles = StyleSheet.create({ text: { minWidth: 0 } });
