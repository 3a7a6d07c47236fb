import { Dependencies, Injectable } from '@nestjs/common';
import dayjs from 'dayjs';
import memoize from 'lodash/memoize';
import pLimit from 'p-limit';
import { isCatalogue } from '../../../contract/wording/importProducts';
import { Clock } from '../core/clock';
import { DatabaseAwayError, isDiskFull } from '../core/failures';
import { Log } from '../core/log';
import { JobsService } from '../jobs/jobs.service';
import { CatalogueImporterService } from './catalogue/catalogueImporter.service';
import { ImportsRepository } from './imports.repository';
import { LibraryChangesService } from './libraryChanges.service';
import { ServerImporterService } from './serverImporter.service';

const JOB = 'import';
const DAILY_JOB = 'repeatImports';
const BUSY_STATES = ['reading', 'importing', 'takingBack'];

const NO_ROOM = "The server's disk is full. Free some space, and try again.";
const UNEXPECTED = "The import failed. The server's log says why.";

const isBusy = ({ state }) => BUSY_STATES.includes(state);

const isDue = (row, now) =>
  row?.repeatsDaily &&
  row.startedAt &&
  !isBusy(row) &&
  !dayjs(now).isSame(row.startedAt, 'day');

/**
 * Does the work that an import's state stands for, in the background. The state is
 * stored first, so a server that was killed carries on when it next starts.
 *
 * An importer has `read`, `bring` and `takeBack`. Each takes a `run`: the import's row
 * with a `signal`, and with `report(step, fraction)` for telling how far it is.
 */
@Injectable()
@Dependencies(
  ImportsRepository,
  ServerImporterService,
  CatalogueImporterService,
  LibraryChangesService,
  JobsService,
  Clock,
  Log,
)
export class ImportRunnerService {
  #turnsOf = memoize(() => pLimit(1));
  #controllerOf = memoize(() => new AbortController());
  #progressOf = new Map();

  constructor(repository, servers, catalogue, changes, jobs, clock, log) {
    this.repository = repository;
    this.servers = servers;
    this.catalogue = catalogue;
    this.changes = changes;
    this.jobs = jobs;
    this.clock = clock;
    this.log = log;
  }

  onModuleInit() {
    this.jobs.define(JOB, ({ id }, signal) => this.carryOn(id, signal));
    this.jobs.define(DAILY_JOB, () => this.repeatDue(), { isHourly: true });
  }

  /** A restored backup has the imports' states, but not their jobs. */
  async startUp() {
    const imports = await this.repository.list();
    await Promise.all(imports.filter(isBusy).map(({ id }) => this.#queue(id)));
  }

  /** `{ step, fraction }` of the work that is under way, or null. */
  progressOf(id) {
    return this.#progressOf.get(id) ?? null;
  }

  /** Ends the work that is under way, stores the `changes`, and starts what they ask for. */
  async start(id, changes) {
    this.#controllerOf(id).abort();
    this.#controllerOf.cache.delete(id);
    await this.#turnsOf(id)(() => this.repository.change(id, changes));
    await this.#queue(id);
  }

  /** Resolves once the work of the import's state has ended, failed or been replaced. */
  carryOn(id, ...signals) {
    const signal = AbortSignal.any([this.#controllerOf(id).signal, ...signals]);
    const report = (step, fraction = null) =>
      this.#progressOf.set(id, { step, fraction });
    return this.#turnsOf(id)(async () => {
      const row = await this.repository.find(id);
      if (row && isBusy(row) && !signal.aborted) {
        await this.#attempt({ ...row, signal, report }).finally(() =>
          this.#progressOf.delete(id),
        );
      }
    });
  }

  async repeatDue() {
    const now = this.clock.now();
    const imports = await this.repository.list();
    for (const { id } of imports.filter(row => isDue(row, now))) {
      // The owner may have begun to take it back since it was listed.
      await this.#turnsOf(id)(async () => {
        if (isDue(await this.repository.find(id), now)) {
          await this.repository.change(id, {
            state: 'importing',
            startedAt: now,
          });
        }
      });
      await this.#queue(id);
    }
  }

  #queue(id) {
    return this.jobs.add(JOB, { id }, { jobKey: `${JOB}:${id}` });
  }

  async #attempt(run) {
    try {
      await this.#work(run);
    } catch (error) {
      if (error instanceof DatabaseAwayError) {
        throw error;
      }
      if (!run.signal.aborted) {
        const problem = this.#explain(error);
        await this.repository.change(run.id, { state: 'failed', problem });
      }
    }
  }

  async #work(run) {
    const importer = isCatalogue(run.product) ? this.catalogue : this.servers;
    run.report('reading');
    if (run.state === 'reading') {
      await importer.read(run);
      await this.repository.change(run.id, { state: 'ready' });
    } else if (run.state === 'importing') {
      await importer.bring(run).finally(() => this.#settle(run));
      const doneAt = this.clock.now();
      await this.repository.change(run.id, { state: 'done', doneAt });
    } else {
      await importer.takeBack(run).finally(() => this.#settle(run));
      await this.repository.remove(run.id);
    }
  }

  /** Another server's titles and ids may give an item a better match in the catalogue. */
  async #settle(run) {
    await this.catalogue.follow({ signal: run.signal });
    await this.changes.settle(run);
  }

  #explain(err) {
    if (err.isImportProblem) {
      return err.message;
    }
    if (isDiskFull(err)) {
      return NO_ROOM;
    }
    this.log.error({ err }, 'An import failed');
    return UNEXPECTED;
  }
}
