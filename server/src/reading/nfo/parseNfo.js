import { UnreadableFile } from '../unreadableFile';
import { parseElements } from './elements';

const KODI_ROOT =
  /<(movie|tvshow|episodedetails|album|artist|musicvideo|season)[\s>]/i;

/**
 * The `rootName` elements of an NFO file.
 * A release group's notes and a lone web address have none.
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
