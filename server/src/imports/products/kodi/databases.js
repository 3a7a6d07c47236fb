import fs from 'node:fs';
import path from 'node:path';
import maxBy from 'lodash/maxBy';
import { SQLite3Error } from 'node-sqlite3-wasm';
import { importProblem } from '../../importProblem';

export const DATABASE_FOLDER = 'Database';

// The oldest versions are Kodi 18's, and the newest are those of Kodi 22's first beta.
export const VIDEOS = { name: 'MyVideos', oldest: 116, newest: 148 };
export const MUSIC = { name: 'MyMusic', oldest: 72, newest: 84 };
export const TEXTURES = { name: 'Textures', oldest: 13, newest: 14 };

// Kodi counts up for every column that it adds, so the next few are tried too.
const LATER_VERSIONS_TRIED = 10;

const FILE_NAME = /^(.+?)(\d+)\.db$/;

function databasesIn(folder) {
  const inner = path.join(folder, DATABASE_FOLDER, path.sep);
  return (fs.existsSync(inner) ? fs.readdirSync(inner) : [])
    .map(fileName => FILE_NAME.exec(fileName))
    .filter(Boolean)
    .map(([fileName, name, number]) => ({
      file: path.join(inner, fileName),
      name,
      number: Number(number),
    }));
}

/** A Kodi whose library is in MySQL still has its textures here. */
export function hasDatabases(folder) {
  const names = [VIDEOS, MUSIC, TEXTURES].map(({ name }) => name);
  try {
    return databasesIn(folder).some(({ name }) => names.includes(name));
  } catch {
    // Reading it then says why it can't be listed.
    return fs.existsSync(path.join(folder, 'guisettings.xml'));
  }
}

/** An update of Kodi leaves the earlier database beside the new one. */
export const findDatabase = (folder, name) =>
  maxBy(
    databasesIn(folder).filter(database => database.name === name),
    'number',
  )?.file;

function versionOf(db, file, { oldest, newest }) {
  const { idVersion: version } =
    (db.get("select 1 from sqlite_master where name = 'version'") &&
      db.get('select idVersion from version')) ??
    {};
  if (!version) {
    throw importProblem(
      `"${file}" is damaged: it does not say which version it is. Restore it from a backup, or delete it, and try again.`,
    );
  }
  if (version < oldest) {
    throw importProblem(
      `"${file}" is from a Kodi older than version 18. Update Kodi, start it once, and try again.`,
    );
  }
  if (version > newest + LATER_VERSIONS_TRIED) {
    throw importProblem(
      `"${file}" is from a Kodi newer than version 22. Update Porchlight, and try again.`,
    );
  }
  return version;
}

/** What `read(db, version)` gives for a file of one of the three kinds above. */
export function readDatabase(file, kind, open, read) {
  try {
    const db = open(file);
    return read(db, versionOf(db, file, kind));
  } catch (error) {
    // Kodi has several databases, and the owner needs to know which one to repair.
    if (error instanceof SQLite3Error) {
      error.message += `, in "${file}"`;
    }
    throw error;
  }
}
