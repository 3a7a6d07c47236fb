import { CloudLocation } from './cloudLocation';
import { FolderLocation } from './folderLocation';
import { HostedLocation } from './hosted/hostedLocation';
import { S3Store } from './hosted/s3Store';
import { WebdavStore } from './hosted/webdavStore';

const CREATE_BY_KIND = {
  folder: settings => new FolderLocation(settings),
  cloud: settings => new CloudLocation(settings),
  webdav: settings => new HostedLocation(new WebdavStore(settings), settings),
  s3: settings => new HostedLocation(new S3Store(settings), settings),
};

/**
 * A location from a source's settings. Each kind is a class whose methods may
 * be async, and fail with the errors of core/locationErrors.js.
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
