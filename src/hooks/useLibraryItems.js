import { fetchLibrary } from '../api/library';
import { usePageWindow } from './usePageWindow';

/** The Library's items for a query, by position; see `usePageWindow`. */
export function useLibraryItems(query, startIndex) {
  return usePageWindow(
    {
      name: 'library',
      paramsAt: offset => ({ ...query, offset }),
      fetchPage: fetchLibrary,
    },
    startIndex,
  );
}
