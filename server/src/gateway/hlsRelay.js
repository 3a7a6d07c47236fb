import { createHash } from 'node:crypto';
import { pipeline } from 'node:stream/promises';
import { NotFoundException } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { SourceError } from '../fetching/sourceError';
import { peek } from '../fetching/streams';
import { foundTarget } from '../fetching/targets';
import { closeSignalOf } from '../http/closeSignalOf';
import { PLAYLIST_TYPE } from '../http/mediaTypes';
import { rewritePlaylist } from './rewritePlaylist';

export const FIRST_PLAYLIST = 'first.m3u8';

const SIGNATURE_BYTES = 16;
const MAX_PLAYLIST_BYTES = 16e6;
const MAX_ADDRESSES = 20_000;

const tooLarge = () => new SourceError("The stream's playlist is too large.");

// ffmpeg 7 and later judge a segment by its ending.
const endingOf = url => /\.\w{1,5}$/.exec(URL.parse(url)?.pathname)?.[0] ?? '';

const isPlaylist = opening =>
  opening
    .toString('utf8', 0, SIGNATURE_BYTES)
    .trimStart()
    .startsWith('#EXTM3U');

async function playlistText(stream) {
  const { opening, body } = await peek(stream, MAX_PLAYLIST_BYTES);
  body.destroy();
  if (opening.length >= MAX_PLAYLIST_BYTES) {
    throw tooLarge();
  }
  return opening.toString();
}

/**
 * Answers ffmpeg's requests for one HLS stream. Every address in its playlists
 * is replaced by a name under `base`, which leads back here.
 */
export class HlsRelay {
  #targetByName = new LRUCache({ max: MAX_ADDRESSES });

  constructor(fetcher, target, { base, onPlaylist, onFailure }) {
    this.fetcher = fetcher;
    this.target = target;
    this.base = base;
    this.onPlaylist = onPlaylist;
    this.onFailure = onFailure;
  }

  async answer(name, response) {
    const signal = closeSignalOf(response);
    try {
      await this.#relay(name, response, signal);
    } catch (error) {
      if (error instanceof SourceError && !signal.aborted) {
        this.onFailure(error);
      }
      throw error;
    }
  }

  async #relay(name, response, signal) {
    const target =
      name === FIRST_PLAYLIST ? this.target : this.#targetByName.get(name);
    if (!target) {
      throw new NotFoundException();
    }
    const answer = await this.#open(target, response.req.get('Range'), signal);
    const { opening, body } = await peek(answer.body, SIGNATURE_BYTES);
    if (isPlaylist(opening)) {
      const text = await playlistText(body);
      this.onPlaylist(name, text);
      response.type(PLAYLIST_TYPE).end(this.#rewrite(text, target, answer.url));
      return;
    }
    // ffmpeg would find a playlist behind an ID3 tag, and open its addresses unchecked.
    if (name === FIRST_PLAYLIST) {
      body.destroy();
      throw new SourceError("The stream's playlist can't be read.");
    }
    if (answer.headers['content-range']) {
      response
        .status(answer.status)
        .set('Content-Range', answer.headers['content-range']);
    }
    await pipeline(body, response.type('bin'));
  }

  #open(target, range, signal) {
    const headers = {
      ...target.headers,
      'Accept-Encoding': 'identity',
      // ffmpeg asks for this range of everything, and some live servers refuse it.
      Range: range === 'bytes=0-' ? undefined : range,
    };
    return this.fetcher.open({ ...target, headers }, { signal });
  }

  #rewrite(text, target, foundAt) {
    let count = 0;
    return rewritePlaylist(text, address => {
      count += 1;
      if (count > MAX_ADDRESSES) {
        throw tooLarge();
      }
      const url = URL.parse(address, foundAt)?.href ?? '';
      const name =
        createHash('sha256').update(url).digest('hex') + endingOf(url);
      this.#targetByName.set(name, foundTarget(target, url));
      return `${this.base}/${name}`;
    });
  }
}
