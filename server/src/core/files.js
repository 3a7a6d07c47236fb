import fs from 'node:fs/promises';
import { promisify } from 'node:util';
import gracefulFs from 'graceful-fs';

// On Windows a virus scanner holds what was just written, so these two try again.
export const rename = promisify(gracefulFs.rename);
export const remove = target =>
  fs.rm(target, { recursive: true, force: true, maxRetries: 3 });

export async function freeBytesAt(folder) {
  const { bavail, bsize } = await fs.statfs(folder);
  return bavail * bsize;
}

/** For `catch`: a file that is not there gives `fallback`, and any other error goes on. */
export const ifAbsent = fallback => error => {
  if (error.code !== 'ENOENT') {
    throw error;
  }
  return fallback;
};

export const exists = target =>
  fs.access(target).then(
    () => true,
    () => false,
  );
