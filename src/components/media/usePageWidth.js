import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useIsTablet } from '../../hooks/useIsTablet';

/**
 * The width that a grid fills. It holds while a player or photo above turns on
 * its side, and a phone's is always upright, so the grid keeps its place.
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
