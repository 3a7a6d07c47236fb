import { setTimeout as sleep } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import union from 'lodash/union';
import pLimit from 'p-limit';
import { Clock, msBetween } from '../core/clock';
import { Config } from '../core/config';
import { Log } from '../core/log';
import { SourceError } from '../fetching/sourceError';
import { repeatEvery } from '../core/repeatEvery';
import { requireAddress } from './sealing/sealedAddresses.service';
import { SubscriptionsRepository } from './subscriptions.repository';
import { SubscriptionTypesService } from './subscriptionTypes.service';

const LOOK_EVERY_MS = 60_000;
const RETRY_AFTER_MS = 30 * 60_000;
const REFRESHES_AT_ONCE = 3;
const UNEXPECTED =
  'Something went wrong on the server. Its log has the details.';

/** Reads subscriptions again, when they are due and when the owner asks. */
@Injectable()
@Dependencies(
  SubscriptionsRepository,
  SubscriptionTypesService,
  Config,
  Clock,
  Log,
)
export class RefresherService {
  #runById = new Map();
  #queue = pLimit(REFRESHES_AT_ONCE);
  #queuedIds = new Set();
  #isStopping = false;
  #stopLooking;

  constructor(repository, types, config, clock, log) {
    this.repository = repository;
    this.types = types;
    this.waitForRestMs = config.guideWaitMs;
    this.clock = clock;
    this.log = log;
  }

  onApplicationBootstrap() {
    this.#stopLooking = repeatEvery(
      LOOK_EVERY_MS,
      () => this.refreshDue(),
      err => this.log.warn({ err }, 'Refreshing subscriptions failed'),
    );
  }

  async onModuleDestroy() {
    this.#isStopping = true;
    const running = [...this.#runById.keys()];
    await Promise.all([
      this.#stopLooking?.(),
      ...running.map(id => this.cancel(id)),
    ]);
  }

  isRefreshing(id) {
    return this.#runById.has(id);
  }

  async refreshDue() {
    const due = (await this.repository.all()).filter(each => this.#isDue(each));
    await this.refreshSoon(due.map(({ id }) => id));
  }

  /** Refreshes each in its turn. It never rejects, so nobody has to wait for it. */
  async refreshSoon(ids) {
    const unqueued = ids.filter(id => !this.#queuedIds.has(id));
    unqueued.forEach(id => this.#queuedIds.add(id));
    await this.#queue
      .map(unqueued, async id => {
        this.#queuedIds.delete(id);
        if (!this.#isStopping) {
          await this.refresh(id);
        }
      })
      .catch(err => this.log.warn({ err }, 'A refresh could not be noted'));
  }

  /** A failure is noted on the subscription, whose items stay as they were. */
  async refresh(id) {
    await (this.#runById.get(id)?.answered ??
      this.#run(id, signal => this.#readAgain(id, signal)));
  }

  /** Stores a reading that has been made already, and throws where that fails. */
  store(subscription, reading) {
    return this.#runInstead(subscription.id, signal =>
      this.#save(subscription, reading, signal),
    );
  }

  /** Runs `work` with no refresh of the subscription beside it. */
  async whileHeld(id, work) {
    const wasRefreshing = this.isRefreshing(id);
    await this.#runInstead(id, work);
    if (wasRefreshing) {
      this.refreshSoon([id]);
    }
  }

  async cancel(id) {
    const run = this.#runById.get(id);
    run?.controller.abort();
    await run?.ended;
  }

  async #runInstead(id, work) {
    while (this.isRefreshing(id)) {
      await this.cancel(id);
    }
    await this.#run(id, work);
  }

  #isDue({ type, checkedAt, error }) {
    const { refreshEveryMs } = this.types.get(type);
    const waitMs = error
      ? Math.min(RETRY_AFTER_MS, refreshEveryMs)
      : refreshEveryMs;
    return (
      checkedAt === null || msBetween(this.clock.now(), checkedAt) >= waitMs
    );
  }

  /** Waits for the work, and then a little while for any `{ rest }` that it gives. */
  #run(id, work) {
    const controller = new AbortController();
    const { signal } = controller;
    const working = work(signal);
    const ended = working
      .then(done => this.#finish(id, done?.rest, signal))
      .finally(() => this.#runById.delete(id));
    const answered = Promise.race([
      ended,
      working.then(() => sleep(this.waitForRestMs, null, { ref: false })),
    ]);
    this.#runById.set(id, {
      controller,
      answered: answered.catch(() => {}),
      ended: ended.catch(() => {}),
    });
    return answered;
  }

  async #readAgain(id, signal) {
    const subscription = await this.repository.find(id);
    if (!subscription) {
      return;
    }
    try {
      requireAddress(subscription);
      const reading = await this.types
        .get(subscription.type)
        .read(subscription, { signal });
      if (!(await this.#isImportedTwice(subscription, reading))) {
        return await this.#save(subscription, reading, signal);
      }
      await this.repository.discard(id);
    } catch (error) {
      if (!signal.aborted) {
        await this.#noteFailure(id, error);
      }
    }
  }

  /** An imported address can turn out to lead to a source that is here already. */
  async #isImportedTwice({ id, type, refreshedAt }, reading) {
    const twin =
      refreshedAt === null &&
      (await this.repository.findKnownAs(type, reading.identities ?? []));
    return Boolean(twin) && twin.id !== id;
  }

  async #save(stored, reading, signal) {
    const title = (!stored.isNamedByOwner && reading?.title) || stored.title;
    const identities = union(stored.identities, reading?.identities);
    const subscription = { ...stored, title, identities };
    const { state = stored.state, rest } =
      (await reading?.save(subscription, signal)) ?? {};
    await this.repository.noteRefresh(
      { ...subscription, state },
      this.clock.now(),
    );
    return { rest };
  }

  async #finish(id, rest, signal) {
    const warning = await rest;
    if (warning && !signal.aborted) {
      await this.repository.noteFailure(id, warning, this.clock.now());
    }
  }

  #noteFailure(id, err) {
    const isExpected = err instanceof SourceError;
    if (!isExpected) {
      this.log.error({ err, subscriptionId: id }, 'A refresh failed');
    }
    return this.repository.noteFailure(
      id,
      isExpected ? err.message : UNEXPECTED,
      this.clock.now(),
    );
  }
}
