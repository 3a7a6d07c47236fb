import { Injectable } from '@nestjs/common';
import isNil from 'lodash/isNil';
import pickBy from 'lodash/pickBy';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';
import { analyzeAfter } from '../core/statistics';
import {
  lockOwnDetails,
  withDetails,
  withSurroundings,
} from '../details/details.sql';
import { columnsOf, tableOfItems } from '../details/itemColumns.sql';
import { DETAIL_FIELDS } from '../reading/statedDetails';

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
export class SubscribedItemsRepository extends Repository {
  save(subscriptionId, kind, batches) {
    return this.db.transaction(async db => {
      await lockOwnDetails(db);
      const corrected = await db.many(sql`
        select match_key, edits from items
        where subscription_id = ${subscriptionId} and kind = ${kind} and edits <> '{}'`);
      const correctedOfKey = new Map(corrected.map(row => [row.matchKey, row]));
      let savedCount = 0;
      for (const batch of batches) {
        const rows = batch.map(entry => ({
          kind,
          subscriptionId,
          ...entry,
          origins: originsOf(entry),
          edits: correctedOfKey.get(entry.matchKey)?.edits,
          isLive: entry.isLive ?? false,
          missing: false,
        }));
        const items = (await withSurroundings(db, rows)).map(withDetails);
        savedCount += await db.run(sql`
          insert into items (subscription_id, kind, added_at, ${COLUMNS})
          select ${subscriptionId}, ${kind}, coalesce(added_at, now()), ${COLUMNS}
          from ${tableOfItems(items, ['addedAt', ...SAVED])}
          on conflict (subscription_id, kind, match_key) where subscription_id is not null
          do update set (${COLUMNS}) = (${columnsOf(SAVED, 'excluded.')})`);
      }
      await analyzeAfter(db, ['items'], savedCount);
    });
  }

  async idOf(subscriptionId, kind, matchKey) {
    const { id } = await this.db.one(sql`
      select id from items
      where subscription_id = ${subscriptionId} and kind = ${kind}
        and match_key = ${matchKey}`);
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

  known(subscriptionId, kind) {
    return this.db.many(sql`
      select match_key, feed_entry, is_live from items
      where subscription_id = ${subscriptionId} and kind = ${kind}
        and match_key is not null`);
  }

  find(itemId) {
    return this.db.one(sql`
      select i.id, i.kind, i.title, i.duration_sec, i.feed_entry, i.is_live,
        i.subscription_id, s.source_url, s.guide_url, s.listed_at, s.home_origins
      from items i join subscriptions s on s.id = i.subscription_id
      where i.id = ${itemId}`);
  }

  async digests(subscriptionId, kind) {
    const stored = await this.db.many(sql`
      select entry_digest from items
      where subscription_id = ${subscriptionId} and kind = ${kind}
        and match_key is not null and not missing`);
    return new Set(stored.map(item => item.entryDigest));
  }
}
