import crypto from 'node:crypto';
import { withCodecTag } from './codecNames';
import { Timeline } from './timeline';

/** The segments of one version, made by one plan. All who play it that way share them. */
export class Stream {
  /** For fragmented MP4, each part's header, once ffmpeg has written it. */
  headers = [];
  keepUntilMs = 0;
  #cacheKey = crypto.randomUUID();
  #isDiscarded = false;

  constructor({ version, plan, keyframes }, maker, cache) {
    this.version = version;
    this.plan = plan;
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
        header && withCodecTag(header, part.file.probe.video);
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
