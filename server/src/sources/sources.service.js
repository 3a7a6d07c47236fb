import fs from 'node:fs/promises';
import path from 'node:path';
import {
  ConflictException,
  Dependencies,
  ForbiddenException,
  Injectable,
  NotFoundException,
} from '@nestjs/common';
import pLimit from 'p-limit';
import { z } from 'zod';
import { Config } from '../core/config';
import { IdentityService } from '../identity/identity.service';
import { readCursor, writeCursor } from '../items/cursors';
import { Locations } from '../locations/locations';
import { isWithin } from '../locations/paths';
import { Scanner } from '../scanner/scanner';
import { FoldersService } from './folders.service';
import { SourcesRepository } from './sources.repository';

const problemPlace = z.tuple([z.string(), z.string()]);

function overlapOf(folder, other, otherName) {
  const isInside = isWithin(other, folder);
  const isAround = isWithin(folder, other);
  if (isInside && isAround) {
    return `That folder is already in use as ${otherName}.`;
  }
  if (isInside) {
    return `That folder is inside ${otherName}. Choose one outside it.`;
  }
  return isAround && `That folder holds ${otherName}. Choose one beside it.`;
}

@Injectable()
@Dependencies(
  SourcesRepository,
  FoldersService,
  Scanner,
  Locations,
  IdentityService,
  Config,
)
export class SourcesService {
  // Two racing calls must not both pass the check for overlap.
  #oneAtATime = pLimit(1);

  constructor(repository, folders, scanner, locations, identity, config) {
    this.repository = repository;
    this.folders = folders;
    this.scanner = scanner;
    this.locations = locations;
    this.identity = identity;
    this.config = config;
  }

  async list() {
    const sources = await this.repository.list();
    return sources.map(source => this.#describe(source));
  }

  async get(id) {
    return this.#describe(await this.#require(id));
  }

  /** Resolves to the source once its first scan has begun. */
  async add({ type, path: typedPath, name }) {
    const needsStudio = type === 'studio';
    if (needsStudio) {
      await this.#requireStudio();
    }
    const location = await this.folders.locate(typedPath);
    return this.#oneAtATime(async () => {
      await this.#requireNoOverlap(location);
      const { id } = await this.repository.add({
        type,
        name: name ?? (path.basename(location.path) || location.path),
        location,
        needsStudio,
      });
      this.scanner.start(id);
      return this.get(id);
    });
  }

  /** At a new path, files are known by their place inside it or their content. */
  async change(id, { name, path: typedPath }) {
    const location = typedPath && (await this.folders.locate(typedPath));
    return this.#oneAtATime(async () => {
      const source = await this.#require(id);
      const renamed = { ...source, name: name ?? source.name };
      if (location) {
        await this.#requireNoOverlap(location, id);
        await this.scanner.stop(id);
        await this.repository
          .save({ ...renamed, location })
          .finally(() => this.scanner.start(id));
      } else {
        await this.repository.save(renamed);
      }
      this.locations.forget(id);
      return this.get(id);
    });
  }

  /** Forgets the source's items and their history. No file is touched. */
  remove(id) {
    return this.#oneAtATime(async () => {
      await this.#require(id);
      await this.scanner.stop(id);
      await this.repository.remove(id).catch(error => {
        this.scanner.start(id);
        throw error;
      });
      this.locations.forget(id);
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
    return { ...source, path: location.path, scan };
  }

  async #require(id) {
    const source = await this.repository.find(id);
    if (!source) {
      throw new NotFoundException('That source no longer exists.');
    }
    return source;
  }

  async #requireStudio() {
    const { edition } = await this.identity.describeToAnyone();
    if (edition !== 'studio') {
      throw new ForbiddenException(
        "That needs the Studio edition. Switch to it in the server's settings.",
      );
    }
  }

  async #requireNoOverlap({ realPath }, ownId) {
    const dataDir = await fs.realpath(this.config.dataDir);
    const sources = await this.repository.folders();
    const refusal = [
      ...sources
        .filter(({ id }) => id !== ownId)
        .map(({ name, location }) =>
          overlapOf(
            realPath,
            location.realPath ?? location.path,
            `the source "${name}"`,
          ),
        ),
      overlapOf(realPath, dataDir, "Porchlight's own data folder"),
    ].find(Boolean);
    if (refusal) {
      throw new ConflictException(refusal);
    }
  }
}
