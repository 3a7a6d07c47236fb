import { Dependencies, Injectable } from '@nestjs/common';
import { shortHash } from '../../core/shortHash';
import { unlessAddress } from '../../fetching/addresses';
import { SourceError } from '../../fetching/sourceError';
import { Logins } from '../../locations/logins';

const KEY_IS_LOST =
  "The server's key has changed, so this subscription's address can't be read. Add it again, and everyone's progress and favorites will still be there.";
const EXTENSION = /^[^?]*(\.\w{3,4})(\?|$)/;

/** Throws for a subscription, or one of its items, that was sealed under a lost key. */
export function requireAddress({ sourceUrl, remote }) {
  if (sourceUrl === null || remote?.url === null) {
    throw new SourceError(KEY_IS_LOST);
  }
}

/**
 * Which parts of a subscription and of its items are stored sealed. An address
 * that was sealed under a lost key opens as null.
 */
@Injectable()
@Dependencies(Logins)
export class SealedAddresses {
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

  /** Queries read what stays open. The logo's address is kept with the item's artwork. */
  sealRemote({ url, headers, guid, guideId, guideName, ...open }) {
    return {
      ...open,
      logoUrl: undefined,
      guideId: unlessAddress(guideId),
      guideName: unlessAddress(guideName),
      extension: EXTENSION.exec(url)?.[1],
      sealed: this.logins.seal({ url, headers, guid }),
    };
  }

  openRemote(remote) {
    return remote?.sealed
      ? {
          ...remote,
          ...this.logins.unseal(remote.sealed, { url: null, guid: null }),
        }
      : remote;
  }

  /** The picture at `url`, as `items.artwork` holds it. */
  sealPicture(url) {
    return url
      ? {
          from: 'remote',
          sealedUrl: this.sealUrl(url),
          revision: shortHash(url),
        }
      : undefined;
  }
}
