import path from 'node:path';
import uniqBy from 'lodash/uniqBy';
import { isWithin } from '../../../core/paths';
import { all, lineOf, textsOf } from '../../../reading/nfo/elements';
import { readXml } from './readXml';

const MASTER = { id: '0', name: 'Master user' };

function profileOf(element, place, userdata) {
  const [directory = ''] = textsOf(element, 'directory');
  const folder = path.join(
    userdata,
    directory.replace('special://masterprofile', '').replaceAll('\\', '/'),
    '.',
  );
  const sharesDatabases = /^(?:false|no|off|0)$/i.test(
    lineOf(element, 'hasdatabases'),
  );
  return {
    id: lineOf(element, 'id') ?? String(place),
    name: lineOf(element, 'name'),
    folder,
    libraryFolder: sharesDatabases ? userdata : folder,
  };
}

/**
 * Each profile as `{ id, name, folder, libraryFolder }`, the master's first. Its favorites
 * and playlists are in the one folder, and its databases and pictures in the other.
 */
export function readProfiles(userdata) {
  const root = readXml(path.join(userdata, 'profiles.xml'), 'profiles');
  const profiles = all(root, 'profile')
    .map((element, place) => profileOf(element, place, userdata))
    .filter(({ folder }) => isWithin(userdata, folder));
  return profiles.length > 0
    ? uniqBy(profiles, 'id')
    : [{ ...MASTER, folder: userdata, libraryFolder: userdata }];
}
