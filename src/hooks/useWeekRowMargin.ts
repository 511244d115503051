import { useWindowDimensions } from 'react-native';

import { sizes, spacing } from '@/theme';

/**
 * Returns the horizontal margin that widens a row of seven days into the page's padding, as far as
 * each day needs to be a full touch target. `borderWidth` is that of the row's frame.
 */
export function useWeekRowMargin(borderWidth = 0): number {
  const { width } = useWindowDimensions();
  return Math.min(0, (width - 7 * sizes.touchTarget) / 2 - spacing.lg - borderWidth);
}
