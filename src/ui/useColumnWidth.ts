import { useWindowDimensions } from 'react-native';

import { useTextScale } from '../theme/textScale';
import { PAGE_MAX_WIDTH, SPACE } from '../theme/tokens';

/** The width of one of as many equal columns as fit inside a card, at the reader's text size. */
export function useColumnWidth(minWidth: number, most: number): `${number}%` {
  const room = Math.min(useWindowDimensions().width, PAGE_MAX_WIDTH) - 4 * SPACE.lg;
  const fitting = Math.floor(room / (minWidth * useTextScale().wanted));
  // Rounded down, or the last column can wrap.
  return `${Math.floor(1000 / Math.max(1, Math.min(most, fitting))) / 10}%`;
}
