import { Injectable } from '@nestjs/common';
import chunk from 'lodash/chunk';
import sql from 'sql-template-tag';
import { kindsWhere } from '../../../../contract/kinds';
import { Repository } from '../../core/repository';
import { describeLocation } from '../../locations/describeLocation';

const KINDS = kindsWhere(
  kind => kind.isFilmOrTv || kind.isMusic || kind.isVideoFile,
);
const ITEMS_A_PAGE = 500;

@Injectable()
export class OurItemsRepository extends Repository {
  /** The items that another server may know too, with all that they are matched by. */
  async *pages() {
    const ids = await this.db.column(
      sql`select id from items where kind = any(${KINDS}) and not missing`,
    );
    for (const page of chunk(ids, ITEMS_A_PAGE)) {
      yield await this.#describe(page);
    }
  }

  async #describe(ids) {
    const sources = await this.db.many(sql`select id, location from sources`);
    const items = await this.db.many(sql`
      select i.id, i.kind, i.source_id, i.parent_id, i.match_key, i.folder, i.artist,
        i.season, i.episode, i.episode_end, i.duration_sec,
        i.origins #> '{file,title}' as named_title,
        i.origins #> '{file,year}' as named_year,
        i.origins #> '{nfo,databaseIds}' as nfo_ids,
        to_json(array(
          select f.path from versions v join files f on f.version_id = v.id
          where v.item_id = i.id and not f.missing
        )) as paths
      from items i where i.id = any(${ids})`);
    const pathOfSource = new Map(
      sources.map(({ id, location }) => [id, describeLocation(location).path]),
    );
    return items.map(item =>
      Object.assign(item, { sourcePath: pathOfSource.get(item.sourceId) }),
    );
  }
}
