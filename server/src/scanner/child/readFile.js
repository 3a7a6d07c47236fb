import { shortHash } from '../../core/shortHash';
import {
  isAway,
  isGone,
  isLocationError,
  isNotDownloaded,
  locationError,
  reasonFor,
} from '../../core/locationErrors';
import { describeFile } from '../../reading/describeFile';
import { readInWindows } from '../../reading/headers/openFile';
import { statedSize } from '../../reading/headers/wholeness';
import { isMediaPath } from '../../reading/readName';
import { wouldDownload } from './wouldDownload';

const HASHED_BYTES = 16 * 1024;
const STALLED_COPY_MS = 10 * 60_000;
// Some programs count a RIFF file's own header into its length.
const MISCOUNTED_BYTES = 8;

const STILL_ARRIVING = {
  problem:
    'It is incomplete. If it is being copied, it appears once it is whole.',
  retry: 'soon',
};

// A copy that has paused shows only in being shorter than its header says.
const isCutShort = async ({ read }, size) =>
  (await statedSize({ read, size })) > size + MISCOUNTED_BYTES;

async function isStillArriving(handle, file) {
  const now = await handle.stat?.();
  if (!now) {
    return false;
  }
  if (now.size !== file.size || now.modifiedMs !== file.modifiedMs) {
    return true;
  }
  const isRecent = Date.now() - now.touchedMs < STALLED_COPY_MS;
  return isRecent && isCutShort(handle, file.size);
}

async function hashOfEnds(handle, { size }) {
  const length = Math.min(size, HASHED_BYTES);
  const head = await handle.read(0, length);
  const tail = await handle.read(size - length, length);
  return shortHash(Buffer.concat([Buffer.from(`${size}`), head, tail]));
}

// An online-only file has no content to hash, so it is known by its size and date.
// It keeps that hash once it is downloaded, or it would count as another file.
const hashOfListing = ({ size, modifiedMs }) =>
  shortHash(`${size} ${modifiedMs}`);

// The hash recognises a file that has moved. The revision also changes with its date.
const identityOf = (partialHash, { modifiedMs }) => ({
  partialHash,
  revision: shortHash(`${partialHash} ${modifiedMs}`),
});

/** What a reading lacks: the files that are only online, and sidecars that would not open. */
function gapsIn({ warnings }, { awaitedPaths = [] }) {
  const unread = warnings
    .filter(each => each.isTemporary)
    .map(each => each.path);
  const awaited = [...new Set([...awaitedPaths, ...unread])];
  return {
    isPartial: unread.length > 0,
    awaitedPaths: awaited.length > 0 ? awaited : null,
  };
}

async function readOpenFile(location, sourceType, found, handle) {
  const { path, size, modifiedMs, sidecars } = found;
  if (await isStillArriving(handle, found)) {
    return STILL_ARRIVING;
  }
  const description = await describeFile({
    sourceType,
    file: { path, size, modifiedMs },
    sidecars,
    // The readers share the open file, and must not close it.
    open: async other =>
      other === path ? { ...handle, close() {} } : location.open(other),
  });
  const listingHash = hashOfListing(found);
  const isKnownByListing =
    location.isCloud || found.lastSeen?.partialHash === listingHash;
  const partialHash = isKnownByListing
    ? listingHash
    : await hashOfEnds(handle, found);
  return {
    ...description,
    ...gapsIn(description, found),
    ...identityOf(partialHash, found),
  };
}

/** Showing a frame of a video would download it. */
function withoutFrames(item) {
  const pictures = Object.entries(item.artwork ?? {}).filter(
    ([, { from }]) => from !== 'frame',
  );
  return item.artwork
    ? { ...item, artwork: Object.fromEntries(pictures) }
    : item;
}

async function readByName(location, sourceType, found) {
  const { path, size, modifiedMs, sidecars, isOpened, lastSeen } = found;
  // In a cloud folder, a proxy may look stored before it has been played.
  const mayOpenProxy = isOpened || !location.isCloud;
  const { item, parent, ...description } = await describeFile({
    sourceType,
    file: { path, size, modifiedMs, mayOpenProxy, isOnlineOnly: true },
    sidecars,
    open: async other => location.open(other),
  });
  return {
    ...description,
    item: withoutFrames(item),
    parent: parent && withoutFrames(parent),
    ...gapsIn(description, found),
    isPartial: true,
    ...identityOf(lastSeen?.partialHash ?? hashOfListing(found), found),
  };
}

async function readWithoutDownloading(location, sourceType, found) {
  if (wouldDownload(location, found)) {
    return readByName(location, sourceType, found);
  }
  let handle;
  try {
    handle = await location.open(found.path);
    // The same first and last bytes are wanted for the header and for the hash.
    const read = readInWindows(handle.read, found.size);
    return await readOpenFile(location, sourceType, found, { ...handle, read });
  } catch (error) {
    if (!isNotDownloaded(error)) {
      throw error;
    }
    // It has left the disk since the walk.
    const awaitedPaths = [found.path, ...(found.awaitedPaths ?? [])];
    return await readByName(location, sourceType, { ...found, awaitedPaths });
  } finally {
    await handle?.close();
  }
}

async function problemFor(error, location, sourceType) {
  const isMedia = path => isMediaPath(sourceType, path);
  const mayBeOffline = isGone(error) || isAway(error);
  if (mayBeOffline && !(await location.isPresent(isMedia))) {
    throw locationError('EEMPTY');
  }
  // Windows locks a file for as long as it is being copied.
  if (error.code === 'EBUSY') {
    return STILL_ARRIVING;
  }
  // Fixing a permission changes neither size nor date, so every scan tries again.
  const retry = isLocationError(error) ? 'nextScan' : 'whenChanged';
  return { problem: reasonFor(error) || 'It could not be read.', retry };
}

/**
 * A reading of a file that the walk found: what `describeFile` says, with its
 * `partialHash`, `revision`, `isPartial` and `awaitedPaths`. Otherwise it is a
 * `problem`, with when to `retry`: 'soon', 'nextScan' or 'whenChanged'.
 */
export const readFile = (location, sourceType, found) =>
  readWithoutDownloading(location, sourceType, found).catch(error =>
    problemFor(error, location, sourceType),
  );
