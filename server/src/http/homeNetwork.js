import os from 'node:os';
import ipaddr from 'ipaddr.js';
import sortBy from 'lodash/sortBy';
import { HOME_NAME } from '../../../contract/pairing';

const HOME_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal'];

const rangeOf = address =>
  ipaddr.isValid(address) ? ipaddr.process(address).range() : null;

export const isLoopback = host =>
  host === 'localhost' || rangeOf(host) === 'loopback';

/** Whether an IP address is this computer's own or one on a home network. */
export const isHomeAddress = address => HOME_RANGES.includes(rangeOf(address));

/** Whether a URL's host name, by its form alone, is one on a home network. */
export const isHomeHost = (hostname = '') =>
  HOME_NAME.test(hostname) || isHomeAddress(hostname.replace(/^\[|\]$/g, ''));

// Routers hand out these. WSL, Docker and VPNs have others, and may be listed first.
const LIKELIEST_FIRST = ['192.168.', '10.', '172.', ''];

/** The addresses at which a server listening on `host` can be reached, the likeliest first. */
export function reachableHosts(host) {
  if (rangeOf(host) !== 'unspecified') {
    return [host];
  }
  const addresses = Object.values(os.networkInterfaces())
    .flat()
    .filter(({ family, internal }) => family === 'IPv4' && !internal)
    .map(({ address }) => address);
  return addresses.length > 0
    ? sortBy(addresses, address =>
        LIKELIEST_FIRST.findIndex(start => address.startsWith(start)),
      )
    : ['127.0.0.1'];
}

export const httpUrl = (host, port) =>
  `http://${host.includes(':') ? `[${host}]` : host}:${port}`;
