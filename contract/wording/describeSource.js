// The server's console loads this file as it is, so it imports no package.
import { formatCount, formatNumber, joinFacts } from './formatText';
import { aboutKind, kindsWhere } from '../kinds';

export const SOURCE_TYPE_NAMES = {
  movies: 'Movies',
  tv: 'TV',
  music: 'Music',
  photos: 'Photos',
  homevideos: 'Home videos',
  studio: 'Camera clips',
};

export const LOCATION_KIND_NAMES = {
  folder: 'Folder, drive or share',
  cloud: 'Cloud folder',
  webdav: 'WebDAV',
  s3: 'S3',
};

const isCounted = kind => kind.isListed && (kind.holds || kind.hasFiles);

// What plays comes last: "120 photos · 2 home videos".
const COUNTED_KINDS = [
  ...kindsWhere(kind => isCounted(kind) && !kind.plays),
  ...kindsWhere(kind => isCounted(kind) && kind.plays),
];

/** What a folder may hold on a server of this edition. */
export function sourceTypesOf(edition) {
  return Object.keys(SOURCE_TYPE_NAMES).filter(
    type => type !== 'studio' || edition === 'studio',
  );
}

export const isOnAnotherHost = ({ kind }) => kind === 'webdav' || kind === 's3';

/** "/media/Films", or "WebDAV · nas/Films". */
export const describePlace = ({ kind, path }) =>
  joinFacts(
    kind !== 'folder' && LOCATION_KIND_NAMES[kind],
    path.replace(/^https?:\/\//, ''),
  );

/** "3 series · 41 episodes". */
function describeCounts(counts) {
  const facts = COUNTED_KINDS.filter(kind => counts[kind]).map(kind => {
    const { name, plural } = aboutKind(kind);
    return formatCount(counts[kind], name, plural);
  });
  return joinFacts(...facts);
}

function describeScan({ filesFound, filesToRead, filesRead }) {
  if (filesToRead === 0) {
    const found = filesFound > 0 && `${formatCount(filesFound, 'file')} found`;
    return {
      detail: joinFacts('Looking through the folder', found),
      fraction: 0,
    };
  }
  const files = formatCount(filesToRead, 'file');
  return {
    detail: `${formatNumber(filesRead)} of ${files} read`,
    fraction: filesRead / filesToRead,
  };
}

/**
 * A source's state in words: `{ label, detail, isTrouble }`, and while it is
 * being scanned the `fraction` that is done.
 */
export function describeSource({ state, problem, counts, scan }) {
  if (scan.isIndexing) {
    return { label: 'Scanning', ...describeScan(scan) };
  }
  if (state === 'offline' || problem) {
    const label = state === 'offline' ? 'Offline' : 'Scan failed';
    return { label, detail: problem, isTrouble: true };
  }
  const held = describeCounts(counts);
  return held
    ? { label: 'Up to date', detail: held }
    : {
        label: 'Empty',
        detail: 'Nothing to play here yet',
      };
}

export const describeProblemCount = count =>
  `${formatCount(count, 'file')} could not be read`;

/** What to ask when a source has moved. An offline folder is no place to browse from. */
export function moveQuestion({ name, kind, path, state }) {
  const isHosted = isOnAnotherHost({ kind });
  return {
    title: `Where is ${name} now?`,
    message: `It was at ${path}. Its items keep their progress and favorites.`,
    confirmLabel: isHosted ? 'Save' : 'Use this folder',
    startPath: isHosted || state === 'offline' ? '' : path,
  };
}
