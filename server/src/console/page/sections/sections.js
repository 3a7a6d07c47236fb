import { openArtwork } from './artwork.js';
import { openBackups } from './backups.js';
import { openDevices } from './devices.js';
import { openFolders } from './folders.js';
import { openImports } from './imports.js';
import { openNowPlaying } from './nowPlaying.js';
import { openRemote } from './remote.js';
import { openServer } from './server.js';
import { openSubscriptions } from './subscriptions.js';

/**
 * A section's `open()` runs on each visit, and gives its view:
 * - `load()`, if it has one, is called again and again, unless the view `isStill`.
 *   Its answer and that of GET /api/overview together are the `data` below.
 * - `heading(data)`, if it has one, gives any parts of the `pageHeading`.
 * - `draw(data)` gives what goes under the heading.
 */
export const sections = [
  { id: 'folders', title: 'Folders', icon: 'folder', open: openFolders },
  {
    id: 'subscriptions',
    title: 'Subscriptions',
    icon: 'feed',
    open: openSubscriptions,
  },
  { id: 'devices', title: 'Devices', icon: 'phone', open: openDevices },
  { id: 'remote', title: 'Remote access', icon: 'globe', open: openRemote },
  {
    id: 'now-playing',
    title: 'Now playing',
    icon: 'play',
    open: openNowPlaying,
  },
  { id: 'artwork', title: 'Artwork', icon: 'photos', open: openArtwork },
  { id: 'imports', title: 'Imports', icon: 'imports', open: openImports },
  { id: 'backups', title: 'Backups', icon: 'archive', open: openBackups },
  { id: 'server', title: 'Server', icon: 'server', open: openServer },
];
