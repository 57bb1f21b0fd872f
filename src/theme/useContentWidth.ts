import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { PAGE_MAX_WIDTH, SPACE } from './tokens';

/** The width of a page's cards. It is known before layout, so nothing has to be drawn twice. */
export function useContentWidth(): number {
  const { left, right } = useSafeAreaInsets();
  return Math.min(useWindowDimensions().width - left - right, PAGE_MAX_WIDTH) - 2 * SPACE.lg;
}
