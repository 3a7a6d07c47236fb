import fs from 'node:fs';
import path from 'node:path';
import { isWithin } from '../../core/paths';

/**
 * The real path of a file below `top`, or null if it is gone or leads anywhere else.
 * `top` itself may be a link, as when an owner keeps the pictures on another disk.
 */
export function fileBelow(top, file) {
  try {
    const real = fs.realpathSync(path.resolve(top, file));
    return isWithin(fs.realpathSync(top), real) ? real : null;
  } catch {
    return null;
  }
}
