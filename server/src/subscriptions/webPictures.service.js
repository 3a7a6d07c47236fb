import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import { LRUCache } from 'lru-cache';
import { ImagesService } from '../images/images.service';
import { OriginalsService } from '../artwork/originals.service';
import { FetcherService } from '../fetching/fetcher.service';
import { targetOf } from '../fetching/targets';
import { pictureUrlOf } from './sealing/sealedAddresses.service';
import { SubscribedItemsService } from './subscribedItems.service';

const LIMITS = { maxBytes: 25e6, timeoutMs: 20_000 };
const INLINE_LIMITS = { ...LIMITS, timeoutMs: 4000 };
const INLINE_BOX = { width: 240, height: 240 };
const RETRY_AFTER_MS = 5 * 60_000;

/** Fetches the pictures that feeds name, so that no phone has to. */
@Injectable()
@Dependencies(
  SubscribedItemsService,
  FetcherService,
  OriginalsService,
  ImagesService,
)
export class WebPicturesService {
  // Playlists are full of dead logos, and each would hold up the living ones.
  #recentFailures = new LRUCache({ max: 20_000, ttl: RETRY_AFTER_MS });

  constructor(items, fetcher, originals, images) {
    this.items = items;
    this.fetcher = fetcher;
    this.originals = originals;
    this.images = images;
  }

  onModuleInit() {
    this.originals.addOrigin('web', async (item, picture, options) =>
      this.images.open(await this.#read(item, picture), options),
    );
  }

  /** A small `data:` address for the picture of what is not an item yet, or null. */
  async inline(source, url) {
    if (!url) {
      return null;
    }
    try {
      const { bytes } = await this.fetcher.read(
        targetOf(source, url),
        INLINE_LIMITS,
      );
      const image = await this.images.open(bytes);
      const small = await this.images.toWebp(image, INLINE_BOX);
      return `data:image/webp;base64,${small.toString('base64')}`;
    } catch {
      return null;
    }
  }

  async #read({ id }, { revision }) {
    const item = await this.items.find(id);
    const url = item && pictureUrlOf(item, revision);
    if (url && !this.#recentFailures.has(revision)) {
      try {
        return (await this.fetcher.read(targetOf(item, url), LIMITS)).bytes;
      } catch {
        this.#recentFailures.set(revision, true);
      }
    }
    throw new NotFoundException("That picture can't be fetched.");
  }
}
