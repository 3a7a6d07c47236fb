import { findItem, presentItem } from './present';
import { refuse } from './refuse';

export function itemRoutes({ route, state }) {
  const itemsWhere = (profile, isWanted) =>
    state.items.filter(isWanted).map(item => presentItem(state, profile, item));

  function nextOf(profile, item) {
    const seriesId = item.kind === 'series' ? item.id : item.seriesId;
    const episodes = itemsWhere(
      profile,
      other => seriesId && other.seriesId === seriesId,
    );
    const next =
      item.kind === 'series'
        ? episodes.find(
            episode => !episode.isWatched && !episode.progress?.finished,
          ) ?? episodes[0]
        : episodes[episodes.findIndex(episode => episode.id === item.id) + 1];
    return next ?? null;
  }

  route('GET /items/:id', ({ profile, params }) => {
    const stored = findItem(state, params.id);
    const item = { ...stored, ...presentItem(state, profile, stored) };
    const children = itemsWhere(profile, child =>
      [child.seriesId, child.albumId].includes(item.id),
    );
    return {
      ...(children.length > 0 && { children }),
      extras: itemsWhere(profile, extra => extra.parentId === item.id),
      next: nextOf(profile, item),
      ...item,
      subtitleTracks: item.subtitleTracks.map(({ cues, ...track }) => track),
    };
  });

  route('GET /items/:id/similar', ({ profile, params }) => {
    const { id, genres } = findItem(state, params.id);
    const isAlike = other =>
      other.id !== id && other.genres.some(genre => genres.includes(genre));
    return { items: itemsWhere(profile, isAlike) };
  });

  route('GET /people', ({ profile, query: { name } }) => {
    const creditsIn = item =>
      item.people.filter(person => person.name === name);
    const items = itemsWhere(profile, item => creditsIn(item).length > 0);
    const roles = new Set(
      state.items.flatMap(creditsIn).map(person => person.role),
    );
    return items.length > 0
      ? { name, roles: [...roles], pictureUrl: null, items }
      : refuse(404, 'Nobody in the library has that name.');
  });
}
