import {
  CLOSED_FORMATS,
  FORMAT_BY_EXTENSION,
} from '../../reading/clips/formats';
import { framePathsOf } from '../../reading/clips/sequence';
import { extensionOf } from '../../reading/paths';

const playsFromProxy = path =>
  CLOSED_FORMATS.includes(FORMAT_BY_EXTENSION[extensionOf(path)]);

/** Whether reading and enriching a file would fetch what nobody has played. */
export function wouldDownload(location, { path, sidecars, isOpened }) {
  if (!location.isCloud || (isOpened && !playsFromProxy(path))) {
    return false;
  }
  return [path, ...framePathsOf(sidecars.companions ?? [])].some(file =>
    location.isOnlineOnly(file),
  );
}
