import { useWindowDimensions } from 'react-native';
import { gridOf } from './shapes';
import { usePageWidth } from './usePageWidth';

/** The `{ columns, tileWidth }` of a grid of one shape that spans the page. */
export function useGrid(shape) {
  const { fontScale } = useWindowDimensions();
  return gridOf(shape, { width: usePageWidth(), fontScale });
}
