import { Injectable } from '@nestjs/common';
import sql, { empty } from 'sql-template-tag';
import { visibleTo } from '../access/visibility';
import { Repository } from '../core/repository';
import { SORTS } from '../library/sorts.sql';

const CAMERA = sql`i.camera_meta ->> 'camera'`;
const FORMAT = sql`i.camera_meta ->> 'format'`;

const clipsOf = viewer => sql`i.kind = 'rawClip' and ${visibleTo(viewer)}`;

@Injectable()
export class ClipsRepository extends Repository {
  /** `{ id, format, sourceName }`, or nothing for an item that is no clip. */
  find(itemId) {
    return this.db.one(sql`
      select i.id, ${FORMAT} as format, s.name as source_name
      from items i join sources s on s.id = i.source_id
      where i.id = ${itemId} and i.kind = 'rawClip'`);
  }

  /** The latest first. */
  page(viewer, { camera, format }, { after, limit }) {
    const { place, order, isAfter } = SORTS.taken;
    return this.db.many(sql`
      select i.id, ${place} as place, ${CAMERA} as camera, ${FORMAT} as format
      from items i
      where ${clipsOf(viewer)}
        ${camera ? sql`and ${CAMERA} = ${camera}` : empty}
        ${format ? sql`and ${FORMAT} = ${format}` : empty}
        ${after ? sql`and ${isAfter(after)}` : empty}
      order by ${order} limit ${limit}`);
  }

  /** `[{ camera, format, count }]` */
  counts(viewer) {
    return this.db.many(sql`
      select ${CAMERA} as camera, ${FORMAT} as format, count(*)
      from items i where ${clipsOf(viewer)} group by 1, 2`);
  }
}
