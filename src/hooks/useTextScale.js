import { useWindowDimensions } from 'react-native';
import { clamp } from '../lib/clamp';
import { LARGE_TEXT_FROM_SCALE, maxFontScale } from '../theme/type';

/** How much the phone enlarges text, for a row whose height is worked out ahead. */
export const useTextScale = () =>
  clamp(useWindowDimensions().fontScale, 1, maxFontScale.content);

export const useHasLargeText = () => useTextScale() >= LARGE_TEXT_FROM_SCALE;
