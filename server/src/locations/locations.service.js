import { EventEmitter } from 'node:events';
import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import { Config } from '../core/config';
import { GatewayService } from '../gateway/gateway.service';
import { isMediaPath } from '../reading/readName';
import { createLocation } from './createLocation';
import { LocationsRepository } from './locations.repository';
import { LoginsService } from './logins.service';
import { SourceLocation } from './sourceLocation';

/** The only way from the server's own process to a media file. */
@Injectable()
@Dependencies(LocationsRepository, LoginsService, GatewayService, Config)
export class LocationsService {
  /**
   * Emits 'trouble' with a source's id when one of its files is gone or out of reach,
   * and 'download' with `{ sourceId, path }` when an online-only file is read whole.
   */
  events = new EventEmitter();
  #bySourceId = new Map();

  constructor(repository, logins, gateway, config) {
    this.repository = repository;
    this.logins = logins;
    this.gateway = gateway;
    /** How long a source may stay silent before it counts as offline. */
    this.timeoutMs = config.sourceTimeoutMs;
  }

  /** Resolves to the source's SourceLocation. */
  async of(sourceId) {
    const source =
      this.#bySourceId.has(sourceId) || (await this.repository.find(sourceId));
    if (!source) {
      throw new NotFoundException('That source no longer exists.');
    }
    if (!this.#bySourceId.has(sourceId)) {
      this.#bySourceId.set(sourceId, this.#create(source));
    }
    return this.#bySourceId.get(sourceId);
  }

  /** Makes `of(id)` give a location that is no source's, with the same methods. */
  add(id, location) {
    this.#bySourceId.set(id, location);
  }

  /**
   * What `createLocation` takes for a source. It holds the login in the clear,
   * so it may go to a child process only as a message.
   */
  settingsOf({ id, location }) {
    if (!location.sealedLogin) {
      return location;
    }
    const current = {
      stat: async path => (await this.of(id)).stat(path),
      openStream: async (path, range) =>
        (await this.of(id)).openStream(path, range),
    };
    return {
      ...location,
      login: this.logins.unseal(location.sealedLogin),
      gatewayAddress: this.gateway.addressOfFiles(id, current),
    };
  }

  /** Call when a source is changed or removed. */
  forget(sourceId) {
    this.#bySourceId.delete(sourceId);
  }

  async #create(source) {
    const { id, type, name } = source;
    const location = await createLocation(this.settingsOf(source));
    return new SourceLocation(location, {
      name,
      isMedia: path => isMediaPath(type, path),
      timeoutMs: this.timeoutMs,
      onTrouble: () => this.events.emit('trouble', id),
      onDownload: path => this.events.emit('download', { sourceId: id, path }),
    });
  }
}
