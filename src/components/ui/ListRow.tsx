import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { colors, radii, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { useIsNarrowScreen } from '@/hooks/useIsNarrowScreen';

import { Icon } from './Icon';
import { Column, Row } from './Layout';
import { SelectionMark } from './SelectionMark';
import { Text } from './Text';
import { Touchable } from './Touchable';

type RowTextProps = {
  title: string;
  subtitle?: string;
  isStruckThrough?: boolean;
  /** Cuts the title and the subtitle to a line each, for a row that opens the full text. */
  isTruncated?: boolean;
};

type ListRowProps = RowTextProps & {
  /** An IconDisc or a CompanyAvatar. It is left out where the text needs its space. */
  leading?: ReactNode;
  /** A ring in place of `leading`. With large text, it goes below the text. */
  score?: ReactNode;
  /** Replaces the chevron with a badge or an icon. With large text, it goes below the text. */
  trailing?: ReactNode;
  /** A separate control at the end of the row, such as a Checkbox. */
  control?: ReactNode;
  onPress?: () => void;
  /** Overrides the accessible label when `trailing` carries information. */
  label?: string;
};

type OptionRowProps = RowTextProps & { leading?: ReactNode; isSelected: boolean; onPress: () => void };

const LARGE_TEXT_LINE_COUNT = 6;

function RowText({
  title,
  subtitle,
  isStruckThrough,
  isTruncated,
  children,
}: RowTextProps & { children?: ReactNode }) {
  const regularLineCount = isTruncated ? 1 : 2;
  const lineCount = useIsLargeText() ? LARGE_TEXT_LINE_COUNT : regularLineCount;
  return (
    <Column gap="none" isFlexible>
      <Text
        variant="label"
        tone={isStruckThrough ? 'muted' : 'primary'}
        numberOfLines={lineCount}
        style={isStruckThrough && styles.struckThrough}
      >
        {title}
      </Text>
      {subtitle ? (
        <Text variant="small" tone="muted" numberOfLines={lineCount}>
          {subtitle}
        </Text>
      ) : null}
      {children ? <Row style={styles.belowText}>{children}</Row> : null}
    </Column>
  );
}

function buildRowLabel({ title, subtitle }: RowTextProps): string {
  return subtitle ? `${title}, ${subtitle}` : title;
}

function useContentStyle(hasLeading: boolean) {
  return [styles.content, useIsNarrowScreen() && hasLeading && styles.narrowContent];
}

export function ListRow({ leading, score, trailing, control, onPress, label, ...text }: ListRowProps) {
  const isLargeText = useIsLargeText();
  const isCrowded = useIsNarrowScreen() && Boolean(trailing);
  const start = !isLargeText && (score ?? (!isCrowded && leading));
  const contentStyle = [useContentStyle(Boolean(start)), control ? styles.contentBeforeControl : null];
  const content = (
    <>
      {start}
      <RowText {...text}>{isLargeText && (score ?? trailing)}</RowText>
      {trailing && !isLargeText
        ? trailing
        : onPress && !control && <Icon name="chevron-forward" tone="muted" />}
    </>
  );
  return (
    <View style={[styles.row, isLargeText && styles.largeTextRow]}>
      {onPress ? (
        <Touchable label={label ?? buildRowLabel(text)} onPress={onPress} style={contentStyle}>
          {content}
        </Touchable>
      ) : (
        <View style={contentStyle}>{content}</View>
      )}
      {control && <View style={styles.control}>{control}</View>}
    </View>
  );
}

/** One option of a single choice. The parent has `role="radiogroup"`. */
export function OptionRow({ leading, isSelected, onPress, ...text }: OptionRowProps) {
  const isLargeText = useIsLargeText();
  const contentStyle = useContentStyle(Boolean(leading));
  return (
    <View style={[styles.row, isLargeText && styles.largeTextRow, isSelected && styles.selected]}>
      <Touchable
        role="radio"
        label={buildRowLabel(text)}
        aria-checked={isSelected}
        haptic="choice"
        onPress={onPress}
        style={contentStyle}
      >
        {!isLargeText && leading}
        <RowText {...text} />
        <SelectionMark isSelected={isSelected} />
      </Touchable>
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: radii.row,
    borderWidth: 2,
    borderColor: 'transparent',
    backgroundColor: colors.row,
  },
  largeTextRow: { borderRadius: radii.card },
  belowText: { marginVertical: spacing.xs },
  selected: { borderColor: colors.accent, backgroundColor: colors.accentFill },
  content: {
    flex: 1,
    minHeight: 66,
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.sm,
  },
  narrowContent: { gap: spacing.sm, paddingHorizontal: spacing.md },
  contentBeforeControl: { paddingRight: 0 },
  control: { paddingRight: spacing.sm },
  struckThrough: { textDecorationLine: 'line-through' },
});
