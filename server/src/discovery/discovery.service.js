import { getResponder } from '@homebridge/ciao';
import { Dependencies, Injectable } from '@nestjs/common';
import { Config } from '../core/config';
import { Log } from '../core/log';
import { IdentityService } from '../identity/identity.service';
import { isHomeAddress, isLoopback } from '../http/homeNetwork';

/** Announces the server over mDNS, so that phones at home find it. */
@Injectable()
@Dependencies(Config, IdentityService, Log)
export class DiscoveryService {
  #responder;

  constructor(config, identity, log) {
    this.config = config;
    this.identity = identity;
    this.log = log;
  }

  async advertise(port) {
    const { host } = this.config;
    if (isLoopback(host)) {
      return;
    }
    const txt = await this.#txtRecord();
    this.#responder = getResponder();
    const service = this.#responder.createService({
      // The name that people see travels in TXT, where any text is allowed.
      name: `porchlight-${txt.id.slice(0, 8)}`,
      type: 'porchlight',
      port,
      txt,
      disabledIpv6: !host.includes(':'),
      restrictedAddresses: isHomeAddress(host) ? [host] : undefined,
    });

    const warn = err => this.log.warn({ err }, 'Could not announce the server');
    service.advertise().catch(warn);
    this.identity.events.on('changed', () =>
      this.#txtRecord()
        .then(record => service.updateTxt(record))
        .catch(warn),
    );
  }

  async onApplicationShutdown() {
    await this.#responder?.shutdown();
  }

  async #txtRecord() {
    const { id, name } = await this.identity.describeToAnyone();
    return { id, name };
  }
}
