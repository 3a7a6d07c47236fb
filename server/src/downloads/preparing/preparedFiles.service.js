import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import {
  Dependencies,
  HttpException,
  Injectable,
  NotFoundException,
} from '@nestjs/common';
import { Clock } from '../../core/clock';
import { Config } from '../../core/config';
import { DatabaseAwayError } from '../../core/failures';
import { remove } from '../../core/files';
import { Log } from '../../core/log';
import { JobsService } from '../../jobs/jobs.service';
import { FolderLocation } from '../../locations/folderLocation';
import { MediaService } from '../../media/media.service';
import { FileMakerService } from './fileMaker.service';
import { fingerprintOf } from './fingerprint';
import { PreparedRepository } from './prepared.repository';
import { problemOf } from './problems';

const PREPARE_JOB = 'prepareDownload';
const SWEEP_JOB = 'sweepDownloads';
const KEEP_UNASKED_MS = 7 * 24 * 60 * 60_000;

const pathOf = id => `${id}/media.mp4`;

/** The files made for download. Each has a row and a folder, for as long as anyone wants it. */
@Injectable()
@Dependencies(
  PreparedRepository,
  FileMakerService,
  MediaService,
  JobsService,
  Config,
  Clock,
  Log,
)
export class PreparedFilesService {
  #underWay = new Map();

  constructor(repository, maker, media, jobs, config, clock, log) {
    this.repository = repository;
    this.maker = maker;
    this.media = media;
    this.jobs = jobs;
    this.clock = clock;
    this.log = log;
    this.root = config.dataPath('downloads');
  }

  onModuleInit() {
    this.jobs.define(PREPARE_JOB, ({ id }, stopping) =>
      this.#run(id, stopping),
    );
    this.jobs.define(SWEEP_JOB, () => this.sweep(), { isHourly: true });
  }

  async onApplicationBootstrap() {
    await this.sweep();
    for (const row of await this.repository.all()) {
      if (!row.isReady) {
        await this.#queue(row);
      }
    }
  }

  /** The file's row. Asking starts the work, and a failure is thrown once, so asking again retries. */
  async ask(viewer, wanted) {
    const row = await this.repository.claim(viewer, wanted, this.clock.now());
    if (row.problem) {
      await this.repository.remove(row.id);
      throw new HttpException(row.problem.message, row.problem.status);
    }
    if (row.isReady && !this.#exists(row.id)) {
      await this.repository.remove(row.id);
      return this.ask(viewer, wanted);
    }
    if (row.isNew) {
      await this.#queue(row);
    }
    return row;
  }

  locate(id) {
    if (!this.#exists(id)) {
      throw new NotFoundException(
        'This download is no longer kept. Ask for it again.',
      );
    }
    return {
      location: new FolderLocation({ path: this.root }),
      path: pathOf(id),
    };
  }

  async release(viewer, id) {
    await this.repository.dropClaim(viewer, id);
    await this.sweep();
  }

  /** Stops and removes what nobody wants, and whatever a crash has left. */
  async sweep() {
    await fs.mkdir(this.root, { recursive: true });
    await this.repository.removeUnwanted(
      new Date(this.clock.now() - KEEP_UNASKED_MS),
    );
    // Listed before the rows, since a folder is made after its row.
    const ids = new Set([
      ...(await fs.readdir(this.root)),
      ...this.#underWay.keys(),
    ]);
    (await this.repository.all()).forEach(row => ids.delete(row.id));
    for (const id of ids) {
      const run = this.#underWay.get(id);
      run?.unwanted.abort();
      await run?.work;
      await this.#removeFolder(id);
    }
  }

  #exists(id) {
    return existsSync(path.join(this.root, pathOf(id)));
  }

  /** Windows refuses while the file is still being sent, and then the next sweep does it. */
  #removeFolder(id) {
    return remove(path.join(this.root, id)).catch(err =>
      this.log.warn({ err }, "Can't remove a prepared download"),
    );
  }

  /** One queue for each method, so that a quick copy never waits for a conversion. */
  #queue({ id, plan }) {
    const options = {
      jobKey: `${PREPARE_JOB}:${id}`,
      queueName: `${PREPARE_JOB}:${plan.method}`,
    };
    return this.jobs.add(PREPARE_JOB, { id }, options);
  }

  async #run(id, stopping) {
    const unwanted = new AbortController();
    const signal = AbortSignal.any([stopping, unwanted.signal]);
    const work = this.#prepare(id, signal);
    this.#underWay.set(id, { unwanted, work });
    await work.finally(() => this.#underWay.delete(id));
  }

  async #prepare(id, signal) {
    const row = await this.repository.find(id);
    if (!row || row.isReady || row.problem) {
      return;
    }
    try {
      await this.#make(row, signal);
    } catch (err) {
      // The job runs again, and keeps the segments made so far.
      if (err instanceof DatabaseAwayError) {
        throw err;
      }
      if (!signal.aborted) {
        this.log.warn({ err, itemId: row.itemId }, "Can't prepare a download");
        await this.#removeFolder(id);
        await this.repository.markFailed(id, problemOf(err));
      }
    }
  }

  async #make(row, signal) {
    const version = await this.media.open(row.itemId, row.versionId);
    if (fingerprintOf(version, row.plan) === row.fingerprint) {
      const output = path.join(this.root, pathOf(row.id));
      await this.maker.make(row, { version, output, signal });
      await this.repository.markReady(row.id);
    } else {
      await this.repository.remove(row.id);
    }
  }
}
