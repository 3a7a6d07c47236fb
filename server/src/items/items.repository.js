import { Dependencies, Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { visibleTo } from '../access/visibility';
import { Database } from '../core/database';
import { followsEpisode, playingOrder } from './items.sql';

@Injectable()
@Dependencies(Database)
export class ItemsRepository {
  constructor(db) {
    this.db = db;
  }

  /** What an item in full has beyond its summary. */
  details(viewer, id) {
    return this.db.one(sql`
      select i.description, i.moods, i.people, i.age_rating, i.collection,
        i.artists, i.hdr, i.camera_meta, i.source_id,
        i.artwork || i.chosen_artwork as artwork
      from items i where i.id = ${id} and ${visibleTo(viewer)}`);
  }

  children(viewer, parentId, kind) {
    const order =
      kind === 'podcastEpisode' ? sql`i.added_at desc, i.id` : playingOrder();
    return this.db.many(sql`
      select i.id, i.description from items i
      where i.parent_id = ${parentId} and i.kind = ${kind} and ${visibleTo(
      viewer,
    )}
      order by ${order}`);
  }

  /** An artist's albums, oldest first, then those that they are a guest on. */
  albumsOf(viewer, { sourceId, title }) {
    return this.db.many(sql`
      select i.id, not i.artists @> ${[title]} as is_guest from items i
      where ${visibleTo(viewer)} and i.kind = 'album' and i.id in (
        select coalesce(work.parent_id, work.id) from items work
        where work.source_id = ${sourceId} and work.artists @> ${[title]}
          and ${visibleTo(viewer, 'work')}
      )
      order by is_guest, i.year, i.sort_title, i.id`);
  }

  episodeAfter(viewer, episodeId) {
    return this.db.one(sql`
      select i.id from items played
      join items i on ${followsEpisode('played')}
      where played.id = ${episodeId} and ${visibleTo(viewer)}
      order by ${playingOrder()} limit 1`);
  }
}
