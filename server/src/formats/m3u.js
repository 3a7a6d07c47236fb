// Some players pad their lists with zero bytes.
const LINE = /([^\r\n\0]*)\0*\r?\n?/g;
const MAX_LINE_CHARS = 100_000;
const TAG = /^#\s*(EXT[\w-]+|KODIPROP|PLAYLIST)\s*:?(.*)$/is;
const ATTRIBUTE =
  /(?<![\w-])([\w-]+) ?= ?(?:"([^"]*)"|“([^“”]*)”|'([^']*)'|([^\s,]*))|,/g;
// DOS ends a file with Ctrl-Z.
const CONTROL_CHARACTERS = /[^\P{Cc}\t]/gu;
const INVISIBLE_SPACES = /[\u200b\ufeff]/g;

/** `{ lineNo, text }` for each line of a list that has something on it, trimmed. */
export function* linesOf(list) {
  let lineNo = 0;
  for (const [, line] of list.matchAll(LINE)) {
    lineNo += 1;
    const text = line.replace(CONTROL_CHARACTERS, '').trim();
    if (text) {
      yield { lineNo, text: text.slice(0, MAX_LINE_CHARS) };
    }
  }
}

/** Addresses that were copied from a web page bring invisible spaces with them. */
export const linesOfStreamList = list =>
  linesOf(list.replace(INVISIBLE_SPACES, ''));

/** The name begins after the first comma that is not inside an attribute. */
function readAttributes(text) {
  const attributes = {};
  for (const match of text.matchAll(ATTRIBUTE)) {
    const [, key, ...values] = match;
    if (!key) {
      return { attributes, name: text.slice(match.index + 1).trim() };
    }
    attributes[key.toLowerCase()] = values.join('').trim();
  }
  return { attributes, name: '' };
}

/**
 * The entries of an M3U list of streams, each `{ address, name, attributes,
 * tags }`. `tags` holds `[NAME, value]` for the other tags before the address.
 * The attributes of the list's first line count for every entry.
 */
export function* m3uEntries(text) {
  let shared = {};
  let described = null;
  let tags = [];
  for (const { text: line } of linesOfStreamList(text)) {
    const [, tag, value] = TAG.exec(line) ?? [];
    const tagName = tag?.toUpperCase();
    if (tagName === 'EXTM3U') {
      shared = readAttributes(value).attributes;
    } else if (tagName === 'EXTINF') {
      // The tags of an entry that has no address go with it.
      tags = described ? [] : tags;
      described = readAttributes(value);
    } else if (tagName) {
      tags.push([tagName, value.trim()]);
    } else if (!line.startsWith('#')) {
      const attributes = { ...shared, ...described?.attributes };
      yield { address: line, name: described?.name, attributes, tags };
      [described, tags] = [null, []];
    }
  }
}

/** HLS is written in M3U too, but describes one stream. */
export const isHls = text => /^#EXT-X-(TARGETDURATION|STREAM-INF)/m.test(text);
