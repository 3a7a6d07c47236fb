import { isAway, isLocationError } from '../core/locationErrors';
import { withFile } from './headers/openFile';
import { UnreadableFile } from './unreadableFile';

const MAX_SIDECAR_MB = 2;

/** All the bytes of a small file that lies beside the media. */
export async function readSidecar(file, open) {
  if (file.size > MAX_SIDECAR_MB * 1024 * 1024) {
    throw new UnreadableFile(`It is larger than ${MAX_SIDECAR_MB} MB.`);
  }
  return withFile(open, file, ({ read }) => read(0, file.size));
}

/** The warning for a skipped sidecar. One that would not open is tried again. */
export const warningFor = ({ path }, message, error) => ({
  path,
  message,
  ...(isLocationError(error) && { isTemporary: true }),
});

/** Whether one file is to blame for an error, and not its drive or share. */
export const isFaultOfFile = error =>
  error instanceof UnreadableFile || (isLocationError(error) && !isAway(error));
