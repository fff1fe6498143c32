import { useWindowDimensions } from 'react-native';

// The smallest phones are 320 points wide, and the next size up is 360.
const MIN_REGULAR_WIDTH = 360;

export function useIsNarrowScreen(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}
