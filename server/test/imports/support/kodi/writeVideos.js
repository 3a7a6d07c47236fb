import memoize from 'lodash/memoize';
import range from 'lodash/range';
import { writeDatabase } from '../sqlite';
import { clockTimeOf, COMMON_TABLES, listOf, splitAddress } from './columns';

const NUMBERED = range(24).map(n => `c${String(n).padStart(2, '0')} text`);
const OF_MEDIA = 'media_id integer, media_type text';
const FIRST_WITH_VERSIONS = 128;
const FIRST_RENUMBERED = 134;

const schemaOf = version => `${COMMON_TABLES}
  create table path (idPath integer primary key, strPath text, dateAdded text);
  create table files (idFile integer primary key, idPath integer, strFilename text,
    playCount integer, lastPlayed text, dateAdded text);
  create table bookmark (idFile integer, timeInSeconds double, type integer);
  create table movie (idMovie integer primary key, idFile integer, ${NUMBERED},
    idSet integer, premiered text);
  create table musicvideo (idMVideo integer primary key, idFile integer, ${NUMBERED},
    premiered text);
  create table tvshow (idShow integer primary key, ${NUMBERED});
  create table tvshowlinkpath (idShow integer, idPath integer);
  create table episode (idEpisode integer primary key, idFile integer, ${NUMBERED},
    idShow integer, idSeason integer);
  create table seasons (idSeason integer primary key, idShow integer, season integer);
  create table sets (idSet integer primary key, strSet text);
  create table rating (rating_id integer primary key, rating float);
  create table uniqueid (${OF_MEDIA}, value text, type text);
  create table actor (actor_id integer primary key, name text);
  create table actor_link (actor_id integer, ${OF_MEDIA}, role text, cast_order integer);
  create table director_link (actor_id integer, ${OF_MEDIA});
  create table writer_link (actor_id integer, ${OF_MEDIA});
  ${
    version < FIRST_WITH_VERSIONS
      ? ''
      : `create table videoversion (idFile integer primary key, idMedia integer,
    media_type text, itemType integer);`
  }`;

const TABLE_OF_KIND = {
  movie: 'movie',
  musicVideo: 'musicvideo',
  series: 'tvshow',
  episode: 'episode',
};
const LINKED_ROLES = ['actor', 'director', 'writer'];

const COLUMNS = {
  movie: (item, ids) => ({
    idFile: ids.file,
    c00: item.title,
    c01: item.description,
    c05: ids.rating,
    c10: item.sortAs,
    c12: item.ageRating,
    c14: listOf(item.genres),
    c16: item.originalTitle,
    c18: listOf(item.studios),
    idSet: ids.set,
    premiered: item.year,
  }),
  musicvideo: (item, ids) => ({
    idFile: ids.file,
    c00: item.title,
    c06: listOf(item.studios),
    c08: item.description,
    c11: listOf(item.genres),
    premiered: item.year,
  }),
  tvshow: (item, ids) => ({
    c00: item.title,
    c01: item.description,
    c04: ids.rating,
    c05: item.year && `${item.year}-01-01`,
    c08: listOf(item.genres),
    c09: item.originalTitle,
    c13: item.ageRating,
    c14: listOf(item.studios),
    c15: item.sortAs,
  }),
  episode: (item, ids) => ({
    idFile: ids.file,
    c00: item.title,
    c01: item.description,
    c03: ids.rating,
    c05: item.year && `${item.year}-01-01`,
    c12: item.season,
    c13: item.episode,
    idShow: ids.show,
    idSeason: ids.season,
  }),
};

/** Each of these gives a row's id, and writes the row the first time that it is asked for. */
function sharedRows(insert, writeArt) {
  const path = memoize((strPath, addedAt) =>
    insert('path', { strPath, dateAdded: clockTimeOf(addedAt) }),
  );
  function file(
    address,
    { addedAt },
    { isWatched, playedAt, positionSec } = {},
  ) {
    const [folder, strFilename] = splitAddress(address);
    const idFile = insert('files', {
      idPath: path(folder),
      strFilename,
      playCount: isWatched ? 1 : null,
      lastPlayed: clockTimeOf(playedAt),
      dateAdded: clockTimeOf(addedAt),
    });
    if (positionSec) {
      insert('bookmark', { idFile, timeInSeconds: positionSec, type: 1 });
    }
    return idFile;
  }
  function person(name, picture) {
    const id = insert('actor', { name });
    writeArt(insert, 'actor', id, { thumb: picture });
    return id;
  }
  function season(idShow, episode) {
    const id = insert('seasons', { idShow, season: episode.season });
    writeArt(insert, 'season', id, { poster: episode.pictures?.season });
    return id;
  }
  return {
    path,
    file: memoize(file),
    person: memoize(person),
    season: memoize(season, (idShow, episode) => `${idShow} ${episode.season}`),
    set: memoize(strSet => strSet && insert('sets', { strSet })),
  };
}

function writeLinks(item, table, id, { insert, shared, writeArt }) {
  const media = { media_id: id, media_type: table };
  const { primary, backdrop, logo } = item.pictures ?? {};
  writeArt(insert, table, id, {
    [table === 'episode' ? 'thumb' : 'poster']: primary,
    fanart: backdrop,
    clearlogo: logo,
  });
  for (const [type, value] of item.databaseIds?.map(each => each.split('-')) ??
    []) {
    insert('uniqueid', { ...media, type, value });
  }
  const people = item.people?.filter(({ role }) => LINKED_ROLES.includes(role));
  people?.forEach(({ name, role, character, picture }, order) =>
    insert(`${role}_link`, {
      actor_id: shared.person(name, picture),
      ...media,
      ...(role === 'actor' && { role: character, cast_order: order }),
    }),
  );
  if (table === 'tvshow') {
    const idPath = shared.path(`/tv/${item.key}/`, item.addedAt);
    insert('tvshowlinkpath', { idShow: id, idPath });
  }
}

function writeVersions(movie, idMedia, { insert, shared, version }) {
  const firstType = version < FIRST_RENUMBERED ? 0 : 1;
  [movie.paths, movie.extras ?? []].forEach((addresses, n) =>
    addresses.forEach(address =>
      insert('videoversion', {
        idFile: shared.file(address, movie),
        idMedia,
        media_type: 'movie',
        itemType: firstType + n,
      }),
    ),
  );
}

/** What was played is noted for an item's last file. */
function writeItem(item, viewing, idShow, writer) {
  const { insert, shared, version } = writer;
  const [file] = (item.paths ?? []).map(address =>
    shared.file(address, item, address === item.paths.at(-1) ? viewing : {}),
  );
  const table = TABLE_OF_KIND[item.kind];
  if (!table) {
    return null;
  }
  const columns = COLUMNS[table](item, {
    file,
    rating: item.score ? insert('rating', { rating: item.score }) : -1,
    set: shared.set(item.collections?.[0]),
    show: idShow,
    season: idShow && shared.season(idShow, item),
  });
  const id = insert(table, columns);
  writeLinks(item, table, id, writer);
  if (table === 'movie' && version >= FIRST_WITH_VERSIONS) {
    writeVersions(item, id, writer);
  }
  return id;
}

/** Gives the items' ids by their keys. */
export function writeVideos(file, { version, items, viewingOf, writeArt }) {
  const idOf = {};
  writeDatabase(file, schemaOf(version), insert => {
    insert('version', { idVersion: version });
    const shared = sharedRows(insert, writeArt);
    const writer = { insert, shared, writeArt, version };
    for (const item of items) {
      const { key, parentKey } = item;
      idOf[key] = writeItem(item, viewingOf[key], idOf[parentKey], writer);
    }
  });
  return idOf;
}
