import crypto from 'node:crypto';
import {
  Dependencies,
  ForbiddenException,
  Injectable,
  NotFoundException,
} from '@nestjs/common';
import dayjs from 'dayjs';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { CODE_LENGTH } from '../../../contract/pairing';
import { digestOf, newToken } from '../access/secrets';
import { Clock } from '../core/clock';
import { Config } from '../core/config';
import { TooManyTriesException } from '../http/tooManyTries';
import { IdentityService } from '../identity/identity.service';
import { RelayRequests } from '../remote/relayRequests';
import { PairingRepository } from './pairing.repository';

const INVITATION_MINUTES = 10;
const WRONG_CODES = { points: 10, duration: 5 * 60 };
// Everyone outside shares one allowance, since addresses are cheap there.
const AWAY = 'away';
// Without 0, 1, I, L and O, which people mistake for each other.
const CODE_ALPHABET = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

const randomCode = () =>
  Array.from(
    { length: CODE_LENGTH },
    () => CODE_ALPHABET[crypto.randomInt(CODE_ALPHABET.length)],
  ).join('');

@Injectable()
@Dependencies(PairingRepository, IdentityService, Config, Clock, RelayRequests)
export class PairingService {
  #tapOpenUntil = null;
  #wrongCodes = new RateLimiterMemory(WRONG_CODES);

  constructor(repository, identity, config, clock, relayRequests) {
    this.repository = repository;
    this.identity = identity;
    this.config = config;
    this.clock = clock;
    this.relayRequests = relayRequests;
  }

  onModuleInit() {
    this.relayRequests.findCodesWith(limit => this.#spendRelayGuess(limit));
  }

  async onApplicationBootstrap() {
    if (!(await this.repository.hasEverPaired())) {
      this.allowOneTap();
    }
  }

  /** Lets one phone at home pair with no code, within the next ten minutes. */
  allowOneTap() {
    this.#tapOpenUntil = this.#invitationEnd();
    return { expiresAt: this.#tapOpenUntil };
  }

  async createCode() {
    const code = randomCode();
    const expiresAt = this.#invitationEnd();
    await this.repository.addCode(digestOf(code), {
      now: this.clock.now(),
      expiresAt,
    });
    return { code, expiresAt };
  }

  async pair(caller, { deviceName, code }) {
    if (caller.origin && !this.config.trustedOrigins.includes(caller.origin)) {
      throw new ForbiddenException('A web page cannot pair with this server.');
    }
    if (code) {
      await this.#takeCode(caller, code);
    } else if (!caller.isAtHome || !(this.clock.now() < this.#tapOpenUntil)) {
      throw new ForbiddenException(
        "This server needs a pairing code. Get one from its console or the owner's phone.",
      );
    }
    this.#tapOpenUntil = null;

    const token = newToken();
    await this.repository.addDevice(deviceName, digestOf(token));
    const server = await this.identity.describeToPaired();
    return { token, server, reachedAt: caller.reachedAt };
  }

  async listDevices(currentDeviceId) {
    const devices = await this.repository.listDevices();
    return devices.map(device => ({
      ...device,
      isCurrent: device.id === currentDeviceId,
    }));
  }

  async signOut(deviceId) {
    if (!(await this.repository.removeDevice(deviceId))) {
      throw new NotFoundException('That device is already signed out.');
    }
  }

  #invitationEnd() {
    return dayjs(this.clock.now()).add(INVITATION_MINUTES, 'minute').toDate();
  }

  // A try is counted before it is judged, so that parallel guesses gain nothing.
  #countTry(key) {
    return this.#wrongCodes.consume(key).catch(({ msBeforeNext }) => {
      throw new TooManyTriesException('codes', msBeforeNext);
    });
  }

  // Asking the relay whose a code is tests that code, so it costs a try too.
  async #spendRelayGuess(limit) {
    const digests = await this.repository.newestCodeHashes(
      this.clock.now(),
      limit,
    );
    if (digests.length > 0) {
      await this.#countTry(AWAY);
    }
    return digests;
  }

  async #takeCode(caller, code) {
    const key = caller.isAtHome ? caller.address : AWAY;
    await this.#countTry(key);
    if (!(await this.repository.takeCode(digestOf(code), this.clock.now()))) {
      throw new ForbiddenException(
        'That code is wrong, used or too old. Ask for a new one.',
      );
    }
    await this.#wrongCodes.reward(key);
  }
}
