import { isDeepStrictEqual } from 'node:util';
import {
  Dependencies,
  GoneException,
  Injectable,
  ServiceUnavailableException,
} from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { Clock, msBetween } from '../core/clock';
import { Log } from '../core/log';
import { FfmpegService } from '../ffmpeg/ffmpeg.service';
import { EncoderChoiceService } from '../streaming/encode/encoderChoice.service';
import { rungOf } from '../streaming/rungs';
import { StreamSessionsService } from '../streaming/streamSessions.service';
import { Broadcast } from './broadcast';
import { ReceiverService } from './receiver.service';
import { Rendition } from './rendition';

const SWEEP_EVERY_MS = 1000;
const VANISHED_AFTER_MS = 25_000;
// A paused player goes on asking for the playlist, but not for segments.
const PAUSED_AFTER_MS = 60_000;
const MAX_RENDITIONS = 12;

const convertsVideo = plan =>
  plan.method === 'transcode' && rungOf(plan.quality);

const hasEnded = () =>
  new GoneException('This stream has ended. Tune in again.');

/** Who is tuned in to what. A connection or a conversion ends with its last viewer. */
@Injectable()
@Dependencies(
  ReceiverService,
  FfmpegService,
  EncoderChoiceService,
  StreamSessionsService,
  Clock,
  Log,
)
export class LiveSessionsService {
  #byId = new Map();
  // A late request from a stopped player must not tune in to its channel again.
  #left = new LRUCache({
    max: 1000,
    ttl: VANISHED_AFTER_MS,
    updateAgeOnHas: true,
  });
  #sweeper;

  constructor(receiver, ffmpeg, encoders, recorded, clock, log) {
    this.receiver = receiver;
    this.encoders = encoders;
    this.recorded = recorded;
    this.clock = clock;
    this.tools = { ffmpeg, log };
  }

  onModuleInit() {
    this.#sweeper = setInterval(() => this.#sweep(), SWEEP_EVERY_MS).unref();
  }

  onModuleDestroy() {
    clearInterval(this.#sweeper);
    this.#byId.forEach(session => this.close(session));
  }

  find(id) {
    return this.#byId.get(id) ?? null;
  }

  broadcastOf(itemId) {
    return this.#all().find(session => session.itemId === itemId)?.broadcast;
  }

  /** The session `{ id, deviceId, itemId }`, made if it is new or has lapsed. */
  join(details, source) {
    if (this.#left.has(details.id)) {
      throw hasEnded();
    }
    if (!this.#byId.has(details.id)) {
      this.#byId.set(details.id, {
        ...details,
        broadcast:
          this.broadcastOf(details.itemId) ??
          new Broadcast(this.receiver, source),
        playedAt: this.clock.now(),
        get isKeepingUp() {
          return this.rendition?.isKeepingUp;
        },
        get problem() {
          return this.rendition?.failure?.message;
        },
      });
    }
    return this.find(details.id);
  }

  /** Resolves to the session's window under a plan, once that has enough to play. */
  async windowFor(session, plan) {
    if (!this.#byId.has(session.id)) {
      throw hasEnded();
    }
    session.rendition ??= this.#renditionFor(session.broadcast, plan);
    await session.rendition.untilReady();
    session.askedAt = this.clock.now();
    return session.rendition.window;
  }

  /** The window of a session whose player is fetching from it, if it has one. */
  play(id) {
    const session = this.find(id);
    if (session) {
      session.playedAt = this.clock.now();
    }
    return session?.rendition?.window;
  }

  /** Providers allow few connections, so a device lets go of one channel before the next. */
  leaveOtherChannels({ deviceId, itemId }) {
    this.#all()
      .filter(
        session => session.deviceId === deviceId && session.itemId !== itemId,
      )
      .filter(session => !session.broadcast.isSoundOnly)
      .forEach(session => this.#drop(session));
  }

  close(session) {
    this.#left.set(session.id, true);
    this.#drop(session);
  }

  #all() {
    return [...this.#byId.values()];
  }

  #drop(session) {
    this.#byId.delete(session.id);
    for (const part of ['rendition', 'broadcast']) {
      if (!this.#all().some(other => other[part] === session[part])) {
        session[part]?.stop();
      }
    }
  }

  #running() {
    const renditions = new Set(this.#all().map(session => session.rendition));
    return [...renditions].filter(one => one && !one.failure);
  }

  #renditionFor(broadcast, plan) {
    const running = this.#running();
    const shared = running.find(
      one => one.broadcast === broadcast && isDeepStrictEqual(one.plan, plan),
    );
    if (shared) {
      return shared;
    }
    if (running.length >= MAX_RENDITIONS) {
      throw new ServiceUnavailableException(
        'The server is carrying as many live streams as it can. Try again when someone stops.',
      );
    }
    const stopper = new AbortController();
    if (convertsVideo(plan)) {
      this.recorded.claimLiveEncoder(stopper.signal);
    }
    const encoder = this.encoders.current;
    return new Rendition(broadcast, plan, { ...this.tools, encoder, stopper });
  }

  #sweep() {
    const now = this.clock.now();
    for (const session of this.#all()) {
      if (msBetween(now, session.askedAt) > VANISHED_AFTER_MS) {
        this.#drop(session);
      } else if (msBetween(now, session.playedAt) > PAUSED_AFTER_MS) {
        this.close(session);
      }
    }
  }
}
