import { setTimeout as sleep } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { Clock } from '../../core/clock';
import { Config } from '../../core/config';
import { Log } from '../../core/log';
import { Fetcher } from '../../fetching/fetcher';
import { SourceError } from '../../fetching/sourceError';
import { targetOf } from '../../fetching/targets';
import { SubscriptionsRepository } from '../../subscriptions/subscriptions.repository';
import { GuideMatcher } from './guideMatcher';
import { GuidesRepository } from './guides.repository';
import { openGuide } from './openGuide';
import { programmesIn } from './programmesIn';

const WAIT_MS = 10_000;
const FOREIGN_KEY_VIOLATION = '23503';
const STILL_LOADING =
  'The channels are ready, and their guide is still loading.';

const guideFailure = cause => `The guide can't be used. ${cause}`;

/** Loads playlists' guides, one at a time, and never holds one in memory. */
@Injectable()
@Dependencies(
  GuidesRepository,
  SubscriptionsRepository,
  Fetcher,
  Config,
  Clock,
  Log,
)
export class GuideLoader {
  #oneAtATime = pLimit(1);
  #stopperById = new Map();

  constructor(repository, subscriptions, fetcher, config, clock, log) {
    this.repository = repository;
    this.subscriptions = subscriptions;
    this.fetcher = fetcher;
    this.waitMs = config.guideWaitMs ?? WAIT_MS;
    this.clock = clock;
    this.log = log;
  }

  // A power cut or a restored backup leaves no guides.
  async onModuleInit() {
    await this.repository.markUnguidedAsDue();
  }

  onModuleDestroy() {
    this.#stopperById.forEach(stopper => stopper.abort());
    return this.#oneAtATime(() => {});
  }

  /** Throws unless a target begins as a guide does. */
  async check(target, signal) {
    const guide = await openGuide(this.fetcher, target, signal).catch(error => {
      throw error instanceof SourceError
        ? new SourceError(guideFailure(error.message))
        : error;
    });
    guide.close();
  }

  /**
   * Resolves to a warning for the owner, or null. A large guide carries on after
   * that, and notes on its subscription how it ended.
   */
  async load(subscription, url, refreshStopped) {
    const { id } = subscription;
    this.#stopperById.get(id)?.abort();
    this.#stopperById.set(id, new AbortController());
    const signal = AbortSignal.any([
      refreshStopped,
      this.#stopperById.get(id).signal,
    ]);
    const loading = this.#oneAtATime(() =>
      this.#replace(id, targetOf(subscription, url), signal),
    ).then(
      () => null,
      error => this.#explain(error, signal),
    );
    const warning = await Promise.race([
      loading,
      sleep(this.waitMs, STILL_LOADING, { ref: false }),
    ]);
    if (warning === STILL_LOADING) {
      loading
        .then(
          late =>
            signal.aborted ||
            this.subscriptions.noteFailure(id, late, this.clock.now()),
        )
        .catch(err =>
          this.log.warn({ err }, "A guide's outcome was not noted"),
        );
    }
    return warning;
  }

  async #replace(subscriptionId, target, signal) {
    signal.throwIfAborted();
    const matcher = new GuideMatcher(
      await this.repository.channelsOf(subscriptionId),
    );
    const guideId = await this.repository.begin(subscriptionId);
    const nowMs = this.clock.now().getTime();
    const { pieces } = await openGuide(this.fetcher, target, signal);
    for await (const batch of programmesIn(pieces, matcher, nowMs)) {
      signal.throwIfAborted();
      await this.repository.add(guideId, batch);
    }
    const links = matcher.links();
    if (links.length === 0) {
      throw new SourceError(
        'It has no current programmes for any of these channels.',
      );
    }
    await this.repository.publish(subscriptionId, guideId, links);
  }

  #explain(err, signal) {
    if (err instanceof SourceError) {
      return guideFailure(err.message);
    }
    const wasUnsubscribed = err.code === FOREIGN_KEY_VIOLATION;
    if (!signal.aborted && !wasUnsubscribed) {
      this.log.error({ err }, 'Loading a guide failed');
    }
    return guideFailure("The server's log has the details.");
  }
}
