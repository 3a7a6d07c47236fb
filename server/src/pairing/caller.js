import { createParamDecorator } from '@nestjs/common';
import { isHomeAddress, isHomeHost } from '../discovery/homeNetwork';

// The relay's tunnel sets Via, as proxies set one of these.
const PROXY_HEADERS = [
  'via',
  'forwarded',
  'x-forwarded-for',
  'x-forwarded-host',
  'x-forwarded-proto',
  'x-real-ip',
];

/**
 * Where a request to pair comes from. Relayed and proxied requests arrive from
 * loopback too, so the address alone never makes a caller count as at home.
 */
export function describeCaller({ headers, hostname, socket }) {
  const isAtHome =
    isHomeAddress(socket.remoteAddress) &&
    isHomeHost(hostname) &&
    !PROXY_HEADERS.some(name => name in headers);
  return { isAtHome, address: socket.remoteAddress, origin: headers.origin };
}

export const Caller = createParamDecorator((_, context) =>
  describeCaller(context.switchToHttp().getRequest()),
);
