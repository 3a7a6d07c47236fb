import fs from 'node:fs';
import path from 'node:path';

// LinuxServer's image of Jellyfin keeps its data one folder deeper than the others.
const INNER_FOLDERS = ['', 'data', 'config', 'config/data'];

/**
 * Where Unraid, Synology and the usual guides put a container's folder. What can't be
 * seen is left out, so that a closed folder is reported once and not for each guess.
 */
export function containerPlaces(name, home) {
  const parents = [
    '/mnt/user/appdata',
    '/volume1/docker',
    '/opt',
    '/srv',
    home,
    path.join(home, 'docker'),
  ];
  return parents
    .flatMap(parent =>
      INNER_FOLDERS.map(inner => path.join(parent, name, inner)),
    )
    .filter(folder => fs.existsSync(folder));
}
