import { Dependencies, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { CLOCK_SLACK_MS } from '../../../contract/progressRules';
import { Clock } from '../core/clock';
import { Log } from '../core/log';
import { Jobs } from '../jobs/jobs';
import { ClockRepository } from './clock.repository';
import { shiftMsOf, SPAN_GAP_MS, wasAhead } from './clockSpans';

/**
 * Notes when the server runs. When the clock comes back from a time ahead, it
 * corrects what was dated then, which would otherwise head every list.
 */
@Injectable()
@Dependencies(ClockRepository, Clock, Jobs, Log)
export class ClockWatch {
  #inTurn = pLimit(1);
  #checkedAt = null;
  #correcting;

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

  /** A request waits for the check only where the clock has gone back. */
  async intercept(context, handler) {
    const sinceMs = this.clock.now() - this.#checkedAt;
    if (sinceMs < 0) {
      this.#correcting = this.#check();
    } else if (sinceMs > CLOCK_SLACK_MS) {
      this.#check();
    }
    await this.#correcting;
    return handler.handle();
  }

  #check() {
    const now = this.clock.now();
    this.#checkedAt = now;
    return this.#inTurn(() => this.#note(now)).catch(err =>
      this.log.warn({ err }, "Could not check the server's clock"),
    );
  }

  async #note(now) {
    const { before, ahead } = await this.repository.spansRound(now);
    if (ahead && !wasAhead({ before, ahead }, now)) {
      // The clock is behind, and the dates will be right again when it returns.
      return;
    }
    if (ahead) {
      await this.#correctDates({ before, ahead }, now);
    }
    const goesOn = before && now - before.endedAt <= SPAN_GAP_MS;
    await this.repository.saveSpan(goesOn ? before.startedAt : now, now);
  }

  async #correctDates({ before, ahead }, now) {
    const lastRightAt = await this.repository.lastActAt(before.endedAt, now);
    const wrongDates = {
      from: new Date(Math.max(ahead.startedAt - SPAN_GAP_MS, now)),
      until: new Date(ahead.endedAt.getTime() + SPAN_GAP_MS),
      shiftMs: shiftMsOf(ahead, lastRightAt, now),
    };
    await this.repository.moveDatesBack(wrongDates, now);
    this.log.info(wrongDates, 'Corrected the dates of a clock that was ahead');
  }
}
