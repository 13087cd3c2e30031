import { useWindowDimensions } from 'react-native';

import { sizes } from '@/constants/theme';

/** Return whether the screen is narrow for its text, because the phone is small or the system text is large. */
export function useIsNarrowScreen(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < sizes.minRegularWidth;
}
