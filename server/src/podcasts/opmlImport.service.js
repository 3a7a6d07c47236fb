import { Dependencies, Injectable } from '@nestjs/common';
import { namesHomeHost, typedAddress } from '../fetching/addresses';
import { FetcherService } from '../fetching/fetcher.service';
import { NotAtHomeError } from '../fetching/sourceError';
import { targetOf, typedBy } from '../fetching/targets';
import { decodeXml } from '../core/decodeText';
import { SubscriptionsService } from '../subscriptions/subscriptions.service';
import { readOpml } from './readOpml';

export const MAX_OPML_BYTES = 5e6;

const LIMITS = { maxBytes: MAX_OPML_BYTES, timeoutMs: 20_000 };

/** Subscribes to every feed in an OPML file. Each gives `{ added, alreadyThere, skipped }`. */
@Injectable()
@Dependencies(SubscriptionsService, FetcherService)
export class OpmlImportService {
  constructor(subscriptions, fetcher) {
    this.subscriptions = subscriptions;
    this.fetcher = fetcher;
  }

  async fromTextOrAddress(caller, opml) {
    if (/[<\s]/.test(opml)) {
      return this.#import(caller, opml, null);
    }
    const sourceUrl = typedAddress(opml);
    const { bytes } = await this.fetcher.read(
      targetOf(typedBy(caller, { sourceUrl })),
      LIMITS,
    );
    return this.#import(caller, decodeXml(bytes), sourceUrl);
  }

  fromFile(caller, bytes) {
    return this.#import(caller, decodeXml(bytes), null);
  }

  async #import(caller, text, listedAt) {
    const { feeds, skipped } = readOpml(text);
    // The feeds are read later, so refuse now what is sure to fail then.
    if (!caller.isAtHome && feeds.some(feed => namesHomeHost(feed.sourceUrl))) {
      throw new NotAtHomeError(
        'That list names a feed on the home network. Import it while this phone is at home.',
      );
    }
    const added = await this.subscriptions.addUnread(
      caller,
      feeds.map(feed => ({ ...feed, type: 'podcast', listedAt })),
    );
    return { added, alreadyThere: feeds.length - added, skipped };
  }
}
