import { setMaxListeners } from 'node:events';
import union from 'lodash/union';

const noProgress = () => ({
  filesFound: 0,
  filesToRead: 0,
  filesRead: 0,
  filesGone: 0,
  filesArriving: 0,
  filesToRetry: 0,
  billedRequests: 0,
});

/** One request that does the work of two. */
const merge = (one, other) => ({
  within: one.within && other.within && union(one.within, other.within),
  isAsked: one.isAsked || other.isAsked,
});

/** Runs one source's scans, one at a time. The requests that wait are merged. */
export class ScanQueue {
  #waiting = null;
  #running = null;
  #whenIdle = null;
  #lastAskedProgress = noProgress();
  #isStopped = false;

  /** `scan({ within, progress, signal })` must not reject. */
  constructor(scan) {
    this.scan = scan;
  }

  /** A routine scan that nobody asked for counts only once it finds a change. */
  get isIndexing() {
    if (!this.#running) {
      return false;
    }
    const { isAsked, progress } = this.#running;
    const hasChanges = progress.filesToRead + progress.filesGone > 0;
    return this.#waiting?.isAsked || isAsked || hasChanges;
  }

  get progress() {
    return this.isIndexing ? this.#running.progress : this.#lastAskedProgress;
  }

  /** `within` names the top folders to scan, or is null for the whole source. */
  request({ within = null, isAsked = false } = {}) {
    if (!this.#isStopped) {
      const request = { within, isAsked };
      this.#waiting = this.#waiting ? merge(this.#waiting, request) : request;
      this.#whenIdle ??= this.#runAll();
    }
  }

  async stop() {
    this.#isStopped = true;
    this.#waiting = null;
    this.#running?.controller.abort();
    await this.#whenIdle;
  }

  async #runAll() {
    while (this.#waiting) {
      const { within, isAsked } = this.#waiting;
      const progress = noProgress();
      const controller = new AbortController();
      setMaxListeners(Infinity, controller.signal);
      this.#waiting = null;
      this.#running = { isAsked, progress, controller };
      await this.scan({ within, progress, signal: controller.signal });
      // This ends the reads that a failed scan left running.
      controller.abort();
      this.#lastAskedProgress = isAsked ? progress : this.#lastAskedProgress;
    }
    this.#running = null;
    this.#whenIdle = null;
  }
}
