import fs from 'node:fs/promises';
import { promisify } from 'node:util';
import gracefulFs from 'graceful-fs';

// On Windows a virus scanner holds what was just written, so these two try again.
export const rename = promisify(gracefulFs.rename);
export const remove = target =>
  fs.rm(target, { recursive: true, force: true, maxRetries: 3 });

export const exists = target =>
  fs.access(target).then(
    () => true,
    () => false,
  );
