import { Modal, ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing } from '@/constants/theme';
import { closeDialog, useDialogStore } from '@/stores/dialog';

import { Button } from './Button';
import { Column } from './Layout';
import { Text } from './Text';

/** Renders the confirmation opened by `requestConfirmation`. Mounted once, in the root layout. */
export function Dialog() {
  const dialog = useDialogStore((state) => state.dialog);
  const insets = useSafeAreaInsets();
  if (!dialog) return null;
  return (
    <Modal
      transparent
      statusBarTranslucent
      animationType="fade"
      aria-label={dialog.title}
      onRequestClose={() => closeDialog(false)}
    >
      <ScrollView
        style={styles.backdrop}
        contentContainerStyle={[
          styles.content,
          { paddingVertical: Math.max(insets.top, insets.bottom) + spacing.gutter },
        ]}
      >
        <Column style={styles.dialog}>
          <Text variant="heading" role="heading">
            {dialog.title}
          </Text>
          <Text tone="secondary" style={styles.message}>
            {dialog.message}
          </Text>
          <Button
            label={dialog.confirmLabel}
            variant={dialog.isDestructive ? 'destructive' : 'primary'}
            onPress={() => closeDialog(true)}
          />
          <Button
            label={dialog.cancelLabel ?? 'Cancel'}
            variant="secondary"
            onPress={() => closeDialog(false)}
          />
        </Column>
      </ScrollView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  backdrop: { backgroundColor: colors.backdrop },
  content: { flexGrow: 1, alignItems: 'center', justifyContent: 'center', paddingHorizontal: spacing.gutter },
  dialog: {
    width: '100%',
    maxWidth: 380,
    padding: spacing.section,
    borderRadius: radii.sheet,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.overlay,
  },
  message: { marginBottom: spacing.sm },
});
