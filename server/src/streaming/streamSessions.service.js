import {
  Dependencies,
  Injectable,
  ServiceUnavailableException,
} from '@nestjs/common';
import { Clock, msBetween } from '../core/clock';
import { Config } from '../core/config';
import { StreamSession } from './streamSession';
import { StreamsService } from './streams.service';

const SWEEP_EVERY_MS = 1000;
const IDLE_MS = 30_000;
const KEEP_PLAYED_MS = 90_000;
const KEEP_PREPARED_MS = 10 * 60_000;
// Copying video or converting sound alone costs a small part of one core.
const LIGHT_RUNS_PER_ENCODER = 4;

const isHeavy = ({ stream }) =>
  stream.plan.method === 'transcode' &&
  stream.version.files[0].probe.video !== null;

/** Holds each viewer's session, and limits how many encoders run at once. */
@Injectable()
@Dependencies(Config, Clock, StreamsService)
export class StreamSessionsService {
  // Live streams share the limit.
  #liveEncoders = 0;
  #byId = new Map();
  #sweeper;

  constructor(config, clock, streams) {
    this.clock = clock;
    this.streams = streams;
    this.maxEncoders = config.maxEncoders;
  }

  onModuleInit() {
    this.#sweeper = setInterval(() => this.sweep(), SWEEP_EVERY_MS).unref();
  }

  onModuleDestroy() {
    clearInterval(this.#sweeper);
    this.#byId.forEach(session => this.close(session));
  }

  find(id) {
    return this.#byId.get(id) ?? null;
  }

  /** A viewer's session `{ id, deviceId, stream, startSec }`, opened again if it has ended. */
  resume(details) {
    if (this.find(details.id)?.isPreparing) {
      // The viewer has chosen, and now waits for this one alone.
      this.#ofDevice(details.deviceId)
        .filter(other => other.isPreparing && other.id !== details.id)
        .forEach(other => this.close(other));
    }
    return this.#open(details, { isPreparing: false });
  }

  /** Opens a viewer's session and starts its encoder, or refuses with 503. */
  begin(details) {
    const earlier = this.#ofDevice(details.deviceId);
    const session = this.resume(details);
    earlier.forEach(other => this.#handOver(other, session));
    try {
      session.workAhead();
    } catch (error) {
      this.close(session);
      throw error;
    }
  }

  /**
   * Makes a stream's first seconds if an encoder can be spared, and returns when
   * their segments start, or else null. The session then ends, unless Play has been
   * pressed. It replaces what the device was preparing for the same `neighbour`, or for none.
   */
  prepare(details) {
    const earlier = this.#ofDevice(details.deviceId).find(
      one => one.isPreparing && one.neighbour === details.neighbour,
    );
    const session = this.#open(details, { isPreparing: true });
    if (earlier) {
      this.close(earlier);
    }
    const canSpare =
      this.#hasRoom(isHeavy(session)) && this.#keepsUp(isHeavy(session));
    if (canSpare) {
      session.workAhead();
    }
    session.untilAhead().then(() => session.isPreparing && this.close(session));
    return canSpare ? session.cutsAheadSec : null;
  }

  /** Takes an encoder for a live stream until `signal` aborts, or refuses with 503. */
  claimLiveEncoder(signal) {
    this.#claimEncoder(true);
    this.#liveEncoders += 1;
    signal.addEventListener('abort', () => (this.#liveEncoders -= 1));
  }

  close(session) {
    if (session.isPreparing && session.isEncoding) {
      // Auto would otherwise lower a viewer's quality for a slowness that is over.
      this.#encoding(isHeavy(session)).forEach(one => one.run.forgetSpeed());
    }
    this.#byId.delete(session.id);
    session.close();
  }

  /** Ends what viewers have left behind. */
  sweep() {
    const nowMs = this.clock.now().getTime();
    for (const session of this.#byId.values()) {
      if (session.isWaiting) {
        this.#touch(session);
      } else if (msBetween(nowMs, session.lastSeenMs) > IDLE_MS) {
        this.close(session);
      }
    }
    this.giveWayToViewers();
    this.streams.discardExpired(nowMs);
  }

  /** Ends all preparing that has slowed a viewer's encoder to less than the speed of play. */
  giveWayToViewers() {
    [true, false]
      .filter(isHeavyRun => !this.#keepsUp(isHeavyRun))
      .flatMap(isHeavyRun => this.#encoding(isHeavyRun))
      .filter(session => session.isPreparing)
      .forEach(session => this.close(session));
  }

  /**
   * Frees the encoder of a device's earlier session, since not every client says
   * when it stops. If that session is still playing, it gets an encoder again.
   */
  #handOver(earlier, session) {
    const isSameItem = earlier.stream.version.id === session.stream.version.id;
    if (earlier.isWaiting) {
      // A change of quality must work on a full server too.
      if (isSameItem && !this.#hasRoom(isHeavy(session))) {
        this.close(earlier);
      }
    } else if (earlier.isEncoding && earlier.stream === session.stream) {
      session.takeOver(earlier);
    } else {
      earlier.run?.stop();
    }
  }

  #open(details, { isPreparing }) {
    if (!this.#byId.has(details.id)) {
      const claimEncoder = session => this.#claimEncoder(isHeavy(session));
      this.#byId.set(details.id, new StreamSession(details, claimEncoder));
    }
    const session = this.#byId.get(details.id);
    session.isPreparing = isPreparing;
    return this.#touch(session);
  }

  /** Notes that the session's viewer is still there. */
  #touch(session) {
    const { stream, isPreparing } = session;
    session.lastSeenMs = this.clock.now().getTime();
    stream.keepUntilMs =
      session.lastSeenMs + (isPreparing ? KEEP_PREPARED_MS : KEEP_PLAYED_MS);
    return session;
  }

  #ofDevice(deviceId) {
    return [...this.#byId.values()].filter(one => one.deviceId === deviceId);
  }

  #encoding(isHeavyRun) {
    return [...this.#byId.values()].filter(
      other => other.isEncoding && isHeavy(other) === isHeavyRun,
    );
  }

  /** Whether the viewers' encoders of this sort work at least as fast as they play. */
  #keepsUp(isHeavyRun) {
    return this.#encoding(isHeavyRun).every(
      one => one.isPreparing || one.isKeepingUp,
    );
  }

  #hasRoom(isHeavyRun) {
    const room = isHeavyRun
      ? this.maxEncoders - this.#liveEncoders
      : this.maxEncoders * LIGHT_RUNS_PER_ENCODER;
    return this.#encoding(isHeavyRun).length < room;
  }

  #claimEncoder(isHeavyRun) {
    if (this.#hasRoom(isHeavyRun)) {
      return;
    }
    const preparing = this.#encoding(isHeavyRun).find(one => one.isPreparing);
    if (!preparing) {
      throw new ServiceUnavailableException(
        'The server is converting as much as it can for other viewers. Try again when one of them stops.',
      );
    }
    this.close(preparing);
  }
}
