import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../core/clock';
import { Log } from '../core/log';
import { EnrichmentService } from '../enrich/enrichment.service';
import { isGone, isLocationError, reasonFor } from '../core/locationErrors';
import { LocationsService } from '../locations/locations.service';
import { ChangesRepository } from './changes.repository';
import { DiskPoolService } from './diskPool.service';
import { IndexerService } from './indexing/indexer.service';
import { findChanges } from './phases/findChanges';
import { indexReadings } from './phases/indexReadings';
import { readChanges } from './phases/readChanges';
import { tidyUp } from './phases/tidyUp';
import { ReturnsRepository } from './returning/returns.repository';
import { ScanStateRepository } from './scanState.repository';
import { RelationsRepository } from './tidying/relations.repository';
import { LossesRepository } from './tidying/losses.repository';
import { SuccessionRepository } from './tidying/succession.repository';

// A scan this large reads at a low priority, so that it does not disturb playback.
const LARGE_SCAN_FILES = 5000;

const isTriedAgain = ({ retry, isPartial }) =>
  retry === 'nextScan' || isPartial;

function whyOffline(error, location) {
  if (error.code === 'EEMPTY') {
    return location.path
      ? 'The folder holds none of its files. Check that its drive or share is mounted.'
      : 'Nothing is at that address any more.';
  }
  return isGone(error)
    ? "The folder can't be found. Check that its drive or share is connected."
    : reasonFor(error);
}

/** One scan of one source, phase by phase. */
@Injectable()
@Dependencies(
  ScanStateRepository,
  EnrichmentService,
  Clock,
  LocationsService,
  DiskPoolService,
  ChangesRepository,
  IndexerService,
  RelationsRepository,
  LossesRepository,
  SuccessionRepository,
  ReturnsRepository,
  Log,
)
export class SourceScannerService {
  #followers = [];

  constructor(
    state,
    enrichment,
    clock,
    locations,
    pool,
    changes,
    indexer,
    relations,
    losses,
    succession,
    returns,
    log,
  ) {
    this.state = state;
    this.enrichment = enrichment;
    this.clock = clock;
    this.locations = locations;
    this.forEveryPhase = { pool, changes, indexer, log };
    this.forTidying = { relations, losses, succession, returns };
  }

  /** Has `follow({ source, signal })` run as the last step of each scan that changes a row. */
  afterChanges(follow) {
    this.#followers.push(follow);
  }

  /**
   * Scans the source, or just the top folders `within`, and counts in `progress`
   * as it goes. Resolves to `{ source, isOnline }`.
   */
  async scan(sourceId, { within, progress, signal }) {
    const stored = await this.state.find(sourceId);
    const source = { ...stored, location: this.locations.settingsOf(stored) };
    const scan = {
      ...this.forEveryPhase,
      source,
      location: await this.locations.of(sourceId),
      within,
      progress,
      signal,
      startedAt: this.clock.now(),
    };
    try {
      const foldersToReread = await this.#runPhases(scan);
      if (foldersToReread.length > 0) {
        await this.#runPhases({ ...scan, within: foldersToReread });
      }
      await this.state.setScannedAt(sourceId, this.clock.now());
      return { source, isOnline: true };
    } catch (error) {
      if (!isLocationError(error)) {
        throw error;
      }
      progress.billedRequests ||= error.billedRequests ?? 0;
      const problem = whyOffline(error, source.location);
      await this.state.setState(sourceId, 'offline', problem);
      return { source, isOnline: false };
    }
  }

  async #runPhases(scan) {
    const { source, progress, changes } = scan;
    const { toRead, gone } = await findChanges(scan);
    await this.state.setState(source.id, 'online', null);
    if (toRead + gone === 0 && !source.needsTidying) {
      return [];
    }

    const isLarge = toRead + gone >= LARGE_SCAN_FILES;
    progress.filesToRead += toRead;
    progress.filesGone += gone;
    await this.state.setNeedsTidying(source.id, true);
    await changes.markGoneFilesMissing(source.id);
    await changes.refreshStatistics(toRead + gone);
    await this.enrichment.holdDuring(() =>
      this.#readAndIndex({ ...scan, isLarge }),
    );
    await this.state.refreshStatistics(toRead + gone);

    const foldersToReread = await tidyUp({ ...scan, ...this.forTidying });
    await Promise.all(this.#followers.map(follow => follow(scan)));
    scan.signal.throwIfAborted();
    await this.state.setNeedsTidying(source.id, false);
    return foldersToReread;
  }

  async #readAndIndex(scan) {
    for await (const readings of readChanges(scan)) {
      scan.signal.throwIfAborted();
      await indexReadings(scan, readings);
      const arriving = readings.filter(reading => reading.retry === 'soon');
      const readBefore = scan.progress.filesRead;
      scan.progress.filesRead += readings.length;
      scan.progress.filesArriving += arriving.length;
      scan.progress.filesToRetry += readings.filter(isTriedAgain).length;
      await this.state.refreshStatistics(scan.progress.filesRead, readBefore);
    }
  }
}
