import { text } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../core/clock';
import { FetcherService } from '../fetching/fetcher.service';
import { SourceError } from '../fetching/sourceError';
import { FfmpegService, FfmpegError } from '../ffmpeg/ffmpeg.service';
import { hlsInputArgs, inputArgs } from '../ffmpeg/inputArgs';
import { GatewayService } from '../gateway/gateway.service';
import { readProbe } from '../ffmpeg/readProbe';
import { wholePackets } from '../streaming/cut/cutTransportStream';
import { feed } from './feed';
import { FreezeWatch } from './freezeWatch';
import { soundOfIcy } from './icy';
import { probeArgs, receiveArgs } from './liveArgs';
import { openSource } from './openSource';
import { Splitter } from './splitter';

const NOT_FOUND = 404;
const ASK_AGAIN_MS = 1000;

const unplayable = () =>
  new SourceError(
    'It sends no sound or picture that can be played. It may be off the air or copy-protected.',
  );

function mediaOf({ body, headers }, onTitle) {
  const intervalBytes = Number.parseInt(headers['icy-metaint'], 10);
  return intervalBytes > 0 ? soundOfIcy(body, intervalBytes, onTitle) : body;
}

/** Makes one connection to a live source, and turns what it sends into MPEG-TS. */
@Injectable()
@Dependencies(FetcherService, GatewayService, FfmpegService, Clock)
export class ReceiverService {
  #hlsHelp;

  constructor(fetcher, gateway, ffmpeg, clock) {
    this.fetcher = fetcher;
    this.gateway = gateway;
    this.ffmpeg = ffmpeg;
    this.clock = clock;
  }

  /**
   * Resolves to the open connection, a reception: `{ probe, splitter, headers, listed, hasFrozen() }`,
   * once it is known what the source sends. It lasts until the source ends or
   * freezes, or the signal stops it.
   */
  async receive(target, { signal: stopped, isSoundOnly, onTitle }) {
    const ended = new AbortController();
    const signal = AbortSignal.any([stopped, ended.signal]);
    const watch = new FreezeWatch(this.clock);
    let hasFrozen = false;
    let refusal = null;
    const onFailure = error => {
      refusal = error instanceof SourceError ? error : refusal;
    };
    const onPlaylist = (name, playlist) => {
      if (watch.hasFrozen(name, playlist)) {
        hasFrozen = true;
        ended.abort();
      }
    };
    try {
      const source = await this.#open(target, signal);
      source.body?.on('error', onFailure);
      const input = source.hls
        ? await this.#hlsInput(source.hls, { signal, onPlaylist, onFailure })
        : inputArgs('pipe:0');
      const args = receiveArgs(input, { ...source, isSoundOnly });
      const run = this.ffmpeg.start(args, { signal });
      if (source.body) {
        feed(mediaOf(source, onTitle), run);
      }
      const splitter = new Splitter();
      const pouring = splitter.pour(wholePackets(run.child.stdout), signal);
      Promise.allSettled([pouring, run.finished]).then(() => ended.abort());
      const { headers = {}, listed = {} } = source;
      const probe = await this.#probe(splitter, { isSoundOnly }, stopped);
      return { probe, splitter, headers, listed, hasFrozen: () => hasFrozen };
    } catch (error) {
      ended.abort();
      throw refusal ?? (error instanceof FfmpegError ? unplayable() : error);
    }
  }

  /** A provider can take a moment to notice that the last channel was left. */
  #open(target, signal) {
    const open = () => openSource(this.fetcher, target, { signal });
    return open().catch(async error => {
      if (!error.sourceStatus || error.sourceStatus === NOT_FOUND) {
        throw error;
      }
      await sleep(ASK_AGAIN_MS, null, { signal });
      return open();
    });
  }

  async #hlsInput(target, options) {
    // Providers give segments any ending, which later releases of ffmpeg refuse
    // unless told not to. Earlier ones refuse the option.
    this.#hlsHelp ??= String(await this.ffmpeg.run(['-h', 'demuxer=hls']));
    const isPicky = this.#hlsHelp.includes('extension_picky');
    return [
      ...(isPicky ? ['-extension_picky', '0'] : []),
      ...['-http_multiple', '0'],
      ...hlsInputArgs(this.gateway.addressOfStream(target, options)),
    ];
  }

  async #probe(splitter, source, signal) {
    const run = this.ffmpeg.start(probeArgs(source), {
      program: 'ffprobe',
      signal,
    });
    feed(splitter.tap(), run);
    const [json] = await Promise.all([text(run.child.stdout), run.finished]);
    const report = JSON.parse(json);
    const probe = readProbe(report);
    if (!probe.video && probe.audio.length === 0) {
      throw unplayable();
    }
    return { ...probe, announcedTracks: report.streams.length };
  }
}
