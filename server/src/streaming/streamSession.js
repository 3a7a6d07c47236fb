import { GoneException, ServiceUnavailableException } from '@nestjs/common';
import range from 'lodash/range';
import pLimit from 'p-limit';
import { DamagedFileException } from '../media/unplayable';
import { EncoderRun } from './encoderRun';

const AHEAD_SEC = 15;
const PREPARED_SEC = 4;
// For a segment this near, waiting is quicker than starting ffmpeg again.
const WITHIN_REACH_SEC = 2.5;
const TIMEOUT_MS = 90_000;

/** One viewer's place in a stream, and the one encoder that works for them. */
export class StreamSession {
  run = null;
  /** Why the last segment could not be made, in words for the viewer. */
  problem = null;
  lastSeenMs = 0;
  /** Whether it works for a viewer who has not pressed Play yet. */
  isPreparing = false;
  #isClosed = false;
  // Requests for far-apart segments would otherwise fight over the encoder.
  #inTurn = pLimit(1);

  /** `claimEncoder(session)` throws where the server has none to spare. */
  constructor({ id, deviceId, stream, startSec, neighbour }, claimEncoder) {
    Object.assign(this, { id, deviceId, stream, neighbour, claimEncoder });
    /** The index of the segment that the viewer needs now. */
    this.position = stream.timeline.nearestIndex(startSec);
  }

  get isEncoding() {
    return Boolean(this.run?.isRunning);
  }

  get isWaiting() {
    return this.#inTurn.activeCount + this.#inTurn.pendingCount > 0;
  }

  get isKeepingUp() {
    return (this.run?.speed ?? 1) >= 1;
  }

  /** When each segment starts, from the viewer's to the last that `workAhead` makes. */
  get cutsAheadSec() {
    const indexes = range(
      this.position,
      this.#lastWantedFrom(this.position) + 1,
    );
    return indexes.map(index => this.stream.timeline.startOf(index));
  }

  /** A segment's bytes, made if need be. `signal` aborts if the request is dropped. */
  async segment(index, signal) {
    this.position = index;
    const data =
      (await this.stream.read(index)) ??
      (await this.#inTurn(() => this.#make(index, signal)));
    this.problem = null;
    // If working ahead fails, the request for that segment will report it.
    this.#inTurn(() => this.workAhead()).catch(() => {});
    return data;
  }

  /** A part's fragmented MP4 header, which comes with any of its segments. */
  async header(part, signal) {
    if (!this.stream.headers[part.no]) {
      const isHere = this.stream.timeline.partOf(this.position) === part;
      await this.segment(isHere ? this.position : part.firstIndex, signal);
    }
    return this.stream.headers[part.no];
  }

  /** Has the encoder make whatever is missing just ahead of the viewer. */
  workAhead() {
    const lastWanted = this.#lastWantedFrom(this.position);
    const missing = this.stream.firstMissing(this.position, lastWanted);
    if (missing !== null) {
      this.#runFor(missing).workUntil(lastWanted);
    }
  }

  /** Resolves once the segments that `workAhead` asked for are made. */
  async untilAhead() {
    await this.run?.untilPast(this.run.lastWanted);
  }

  /** Carries on with another session's encoder, on the same stream. */
  takeOver(other) {
    this.run?.stop();
    [this.run, other.run] = [other.run, null];
  }

  close() {
    this.#isClosed = true;
    this.run?.stop();
  }

  async #make(index, signal) {
    const deadline = AbortSignal.timeout(TIMEOUT_MS);
    try {
      signal.throwIfAborted();
      return (
        (await this.stream.read(index)) ??
        (await this.#encode(index, AbortSignal.any([signal, deadline])))
      );
    } catch (error) {
      throw deadline.aborted
        ? new ServiceUnavailableException(
            'The server is taking too long to read or convert this file.',
          )
        : error;
    }
  }

  async #encode(index, signal) {
    const run = this.#runFor(index);
    run.workUntil(this.#lastWantedFrom(index));
    await run.untilPast(index, signal);
    const data = await this.stream.read(index);
    if (!data) {
      this.#requireOpen();
      throw run.failure ?? new DamagedFileException();
    }
    return data;
  }

  #lastWantedFrom(index) {
    const { timeline } = this.stream;
    const aheadSec = this.isPreparing ? PREPARED_SEC : AHEAD_SEC;
    return timeline.nearestIndex(timeline.startOf(index + 1) + aheadSec - 1);
  }

  /** The run that will make this segment: the current one if it is near, or a new one. */
  #runFor(index) {
    this.#requireOpen();
    if (!this.#isWithinReach(index)) {
      this.run?.stop();
      this.claimEncoder(this);
      this.run = new EncoderRun(this.stream, index);
    }
    return this.run;
  }

  #isWithinReach(index) {
    const { run, stream } = this;
    if (!this.isEncoding || index < run.next || index > run.lastIndex) {
      return false;
    }
    const awaySec =
      stream.timeline.startOf(index) - stream.timeline.startOf(run.next);
    return awaySec <= WITHIN_REACH_SEC;
  }

  #requireOpen() {
    if (this.#isClosed) {
      throw new GoneException('This playback was stopped.');
    }
  }
}
