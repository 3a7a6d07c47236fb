import { folderOf } from '../../core/paths';
import { fileTypeOf } from '../fileTypes';
import { splitPath } from '../paths';
import { isProxy, proxiesOf } from './cameraProxies';
import { sequenceTitleOf, takeOf } from './clipNames';
import { partsOf, sequencesIn } from './folderTakes';

function soundOf(title, { folder, folderAt }) {
  const isAlone = sequencesIn(folder).size === 1;
  const sounds = [
    ...folder.named('audio', [title]),
    ...(isAlone ? folder.all('audio') : []),
    ...folderAt(folderOf(folder.path)).named('audio', [title]),
  ];
  return sounds.slice(0, 1).map(file => ({ ...file, role: 'sound' }));
}

function findSequenceSidecars(place) {
  const runs = sequencesIn(place.folder).get(place.path);
  if (!runs) {
    return null;
  }
  const title = sequenceTitleOf(splitPath(place.path));
  return {
    companions: [...runs, ...soundOf(title, place), ...proxiesOf(title, place)],
  };
}

/**
 * What goes with a camera's file: `{ companions, notes, isLaterPart }`. Each
 * companion has a `role`: 'frames', 'sound' or 'proxy'. Null for a file that is
 * such a companion, as every frame but a sequence's first is.
 */
export function findTakeSidecars(place) {
  const { path, stem, folder } = place;
  const type = fileTypeOf(path);
  if (type === 'rawFrame') {
    return findSequenceSidecars(place);
  }
  if (type === 'video' && isProxy(place)) {
    return null;
  }
  const [first = place] = partsOf(place);
  const isLaterPart = first.path !== path;
  const { take } = takeOf(splitPath(path));
  return {
    companions: isLaterPart ? [] : proxiesOf(take, place),
    notes: folder.named('xml', [`${stem}M01`])[0],
    isLaterPart,
  };
}
