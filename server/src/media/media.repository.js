import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';
import { isOnlineOnly, isHosted } from '../access/sources.sql';

@Injectable()
export class MediaRepository extends Repository {
  async kindOf(itemId) {
    const item = await this.db.one(sql`
      select kind from items where id = ${itemId}`);
    return item?.kind;
  }

  /** The items' versions with the files that are there, the best first. */
  versionsOf(itemIds) {
    return this.db.many(sql`
      select v.id, v.item_id, v.label, v.intro_start_sec, v.intro_end_sec,
        v.credits_start_sec,
        json_agg(json_build_object(
          'id', f.id, 'sourceId', f.source_id, 'path', f.path, 'size', f.size,
          'revision', f.revision, 'companions', f.companions,
          'durationSec', f.duration_sec, 'probe', f.probe,
          'headerFormat', f.header_format,
          'isHosted', ${isHosted}, 'isOnlineOnly', ${isOnlineOnly}
        ) order by f.part_no, f.path) filter (where not f.missing) as files
      from versions v
      join files f on f.version_id = v.id
      join sources s on s.id = f.source_id
      where v.item_id = any(${itemIds})
      group by v.id
      order by bool_and(f.missing), bool_or(s.state = 'offline'),
        bool_or(f.problem is not null), sum(f.size) desc, v.id`);
  }

  async storedProbe({ id, revision }) {
    const row = await this.db.one(sql`
      select probe from files where id = ${id} and revision = ${revision}`);
    return row?.probe ?? null;
  }

  /** Does nothing where the file has changed since it was probed. */
  async saveProbe({ id, revision }, probe) {
    await this.db.run(sql`
      update files set probe = ${JSON.stringify(probe)}
      where id = ${id} and revision = ${revision}`);
    await this.db.run(sql`
      update items i set hdr = found.hdr
      from (
        select v.item_id, bool_or(
          coalesce(f.probe #>> '{video,hdr}', f.probe #>> '{video,dolbyVision}')
            is not null
        ) as hdr
        from files probed
        join versions own on own.id = probed.version_id
        join versions v on v.item_id = own.item_id
        join files f on f.version_id = v.id and not f.missing
        where probed.id = ${id}
        group by v.item_id
      ) found
      where i.id = found.item_id and i.hdr <> found.hdr`);
  }

  /** Those of `ids` that are in one of `formats` and have no proxy from the camera. */
  async clipsLackingProxies(ids, formats) {
    const rows = await this.db.many(sql`
      select i.id from items i
      where i.id = any(${ids}) and i.camera_meta ->> 'format' = any(${formats})
        and not exists (
          select from versions v join files f on f.version_id = v.id
          where v.item_id = i.id and not f.missing
            and f.companions @> '[{"role": "proxy"}]'
        )`);
    return rows.map(row => row.id);
  }
}
