import { isActorsFolder } from './sidecarFolders';

const SYSTEM_FOLDERS = new Set([
  '#recycle',
  '#snapshot',
  '$recycle.bin',
  '@__thumb',
  '@eadir',
  '@recently-snapshot',
  '@recycle',
  '@transcode',
  '__macosx',
  'lost+found',
  'network trash folder',
  'plex versions',
  'recycler',
  'system volume information',
  'temporary items',
]);

// What other programs keep for themselves, and downloads that are being unpacked.
const WORK_FOLDER =
  /\.(trickplay|lrdata|ite|itlp|photoslibrary)$|^_(unpack|failed)_/i;

// "...And Then Some" and ".44 Winters" begin with a dot, and are not hidden.
const HIDDEN = /^\.(?!\.\.|\d{1,3} )/;

export const isHidden = name => HIDDEN.test(name);

/** Whether a scan stays out of a folder of this name. */
export const isIgnoredFolder = name =>
  (isHidden(name) && !isActorsFolder(name)) ||
  SYSTEM_FOLDERS.has(name.toLowerCase()) ||
  WORK_FOLDER.test(name);
