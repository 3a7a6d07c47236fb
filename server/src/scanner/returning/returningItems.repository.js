import keyBy from 'lodash/keyBy';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import sql from 'sql-template-tag';
import { FILM_AND_TV_VIDEOS } from '../../../../contract/kinds';
import { nameOf } from '../../core/paths';
import {
  isLastingRating,
  rateAtLeast,
  reviseItems,
} from '../../details/details.sql';
import { seasonRatingOf } from '../../details/seasonRatings';
import { RATING } from '../../reading/ageRatings';
import { rateCopies } from '../indexing/rateCopies.sql';
import { mergeIntoOld, tableOfPairs } from '../tidying/merges.sql';

// A film or an episode is the same work under its name, whatever its file holds.
const WORK_KEY = sql`
  case when i.kind = any(${FILM_AND_TV_VIDEOS}) then i.kind || i.match_key end`;

const FILES = sql`
  select f.source_id, f.path, f.size, f.modified_ms, f.partial_hash, i.id as item_id,
    case when i.kind <> 'extra' then i.parent_id end as parent_id,
    least(i.found_at, s.removed_at) as found_at, ${WORK_KEY} as work_key
  from files f
  join sources s on s.id = f.source_id
  join versions v on v.id = f.version_id
  join items i on i.id = v.item_id`;

/** The items of removed sources, and the files that may be theirs. */
export class ReturningItemsRepository {
  constructor(db, removedIds) {
    this.db = db;
    this.removedIds = removedIds;
  }

  /** Gives all of the source's files where `since` is null. */
  filesFoundSince(sourceId, since) {
    return this.db.many(sql`
      ${FILES} where f.source_id = ${sourceId} and not f.missing
        and i.found_at >= ${since ?? '-infinity'}`);
  }

  /** The files of removed sources that share a content or a name with one of these. */
  filesLike(files) {
    const anyOf = valueOf => sql`any(${files.map(valueOf)}::text[])`;
    return this.db.many(sql`
      ${FILES} where f.source_id = any(${this.removedIds}) and (
        f.partial_hash = ${anyOf(file => file.partialHash)}
        or split_part(f.path, '/', -1) = ${anyOf(file => nameOf(file.path))}
        or ${WORK_KEY} = ${anyOf(file => file.workKey)})`);
  }

  /** `{ oldId, newId }` of these tracks' artists and their namesakes in the source. */
  pairArtists(trackIds, sourceId) {
    return this.db.many(sql`
      select distinct on (new.id) old.id as old_id, new.id as new_id
      from items old join items new on new.match_key = old.match_key
      where new.source_id = ${sourceId} and new.kind = 'artist'
        and old.source_id = any(${this.removedIds}) and old.id in (
          select unnest(artist_ids) from items where id = any(${trackIds}))`);
  }

  /**
   * An episode that this scan made may hold its season's rating as its own correction.
   * A merge would let that replace the rating that the owner gave the old episode.
   */
  dropSeasonRatings(found, scanStartedAt) {
    const hasRatedOriginal = sql`found_at = ${scanStartedAt} and id in (
      select new_id from ${tableOfPairs(found)}
      join items old on old.id = old_id where old.edits ? 'minAge')`;
    return reviseItems(this.db, hasRatedOriginal, ({ edits }) => ({
      edits: omit(edits, RATING),
    }));
  }

  /** An item that only this scan made is known to no phone, so its row can go. */
  async mergeIntoOld(found, scanStartedAt) {
    await mergeIntoOld(this.db, found);
    const newIds = found.map(pair => pair.newId);
    await this.db.run(sql`
      delete from items where id = any(${newIds}) and found_at = ${scanStartedAt}`);
  }

  /** Leaves out extras, since each takes the rating of its film or series. */
  ratingsOf(ids) {
    return this.db.many(sql`
      select id, age_rating, min_age from items
      where id = any(${ids}) and min_age is not null and kind <> 'extra'`);
  }

  /** The lowest rating among the children of each series or album. */
  lowestRatingsIn(parentIds) {
    return this.db.many(sql`
      select distinct on (parent_id) parent_id as id, age_rating, min_age from items
      where parent_id = any(${parentIds}) and kind <> 'extra'
      order by parent_id, min_age nulls first`);
  }

  rateAtLeast(ratings) {
    return rateAtLeast(this.db, ratings);
  }

  /** A new copy of one of these files was indexed before the original got its rating back. */
  rateCopies(paths, sourceId, foundAt) {
    return rateCopies(this.db, paths, { sourceId, foundAt });
  }

  /** A new episode was indexed before its series and folder got their corrections back. */
  rateArrivalsInSeasons(sourceId, foundAt) {
    const isArrival = sql`source_id = ${sourceId} and found_at = ${foundAt}
      and parent_id in (select id from items where edits ? 'minAge')`;
    return reviseItems(this.db, isArrival, ({ parent, folders, edits }) => ({
      edits: { ...seasonRatingOf(parent, folders), ...edits },
    }));
  }

  /**
   * Separates what is still in a removed source from these series, albums and artists.
   * It is read again if the source returns. It carries its rating, since the NFO
   * file that gave it may have left with the series.
   */
  async releaseLeftBehind(groupIds) {
    const isLeft = sql`source_id = any(${this.removedIds})`;
    await this.db.run(sql`
      update files f set fingerprint = null from versions v
      where f.version_id = v.id and v.item_id in (
        select id from items, unnest(artist_ids || parent_id) group_id
        where ${isLeft} and group_id = any(${groupIds}))`);
    const released = await this.db.many(sql`
      update items set parent_id = null, artist_ids = '{}'
      where ${isLeft} and parent_id = any(${groupIds})
      returning id, age_rating, min_age`);
    const shownBefore = keyBy(released, 'id');
    const ids = Object.keys(shownBefore);
    await reviseItems(this.db, sql`id = any(${ids})`, ({ id, carriedEdits }) =>
      isLastingRating(shownBefore[id])
        ? {
            carriedEdits: { ...carriedEdits, ...pick(shownBefore[id], RATING) },
          }
        : {},
    );
  }
}
