import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { Dependencies, Injectable } from '@nestjs/common';
import express from 'express';
import memoize from 'lodash/memoize';
import { FetcherService } from '../fetching/fetcher.service';
import { IN_PIECES } from '../ffmpeg/inputArgs';
import { sendFile } from '../http/sendFile';
import { FIRST_PLAYLIST, HlsRelay } from './hlsRelay';
import { Pieces } from './pieces';

const HOST = '127.0.0.1';

/**
 * Gives ffmpeg loopback addresses for what lies elsewhere. Passwords stay off
 * its command line, and FetcherService checks every address that it opens.
 */
@Injectable()
@Dependencies(FetcherService)
export class GatewayService {
  #senderByToken = new Map();
  #tokenOfLocation = memoize(() => randomUUID());
  #pieces = new Pieces();
  #server;
  #origin;

  constructor(fetcher) {
    this.fetcher = fetcher;
  }

  async onModuleInit() {
    const app = express().get('/:token/:name', (request, response) =>
      this.#answer(request, response),
    );
    this.#server = app.listen(0, HOST);
    await once(this.#server, 'listening');
    this.#origin = `http://${HOST}:${this.#server.address().port}`;
  }

  onModuleDestroy() {
    this.#server.close();
    this.#server.closeAllConnections();
  }

  /** A seekable input for a file of any location. `locationId` tells locations apart. */
  addressOfFile(locationId, location, path) {
    return (
      this.addressOfFiles(locationId, location) +
      Buffer.from(path).toString('base64url')
    );
  }

  /** The same for all of a location's files: append a path in base64url. */
  addressOfFiles(locationId, location) {
    const token = this.#tokenOfLocation(locationId);
    this.#senderByToken.set(token, async (request, response) => {
      const path = Buffer.from(request.query.path, 'base64url').toString();
      const file = { location, path, type: 'bin' };
      await (request.url.endsWith(IN_PIECES)
        ? this.#pieces.send(response, file)
        : sendFile(response, file));
    });
    return `${this.#origin}/${token}/media?path=`;
  }

  /**
   * An input for the HLS playlist at a Fetcher's target, until `signal` ends it.
   * `onPlaylist(name, text)` sees each playlist that ffmpeg loads, and
   * `onFailure(error)` hears why ffmpeg was refused.
   */
  addressOfStream(target, { signal, ...listeners }) {
    signal.throwIfAborted();
    const token = randomUUID();
    const base = `${this.#origin}/${token}`;
    const relay = new HlsRelay(this.fetcher, target, { base, ...listeners });
    this.#senderByToken.set(token, (request, response) =>
      relay.answer(request.params.name, response),
    );
    signal.addEventListener('abort', () => this.#senderByToken.delete(token), {
      once: true,
    });
    return `${base}/${FIRST_PLAYLIST}`;
  }

  async #answer(request, response) {
    const send = this.#senderByToken.get(request.params.token);
    if (!send) {
      response.sendStatus(404);
      return;
    }
    await send(request, response).catch(error =>
      response.headersSent
        ? response.destroy()
        : response.status(error.status ?? 502).end(),
    );
  }
}
