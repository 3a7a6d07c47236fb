import { useWindowDimensions } from 'react-native';
import { LARGE_TEXT_FROM_SCALE, maxFontScale } from '../theme/type';
import { clamp } from '../utils/clamp';

/**
 * How much the phone enlarges one kind of text (see `maxFontScale`). Use it to
 * work out a size before drawing.
 */
export const useTextScale = (kind = 'content') =>
  clamp(useWindowDimensions().fontScale, 1, maxFontScale[kind]);

export const useHasLargeText = () => useTextScale() >= LARGE_TEXT_FROM_SCALE;
