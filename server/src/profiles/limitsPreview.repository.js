import { Injectable } from '@nestjs/common';
import sql from 'sql-template-tag';
import { FILM_AND_TV_WORKS } from '../../../contract/kinds';
import { OLDEST_RATED_AGE } from '../../../contract/ratings';
import { allowedFor, visibleTo, withLimits } from '../access/visibility';
import { Repository } from '../core/repository';
import { SORTS } from '../library/sorts.sql';
import { holds } from '../search/holds.sql';
import { MIN_AGES } from './picks.sql';

const isInSourcesOf = viewer =>
  visibleTo(withLimits(viewer, { ageLimit: null, hasPicks: false }));

const ONLY = {
  seen: viewer => allowedFor(viewer),
  unseen: viewer => sql`not ${allowedFor(viewer)}`,
  unrated: () => sql`i.min_age is null`,
  // These were allowed, and a rating that came later hides them again.
  ratedSince: viewer => sql`
    i.id in (select item_id from (${
      viewer.profile.unsavedPicks
    }) pick where is_allowed)
    and i.min_age <= ${OLDEST_RATED_AGE} and not ${allowedFor(viewer)}`,
};

const matching = (viewer, { kind, only, q = '' }) => sql`
  i.kind = any(${kind ? [kind] : FILM_AND_TV_WORKS}) and ${isInSourcesOf(
  viewer,
)}
  and ${only ? ONLY[only](viewer) : sql`true`}
  and (${holds(sql`i.title`, q)} or i.genre_keys @> lower_each(${[q]}))`;

const countsOf = kind => sql`json_build_object(
  'seenCount', count(*) filter (where kind = ${kind} and is_seen),
  'total', count(*) filter (where kind = ${kind}))`;

/** Here `viewer` has the limits that are tried out, and `owner` has none. */
@Injectable()
export class LimitsPreviewRepository extends Repository {
  limitsOf(profileId) {
    return this.db.one(sql`
      select id, age_limit, allow_unrated, source_ids from profiles
      where id = ${profileId}`);
  }

  count(owner, viewer) {
    return this.db.one(sql`
      select ${countsOf('movie')} as movies, ${countsOf('series')} as series,
        count(*) filter (where is_rated_since) as rated_since_count
      from (
        select i.kind, ${allowedFor(viewer)} as is_seen,
          ${matching(viewer, { only: 'ratedSince' })} as is_rated_since
        from items i where i.kind = any(${FILM_AND_TV_WORKS}) and ${visibleTo(
      owner,
    )}
      ) titles`);
  }

  /** Each title's `pick` is the saved one, or null. */
  titles(viewer, filters, { after, limit }) {
    const { place, order, isAfter } = SORTS.title;
    return this.db.many(sql`
      select i.id, ${place} as place, i.age_rating, i.min_age, ${MIN_AGES} as min_ages,
        (
          select json_build_object('isAllowed', is_allowed, 'upToAge', up_to_age)
          from picks where profile_id = ${viewer.profile.id} and item_id = i.id
        ) as pick
      from items i
      where ${matching(viewer, filters)} and ${
      after ? isAfter(after) : sql`true`
    }
      order by ${order} limit ${limit}`);
  }

  countTitles(viewer, filters) {
    return this.db.value(
      sql`select count(*) from items i where ${matching(viewer, filters)}`,
    );
  }
}
