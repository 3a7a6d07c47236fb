import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../../core/repository';
import { analyzeAfter } from '../../core/statistics';
import { layAgain, lockAllDetails } from '../../details/details.sql';
import {
  chosenPictures,
  dropPreparedDownloads,
  keptWith,
  untickEverywhere,
} from '../../items/removal.sql';
import { retireItems } from '../../items/references.sql';

// A channel or a broadcast may have ended, so only a refresh lists it again.
const RETURNS_AT_ONCE = sql`
  match_key is not null and (kind = 'radio' or not is_live)`;

@Injectable()
export class RemovedSubscriptionsRepository extends Repository {
  async keptWith(id) {
    const { kept } = await this.db.one(
      sql`select ${keptWith(sql`i.subscription_id = ${id}`)} as kept`,
    );
    return kept;
  }

  /** A guide is large and can be fetched again, so it goes. */
  remove(id) {
    return this.db.run(sql`
      with removed as (update subscriptions set removed_at = now() where id = ${id}),
        guides as (delete from iptv_guides where subscription_id = ${id}),
        downloads as (${dropPreparedDownloads(sql`i.subscription_id = ${id}`)})
      update items set missing = true where subscription_id = ${id} and not missing`);
  }

  async restore(id) {
    const itemCount = await this.db.run(sql`
      with restored as (
        update subscriptions set removed_at = null, checked_at = null where id = ${id})
      update items set missing = false
      where subscription_id = ${id} and ${RETURNS_AT_ONCE}`);
    await analyzeAfter(this.db, ['items'], itemCount);
  }

  untick(id) {
    return this.db.run(untickEverywhere(id));
  }

  /**
   * Moves the items of a removed subscription into its twin, where each takes the
   * place of the item that has its key in `newKeys`, or else its own key.
   */
  handOver(removedId, twinId, { newKeys, passesTicks }) {
    return this.db.transaction(async db => {
      await lockAllDetails(db);
      const moves = await db.many(sql`
        update items old
        set (feed_entry, missing, artwork) = (new.feed_entry, new.missing, new.artwork),
          origins = jsonb_set_lax(old.origins, '{file,trackNo}',
            new.origins #> '{file,trackNo}', null_value_treatment => 'delete_key'),
          entry_digest = null,
          edits = old.edits || new.edits,
          chosen_artwork = old.chosen_artwork || new.chosen_artwork
        from items new
        where old.subscription_id = ${removedId} and new.subscription_id = ${twinId}
          and new.kind = old.kind
          and new.match_key = coalesce(${newKeys}::jsonb ->> old.match_key, old.match_key)
        returning new.id as from_id, old.id as to_id`);
      await retireItems(db, moves);
      await db.run(sql`
        update items set subscription_id = ${twinId},
          missing = missing and not (${RETURNS_AT_ONCE})
        where subscription_id = ${removedId}`);
      await layAgain(db, sql`subscription_id = ${twinId}`);
      await db.run(sql`
        update profiles set source_ids = source_ids || ${twinId}::uuid
        where ${passesTicks} and ${removedId} = any(source_ids)
          and ${twinId} <> all(source_ids)`);
      await db.run(untickEverywhere(removedId));
      await db.run(sql`delete from subscriptions where id = ${removedId}`);
    });
  }

  /** `{ pictures }` that the owner chose for its items, or null where it is not removed. */
  async erase(id) {
    const erased = await this.db.one(sql`
      with erased as (
        delete from subscriptions s where id = ${id} and removed_at is not null
        returning id, ${chosenPictures(
          sql`i.subscription_id = s.id`,
        )} as pictures
      ), unticked as (${untickEverywhere(sql`(select id from erased)`)})
      select pictures, (select count(*) from items where subscription_id = ${id})
      from erased`);
    await analyzeAfter(this.db, ['items'], erased?.count ?? 0);
    return erased;
  }
}
