import { CloudLocation } from './cloudLocation';
import { FolderLocation } from './folderLocation';

/**
 * A location from a source's settings. Each kind is a class whose methods may
 * be async, and fail with the errors of core/locationErrors.js.
 *
 * For the scanner's child processes:
 * - `list(folder, onProgress)`: `{ folders: [name], files: [{ name, size,
 *   modifiedMs, isOnlineOnly? }], unreadable: [{ name, reason }] }`. A long one
 *   calls `onProgress` now and then, so that it is not taken for a hang.
 * - `listAhead(onProgress)`, if it has it, is called before a walk.
 * - `open(path)`: `{ read(start, length), ffmpegInput, close() }`, and, where a
 *   file can be seen half written, `stat()`: `{ size, modifiedMs, touchedMs }`
 *
 * For the server:
 * - `stat(path)`: `{ size, modifiedMs }`
 * - `openStream(path, { start, end, isAllWanted })`: a Readable, with `end`
 *   included. `isAllWanted` promises that it will be read to there.
 * - `ffmpegInput(path)`: what `inputArgs` takes
 * - `isPresent(isMedia)`: false where its drive, share or bucket seems to be away
 */
export async function createLocation(settings) {
  if (settings.kind === 'folder') {
    return new FolderLocation(settings);
  }
  if (settings.kind === 'cloud') {
    return new CloudLocation(settings);
  }
  // Most households have no such source, and its libraries are slow to load.
  const hosted = await import('./hosted/createHostedLocation');
  return hosted.createHostedLocation(settings);
}
