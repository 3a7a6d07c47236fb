import { BadRequestException, Dependencies, Injectable } from '@nestjs/common';
import sortBy from 'lodash/sortBy';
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
    const unknown = named.find(key => !accounts.some(each => each.id === key));
    if (unknown !== undefined) {
      throw new BadRequestException(
        `This import has no account with the id "${unknown}".`,
      );
    }
    for (const account of accounts) {
      const profileId = profiles[account.id];
      if (profileId && profileId !== account.profileId) {
        requireSeenProfile(viewer, profileId);
        await this.profiles.require(profileId);
      }
    }
    const profileIdOf = { ...profiles };
    // On a new server, the first profile to be made is the owner's.
    const ownerFirst = sortBy(
      Object.entries(newProfiles),
      ([, fields]) => !fields.isOwner,
    );
    for (const [accountId, fields] of ownerFirst) {
      requireUntied(viewer);
      profileIdOf[accountId] = (await this.profiles.create(viewer, fields)).id;
    }
    await this.repository.mapAccounts(id, profileIdOf);
  }
}
