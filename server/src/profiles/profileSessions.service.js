import { Dependencies, ForbiddenException, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { isLockoutRunning } from '../../../contract/lockouts';
import {
  needsOwnersPinToOpen,
  OWNERS_PIN_NEEDED,
} from '../../../contract/profileLimits';
import { LimitsStampInterceptor } from '../access/limitsStamp.interceptor';
import { Clock } from '../core/clock';
import { TooManyTriesException } from '../http/tooManyTries';
import { lockIdOf, lockoutEnd, pinMatches } from './pins';
import { ProfilesRepository } from './profiles.repository';
import {
  describeLock,
  describeProfile,
  ProfilesService,
} from './profiles.service';

async function findByPin(profiles, pin) {
  for (const profile of profiles) {
    if (await pinMatches(pin, profile.pinHash)) {
      return profile;
    }
  }
  return null;
}

/** Opens and closes profiles on devices, and checks every PIN. */
@Injectable()
@Dependencies(
  ProfilesService,
  ProfilesRepository,
  Clock,
  LimitsStampInterceptor,
)
export class ProfileSessionsService {
  // Each guess sees the count left by the last, so parallel ones gain nothing.
  #oneAtATime = pLimit(1);

  constructor(profiles, repository, clock, limitsStamp) {
    this.profiles = profiles;
    this.repository = repository;
    this.clock = clock;
    this.limitsStamp = limitsStamp;
  }

  open(deviceId, profileId, pin) {
    return this.#oneAtATime(async () => {
      const profile = await this.profiles.require(profileId);
      const described = describeProfile(profile);
      const last = await this.repository.lastOpenOn(deviceId);
      if (profile.pinHash) {
        await this.#checkPin([profile], pin, 'This profile needs its PIN.');
      } else if (
        needsOwnersPinToOpen(described, last && describeProfile(last))
      ) {
        await this.#checkOwnersPin(pin);
      }
      await this.repository.setOpenProfile(deviceId, profileId);
      return described;
    });
  }

  async close(deviceId) {
    await this.repository.setOpenProfile(deviceId, null);
  }

  /** It names no owner, since a device may be tied to other profiles. */
  async describeLocks(deviceId) {
    const [owners, openedProfileIds] = await Promise.all([
      this.repository.owners(),
      this.repository.idsOpenedOn(deviceId),
    ]);
    return { ownerLocks: owners.map(describeLock), openedProfileIds };
  }

  /** For what a phone guards itself: Sign out, and leaving a limited profile that it opened offline. */
  async checkOwnersPin(pin) {
    const owner = await this.#oneAtATime(() => this.#checkOwnersPin(pin));
    return { lockId: lockIdOf(owner.pinHash) };
  }

  async #checkOwnersPin(pin) {
    return this.#checkPin(await this.repository.owners(), pin, {
      message:
        "A profile with limits was last open on this device, so this needs an owner's PIN.",
      code: OWNERS_PIN_NEEDED,
    });
  }

  /** The one of `profiles` whose PIN it is. A wrong one counts against each that it was tried on. */
  async #checkPin(profiles, pin, refusalWithoutPin) {
    const now = this.clock.now();
    const tried = profiles.filter(
      profile => !isLockoutRunning(profile.pinLockedUntil - now),
    );
    if (profiles.length > 0 && tried.length === 0) {
      const waitsMs = profiles.map(profile => profile.pinLockedUntil - now);
      throw new TooManyTriesException('PINs', Math.min(...waitsMs));
    }
    if (!pin) {
      throw new ForbiddenException(refusalWithoutPin);
    }
    const found = await findByPin(tried, pin);
    for (const { id, pinFailures } of tried) {
      const failures = found ? 0 : pinFailures + 1;
      await this.repository.setPinFailures(
        id,
        failures,
        lockoutEnd(failures, now),
      );
    }
    if (!found) {
      this.limitsStamp.renew();
      throw new ForbiddenException('That PIN is not right. Try again.');
    }
    return found;
  }
}
