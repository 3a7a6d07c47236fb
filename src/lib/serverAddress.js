import { DEFAULT_PORT, HOME_NAME } from '../../contract/pairing';

const HIGHEST_PORT = 65535;

// React Native's URL checks nothing and misreads IPv6 hosts, hence a pattern.
const ADDRESS =
  /^(?:(https?):\/\/)?([\w.-]+|\[[\da-f:.]+\])(?::(\d{1,5}))?(\/[^\s?#]*)?(?:[?#]\S*)?$/i;
const IP_ADDRESS = /^[\d.]+$|^\[/;
const RELAY_PATH = /\/h\/[^/]+\/$/;
const PAIRING_LINK = /^porchlight:\/\/pair\/?\?(.*)$/i;

// A code must not cross the internet in the clear because `https` was left out.
function likelyScheme({ host, port, isRelay }) {
  const isAtHome =
    HOME_NAME.test(host) ||
    IP_ADDRESS.test(host) ||
    Number(port) === DEFAULT_PORT;
  return isAtHome && !isRelay ? 'http' : 'https';
}

/**
 * The base addresses that typed text may mean, likeliest first, or none. It
 * takes a host, a host and port, or a pasted URL.
 */
export function basesFor(text) {
  const match = ADDRESS.exec(text.trim());
  if (!match || Number(match[3]) > HIGHEST_PORT) {
    return [];
  }
  const [, typedScheme, typedHost, port, typedPath = ''] = match;
  const host = typedHost.toLowerCase();
  const path = typedPath.endsWith('/') ? typedPath : `${typedPath}/`;
  const isRelay = RELAY_PATH.test(path);
  const scheme =
    typedScheme?.toLowerCase() ?? likelyScheme({ host, port, isRelay });
  const at = suffix => `${scheme}://${host}${suffix}${path}`;

  if (port) {
    return [at(`:${port}`)];
  }
  return scheme === 'http' && !isRelay
    ? [at(`:${DEFAULT_PORT}`), at('')]
    : [at('')];
}

/** The base address of a server that discovery found. */
export function baseOfFound({ host, port }) {
  return `http://${host.includes(':') ? `[${host}]` : host}:${port}/`;
}

/** The part of a base address that people recognise: its host and port. */
export const hostOf = base => base.split('/')[2];

/** The least that someone has to type for an address. */
export function typedFormOf(address) {
  const whole = address.replace(/\/$/, '');
  const short = whole.replace(/^https?:\/\//, '');
  return basesFor(short).includes(`${whole}/`) ? short : whole;
}

export const baseThroughRelay = (relayBase, remoteId) =>
  `${relayBase}h/${encodeURIComponent(remoteId)}/`;

export const isRelayBase = base => RELAY_PATH.test(base);

/** `{ base, code }` from a pairing link, or null for anything else. */
export function readPairingLink(link) {
  const query = PAIRING_LINK.exec(link.trim())?.[1];
  try {
    const params = new URLSearchParams(query ?? '');
    const [base] = basesFor(params.get('address') ?? '');
    return base ? { base, code: params.get('code') || undefined } : null;
  } catch {
    // React Native's URLSearchParams throws on a broken percent escape.
    return null;
  }
}
