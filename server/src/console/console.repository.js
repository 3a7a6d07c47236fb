import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { visibleTo } from '../access/visibility';
import { Repository } from '../core/repository';

@Injectable()
export class ConsoleRepository extends Repository {
  newest(viewer, { kinds, limit }) {
    return this.db.many(sql`
      select i.id from items i
      where i.kind = any(${kinds}) and ${visibleTo(viewer)}
      order by i.added_at desc, i.id limit ${limit}`);
  }

  /** In the order of `ids`. */
  picturedItems(viewer, ids) {
    return this.db.many(sql`
      select i.id, i.kind, i.title, i.year, i.artist,
        i.series_title, i.season, i.episode,
        i.artwork, i.imported_artwork, i.chosen_artwork
      from unnest(${ids}::uuid[]) with ordinality as wanted (id, place)
      join items i on i.id = wanted.id
      where ${visibleTo(viewer)}
      order by wanted.place`);
  }
}
