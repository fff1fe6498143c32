import {
  BottomSheetBackdrop,
  BottomSheetModal,
  BottomSheetScrollView,
  type BottomSheetBackdropProps,
} from '@gorhom/bottom-sheet';
import { createContext, useEffect, useRef, type ReactNode } from 'react';
import { BackHandler, Keyboard, Platform, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { colors, radii, spacing, tones } from '@/constants/theme';

import { IconButton } from './IconButton';
import { Column, Row } from './Layout';
import { Text } from './Text';

export const IsInsideSheetContext = createContext(false);

type SheetProps = { title: string; onClose: () => void; children: ReactNode };

function SheetBackdrop(props: BottomSheetBackdropProps) {
  return <BottomSheetBackdrop {...props} appearsOnIndex={0} disappearsOnIndex={-1} opacity={0.7} />;
}

/** A bottom sheet that is open while it is mounted. It renders in a portal, outside the screen's contexts. */
export function Sheet({ title, onClose, children }: SheetProps) {
  const modalRef = useRef<BottomSheetModal>(null);
  const insets = useSafeAreaInsets();

  useEffect(() => {
    // The sheet avoids the keyboard only for its own inputs, so one opened by the screen would cover it.
    Keyboard.dismiss();
    modalRef.current?.present();
  }, []);

  useEffect(() => {
    if (Platform.OS !== 'android') return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onClose();
      return true;
    });
    return () => subscription.remove();
  }, [onClose]);

  return (
    <BottomSheetModal
      ref={modalRef}
      onDismiss={onClose}
      accessible={false}
      accessibilityRole="none"
      accessibilityLabel={null}
      topInset={insets.top + spacing.gutter}
      keyboardBlurBehavior="restore"
      backdropComponent={SheetBackdrop}
      backgroundComponent={null}
      handleComponent={null}
      style={styles.sheet}
    >
      <BottomSheetScrollView keyboardShouldPersistTaps="handled">
        <Column
          role="dialog"
          aria-label={title}
          aria-modal
          style={[styles.content, { paddingBottom: insets.bottom + spacing.gutter }]}
        >
          <Column style={styles.handle} />
          <Row>
            <Text variant="subheading" role="heading" style={styles.title}>
              {title}
            </Text>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          <IsInsideSheetContext value>{children}</IsInsideSheetContext>
        </Column>
      </BottomSheetScrollView>
    </BottomSheetModal>
  );
}

const styles = StyleSheet.create({
  sheet: {
    backgroundColor: colors.overlay,
    borderTopLeftRadius: radii.sheet,
    borderTopRightRadius: radii.sheet,
  },
  content: { paddingHorizontal: spacing.gutter, paddingTop: spacing.sm },
  handle: { alignSelf: 'center', width: 36, height: 4, borderRadius: 2, backgroundColor: tones.muted },
  title: { flex: 1 },
});
