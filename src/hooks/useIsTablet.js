import { useWindowDimensions } from 'react-native';
import { layout } from '../theme/tokens';

/** Whether the window is a tablet's, whichever way it is turned. */
export function useIsTablet() {
  const { width, height } = useWindowDimensions();
  return Math.min(width, height) >= layout.tabletFromWidth;
}
