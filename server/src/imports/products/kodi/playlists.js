import fs from 'node:fs';
import path from 'node:path';
import { readM3u } from '../../../playlists/importing/readM3u';
import { isHidden } from '../../../reading/junkFiles';

// A smart playlist, which ends in .xsp, holds rules and no entries.
const isPlaylist = entry =>
  entry.isFile() && /\.m3u8?$/i.test(entry.name) && !isHidden(entry.name);

/** Kodi writes its own addresses. Other players may quote a path, or escape it as a URL. */
const addressOfEntry = ({ text, paths }) =>
  (/^(?:file:|")/i.test(text) && paths.at(-1)) || text;

/** A profile's playlists, each `{ key, name, addresses }`. */
export function readPlaylists(folder) {
  const top = path.join(folder, 'playlists', path.sep);
  const entries = fs.existsSync(top)
    ? fs.readdirSync(top, { recursive: true, withFileTypes: true })
    : [];
  return entries.filter(isPlaylist).map(({ parentPath, name }) => {
    const file = path.join(parentPath, name);
    return {
      key: path.relative(top, file),
      name: path.parse(name).name,
      addresses: readM3u(fs.readFileSync(file)).entries.map(addressOfEntry),
    };
  });
}
