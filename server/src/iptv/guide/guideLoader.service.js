import { aborted } from 'node:util';
import { Dependencies, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { GUIDE_REFUSED } from '../../../../contract/subscriptions';
import { Clock } from '../../core/clock';
import { Log } from '../../core/log';
import { FetcherService } from '../../fetching/fetcher.service';
import { SourceError } from '../../fetching/sourceError';
import { targetOf } from '../../fetching/targets';
import { GuideMatcher } from './guideMatcher';
import { GuidesRepository } from './guides.repository';
import { openGuide } from './openGuide';
import { programmesIn } from './programmesIn';

const FOREIGN_KEY_VIOLATION = '23503';

const guideFailure = cause => `${GUIDE_REFUSED} ${cause}`;

function requireLinks(matcher) {
  const links = matcher.links();
  if (links.length === 0) {
    throw new SourceError(
      'It has no current programmes for any of these channels.',
    );
  }
  return links;
}

/** Loads playlists' guides, one at a time, and never holds one in memory. */
@Injectable()
@Dependencies(GuidesRepository, FetcherService, Clock, Log)
export class GuideLoaderService {
  #oneAtATime = pLimit(1);

  constructor(repository, fetcher, clock, log) {
    this.repository = repository;
    this.fetcher = fetcher;
    this.clock = clock;
    this.log = log;
  }

  // A power cut or a restored backup leaves no guides.
  async onModuleInit() {
    await this.repository.markUnguidedAsDue();
  }

  /** The refreshes have been stopped by now, and their loads are ending. */
  beforeApplicationShutdown() {
    return this.#oneAtATime(() => {});
  }

  /** Throws unless a target begins as a guide does. */
  async check(target, signal) {
    const guide = await openGuide(this.fetcher, target, signal).catch(error => {
      throw error instanceof SourceError
        ? Object.assign(error, { message: guideFailure(error.message) })
        : error;
    });
    guide.close();
  }

  /** Resolves to a warning for the owner, or null. It never rejects. */
  load(subscription, url, signal) {
    const loading = this.#oneAtATime(() =>
      this.#replace(subscription.id, targetOf(subscription, url), signal),
    ).then(
      () => null,
      error => this.#explain(error, signal),
    );
    // One that is stopped must not wait for its turn behind another's guide.
    return Promise.race([loading, aborted(signal, this).then(() => null)]);
  }

  async #replace(subscriptionId, target, signal) {
    signal.throwIfAborted();
    const matcher = new GuideMatcher(
      await this.repository.channelsOf(subscriptionId),
    );
    const guideId = await this.repository.begin(subscriptionId);
    const nowMs = this.clock.now().getTime();
    const { pieces, close } = await openGuide(this.fetcher, target, signal);
    await this.repository
      .fill(subscriptionId, guideId, {
        csv: programmesIn(pieces, { guideId, matcher, nowMs }),
        findLinks: () => requireLinks(matcher),
      })
      .finally(close);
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
