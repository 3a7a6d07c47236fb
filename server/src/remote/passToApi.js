import http from 'node:http';
import omit from 'lodash/omit';
import { endToEnd } from '../../../relay/protocol';
import { RELAY_MARK } from '../http/caller';

const LOOPBACK_OF = { '0.0.0.0': '127.0.0.1', '::': '::1' };

function headersForApi(stream, headers) {
  return {
    ...omit(endToEnd(headers), 'content-length'),
    // We frame every body ourselves, or its bytes could be read as a second
    // request, one that lacks the mark below.
    ...(!stream.endAfterHeaders && { 'transfer-encoding': 'chunked' }),
    // This is what keeps the caller from counting as at home.
    via: RELAY_MARK,
  };
}

/**
 * Has the API answer a phone's relayed call. Where it goes is `address` alone,
 * so no path or header can lead it to the console or the gateway.
 */
export function passToApi(stream, headers, { address, port, agent }) {
  const request = http.request({
    agent,
    host: LOOPBACK_OF[address] ?? address,
    port,
    method: headers[':method'],
    path: headers[':path'],
    headers: headersForApi(stream, headers),
  });
  const fail = error => stream.destroy(error);

  request.on('error', fail).once('response', response => {
    response.on('error', fail);
    if (!stream.closed && !stream.destroyed) {
      stream.respond({
        ...endToEnd(response.headers),
        ':status': response.statusCode,
      });
      response.pipe(stream);
    }
  });
  // A stream that was reset may still end, and half an upload must not look whole.
  stream.once('end', () => !stream.rstCode && request.end());
  stream.once('close', () => request.destroy());
  stream.pipe(request, { end: false });
}
