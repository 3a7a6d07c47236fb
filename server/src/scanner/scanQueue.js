import { setMaxListeners } from 'node:events';

const noProgress = () => ({
  filesFound: 0,
  filesToRead: 0,
  filesRead: 0,
  filesGone: 0,
  filesArriving: 0,
  filesToRetry: 0,
  billedRequests: 0,
});

/** Top folders from two requests. Null stands for the whole source. */
const both = (some, others) =>
  some && others && [...new Set([...some, ...others])];

/** One source's scans: one at a time, with the requests that wait made into one. */
export class ScanQueue {
  progress = noProgress();
  #next = null;
  #current = null;
  #loop = null;
  #isStopped = false;

  /** `scan({ within, progress, signal })` must not reject. */
  constructor(scan) {
    this.scan = scan;
  }

  /** A routine look that nobody asked for counts only once it finds a change. */
  get isIndexing() {
    const { isAsked, progress } = this.#current ?? {};
    const hasChanges =
      progress && progress.filesToRead + progress.filesGone > 0;
    return Boolean(this.#next?.isAsked || isAsked || hasChanges);
  }

  /** The counts of the scan that is indexing, or else of the last one asked for. */
  get shownProgress() {
    return this.isIndexing ? this.#current.progress : this.progress;
  }

  request({ within = null, isAsked = false } = {}) {
    if (this.#isStopped) {
      return;
    }
    this.#next = {
      within: this.#next ? both(this.#next.within, within) : within,
      isAsked: isAsked || this.#next?.isAsked,
    };
    this.#loop ??= this.#runAll();
  }

  async stop() {
    this.#isStopped = true;
    this.#next = null;
    this.#current?.controller.abort();
    await this.#loop;
  }

  async #runAll() {
    while (this.#next) {
      const { within, isAsked } = this.#next;
      const progress = noProgress();
      const controller = new AbortController();
      setMaxListeners(Infinity, controller.signal);
      this.#next = null;
      this.#current = { isAsked, progress, controller };
      await this.scan({ within, progress, signal: controller.signal });
      // Ends the reads that a failed scan left running.
      controller.abort();
      this.progress = isAsked ? progress : this.progress;
    }
    this.#current = null;
    this.#loop = null;
  }
}
