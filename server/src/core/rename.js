import { promisify } from 'node:util';
import gracefulFs from 'graceful-fs';

/** `fs.rename`, tried again on Windows while a virus scanner holds what was just written. */
export const rename = promisify(gracefulFs.rename);
