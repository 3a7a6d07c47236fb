import {
  ConflictException,
  Dependencies,
  ForbiddenException,
  Injectable,
  NotFoundException,
  UnprocessableEntityException,
} from '@nestjs/common';
import pLimit from 'p-limit';
import { AWAY_CODE_LENGTH } from '../../../contract/pairing';
import { CodeGuessesService } from '../access/codeGuesses.service';
import { digestOf, newToken } from '../access/secrets';
import { Clock } from '../core/clock';
import { Config } from '../core/config';
import { IdentityService } from '../identity/identity.service';
import { ProfilesService } from '../profiles/profiles.service';
import {
  describeInvitation,
  isRunning,
  randomCode,
  termFrom,
} from '../access/invitationRules';
import { InvitationsRepository } from './invitations.repository';
import { PairingRepository } from './pairing.repository';

/**
 * Invites devices and lets them in. During a "tap window", one phone at home may pair
 * with no code. It gets the profiles of the newest ten-minute code, and uses that up.
 */
@Injectable()
@Dependencies(
  PairingRepository,
  InvitationsRepository,
  ProfilesService,
  IdentityService,
  Config,
  Clock,
  CodeGuessesService,
)
export class PairingService {
  #tapWindow = null;
  // A tap and a code that race must not both find their invitation unused.
  #oneAtATime = pLimit(1);

  constructor(
    repository,
    invitations,
    profiles,
    identity,
    config,
    clock,
    guesses,
  ) {
    this.repository = repository;
    this.invitations = invitations;
    this.profiles = profiles;
    this.identity = identity;
    this.config = config;
    this.clock = clock;
    this.guesses = guesses;
  }

  /** `{ hasEverPaired, firstArrival }` */
  describeFirstPairing() {
    return this.repository.firstPairing();
  }

  /** Lets one phone at home pair with no code, within the next ten minutes. */
  allowOneTap(invitingDeviceId) {
    this.#tapWindow = { ...termFrom(this.clock.now()), invitingDeviceId };
    return { expiresAt: this.#tapWindow.expiresAt };
  }

  isTapOpen() {
    return (
      Boolean(this.#tapWindow) && isRunning(this.#tapWindow, this.clock.now())
    );
  }

  /** A new invitation. Its `code` is given only here, since only a digest is kept. */
  async createCode(
    { profileIds, label, isForAway = false } = {},
    invitingDeviceId,
  ) {
    await this.requireProfiles(profileIds);
    const code = randomCode({ isForAway });
    const id = await this.invitations.add({
      ...termFrom(this.clock.now(), { isForAway }),
      codeHash: digestOf(code),
      label: label || null,
      isForAway,
      profileIds,
      invitingDeviceId,
    });
    return { ...(await this.findInvitation(id)), code };
  }

  async listInvitations() {
    const unused = await this.invitations.listUnused();
    return unused
      .map(invitation => describeInvitation(invitation, this.clock.now()))
      .filter(invitation => invitation.state === 'open');
  }

  async findInvitation(id) {
    const invitation = await this.invitations.find(id);
    if (!invitation) {
      throw new NotFoundException('That invitation has ended.');
    }
    return describeInvitation(invitation, this.clock.now());
  }

  tieInvitation(id, profileIds) {
    return this.#oneAtATime(async () => {
      await this.requireProfiles(profileIds);
      await this.#requireUnused(id);
      await this.invitations.tie(id, profileIds);
      return this.findInvitation(id);
    });
  }

  withdraw(id) {
    return this.#oneAtATime(async () => {
      await this.#requireUnused(id);
      await this.#withdrawWhere(invitation => invitation.id === id);
    });
  }

  withdrawAllFrom(deviceId) {
    return this.#oneAtATime(() =>
      this.#withdrawWhere(
        ({ invitingDeviceId }) => invitingDeviceId === deviceId,
      ),
    );
  }

  withdrawAll() {
    return this.#oneAtATime(() => this.#withdrawWhere(() => true));
  }

  async pair(caller, { deviceName, code }) {
    if (caller.origin && !this.config.trustedOrigins.includes(caller.origin)) {
      throw new ForbiddenException('A web page cannot pair with this server.');
    }
    const token = newToken();
    const isTied = await this.#oneAtATime(async () => {
      const invitation = await (code
        ? this.#takeCode(caller, code)
        : this.#takeTap(caller));
      await this.repository.addDevice({
        name: deviceName,
        tokenHash: digestOf(token),
        profileIds: invitation?.profileIds,
        invitationId: invitation?.id,
        isByTap: !code,
      });
      return Boolean(invitation?.profileIds);
    });
    const server = { ...(await this.identity.describeToPaired()), isTied };
    return { token, server, reachedAt: caller.reachedAt };
  }

  async requireProfiles(profileIds) {
    const knownIds = (await this.profiles.list()).map(({ id }) => id);
    if (profileIds?.some(id => !knownIds.includes(id.toLowerCase()))) {
      throw new UnprocessableEntityException(
        'One of the chosen profiles no longer exists. Choose again.',
      );
    }
  }

  async #requireUnused(id) {
    const { state, deviceName } = await this.findInvitation(id);
    if (state === 'used') {
      throw new ConflictException(
        `${deviceName} has already joined with this invitation. Change it or sign it out in the list of devices.`,
      );
    }
  }

  async #withdrawWhere(isMeant) {
    const tapParts = [this.#tapWindow, await this.#codeOf(this.#tapWindow)];
    if (tapParts.filter(Boolean).some(isMeant)) {
      this.#tapWindow = null;
    }
    const unused = await this.invitations.listUnused();
    await this.invitations.remove(unused.filter(isMeant).map(({ id }) => id));
  }

  /** The newest ten-minute code that is open, or was open when the tap window began. */
  async #codeOf(tapWindow) {
    const moments = tapWindow ? [tapWindow.createdAt, this.clock.now()] : [];
    const unused = await this.invitations.listUnused();
    return unused
      .filter(code => !code.isForAway)
      .find(code => moments.some(moment => isRunning(code, moment)));
  }

  #takeTap({ isAtHome }) {
    const tapWindow = this.#tapWindow;
    if (!isAtHome || !this.isTapOpen()) {
      throw new ForbiddenException(
        "This server needs a pairing code. Get one from its console or the owner's phone.",
      );
    }
    this.#tapWindow = null;
    return this.#codeOf(tapWindow);
  }

  async #takeCode(caller, code) {
    // A long code cannot be guessed, so strangers' tries need not lock it out.
    if (code.length === AWAY_CODE_LENGTH) {
      return this.#requireOpen(
        code,
        'That link is used, withdrawn or too old. Ask for a new one.',
      );
    }
    await this.guesses.count(caller);
    const invitation = await this.#requireOpen(
      code,
      'That code is wrong, used or too old. Ask for a new one.',
    );
    await this.guesses.forgive(caller);
    this.#tapWindow = null;
    return invitation;
  }

  async #requireOpen(code, refusal) {
    const invitation = await this.invitations.findUnused(digestOf(code));
    if (!invitation || !isRunning(invitation, this.clock.now())) {
      throw new ForbiddenException(refusal);
    }
    return invitation;
  }
}
