import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 360;

/** Return whether the screen is narrow for its text, because the phone is small or the system text is large. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_REGULAR_WIDTH;
}
