import { emby } from './emby/emby';
import { imdb } from './imdb';
import { jellyfin } from './jellyfin/jellyfin';
import { kodi } from './kodi/kodi';
import { plex } from './plex/plex';

// Each product that can be imported. All of this runs in the import worker, where
// waiting for a disk holds up nothing else, so it uses Node's synchronous calls.
//
// - `id` is its name in the API.
// - `usualPlaces({ platform, home, env })` gives the data folders that it may have.
// - `isDataFolder(folder)` tells whether a folder is one.
// - `databaseFolder` is the path inside that folder where its databases lie.
// - `read(folder, open, { isPreview })` gives a server's library. `open(file)` opens a
//   copy of one of its databases, as worker/openCopy.js says. A preview needs no
//   people, who take most of the time to read.
//
// A library is `{ accounts, items, viewings, playlists }`. Ids and keys are text, and
// times are milliseconds since 1970. A picture is the full path of a file on this
// computer, which may be gone. Whatever is unknown may be left out.
//
// - An account is `{ id, name }`.
// - An item has its `key`, the `kind` 'movie', 'series', 'episode', 'artist', 'album'
//   or 'track', the `parentKey` of its series or album, and the `paths` of its files
//   as the other server saw them. It may have `season`, `episode`, `databaseIds`,
//   `title`, `originalTitle`, `sortAs`, `year`, `description`, `genres`, `moods`,
//   `studios`, `collections`, `ageRating`, a `score` up to 10, `addedAt`, `people`
//   as `{ name, role, character, picture }`, and `pictures` as `{ primary,
//   backdrop, logo, season }`.
// - A viewing has its `accountId` and `itemKey`. It may have `isWatched`, `watchedAt`,
//   a `positionSec` to resume from, `playedAt` for the last time that it played,
//   `plays` for the earlier times, `isFavorite` and `favoritedAt`.
// - A playlist is `{ key, accountId, name, itemKeys }`.
export const PRODUCTS = [plex, jellyfin, emby, kodi, imdb];
