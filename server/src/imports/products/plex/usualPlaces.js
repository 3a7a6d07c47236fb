import path from 'node:path';
import compact from 'lodash/compact';
import { containerParents } from '../containerParents';

const SUPPORT = 'Library/Application Support';

// The folders that hold "Plex Media Server", by the way that Plex was installed.

const ofPackages = home => [
  `/var/lib/plexmediaserver/${SUPPORT}`,
  '/var/lib/plex',
  `/var/snap/plexmediaserver/common/${SUPPORT}`,
  `${home}/.var/app/tv.plex.PlexMediaServer/data`,
  '/usr/local/plexdata',
  '/usr/local/plexdata-plexpass',
];

const ofContainers = home =>
  containerParents(home)
    .flatMap(top => [`${top}/plex`, `${top}/plex/config`])
    .map(config => `${config}/${SUPPORT}`);

const OF_NAS = {
  synology: '/var/packages/PlexMediaServer/shares/PlexMediaServer/AppData',
  olderSynology: `/volume1/Plex/${SUPPORT}`,
  qnap: '/share/CACHEDEV1_DATA/.qpkg/PlexMediaServer/Library',
  olderQnap: '/share/MD0_DATA/.qpkg/PlexMediaServer/Library',
  asustor: '/volume1/Plex/Library',
  westernDigital: '/mnt/HD/HD_a2/Nas_Prog/plex_conf',
  unraid: `/mnt/user/appdata/Plex-Media-Server/${SUPPORT}`,
  unraidBinhex: '/mnt/user/appdata/binhex-plex',
};

function holdersOn({ platform, home, env }) {
  if (platform === 'win32') {
    return [env.LOCALAPPDATA ?? path.join(home, 'AppData', 'Local')];
  }
  return platform === 'darwin'
    ? [path.join(home, SUPPORT)]
    : [...ofPackages(home), ...ofContainers(home), ...Object.values(OF_NAS)];
}

export const usualPlaces = system =>
  compact([
    system.env.PLEX_MEDIA_SERVER_APPLICATION_SUPPORT_DIR,
    ...holdersOn(system),
  ]).map(holder => path.join(holder, 'Plex Media Server'));
