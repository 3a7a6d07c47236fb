import { LISTED_KINDS } from '../../contract/kinds';
import { pageOf, presentItem } from './present';

const GROUP_SIZE = 12;

export function favoriteRoutes({ route, state }) {
  const favoritesOf = (profile, kind) =>
    state.items
      .map(item => presentItem(state, profile, item))
      .filter(item => item.isFavorite && (!kind || item.kind === kind));

  route('GET /favorites', ({ profile, query }) =>
    pageOf(favoritesOf(profile, query.kind), query),
  );

  route('GET /favorites/groups', ({ profile }) => ({
    groups: LISTED_KINDS.flatMap(kind => {
      const all = favoritesOf(profile, kind);
      const items = all.slice(0, GROUP_SIZE);
      return all.length > 0 ? [{ kind, total: all.length, items }] : [];
    }),
  }));
}
