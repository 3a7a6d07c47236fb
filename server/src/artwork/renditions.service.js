import os from 'node:os';
import { Dependencies, Injectable } from '@nestjs/common';
import memoize from 'lodash/memoize';
import pLimit from 'p-limit';
import { ARTWORK_WIDTHS_PX } from '../../../contract/artwork';
import { nullAfter } from '../core/nullAfter';
import { SharedWork } from '../derived/sharedWork';
import { ArtworkCacheService } from './artworkCache.service';
import { ImagesService } from '../images/images.service';
import { OriginalsService } from './originals.service';

const ORIGINALS_AT_ONCE = Math.min(4, Math.max(3, os.availableParallelism()));
// If a sleeping drive takes longer than this, a smaller copy is sent meanwhile.
const TIMEOUT_MS = 8000;

/** A rung is one of the standard widths. This is the narrowest that is wide enough. */
const rungFor = width =>
  ARTWORK_WIDTHS_PX.find(rung => rung >= width) ?? ARTWORK_WIDTHS_PX.at(-1);

/** Pictures at the standard widths, each made once however many ask for it. */
@Injectable()
@Dependencies(ArtworkCacheService, OriginalsService, ImagesService)
export class RenditionsService {
  #making = new SharedWork();
  // A queue for each source, so that a hung share holds up no other.
  #queueOfSource = memoize(() => pLimit(ORIGINALS_AT_ONCE));

  constructor(cache, originals, images) {
    this.cache = cache;
    this.originals = originals;
    this.images = images;
  }

  onModuleDestroy() {
    this.#making.stop();
  }

  /** `{ bytes, isStandIn }` of one of an item's pictures. */
  make(item, picture, width, { isBackground = false } = {}) {
    const rung = rungFor(width);
    return this.#making.join(
      `${picture.revision}-${rung}`,
      (signal, how) => this.#find(item, picture, rung, { signal, ...how }),
      undefined,
      { isBackground },
    );
  }

  /** Like `make`, but where the original is away a smaller copy stands in. */
  async makeOrStandIn(item, picture, width) {
    const made = this.make(item, picture, width);
    const inTime = await nullAfter(TIMEOUT_MS, made).catch(() => null);
    return inTime ?? (await this.standIn(picture.revision)) ?? made;
  }

  /** The picture at this width if it has been made before, or null. */
  async cached(revision, width) {
    const bytes = await this.cache.get(revision, rungFor(width));
    return bytes && { bytes, isStandIn: false };
  }

  /** The widest copy that has been made before, or null. */
  async standIn(revision) {
    const bytes = await this.#firstCached(
      revision,
      ARTWORK_WIDTHS_PX.toReversed(),
    );
    return bytes && { bytes, isStandIn: true };
  }

  async #find(item, picture, rung, options) {
    const cached = await this.cached(picture.revision, rung);
    if (cached) {
      return cached;
    }
    const made =
      (await this.#fromWiderCopy(picture, rung)) ??
      (await this.#fromOriginal(item, picture, rung, options));
    if (!made.isStandIn) {
      await this.cache.put(picture.revision, rung, made.bytes);
    }
    return made;
  }

  async #fromWiderCopy({ revision }, rung) {
    const widerRungs = ARTWORK_WIDTHS_PX.filter(other => other > rung);
    const wider = await this.#firstCached(revision, widerRungs);
    return (
      wider && {
        bytes: await this.images.encode(await this.images.open(wider), rung),
      }
    );
  }

  #fromOriginal(item, picture, rung, options) {
    const inTurn = this.#queueOfSource(item.sourceId ?? item.subscriptionId);
    return inTurn(async () => {
      options.signal.throwIfAborted();
      const { image, isStandIn } = await this.originals.open(item, picture, {
        ...options,
        width: rung,
      });
      return { bytes: await this.images.encode(image, rung), isStandIn };
    });
  }

  async #firstCached(revision, rungs) {
    for (const rung of rungs) {
      const bytes = await this.cache.get(revision, rung);
      if (bytes) {
        return bytes;
      }
    }
    return null;
  }
}
