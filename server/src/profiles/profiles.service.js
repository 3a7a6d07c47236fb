import {
  BadRequestException,
  ConflictException,
  Dependencies,
  Injectable,
  NotFoundException,
} from '@nestjs/common';
import pLimit from 'p-limit';
import { AVATARS } from '../../../contract/avatars';
import { NO_LIMITS } from '../../../contract/profiles';
import { requireOwner } from '../access/access.service';
import { shortHash } from '../core/shortHash';
import { hashPin, lockIdOf } from './pins';
import { ProfilesRepository } from './profiles.repository';

const MAX_PROFILES = 100;

/** What a phone needs to know of a PIN to check it with no server. */
export const describeLock = ({ pinHash, pinLockedUntil }) => ({
  lockId: pinHash && lockIdOf(pinHash),
  lockedUntil: pinHash && pinLockedUntil,
});

/** Any device may list the profiles, so their picks name no title, not even by its id. */
const describePicks = picks =>
  Object.fromEntries(
    picks.map(({ itemId, ...pick }) => [shortHash(itemId), pick]),
  );

export const describeProfile = profile => ({
  id: profile.id,
  name: profile.name,
  avatar: profile.avatar,
  hasPin: profile.pinHash !== null,
  ...describeLock(profile),
  isOwner: profile.isOwner,
  ageLimit: profile.ageLimit,
  allowUnrated: profile.allowUnrated,
  sourceIds: profile.sourceIds,
  picks: describePicks(profile.picks),
});

async function withChanges(profile, { pin, ...changes }) {
  const changed = { ...profile, ...changes };
  if (pin !== undefined) {
    changed.pinHash = pin && (await hashPin(pin));
  }
  if (changed.isOwner && !changed.pinHash) {
    throw new BadRequestException("An owner's profile needs a PIN.");
  }
  const hasLimits =
    changed.ageLimit !== null ||
    changed.sourceIds ||
    changed.newPicks?.length > 0;
  if (changed.isOwner && hasLimits) {
    throw new BadRequestException("An owner's profile cannot have limits.");
  }
  return changed.isOwner ? { ...changed, clearsPicks: true } : changed;
}

/** `count` is the number of profiles that come before it. */
async function newProfile(viewer, fields, count) {
  if (count > 0) {
    requireOwner(viewer);
  }
  if (count >= MAX_PROFILES) {
    throw new ConflictException(
      `A server holds up to ${MAX_PROFILES} profiles.`,
    );
  }
  const blank = { ...NO_LIMITS, avatar: AVATARS[count % AVATARS.length] };
  const isOwner = count === 0 || Boolean(fields.isOwner);
  return withChanges(blank, { ...fields, isOwner });
}

@Injectable()
@Dependencies(ProfilesRepository)
export class ProfilesService {
  // Two racing calls must not both be first, or each remove one of two owners.
  #oneAtATime = pLimit(1);

  constructor(repository) {
    this.repository = repository;
  }

  async list() {
    const profiles = await this.repository.list();
    return profiles.map(describeProfile);
  }

  async require(id) {
    const profile = await this.repository.find(id);
    if (!profile) {
      throw new NotFoundException('That profile no longer exists.');
    }
    return profile;
  }

  async create(viewer, fields) {
    const [profile] = await this.createAll(viewer, [fields]);
    return profile;
  }

  /** Any device may make the first profile, which is the owner's. If one is refused, none is made. */
  createAll(viewer, fieldsOfEach) {
    return this.#oneAtATime(async () => {
      const { length: count } = await this.repository.list();
      const profiles = await Promise.all(
        fieldsOfEach.map((fields, n) => newProfile(viewer, fields, count + n)),
      );
      const made = [];
      for (const profile of profiles) {
        made.push(describeProfile(await this.repository.add(profile)));
      }
      return made;
    });
  }

  /** A new PIN ends a lockout, and closes the profile on every other device. */
  change(id, changes, fromDeviceId = null) {
    return this.#oneAtATime(async () => {
      const profile = await this.require(id);
      if (changes.isOwner === false) {
        await this.#requireAnotherOwner(id);
      }
      const saved = await this.repository.save(
        await withChanges(profile, changes),
      );
      if (changes.pin) {
        await this.repository.setPinFailures(id, 0, null);
        await this.repository.closeOnOtherDevices(id, fromDeviceId);
      }
      return describeProfile(saved);
    });
  }

  remove(id) {
    return this.#oneAtATime(async () => {
      await this.require(id);
      await this.#requireAnotherOwner(id);
      await this.repository.remove(id);
    });
  }

  async #requireAnotherOwner(id) {
    const profiles = await this.repository.list();
    if (!profiles.some(other => other.isOwner && other.id !== id)) {
      throw new ConflictException(
        'The household needs an owner. Make another profile an owner first.',
      );
    }
  }
}
