import { pageOf, presentItem } from './present';

const CONTINUE_AFTER_SEC = 30;

const ORDERS = {
  title: (a, b) => a.title.localeCompare(b.title),
  added: (a, b) => b.addedAt.localeCompare(a.addedAt),
  taken: (a, b) =>
    (b.takenAt ?? b.addedAt).localeCompare(a.takenAt ?? a.addedAt),
  year: (a, b) => b.year - a.year,
};

const distinct = values => [...new Set(values.filter(Boolean))].sort();

function lettersOf(items) {
  const initials = items.map(item => item.title[0].toUpperCase());
  return distinct(initials).map(letter => ({
    letter,
    offset: initials.indexOf(letter),
  }));
}

const isUnderWay = ({ progress }) =>
  progress?.positionSec > CONTINUE_AFTER_SEC && !progress.finished;

export function libraryRoutes({ route, state }) {
  const itemsFor = profile =>
    state.items.map(item => presentItem(state, profile, item));

  const select = (profile, query) =>
    itemsFor(profile)
      .filter(item => !query.kind || item.kind === query.kind)
      .filter(item => !query.genre || item.genres.includes(query.genre))
      .filter(item => !query.year || item.year === Number(query.year))
      .filter(item => !query.unwatched || !item.isWatched)
      .sort(ORDERS[query.sort ?? 'title']);

  route('GET /library', ({ profile, query }) =>
    pageOf(select(profile, query), query),
  );

  route('GET /library/facets', ({ profile, query }) => {
    const wholeKind = select(profile, { kind: query.kind });
    return {
      hasSources: state.items.length > 0,
      genres: distinct(wholeKind.flatMap(item => item.genres)),
      years: distinct(wholeKind.map(item => item.year)).reverse(),
      letters: lettersOf(select(profile, query)),
    };
  });

  route('GET /home', ({ profile }) => {
    const items = itemsFor(profile);
    const recent = items.filter(
      item => !item.seriesId && !item.albumId && !item.isLive,
    );
    return {
      hasSources: items.length > 0,
      featured: recent[0] ? { ...recent[0], reason: 'Just added' } : null,
      rows: [
        {
          id: 'continue',
          title: 'Continue watching',
          items: items.filter(isUnderWay),
        },
        { id: 'recent', title: 'Recently added', items: recent },
        { id: 'recommended', title: 'Recommended', items: [] },
        {
          id: 'favorites',
          title: 'Favorites',
          items: items.filter(item => item.isFavorite),
        },
        { id: 'rediscover', title: 'Rediscover', items: [] },
      ],
    };
  });
}
