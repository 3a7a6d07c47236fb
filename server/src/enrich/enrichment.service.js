import { EventEmitter } from 'node:events';
import { Dependencies, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { isPassingTrouble } from '../core/failures';
import { Log } from '../core/log';
import { JobsService } from '../jobs/jobs.service';
import { LocationsService } from '../locations/locations.service';
import {
  FileMissingError,
  OnlineOnlyError,
  SourceOfflineError,
} from '../locations/sourceLocation';
import { EnrichRepository } from './enrich.repository';

const JOB = 'enrich';
const JOB_OPTIONS = { jobKey: JOB, queueName: JOB, priority: 10 };
const BATCH_FILES = 32;
const LIGHT_FILES_AT_ONCE = 2;
const GIVE_WAY_MS = 15_000;

const isOutOfReach = (error, file) =>
  error instanceof SourceOfflineError ||
  (error instanceof FileMissingError && error.path === file.path);

/**
 * Runs the slow work that follows indexing. A file's row lists the steps that it
 * still needs. Each job runs the earliest such step for one batch of files.
 */
@Injectable()
@Dependencies(EnrichRepository, LocationsService, JobsService, Log)
export class EnrichmentService {
  /** Emits 'firstOpened' with the `{ sourceId, path }` of an online-only file. */
  events = new EventEmitter();
  #steps = [];
  #place = { stepIndex: 0, after: null };
  #holds = 0;
  #heavyResumesMs = 0;
  #heavyBatch = null;

  constructor(repository, locations, jobs, log) {
    this.repository = repository;
    this.locations = locations;
    this.jobs = jobs;
    this.log = log;
  }

  onModuleInit() {
    this.jobs.define(JOB, (_, signal) => this.#drainBatch(signal));
    this.locations.events.on('download', file => this.noteOpened([file]));
  }

  onApplicationBootstrap() {
    return this.wake();
  }

  /**
   * Call from `onModuleInit`. `run(file, signal)` is called once for each new
   * or changed file of these item `kinds`, with `{ id, sourceId, path, size,
   * revision, versionId, itemId, kind, durationSec }`. A failure is logged and
   * not tried again, unless the file was out of reach, the signal aborted, the
   * disk was full or the database was away.
   * A file on another host waits for `noteOpened`, and one that is only online
   * until it is on the disk, as the other parts of its version must be.
   * Steps run by `order`. One that `isHeavy` runs alone, and playback aborts it.
   */
  addStep(step) {
    this.#steps.push(step);
    this.#steps.sort((a, b) => a.order - b.order);
  }

  /** The names of the steps that a file of this item kind needs. */
  stepsFor(kind) {
    return this.#steps
      .filter(step => step.kinds.includes(kind))
      .map(step => step.name);
  }

  /** Call on playback activity. Heavy steps stop for a short while. */
  giveWay() {
    this.#heavyResumesMs = Date.now() + GIVE_WAY_MS;
    this.#heavyBatch?.abort();
  }

  /** Someone has played or viewed these `{ sourceId, path }`. It never rejects. */
  async noteOpened(files) {
    try {
      for (const file of files) {
        const waited = await this.repository.markOpened(file);
        if (waited?.isUnread) {
          this.events.emit('firstOpened', file);
        } else if (waited) {
          await this.wake();
        }
      }
    } catch (err) {
      this.log.warn({ err }, 'Could not note that a file was opened');
    }
  }

  /** Starts no batch until `work` has ended, since indexing comes first. */
  async holdDuring(work) {
    this.#holds += 1;
    try {
      return await work();
    } finally {
      this.#holds -= 1;
    }
  }

  /** Looks for waiting files, from the first step on. */
  wake() {
    this.#place = { stepIndex: 0, after: null };
    return this.#queueJob();
  }

  countWaiting() {
    return this.repository.countWaiting(this.#steps.map(step => step.name));
  }

  #queueJob(runAt) {
    return this.jobs.add(JOB, {}, { ...JOB_OPTIONS, runAt });
  }

  async #drainBatch(signal) {
    const place = this.#place;
    const batch = this.#holds === 0 && (await this.#nextBatch(place));
    if (!batch) {
      return;
    }
    // If more than the whole pause is left, the clock has been set back, so it is over.
    const leftMs = this.#heavyResumesMs - Date.now();
    if (batch.step.isHeavy && leftMs > 0 && leftMs <= GIVE_WAY_MS) {
      const wasWoken = place !== this.#place;
      await this.#queueJob(wasWoken ? null : new Date(this.#heavyResumesMs));
      return;
    }
    if (await this.#runBatch(batch, signal)) {
      place.after = batch.files.at(-1);
    }
    await this.#queueJob();
  }

  async #nextBatch(place) {
    for (const step of this.#steps.slice(place.stepIndex)) {
      const files = await this.repository.nextBatch(
        step.name,
        place.after,
        step.isHeavy ? 1 : BATCH_FILES,
      );
      if (files.length > 0) {
        return { step, files };
      }
      place.stepIndex += 1;
      place.after = null;
    }
    return null;
  }

  /** Resolves to whether it ran to its end. */
  async #runBatch({ step, files }, stopping) {
    const batch = new AbortController();
    const signal = AbortSignal.any([stopping, batch.signal]);
    this.#heavyBatch = step.isHeavy ? batch : null;
    await pLimit(LIGHT_FILES_AT_ONCE).map(files, file =>
      stopping.aborted ? null : this.#runStep(step, file, signal),
    );
    return !signal.aborted;
  }

  async #runStep(step, file, signal) {
    try {
      const location = await this.locations.of(file.sourceId);
      await location.requireOnDisk(file.partPaths);
      await step.run(file, signal);
    } catch (err) {
      if (err instanceof OnlineOnlyError) {
        await this.#putOff(step, file, err.path);
        return;
      }
      if (signal.aborted || isOutOfReach(err, file)) {
        return;
      }
      if (isPassingTrouble(err)) {
        throw err;
      }
      this.log.warn({ err, step: step.name, path: file.path }, 'A step failed');
    }
    await this.repository.markDone(step.name, file);
  }

  /** The scan that finds `awaitedPath` on the disk asks for the steps afresh. */
  #putOff(step, file, awaitedPath) {
    return awaitedPath === file.path
      ? this.repository.markOnlineOnly(file)
      : this.repository.markDone(step.name, file);
  }
}
