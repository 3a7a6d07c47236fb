import { useWindowDimensions } from 'react-native';
import { LARGE_TEXT_FROM_SCALE, maxFontScale } from '../theme/type';
import { clamp } from '../utils/clamp';

/** How much the phone enlarges text of a `maxFontScale` kind, for a size that is worked out ahead. */
export const useTextScale = (kind = 'content') =>
  clamp(useWindowDimensions().fontScale, 1, maxFontScale[kind]);

export const useHasLargeText = () => useTextScale() >= LARGE_TEXT_FROM_SCALE;
