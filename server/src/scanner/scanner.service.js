import { Dependencies, Injectable } from '@nestjs/common';
import difference from 'lodash/difference';
import sumBy from 'lodash/sumBy';
import { LimitsStampInterceptor } from '../access/limitsStamp.interceptor';
import { Config } from '../core/config';
import { Log } from '../core/log';
import { EnrichmentService } from '../enrich/enrichment.service';
import { LocationsService } from '../locations/locations.service';
import { ScanQueue } from './scanQueue';
import { ScanStateRepository } from './scanState.repository';
import { ScanTimers } from './scanTimers';
import { SourceScannerService } from './sourceScanner.service';
import { WatcherService } from './watching/watcher.service';

const FAILED =
  "The last scan failed and will be tried again. The server's log says why.";

const totalProgress = queues => ({
  isIndexing: queues.some(queue => queue.isIndexing),
  filesFound: sumBy(queues, queue => queue.progress.filesFound),
  filesToRead: sumBy(queues, queue => queue.progress.filesToRead),
  filesRead: sumBy(queues, queue => queue.progress.filesRead),
});

/** Decides when each source is scanned, and says how far the scans are. */
@Injectable()
@Dependencies(
  SourceScannerService,
  ScanStateRepository,
  WatcherService,
  LocationsService,
  EnrichmentService,
  Config,
  Log,
  LimitsStampInterceptor,
)
export class ScannerService {
  #bySourceId = new Map();
  #isShutDown = false;

  constructor(
    sourceScanner,
    state,
    watcher,
    locations,
    enrichment,
    config,
    log,
    limitsStamp,
  ) {
    this.sourceScanner = sourceScanner;
    this.state = state;
    this.watcher = watcher;
    this.locations = locations;
    this.enrichment = enrichment;
    this.config = config;
    this.log = log;
    this.limitsStamp = limitsStamp;
  }

  async startUp() {
    const timersOf = id => this.#bySourceId.get(id)?.timers;
    this.watcher.events.on('change', (id, within) =>
      timersOf(id)?.noteChange(within),
    );
    this.locations.events.on('trouble', id => timersOf(id)?.noteTrouble());
    this.enrichment.events.on('firstOpened', ({ sourceId, path }) =>
      timersOf(sourceId)?.noteChange(path.split('/', 1)),
    );
    await this.followEdition();
  }

  async shutDown() {
    this.#isShutDown = true;
    await Promise.all([...this.#bySourceId.keys()].map(id => this.#halt(id)));
  }

  /** Starts the sources that are in use, and stops those that need another edition. */
  async followEdition() {
    const wanted = await this.state.sourceIds();
    const running = [...this.#bySourceId.keys()];
    difference(wanted, running).forEach(id => this.start(id));
    await Promise.all(difference(running, wanted).map(id => this.stop(id)));
  }

  /** Scans a source now, and keeps up with it from then on. */
  start(sourceId) {
    if (this.#isShutDown) {
      return;
    }
    const queue = new ScanQueue(run => this.#runScan(sourceId, run));
    const timers = new ScanTimers(queue, this.config);
    this.#bySourceId.set(sourceId, { queue, timers });
    queue.request({ isAsked: true });
  }

  /** Resolves once no scan of the source can write any more. */
  async stop(sourceId) {
    await this.#halt(sourceId);
    this.watcher.unwatch(sourceId);
    await this.enrichment.wake();
  }

  scan(sourceId) {
    this.#bySourceId.get(sourceId)?.queue.request({ isAsked: true });
  }

  scanAll() {
    [...this.#bySourceId.keys()].forEach(id => this.scan(id));
    return this.status();
  }

  /** `{ isIndexing, filesFound, filesToRead, filesRead }` */
  progressOf(sourceId) {
    const queue = this.#bySourceId.get(sourceId)?.queue;
    return totalProgress(queue ? [queue] : []);
  }

  /**
   * `{ state, filesFound, filesToRead, filesRead, filesToEnrich, problemCount,
   * offlineCount }`. `filesToRead` is 0 until a walk has ended, and
   * `filesToEnrich` is counted once indexing has.
   */
  async status() {
    const queues = [...this.#bySourceId.values()].map(({ queue }) => queue);
    const { isIndexing, ...counts } = totalProgress(queues);
    const filesToEnrich = isIndexing ? 0 : await this.enrichment.countWaiting();
    const afterwards = filesToEnrich > 0 ? 'enriching' : 'idle';
    return {
      state: isIndexing ? 'indexing' : afterwards,
      ...counts,
      filesToEnrich,
      ...(await this.state.countTrouble()),
    };
  }

  async #halt(sourceId) {
    const { queue, timers } = this.#bySourceId.get(sourceId) ?? {};
    this.#bySourceId.delete(sourceId);
    timers?.stop();
    await queue?.stop();
  }

  async #runScan(sourceId, run) {
    const startedMs = performance.now();
    const outcome = await this.#scanAndWatch(sourceId, run);
    // The scan may have found new age ratings, which phones must hear of.
    this.limitsStamp.renew();
    if (run.signal.aborted) {
      return;
    }
    const { timers } = this.#bySourceId.get(sourceId);
    const tookMs = performance.now() - startedMs;
    timers.noteScan({ ...run, ...outcome, tookMs });
    await this.enrichment
      .wake()
      .catch(err => this.log.warn({ err }, 'Could not start enriching'));
  }

  async #scanAndWatch(sourceId, run) {
    try {
      const { source, isOnline } = await this.sourceScanner.scan(sourceId, run);
      if (isOnline) {
        this.watcher.watch(source);
      } else {
        this.watcher.unwatch(sourceId);
      }
      return { isOnline, isHosted: !source.location.path };
    } catch (err) {
      if (!run.signal.aborted) {
        this.log.error({ err, sourceId }, 'A scan failed');
        // The database itself may be what failed.
        await this.state.setState(sourceId, null, FAILED).catch(() => {});
      }
      return { isOnline: false };
    }
  }
}
