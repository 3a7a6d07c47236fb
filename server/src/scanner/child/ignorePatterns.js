import ignore from 'ignore';
import partition from 'lodash/partition';
import { folderOf, nameOf } from '../../core/paths';

// Each reader gives a test of whether a path is left out. The path starts at the
// ignore file's folder, and a folder's ends in a slash.

// No path is this long, and a far longer pattern would fail as a regular expression.
const MAX_LINE_CHARS = 1024;

const linesOf = text =>
  text.split(/\r\n?|\n/).filter(line => line.length <= MAX_LINE_CHARS);

function matcherOf(patterns) {
  // Without the option, it would refuse a name that is only dots.
  const matcher = ignore({ allowRelativePaths: true }).add(patterns);
  return path => matcher.ignores(path);
}

export const readGitPatterns = text => matcherOf(linesOf(text));

/**
 * For Plex, a pattern with no slash names files alone, so "*trailer*" spares a
 * series' folder. Only a file at the top of a source applies in every folder.
 */
export function readPlexPatterns(text, { isAtTop }) {
  const [ofPaths, ofNames] = partition(
    linesOf(text).map(line => line.trim()),
    line => line.includes('/') || line === '*',
  );
  const atAnyDepth = line => line.replace(/^(?![#/])/, '**/');
  const matchesPath = matcherOf(isAtTop ? ofPaths.map(atAnyDepth) : ofPaths);
  const matchesName = matcherOf(ofNames);
  const isFileInReach = path =>
    !path.endsWith('/') && (isAtTop || !folderOf(path));
  return path =>
    matchesPath(path) || (isFileInReach(path) && matchesName(nameOf(path)));
}
