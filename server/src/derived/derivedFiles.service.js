import fs from 'node:fs/promises';
import path from 'node:path';
import { Dependencies, Injectable } from '@nestjs/common';
import { Config } from '../core/config';
import { exists, remove, rename } from '../core/files';
import { JobsService } from '../jobs/jobs.service';
import { revisionOf } from '../media/versions';
import { DerivedRepository } from './derived.repository';
import { SharedWork } from './sharedWork';

/** Keeps what is made from a version's files, for as long as they stay the same. */
@Injectable()
@Dependencies(Config, DerivedRepository, JobsService)
export class DerivedFilesService {
  #making = new SharedWork();

  constructor(config, repository, jobs) {
    this.root = config.dataPath('derived');
    this.repository = repository;
    this.jobs = jobs;
  }

  onModuleInit() {
    this.jobs.define('sweep-derived', () => this.sweep(), { isHourly: true });
  }

  onModuleDestroy() {
    this.#making.stop();
  }

  /**
   * Resolves to the path of the file or folder `name`. Where it is not there
   * yet, `make(path, signal, { isBackground })` writes it, once for all callers.
   */
  async get(version, name, { make, signal, isBackground }) {
    const target = this.pathOf(version, name);
    if (!(await exists(target))) {
      await this.#making.join(
        target,
        (...how) => this.#make(target, draft => make(draft, ...how)),
        signal,
        { isBackground },
      );
    }
    return target;
  }

  /** Where `get` keeps `name`, whether or not it has been made. */
  pathOf(version, name) {
    return path.join(this.root, version.id, revisionOf(version), name);
  }

  /** Removes what was made for versions that have left the library. */
  async sweep() {
    await fs.mkdir(this.root, { recursive: true });
    const names = await fs.readdir(this.root);
    for (const name of await this.repository.withoutVersion(names)) {
      await remove(path.join(this.root, name));
    }
  }

  async #make(target, make) {
    // Another caller may have finished it since this one looked.
    if (await exists(target)) {
      return;
    }
    await this.#replaceOtherRevisions(path.dirname(target));
    const draft = `${target}.draft`;
    await remove(draft);
    try {
      await make(draft);
      await rename(draft, target);
    } finally {
      await remove(draft);
    }
  }

  async #replaceOtherRevisions(folder) {
    await fs.mkdir(folder, { recursive: true });
    const { dir, base } = path.parse(folder);
    const stale = (await fs.readdir(dir)).filter(name => name !== base);
    await Promise.all(stale.map(name => remove(path.join(dir, name))));
  }
}
