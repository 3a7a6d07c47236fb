import { FolderLocation } from './folderLocation';

const LOCATION_BY_KIND = { folder: FolderLocation };

/**
 * A location from a source's settings. Each kind is one class with no Nest in
 * it, whose methods may be async and fail with the codes of failures.js.
 *
 * For the scanner's child processes:
 * - `list(folder, onProgress)`: `{ folders: [name], files: [{ name, size,
 *   modifiedMs }], unreadable: [{ name, reason }] }`. A long listing calls
 *   `onProgress` now and then, so that it is not taken for a hang.
 * - `open(path)`: `{ read(offset, length), ffmpegInput, close() }`, and, where a
 *   file can be seen half written, `stat()`: `{ size, modifiedMs, touchedMs }`
 *
 * For the server:
 * - `stat(path)`: `{ size, modifiedMs }`
 * - `read(path, { start, end })`: a Readable, with `end` included
 * - `ffmpegInput(path)`: what `inputArgs` takes
 * - `isPresent()`: whether anything at all is there
 */
export const createLocation = settings =>
  new LOCATION_BY_KIND[settings.kind](settings);
