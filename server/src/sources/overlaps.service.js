import fs from 'node:fs/promises';
import path from 'node:path';
import { ConflictException, Dependencies, Injectable } from '@nestjs/common';
import isEqual from 'lodash/isEqual';
import { backupFoldersOf } from '../core/backupFolders';
import { Config } from '../core/config';
import { LoginsService } from '../locations/logins.service';
import { isWithin } from '../core/paths';
import { isHostedKind, placeOf } from '../locations/hostedKinds';
import { SourcesRepository } from './sources.repository';

const THIS_COMPUTER = 'this computer';

function overlapOf(own, other) {
  if (own.host !== other.host) {
    return null;
  }
  const system = own.host === THIS_COMPUTER ? path : path.posix;
  const isInside = isWithin(other.folder, own.folder, system);
  const isAround = isWithin(own.folder, other.folder, system);
  if (isInside && isAround) {
    return `That folder is already in use as ${other.name}.`;
  }
  if (isInside) {
    return `That folder is inside ${other.name}. Choose one outside it.`;
  }
  return isAround && `That folder holds ${other.name}. Choose one beside it.`;
}

/** Keeps a file from belonging to two sources. */
@Injectable()
@Dependencies(SourcesRepository, LoginsService, Config)
export class OverlapsService {
  constructor(repository, logins, config) {
    this.repository = repository;
    this.logins = logins;
    this.config = config;
  }

  async requireNone(location, ownId) {
    const sources = await this.repository.locationsOfEveryEdition();
    const taken = sources
      .filter(({ id }) => id !== ownId)
      .map(source => ({
        ...this.#folderOf(source.location),
        name: source.isInUse
          ? `the source "${source.name}"`
          : 'a source of the Studio edition',
      }));
    taken.push({
      host: THIS_COMPUTER,
      folder: await fs.realpath(this.config.dataDir),
      name: "Porchlight's own data folder",
    });
    const own = this.#folderOf(location);
    const refusal = taken.map(other => overlapOf(own, other)).find(Boolean);
    if (refusal) {
      throw new ConflictException(refusal);
    }
    if (own.host === THIS_COMPUTER && (await this.#holdsBackups(own.folder))) {
      throw new ConflictException(
        "That folder holds Porchlight's backups. Choose one beside them, or first send them elsewhere under Backups on the console.",
      );
    }
  }

  /** The source that a folder of this computer lies in, if any. */
  async sourceAround(realPath) {
    const sources = await this.repository.locationsOfEveryEdition();
    return sources.find(({ location }) => {
      const { host, folder } = this.#folderOf(location);
      return host === THIS_COMPUTER && isWithin(folder, realPath);
    });
  }

  isSameFolder(location, other) {
    return isEqual(this.#folderOf(location), this.#folderOf(other));
  }

  async #holdsBackups(folder) {
    const [backups] = await backupFoldersOf(this.config);
    return isWithin(folder, await fs.realpath(backups).catch(() => backups));
  }

  #folderOf(location) {
    if (!isHostedKind(location.kind)) {
      return {
        host: THIS_COMPUTER,
        folder: location.realPath ?? location.path,
      };
    }
    const { origin, steps } = placeOf(location);
    // One WebDAV address can show each account its own files.
    const { username = '' } = location.sealedLogin
      ? this.logins.unseal(location.sealedLogin)
      : {};
    return { host: `${username} ${origin}`, folder: `/${steps.join('/')}` };
  }
}
