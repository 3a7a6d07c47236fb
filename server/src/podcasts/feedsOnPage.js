import { Parser } from 'htmlparser2';
import sortBy from 'lodash/sortBy';
import uniq from 'lodash/uniq';
import { webUrl } from '../fetching/webUrl';

const PAGE_START = /<(!doctype html|html|head|body)\b/i;
const FEED_START = /<(rss|feed|rdf:RDF)\b/i;
const OPENING_CHARS = 2000;
const SEARCHED_CHARS = 1_000_000;

export function isWebPage(text) {
  const opening = text.slice(0, OPENING_CHARS);
  return PAGE_START.test(opening) && !FEED_START.test(opening);
}

/** The addresses of the feeds that a page announces, a podcast's first. */
export function feedsOnPage(html, pageUrl) {
  const links = [];
  new Parser({
    onopentag(name, { type, href, title = '' }) {
      const url = /(rss|atom)\+xml/i.test(type) && webUrl(href, pageUrl)?.href;
      if (url) {
        links.push({
          url,
          isPodcast: /podcast|audio|mp3/i.test(`${title} ${href}`),
        });
      }
    },
  }).end(html.slice(0, SEARCHED_CHARS));
  return uniq(sortBy(links, link => !link.isPodcast).map(link => link.url));
}
