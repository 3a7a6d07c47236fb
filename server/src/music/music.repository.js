import { randomUUID } from 'node:crypto';
import { Injectable } from '@nestjs/common';
import sql, { join } from 'sql-template-tag';
import { MAX_SELECTION_LENGTH } from '../../../contract/music';
import { visibleOfKind, visibleTo } from '../access/visibility';
import { Repository } from '../core/repository';
import { playingOrder } from '../items/items.sql';
import { labelsOf } from '../items/labels.sql';
import { sampleOf } from '../items/sample.sql';

const MAX_LABELS = 100;

function isTrackOf(viewer, { artistId, genre, mood } = {}) {
  const conditions = [
    visibleOfKind(viewer, 'track'),
    artistId && sql`i.artist_ids @> ${[artistId]}`,
    genre && sql`i.genre_keys @> lower_each(${[genre]})`,
    mood &&
      sql`i.moods <> '{}' and lower_each(i.moods) @> lower_each(${[mood]})`,
  ];
  return join(conditions.filter(Boolean), ' and ');
}

@Injectable()
export class MusicRepository extends Repository {
  /** Tracks on a drive that is away would only be skipped, so none is drawn. */
  shuffle(viewer, filter) {
    const condition = sql`${isTrackOf(viewer, filter)}
      and i.source_id not in (select id from sources where state = 'offline')`;
    const drawn = sampleOf(condition, {
      pivot: randomUUID(),
      limit: MAX_SELECTION_LENGTH,
    });
    return this.db.many(sql`select id from ${drawn} i order by random()`);
  }

  /** The commonest 'genres' or 'moods'. */
  labels(viewer, column) {
    return this.db.column(sql`
      select name from ${labelsOf(column, isTrackOf(viewer))}
      order by item_count desc, name limit ${MAX_LABELS}`);
  }

  /** Album by album, oldest first, and then the tracks that have none. */
  tracksBy(viewer, artistId) {
    return this.db.many(sql`
      select i.id from items i left join items album on album.id = i.parent_id
      where ${isTrackOf(viewer, { artistId })}
      order by album.year, album.sort_title, album.id, ${playingOrder()}
      limit ${MAX_SELECTION_LENGTH}`);
  }

  /** The artists on a track or on an album, those with most tracks first. */
  artistsOf(viewer, itemId) {
    return this.db.many(sql`
      select credited.id from items i, unnest(i.artist_ids) credited (id)
      where (i.id = ${itemId} or i.parent_id = ${itemId})
        and ${isTrackOf(viewer)}
      group by credited.id
      order by count(*) desc, min(i.track_no), credited.id`);
  }

  /** What a podcast episode's address says of its file. */
  enclosuresOf(viewer, itemIds) {
    return this.db.many(sql`
      select i.id as item_id, concat('episode', i.feed_entry ->> 'extension') as path
      from items i
      where i.id = any(${itemIds}) and i.kind = 'podcastEpisode'
        and ${visibleTo(viewer)}`);
  }

  /** What is known of each track's file without opening it. */
  filesOf(viewer, itemIds) {
    return this.db.many(sql`
      select distinct on (i.id) i.id as item_id, f.path, f.size, f.duration_sec,
        f.version_id, f.probe ->> 'container' as container,
        f.probe #>> '{audio,0,codec}' as codec
      from items i
      join versions v on v.item_id = i.id
      join files f on f.version_id = v.id and not f.missing
      where i.id = any(${itemIds}) and ${isTrackOf(viewer)}
      order by i.id, f.problem is not null, f.size desc`);
  }
}
