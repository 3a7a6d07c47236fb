import { Dependencies, Injectable } from '@nestjs/common';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Clock } from '../core/clock';
import { TooManyTriesException } from '../http/tooManyTries';
import { AccessRepository } from './access.repository';
import { isRunning } from './invitationRules';

// Everyone outside shares one allowance, since addresses are cheap there.
const allowanceOf = caller => (caller.isAtHome ? caller.address : 'away');

/** Limits the guesses at ten-minute pairing codes, from phones and from the relay. */
@Injectable()
@Dependencies(AccessRepository, Clock)
export class CodeGuessesService {
  #guesses = new RateLimiterMemory({ points: 10, duration: 5 * 60 });

  constructor(repository, clock) {
    this.repository = repository;
    this.clock = clock;
  }

  /** Call it before judging the guess, so that parallel guesses gain nothing. */
  count(caller) {
    return this.#guesses.consume(allowanceOf(caller)).catch(refusal => {
      throw new TooManyTriesException('codes', refusal.msBeforeNext);
    });
  }

  /** Takes back the count of a guess that was right. */
  forgive(caller) {
    return this.#guesses.reward(allowanceOf(caller));
  }

  /** The digests of the open codes. The relay tests a code against them, so it counts as a guess. */
  async digestsForRelay(limit) {
    const codes = await this.repository.unusedTenMinuteCodes();
    const open = codes.filter(code => isRunning(code, this.clock.now()));
    if (open.length > 0) {
      await this.count({ isAtHome: false });
    }
    return open.slice(0, limit).map(code => code.codeHash);
  }
}
