import { EventEmitter, once } from 'node:events';
import { addAbortSignal } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { HttpException } from '@nestjs/common';
import { SourceError } from '../fetching/sourceError';
import { cutLive } from './cutLive';
import { feed } from './feed';
import { isSentAsReceived, packArgs } from './liveArgs';
import { LiveWindow } from './liveWindow';

const START_WITHIN_MS = 25_000;
const RETURN_WITHIN_MS = 50_000;
const RETRY_STEP_MS = 1000;
const BACKLOG_BYTES = 1e6;

/** A broadcast as HLS under one plan. It carries on over a dropped connection. */
export class Rendition {
  /** Why it has stopped, as an error fit to show. */
  failure = null;
  #stopper;
  #changes = new EventEmitter().setMaxListeners(0);
  #madeSec = 0;
  #playedOutAtMs = 0;
  #deadline;
  #lastError;
  #tap;

  /** It aborts `stopper`, an AbortController, when it stops for any reason. */
  constructor(broadcast, plan, { ffmpeg, encoder, log, stopper }) {
    this.#stopper = stopper;
    this.broadcast = broadcast;
    this.plan = plan;
    this.ffmpeg = ffmpeg;
    this.encoder = encoder;
    this.log = log;
    this.window = new LiveWindow({
      hasCopiedPicture: plan.method === 'copy' && !broadcast.isSoundOnly,
    });
    this.#expectSegmentWithin(START_WITHIN_MS);
    this.#keepPacking().catch(() => this.#giveUp());
  }

  /** False when viewers are running out of segments while input waits to be converted. */
  get isKeepingUp() {
    const hasBacklog = this.#tap?.writableLength > BACKLOG_BYTES;
    const leadMs = this.#playedOutAtMs - performance.now();
    return !hasBacklog || leadMs > this.window.targetSec * 1000;
  }

  async untilReady() {
    while (!this.failure && this.#madeSec < this.window.enoughSec) {
      await once(this.#changes, 'change');
    }
    if (this.failure) {
      throw this.failure;
    }
  }

  stop(failure = new SourceError('This stream has been stopped.')) {
    this.failure ??= failure;
    clearTimeout(this.#deadline);
    this.#stopper.abort();
    this.#changes.emit('change');
  }

  async #keepPacking() {
    const { signal } = this.#stopper;
    let runNo = 0;
    let failures = 0;
    do {
      await sleep(failures * RETRY_STEP_MS, null, { signal });
      const madeBeforeSec = this.#madeSec;
      this.#lastError = await this.#pack(runNo, signal).catch(error => error);
      const hasMade = this.#madeSec > madeBeforeSec;
      runNo += hasMade ? 1 : 0;
      failures = hasMade ? 0 : failures + 1;
    } while (this.#madeSec > 0);
    this.#giveUp();
  }

  async #pack(runNo, signal) {
    const { probe, splitter, hasFrozen } = await this.broadcast.reception();
    signal.throwIfAborted();
    const { tap, output, finished } = this.#convert(probe, splitter, signal);
    this.#tap = tap;
    const segments = cutLive(output, probe, this.plan.segmentFormat);
    await Promise.allSettled([
      finished,
      this.#publish(segments, runNo, signal),
    ]);
    // A new connection would only play its last seconds over and over.
    if (hasFrozen()) {
      this.stop(
        new SourceError('It has stopped sending. It may be off the air.'),
      );
    }
    await finished;
  }

  /** The `output` that the plan sends, with ffmpeg's `finished` if that takes a run. */
  #convert(probe, splitter, signal) {
    if (isSentAsReceived(probe, this.plan)) {
      const tap = addAbortSignal(signal, splitter.tap());
      return { tap, output: tap };
    }
    const args = packArgs(probe, this.plan, {
      encoder: this.encoder,
      hasZscale: this.ffmpeg.hasZscale,
    });
    const run = this.ffmpeg.start(args, { signal });
    const tap = splitter.tap();
    feed(tap, run);
    return { tap, output: run.child.stdout, finished: run.finished };
  }

  /** Sources send in bursts, and a file all at once, so segments wait their turn. */
  async #publish(segments, runNo, signal) {
    for await (const segment of segments) {
      const leadMs = this.window.leadSec * 1000;
      const earlyMs = this.#playedOutAtMs - leadMs - performance.now();
      await sleep(Math.max(0, earlyMs), null, { signal });
      this.window.add({ ...segment, runNo });
      this.#madeSec += segment.durationSec;
      this.#playedOutAtMs =
        Math.max(this.#playedOutAtMs, performance.now()) +
        segment.durationSec * 1000;
      this.#expectSegmentWithin(RETURN_WITHIN_MS);
      this.#changes.emit('change');
    }
  }

  #expectSegmentWithin(waitMs) {
    clearTimeout(this.#deadline);
    this.#deadline = setTimeout(() => this.#giveUp(), waitMs);
  }

  #giveUp() {
    const err = this.#lastError;
    const isFitToShow = err instanceof HttpException;
    if (err && !isFitToShow && !this.failure) {
      this.log.warn({ err }, 'A live stream could not be packed');
    }
    this.stop(
      isFitToShow
        ? err
        : new SourceError('Nothing that can be played is arriving from it.'),
    );
  }
}
