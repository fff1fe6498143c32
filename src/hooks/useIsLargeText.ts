import { useWindowDimensions } from 'react-native';

// Above iOS's largest standard size (1.35), where its accessibility sizes begin.
const MIN_LARGE_FONT_SCALE = 1.4;

export function useIsLargeText(): boolean {
  return useWindowDimensions().fontScale >= MIN_LARGE_FONT_SCALE;
}
