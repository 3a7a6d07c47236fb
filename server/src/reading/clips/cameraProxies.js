import { folderOf, nameOf } from '../../core/paths';
import { isProxyFolder } from '../sidecarFolders';
import { keyOf } from '../sidecars/folderIndex';
import {
  isNamedProxy,
  proxiedTakeOf,
  sequenceTitleOf,
  takeOf,
} from './clipNames';
import { groupBy, partsOf, sequencesIn } from './folderTakes';

const SONY_PROXY = /(?:^|\/)sub\/[^/]+S0\d\.mp4$/i;

const takesOfType = (type, folder) =>
  folder.remember(`${type} takes`, () =>
    groupBy(folder.all(type), parts => takeOf(parts).take),
  );

const sequenceTitlesIn = folder =>
  folder.remember('sequence titles', () =>
    groupBy(
      [...sequencesIn(folder).values()].map(([first]) => first),
      sequenceTitleOf,
    ),
  );

const candidatesIn = folder =>
  folder.remember('proxy candidates', () =>
    groupBy(folder.all('video'), ({ stem }) => proxiedTakeOf(stem)),
  );

const namingOf = ({ stem, extension }) =>
  `${stem.replace(/\d/g, '0')}.${extension}`;

/** The files of the proxy named for a clip, beside it or in a Proxy folder there. */
export function proxiesOf(title, place) {
  const { folder, folderAt } = place;
  const own = new Set(partsOf(place));
  const inside = folder.remember('proxy folders', () =>
    folder.foldersNamed(isProxyFolder).map(folderAt),
  );
  const videos = [folder, ...inside]
    .map(each => candidatesIn(each).get(keyOf(title)) ?? [])
    .map(named => named.filter(file => !own.has(file)))
    .find(named => named.length > 0);
  // A proxy that was saved in two formats is not two parts of one.
  const [parts = []] = groupBy(videos ?? [], namingOf).values();
  return parts.map(file => ({ ...file, role: 'proxy' }));
}

/** Whether a video is the proxy of another file. Without that file, it is a clip. */
export function isProxy({ path, stem, folder, folderAt }) {
  const take = keyOf(proxiedTakeOf(stem));
  const isSetApart = isProxyFolder(nameOf(folder.path));
  const home = isSetApart ? folderAt(folderOf(folder.path)) : folder;
  return (
    SONY_PROXY.test(path) ||
    takesOfType('rawVideo', home).has(take) ||
    sequenceTitlesIn(home).has(take) ||
    ((isSetApart || isNamedProxy(stem)) && takesOfType('video', home).has(take))
  );
}
