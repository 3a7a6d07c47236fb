import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { visibleTo } from '../access/visibility';
import { Repository } from '../core/repository';
import { EPISODE_TEASER, watchedBy } from '../items/items.sql';

const ORDERS = {
  newest: { direction: sql`desc`, follows: sql`<` },
  oldest: { direction: sql`asc`, follows: sql`>` },
};

const episodesOf = (viewer, showId, { unplayed }) => sql`
  from items i
  where i.parent_id = ${showId} and ${visibleTo(viewer)}
    and ${unplayed ? sql`not ${watchedBy(viewer)}` : sql`true`}`;

@Injectable()
export class EpisodesRepository extends Repository {
  count(viewer, showId, query) {
    return this.db.value(
      sql`select count(*) ${episodesOf(viewer, showId, query)}`,
    );
  }

  /** The cursor is the id of the episode that the page follows. */
  page(viewer, showId, query) {
    const { order, cursor, limit } = query;
    const { direction, follows } = ORDERS[order];
    const afterCursor = sql`(i.added_at, i.id) ${follows} (select added_at, id from items where id = ${cursor})`;
    return this.db.many(sql`
      select i.id, ${EPISODE_TEASER} as description
      ${episodesOf(viewer, showId, query)}
        and ${cursor ? afterCursor : sql`true`}
      order by i.added_at ${direction}, i.id ${direction} limit ${limit}`);
  }
}
