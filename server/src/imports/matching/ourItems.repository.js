import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { kindsWhere } from '../../../../contract/kinds';
import { Repository } from '../../core/repository';
import { describeLocation } from '../../locations/describeLocation';

const KINDS = kindsWhere(
  kind => kind.isFilmOrTv || kind.isMusic || kind.isVideoFile,
);

@Injectable()
export class OurItemsRepository extends Repository {
  /** The items that another server may know too, with all that they are matched by. */
  async list() {
    const sources = await this.db.many(sql`select id, location from sources`);
    const items = await this.db.many(sql`
      select i.id, i.kind, i.source_id, i.parent_id, i.match_key, i.folder, i.artist,
        i.season, i.episode, i.episode_end, i.duration_sec,
        i.origins #> '{file,title}' as named_title,
        i.origins #> '{file,year}' as named_year,
        i.origins #> '{nfo,databaseIds}' as nfo_ids,
        coalesce(present.paths, '[]') as paths
      from items i left join (
        select v.item_id, json_agg(f.path) as paths
        from versions v join files f on f.version_id = v.id
        where not f.missing group by v.item_id
      ) present on present.item_id = i.id
      where i.kind = any(${KINDS}) and not i.missing`);
    const pathOfSource = new Map(
      sources.map(({ id, location }) => [id, describeLocation(location).path]),
    );
    return items.map(item =>
      Object.assign(item, { sourcePath: pathOfSource.get(item.sourceId) }),
    );
  }
}
