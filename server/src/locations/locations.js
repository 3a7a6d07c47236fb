import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import { Config } from '../core/config';
import { createLocation } from './createLocation';
import { LocationsRepository } from './locations.repository';
import { SourceLocation } from './sourceLocation';

// A sleeping NAS needs about 15 s to wake its disks.
const PATIENCE_MS = 40_000;

/** The only way from the server's own process to a media file. */
@Injectable()
@Dependencies(LocationsRepository, Config)
export class Locations {
  #bySourceId = new Map();
  #troubleListeners = [];

  constructor(repository, config) {
    this.repository = repository;
    /** How long a source may stay silent before it counts as offline. */
    this.patienceMs = config.sourcePatienceMs ?? PATIENCE_MS;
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

  /** Call when a source is changed or removed. */
  forget(sourceId) {
    this.#bySourceId.delete(sourceId);
  }

  /** `listener(sourceId)` hears of each file that is gone or out of reach. */
  onTrouble(listener) {
    this.#troubleListeners.push(listener);
  }

  #create({ id, name, location }) {
    return new SourceLocation(createLocation(location), {
      name,
      patienceMs: this.patienceMs,
      onTrouble: () => this.#troubleListeners.forEach(tell => tell(id)),
    });
  }
}
