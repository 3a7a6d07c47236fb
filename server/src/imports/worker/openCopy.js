import fs from 'node:fs';
import path from 'node:path';
import { Database } from 'node-sqlite3-wasm';
import { importProblem } from '../importProblem';

// The latest changes may be in either of SQLite's two kinds of log.
const LOG_ENDINGS = ['-wal', '-journal'];
const LOG_HEADER_BYTES = 32;
const MOST_TRIES = 10;
const ID_BYTES = 16;
// With SQLite's usual 2 MB, a join reads each page from the file many times.
const CACHE_KB = 32_000;

function logHeaderOf(file) {
  const header = Buffer.alloc(LOG_HEADER_BYTES);
  if (fs.existsSync(`${file}-wal`)) {
    const log = fs.openSync(`${file}-wal`);
    fs.readSync(log, header);
    fs.closeSync(log);
  }
  return header.toString('hex');
}

/**
 * A running server may add to its log during a copy, since SQLite ignores a change
 * that is only half there. But if it writes the database itself, or starts the log
 * afresh, the two copies don't belong together. Either of those changes this text.
 */
function stateOf(file) {
  const { mtimeMs, size } = fs.statSync(file);
  return [mtimeMs, size, logHeaderOf(file)].join();
}

function copyWithLogs(file, copy) {
  for (const ending of ['', ...LOG_ENDINGS]) {
    fs.rmSync(copy + ending, { force: true });
    try {
      fs.copyFileSync(file + ending, copy + ending);
      // SQLite writes to the copy as it takes the log in.
      fs.chmodSync(copy + ending, 0o600);
    } catch (error) {
      if (error.code !== 'ENOENT') {
        throw error;
      }
    }
  }
}

function copyAtOneMoment(file, copy) {
  for (let tries = 0; tries < MOST_TRIES; tries++) {
    const before = stateOf(file);
    copyWithLogs(file, copy);
    if (stateOf(file) === before) {
      return;
    }
  }
  throw importProblem(
    `"${file}" keeps changing. Wait until the other server has finished its scan, or stop it, and try again.`,
  );
}

/** Any column may hold bytes or a huge number. Bytes that may be an id are kept as they are. */
function plainValue(value) {
  if (value instanceof Uint8Array) {
    const bytes = Buffer.from(value);
    return bytes.length === ID_BYTES ? bytes : bytes.toString();
  }
  return typeof value === 'bigint' ? Number(value) : value;
}

function plainRow(row) {
  for (const column in row) {
    row[column] = plainValue(row[column]);
  }
  return row;
}

/**
 * Copies a SQLite database into `workFolder`, and opens the copy, so that nothing is
 * written or locked where the original is. It gives `{ all, get, close }`.
 */
export function openCopy(file, workFolder) {
  const copy = path.join(fs.mkdtempSync(workFolder + path.sep), 'copy.db');
  copyAtOneMoment(file, copy);
  const db = new Database(copy, { fileMustExist: true });
  // This build of SQLite has no shared memory, which a write-ahead log otherwise needs.
  db.exec('pragma locking_mode = exclusive');
  db.exec(`pragma cache_size = -${CACHE_KB}`);
  return {
    all: (...query) => db.all(...query).map(plainRow),
    get: (...query) => plainRow(db.get(...query)),
    close: () => db.close(),
  };
}
