import { Dependencies, Injectable } from '@nestjs/common';
import { typedAddress } from '../fetching/addresses';
import { Fetcher } from '../fetching/fetcher';
import { targetOf } from '../fetching/targets';
import { decodeText } from '../reading/decodeText';
import { SubscriptionsService } from '../subscriptions/subscriptions.service';
import { readOpml } from './readOpml';

export const MAX_OPML_BYTES = 5e6;

const LIMITS = { maxBytes: MAX_OPML_BYTES, timeoutMs: 20_000 };

/** Subscribes to every feed in an OPML file. Each gives `{ added, alreadyThere, skipped }`. */
@Injectable()
@Dependencies(SubscriptionsService, Fetcher)
export class OpmlImport {
  constructor(subscriptions, fetcher) {
    this.subscriptions = subscriptions;
    this.fetcher = fetcher;
  }

  async fromTextOrAddress(opml) {
    if (/[<\s]/.test(opml)) {
      return this.#import(opml, null);
    }
    const sourceUrl = typedAddress(opml);
    const { bytes } = await this.fetcher.read(targetOf({ sourceUrl }), LIMITS);
    return this.#import(decodeText(bytes), sourceUrl);
  }

  fromFile(bytes) {
    return this.#import(decodeText(bytes), null);
  }

  async #import(text, listedAt) {
    const { feeds, skipped } = readOpml(text);
    const added = await this.subscriptions.addUnread(
      feeds.map(feed => ({ ...feed, type: 'podcast', listedAt })),
    );
    return { added, alreadyThere: feeds.length - added, skipped };
  }
}
