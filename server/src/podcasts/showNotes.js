import { Parser } from 'htmlparser2';
import { cleanProse } from '../reading/text';

const MAX_MARKUP_CHARS = 60_000;
const MARKUP = /<\/[a-z]|<(br|p|hr|img|li)\b/i;
const HIDDEN_TAGS = new Set(['script', 'style', 'head', 'iframe', 'noscript']);
const BLOCK_TAGS = /^(p|div|h\d|ul|ol|blockquote|pre|table|section|hr)$/;
const OPENINGS = new Map([
  ['br', '\n'],
  ['tr', '\n'],
  ['td', ' '],
  ['li', '\n• '],
]);

const withoutScheme = address =>
  address.replace(/^https?:\/\/(www\.)?|\/$/g, '');

/** Show notes as plain text, with their paragraphs, lists and links' addresses. */
export function plainText(notes = '') {
  if (!MARKUP.test(notes)) {
    return cleanProse(notes);
  }
  const parts = [];
  let hiddenDepth = 0;
  let link = null;
  const closeLink = () => {
    const words = parts.slice(link.startsAt).join('');
    if (words.trim() && !words.includes(withoutScheme(link.href))) {
      parts.push(` (${link.href})`);
    }
    link = null;
  };
  new Parser({
    onopentag(name, { href }) {
      hiddenDepth += HIDDEN_TAGS.has(name) ? 1 : 0;
      if (name === 'a' && /^https?:\/\//.test(href)) {
        link = { href, startsAt: parts.length };
      }
      parts.push(BLOCK_TAGS.test(name) ? '\n\n' : OPENINGS.get(name) ?? '');
    },
    ontext(text) {
      parts.push(hiddenDepth > 0 ? '' : text.replace(/[\r\n]/g, ' '));
    },
    onclosetag(name) {
      hiddenDepth -= HIDDEN_TAGS.has(name) ? 1 : 0;
      if (name === 'a' && link) {
        closeLink();
      }
      parts.push(BLOCK_TAGS.test(name) ? '\n\n' : '');
    },
  }).end(notes.slice(0, MAX_MARKUP_CHARS));
  return cleanProse(parts.join('').replace(/•\s+/g, '• '));
}
