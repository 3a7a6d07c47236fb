import {
  BadRequestException,
  ConflictException,
  Dependencies,
  Injectable,
} from '@nestjs/common';
import sortBy from 'lodash/sortBy';
import zipObject from 'lodash/zipObject';
import { requireSeenProfile, requireUntied } from '../access/ties';
import { ProfilesService } from '../profiles/profiles.service';
import { ImportsRepository } from './imports.repository';

/** Gives each account of an import the profile that the owner chose for it. */
@Injectable()
@Dependencies(ImportsRepository, ProfilesService)
export class ImportAccountsService {
  constructor(repository, profiles) {
    this.repository = repository;
    this.profiles = profiles;
  }

  async map(viewer, { id, accounts }, { profiles = {}, newProfiles = {} }) {
    const named = [...Object.keys(profiles), ...Object.keys(newProfiles)];
    const currentProfileOf = new Map(
      accounts.map(each => [each.id, each.profileId]),
    );
    const unknown = named.find(key => !currentProfileOf.has(key));
    if (unknown !== undefined) {
      throw new BadRequestException(
        `This import has no account with the id "${unknown}".`,
      );
    }
    for (const [accountId, profileId] of Object.entries(profiles)) {
      if (profileId !== currentProfileOf.get(accountId)) {
        requireSeenProfile(viewer, profileId);
        await this.profiles.require(profileId);
      }
    }
    for (const [accountId, { name }] of Object.entries(newProfiles)) {
      requireUntied(viewer);
      await this.#refuseRepeat(currentProfileOf.get(accountId), name);
    }
    const made = await this.#make(viewer, newProfiles);
    await this.repository.mapAccounts(id, { ...profiles, ...made });
  }

  /** A second tap, or a retry after a lost answer, must not make a second profile. */
  async #refuseRepeat(currentProfileId, name) {
    const current =
      currentProfileId && (await this.profiles.require(currentProfileId));
    if (current?.name === name) {
      throw new ConflictException(
        `The profile "${name}" has already been made. Choose it, or give the new one another name.`,
      );
    }
  }

  /** Resolves to the id of each account's new profile. */
  async #make(viewer, newProfiles) {
    // On a new server, the first profile to be made is the owner's.
    const accountIds = sortBy(
      Object.keys(newProfiles),
      id => !newProfiles[id].isOwner,
    );
    const made = await this.profiles.createAll(
      viewer,
      accountIds.map(id => newProfiles[id]),
    );
    return zipObject(
      accountIds,
      made.map(profile => profile.id),
    );
  }
}
