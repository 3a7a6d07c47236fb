import crypto from 'node:crypto';
import { isHomeHost } from '../http/homeNetwork';
import { SourceError } from './sourceError';
import { webUrl } from './webUrl';

// One hash takes only a few milliseconds, since an OPML file can list thousands of addresses.
const HASH_COST = { N: 1024 };
const KEY_CHARS = 12;
const QUERY_KEY_CHARS = 8;
const SECRET_NAME = /pass|pwd|key|token|auth/i;
// IPTV providers write /live/<user>/<password>/<number>.ts, or leave out "live".
const LOGIN_IN_PATH =
  /^(\/(?:live|movie|series|playlist))?\/[^/]+\/[^/]+(?=\/(?:\d+(?:\.ts|\.m3u8)?|m3u\w*)$)/;

export function requireWebUrl(address, base) {
  const url = webUrl(address, base);
  if (!url) {
    throw new SourceError(
      'Only addresses that start with http:// or https:// can be opened.',
    );
  }
  return url;
}

/** The address that a person means by what they typed or pasted. */
export function typedAddress(text) {
  const bare = text.trim().replace(/^(feed|itpc|pcast|podcast):(\/\/)?/i, '');
  const hasScheme = /^[a-z][a-z\d+.-]*:[/\\]|^[/\\]/i.test(bare);
  // A port or a numeric host is nearly always a server with no certificate.
  const scheme = /^([^/]+:\d+|[\d.]+)(\/|$)/.test(bare) ? 'http' : 'https';
  return requireWebUrl(hasScheme ? bare : `${scheme}://${bare}`).href;
}

/** What stays the same however an address is spelled, and when its password changes. */
export function commonSpellingOf(address) {
  const url = new URL(address);
  url.searchParams.delete('password');
  url.searchParams.sort();
  const { host, pathname, search } = url;
  return host.replace(/^www\./, '') + pathname.replace(/\/$/, '') + search;
}

/**
 * An address can hold a secret, so it is stored only as a slow hash. The hash does
 * not use the server's key, so a source is still recognised after that key is lost.
 */
export const hashOfName = name =>
  crypto.scryptSync(name, 'source name', 16, HASH_COST).toString('base64url');

/** What a source is known by when its address is added again. */
export const identityOf = address => hashOfName(commonSpellingOf(address));

/** Players save a stream that has no name under its address, password and all. */
export const unlessAddress = name => (/:\/\//.test(name) ? null : name);

/** An address without the parts that can hold a password. */
export function withoutSecrets(address) {
  const { origin, pathname, search } = new URL(address);
  return origin + pathname.replace(LOGIN_IN_PATH, '$1/…') + (search && '?…');
}

/** The same, plus the query's harmless settings. One with no value may be a secret too. */
export function withoutKeys(address) {
  const settings = [...new URL(address).searchParams].filter(
    ([name, value]) => value && !SECRET_NAME.test(name),
  );
  return `${withoutSecrets(address)} ${new URLSearchParams(settings.sort())}`;
}

/** Whether an address is on the home network by its form alone, with no look-up. */
export const namesHomeHost = address => isHomeHost(new URL(address).hostname);

function secretsIn(address) {
  const { password, pathname, search } = new URL(address);
  const looksLikeKey = part => part.length >= KEY_CHARS && /\d/.test(part);
  const isSecret = ([name, value = name]) =>
    SECRET_NAME.test(name) || value.length >= QUERY_KEY_CHARS;
  const query = search.split(/[?&]/).map(pair => pair.split('='));
  return [
    password,
    ...query.filter(isSecret).map(([name, value = name]) => value),
    ...pathname.split(/[/.]/).filter(looksLikeKey),
  ].filter(Boolean);
}

/** A function that blots out of a text's links whatever may be a key in `addresses`. */
export function secretHider(addresses) {
  const secrets = addresses.flatMap(secretsIn);
  const hide = link =>
    secrets.reduce((rest, secret) => rest.replaceAll(secret, '…'), link);
  return text =>
    secrets.length > 0 && text ? text.replace(/https?:\/\/\S+/g, hide) : text;
}
