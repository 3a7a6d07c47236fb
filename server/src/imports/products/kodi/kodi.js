import memoize from 'lodash/memoize';
import { DATABASE_FOLDER, hasDatabases } from './databases';
import { readFavorites } from './favorites';
import { JoinedItems } from './joinedItems';
import { findLibrary, readLibrary } from './library';
import { readPlaylists } from './playlists';
import { readProfiles } from './profiles';
import { usualPlaces } from './usualPlaces';

/** Kodi keeps what was played by file, so the episodes in one file share it. */
const viewingsOf = (profile, library, items) =>
  [
    ...library.plays.flatMap(({ address, ...play }) =>
      items.keysOfFile(address).map(itemKey => ({ itemKey, ...play })),
    ),
    ...readFavorites(profile.folder)
      .flatMap(address => items.keyAt(address, library) ?? [])
      .map(itemKey => ({ itemKey, isFavorite: true })),
  ].map(viewing => ({ accountId: profile.id, ...viewing }));

const playlistsOf = (profile, library, items) =>
  readPlaylists(profile.folder).map(({ key, name, addresses }) => ({
    key,
    accountId: profile.id,
    name,
    itemKeys: addresses.flatMap(address => items.keyAt(address, library) ?? []),
  }));

/** Profiles that share their databases share their history too, as they do in Kodi. */
function read(folder, open, { isPreview }) {
  const earlierKeys = new Set();
  const readOnce = memoize(found => {
    const library = readLibrary(found, open, { earlierKeys, isPreview });
    library.items.forEach(item => earlierKeys.add(item.key));
    return library;
  }, JSON.stringify);
  const profiles = readProfiles(folder);
  const libraries = profiles.map(profile =>
    readOnce(findLibrary(profile, folder)),
  );
  const items = new JoinedItems(libraries);
  const gather = listOf =>
    profiles.flatMap((profile, n) => listOf(profile, libraries[n], items));
  const viewings = gather(viewingsOf);
  const playlists = gather(playlistsOf);
  return {
    accounts: profiles.map(({ id, name }) => ({ id, name })),
    items: items.list(),
    viewings,
    playlists,
  };
}

/** Its data folder is the one that Kodi calls "userdata". */
export const kodi = {
  id: 'kodi',
  databaseFolder: DATABASE_FOLDER,
  usualPlaces,
  isDataFolder: hasDatabases,
  read,
};
