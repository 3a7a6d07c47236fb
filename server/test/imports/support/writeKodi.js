import crypto from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';
import escape from 'lodash/escape';
import keyBy from 'lodash/keyBy';
import partition from 'lodash/partition';
import pickBy from 'lodash/pickBy';
import { VERSION_TABLE } from './kodi/columns';
import { isMusic, writeMusic } from './kodi/writeMusic';
import { writeVideos } from './kodi/writeVideos';
import { writeDatabase } from './sqlite';

/** The versions of each release's databases. */
export const KODI_RELEASES = {
  18: { MyVideos: 116, MyMusic: 72, Textures: 13 },
  19: { MyVideos: 119, MyMusic: 82, Textures: 13 },
  20: { MyVideos: 121, MyMusic: 82, Textures: 13 },
  21: { MyVideos: 131, MyMusic: 83, Textures: 13 },
  22: { MyVideos: 148, MyMusic: 84, Textures: 14 },
};

const PAGE_OF_KIND = {
  series: '10025,"videodb://tvshows/titles',
  artist: '10502,"musicdb://artists',
  album: '10502,"musicdb://albums',
};

const urlOf = picture => `https://pictures.invalid${picture}`;

function writeText(file, text) {
  fs.mkdirSync(path.dirname(file), { recursive: true });
  fs.writeFileSync(file, text);
}

function writeTextures(file, version, pictures) {
  const schema = `${VERSION_TABLE} create table texture (url text, cachedurl text);`;
  writeDatabase(file, schema, insert => {
    insert('version', { idVersion: version });
    for (const picture of pictures) {
      const hash = crypto.hash('sha1', picture).slice(0, 8);
      const cachedurl = `${hash[0]}/${hash}.jpg`;
      const copy = path.join(file, '../../Thumbnails', cachedurl);
      fs.cpSync(picture, copy, { preserveTimestamps: true });
      insert('texture', { url: urlOf(picture), cachedurl });
    }
  });
}

/** Gives the items' ids by their keys. */
function writeDatabases(folder, versions, items, viewings) {
  const pictures = new Set();
  function writeArt(insert, table, id, art) {
    for (const [type, picture] of Object.entries(pickBy(art))) {
      pictures.add(picture);
      insert('art', {
        media_id: id,
        media_type: table,
        type,
        url: urlOf(picture),
      });
    }
  }
  const fileOf = name =>
    path.join(folder, 'Database', `${name}${versions[name]}.db`);
  const viewingOf = keyBy(viewings, 'itemKey');
  const writeWith = (write, name, some) =>
    write(fileOf(name), {
      version: versions[name],
      items: some,
      viewingOf,
      writeArt,
    });
  const [music, videos] = partition(items, isMusic);
  const idOf = {
    ...writeWith(writeVideos, 'MyVideos', videos),
    ...writeWith(writeMusic, 'MyMusic', music),
  };
  writeTextures(fileOf('Textures'), versions.Textures, pictures);
  return idOf;
}

function writeFavorites(folder, favorites, idOf) {
  const commandOf = ({ key, kind, paths }) =>
    PAGE_OF_KIND[kind]
      ? `ActivateWindow(${PAGE_OF_KIND[kind]}/${idOf[key]}/",return)`
      : `PlayMedia(${JSON.stringify(paths[0])})`;
  const elements = favorites.map(
    item => `<favourite>${escape(commandOf(item))}</favourite>`,
  );
  writeText(
    path.join(folder, 'favourites.xml'),
    `<favourites>${elements.join('\n')}</favourites>`,
  );
}

const directoryOf = ({ id }, place) => (place === 0 ? '' : `profiles/${id}/`);

function writeProfiles(folder, accounts) {
  const elements = accounts.map(
    (account, place) => `<profile>
      <id>${account.id}</id><name>${escape(account.name)}</name>
      <directory>${
        directoryOf(account, place) || 'special://masterprofile/'
      }</directory>
      <hasdatabases>${!account.sharesDatabases}</hasdatabases>
    </profile>`,
  );
  writeText(
    path.join(folder, 'profiles.xml'),
    `<profiles>${elements.join('')}</profiles>`,
  );
}

/**
 * Writes a library, in the shape that products/products.js gives, as Kodi's userdata
 * folder. The first account is the master, and each has a copy of the whole library.
 * A few things are Kodi's alone: the `release`, an account that `sharesDatabases`,
 * a film's `extras`, and items of the kinds 'musicVideo' and 'looseFile'.
 */
export function writeKodi(
  folder,
  { accounts = [], items = [], viewings = [], playlists = [], release = 21 },
) {
  const profiles =
    accounts.length > 0 ? accounts : [{ id: '0', name: 'Master user' }];
  const itemOf = keyBy(items, 'key');
  let idOf;
  writeProfiles(folder, profiles);
  profiles.forEach((profile, place) => {
    const home = path.join(folder, directoryOf(profile, place));
    const isOwn = ({ accountId }) => String(accountId) === String(profile.id);
    const own = viewings.filter(isOwn);
    if (!profile.sharesDatabases) {
      idOf = writeDatabases(home, KODI_RELEASES[release], items, own);
    }
    const favorites = own.filter(viewing => viewing.isFavorite);
    writeFavorites(
      home,
      favorites.map(({ itemKey }) => itemOf[itemKey]),
      idOf,
    );
    for (const { name, itemKeys } of playlists.filter(isOwn)) {
      writeText(
        path.join(home, 'playlists/mixed', `${name}.m3u`),
        ['#EXTM3U', ...itemKeys.map(key => itemOf[key].paths[0])].join('\n'),
      );
    }
  });
  return folder;
}
