import { decodeHTMLStrict } from 'entities';
import { Parser } from 'htmlparser2';
import { cleanLine } from '../text';
import { UnreadableFile } from '../unreadableFile';

const MAX_DEPTH = 64;
const LINE_BREAKS = new Set(['br', 'p']);
// A "<" that opens no tag is text, as in "3 < 4". CDATA is left as it is.
const STRAY_BRACKET = /(<!\[CDATA\[[^]*?(?:\]\]>|$))|<(?![a-z_/!?])/gi;
// Hand-written files have HTML's entities, which the parser's XML mode lacks.
const AS_NFO = { xmlMode: true, lowerCaseTags: true, decodeEntities: false };

/** The outermost elements, each `{ name, attributes, children, text, isClosed }`. */
export function parseElements(xml) {
  const top = { children: [], text: '' };
  const open = [top];
  let isInCdata = false;
  const addText = text => (open.at(-1).text += text);
  const handlers = {
    ontext: text => addText(isInCdata ? text : decodeHTMLStrict(text)),
    oncdatastart: () => (isInCdata = true),
    oncdataend: () => (isInCdata = false),
    onopentag(name, attributes) {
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
    },
    onclosetag(name) {
      if (!LINE_BREAKS.has(name)) {
        const element = open.pop();
        element.isClosed = true;
        addText(element.text);
      }
    },
  };
  const escaped = xml.replace(STRAY_BRACKET, (_, cdata) => cdata ?? '&lt;');
  // Ending the parser would close the elements of a file that is cut short.
  new Parser(handlers, AS_NFO).write(escaped);
  return top.children;
}

export const all = (element, name) =>
  element.children.filter(child => child.name === name);

export const textsOf = (element, ...names) =>
  names
    .flatMap(name => all(element, name))
    .map(({ text }) => text.trim())
    .filter(Boolean);

export const lineOf = (element, ...names) =>
  cleanLine(textsOf(element, ...names)[0]);
