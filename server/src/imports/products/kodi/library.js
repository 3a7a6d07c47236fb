import fs from 'node:fs';
import path from 'node:path';
import compact from 'lodash/compact';
import { all, lineOf } from '../../../reading/nfo/elements';
import { importProblem } from '../../importProblem';
import {
  findDatabase,
  MUSIC,
  readDatabase,
  TEXTURES,
  VIDEOS,
} from './databases';
import { readMusic } from './music';
import { readTextures } from './pictures';
import { NO_ELEMENT, readXml } from './readXml';
import { readVideos } from './videos';

/**
 * A profile with no advanced settings of its own has the master's. People write this
 * file themselves, and Kodi goes on without it where they got it wrong.
 */
function readSettings(profile, userdata) {
  const [own, masters] = [profile.folder, userdata].map(folder =>
    path.join(folder, 'advancedsettings.xml'),
  );
  return readXml(fs.existsSync(own) ? own : masters, 'advancedsettings', {
    skipsDamaged: true,
  });
}

/** Where a library has moved elsewhere, any file that it left behind is out of date. */
function databaseNameOf(media, settings) {
  const [setting = NO_ELEMENT] = all(settings, `${media}database`);
  if (lineOf(setting, 'host')) {
    const isMysql = lineOf(setting, 'type') === 'mysql';
    const place = isMysql ? 'MySQL or MariaDB' : 'another folder';
    throw importProblem(
      `Kodi's advancedsettings.xml keeps its ${media} library in ${place}, where Porchlight can't read it. In Kodi, export the library as separate files, and then scan here.`,
    );
  }
  return lineOf(setting, 'name');
}

/** `{ folder, videos, music, textures }`: the files of a profile's databases, if any. */
export function findLibrary(profile, userdata) {
  const settings = readSettings(profile, userdata);
  const find = name => findDatabase(profile.libraryFolder, name);
  return {
    folder: profile.libraryFolder,
    videos: find(databaseNameOf('video', settings) ?? VIDEOS.name),
    music: find(databaseNameOf('music', settings) ?? MUSIC.name),
    textures: find(TEXTURES.name),
  };
}

/**
 * `{ items, plays, keyOfRow }` from one profile's databases. A play is a viewing of the
 * file at its `address`. `keyOfRow` maps a row, such as "tvshow/3", to its item's key.
 * `options.earlierKeys` are those of the items that other profiles have described.
 */
export function readLibrary(
  { folder, videos, music, textures },
  open,
  options,
) {
  const cachedPicture = textures
    ? readDatabase(textures, TEXTURES, open, db => readTextures(db, folder))
    : () => null;
  const readPart = (file, kind, read) =>
    file &&
    readDatabase(file, kind, open, (db, version) =>
      read(db, version, cachedPicture, options),
    );
  const parts = compact([
    readPart(videos, VIDEOS, readVideos),
    readPart(music, MUSIC, readMusic),
  ]);
  const items = parts.flatMap(part => part.items);
  return {
    items,
    plays: parts.flatMap(part => part.plays),
    keyOfRow: new Map(items.map(({ row, key }) => [row, key])),
  };
}
