import { LinearGradient } from 'expo-linear-gradient';
import { useState, type ReactNode } from 'react';
import { RefreshControl, StyleSheet, useWindowDimensions } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, gradients, MAX_BAR_FONT_SCALE, MAX_FONT_SCALE, spacing, tones } from '@/constants/theme';
import { useBottomInset } from '@/hooks/useBottomInset';
import { useIsLargeText } from '@/hooks/useIsLargeText';
import { usePullToRefresh } from '@/hooks/usePullToRefresh';

import { Column } from './Layout';
import { ScreenFrame } from './ScreenFrame';
import type { ScreenHeaderProps } from './ScreenHeader';
import { MaxFontScaleContext } from './Text';

const FADE_HEIGHT = 24;
/** In a shorter window, a fixed footer in large text would leave little room for the content. */
const MIN_LARGE_TEXT_WINDOW_HEIGHT = 800;

type ScreenProps = ScreenHeaderProps & {
  children: ReactNode;
  /** Stays below the header while the content scrolls, such as a progress bar. */
  toolbar?: ReactNode;
  /** Stays at the bottom of the screen, above the keyboard. With large text on a small phone, it follows the content. */
  footer?: ReactNode;
  /** For controls that must always be in view. The footer stays fixed, and its text grows less. */
  isFooterEssential?: boolean;
  onRefresh?: () => Promise<unknown>;
  /** A new value scrolls the content back to the top, for example on the next question. */
  contentKey?: string | number;
};

/** A scrolling screen whose children are one row gap apart. */
export function Screen({
  children,
  toolbar,
  footer,
  isFooterEssential,
  onRefresh,
  contentKey,
  ...header
}: ScreenProps) {
  const safeAreaInsets = useSafeAreaInsets();
  const bottomInset = useBottomInset();
  const pullToRefresh = usePullToRefresh(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);
  const { height } = useWindowDimensions();
  const isFooterInline = useIsLargeText() && !isFooterEssential && height < MIN_LARGE_TEXT_WINDOW_HEIGHT;
  const hasFixedFooter = Boolean(footer) && !isFooterInline;

  return (
    <ScreenFrame {...header}>
      {toolbar && <Column style={styles.toolbar}>{toolbar}</Column>}
      <KeyboardAwareScrollView
        key={contentKey}
        tabIndex={0}
        bottomOffset={(hasFixedFooter ? footerHeight : 0) + spacing.section}
        keyboardShouldPersistTaps="handled"
        refreshControl={onRefresh && <RefreshControl tintColor={tones.accent} {...pullToRefresh} />}
        contentContainerStyle={[
          styles.content,
          { paddingBottom: hasFixedFooter ? FADE_HEIGHT : bottomInset },
        ]}
      >
        {children}
        {footer && isFooterInline && <Column style={styles.inlineFooter}>{footer}</Column>}
      </KeyboardAwareScrollView>
      {hasFixedFooter && (
        <KeyboardStickyView offset={{ opened: safeAreaInsets.bottom }}>
          <LinearGradient colors={gradients.fade} style={styles.fade} />
          <Column
            onLayout={(event) => setFooterHeight(event.nativeEvent.layout.height)}
            style={[styles.footer, { paddingBottom: bottomInset }]}
          >
            <MaxFontScaleContext value={isFooterEssential ? MAX_BAR_FONT_SCALE : MAX_FONT_SCALE}>
              {footer}
            </MaxFontScaleContext>
          </Column>
        </KeyboardStickyView>
      )}
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  toolbar: { paddingHorizontal: spacing.gutter, paddingBottom: spacing.md },
  content: { flexGrow: 1, gap: spacing.md, paddingHorizontal: spacing.gutter },
  fade: {
    position: 'absolute',
    top: -FADE_HEIGHT,
    height: FADE_HEIGHT,
    width: '100%',
    pointerEvents: 'none',
  },
  inlineFooter: { marginTop: 'auto', paddingTop: spacing.md },
  footer: { paddingHorizontal: spacing.gutter, paddingTop: spacing.xs, backgroundColor: colors.background },
});
