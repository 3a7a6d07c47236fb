import { Dependencies, ForbiddenException, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { Clock } from '../core/clock';
import { TooManyTriesException } from '../http/tooManyTries';
import { lockoutEnd, pinMatches } from './pins';
import { ProfilesRepository } from './profiles.repository';
import { describeProfile, ProfilesService } from './profiles.service';

/** Opens and closes profiles on devices. */
@Injectable()
@Dependencies(ProfilesService, ProfilesRepository, Clock)
export class SessionsService {
  // Each guess sees the count left by the last, so parallel ones gain nothing.
  #oneAtATime = pLimit(1);

  constructor(profiles, repository, clock) {
    this.profiles = profiles;
    this.repository = repository;
    this.clock = clock;
  }

  open(deviceId, profileId, pin) {
    return this.#oneAtATime(async () => {
      const profile = await this.profiles.require(profileId);
      if (profile.pinHash) {
        await this.#checkPin(profile, pin);
      }
      await this.repository.setOpenProfile(deviceId, profileId);
      return describeProfile(profile);
    });
  }

  async close(deviceId) {
    await this.repository.setOpenProfile(deviceId, null);
  }

  async #checkPin({ id, pinHash, pinFailures, pinLockedUntil }, pin) {
    const now = this.clock.now();
    if (pinLockedUntil > now) {
      throw new TooManyTriesException('PINs', pinLockedUntil - now);
    }
    if (!pin) {
      throw new ForbiddenException('This profile needs its PIN.');
    }
    const failures = (await pinMatches(pin, pinHash)) ? 0 : pinFailures + 1;
    await this.repository.setPinFailures(
      id,
      failures,
      lockoutEnd(failures, now),
    );
    if (failures > 0) {
      throw new ForbiddenException('That PIN is not right. Try again.');
    }
  }
}
