import { reasonFor } from '../../core/locationErrors';
import { joinPath } from '../../core/paths';
import { isFaultOfFile, readSidecar } from '../../reading/readSidecar';
import { readGitPatterns, readPlexPatterns } from './ignorePatterns';

// Kodi and Android use the first, Jellyfin the second and Plex the third.
const NAMES = ['.nomedia', '.ignore', '.plexignore'];

export const isIgnoreFile = name => NAMES.includes(name);

async function patternsIn({ name, size }, { folder, open }) {
  if (name === '.nomedia' || size === 0) {
    return '';
  }
  const bytes = await readSidecar({ path: joinPath(folder, name), size }, open);
  // Few sources have such a file, and the decoder is slow to load.
  const { decodeText } = await import('../../core/decodeText');
  return decodeText(bytes).normalize('NFC').trim();
}

/** A rule tells whether a path is left out. A folder's path ends in a slash. */
async function readRule(file, place) {
  const patterns = await patternsIn(file, place);
  const isAtTop = place.folder === '';
  const isForPlex = file.name === '.plexignore';
  if (!patterns && !isForPlex) {
    // An empty file leaves out its whole folder, unless that is the source itself.
    return () => !isAtTop;
  }
  const matches = isForPlex
    ? readPlexPatterns(patterns, { isAtTop })
    : readGitPatterns(patterns);
  const start = joinPath(place.folder, '').length;
  return path => matches(path.slice(start).normalize('NFC'));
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

/**
 * `{ listing, rules }`: a folder's listing without what its own ignore files and
 * those above leave out, and the rules for the folders in it. Where one of its
 * own cannot be read, it is `{ problem: { path, reason } }`.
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
      const cause = reasonFor(error);
      const reason = `Its folder is not scanned until it can be read. ${cause}`;
      return { problem: { path: joinPath(place.folder, file.name), reason } };
    }
  }
  return { listing: withoutIgnored(listing, place.folder, rules), rules };
}
