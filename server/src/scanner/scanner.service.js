import { Dependencies, Injectable } from '@nestjs/common';
import difference from 'lodash/difference';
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
const COUNTS = ['filesFound', 'filesToRead', 'filesRead'];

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
    scanner,
    state,
    watcher,
    locations,
    enrichment,
    config,
    log,
    limitsStamp,
  ) {
    this.sourceScanner = scanner;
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

  /** Starts the sources that are in the edition and not removed, and stops the others. */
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
    const queue = new ScanQueue(run => this.#scan(sourceId, run, timers));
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
    return sumUp(queue ? [queue] : []);
  }

  /**
   * `{ state, filesFound, filesToRead, filesRead, filesToEnrich, problemCount,
   * offlineCount }`. `filesToRead` is 0 until a walk has ended, and
   * `filesToEnrich` is counted once indexing has.
   */
  async status() {
    const queues = [...this.#bySourceId.values()].map(({ queue }) => queue);
    const { isIndexing, ...counts } = sumUp(queues);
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

  async #scan(sourceId, run, timers) {
    const startedMs = performance.now();
    const outcome = await this.#scanAndWatch(sourceId, run).catch(err =>
      run.signal.aborted ? null : this.#noteFailure(sourceId, err),
    );
    // It may have found new ratings.
    this.limitsStamp.renew();
    if (run.signal.aborted) {
      return;
    }
    timers.noteScan({
      ...run,
      ...outcome,
      tookMs: performance.now() - startedMs,
    });
    await this.enrichment
      .wake()
      .catch(err => this.log.warn({ err }, 'Could not start enriching'));
  }

  async #scanAndWatch(sourceId, run) {
    const { source, isOnline } = await this.sourceScanner.scan(sourceId, run);
    if (isOnline) {
      this.watcher.watch(source);
    } else {
      this.watcher.unwatch(sourceId);
    }
    return { isOnline, isHosted: !source.location.path };
  }

  async #noteFailure(sourceId, err) {
    this.log.error({ err, sourceId }, 'A scan failed');
    // The database itself may be what failed.
    await this.state.setState(sourceId, null, FAILED).catch(() => {});
    return { isOnline: false };
  }
}

function sumUp(queues) {
  const totals = { isIndexing: queues.some(queue => queue.isIndexing) };
  for (const name of COUNTS) {
    totals[name] = queues.reduce((sum, it) => sum + it.shownProgress[name], 0);
  }
  return totals;
}
