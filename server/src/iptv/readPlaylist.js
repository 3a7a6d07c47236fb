import { setImmediate as giveWay } from 'node:timers/promises';
import { unlessAddress } from '../fetching/addresses';
import { SourceError } from '../fetching/sourceError';
import { webUrl } from '../fetching/webUrl';
import { isHls, m3uEntries } from '../formats/m3u';
import { cleanLine, distinctNames } from '../reading/text';
import { countOf } from '../core/countOf';
import { channelHeaders } from './channelHeaders';

const MAX_CHANNELS = 100_000;
const MAX_GROUPS_OF_ONE = 20;
const MAX_SHIFT_HOURS = 24;
const ENTRIES_AT_ONCE = 500;
// Providers list their films among the channels: /movie/<user>/<password>/1.mkv
const ON_DEMAND = /^\/(movie|series)\/[^/]+\/[^/]+\/\d+\.\w+$/;

function requirePlaylist(text) {
  if (isHls(text)) {
    throw new SourceError(
      "That is one stream, not a list of channels. Enter the address of the provider's M3U playlist.",
    );
  }
  if (/^\s*<(\?xml|tv\b|!doctype tv)/i.test(text)) {
    throw new SourceError(
      "That is XML, not an M3U playlist. If it is the guide, enter it as the guide's address.",
    );
  }
  if (/^\s*</.test(text)) {
    throw new SourceError('That address is a web page, not an M3U playlist.');
  }
  if (text.trim() && !/#\s?EXT(M3U|INF)/i.test(text)) {
    throw new SourceError('That address is not an M3U playlist.');
  }
}

const tagOf = ({ tags }, wanted) => tags.find(([tag]) => tag === wanted)?.[1];

function channelOf(entry, base) {
  const { attributes } = entry;
  const [address, suffix] = entry.address.split('|');
  // With no #EXTINF before it, a line that is not a whole address is stray text.
  const url = webUrl(address, entry.name === undefined ? undefined : base);
  if (!url || ON_DEMAND.test(url.pathname)) {
    return null;
  }
  const guideId = cleanLine(attributes['tvg-id']);
  const guideName = cleanLine(attributes['tvg-name']);
  const groups = attributes['group-title'] || tagOf(entry, 'EXTGRP') || '';
  const shiftHours = Number(attributes['tvg-shift']);
  return {
    url: url.href,
    headers: channelHeaders(entry, suffix),
    name:
      [cleanLine(entry.name), guideName, guideId].find(unlessAddress) ??
      'Unnamed channel',
    number: /^\d{1,6}(\.\d{1,3})?$/.exec(attributes['tvg-chno'])?.[0],
    groups: distinctNames(groups.split(';', MAX_GROUPS_OF_ONE)),
    logoUrl: webUrl(attributes['tvg-logo'] || attributes.logo, base)?.href,
    guideId,
    guideName,
    shiftHours: Math.abs(shiftHours) <= MAX_SHIFT_HOURS ? shiftHours : 0,
  };
}

/** A channel that is listed again under another group stays one channel. */
function addTo(channels, channel) {
  const key = `${channel.name}\n${channel.url}`;
  const earlier = channels.get(key);
  if (!earlier) {
    channels.set(key, channel);
  } else if (earlier.groups.length < MAX_GROUPS_OF_ONE) {
    earlier.groups = distinctNames([...earlier.groups, ...channel.groups]);
  }
  if (channels.size > MAX_CHANNELS) {
    const limit = countOf(MAX_CHANNELS, 'channel');
    throw new SourceError(`That playlist has more than the limit of ${limit}.`);
  }
}

function guideUrlOf({ attributes }, base) {
  const named =
    attributes['url-tvg'] || attributes['x-tvg-url'] || attributes['tvg-url'];
  return webUrl(named?.split(/, ?(?=https?:)/)[0], base)?.href ?? null;
}

/** `{ title, guideUrl, channels }` of an IPTV playlist that was found at `base`. */
export async function readPlaylist(text, base) {
  requirePlaylist(text);
  const channels = new Map();
  let first = null;
  let entryCount = 0;
  for (const entry of m3uEntries(text)) {
    const channel = channelOf(entry, base);
    if (channel) {
      first ??= entry;
      addTo(channels, channel);
    }
    entryCount += 1;
    if (entryCount % ENTRIES_AT_ONCE === 0) {
      await giveWay();
    }
  }
  if (!first) {
    throw new SourceError(
      entryCount === 0
        ? 'That playlist is empty.'
        : 'That playlist has no live channels whose addresses start with http:// or https://.',
    );
  }
  return {
    title: cleanLine(tagOf(first, 'PLAYLIST')),
    guideUrl: guideUrlOf(first, base),
    channels: [...channels.values()],
  };
}
