import { CloudLocation } from './cloudLocation';
import { FolderLocation } from './folderLocation';

// The hosted kinds load when first used, so that a local scan never waits for them.
function hosted(Store, settings) {
  const { HostedLocation } = require('./hosted/hostedLocation');
  return new HostedLocation(new Store(settings), settings);
}

const CREATE_BY_KIND = {
  folder: settings => new FolderLocation(settings),
  cloud: settings => new CloudLocation(settings),
  webdav: settings =>
    hosted(require('./hosted/webdavStore').WebdavStore, settings),
  s3: settings => hosted(require('./hosted/s3Store').S3Store, settings),
};

/**
 * A location from a source's settings. Each kind is a class with no
 * decorators, whose methods may be async and fail as failures.js says.
 *
 * For the scanner's child processes:
 * - `list(folder, onProgress)`: `{ folders: [name], files: [{ name, size,
 *   modifiedMs, isOnlineOnly? }], unreadable: [{ name, reason }] }`. A long one
 *   calls `onProgress` now and then, so that it is not taken for a hang.
 * - `listAhead(onProgress)`, if it has it, is called before a walk.
 * - `open(path)`: `{ read(offset, length), ffmpegInput, close() }`, and, where a
 *   file can be seen half written, `stat()`: `{ size, modifiedMs, touchedMs }`
 *
 * For the server:
 * - `stat(path)`: `{ size, modifiedMs }`
 * - `read(path, { start, end, isAllWanted })`: a Readable, with `end` included.
 *   `isAllWanted` promises that it will be read to there.
 * - `ffmpegInput(path)`: what `inputArgs` takes
 * - `isPresent(isMedia)`: false where its drive, share or bucket seems to be away
 */
export const createLocation = settings =>
  CREATE_BY_KIND[settings.kind](settings);
