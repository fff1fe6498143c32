import { StyleSheet } from 'react-native';

import { getToneFill } from '@/constants/theme';

import { Text, type TextProps } from './Text';

const BRACKETED_TEXT = /(\[[^\]]+\])/;

type HighlightedTextProps = Omit<TextProps, 'children'> & {
  text: string;
  /** The phrase to highlight. When omitted, each [bracketed] phrase is highlighted. */
  phrase?: string;
};

/** Splits `text` so that the parts at odd indexes are the highlighted ones. */
function splitAtHighlights(text: string, phrase?: string): string[] {
  if (phrase === undefined) return text.split(BRACKETED_TEXT);
  const startIndex = text.indexOf(phrase);
  if (phrase === '' || startIndex < 0) return [text];
  return [text.slice(0, startIndex), phrase, text.slice(startIndex + phrase.length)];
}

export function HighlightedText({ text, phrase, variant = 'small', ...props }: HighlightedTextProps) {
  return (
    <Text variant={variant} selectable {...props}>
      {splitAtHighlights(text, phrase).map((part, index) =>
        index % 2 === 0 ? (
          part
        ) : (
          <Text key={index} variant={variant} tone="gold" style={styles.highlight}>
            {part}
          </Text>
        ),
      )}
    </Text>
  );
}

const styles = StyleSheet.create({ highlight: { backgroundColor: getToneFill('gold') } });
