import os from 'node:os';
import ipaddr from 'ipaddr.js';
import sortBy from 'lodash/sortBy';
import { HOME_NAME } from '../../../contract/pairing';

const HOME_RANGES = ['loopback', 'private', 'linkLocal', 'uniqueLocal'];
const GLOBAL_IPV6 = '2000::/3';

const ownInterfaces = () => Object.values(os.networkInterfaces()).flat();

const rangeOf = address =>
  ipaddr.isValid(address) ? ipaddr.process(address).range() : null;

export const isLoopback = host =>
  host === 'localhost' || rangeOf(host) === 'loopback';

/** Whether an IP address is this computer's own or one on a home network. */
export const isHomeAddress = address => HOME_RANGES.includes(rangeOf(address));

/** Whether a URL's host name, by its form alone, is one on a home network. */
export const isHomeHost = (hostname = '') =>
  HOME_NAME.test(hostname) || isHomeAddress(hostname.replace(/^\[|\]$/g, ''));

const ownNetworks = () => ownInterfaces().flatMap(({ cidr }) => cidr ?? []);

function isWithin(ip, cidr) {
  const range = ipaddr.parseCIDR(cidr);
  return range[0].kind() === ip.kind() && ip.match(range);
}

/**
 * Whether an IP address is on the public internet. With IPv6, devices at home
 * have global addresses too, so this computer's own networks never count.
 */
export function isPublicAddress(address, networks = ownNetworks()) {
  const ip = ipaddr.process(address);
  return (
    ip.range() === 'unicast' &&
    (ip.kind() === 'ipv4' || isWithin(ip, GLOBAL_IPV6)) &&
    !networks.some(cidr => isWithin(ip, cidr))
  );
}

/**
 * Whether what is sent to an IP address stays in the home, or in a private VPN
 * such as Tailscale, which uses the carriers' range. Some addresses, such as
 * those of IPv6 tunnels, are neither this nor public.
 */
export function isInsideHome(address, networks = ownNetworks()) {
  const ip = ipaddr.process(address);
  return (
    isHomeAddress(address) ||
    ip.range() === 'carrierGradeNat' ||
    (ip.kind() === 'ipv6' && networks.some(cidr => isWithin(ip, cidr)))
  );
}

// Routers hand out these. WSL, Docker and VPNs have others, and may be listed first.
const LIKELIEST_FIRST = ['192.168.', '10.', '172.', ''];

/** The addresses at which a server listening on `host` can be reached, the likeliest first. */
export function reachableHosts(host) {
  if (rangeOf(host) !== 'unspecified') {
    return [host];
  }
  const addresses = ownInterfaces()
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
