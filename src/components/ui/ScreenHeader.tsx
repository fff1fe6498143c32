import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { MAX_BAR_FONT_SCALE, sizes, spacing } from '@/constants/theme';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { navigateBack } from '@/utils/navigation';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { MaxFontScaleContext, Text } from './Text';

export type ScreenHeaderProps = {
  title?: string;
  subtitle?: string;
  /** Adds a back or close button and makes the title compact. Tab screens omit it. */
  exit?: 'back' | 'close';
  action?: ReactNode;
};

export function ScreenHeader({ title, subtitle, exit, action }: ScreenHeaderProps) {
  const isLargeText = useIsLargeText();
  if (!title && !exit) return null;
  return (
    <MaxFontScaleContext value={MAX_BAR_FONT_SCALE}>
      <Column gap="none" style={styles.header}>
        <Row gap="xs" style={[styles.titleRow, exit && styles.titleRowWithExit]}>
          {exit === 'back' && <IconButton icon="chevron-back" label="Back" onPress={navigateBack} />}
          {exit === 'close' && <IconButton icon="close" label="Close" onPress={navigateBack} />}
          <Column isFlexible>
            {title && (
              <Text variant={exit ? 'subheading' : 'title'} role="heading" numberOfLines={2}>
                {title}
              </Text>
            )}
          </Column>
          {action}
        </Row>
        {subtitle && (
          <Text tone="muted" numberOfLines={isLargeText ? 2 : 1}>
            {subtitle}
          </Text>
        )}
      </Column>
    </MaxFontScaleContext>
  );
}

const styles = StyleSheet.create({
  header: { paddingHorizontal: spacing.gutter, paddingTop: spacing.md, paddingBottom: spacing.md },
  titleRow: { minHeight: sizes.touchTarget },
  // Aligns the exit icon, rather than its touch target, with the gutter.
  titleRowWithExit: { marginLeft: -spacing.md },
});
