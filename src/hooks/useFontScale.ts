import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '@/constants/theme';

/** The factor by which the system's text setting enlarges text, for sizes that must grow with it. */
export function useFontScale(maxScale = MAX_FONT_SCALE): number {
  return Math.min(Math.max(1, useWindowDimensions().fontScale), maxScale);
}
