import crypto from 'node:crypto';
import { withRightTag } from './codecNames';
import { Timeline } from './timeline';

/** One version under one plan. Everyone who plays it shares its segments. */
export class Stream {
  /** For fragmented MP4, each part's header, once a run has given it. */
  headers = [];
  keepUntilMs = 0;
  #cacheKey = crypto.randomUUID();
  #isDiscarded = false;

  constructor({ key, version, plan, keyframes, subtitleParts }, maker, cache) {
    this.key = key;
    this.version = version;
    this.plan = plan;
    this.subtitleParts = subtitleParts;
    this.timeline = new Timeline(version, keyframes);
    this.maker = maker;
    this.cache = cache;
  }

  /** A finished segment's bytes, or null. */
  read(index) {
    return this.cache.read(this.#cacheKey, index);
  }

  /** The first segment in a range that has yet to be made, or null. */
  firstMissing(fromIndex, toIndex) {
    for (let index = fromIndex; index <= toIndex; index++) {
      if (!this.cache.has(this.#cacheKey, index)) {
        return index;
      }
    }
    return null;
  }

  /** Makes and stores segments as they are asked for, yielding their indexes. */
  async *make(firstIndex, signal) {
    const part = this.timeline.partOf(firstIndex);
    const segments = this.maker.segments(this, firstIndex, signal);
    for await (const { index, data, header } of segments) {
      this.headers[part.no] ??=
        header && withRightTag(header, part.file.probe.video);
      if (!this.cache.has(this.#cacheKey, index)) {
        await this.cache.write(this.#cacheKey, index, data);
      }
      // It may have been discarded while that segment was being written.
      if (this.#isDiscarded) {
        this.discard();
      }
      yield index;
    }
  }

  discard() {
    this.#isDiscarded = true;
    this.cache.drop(this.#cacheKey);
  }
}
