import { framePathsOf } from '../../reading/clips/sequence';

function pathsIn(value) {
  if (value === null || typeof value !== 'object') {
    return [];
  }
  // Portraits are opened only to be shown, so no reading waits for one.
  return value.path
    ? [value.path]
    : Object.values({ ...value, portraits: null }).flatMap(pathsIn);
}

/**
 * The paths, among a file and its sidecars, that are only online, or undefined for
 * none. A sequence of frames counts as only online if any one frame is.
 */
export function awaitedPathsOf(path, sidecars, isOnlineOnly) {
  const own = [path, ...framePathsOf(sidecars.companions ?? [])];
  const awaited = new Set([
    ...(own.some(isOnlineOnly) ? [path] : []),
    ...pathsIn(sidecars).filter(isOnlineOnly),
  ]);
  return awaited.size > 0 ? [...awaited] : undefined;
}
