import { setImmediate as giveWay } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import chunk from 'lodash/chunk';
import isNil from 'lodash/isNil';
import pickBy from 'lodash/pickBy';
import uniqBy from 'lodash/uniqBy';
import sql from 'sql-template-tag';
import { Database } from '../core/database';
import {
  lockOwnDetails,
  withDetails,
  withSurroundings,
} from '../details/details.sql';
import { columnsOf, tableOfItems } from '../details/itemColumns.sql';
import { DETAIL_FIELDS } from '../reading/statedDetails';
import { SealedAddressesService } from './sealing/sealedAddresses.service';

const ROWS_AT_ONCE = 200;
const SAVED = [
  ...DETAIL_FIELDS,
  'origins',
  'matchKey',
  'parentId',
  'durationSec',
  'artwork',
  'feedEntry',
  'isLive',
  'missing',
  'entryDigest',
];
const COLUMNS = columnsOf(SAVED);

/** An entry in a feed or playlist is to its item what a name and tags are to a file's. */
const originsOf = entry => ({
  file: pickBy(
    entry,
    (value, field) => DETAIL_FIELDS.includes(field) && !isNil(value),
  ),
});

/** The rows in `items` that come from subscriptions. */
@Injectable()
@Dependencies(Database, SealedAddressesService)
export class SubscribedItemsRepository {
  constructor(db, addresses) {
    this.db = db;
    this.addresses = addresses;
  }

  /**
   * Adds entries, or updates those whose `matchKey` is known, all or none. An
   * entry needs `matchKey` and `title`; it may have the rest of `SAVED`, and
   * `addedAt`, `pictureUrl` and `backdropUrl`.
   */
  async save(subscriptionId, kind, entries) {
    const changed = await this.#changedAmong(
      subscriptionId,
      kind,
      uniqBy(entries, 'matchKey'),
    );
    if (changed.length === 0) {
      return;
    }
    await this.db.transaction(async db => {
      await lockOwnDetails(db);
      const corrected = await db.many(sql`
        select match_key, edits from items
        where subscription_id = ${subscriptionId} and kind = ${kind} and edits <> '{}'`);
      const correctedOfKey = new Map(corrected.map(row => [row.matchKey, row]));
      for (const batch of chunk(changed, ROWS_AT_ONCE)) {
        const rows = batch.map(({ entry, digest }) => ({
          ...entry,
          ...this.#seal(entry),
          kind,
          subscriptionId,
          origins: originsOf(entry),
          edits: correctedOfKey.get(entry.matchKey)?.edits,
          entryDigest: digest,
          isLive: entry.isLive ?? false,
          missing: false,
        }));
        const items = (await withSurroundings(db, rows)).map(withDetails);
        await db.run(sql`
          insert into items (subscription_id, kind, added_at, ${COLUMNS})
          select ${subscriptionId}, ${kind}, coalesce(added_at, now()), ${COLUMNS}
          from ${tableOfItems(items, ['addedAt', ...SAVED])}
          on conflict (subscription_id, kind, match_key) where subscription_id is not null
          do update set (${COLUMNS}) = (${columnsOf(SAVED, 'excluded.')})`);
      }
    });
  }

  /** Like `save`, for one entry. Resolves to its item's id. */
  async saveOne(subscriptionId, kind, entry) {
    await this.save(subscriptionId, kind, [entry]);
    const { id } = await this.db.one(sql`
      select id from items
      where subscription_id = ${subscriptionId} and kind = ${kind}
        and match_key = ${entry.matchKey}`);
    return id;
  }

  /** Takes all other items out of the lists. They keep their favorites, should they return. */
  hideAllBut(subscriptionId, kind, matchKeys) {
    return this.db.run(sql`
      update items set missing = true
      where subscription_id = ${subscriptionId} and kind = ${kind} and not missing
        and match_key not in (select unnest(${matchKeys}::text[]))`);
  }

  noteDuration(itemId, measuredSec) {
    return this.db.run(sql`
      update items set duration_sec = ${measuredSec},
        feed_entry = feed_entry || ${JSON.stringify({ measuredSec })}
      where id = ${itemId}`);
  }

  async known(subscriptionId, kind) {
    const items = await this.db.many(sql`
      select match_key, feed_entry, is_live from items
      where subscription_id = ${subscriptionId} and kind = ${kind}
        and match_key is not null`);
    for (const batch of chunk(items, ROWS_AT_ONCE)) {
      batch.forEach(
        item => (item.feedEntry = this.addresses.openFeedEntry(item.feedEntry)),
      );
      await giveWay();
    }
    return items;
  }

  /** An item with its subscription's addresses, so that `targetOf` takes it; or null. */
  async find(itemId) {
    const item = await this.db.one(sql`
      select i.id, i.kind, i.title, i.duration_sec, i.feed_entry, i.is_live,
        i.subscription_id, s.source_url, s.guide_url, s.listed_at, s.home_origins
      from items i join subscriptions s on s.id = i.subscription_id
      where i.id = ${itemId}`);
    return (
      item && {
        ...this.addresses.openSubscription(item),
        feedEntry: this.addresses.openFeedEntry(item.feedEntry),
      }
    );
  }

  #seal({ feedEntry, pictureUrl: primary, backdropUrl: backdrop }) {
    return this.addresses.sealItem(feedEntry, { primary, backdrop });
  }

  async #changedAmong(subscriptionId, kind, entries) {
    const stored = await this.db.many(sql`
      select entry_digest from items
      where subscription_id = ${subscriptionId} and kind = ${kind}
        and match_key is not null and not missing`);
    const digests = new Set(stored.map(item => item.entryDigest));
    return entries
      .map(entry => ({ entry, digest: this.addresses.digestOf(entry) }))
      .filter(({ digest }) => !digests.has(digest));
  }
}
