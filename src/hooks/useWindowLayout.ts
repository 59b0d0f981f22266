import { useWindowDimensions } from 'react-native';

import { SIZE, SPACE } from '@/theme';

/** Returns the width inside a card that spans the screen. */
export function useCardContentWidth(): number {
  const { width } = useWindowDimensions();
  return Math.min(width, SIZE.maxContentWidth) - 4 * SPACE.lg - 2;
}

/** Whether the window needs the compact layout, as on a 568-point or 667-point phone. */
export function useIsShortWindow(): boolean {
  return useWindowDimensions().height < 700;
}
