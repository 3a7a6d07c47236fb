import { refuse } from './refuse';

const PAGE_SIZE = 60;
const CONTINUE_AFTER_SEC = 30;

export function findItem(state, itemId) {
  return (
    state.items.find(item => item.id === itemId) ??
    refuse(404, 'That item is no longer in the library.')
  );
}

/** An item as one profile sees it. */
export function presentItem(state, profile, item) {
  const row = state.progress.find(
    ({ profileId, itemId }) => profileId === profile.id && itemId === item.id,
  );
  const progress = row && {
    positionSec: row.positionSec,
    finished: row.finished,
  };
  return { ...item, ...(progress && { progress }) };
}

export function pageOf(items, { cursor = 0, limit = PAGE_SIZE }) {
  const end = Number(cursor) + Number(limit);
  return {
    items: items.slice(Number(cursor), end),
    total: items.length,
    nextCursor: end < items.length ? String(end) : null,
  };
}

const isUnderWay = ({ progress }) =>
  progress?.positionSec > CONTINUE_AFTER_SEC && !progress.finished;

export function libraryRoutes({ route, state }) {
  const itemsFor = profile =>
    state.items.map(item => presentItem(state, profile, item));

  route('GET /library', ({ profile, query }) => {
    const items = itemsFor(profile)
      .filter(item => !query.kind || item.kind === query.kind)
      .filter(item => !query.genre || item.genres.includes(query.genre))
      .filter(item => !query.year || item.year === Number(query.year))
      .sort((a, b) => a.title.localeCompare(b.title));
    return pageOf(items, query);
  });

  route('GET /items/:id', ({ profile, params }) => {
    const item = presentItem(state, profile, findItem(state, params.id));
    const children = itemsFor(profile).filter(
      child => child.seriesId === item.id || child.albumId === item.id,
    );
    return children.length > 0 ? { ...item, children } : item;
  });

  route('GET /home', ({ profile }) => {
    const items = itemsFor(profile);
    const recent = items.filter(item => !item.seriesId && !item.albumId);
    return {
      rows: [
        {
          id: 'continue',
          title: 'Continue watching',
          items: items.filter(isUnderWay),
        },
        { id: 'recent', title: 'Recently added', items: recent },
        { id: 'recommended', title: 'Recommended', items: [] },
        { id: 'favorites', title: 'Favorites', items: [] },
        { id: 'rediscover', title: 'Rediscover', items: [] },
      ],
    };
  });
}
