import sql, { join, raw } from 'sql-template-tag';
import { kindsWhere } from '../../../contract/kinds';

// These never carry a rating, so lacking one is no reason to hide them.
const KINDS_WITHOUT_RATINGS = kindsWhere(kind => !kind.needsRating);

function withinAge({ ageLimit, allowUnrated }, item) {
  const whenUnrated = allowUnrated
    ? sql`true`
    : sql`${item}.kind = any(${KINDS_WITHOUT_RATINGS})`;
  return sql`coalesce(${item}.min_age <= ${ageLimit}, ${whenUnrated})`;
}

/**
 * The part of `visibleTo` that is about permission: the edition, and the
 * profile's sources and age limit. It holds for items with missing files too.
 */
export function allowedFor({ hiddenSourceIds, profile }, alias = 'i') {
  const item = raw(alias);
  const origin = sql`coalesce(${item}.source_id, ${item}.subscription_id)`;
  const conditions = [sql`true`];
  if (hiddenSourceIds.length > 0) {
    conditions.push(sql`${origin} <> all(${hiddenSourceIds})`);
  }
  if (profile.sourceIds) {
    conditions.push(sql`${origin} = any(${profile.sourceIds})`);
  }
  if (profile.ageLimit !== null) {
    conditions.push(withinAge(profile, item));
  }
  return sql`(${join(conditions, ' and ')})`;
}

/**
 * The one visibility rule, as a condition on the `items` row named `alias`.
 * Every read, count and signed address of an item passes it.
 */
export function visibleTo(viewer, alias = 'i') {
  return sql`(not ${raw(alias)}.missing and ${allowedFor(viewer, alias)})`;
}
