const GATHER_EVENTS_MS = 1000;
const AFTER_TROUBLE_MS = 5000;
const STILL_ARRIVING_MS = 15_000;
const WHILE_OFFLINE_MS = 30_000;
const LONGEST_RETRY_MS = 15 * 60_000;
const DAY_MS = 24 * 3600_000;
// On Amazon S3, one listing costs as much as this many reads.
const READS_A_LISTING = 12.5;
// Timed scans leave the disks alone for many times as long as a walk takes.
const REST_FOR_EACH_WALK = 20;

/** Asks for the scans of one source that no person asks for. */
export class ScanTimers {
  #changedNames = new Set();
  #changeTimer = null;
  #wholeTimer = null;
  #wholeDueMs = Infinity;
  #restMs = 0;
  #failuresInARow = 0;
  // The least wait before a scan of a host that bills requests or is refusing them.
  #pauseMs = 0;
  #heedsTroubleFromMs = 0;

  constructor(queue, { rescanMinutes }) {
    this.queue = queue;
    this.rescanMs = rescanMinutes * 60_000;
  }

  /** The watcher saw something under these top names, or anywhere for null. */
  noteChange(names) {
    if (!names) {
      this.#scanWholeWithin(GATHER_EVENTS_MS);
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
    if (performance.now() >= this.#heedsTroubleFromMs) {
      this.#heedsTroubleFromMs = performance.now() + this.#pauseMs;
      this.#scanWholeWithin(Math.max(AFTER_TROUBLE_MS, this.#restMs));
    }
  }

  noteScan({ within, progress, isOnline, isHosted, tookMs }) {
    if (!isOnline) {
      this.#retry({ progress, isHosted });
      return;
    }
    const { billedRequests, filesToRetry } = progress;
    this.#failuresInARow = 0;
    this.#pauseMs =
      billedRequests &&
      this.#pauseAfter(billedRequests + filesToRetry / READS_A_LISTING);
    if (!within && progress.filesToRead === progress.filesArriving) {
      this.#restMs = tookMs * REST_FOR_EACH_WALK;
    }
    if (progress.filesArriving > 0) {
      this.#scanWholeWithin(Math.max(STILL_ARRIVING_MS, this.#restMs));
    }
    this.#scanWholeWithin(Math.max(this.rescanMs, this.#restMs, this.#pauseMs));
  }

  stop() {
    clearTimeout(this.#changeTimer);
    clearTimeout(this.#wholeTimer);
  }

  /** A host may bill a refusal, or block an address for many, so each wait doubles. */
  #retry({ progress, isHosted }) {
    const firstWaitMs = Math.min(WHILE_OFFLINE_MS, this.rescanMs);
    const waitMs = firstWaitMs * 2 ** this.#failuresInARow++;
    this.#pauseMs = Math.max(
      isHosted ? Math.min(waitMs, LONGEST_RETRY_MS) : 0,
      // The request that failed is left out of the count.
      this.#pauseAfter(progress.billedRequests - 1),
    );
    this.#scanWholeWithin(Math.max(firstWaitMs, this.#pauseMs));
  }

  /** Waits one rescan period for each request, so a large bucket costs what a small one does. */
  #pauseAfter(requests) {
    return Math.min(requests * this.rescanMs, DAY_MS);
  }

  #scanWholeWithin(delayMs) {
    const dueMs = performance.now() + delayMs;
    if (dueMs < this.#wholeDueMs) {
      clearTimeout(this.#wholeTimer);
      this.#wholeDueMs = dueMs;
      this.#wholeTimer = setTimeout(() => {
        this.#wholeDueMs = Infinity;
        this.queue.request();
      }, delayMs);
    }
  }
}
