import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { kindsWhere } from '../../../contract/kinds';
import { visibleTo } from '../access/visibility';
import { Repository } from '../core/repository';
import { IS_LIVE_PHOTO_VIDEO } from '../photos/photos.sql';

const SINGLE_KINDS = kindsWhere(kind => kind.arrives === 'alone');
const KINDS_BY_PARENT = kindsWhere(kind => kind.arrives === 'byParent');
const KINDS_BY_FOLDER = kindsWhere(kind => kind.arrives === 'byFolder');
// Groups are formed from only this many of the newest items of a kind.
const GROUPED_WINDOW = 1200;
const ARRIVED_TOGETHER = '7 days';

const newestOfEach = (viewer, kinds, limit, condition = sql`true`) => sql`
  unnest(${kinds}::text[]) wanted,
  lateral (
    select i.id, i.kind, i.added_at, i.parent_id, i.source_id, i.folder,
      row_number() over (order by i.added_at desc, i.id desc) as place
    from items i
    where i.kind = wanted and ${condition} and ${visibleTo(viewer)}
    order by i.added_at desc, i.id desc limit ${limit}
  ) i`;

/** What came into the library last. Each row has `{ id, kind, addedAt, count }`. */
@Injectable()
export class ArrivalsRepository extends Repository {
  singles(viewer, limit) {
    const standsAlone = sql`not ${IS_LIVE_PHOTO_VIDEO}`;
    return this.db.many(sql`
      select i.id, i.kind, i.added_at, 1 as count
      from ${newestOfEach(viewer, SINGLE_KINDS, limit, standsAlone)}`);
  }

  /** One row for each series or podcast, with its `parentId` and the new `seasons`. */
  byParent(viewer, limit) {
    return this.db.many(sql`
      select newest.*, arrived.* from (
        select i.kind, i.parent_id, max(i.added_at) as added_at
        from ${newestOfEach(viewer, KINDS_BY_PARENT, GROUPED_WINDOW)}
        group by 1, 2 order by 3 desc, 2 limit ${limit}
      ) newest,
      lateral (
        select (array_agg(i.id))[1] as id, count(*),
          array_remove(array_agg(distinct i.season), null) as seasons
        from items i
        where i.parent_id = newest.parent_id and i.kind = newest.kind
          and ${visibleTo(viewer)}
          and i.added_at > newest.added_at - ${ARRIVED_TOGETHER}::interval
      ) arrived`);
  }

  /** One row for each folder of photos or clips. It `hasMore` if not all were counted. */
  byFolder(viewer, limit) {
    return this.db.many(sql`
      select (array_agg(id order by place))[1] as id, kind, source_id, folder,
        max(added_at) as added_at, count(*), max(place) = ${GROUPED_WINDOW} as has_more
      from (
        select i.*,
          max(i.added_at) over (partition by i.kind, i.source_id, i.folder) as newest_at
        from ${newestOfEach(viewer, KINDS_BY_FOLDER, GROUPED_WINDOW)}
      ) arrivals
      where added_at > newest_at - ${ARRIVED_TOGETHER}::interval
      group by kind, source_id, folder order by max(added_at) desc, 1 limit ${limit}`);
  }
}
