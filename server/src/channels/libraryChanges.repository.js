import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { CHANNEL_KINDS } from '../../../contract/channelRules';
import { PARENT_KINDS } from '../../../contract/kinds';
import { Repository } from '../core/repository';

// A row's xmin is the transaction that last wrote it, so any write or delete changes this.
const WRITES = sql`concat(count(*), '/', sum(xmin::text::bigint))`;

@Injectable()
export class LibraryChangesRepository extends Repository {
  /**
   * `{ library, watching }`: a text that changes whenever any rule might match other
   * items, and one that does so for the rules about what a profile has seen.
   */
  versions() {
    return this.db.one(sql`
      select concat_ws(' ',
        (
          select ${WRITES} from items
          where kind = any(${[...CHANNEL_KINDS, ...PARENT_KINDS]})
        ),
        (select ${WRITES} from playlists),
        (select string_agg(id::text, '' order by id) from sources where needs_studio),
        (select edition from server_settings)
      ) as library,
      (select ${WRITES} from progress where watched_at is not null) as watching`);
  }

  offlineSourceIds() {
    return this.db.column(
      sql`select id from sources where state = 'offline' order by id`,
    );
  }
}
