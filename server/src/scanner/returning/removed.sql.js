import sql from 'sql-template-tag';

/**
 * Whether the source `s` is removed and still has items. One whose items have all
 * returned elsewhere stays unlisted, so that its folder can get its id back.
 */
export const isAwaitingReturn = sql`(s.removed_at is not null and exists (
  select from items where source_id = s.id and match_key is not null))`;

/** Only the "Add again" button needs the login, and an unlisted source has no button. */
export const FORGET_SPENT_LOGINS = sql`
  update sources s set location = location - 'sealedLogin'
  where removed_at is not null and not ${isAwaitingReturn}`;

/**
 * Whether a source's new items stay out of the lists until their scan's last phase.
 * They may be a removed source's, whose corrected ratings or picks keep them from a child.
 */
export const holdsBackNewItems = sourceId => sql`(
  (
    exists (select from profiles where age_limit is not null)
    or exists (select from picks where not is_allowed)
  ) and exists (
    select from sources s, sources own
    where own.id = ${sourceId} and (s.type = 'music') = (own.type = 'music')
      and ${isAwaitingReturn}))`;
