import { createContext, useContext } from 'react';
import { useWindowDimensions } from 'react-native';
import { layout } from '../../theme/tokens';
import { useContentInsets } from '../nav/useContentInsets';

const LEAST_HEIGHT = 3 * layout.minTarget;

/** How far down its page a list's first line starts. */
export const HeaderEnd = createContext(0);

/** The part of the page's edge that a scrubber may take: below the list's tools, and above the dock. */
export function useScrubberRoom() {
  const insets = useContentInsets();
  const ceiling = insets.top + useContext(HeaderEnd);
  const floor = useWindowDimensions().height - insets.bottom;
  const height = Math.max(floor - ceiling, LEAST_HEIGHT);
  return { top: floor - height, right: insets.right, height };
}
