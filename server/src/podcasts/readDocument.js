import { decodeXml } from '../core/decodeText';
import { countOf } from '../core/countOf';
import { feedsOnPage, isWebPage } from './feedsOnPage';
import { readFeed } from './readFeed';

const MAX_EPISODES = 25_000;

/**
 * What was fetched from a podcast's address: `{ podcast }` for a feed,
 * `{ feedUrls }` for a web page, or else `{ refusal }` with the cause.
 */
export function readDocument(bytes, url) {
  const text = decodeXml(bytes);
  if (isWebPage(text)) {
    return { feedUrls: feedsOnPage(text, url) };
  }
  const podcast = readFeed(text, url);
  if (!podcast) {
    return {
      refusal: /<(rss|feed)\b/i.test(text)
        ? "The feed is damaged, and can't be read. Its publisher has to fix it."
        : 'What is at that address is not an RSS or Atom feed.',
    };
  }
  if (podcast.episodes.length > MAX_EPISODES) {
    const limit = countOf(MAX_EPISODES, 'episode');
    return { refusal: `The feed has more than the limit of ${limit}.` };
  }
  return { podcast };
}
