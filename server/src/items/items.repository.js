import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { visibleTo } from '../access/visibility';
import { Repository } from '../core/repository';
import { EPISODE_TEASER, followsEpisode, playingOrder } from './items.sql';

@Injectable()
export class ItemsRepository extends Repository {
  /** What an item in full has beyond its summary. */
  details(viewer, id) {
    return this.db.one(sql`
      select i.description, i.moods, i.people, i.age_rating, i.collection,
        i.score, i.studios, i.artists, i.hdr, i.camera_meta, i.source_id,
        i.artwork, i.imported_artwork, i.chosen_artwork,
        i.origins ? 'catalogue' as has_catalogue_details
      from items i where i.id = ${id} and ${visibleTo(viewer)}`);
  }

  children(viewer, parentId, kind) {
    return this.db.many(sql`
      select i.id, i.description from items i
      where i.parent_id = ${parentId} and i.kind = ${kind}
        and ${visibleTo(viewer)}
      order by ${playingOrder()}`);
  }

  /** A podcast's episodes or a YouTube channel's videos, newest first. */
  newestChildren(viewer, parentId, limit = null) {
    return this.db.many(sql`
      select i.id, ${EPISODE_TEASER} as description from items i
      where i.parent_id = ${parentId} and ${visibleTo(viewer)}
      order by i.added_at desc, i.id desc limit ${limit}`);
  }

  /** An artist's albums, oldest first, then those that they are a guest on. */
  albumsOf(viewer, artistId) {
    return this.db.many(sql`
      select i.id,
        not i.artists && array[artist.title, artist.origins #>> '{file,title}'] as is_guest
      from items i join items artist on artist.id = ${artistId}
      where ${visibleTo(viewer)} and i.id in (
        select track.parent_id from items track
        where track.kind = 'track' and track.artist_ids @> ${[artistId]}
          and ${visibleTo(viewer, 'track')}
      )
      order by is_guest, i.year, i.sort_title, i.id`);
  }

  /** A list that holds the next episode, or is empty. */
  episodeAfter(viewer, episodeId) {
    return this.db.many(sql`
      select i.id from items played
      join items i on ${followsEpisode('played')}
      where played.id = ${episodeId} and ${visibleTo(viewer)}
      order by ${playingOrder()} limit 1`);
  }
}
