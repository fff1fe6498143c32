import { Dimensions, Platform } from 'react-native';

/**
 * react-native-web always reports a font scale of 1. After each resize, this reports the value that the
 * large text screenshots set on the root element, so that the app lays itself out as it would on a phone.
 */
export function reportEmulatedFontScale(): void {
  if (Platform.OS !== 'web') return;
  Dimensions.addEventListener('change', ({ window }) => {
    window.fontScale = Number(document.documentElement.dataset.fontScale ?? 1);
  });
}
