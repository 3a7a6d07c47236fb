import { useWindowDimensions } from 'react-native';
import { maxFontScale } from '../../theme/type';

const ROOMY_FROM_WIDTH = 560;

/** Whether the player's bars lack room for words beside their icons. */
export function useIsNarrow(roomyFromWidth = ROOMY_FROM_WIDTH) {
  const { width, fontScale } = useWindowDimensions();
  return width < roomyFromWidth * Math.min(fontScale, maxFontScale.compact);
}
