import { EventEmitter } from 'node:events';
import os from 'node:os';
import { Dependencies, Injectable } from '@nestjs/common';
import { proofText } from '../../../contract/pairing';
import { version } from '../../package.json';
import { Clock } from '../core/clock';
import { Config } from '../core/config';
import { Keys } from '../core/keys';
import { reachableHosts } from '../discovery/homeNetwork';
import { IdentityRepository } from './identity.repository';

/** Who this server is: its id, name, edition and key. */
@Injectable()
@Dependencies(IdentityRepository, Keys, Clock, Config)
export class IdentityService {
  /** Emits 'changed' after the owner has changed a setting. */
  events = new EventEmitter();

  constructor(repository, keys, clock, config) {
    this.repository = repository;
    this.keys = keys;
    this.clock = clock;
    this.config = config;
  }

  async onModuleInit() {
    await this.repository.createOnce(os.hostname().split('.')[0]);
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
      remoteId: null,
      remoteUrl: null,
    };
  }

  async prove(nonce) {
    const { id } = await this.repository.read();
    return { serverId: id, signature: this.keys.sign(proofText(nonce)) };
  }

  async change(changes) {
    await this.repository.update(changes);
    this.events.emit('changed');
    return this.describeToPaired();
  }
}
