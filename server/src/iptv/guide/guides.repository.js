import { pipeline } from 'node:stream/promises';
import { Injectable } from '@nestjs/common';
import { from as copyFrom } from 'pg-copy-streams';
import sql from 'sql-template-tag';
import { Repository } from '../../core/repository';
import { analyzeAfter } from '../../core/statistics';
import { COPY_PROGRAMMES } from './programmeCsv';

// For a channel's last programme, where the guide gives it no end.
const USUAL_LENGTH = '1 hour';

@Injectable()
export class GuidesRepository extends Repository {
  channelsOf(subscriptionId) {
    return this.db.many(sql`
      select id, feed_entry->>'guideId' as guide_id, feed_entry->>'guideName' as guide_name,
        feed_entry->>'name' as name, feed_entry->'shiftHours' as shift_hours
      from items where subscription_id = ${subscriptionId} and kind = 'iptv' and not missing`);
  }

  /** Has every playlist that lacks a guide refreshed at the next chance. */
  markUnguidedAsDue() {
    return this.db.run(sql`
      update subscriptions s set checked_at = null
      where type = 'iptv' and not exists (
        select from iptv_guides g join iptv_guide_links link on link.guide_id = g.id
        where g.subscription_id = s.id
      )`);
  }

  /** The id of a new, unseen guide. It clears away any that was never finished. */
  async begin(subscriptionId) {
    const { id } = await this.db.one(sql`
      with unfinished as (
        delete from iptv_guides g where subscription_id = ${subscriptionId}
          and not exists (select from iptv_guide_links where guide_id = g.id)
      )
      insert into iptv_guides (subscription_id) values (${subscriptionId}) returning id`);
    return id;
  }

  /**
   * Stores programmes as their `csv` arrives, and then shows them through
   * `findLinks()` in place of the guide before, all or nothing.
   */
  fill(subscriptionId, guideId, { csv, findLinks }) {
    return this.db.transaction(async queries => {
      const copy = queries.connection.query(copyFrom(COPY_PROGRAMMES));
      await pipeline(csv, copy);
      const links = findLinks();
      await queries.run(sql`
        delete from iptv_guides where subscription_id = ${subscriptionId} and id <> ${guideId}`);
      await queries.run(sql`
        insert into iptv_guide_links (item_id, guide_id, listing_no, shift)
        select "itemId", ${guideId}, "listingNo", "shiftHours" * interval '1 hour'
        from json_to_recordset(${JSON.stringify(links)})
          as ("itemId" uuid, "listingNo" integer, "shiftHours" real)`);
      const tables = ['iptv_programmes', 'iptv_guide_links'];
      await analyzeAfter(queries, tables, copy.rowCount);
    });
  }

  /**
   * `[{ itemId, start, end, title, caption }]` in order, with `description` if
   * asked. A programme ends, at the latest, when the next one starts.
   */
  slots(itemIds, { from, to, limit, isDescribed = false }) {
    const description = isDescribed ? sql`, description` : sql``;
    return this.db.many(sql`
      select link.item_id, slot.* from iptv_guide_links link, lateral (
        select * from (
          select starts_at + link.shift as start,
            coalesce(
              least(ends_at, lead(starts_at) over (order by starts_at, ends_at)),
              starts_at + ${USUAL_LENGTH}::interval
            ) + link.shift as "end",
            title, subtitle as caption ${description}
          from iptv_programmes
          where guide_id = link.guide_id and listing_no = link.listing_no
        ) programme
        where "end" > start and "end" > ${from} and start < ${to}
        order by start limit ${limit}
      ) slot
      where link.item_id = any(${itemIds}) order by slot.start`);
  }
}
