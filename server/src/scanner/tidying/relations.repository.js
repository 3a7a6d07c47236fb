import { Injectable } from '@nestjs/common';
import keyBy from 'lodash/keyBy';
import sql from 'sql-template-tag';
import { FILM_AND_TV_WORKS } from '../../../../contract/kinds';
import { Repository } from '../../core/repository';
import {
  layAgain,
  lockOwnDetails,
  reviseItems,
} from '../../details/details.sql';
import { withoutNeedlessCarrying } from '../../details/folderEdits';
import { VARIOUS_ARTISTS } from '../../reading/artistCredits';
import { withGuessedArtist } from '../../details/guessedArtist';

const isAmong = items => sql`id = any(${items.map(item => item.id)})`;

/** Settles what items take from one another. */
@Injectable()
export class RelationsRepository extends Repository {
  /** An extra belongs to the film or series of its name, or the only one in its folder. */
  linkExtras(sourceId) {
    const owner = sql`coalesce(
      (select id from items
        where source_id = ${sourceId} and kind = extra.extra_of ->> 'kind'
          and match_key = extra.extra_of ->> 'matchKey' limit 1),
      (select (array_agg(id))[1] from items
        where source_id = ${sourceId} and kind = any(${FILM_AND_TV_WORKS})
          and folder = extra.extra_of ->> 'folder' and not missing
        having count(*) = 1))`;
    const link = sql`
      update items extra set parent_id = ${owner}
      where source_id = ${sourceId} and kind = 'extra'
        and parent_id is distinct from ${owner}
      returning id`;
    return this.#changeDetails(async db => {
      await layAgain(db, isAmong(await db.many(link)));
    });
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

  /** The one artist who leads every track, or else Various Artists. */
  guessAlbumArtists(sourceId) {
    const artist = sql`(
      select case when count(distinct artists[1]) > 1
        then ${VARIOUS_ARTISTS} else min(artists[1]) end
      from items where parent_id = album.id and not missing)`;
    const guess = sql`
      update items album set artists = array_remove(array[${artist}], null)
      where source_id = ${sourceId} and kind = 'album' and is_artist_guessed
        and not missing and artists[1] is distinct from ${artist}
      returning id, artists[1] as artist`;
    return this.#changeDetails(async db => {
      const guesses = await db.many(guess);
      const guessOfId = keyBy(guesses, 'id');
      await reviseItems(db, isAmong(guesses), album =>
        withGuessedArtist(album, guessOfId[album.id].artist),
      );
    });
  }

  /**
   * A renamed folder takes its corrections along, for the files that come later.
   * It counts as renamed once it is empty and nothing else is under the new name.
   */
  followRenamedFolders(sourceId) {
    const itemsIn = folder => sql`
      select from items
      where source_id = ${sourceId} and not missing and is_within(folder, ${folder})`;
    const isEmptied = sql`not exists (${itemsIn(sql`f.folder`)})`;
    // An item that came from the folder carries each of its corrections.
    const holdsOthers = sql`exists (${itemsIn(sql`f.renamed_to`)}
      and not carried_edits ?& array(select jsonb_object_keys(f.edits)))`;
    const isNameTaken = sql`exists (
      select from folder_edits where source_id = ${sourceId}
        and folder <> f.folder and f.renamed_to in (folder, renamed_to))`;
    return this.#changeDetails(async db => {
      const renamedCount = await db.run(sql`
        update folder_edits f set folder = renamed_to, renamed_to = null
        where source_id = ${sourceId} and renamed_to <> ''
          and ${isEmptied} and not ${holdsOthers} and not ${isNameTaken}`);
      if (renamedCount > 0) {
        const isCarrying = sql`source_id = ${sourceId} and carried_edits <> '{}'`;
        await reviseItems(db, isCarrying, withoutNeedlessCarrying);
      }
    });
  }

  #changeDetails(work) {
    return this.db.transaction(async db => {
      await lockOwnDetails(db);
      await work(db);
    });
  }
}
