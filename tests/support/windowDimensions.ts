import { Dimensions, type ScaledSize } from 'react-native';

const PHONE_DIMENSIONS: ScaledSize = { width: 390, height: 844, scale: 3, fontScale: 1 };

/** The presets' own window has a font scale of 2, which would select the large text layouts. */
export function setWindowDimensions(overrides: Partial<ScaledSize> = {}): void {
  Dimensions.set({ window: { ...PHONE_DIMENSIONS, ...overrides } });
}
