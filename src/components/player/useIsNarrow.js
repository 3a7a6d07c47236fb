import { useWindowDimensions } from 'react-native';
import { maxFontScale } from '../../theme/type';

const ROOMY_FROM_WIDTH = 560;

/** Whether the player's bars lack room for words beside their icons. */
export function useIsNarrow() {
  const { width, fontScale } = useWindowDimensions();
  return width < ROOMY_FROM_WIDTH * Math.min(fontScale, maxFontScale.compact);
}
