import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTablet } from '../../hooks/useIsTablet';

/**
 * The width that a grid fills. It stays the same while a player or a photo
 * covers the page and turns sideways, so the grid keeps its scroll position. On
 * a phone it is always the upright width.
 */
export function usePageWidth() {
  const screen = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  const isFocused = useIsFocused();
  const wanted = useIsTablet()
    ? screen.width - left - right
    : Math.min(screen.width, screen.height);
  const [width, setWidth] = useState(wanted);
  if (isFocused && width !== wanted) {
    setWidth(wanted);
  }
  return width;
}
