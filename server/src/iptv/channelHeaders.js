import { unescape } from 'node:querystring';

const HEADER_BY_OPTION = new Map([
  ['user-agent', 'user-agent'],
  ['referer', 'referer'],
  ['referrer', 'referer'],
  ['origin', 'origin'],
  ['cookie', 'cookie'],
]);
const KODI_HEADERS =
  /^inputstream\.adaptive\.(stream|manifest|common)_headers=/;
const HEADER_NAME = /^[a-z][\w-]*$/;
const HEADER_VALUE = /^[ -~]+$/;
// These belong to the connection, and are not a playlist's to set.
const RESERVED =
  /^(host|connection|content-length|transfer-encoding|accept-encoding|upgrade|expect|range)$/;

function splitAtEquals(text) {
  const [name, ...rest] = text.split('=');
  return [name.trim(), rest.join('=').trim()];
}

/** Kodi's form: `User-Agent=Box%201&Referer=...` */
const fromQuery = text =>
  text
    .split('&')
    .map(splitAtEquals)
    .map(([name, value]) => [name, unescape(value)]);

const fromOptions = pairs =>
  pairs.map(([name, value]) => [
    HEADER_BY_OPTION.get(name.toLowerCase().replace(/^(--)?http-/, '')) ?? '',
    value,
  ]);

function fromJson(text) {
  try {
    return Object.entries(JSON.parse(text)).filter(
      ([, value]) => typeof value !== 'object',
    );
  } catch {
    return [];
  }
}

const FROM_TAG = {
  EXTVLCOPT: text => fromOptions([splitAtEquals(text)]),
  EXTHTTP: fromJson,
  KODIPROP: text =>
    KODI_HEADERS.test(text) ? fromQuery(text.replace(KODI_HEADERS, '')) : [],
};

/** The headers that an M3U entry asks for. `suffix` follows a "|" in its address. */
export function channelHeaders({ attributes, tags }, suffix = '') {
  const pairs = [
    ...fromOptions(Object.entries(attributes)),
    ...tags.flatMap(([tag, text]) => FROM_TAG[tag]?.(text) ?? []),
    ...fromQuery(suffix),
  ];
  return Object.fromEntries(
    pairs
      .map(([name, value]) => [
        name.toLowerCase(),
        String(value).replace(/^"(.*)"$/, '$1'),
      ])
      .filter(([name]) => HEADER_NAME.test(name) && !RESERVED.test(name))
      .filter(([, value]) => HEADER_VALUE.test(value)),
  );
}
