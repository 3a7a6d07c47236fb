import sortBy from 'lodash/sortBy';
import { unlessAddress } from '../fetching/addresses';
import { webUrl } from '../fetching/webUrl';
import { cleanLine } from '../reading/text';
import { linesOfStreamList, m3uEntries } from '../formats/m3u';

const PLS_FIELD = /^(file|title)(\d+)\s*=\s*(.*)$/is;
// Shoutcast's directory puts a server's load before its name: "(#1 - 12/500)".
const SERVER_LOAD = /^\(#\d[^)]*\)/;

function plsEntries(text) {
  const byNumber = new Map();
  for (const { text: line } of linesOfStreamList(text)) {
    const [, field, number, value] = PLS_FIELD.exec(line) ?? [];
    if (field) {
      const no = Number(number);
      const key = field.toLowerCase() === 'file' ? 'address' : 'name';
      const unquoted = value.replace(/^"(.*)"$/, '$1');
      byNumber.set(no, { ...byNumber.get(no), no, [key]: unquoted });
    }
  }
  return sortBy([...byNumber.values()], 'no');
}

/** `[{ url, name, logoUrl }]` of a .pls or .m3u file that was found at `base`. */
export function readStationList(text, base) {
  const isPls = /^[ \t]*file\d+\s*=/im.test(text);
  // Any line of any text would pass for a relative address.
  const relativeTo = isPls || /#EXT/i.test(text) ? base : undefined;
  return (isPls ? plsEntries(text) : [...m3uEntries(text)])
    .map(({ address, name, attributes }) => ({
      url: webUrl(address, relativeTo)?.href,
      name: cleanLine(unlessAddress(name)?.replace(SERVER_LOAD, '')),
      logoUrl: webUrl(attributes?.['tvg-logo'], base)?.href,
    }))
    .filter(entry => entry.url);
}
