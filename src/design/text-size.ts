import { createContext } from 'react';
import { useWindowDimensions } from 'react-native';

import { SIZE } from './tokens';

/** Beyond twice its size, "Acknowledgment" is wider than a card. */
export const MOST_GROWTH = 2;

/** How far text follows the system's text size. */
export const TextGrowth = createContext(MOST_GROWTH);

/** Whether the text is so large for the window that things side by side should stack. */
export function useCramped(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / Math.min(fontScale, MOST_GROWTH) < SIZE.narrowest;
}
