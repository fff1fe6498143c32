import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, sizes, spacing } from '@/constants/theme';
import { hideToast, useToastStore } from '@/stores/toast';

import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { WrappingColumn } from './WrappingColumn';

const SHORT_DURATION_MS = 3500;
const LONG_DURATION_MS = 7000;

const TOAST_ICONS = {
  success: { name: 'checkmark-circle', tone: 'green' },
  error: { name: 'alert-circle', tone: 'red' },
  info: { name: 'information-circle', tone: 'blue' },
} as const;

/** Renders the message passed to `showToast`. Mounted once, in the root layout. */
export function Toast() {
  const toast = useToastStore((state) => state.toast);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (!toast) return;
    AccessibilityInfo.announceForAccessibility(toast.message);
    const durationMs = toast.action || toast.kind === 'error' ? LONG_DURATION_MS : SHORT_DURATION_MS;
    const timer = setTimeout(hideToast, durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  const { action } = toast;
  return (
    // The toast sits below the header, so that it never covers the back button.
    <View role="status" style={[styles.toast, { top: insets.top + sizes.touchTarget + spacing.gutter }]}>
      <Icon {...TOAST_ICONS[toast.kind]} size={22} />
      <WrappingColumn minWidth={100} style={styles.message}>
        <Text variant="small">{toast.message}</Text>
      </WrappingColumn>
      {action && (
        <Button
          variant="link"
          label={action.label}
          onPress={() => {
            hideToast();
            action.onPress();
          }}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: spacing.gutter,
    right: spacing.gutter,
    flexDirection: 'row',
    alignItems: 'center',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: spacing.md,
    paddingHorizontal: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.overlay,
    boxShadow: `0 8px 24px ${colors.backdrop}`,
  },
  message: { paddingVertical: spacing.lg },
});
