const GATHER_EVENTS_MS = 1000;
const AFTER_TROUBLE_MS = 5000;
const STILL_ARRIVING_MS = 15_000;
const WHILE_OFFLINE_MS = 30_000;
const LONGEST_RETRY_MS = 15 * 60_000;
const DAY_MS = 24 * 3600_000;
// On Amazon S3, one listing costs as much as this many reads.
const READS_A_LISTING = 12.5;
// Between timed scans, the disks rest for this many times as long as a walk takes.
const REST_FOR_EACH_WALK = 20;

/** Requests a source's routine scans: after a change or trouble, and by the clock. */
export class ScanTimers {
  #changedNames = new Set();
  #changeTimer = null;
  #fullScanTimer = null;
  #fullScanDueMs = Infinity;
  #restMs = 0;
  #failuresInARow = 0;
  // The least wait before a scan of a host that bills requests or is refusing them.
  #hostPauseMs = 0;
  #ignoreTroubleUntilMs = 0;

  constructor(queue, { rescanMinutes }) {
    this.queue = queue;
    this.rescanMs = rescanMinutes * 60_000;
  }

  /** The watcher saw something under these top names, or anywhere for null. */
  noteChange(names) {
    if (!names) {
      this.#scheduleFullScan(GATHER_EVENTS_MS);
      return;
    }
    names.forEach(name => this.#changedNames.add(name));
    this.#changeTimer ??= setTimeout(() => {
      this.queue.request({ within: [...this.#changedNames] });
      this.#changedNames.clear();
      this.#changeTimer = null;
    }, GATHER_EVENTS_MS);
  }

  /** Someone asked for a file that was not there. */
  noteTrouble() {
    if (performance.now() >= this.#ignoreTroubleUntilMs) {
      this.#ignoreTroubleUntilMs = performance.now() + this.#hostPauseMs;
      this.#scheduleFullScan(Math.max(AFTER_TROUBLE_MS, this.#restMs));
    }
  }

  noteScan({ within, progress, isOnline, isHosted, tookMs }) {
    if (!isOnline) {
      this.#retry({ progress, isHosted });
      return;
    }
    const { billedRequests, filesToRead, filesArriving } = progress;
    // The files that are tried again add to the next scan's bill.
    const nextBill = billedRequests + progress.filesToRetry / READS_A_LISTING;
    this.#hostPauseMs = billedRequests > 0 ? this.#pauseForBill(nextBill) : 0;
    this.#failuresInARow = 0;
    const wasOnlyFullWalk = !within && filesToRead === filesArriving;
    if (wasOnlyFullWalk) {
      this.#restMs = tookMs * REST_FOR_EACH_WALK;
    }
    const usualMs = Math.max(this.rescanMs, this.#hostPauseMs);
    const waitMs =
      filesArriving > 0 ? Math.min(STILL_ARRIVING_MS, usualMs) : usualMs;
    this.#scheduleFullScan(Math.max(waitMs, this.#restMs));
  }

  stop() {
    clearTimeout(this.#changeTimer);
    clearTimeout(this.#fullScanTimer);
  }

  /** A host may bill a refusal, or block an address for many, so each wait doubles. */
  #retry({ progress, isHosted }) {
    const firstWaitMs = Math.min(WHILE_OFFLINE_MS, this.rescanMs);
    const waitMs = firstWaitMs * 2 ** this.#failuresInARow++;
    this.#hostPauseMs = Math.max(
      isHosted ? Math.min(waitMs, LONGEST_RETRY_MS) : 0,
      // The request that failed is left out of the count.
      this.#pauseForBill(progress.billedRequests - 1),
    );
    this.#scheduleFullScan(Math.max(firstWaitMs, this.#hostPauseMs));
  }

  /** Waits one rescan period for each request, so a large bucket costs what a small one does. */
  #pauseForBill(requests) {
    return Math.min(requests * this.rescanMs, DAY_MS);
  }

  /** A scan that is already due sooner stays as it is. */
  #scheduleFullScan(delayMs) {
    const dueMs = performance.now() + delayMs;
    if (dueMs < this.#fullScanDueMs) {
      clearTimeout(this.#fullScanTimer);
      this.#fullScanDueMs = dueMs;
      this.#fullScanTimer = setTimeout(() => {
        this.#fullScanDueMs = Infinity;
        this.queue.request();
      }, delayMs);
    }
  }
}
