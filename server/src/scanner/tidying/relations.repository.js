import { Dependencies, Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { FILM_AND_TV_WORKS } from '../../../../contract/kinds';
import { Database } from '../../core/database';
import { handDownRatings } from '../../edits/seasonRatings.sql';
import { VARIOUS_ARTISTS } from '../../reading/artistCredits';
import { byIndex } from '../byIndex.sql';
import { uncorrected } from '../indexing/itemColumns.sql';

const MOST_COPIES = 10;

/** Settles the details that items take from one another. */
@Injectable()
@Dependencies(Database)
export class RelationsRepository {
  constructor(db) {
    this.db = byIndex(db);
  }

  linkExtras(sourceId) {
    return this.db.run(sql`
      with by_folder as materialized (
        select jsonb_object_agg(folder, id) as ids from (
          select folder, (array_agg(id))[1] as id from items
          where source_id = ${sourceId} and kind = any(${FILM_AND_TV_WORKS})
            and not missing and folder is not null
          group by folder having count(*) = 1
        ) alone
      ), links as materialized (
        select extra.id, coalesce(
          (select id from items
            where source_id = ${sourceId} and kind = extra.extra_of ->> 'kind'
              and match_key = extra.extra_of ->> 'matchKey' limit 1),
          (select (ids ->> (extra.extra_of ->> 'folder'))::uuid from by_folder)
        ) as owner_id
        from items extra where source_id = ${sourceId} and kind = 'extra'
      )
      update items i
      set (parent_id, age_rating, min_age) = (o.id, o.age_rating, o.min_age)
      from links left join items stored on stored.id = links.owner_id
      left join ${uncorrected('stored')} o on true
      where i.id = links.id and (i.parent_id, i.age_rating, i.min_age)
        is distinct from (o.id, o.age_rating, o.min_age)`);
  }

  /** A new, unrated copy of a file takes the rating that the owner gave that file. */
  rateCopies(sourceId, foundAt) {
    return this.db.run(sql`
      update items i set carried_edits = carried_edits || original.rating
      from versions v join files own on own.version_id = v.id, lateral (
        select jsonb_build_object('age_rating', age_rating, 'min_age', min_age) as rating
        from (
          select version_id, path from files
          where partial_hash = own.partial_hash and id <> own.id limit ${MOST_COPIES}
        ) f
        join items o on o.id = (select item_id from versions where id = f.version_id)
        where split_part(f.path, '/', -1) = split_part(own.path, '/', -1)
          and o.scanned ? 'min_age' and o.min_age is not null
        order by o.min_age desc limit 1
      ) original
      where exists (select from profiles where age_limit is not null)
        and i.id = v.item_id and v.item_id = any(array(
          select id from items where source_id = ${sourceId} and found_at = ${foundAt}
            and min_age is null and kind <> 'extra'))`);
  }

  rateArrivalsInSeasons(sourceId, foundAt) {
    return this.db.run(
      handDownRatings(
        sql`f.source_id = ${sourceId} and i.found_at = ${foundAt}`,
      ),
    );
  }

  /** An artist is as old in the collection as their first track. */
  dateArtists(sourceId) {
    return this.db.run(sql`
      update items i set added_at = earliest.added_at
      from (
        select artist_id, min(added_at) as added_at
        from items, unnest(artist_ids) artist_id
        where source_id = ${sourceId} and kind = 'track' group by artist_id
      ) earliest
      where i.id = earliest.artist_id and i.added_at > earliest.added_at`);
  }

  repeatSeriesDetails(sourceId) {
    const repeated = sql`
      s.title, coalesce(nullif(s.genres, '{}'), e.genres),
      coalesce(nullif(s.moods, '{}'), e.moods),
      case when e.min_age > coalesce(s.min_age, -1) then e.age_rating
        else coalesce(s.age_rating, e.age_rating) end,
      greatest(s.min_age, e.min_age)`;
    return this.db.run(sql`
      with behind (id, title, genres, moods, age_rating, min_age) as materialized (
        select e.id, ${repeated}
        from items series, ${uncorrected('series')} s, lateral (
          select e.* from items child, ${uncorrected('child')} e
          where child.parent_id = series.id offset 0
        ) e
        where series.source_id = ${sourceId} and series.kind = 'series'
          and e.kind = 'episode'
          and (e.series_title, e.genres, e.moods, e.age_rating, e.min_age)
            is distinct from (${repeated})
      )
      update items i set (series_title, genres, moods, age_rating, min_age)
        = (b.title, b.genres, b.moods, b.age_rating, b.min_age)
      from behind b where i.id = b.id`);
  }

  /** The one artist who leads every track, or else Various Artists. */
  guessAlbumArtists(sourceId) {
    return this.db.run(sql`
      with guesses as materialized (
        select album.id, (
          select case when count(distinct artists[1]) > 1
            then ${VARIOUS_ARTISTS} else min(artists[1]) end
          from items where parent_id = album.id and not missing
        ) as artist
        from items album
        where source_id = ${sourceId} and kind = 'album' and is_artist_guessed
          and not missing
      )
      update items i set artist = guesses.artist,
        artists = array_remove(array[guesses.artist], null)
      from guesses
      where i.id = guesses.id and i.artist is distinct from guesses.artist`);
  }

  /**
   * A renamed folder takes its corrections along, for the files that come later.
   * It counts as renamed once it is empty and nothing else is under the new name.
   */
  followRenamedFolders(sourceId) {
    const itemsIn = folder => sql`
      select from items
      where source_id = ${sourceId} and not missing and is_within(folder, ${folder})`;
    return this.db.transaction(async db => {
      const renamedCount = await db.run(sql`
        update folder_edits f set folder = renamed_to, renamed_to = null
        where source_id = ${sourceId} and renamed_to <> ''
          and not exists (${itemsIn(sql`f.folder`)})
          and not exists (${itemsIn(sql`f.renamed_to`)}
            and not carried_edits ?& array(select jsonb_object_keys(f.edits)))
          and not exists (
            select from folder_edits where source_id = ${sourceId}
              and folder <> f.folder and f.renamed_to in (folder, renamed_to))`);
      if (renamedCount > 0) {
        await db.run(sql`
          update items i set carried_edits = '{}'
          where source_id = ${sourceId} and carried_edits <> '{}'
            and carried_edits <@ (
              select jsonb_object_agg(key, value order by length(f.folder))
              from folder_edits f, jsonb_each(f.edits)
              where f.source_id = i.source_id and is_within(i.folder, f.folder))`);
      }
    });
  }
}
