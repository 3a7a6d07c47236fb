import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { photoGridOf } from '../../lib/photoTimeline';
import { layout } from '../../theme/tokens';

/**
 * A timeline's `{ columns, tileSize }`. They hold while the viewer above turns
 * on its side, and a phone's are always portrait, so the timeline keeps its place.
 */
export function usePhotoGrid() {
  const screen = useWindowDimensions();
  const isFocused = useIsFocused();
  const shortSide = Math.min(screen.width, screen.height);
  const wanted = shortSide < layout.tabletFromWidth ? shortSide : screen.width;
  const [width, setWidth] = useState(wanted);
  if (isFocused && width !== wanted) {
    setWidth(wanted);
  }
  return photoGridOf(width);
}
