import fs from 'node:fs';
import path from 'node:path';
import { containerParents } from '../containerParents';

// LinuxServer's image of Jellyfin keeps its data one folder deeper than the others.
const INNER_FOLDERS = ['', 'data', 'config', 'config/data'];

/** What can't be seen is left out, so a closed folder is reported once, not for each guess. */
export const containerPlaces = (name, home) =>
  containerParents(home)
    .flatMap(parent =>
      INNER_FOLDERS.map(inner => path.join(parent, name, inner)),
    )
    .filter(folder => fs.existsSync(folder));
