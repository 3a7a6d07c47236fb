import { Dependencies, Injectable } from '@nestjs/common';
import mapValues from 'lodash/mapValues';
import { shortHash } from '../../core/shortHash';
import { unlessAddress } from '../../fetching/addresses';
import { SourceError } from '../../fetching/sourceError';
import { LoginsService } from '../../locations/logins.service';

const KEY_IS_LOST =
  "The server's key has changed, so this subscription's address can't be read. Add it again, and everyone's progress and favorites will still be there.";
const EXTENSION = /^[^?]*(\.\w{3,4})(\?|$)/;

const pictureAt = url =>
  url ? { from: 'web', revision: shortHash(url) } : undefined;

/** The address of one of an opened item's pictures. */
export const pictureUrlOf = ({ feedEntry }, revision) =>
  feedEntry.pictureUrls?.find(url => shortHash(url) === revision);

/** Throws for a subscription, or one of its items, that was sealed under a lost key. */
export function requireAddress({ sourceUrl, feedEntry }) {
  if (sourceUrl === null || feedEntry?.url === null) {
    throw new SourceError(KEY_IS_LOST);
  }
}

/**
 * Which parts of a subscription and of its items are stored sealed. An address
 * that was sealed under a lost key opens as null.
 */
@Injectable()
@Dependencies(LoginsService)
export class SealedAddressesService {
  constructor(logins) {
    this.logins = logins;
  }

  sealUrl(url) {
    return url ? this.logins.seal(url) : null;
  }

  openUrl(sealed) {
    return sealed ? this.logins.unseal(sealed, null) : null;
  }

  sealSubscription({ sourceUrl, guideUrl, listedAt, state = {}, ...rest }) {
    return {
      ...rest,
      sourceUrl: this.sealUrl(sourceUrl),
      guideUrl: this.sealUrl(guideUrl),
      listedAt: this.sealUrl(listedAt),
      state: { sealed: this.logins.seal(state) },
    };
  }

  openSubscription(row) {
    const sourceUrl = this.openUrl(row.sourceUrl);
    return {
      ...row,
      sourceUrl,
      guideUrl: this.openUrl(row.guideUrl),
      listedAt: this.openUrl(row.listedAt),
      state: row.state?.sealed ? this.logins.unseal(row.state.sealed) : {},
      error: sourceUrl ? row.error : KEY_IS_LOST,
    };
  }

  /** An item's `artwork` and `feed_entry` columns. The fields that queries need stay unsealed. */
  sealItem(feedEntry, pictureUrlByRole) {
    const { url, headers, guid, guideId, guideName, ...open } = feedEntry ?? {};
    const pictureUrls = Object.values(pictureUrlByRole).filter(Boolean);
    return {
      artwork: mapValues(pictureUrlByRole, pictureAt),
      feedEntry: {
        ...open,
        // A channel's logo is among its pictures.
        logoUrl: undefined,
        guideId: unlessAddress(guideId),
        guideName: unlessAddress(guideName),
        extension: url?.match(EXTENSION)?.[1],
        sealed: this.logins.seal({ url, headers, guid, pictureUrls }),
      },
    };
  }

  /** Equal for entries that would give the same row. An item keeps its first `addedAt`. */
  digestOf(entry) {
    return this.logins.digestOf({ ...entry, addedAt: null });
  }

  openFeedEntry(feedEntry) {
    return feedEntry?.sealed
      ? {
          ...feedEntry,
          ...this.logins.unseal(feedEntry.sealed, { url: null, guid: null }),
        }
      : feedEntry;
  }
}
