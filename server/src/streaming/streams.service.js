import { Dependencies, Injectable } from '@nestjs/common';
import { DamagedFileException } from '../media/unplayable';
import { KeyframesService } from './keyframes/keyframes.service';
import { SegmentCacheService } from './segmentCache.service';
import { SegmentMakerService } from './segmentMaker.service';
import { Stream } from './stream';

/** The streams that have been played or prepared lately. */
@Injectable()
@Dependencies(KeyframesService, SegmentMakerService, SegmentCacheService)
export class StreamsService {
  #byKey = new Map();

  constructor(keyframes, maker, cache) {
    this.keyframes = keyframes;
    this.maker = maker;
    this.cache = cache;
  }

  /** Each file's keyframe times, or null where any has no usable index. */
  async keyframesOf(version) {
    const found = await Promise.all(
      version.files.map(file => this.keyframes.of(file)),
    );
    return found.includes(null) ? null : found;
  }

  async open(version, plan) {
    const isCopy = plan.method === 'copy';
    const keyframes = isCopy ? await this.keyframesOf(version) : null;
    if (isCopy && !keyframes) {
      throw new DamagedFileException();
    }
    const files = version.files.map(file => [
      file.id,
      file.path,
      file.revision,
    ]);
    const key = JSON.stringify([files, plan]);
    if (!this.#byKey.has(key)) {
      const details = { version, plan, keyframes };
      this.#byKey.set(key, new Stream(details, this.maker, this.cache));
    }
    return this.#byKey.get(key);
  }

  discardExpired(nowMs) {
    for (const [key, stream] of this.#byKey) {
      if (stream.keepUntilMs < nowMs) {
        this.#byKey.delete(key);
        stream.discard();
      }
    }
  }
}
