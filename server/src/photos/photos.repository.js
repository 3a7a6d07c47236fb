import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { Repository } from '../core/repository';
import { inAlbum, orderOf, shotsOf } from './photos.sql';

const selected = (viewer, album) =>
  sql`${shotsOf(viewer)} and ${inAlbum(album)}`;

/**
 * `album` is `{ sourceId, folder }`, or empty for the whole timeline. Days are
 * selected as text, since pg would read a date in the server's zone.
 */
@Injectable()
export class PhotosRepository extends Repository {
  /** `[{ id, place }]`, starting `after` a place or `from` a month or a day. */
  page(viewer, album, { after, from, offset = 0, limit }) {
    const { columns, place, order, isAfter, isFrom } = orderOf(album);
    return this.db.many(sql`
      select i.id, ${place} as place from (
        select i.id, ${columns} from items i
        where ${selected(viewer, album)}
          and ${after ? isAfter(after) : sql`true`}
          and ${from ? isFrom(from) : sql`true`}
        order by ${order} offset ${offset} limit ${limit}
      ) i
      order by ${order}`);
  }

  count(viewer, album) {
    return this.db.value(
      sql`select count(*) from items i where ${selected(viewer, album)}`,
    );
  }

  /** `[{ day, count }]`, oldest first. */
  days(viewer, album) {
    return this.db.many(sql`
      select to_char(i.timeline_day::timestamp, 'YYYY-MM-DD') as day, count(*)
      from items i where ${selected(viewer, album)}
      group by i.timeline_day order by i.timeline_day`);
  }

  /** The folders, latest photo first. Each row has the `total` of folders. */
  albums(viewer, { offset, limit }) {
    return this.db.many(sql`
      select a.source_id, a.folder, a.count, a.total,
        to_char(a.first_day::timestamp, 'YYYY-MM-DD') as first_day,
        to_char(a.last_day::timestamp, 'YYYY-MM-DD') as last_day,
        (select name from sources where id = a.source_id) as source_name,
        (
          select i.id from items i
          where i.source_id = a.source_id and i.folder = a.folder
            and i.timeline_day = a.first_day and ${shotsOf(viewer)}
          order by i.kind = 'photo' desc, i.taken_at, i.sort_title limit 1
        ) as cover_id
      from (
        select i.source_id, i.folder, count(*), count(*) over () as total,
          min(i.timeline_day) as first_day, max(i.timeline_day) as last_day
        from items i where ${shotsOf(viewer)}
        group by i.source_id, i.folder
        order by last_day desc, i.folder, i.source_id
        offset ${offset} limit ${limit}
      ) a
      order by a.last_day desc, a.folder, a.source_id`);
  }

  sourceName(sourceId) {
    return this.db.value(sql`select name from sources where id = ${sourceId}`);
  }
}
