import { EventEmitter } from 'node:events';
import { Dependencies, ForbiddenException, Injectable } from '@nestjs/common';
import { HttpAdapterHost } from '@nestjs/core';
import isEmpty from 'lodash/isEmpty';
import pick from 'lodash/pick';
import { proofText, wasPassedOn } from '../../../contract/pairing';
import { version } from '../../package.json';
import { Clock } from '../core/clock';
import { Config } from '../core/config';
import { Keys } from '../core/keys';
import { reachableHosts } from '../http/homeNetwork';
import { RemoteService } from '../remote/remote.service';
import { IdentityRepository } from './identity.repository';

/** Who this server is: its id, name, edition and key. */
@Injectable()
@Dependencies(
  IdentityRepository,
  Keys,
  Clock,
  Config,
  RemoteService,
  HttpAdapterHost,
)
export class IdentityService {
  /** Emits 'changed' after the owner has changed a setting. */
  events = new EventEmitter();

  constructor(repository, keys, clock, config, remote, adapterHost) {
    this.repository = repository;
    this.keys = keys;
    this.clock = clock;
    this.config = config;
    this.remote = remote;
    this.adapterHost = adapterHost;
  }

  async describeToAnyone() {
    const { id, name, edition } = await this.repository.read();
    return { id, name, edition, now: this.clock.now() };
  }

  async describeToPaired() {
    return {
      ...(await this.describeToAnyone()),
      version,
      publicKey: this.keys.publicKey,
      lanHost: reachableHosts(this.config.host)[0],
      port: this.adapterHost.httpAdapter.getHttpServer().address()?.port,
      ...(await this.remote.describe()),
    };
  }

  async prove(caller, nonce) {
    if (wasPassedOn(nonce, caller)) {
      throw new ForbiddenException('That nonce is for another address.');
    }
    const { id } = await this.repository.read();
    return { serverId: id, signature: this.keys.sign(proofText(nonce)) };
  }

  async change(changes) {
    const remoteChanges = pick(changes, 'remoteAccess', 'relayUrl');
    if (!isEmpty(remoteChanges)) {
      await this.remote.change(remoteChanges);
    }
    await this.repository.update(changes);
    this.events.emit('changed');
    return this.describeToPaired();
  }
}
