import ignore from 'ignore';
import { reasonFor } from '../../locations/failures';
import { joinPath } from '../../locations/paths';
import { isFaultOfFile, readSidecar } from '../../reading/readSidecar';

// Kodi's and Android's, Jellyfin's, and Plex's.
const NAMES = ['.nomedia', '.ignore', '.plexignore'];

export const isIgnoreFile = name => NAMES.includes(name);

async function patternsIn({ name, size }, { folder, open }) {
  if (name === '.nomedia' || size === 0) {
    return '';
  }
  const bytes = await readSidecar({ path: joinPath(folder, name), size }, open);
  // Loaded here, since it is large and few walks need it.
  const { decodeText } = require('../../reading/decodeText');
  return decodeText(bytes).normalize('NFC').trim();
}

/** A rule tells whether a path is left out. A folder's path ends in a slash. */
async function readRule(file, place) {
  const patterns = await patternsIn(file, place);
  if (!patterns) {
    // It marks its whole folder, unless the owner chose that as the source.
    return () => file.name !== '.plexignore' && place.folder !== '';
  }
  // Without the option, it would refuse a name that is only dots.
  const matcher = ignore({ allowRelativePaths: true }).add(patterns);
  const start = joinPath(place.folder, '').length;
  return path => matcher.ignores(path.slice(start).normalize('NFC'));
}

function withoutIgnored(listing, folder, rules) {
  const isKept = name => !rules.some(rule => rule(joinPath(folder, name)));
  return {
    ...listing,
    files: listing.files.filter(({ name }) => isKept(name)),
    folders: listing.folders.filter(name => isKept(`${name}/`)),
    unreadable: listing.unreadable.filter(({ name }) => isKept(name)),
  };
}

/** Nothing that is unreadable is added or taken for gone. One entry says why. */
function asUnreadable(listing, ignoreFile, error) {
  const cause = reasonFor(error);
  const reason = `Its folder is not scanned until it can be read. ${cause}`;
  const names = [...listing.files.map(({ name }) => name), ...listing.folders];
  const unreadable = names.map(name => ({
    name,
    reason: name === ignoreFile.name ? reason : null,
  }));
  return { ...listing, files: [], folders: [], unreadable };
}

/**
 * `{ listing, rules }`: a folder's listing without what its own ignore files and
 * those above leave out, and the rules for the folders in it.
 */
export async function applyIgnoreFiles(listing, outerRules, place) {
  const rules = [...outerRules];
  for (const file of listing.files.filter(({ name }) => isIgnoreFile(name))) {
    try {
      rules.push(await readRule(file, place));
    } catch (error) {
      if (!isFaultOfFile(error)) {
        throw error;
      }
      return { listing: asUnreadable(listing, file, error), rules };
    }
  }
  return { listing: withoutIgnored(listing, place.folder, rules), rules };
}
