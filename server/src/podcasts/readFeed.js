import { decodeHTMLStrict } from 'entities';
import { parseFeed } from 'feedsmith';
import uniqBy from 'lodash/uniqBy';
import { webUrl } from '../fetching/webUrl';
import { cleanLine, distinctNames } from '../reading/text';
import { publishedAt } from './publishedAt';
import { plainText } from './showNotes';

const MAX_NUMBER = 1_000_000;
const CDATA_OR_BARE_SIGN = /<!\[CDATA\[.*?(?:\]\]>|$)|<(?=[\s\d<=$-])/gs;
const MEDIA_TYPE = /^(audio|video)\b|ogg|mpe?g/i;
const MEDIA_ENDING = /\.(mp3|m4[abv]|mp4|aac|og[ga]|opus|flac|wav|mov)$/i;
const VIDEO_ENDING = /\.(m4v|mp4|mov)$/i;
const OTHER_TYPE = /^(image|text)\b|pdf|zip|torrent/i;
const OTHER_ENDING = /\.(jpe?g|png|gif|webp|pdf|zip|html?)$/i;

// RSS gives a string where Atom gives `{ value }`.
const valueOf = field => (typeof field === 'string' ? field : field?.value);

// Publishers often escape a title twice.
const lineOf = field =>
  cleanLine(decodeHTMLStrict(plainText(valueOf(field)) ?? ''));

const positive = number => (number > 0 && number < MAX_NUMBER ? number : null);
const wholeNumber = number =>
  Number.isInteger(number) ? positive(number) : null;

function enclosureOf(item, feedUrl) {
  const offered = [
    ...(item.enclosures ?? []),
    ...(item.links ?? []).filter(link => link.rel === 'enclosure'),
    ...(item.media?.contents ?? []),
    ...(item.media?.groups ?? []).flatMap(group => group.contents ?? []),
  ]
    .map(each => ({
      url: webUrl(each.url ?? each.href, feedUrl),
      type: each.type ?? each.medium,
    }))
    .filter(each => each.url);
  const isMedia = ({ url, type }) =>
    MEDIA_TYPE.test(type) || MEDIA_ENDING.test(url.pathname);
  const mayBeMedia = ({ url, type }) =>
    !OTHER_TYPE.test(type) && !OTHER_ENDING.test(url.pathname);
  return offered.find(isMedia) ?? offered.find(mayBeMedia);
}

const isVideo = ({ url, type }) =>
  /^video/i.test(type) ||
  (!/^audio/i.test(type) && VIDEO_ENDING.test(url.pathname));

function readEpisode(item, feedUrl) {
  const { itunes = {}, content, media } = item;
  const enclosure = enclosureOf(item, feedUrl);
  if (!enclosure) {
    return null;
  }
  const date = publishedAt(
    item.pubDate ?? item.published ?? item.updated ?? item.dc?.dates?.[0],
  );
  const notes =
    content?.encoded ??
    valueOf(content) ??
    item.description ??
    valueOf(item.summary) ??
    itunes.summary;
  return {
    guid: cleanLine(valueOf(item.guid) ?? item.id),
    url: enclosure.url.href,
    hasVideo: isVideo(enclosure),
    title:
      lineOf(item.title ?? itunes.title) ??
      date?.slice(0, 10) ??
      'Untitled episode',
    publishedAt: date,
    description: plainText(notes),
    durationSec: positive(itunes.duration ?? media?.contents?.[0].duration),
    season: wholeNumber(itunes.season),
    episode: wholeNumber(itunes.episode),
    pictureUrl: webUrl(itunes.image ?? media?.thumbnails?.[0].url, feedUrl)
      ?.href,
    isExplicit: itunes.explicit === true,
  };
}

// One "I <3 radio" that nobody escaped would otherwise cost the whole feed.
const escapeBareSigns = text =>
  text.replace(CDATA_OR_BARE_SIGN, found => (found === '<' ? '&lt;' : found));

function parse(text) {
  try {
    return parseFeed(escapeBareSigns(text)).feed;
  } catch {
    return null;
  }
}

/** A feed can list an episode twice, also at an older and a newer address. */
const withoutRepeats = episodes =>
  uniqBy(
    uniqBy(episodes, each => `${each.url} ${each.title}`),
    each => `${each.guid ?? each.url} ${each.title} ${each.publishedAt}`,
  );

/**
 * A podcast and its `episodes`, from RSS or Atom that was fetched at `feedUrl`.
 * Null where the text is neither.
 */
export function readFeed(text, feedUrl) {
  const feed = parse(text);
  if (!feed) {
    return null;
  }
  const { itunes = {} } = feed;
  const items = feed.items ?? feed.entries ?? [];
  const episodes = items
    .map(item => readEpisode(item, feedUrl))
    .filter(Boolean);
  return {
    title: lineOf(feed.title),
    author: lineOf(itunes.author ?? feed.authors?.[0].name),
    description: plainText(
      feed.description ?? valueOf(feed.subtitle) ?? itunes.summary,
    ),
    genres: distinctNames(
      (itunes.categories ?? []).map(category => lineOf(category.text)),
    ),
    pictureUrl: webUrl(
      itunes.image ?? feed.image?.url ?? feed.logo ?? feed.icon,
      feedUrl,
    )?.href,
    isExplicit: itunes.explicit === true,
    newFeedUrl: webUrl(itunes.newFeedUrl)?.href,
    episodes: withoutRepeats(episodes),
  };
}
