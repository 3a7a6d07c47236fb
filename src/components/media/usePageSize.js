import { useWindowDimensions } from 'react-native';
import { usePageWidth } from './usePageWidth';

/** What the rules in shapes.js lay a page out by. */
export function usePageSize() {
  return { width: usePageWidth(), fontScale: useWindowDimensions().fontScale };
}
