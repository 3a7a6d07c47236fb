import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import kebabCase from 'lodash/kebabCase';

/**
 * Gives `once(name, work)`, which skips work that an earlier start has finished,
 * so that what a developer changes or deletes stays so. Work that was cut short
 * runs again, and has to add only what is missing.
 */
export function stepsNotedIn(folder) {
  return async function once(name, work) {
    const note = path.join(folder, kebabCase(name));
    if (!existsSync(note)) {
      await work();
      await fs.mkdir(folder, { recursive: true });
      await fs.writeFile(note, '');
    }
  };
}
