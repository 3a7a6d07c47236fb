import {
  Dependencies,
  ForbiddenException,
  Injectable,
  NotFoundException,
} from '@nestjs/common';
import pLimit from 'p-limit';
import { z } from 'zod';
import { Log } from '../core/log';
import { IdentityService } from '../identity/identity.service';
import { readCursor, writeCursor } from '../items/cursors';
import { LocationsService } from '../locations/locations.service';
import { ScannerService } from '../scanner/scanner.service';
import {
  describeLocation,
  nameOfLocation,
} from '../locations/describeLocation';
import { FoldersService } from './folders.service';
import { OverlapsService } from './overlaps.service';
import { isHostedKind, HOSTED_KINDS } from '../locations/hostedKinds';
import { HostsService } from './hosts.service';
import { RemovedSourcesRepository } from './removed.repository';
import { SourcesRepository } from './sources.repository';

const problemPlace = z.tuple([z.string(), z.string()]);

const needsStudio = (type, kind) => type === 'studio' || kind !== 'folder';

/** The kind of location that a request names, if any. A cloud folder that moves stays one. */
function kindIn(fields, earlier) {
  if (fields.path) {
    const isCloud = fields.isCloud ?? earlier?.kind === 'cloud';
    return isCloud ? 'cloud' : 'folder';
  }
  return Object.keys(HOSTED_KINDS).find(kind => fields[kind]);
}

@Injectable()
@Dependencies(
  SourcesRepository,
  RemovedSourcesRepository,
  FoldersService,
  HostsService,
  OverlapsService,
  ScannerService,
  LocationsService,
  IdentityService,
  Log,
)
export class SourcesService {
  // Two racing calls must not both pass the check for overlap.
  #oneAtATime = pLimit(1);

  constructor(
    repository,
    removed,
    folders,
    hosts,
    overlaps,
    scanner,
    locations,
    identity,
    log,
  ) {
    this.repository = repository;
    this.removed = removed;
    this.folders = folders;
    this.hosts = hosts;
    this.overlaps = overlaps;
    this.scanner = scanner;
    this.locations = locations;
    this.identity = identity;
    // The console borrows this service, so a lifecycle hook would subscribe twice.
    identity.events.on('changed', () =>
      this.#oneAtATime(() => scanner.followEdition()).catch(err =>
        log.error({ err }, 'Could not apply the edition to scanning'),
      ),
    );
  }

  async list() {
    const sources = await this.repository.list();
    return sources.map(source => this.#describe(source));
  }

  async get(id) {
    return this.#describe(await this.#require(id));
  }

  async add({ type, name, ...fields }) {
    const location = await this.#locate(fields, { type });
    return this.addAt({ type, name, location });
  }

  /**
   * Resolves to the source once its first scan has begun. One of this type that
   * was removed from this location comes back as itself.
   */
  addAt({ type, name, location }) {
    return this.#oneAtATime(async () => {
      await this.#requireAllowed({ type, location });
      const earlier = (await this.removed.ofType(type)).find(other =>
        this.overlaps.isSameFolder(location, other.location),
      );
      const source = {
        type,
        name: name ?? earlier?.name ?? nameOfLocation(location),
        location,
        needsStudio: needsStudio(type, location.kind),
      };
      if (earlier) {
        await this.repository.save({ ...source, id: earlier.id });
      }
      const { id } = earlier ?? (await this.repository.add(source));
      this.scanner.start(id);
      return this.get(id);
    });
  }

  /** After a move, the scan recognises files by their path in the source or their content. */
  async change(id, { name, ...fields }) {
    const moved = await this.#locate(fields, await this.#require(id));
    return this.#oneAtATime(async () => {
      const source = await this.#require(id);
      const location = moved ?? source.location;
      if (moved) {
        await this.#requireAllowed({ ...source, location });
        await this.scanner.stop(id);
      }
      try {
        await this.repository.save({
          id,
          name: name ?? source.name,
          location,
          needsStudio: needsStudio(source.type, location.kind),
        });
        this.locations.forget(id);
      } finally {
        if (moved) {
          this.scanner.start(id);
        }
      }
      return this.get(id);
    });
  }

  /** `{ isEmpty }`, or the refusal that adding it or changing `sourceId` to it would get. */
  async testConnection({ sourceId, ...fields }) {
    const kind = kindIn(fields);
    await this.#requireEditionFor({ kind });
    const source = sourceId && (await this.#require(sourceId));
    const { isEmpty } = await this.hosts.locate(
      kind,
      fields[kind],
      source?.location,
    );
    return { isEmpty };
  }

  /**
   * Takes the source's items out of the lists, and keeps all that is known of
   * them. Where its files were copied to another source, they live on there.
   */
  remove(id) {
    return this.#oneAtATime(async () => {
      await this.#require(id);
      const copyIds = await this.removed.copiesOf(id);
      const ids = [id, ...copyIds];
      try {
        await Promise.all(ids.map(one => this.scanner.stop(one)));
        await this.removed.remove(id, copyIds);
        this.locations.forget(id);
      } finally {
        const inUse = await this.repository.inUseAmong(ids);
        inUse.forEach(source => this.scanner.start(source.id));
      }
    });
  }

  scan(id) {
    this.scanner.scan(id);
    return this.get(id);
  }

  /** A page of `{ path, reason }` for what could not be read. */
  async problems(id, { cursor, limit }) {
    const { problemCount } = await this.#require(id);
    const after = cursor ? readCursor(cursor, problemPlace) : ['', ''];
    const found = await this.repository.problems(id, after, limit + 1);
    const items = found.slice(0, limit);
    const last = found.length > limit && items.at(-1);
    return {
      items,
      total: problemCount,
      nextCursor: last ? writeCursor([last.path, last.reason]) : null,
    };
  }

  #describe({ location, ...source }) {
    const scan = this.scanner.progressOf(source.id);
    return { ...source, ...describeLocation(location), scan };
  }

  /** The location that a request names for a source, or null where it names none. */
  async #locate(fields, { type, location: earlier }) {
    const kind = kindIn(fields, earlier);
    if (!kind) {
      return null;
    }
    await this.#requireEditionFor({ type, kind });
    return isHostedKind(kind)
      ? (await this.hosts.locate(kind, fields[kind], earlier)).location
      : { kind, ...(await this.folders.locate(fields.path)) };
  }

  async #require(id) {
    const source = await this.repository.find(id);
    if (!source) {
      throw new NotFoundException('That source no longer exists.');
    }
    return source;
  }

  /** The edition may have changed while the location was being tested. */
  async #requireAllowed({ id, type, location }) {
    await this.#requireEditionFor({ type, kind: location.kind });
    await this.overlaps.requireNone(location, id);
  }

  async #requireEditionFor({ type, kind }) {
    const { edition } = await this.identity.describeToAnyone();
    if (needsStudio(type, kind) && edition !== 'studio') {
      throw new ForbiddenException(
        "That needs the Studio edition. Switch to it in the server's settings.",
      );
    }
  }
}
