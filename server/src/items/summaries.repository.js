import { Injectable } from '@nestjs/common';
import sql, { raw } from 'sql-template-tag';
import { PARENT_KINDS } from '../../../contract/kinds';
import { visibleTo } from '../access/visibility';
import { shownArtwork } from '../artwork/shownArtwork';
import { Repository } from '../core/repository';
import { allChildrenWatchedBy } from './items.sql';

// Making a Date for each item, only to write it out again, slows a long list.
const ADDED_AT_AS_JSON = sql`
  to_char(i.added_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')`;

const picturesOf = alias =>
  raw(`json_build_object('artwork', ${alias}.artwork,
    'importedArtwork', ${alias}.imported_artwork,
    'chosenArtwork', ${alias}.chosen_artwork)`);

const withArtwork = row =>
  Object.assign(row, {
    artwork: shownArtwork(row.pictures),
    parentArtwork: row.parentPictures && shownArtwork(row.parentPictures),
  });

@Injectable()
export class SummariesRepository extends Repository {
  async byIds(viewer, ids) {
    const profileId = viewer.profile.id;
    const rows = await this.db.many(sql`
      select i.id, i.kind, i.title, i.year, i.genres, i.duration_sec,
        ${ADDED_AT_AS_JSON} as added_at,
        i.parent_id, i.subscription_id, i.series_title, i.season, i.episode,
        i.episode_end, i.artist, i.album, i.disc_no, i.track_no, i.taken_at,
        i.width, i.height, i.thumbhash, i.is_live, i.feed_entry->'hasVideo' as has_video,
        i.thumbhash_of, i.blank_frames, ${picturesOf('i')} as pictures,
        (
          select ${picturesOf('parent')} from items parent
          where parent.id = i.parent_id and ${visibleTo(viewer, 'parent')}
        ) as parent_pictures,
        p.position_sec, p.finished, p.updated_at, p.set_aside_sec,
        (
          select created_at from favorites
          where profile_id = ${profileId} and item_id = i.id
        ) as favorited_at,
        case when i.kind = any(${PARENT_KINDS})
          then coalesce(${allChildrenWatchedBy(viewer)}, false)
          else p.watched_at is not null
        end as is_watched
      from items i
      left join progress p on p.profile_id = ${profileId} and p.item_id = i.id
      where i.id = any(${ids}) and ${visibleTo(viewer)}`);
    return rows.map(withArtwork);
  }
}
