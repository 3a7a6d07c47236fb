import { Dependencies, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { CLOCK_SLACK_MS, PHONE_TIME } from '../../../contract/progressRules';
import { Clock, msBetween } from '../core/clock';
import { Log } from '../core/log';
import { JobsService } from '../jobs/jobs.service';
import { ClockRepository } from './clock.repository';
import { AGREEMENT_MS, shiftMsOf, SPAN_GAP_MS } from './clockSpans';

const isConfirmedBy = (request, now) =>
  Boolean(request.viewer) &&
  msBetween(Number(request.get(PHONE_TIME)), now) < AGREEMENT_MS;

/** From here on, a date is in the future by every clock that agrees with `now`. */
const futureOf = now => new Date(now.getTime() + AGREEMENT_MS);

/**
 * Notes when the server runs, and corrects what was dated while its clock was
 * ahead, which would otherwise head every list. The server alone cannot tell a
 * clock that was ahead from one that is behind, so it changes nothing until a
 * paired phone's clock agrees with its own.
 */
@Injectable()
@Dependencies(ClockRepository, Clock, JobsService, Log)
export class ClockWatchInterceptor {
  #inTurn = pLimit(1);
  #checkedAt = null;
  #checkingSetBack;
  #hasRunAhead = false;

  constructor(repository, clock, jobs, log) {
    this.repository = repository;
    this.clock = clock;
    this.jobs = jobs;
    this.log = log;
  }

  onModuleInit() {
    this.jobs.define('checkClock', () => this.#check(), { isHourly: true });
    return this.#check();
  }

  onModuleDestroy() {
    return this.#inTurn(() => {});
  }

  /** A request waits for the check only if the clock has been set back. */
  async intercept(context, handler) {
    const request = context.switchToHttp().getRequest();
    const now = this.clock.now();
    if (now < this.#checkedAt) {
      this.#checkingSetBack = this.#check();
    } else if (now - this.#checkedAt > CLOCK_SLACK_MS) {
      this.#check();
    }
    await this.#checkingSetBack;
    if (this.#hasRunAhead && isConfirmedBy(request, now)) {
      await this.#tryInTurn(() => this.#correctDates(now));
    }
    return handler.handle();
  }

  #tryInTurn(work) {
    return this.#inTurn(work).catch(err =>
      this.log.warn({ err }, "Could not check the server's clock"),
    );
  }

  #check() {
    const now = this.clock.now();
    this.#checkedAt = now;
    return this.#tryInTurn(() => this.#note(now));
  }

  async #note(now) {
    const before = await this.repository.lastSpanBy(now);
    const ahead = await this.repository.spansFrom(futureOf(now));
    this.#hasRunAhead = ahead !== null;
    // Dates in the future will be moved to the end of `before`, so that end must not move yet.
    if (!ahead) {
      const goesOn = before && now - before.endedAt <= SPAN_GAP_MS;
      await this.repository.saveSpan(goesOn ? before.startedAt : now, now);
    }
  }

  async #correctDates(now) {
    const from = futureOf(now);
    const ahead = await this.repository.spansFrom(from);
    if (ahead) {
      const before = await this.repository.lastSpanBy(now);
      const earliest = before?.endedAt;
      const lastRightAt = await this.repository.lastActAt(earliest, now);
      const shiftMs = shiftMsOf(ahead, lastRightAt ?? now, now);
      const move = { from, shiftMs, earliest, latest: now };
      await this.repository.moveDatesBack(move);
      this.log.info(move, 'Corrected the dates of a clock that was ahead');
    }
    await this.#note(now);
  }
}
