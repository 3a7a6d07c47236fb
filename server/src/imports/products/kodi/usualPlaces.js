import path from 'node:path';

const STORE_PACKAGE = 'XBMCFoundation.Kodi_4n2hpmxwrvr6p';

function onWindows({ home, env }) {
  const { join } = path.win32;
  const roaming = env.APPDATA ?? join(home, 'AppData/Roaming');
  const local = env.LOCALAPPDATA ?? join(home, 'AppData/Local');
  const ofStore = join(local, 'Packages', STORE_PACKAGE, 'LocalCache/Roaming');
  return [roaming, ofStore].map(folder => join(folder, 'Kodi/userdata'));
}

const onMac = ({ home }) => [
  `${home}/Library/Application Support/Kodi/userdata`,
];

const onLinux = ({ home, env }) =>
  [
    ...(env.KODI_DATA ? [env.KODI_DATA] : []),
    `${home}/.kodi`,
    `${home}/.var/app/tv.kodi.Kodi/data`,
    `${home}/snap/kodi/common/.kodi`,
    `${home}/snap/kodi/current/.kodi`,
    // LibreELEC and CoreELEC have their home here.
    '/storage/.kodi',
    '/home/osmc/.kodi',
    // A Kodi that starts with the computer often has a user of its own.
    '/home/kodi/.kodi',
    '/var/lib/kodi/.kodi',
  ].map(folder => `${folder}/userdata`);

const PLACES_ON = { win32: onWindows, darwin: onMac };

export const usualPlaces = system =>
  (PLACES_ON[system.platform] ?? onLinux)(system);
