import { EventEmitter, once } from 'node:events';
import sumBy from 'lodash/sumBy';

const SPEED_WINDOW_SEGMENTS = 10;
const WORK_TO_JUDGE_SEC = 3;

/** Makes a stream's segments in order, and pauses after the one at `lastWanted`. */
export class EncoderRun {
  isRunning = true;
  /** Why it ended early, if it did. */
  failure = null;
  #changes = new EventEmitter();
  #stopper = new AbortController();
  #recent = [];

  constructor(stream, firstIndex) {
    this.stream = stream;
    this.firstIndex = firstIndex;
    this.lastIndex = stream.timeline.partOf(firstIndex).lastIndex;
    /** The segment that it is making, or will make next. */
    this.next = firstIndex;
    this.lastWanted = firstIndex;
    this.#work();
  }

  /** Seconds made in each second of work, or null while it is too soon to say. */
  get speed() {
    const total = field => sumBy(this.#recent, field);
    const isKnown =
      total('workSec') >= WORK_TO_JUDGE_SEC ||
      this.#recent.length === SPEED_WINDOW_SEGMENTS;
    return isKnown ? total('madeSec') / total('workSec') : null;
  }

  forgetSpeed() {
    this.#recent = [];
  }

  workUntil(index) {
    this.lastWanted = Math.max(this.lastWanted, index);
    this.#changes.emit('change');
  }

  /** Resolves once the run is past this segment, or has ended. */
  async untilPast(index, signal) {
    while (this.isRunning && this.next <= index) {
      await once(this.#changes, 'change', { signal });
    }
  }

  stop() {
    this.isRunning = false;
    this.#stopper.abort();
    this.#changes.emit('change');
  }

  async #work() {
    const { signal } = this.#stopper;
    try {
      let beganMs = performance.now();
      for await (const index of this.stream.make(this.firstIndex, signal)) {
        this.#record(index, performance.now() - beganMs);
        while (this.next > this.lastWanted && index < this.lastIndex) {
          await once(this.#changes, 'change', { signal });
        }
        beganMs = performance.now();
      }
    } catch (error) {
      this.failure = signal.aborted ? null : error;
    } finally {
      this.stop();
    }
  }

  #record(index, workMs) {
    // The first segment's time is mostly spent opening the file and seeking.
    if (index > this.firstIndex) {
      const madeSec = this.stream.timeline.lengthOf(index);
      this.#recent.push({ madeSec, workSec: workMs / 1000 });
      this.#recent = this.#recent.slice(-SPEED_WINDOW_SEGMENTS);
    }
    this.next = index + 1;
    this.#changes.emit('change');
  }
}
