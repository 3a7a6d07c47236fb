const GATHER_EVENTS_MS = 1000;
const AFTER_TROUBLE_MS = 5000;
const STILL_ARRIVING_MS = 15_000;
const WHILE_OFFLINE_MS = 30_000;
const DEFAULT_RESCAN_MINUTES = 5;
// Timed scans leave the disks alone for many times as long as a walk takes.
const REST_FOR_EACH_WALK = 20;

/** Asks for the scans of one source that no person asks for. */
export class ScanTimers {
  #changedNames = new Set();
  #changeTimer = null;
  #wholeTimer = null;
  #wholeDueMs = Infinity;
  #restMs = 0;

  constructor(queue, { rescanMinutes = DEFAULT_RESCAN_MINUTES }) {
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
    this.#scanWholeWithin(Math.max(AFTER_TROUBLE_MS, this.#restMs));
  }

  noteScan({ within, progress, isOnline, tookMs }) {
    if (!isOnline) {
      this.#scanWholeWithin(Math.min(WHILE_OFFLINE_MS, this.rescanMs));
      return;
    }
    if (!within && progress.filesToRead === progress.filesArriving) {
      this.#restMs = tookMs * REST_FOR_EACH_WALK;
    }
    if (progress.filesArriving > 0) {
      this.#scanWholeWithin(Math.max(STILL_ARRIVING_MS, this.#restMs));
    }
    this.#scanWholeWithin(Math.max(this.rescanMs, this.#restMs));
  }

  stop() {
    clearTimeout(this.#changeTimer);
    clearTimeout(this.#wholeTimer);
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
