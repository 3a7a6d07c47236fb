import sax from 'sax';
import { UnreadableFile } from '../unreadableFile';

const MAX_DEPTH = 64;
const LINE_BREAKS = new Set(['br', 'p']);
const KODI_ROOT =
  /<(movie|tvshow|episodedetails|album|artist|musicvideo|season)[\s>]/i;
// A "<" that opens no tag is text, as in "3 < 4". CDATA is left as it is.
const STRAY_BRACKET = /(<!\[CDATA\[[^]*?(?:\]\]>|$))|<(?![a-z_/!?])/gi;

function parseElements(xml) {
  const top = { children: [], text: '' };
  const open = [top];
  // Lenient, since hand-written files have bare ampersands and HTML entities.
  const parser = sax.parser(false, { lowercase: true, position: false });
  const addText = text => (open.at(-1).text += text);
  parser.ontext = addText;
  parser.oncdata = addText;
  parser.onerror = () => parser.resume();
  parser.onopentag = ({ name, attributes }) => {
    if (LINE_BREAKS.has(name)) {
      addText('\n');
      return;
    }
    if (open.length > MAX_DEPTH) {
      throw new UnreadableFile(`Its tags nest more than ${MAX_DEPTH} deep.`);
    }
    const element = { name, attributes, children: [], text: '' };
    open.at(-1).children.push(element);
    open.push(element);
  };
  parser.onclosetag = name => {
    if (!LINE_BREAKS.has(name)) {
      const element = open.pop();
      element.isClosed = true;
      addText(element.text);
    }
  };
  const escaped = xml.replace(STRAY_BRACKET, (_, cdata) => cdata ?? '&lt;');
  // sax reads a single root, and a file of several episodes has one for each.
  parser.write(`<nfo>${escaped}`);
  return top.children[0].children;
}

/**
 * The `rootName` elements of an NFO file, each `{ name, attributes, children,
 * text }`. A release group's notes and a lone web address have none.
 */
export function parseNfo(text, rootName) {
  const root = KODI_ROOT.exec(text);
  if (!root) {
    if (/^\s*<\?xml|\0/.test(text)) {
      throw new UnreadableFile(
        `It has no <${rootName}> element. Save it as Kodi XML, in UTF-8.`,
      );
    }
    return [];
  }
  const elements = parseElements(text.slice(root.index)).filter(
    ({ name }) => name === rootName,
  );
  if (elements.length === 0) {
    throw new UnreadableFile(
      `It holds <${root[1]}> where <${rootName}> belongs.`,
    );
  }
  if (!elements.every(({ isClosed }) => isClosed)) {
    throw new UnreadableFile(`It ends before </${rootName}>.`);
  }
  return elements;
}
