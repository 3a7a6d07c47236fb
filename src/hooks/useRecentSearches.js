import { withRecentSearch } from '../lib/searchRules';
import { showToast } from '../overlays/toasts';
import { useProfileValue } from './useProfileValue';

/** The open profile's latest searches, newest first. */
export function useRecentSearches() {
  const [searches, store] = useProfileValue('recentSearches', []);
  return {
    searches,
    remember(query) {
      if (query) {
        store(withRecentSearch(searches, query));
      }
    },
    clear() {
      store([]);
      showToast({
        message: 'Recent searches cleared',
        undo: () => store(searches),
      });
    },
  };
}
