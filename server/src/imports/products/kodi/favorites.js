import path from 'node:path';
import { textsOf } from '../../../reading/nfo/elements';
import { readXml } from './readXml';

// A favorite is a command, such as PlayMedia("D:\\Films\\Tram.mkv") or
// ActivateWindow(10025,"videodb://tvshows/titles/3/",return).
const COMMAND = /^(?:PlayMedia\(|ActivateWindow\([^,]*,)(.*)\)$/is;
const QUOTED = /^"((?:[^"\\]|\\.)*)"/s;

function addressIn(command) {
  const parameters = COMMAND.exec(command)?.[1].trim() ?? '';
  const quoted = QUOTED.exec(parameters)?.[1];
  return quoted?.replace(/\\(["\\])/g, '$1') ?? parameters.split(',')[0];
}

/** The addresses that a profile's favorites play or open. */
export function readFavorites(folder) {
  const root = readXml(path.join(folder, 'favourites.xml'), 'favourites');
  return textsOf(root, 'favourite').map(addressIn).filter(Boolean);
}
