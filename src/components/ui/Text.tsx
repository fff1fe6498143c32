import { createContext, use } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';

import {
  HEADING_FONT_SCALE_LIMITS,
  MAX_FONT_SCALE,
  tones,
  typography,
  type TextVariant,
  type Tone,
} from '@/constants/theme';

export type TextProps = NativeTextProps & { variant?: TextVariant; tone?: Tone; isCentered?: boolean };

/** Limits the growth of all text inside a bar that does not scroll. */
export const MaxFontScaleContext = createContext(MAX_FONT_SCALE);

export function Text({ variant = 'body', tone = 'primary', isCentered, style, ...props }: TextProps) {
  return (
    <NativeText
      maxFontSizeMultiplier={Math.min(
        use(MaxFontScaleContext),
        HEADING_FONT_SCALE_LIMITS[variant] ?? MAX_FONT_SCALE,
      )}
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
