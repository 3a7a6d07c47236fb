import crypto from 'node:crypto';
import {
  Dependencies,
  Injectable,
  UnprocessableEntityException,
} from '@nestjs/common';
import axios from 'axios';
import pLimit from 'p-limit';
import { proofText } from '../../../contract/pairing';
import { RELAY_ADDRESS_RULE } from '../../../contract/server';
import { remoteIdOf } from '../../../relay/protocol';
import { Config } from '../core/config';
import { Keys } from '../core/keys';
import { Log } from '../core/log';
import { isHomeHost } from '../http/homeNetwork';
import { RelayLink } from './relayLink';
import { RelayRequestsService } from './relayRequests.service';
import { RemoteRepository } from './remote.repository';

const TEST_CALL_DEADLINE_MS = 12_000;
const TEST_CALL = { maxContentLength: 4096, maxRedirects: 0, proxy: false };

function refuse(problem) {
  throw new UnprocessableEntityException(problem);
}

/** Judges by the address alone, so that nothing is ever sent in the clear. */
function requireSafeAddress(relayUrl) {
  const url = URL.parse(relayUrl) ?? refuse(RELAY_ADDRESS_RULE);
  if (url.protocol !== 'https:' && !isHomeHost(url.hostname)) {
    refuse(
      'A relay on the internet must use HTTPS. Enter an address that starts with https://.',
    );
  }
}

/** Whether this server can be reached through a relay, and through which. */
@Injectable()
@Dependencies(RemoteRepository, RelayRequestsService, Keys, Config, Log)
export class RemoteService {
  #link = null;
  #inTurn = pLimit(1);

  constructor(repository, requests, keys, config, log) {
    this.repository = repository;
    this.requests = requests;
    this.keys = keys;
    this.config = config;
    this.log = log;
    this.remoteId = remoteIdOf(keys.publicKey);
  }

  async onApplicationBootstrap() {
    const { remoteAccess, relayUrl } = await this.repository.read();
    if (remoteAccess) {
      this.#link = this.#linkTo(relayUrl);
      // Not waited for: the server starts whether or not the relay is there.
      this.#link.connect();
    }
  }

  onModuleDestroy() {
    return this.#inTurn(() => this.#link?.close());
  }

  async describe() {
    const { remoteAccess, relayUrl } = await this.repository.read();
    return {
      remoteAccess,
      relayUrl,
      relayProblem: this.#link?.problem ?? null,
      // The relay must list this before remote access can be turned on.
      ownRemoteId: this.remoteId,
      remoteId: remoteAccess ? this.remoteId : null,
      remoteUrl: remoteAccess ? this.#remoteUrlAt(relayUrl) : null,
    };
  }

  /** Takes either of `{ remoteAccess, relayUrl }`. A refusal changes nothing. */
  change(changes) {
    return this.#inTurn(async () => {
      const settings = { ...(await this.repository.read()), ...changes };
      if (settings.relayUrl) {
        requireSafeAddress(settings.relayUrl);
      }
      if (settings.remoteAccess) {
        await this.#turnOn(settings);
      } else {
        await this.repository.save(settings);
        this.#use(null);
      }
    });
  }

  async #turnOn(settings) {
    const link = this.#linkTo(
      settings.relayUrl ??
        refuse("Remote access needs a relay. Enter your relay's address."),
    );
    try {
      await this.#testWholePath(link);
      await this.repository.save(settings);
      this.#use(link);
    } finally {
      if (link !== this.#link) {
        link.close();
      }
    }
  }

  /** Calls this server as a phone that is away would. */
  async #testWholePath(link) {
    await link.connect();
    if (link.problem) {
      refuse(link.problem);
    }
    const nonce = crypto.randomUUID();
    const signal = AbortSignal.timeout(TEST_CALL_DEADLINE_MS);
    const url = `${this.#remoteUrlAt(link.relayUrl)}server/proof`;
    const answer = await axios
      .post(url, { nonce }, { ...TEST_CALL, signal })
      .catch(() => null);
    if (answer?.data?.signature !== this.keys.sign(proofText(nonce))) {
      refuse(
        "The server reached the relay, but a test call through it didn't come back. Check that its proxy passes on every path.",
      );
    }
  }

  #linkTo(relayUrl) {
    if (this.#link?.relayUrl === relayUrl) {
      return this.#link;
    }
    const { remoteId, requests, log } = this;
    const heartbeatMs = this.config.relayHeartbeatMs;
    return new RelayLink({ relayUrl, remoteId, requests, log, heartbeatMs });
  }

  #use(link) {
    if (link !== this.#link) {
      this.#link?.close();
      this.#link = link;
    }
  }

  #remoteUrlAt(relayUrl) {
    return `${relayUrl}/h/${this.remoteId}/`;
  }
}
