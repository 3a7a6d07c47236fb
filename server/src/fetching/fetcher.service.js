import { buffer } from 'node:stream/consumers';
import { Dependencies, Injectable } from '@nestjs/common';
import { Config } from '../core/config';
import { requireWebUrl } from './addresses';
import { connectionMessage, statusMessage } from './failureMessages';
import { request } from './request';
import { SourceError } from './sourceError';
import { readableOf } from './streams';
import { foundTarget } from './targets';
import { Transfer } from './transfer';

const MAX_REDIRECTS = 12;
const PERMANENT_REDIRECTS = [301, 308];
const REDIRECTS = [...PERMANENT_REDIRECTS, 302, 303, 307];
const NOT_MODIFIED = 304;

const conditionsFor = validators => ({
  'If-None-Match': validators?.etag,
  'If-Modified-Since': validators?.lastModified,
});

const isConditional = ({ headers }) =>
  Boolean(headers['If-None-Match'] ?? headers['If-Modified-Since']);

const waitFor = (answer, { transfer, url }) =>
  transfer.waitFor(answer).catch(error => {
    throw error instanceof SourceError
      ? error
      : new SourceError(connectionMessage(error, url));
  });

/** Every request that the server makes to a subscribed source goes through here. */
@Injectable()
@Dependencies(Config)
export class FetcherService {
  constructor(config) {
    /** How long a host may stay silent. */
    this.timeoutMs = config.fetchTimeoutMs;
  }

  /**
   * Opens a target, `{ url, typedUrls, homeOrigins, headers?, isRaw? }`. It may
   * reach the hosts and ports that are in both lists, and otherwise only the
   * public internet. The body of a raw one stays compressed.
   *
   * Gives `{ url, movedTo, status, headers, validators, isUnchanged, body }`.
   * Read the body to its end or destroy it. Every failure, the body's too, is a
   * SourceError. `timeoutMs` bounds the whole transfer.
   */
  async open(target, { signal, timeoutMs, maxBytes, validators } = {}) {
    const transfer = new Transfer(this.timeoutMs);
    const stop = () => transfer.abort();
    const deadline =
      timeoutMs && setTimeout(() => transfer.timeOut(), timeoutMs);
    const finish = () => {
      clearTimeout(deadline);
      signal?.removeEventListener('abort', stop);
    };
    signal?.addEventListener('abort', stop);
    try {
      signal?.throwIfAborted();
      const headers = { ...target.headers, ...conditionsFor(validators) };
      const { response, url, movedTo } = await this.#follow(
        { ...target, headers },
        transfer,
      );
      return {
        url: url.href,
        movedTo,
        status: response.status,
        headers: response.headers.toJSON(),
        validators: {
          etag: response.headers.etag,
          lastModified: response.headers['last-modified'],
        },
        isUnchanged: response.status === NOT_MODIFIED,
        body: this.#bodyOf(response.data, { url, maxBytes, transfer }).once(
          'close',
          finish,
        ),
      };
    } catch (error) {
      finish();
      throw error;
    }
  }

  /** Like `open`, with the whole body as `bytes`. */
  async read(target, limits) {
    const { body, ...answer } = await this.open(target, limits);
    return { ...answer, bytes: await buffer(body) };
  }

  async #follow(firstTarget, transfer) {
    let target = firstTarget;
    let movedTo = null;
    let isPermanent = true;
    for (let hop = 0; hop <= MAX_REDIRECTS; hop += 1) {
      const url = requireWebUrl(target.url);
      const asking = request(url, { ...target, signal: transfer.signal });
      const response = await waitFor(asking, { transfer, url });
      const { status } = response;
      if (status < 300 || (status === NOT_MODIFIED && isConditional(target))) {
        return { response, url, movedTo };
      }
      response.data.destroy();
      if (!REDIRECTS.includes(status)) {
        const error = new SourceError(statusMessage(status, url));
        throw Object.assign(error, { sourceStatus: status });
      }
      target = foundTarget(
        target,
        requireWebUrl(response.headers.location, url).href,
      );
      isPermanent &&= PERMANENT_REDIRECTS.includes(status);
      movedTo = isPermanent ? target.url : movedTo;
    }
    throw new SourceError('The address keeps redirecting, and never answers.');
  }

  #bodyOf(source, { url, maxBytes = Infinity, transfer }) {
    const chunks = source[Symbol.asyncIterator]();
    let bytesRead = 0;
    const nextChunk = async () => {
      const { value = null } = await waitFor(chunks.next(), { transfer, url });
      bytesRead += value?.length ?? 0;
      if (bytesRead > maxBytes) {
        throw new SourceError(
          `${url.host} sent more than the limit of ${maxBytes / 1e6} MB.`,
        );
      }
      return value;
    };
    return readableOf(nextChunk, source);
  }
}
