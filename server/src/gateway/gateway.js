import crypto from 'node:crypto';
import { once } from 'node:events';
import { Dependencies, Injectable } from '@nestjs/common';
import express from 'express';
import { LRUCache } from 'lru-cache';
import { Fetcher } from '../fetching/fetcher';
import { sendFile } from '../playback/sendFile';
import { relayStream } from './relayStream';

const HOST = '127.0.0.1';
const REMEMBERED_ADDRESSES = 50_000;

// ffmpeg 7 and later judge an HLS segment by its ending.
const endingOf = address =>
  /\.\w{1,5}$/.exec(URL.parse(address)?.pathname)?.[0] ?? '';

/** With `pieceBytes` in the address, a range with no end gets only that much. */
function limitToPiece({ headers, query }) {
  const start = /^bytes=(\d+)-$/.exec(headers.range)?.[1];
  if (start && query.pieceBytes) {
    headers.range += Number(start) + Number(query.pieceBytes) - 1;
  }
}

/**
 * Gives ffmpeg loopback addresses for what lies elsewhere. Passwords stay off
 * its command line, and all that it opens passes the address rule.
 */
@Injectable()
@Dependencies(Fetcher)
export class Gateway {
  #secret = crypto.randomBytes(32);
  #senderByToken = new LRUCache({ max: REMEMBERED_ADDRESSES });
  #server;
  #origin;

  constructor(fetcher) {
    this.fetcher = fetcher;
  }

  async onModuleInit() {
    const app = express().get('/:token/:name', (request, response) =>
      this.#answer(request.params.token, response),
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
    const address = this.#admit([locationId], '', async response => {
      const path = Buffer.from(response.req.query.path, 'base64url').toString();
      limitToPiece(response.req);
      await sendFile(response, { location, path, type: 'bin' });
    });
    return `${address}?path=`;
  }

  /**
   * An input for the HLS playlist at a Fetcher's target. Every address in it
   * leads back here. `onFailure(error)` hears why ffmpeg was refused.
   */
  addressOfStream(target, { onFailure } = {}) {
    return this.#admitTarget(target, { onFailure, mustBePlaylist: true });
  }

  #admitTarget(target, { onFailure, mustBePlaylist = false }) {
    return this.#admit(
      [target, mustBePlaylist],
      endingOf(target.url),
      response =>
        relayStream(response, {
          fetcher: this.fetcher,
          target,
          mustBePlaylist,
          addressOf: inner => this.#admitTarget(inner, { onFailure }),
          onFailure,
        }),
    );
  }

  #admit(subject, ending, send) {
    const token = crypto
      .createHmac('sha256', this.#secret)
      .update(JSON.stringify(subject))
      .digest('hex');
    this.#senderByToken.set(token, send);
    return `${this.#origin}/${token}/media${ending}`;
  }

  async #answer(token, response) {
    const send = this.#senderByToken.get(token);
    if (!send) {
      response.sendStatus(404);
      return;
    }
    await send(response).catch(error =>
      response.headersSent
        ? response.destroy()
        : response.status(error.status ?? 502).end(),
    );
  }
}
