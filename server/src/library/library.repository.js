import { Injectable } from '@nestjs/common';
import sql, { join } from 'sql-template-tag';
import { aboutKind, LISTED_KINDS, PARENT_KINDS } from '../../../contract/kinds';
import { allowedFor, visibleOfKind, visibleTo } from '../access/visibility';
import { Repository } from '../core/repository';
import { allChildrenWatchedBy, watchedBy } from '../items/items.sql';
import { labelsOf } from '../items/labels.sql';
import { SORTS } from './sorts.sql';

function isUnwatched(viewer, kind) {
  const itself = sql`not ${watchedBy(viewer)}`;
  const anyChild = sql`not ${allChildrenWatchedBy(viewer)}`;
  if (kind) {
    return aboutKind(kind).holds ? anyChild : itself;
  }
  return sql`case when i.kind = any(${PARENT_KINDS})
    then ${anyChild} else ${itself} end`;
}

function matching(viewer, { kind, genre, year, unwatched }) {
  const conditions = [
    kind
      ? visibleOfKind(viewer, kind)
      : sql`i.kind = any(${LISTED_KINDS}) and ${visibleTo(viewer)}`,
    genre && sql`i.genre_keys @> lower_each(${[genre]})`,
    // The index holds the year negated, so that the newest comes first.
    year !== undefined && sql`i.year_key = ${-year}`,
    unwatched && isUnwatched(viewer, kind),
  ];
  return join(conditions.filter(Boolean), ' and ');
}

@Injectable()
export class LibraryRepository extends Repository {
  /**
   * `[{ id, place }]`. An index keeps each kind in order, so a list of every kind
   * merges the first rows of each, and does not sort the whole library.
   */
  page(viewer, filters, { sort, after, offset, limit }) {
    const { columns, place, order, isAfter } = SORTS[sort];
    const kinds = filters.kind ? [filters.kind] : LISTED_KINDS;
    const firstOfEach = kinds.map(
      kind => sql`(
        select i.id, ${columns} from items i
        where ${matching(viewer, { ...filters, kind })}
          and ${after ? isAfter(after) : sql`true`}
        order by ${order} limit ${offset + limit}
      )`,
    );
    return this.db.many(sql`
      select i.id, ${place} as place from (
        select * from (${join(firstOfEach, ' union all ')}) i
        order by ${order} offset ${offset} limit ${limit}
      ) i
      order by ${order}`);
  }

  count(viewer, filters) {
    return this.db.value(
      sql`select count(*) from items i where ${matching(viewer, filters)}`,
    );
  }

  genres(viewer, kind) {
    return this.db.column(sql`
      select name from ${labelsOf('genres', matching(viewer, { kind }))}
      order by sort_key(name) collate "C"`);
  }

  years(viewer, kind) {
    return this.db.column(sql`
      select -i.year_key as year from items i
      where ${matching(viewer, { kind })} and i.year_key < 0
      group by i.year_key order by i.year_key`);
  }

  /** `[{ initial, count }]` in title order. */
  initials(viewer, filters) {
    return this.db.many(sql`
      select left(i.sort_title, 1) as initial, count(*) from items i
      where ${matching(viewer, filters)} group by 1 order by 1`);
  }

  /** Whether the `wider` viewer sees anything of this kind that `viewer` does not. */
  seesMore(wider, viewer, kind) {
    return this.db.value(sql`select exists (
      select from items i
      where ${matching(wider, { kind })} and not ${allowedFor(viewer)})`);
  }

  hasSources({ hiddenSourceIds }) {
    return this.db.value(
      sql`select exists (
        select from sources where id <> all(${hiddenSourceIds}) and removed_at is null)`,
    );
  }
}
