import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { gridOf } from './shapes';

/** The `{ columns, tileWidth }` of a grid of one shape that spans the page. */
export function useGrid(shape) {
  const { width, fontScale } = useWindowDimensions();
  const { left, right } = useSafeAreaInsets();
  return gridOf(shape, { width: width - left - right, fontScale });
}
