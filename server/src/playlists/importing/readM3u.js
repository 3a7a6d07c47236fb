import { unescape } from 'node:querystring';
import { decodeText } from '../../core/decodeText';
import { linesOf } from '../../formats/m3u';

const NAME_LINE = /^#PLAYLIST:/i;
// "#1 Crush.mp3" is a song, and no directive begins with a digit.
const COMMENT = /^#(?!\d.*\.\w{2,4}$)/;
const FILE_URL = /^file:/i;
const WEB_ADDRESS = /^(https?|mms|rtsp):\/\//i;

/** What a line may mean as a path. VLC escapes relative paths as it does URLs. */
function pathsOf(text) {
  const path = text.replace(/^"(.*)"$/, '$1').replaceAll('\\', '/');
  if (WEB_ADDRESS.test(path)) {
    return [];
  }
  const plain = path.replace(FILE_URL, '');
  return [...new Set([plain, unescape(plain)])];
}

/**
 * `{ name, entries }` of an .m3u or .m3u8 file. An entry is
 * `{ lineNo, text, paths }`, and a web address has no paths.
 */
export function readM3u(bytes) {
  const lines = [...linesOf(decodeText(bytes))];
  const nameLine = lines.find(({ text }) => NAME_LINE.test(text));
  return {
    name: nameLine?.text.replace(NAME_LINE, '').trim(),
    entries: lines
      .filter(({ text }) => !COMMENT.test(text))
      .map(line => ({ ...line, paths: pathsOf(line.text) })),
  };
}
