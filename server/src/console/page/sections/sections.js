import { artworkSection } from './artwork.js';
import { backupsSection } from './backups.js';
import { devicesSection } from './devices.js';
import { foldersSection } from './folders.js';
import { nowPlayingSection } from './nowPlaying.js';
import { remoteSection } from './remote.js';
import { serverSection } from './server.js';
import { subscriptionsSection } from './subscriptions.js';

/**
 * The console's sections, each `{ id, title, icon, open }`. `open()` runs on
 * each visit and gives `{ draw, load?, isStill? }`. `load()` is called again and
 * again while the section shows, unless it `isStill`, and `draw(data)` gets its
 * latest answer together with that of GET /api/overview.
 */
export const sections = [
  foldersSection,
  subscriptionsSection,
  devicesSection,
  remoteSection,
  nowPlayingSection,
  artworkSection,
  backupsSection,
  serverSection,
];
