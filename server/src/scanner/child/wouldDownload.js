import { playsFromProxy } from '../../reading/clips/formats';
import { framePathsOf } from '../../reading/clips/sequence';

/** Whether reading and enriching a file would fetch what nobody has played. */
export function wouldDownload(location, found) {
  const { path, sidecars, awaitedPaths, isOpened } = found;
  if (awaitedPaths?.includes(path)) {
    return true;
  }
  if (!location.isCloud || (isOpened && !playsFromProxy(path))) {
    return false;
  }
  return [path, ...framePathsOf(sidecars.companions ?? [])].some(file =>
    location.mayNeedDownload(file),
  );
}
