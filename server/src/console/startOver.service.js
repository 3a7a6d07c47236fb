import { ConflictException, Dependencies, Injectable } from '@nestjs/common';
import { Clock, msBetween } from '../core/clock';
import { IdentityService } from '../identity/identity.service';
import { PairingService } from '../pairing/pairing.service';
import { StartOverRepository } from './startOver.repository';

const FIRST_DAY_MS = 24 * 60 * 60_000;
const WORD_TO_TYPE = 'erase';

// A clock that was set back must not make an old household look new.
const isEstablished = ({ foundedAt, hasHistory }, now) =>
  hasHistory && msBetween(now, foundedAt) > FIRST_DAY_MS;

/** Takes a new server back from a stranger who came in first. */
@Injectable()
@Dependencies(StartOverRepository, PairingService, IdentityService, Clock)
export class StartOverService {
  constructor(repository, pairing, identity, clock) {
    this.repository = repository;
    this.pairing = pairing;
    this.identity = identity;
    this.clock = clock;
  }

  async vouchForFirstArrival() {
    await this.repository.forgetFirstArrival();
  }

  /** `wordToType` is null where no profile has any history to lose. */
  async terms() {
    const household = await this.repository.household();
    return {
      isPossible: !isEstablished(household, this.clock.now()),
      wordToType: household.hasHistory ? WORD_TO_TYPE : null,
    };
  }

  async startOver(typedWord) {
    const { isPossible, wordToType } = await this.terms();
    if (!isPossible) {
      throw new ConflictException(
        "This household has history, and is past its first day. Sign out the devices that you don't know, and reset the owner's PIN.",
      );
    }
    if (wordToType && typedWord !== wordToType) {
      throw new ConflictException(
        `The profiles have history. Type "${wordToType}" to delete it with them.`,
      );
    }
    await this.repository.removeDevicesAndProfiles();
    await this.pairing.withdrawAll();
    // The stranger may have chosen a relay of their own.
    await this.identity.change({ remoteAccess: false, relayUrl: null });
  }
}
