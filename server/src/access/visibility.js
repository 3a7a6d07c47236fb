import sql, { join, raw } from 'sql-template-tag';
import { kindsWhere } from '../../../contract/kinds';

// These never carry a rating, so lacking one is no reason to hide them.
const KINDS_WITHOUT_RATINGS = kindsWhere(kind => !kind.needsRating);
const KINDS_WITH_PICKS = [...kindsWhere(kind => kind.isFilmOrTv), 'extra'];

const BELOW_EVERY_AGE = -1;
const ABOVE_EVERY_AGE = 1000;

function withinAge({ ageLimit, allowUnrated }, item) {
  if (ageLimit === null) {
    return sql`true`;
  }
  const whenUnrated = allowUnrated
    ? sql`true`
    : sql`${item}.kind = any(${KINDS_WITHOUT_RATINGS})`;
  return sql`coalesce(${item}.min_age <= ${ageLimit}, ${whenUnrated})`;
}

/** A profile's picks, as rows of `(item_id, is_allowed, up_to_age)`. */
export const savedPicksOf = profileId => sql`
  select item_id, is_allowed, up_to_age from picks where profile_id = ${profileId}`;

/**
 * A pick gives a movie or series, with its episodes and extras, an age limit of its
 * own, which lets in what is unrated. It reaches only as far as the rating that the
 * owner saw, so a higher one that comes later hides the title again.
 */
function withinPickOrAge(profile, item) {
  const picks = profile.unsavedPicks ?? savedPicksOf(profile.id);
  const ageLimit = profile.ageLimit ?? ABOVE_EVERY_AGE;
  // PostgreSQL builds this once, which is quicker than a subquery for each item.
  const limitByTitle = sql`(
    select jsonb_object_agg(item_id, case when is_allowed
      then greatest(up_to_age, ${ageLimit}) else ${BELOW_EVERY_AGE} end)
    from (${picks}) pick)`;
  const titleId = sql`coalesce(${item}.parent_id, ${item}.id)::text`;
  return sql`coalesce(
    case when ${item}.kind = any(${KINDS_WITH_PICKS})
      then coalesce(${item}.min_age, 0) <= (${limitByTitle} -> ${titleId})::integer end,
    ${withinAge(profile, item)})`;
}

/**
 * The part of `visibleTo` that is about permission: the edition, and the profile's
 * sources, age limit and picks. It holds for items with missing files too.
 */
export function allowedFor({ hiddenSourceIds, profile }, alias = 'i') {
  const item = raw(alias);
  const origin = sql`coalesce(${item}.source_id, ${item}.subscription_id)`;
  const conditions = [];
  if (hiddenSourceIds.length > 0) {
    conditions.push(sql`${origin} <> all(${hiddenSourceIds})`);
  }
  if (profile.sourceIds) {
    conditions.push(sql`${origin} = any(${profile.sourceIds})`);
  }
  conditions.push(
    profile.hasPicks
      ? withinPickOrAge(profile, item)
      : withinAge(profile, item),
  );
  return sql`(${join(conditions, ' and ')})`;
}

/**
 * The one visibility rule, as a condition on the `items` row named `alias`.
 * Every read, count and signed address of an item passes it.
 */
export function visibleTo(viewer, alias = 'i') {
  return sql`(not ${raw(alias)}.missing and ${allowedFor(viewer, alias)})`;
}

/**
 * The visible items `i` of one kind. Where picks can't apply, it leaves them out, so
 * that an index still holds all that the rule reads.
 */
export function visibleOfKind(viewer, kind) {
  const judged = KINDS_WITH_PICKS.includes(kind)
    ? viewer
    : withLimits(viewer, { hasPicks: false });
  return sql`(i.kind = ${kind} and ${visibleTo(judged)})`;
}

/** What may be suggested unasked. To a profile with an age limit, that is nothing unrated. */
export function recommendableTo(viewer) {
  if (viewer.profile.ageLimit === null) {
    return visibleTo(viewer);
  }
  return sql`(${visibleTo(viewer)}
    and (i.min_age is not null or i.kind = any(${KINDS_WITHOUT_RATINGS})))`;
}

/** The viewer that this would be if its profile had other `limits`. */
export const withLimits = (viewer, limits) => ({
  ...viewer,
  profile: { ...viewer.profile, ...limits },
});
