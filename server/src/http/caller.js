import { createParamDecorator } from '@nestjs/common';
import { httpUrl, isHomeAddress, isHomeHost } from './homeNetwork';

/** The Via header of every call that comes through the relay. */
export const RELAY_MARK = '2 porchlight-relay';

// A proxy sets one of these.
const PROXY_HEADERS = [
  'via',
  'forwarded',
  'x-forwarded-for',
  'x-forwarded-host',
  'x-forwarded-proto',
  'x-real-ip',
];

// A socket that listens on IPv6 too gives IPv4 addresses with this in front.
const MAPPED_IPV4 = /^::ffff:/;

/** The server's own end of a connection, as a base address. No header has a say. */
const baseAt = ({ localAddress = '', localPort }) =>
  `${httpUrl(localAddress.replace(MAPPED_IPV4, ''), localPort)}/`;

/**
 * Where a request comes from. Relayed and proxied requests arrive from
 * loopback too, so the address alone never makes a caller count as at home.
 */
export function describeCaller({ headers, hostname, socket }) {
  const isAtHome =
    isHomeAddress(socket.remoteAddress) &&
    isHomeHost(hostname) &&
    !PROXY_HEADERS.some(name => name in headers);
  return {
    isAtHome,
    isRelayed: headers.via === RELAY_MARK,
    address: socket.remoteAddress,
    reachedAt: baseAt(socket),
    origin: headers.origin,
  };
}

export const Caller = createParamDecorator((_, context) =>
  describeCaller(context.switchToHttp().getRequest()),
);
