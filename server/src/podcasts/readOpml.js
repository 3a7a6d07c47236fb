import { parseOpml } from 'feedsmith';
import uniqBy from 'lodash/uniqBy';
import {
  commonSpellingOf,
  typedAddress,
  unlessAddress,
} from '../fetching/addresses';
import { SourceError } from '../fetching/sourceError';
import { cleanLine } from '../reading/text';
import { countOf } from '../core/countOf';

const MAX_FEEDS = 2000;

const flatten = (outlines = []) =>
  outlines.flatMap(outline => [outline, ...flatten(outline.outlines)]);

function outlinesIn(text) {
  try {
    return flatten(parseOpml(text).body?.outlines);
  } catch {
    throw new SourceError(
      'That is not an OPML file, or it is damaged. Export it again from your podcast app.',
    );
  }
}

function addressOrNull(text) {
  try {
    return typedAddress(text);
  } catch {
    return null;
  }
}

/** `{ feeds: [{ sourceUrl, title }], skipped: [title] }` of an OPML file, folders and all. */
export function readOpml(text) {
  const listed = outlinesIn(text)
    .filter(outline => outline.xmlUrl)
    .map(outline => ({
      sourceUrl: addressOrNull(outline.xmlUrl),
      title: cleanLine(unlessAddress(outline.title ?? outline.text)),
    }));
  const feeds = uniqBy(
    listed.filter(feed => feed.sourceUrl),
    feed => commonSpellingOf(feed.sourceUrl),
  );
  if (feeds.length === 0) {
    throw new SourceError('That OPML file lists no podcast feeds.');
  }
  if (!/<\/opml/i.test(text)) {
    throw new SourceError(
      'That OPML file is cut off before its end. Export or copy it again.',
    );
  }
  if (feeds.length > MAX_FEEDS) {
    const limit = countOf(MAX_FEEDS, 'feed');
    throw new SourceError(
      `That OPML file lists more than the limit of ${limit}.`,
    );
  }
  return {
    feeds,
    skipped: listed
      .filter(feed => !feed.sourceUrl)
      .map(feed => feed.title ?? 'Untitled'),
  };
}
