import { Dependencies, Injectable } from '@nestjs/common';
import { Clock, msBetween } from '../core/clock';
import { EnrichmentService } from '../enrich/enrichment.service';
import { EncoderChoiceService } from '../streaming/encode/encoderChoice.service';
import { StreamSessionsService } from '../streaming/streamSessions.service';
import { NowPlayingRepository } from './nowPlaying.repository';

const GONE_AFTER_MS = 60_000;

/** Who is playing what, and how. A device plays one thing at a time. */
@Injectable()
@Dependencies(
  NowPlayingRepository,
  StreamSessionsService,
  EncoderChoiceService,
  EnrichmentService,
  Clock,
)
export class NowPlayingService {
  #byDevice = new Map();
  #sessionServices;

  constructor(repository, sessions, encoderChoice, enrichment, clock) {
    this.repository = repository;
    this.sessions = sessions;
    this.#sessionServices = [sessions];
    this.encoderChoice = encoderChoice;
    this.enrichment = enrichment;
    this.clock = clock;
  }

  /** Adds another service that holds sessions, with `find(id)` and `close(session)`. */
  addSessions(sessions) {
    this.#sessionServices.push(sessions);
  }

  /** ffmpeg's name for the encoder that converts video, such as 'libx264'. */
  get encoderName() {
    return this.encoderChoice.current.name;
  }

  /**
   * `[{ deviceName, profileName, itemId, kind, title, seriesTitle, method,
   * quality, isKeepingUp, speed, problem }]`
   */
  async list() {
    const recent = [...this.#byDevice.values()].filter(
      play => msBetween(this.clock.now(), play.lastSeenAt) < GONE_AFTER_MS,
    );
    const rows = await Promise.all(recent.map(play => this.#describe(play)));
    return rows.filter(Boolean);
  }

  isPlaying({ deviceId }, sessionId) {
    return this.#byDevice.get(deviceId)?.sessionId === sessionId;
  }

  /** Call whenever a viewer fetches a playlist, a segment or a file. */
  note({ deviceId, profile }, { sessionId, itemId, plan }) {
    const play = { deviceId, profileId: profile.id, sessionId, itemId, plan };
    this.#byDevice.set(deviceId, play);
    this.#keepAlive(play);
  }

  /** How a viewer's session is doing. Asking shows that they are still there. */
  checkIn({ deviceId }, sessionId) {
    this.sessions.giveWayToViewers();
    if (this.isPlaying({ deviceId }, sessionId)) {
      this.#keepAlive(this.#byDevice.get(deviceId));
    }
    return this.#statusOf({ deviceId, sessionId });
  }

  stop({ deviceId }, sessionId) {
    if (this.isPlaying({ deviceId }, sessionId)) {
      this.#byDevice.delete(deviceId);
    }
    for (const sessions of this.#sessionServices) {
      const session = sessions.find(sessionId);
      if (session?.deviceId === deviceId) {
        sessions.close(session);
      }
    }
  }

  #keepAlive(play) {
    play.lastSeenAt = this.clock.now();
    this.enrichment.giveWay();
  }

  #statusOf({ deviceId, sessionId }) {
    const session = this.#sessionServices
      .map(sessions => sessions.find(sessionId))
      .find(found => found?.deviceId === deviceId);
    return {
      isKeepingUp: session?.isKeepingUp ?? true,
      speed: session?.run?.speed ?? null,
      problem: session?.problem ?? null,
    };
  }

  async #describe(play) {
    const { itemId, plan } = play;
    const { method, quality } = plan;
    const names = await this.repository.namesOf(play);
    return (
      names && { ...names, itemId, method, quality, ...this.#statusOf(play) }
    );
  }
}
