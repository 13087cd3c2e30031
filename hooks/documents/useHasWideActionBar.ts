import { useWindowDimensions } from 'react-native';

// In points at the default text size.
const MIN_WIDTH_FOR_ICONS = 380;

/** Return whether Return, Approve and Forward fit on one row together with their icons. */
export function useHasWideActionBar(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale >= MIN_WIDTH_FOR_ICONS;
}
