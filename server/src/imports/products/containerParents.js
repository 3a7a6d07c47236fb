import path from 'node:path';

/** A container's folder may be anywhere. Unraid, Synology and most guides put it in one of these. */
export const containerParents = home => [
  '/opt',
  '/opt/appdata',
  '/srv',
  '/docker',
  home,
  path.join(home, 'docker'),
  '/mnt/user/appdata',
  '/volume1/docker',
];
