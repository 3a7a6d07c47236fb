import { pageOf, presentItem } from './present';
import { refuse } from './refuse';

const dayOf = photo => photo.takenAt.slice(0, 'YYYY-MM-DD'.length);
const monthOf = photo => photo.takenAt.slice(0, 'YYYY-MM'.length);

/** `[key, photos]` for each key, in the order in which they first come. */
const groupsOf = (photos, keyOf) =>
  [...new Set(photos.map(keyOf))].map(key => [
    key,
    photos.filter(photo => keyOf(photo) === key),
  ]);

const countsOf = (photos, name, keyOf) =>
  groupsOf(photos, keyOf).map(([key, { length }]) => ({
    [name]: key,
    count: length,
  }));

/** The timeline holds every item with a `takenAt` and a `folder`. */
export function photoRoutes({ route, state }) {
  function select({ folder }) {
    const oldestFirst = state.items
      .filter(item => item.takenAt && item.folder !== undefined)
      .sort((a, b) => a.takenAt.localeCompare(b.takenAt));
    return folder === undefined
      ? oldestFirst.reverse()
      : oldestFirst.filter(item => item.folder === folder);
  }

  route('GET /photos', ({ profile, query }) => {
    const { from = '', offset = 0 } = query;
    const photos = select(query).map(photo =>
      presentItem(state, profile, photo),
    );
    const start = photos.findIndex(photo => photo.takenAt.startsWith(from));
    return pageOf(photos, {
      ...query,
      offset: Math.max(0, start) + Number(offset),
    });
  });

  route('GET /photos/calendar', ({ query }) => {
    const photos = select(query);
    const isAlbum = query.folder !== undefined;
    if (isAlbum && photos.length === 0) {
      refuse(404, 'That album is no longer in the library.');
    }
    return {
      ...(isAlbum
        ? { title: query.folder }
        : { hasSources: state.items.length > 0 }),
      total: photos.length,
      days: countsOf(photos, 'day', dayOf),
      months: countsOf(photos, 'month', monthOf),
    };
  });

  route('GET /photos/albums', ({ profile, query }) => {
    const folders = groupsOf(select({}), photo => photo.folder);
    const albums = folders.map(([folder, photos]) => ({
      id: folder,
      sourceId: photos[0].sourceId,
      folder,
      title: folder,
      count: photos.length,
      firstDay: dayOf(photos.at(-1)),
      lastDay: dayOf(photos[0]),
      cover: presentItem(state, profile, photos.at(-1)),
    }));
    return pageOf(albums, query);
  });
}
