import { useWindowDimensions } from 'react-native';
import { usePageWidth } from './usePageWidth';

/** The page's width and text scale, as the functions in shapes.js take them. */
export function usePageSize() {
  return { width: usePageWidth(), fontScale: useWindowDimensions().fontScale };
}
