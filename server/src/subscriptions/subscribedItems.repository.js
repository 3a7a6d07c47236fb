import { setImmediate as giveWay } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import chunk from 'lodash/chunk';
import uniqBy from 'lodash/uniqBy';
import sql, { raw } from 'sql-template-tag';
import { Database } from '../core/database';
import { SealedAddressesService } from './sealing/sealedAddresses.service';

const ROWS_AT_ONCE = 200;
const COLUMNS = [
  'parent_id',
  'title',
  'year',
  'description',
  'genres',
  'artist',
  'series_title',
  'season',
  'episode',
  'track_no',
  'duration_sec',
  'age_rating',
  'min_age',
  'artwork',
  'feed_entry',
  'is_live',
  'missing',
  'entry_digest',
];

const columns = (prefix = '') => raw(COLUMNS.map(name => prefix + name).join());
const GIVEN = columns('excluded.');

const rowOf = (entry, digest, { artwork, feedEntry }) => ({
  match_key: entry.matchKey,
  parent_id: entry.parentId,
  title: entry.title,
  year: entry.year,
  description: entry.description,
  genres: entry.genres ?? [],
  artist: entry.artist,
  series_title: entry.seriesTitle,
  season: entry.season,
  episode: entry.episode,
  track_no: entry.trackNo,
  duration_sec: entry.durationSec,
  age_rating: entry.ageRating,
  min_age: entry.minAge,
  artwork,
  feed_entry: feedEntry,
  entry_digest: digest,
  is_live: entry.isLive ?? false,
  missing: false,
  added_at: entry.addedAt,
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
   * entry needs `matchKey` and `title`; `rowOf` lists what else it may have.
   */
  async save(subscriptionId, kind, entries) {
    const changed = await this.#changedAmong(
      subscriptionId,
      kind,
      uniqBy(entries, 'matchKey'),
    );
    await this.db.transaction(async queries => {
      for (const batch of chunk(changed, ROWS_AT_ONCE)) {
        const rows = JSON.stringify(
          batch.map(({ entry, digest }) =>
            rowOf(entry, digest, this.#seal(entry)),
          ),
        );
        await queries.run(sql`
          insert into items (subscription_id, kind, match_key, added_at, ${columns()})
          select ${subscriptionId}, ${kind}, match_key, coalesce(added_at, now()),
            ${columns()}
          from json_populate_recordset(null::items, ${rows})
          on conflict (subscription_id, kind, match_key) where subscription_id is not null
          do update set (${columns()}) = (${GIVEN})`);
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
