import { useProfileValue } from '../../hooks/useProfileValue';
import { useServices } from '../../hooks/useServices';
import { showToast } from '../../stores/toasts';
import { withRecentSearch } from './searchRules';

const VALUE_NAME = 'recentSearches';

/** The open profile's latest searches, newest first. */
export function useRecentSearches() {
  const { profileValues } = useServices();
  const [searches, store] = useProfileValue(VALUE_NAME, []);

  function bringBack() {
    const madeSince = profileValues.get()[VALUE_NAME];
    store(madeSince.reduceRight(withRecentSearch, searches));
  }

  return {
    searches,
    remember(query) {
      if (query) {
        store(withRecentSearch(searches, query));
      }
    },
    clear() {
      store([]);
      showToast({ message: 'Recent searches cleared', undo: bringBack });
    },
  };
}
