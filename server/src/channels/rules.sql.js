import groupBy from 'lodash/groupBy';
import sql, { join } from 'sql-template-tag';
import {
  CHANNEL_KINDS,
  groupsOnAir,
  kindsPlayedBy,
  namesWhatPlays,
} from '../../../contract/channelRules';
import { PARENT_KINDS } from '../../../contract/kinds';
import { allowedFor, visibleTo } from '../access/visibility';

// Each condition here is on the item `i`.

export const FILLS_A_SLOT = sql`
  i.kind = any(${CHANNEL_KINDS}) and i.duration_sec >= 0.001 and not i.is_live`;

/** A channel can play it now, on this edition. */
export const SCHEDULABLE = sql`(
  ${FILLS_A_SLOT} and not i.missing
  and (i.source_id in (
    select s.id from sources s, server_settings
    where s.needs_studio and edition <> 'studio'
  )) is not true
)`;

export const playableFor = viewer =>
  sql`${FILLS_A_SLOT} and ${visibleTo(viewer)}`;

const allOf = conditions =>
  sql`(${join([sql`true`, ...conditions.filter(Boolean)], ' and ')})`;

const anyOf = conditions =>
  sql`(${join([sql`false`, ...conditions.filter(Boolean)], ' or ')})`;

const ifAny = (list, conditionOn) => list.length > 0 && conditionOn(list);

/** The item, or its series or album, passes `test(alias)`. */
const itselfOrParent = test => sql`(${test(sql`i`)} or i.parent_id in (
  select id from items whole
  where whole.kind = any(${PARENT_KINDS}) and ${test(sql`whole`)}))`;

const prefixOf = ({ path }) => (path === '' ? '' : `${path}/`);

const inFolders = folders =>
  Object.entries(groupBy(folders, 'sourceId')).map(
    ([sourceId, ofSource]) => sql`(i.source_id = ${sourceId}
      and i.folder || '/' ^@ any(${ofSource.map(prefixOf)}))`,
  );

const isOrIsIn = ids => sql`(i.id = any(${ids}) or i.parent_id = any(${ids}))`;

const inPlaylists = ids => sql`i.id in (
  select unnest(item_ids) from playlists where id = any(${ids}))`;

/** The collection that an item shows, and the further ones that an import put it in. */
export const collectionsOf = item => sql`(${item}.collection || array(
  select jsonb_array_elements_text(${item}.origins #> '{import,collections}')))`;

const inCollections = names =>
  itselfOrParent(
    item => sql`case when ${item}.collection is null then false
      else lower_each(${collectionsOf(item)}) && lower_each(${names}) end`,
  );

function credits(names) {
  const people = names.map(name => JSON.stringify([{ name }]));
  return itselfOrParent(
    item => sql`(${item}.people @> any(${people}::jsonb[])
      or ${item}.artists && ${names}::text[])`,
  );
}

const watchedBy = (profileIds, leastCount) => sql`i.id in (
  select item_id from progress
  where profile_id = any(${profileIds}) and watched_at is not null
  group by item_id having count(*) >= ${leastCount})`;

const YEAR = sql`coalesce(i.year, (select year from items where id = i.parent_id))`;

const isChosen = rules =>
  anyOf([
    ...inFolders(rules.folders),
    ifAny([...rules.seriesIds, ...rules.itemIds], isOrIsIn),
    ifAny(rules.playlistIds, inPlaylists),
    ifAny(rules.collections, inCollections),
  ]);

function matchesGroup(rules, kinds) {
  const { genres, moods, people, yearFrom, yearTo } = rules;
  return allOf([
    namesWhatPlays(rules) && isChosen(rules),
    ifAny(kinds, () => sql`i.kind = any(${kinds})`),
    ifAny(genres, () => sql`i.genre_keys && lower_each(${genres})`),
    ifAny(moods, () => sql`lower_each(i.moods) && lower_each(${moods})`),
    ifAny(people, credits),
    // A profile that was deleted has seen nothing, so its reruns never become spoilers.
    ifAny(rules.seenBy, ids => watchedBy(ids, new Set(ids).size)),
    ifAny(rules.unseenBy, ids => sql`not ${watchedBy(ids, 1)}`),
    yearFrom !== null && sql`${YEAR} >= ${yearFrom}`,
    yearTo !== null && sql`${YEAR} <= ${yearTo}`,
  ]);
}

/** One of these groups of rules takes it in. */
export const matchesAny = groups =>
  anyOf(groups.map(rules => matchesGroup(rules, kindsPlayedBy(rules))));

export const leavesAnythingOut = ({ without, maxAge }) =>
  without.length > 0 || maxAge !== null;

/** A channel's ceiling is nobody's profile, so no ticked title gets past it. */
const viewerAged = ageLimit => ({
  hiddenSourceIds: [],
  profile: { ageLimit, allowUnrated: false, sourceIds: null, hasPicks: false },
});

/** The channel never plays it, whatever takes it in. This is never null. */
export const isLeftOutBy = ({ without, maxAge }) =>
  sql`(${anyOf([
    ...without.map(rules => matchesGroup(rules, rules.kinds)),
    maxAge !== null && sql`not ${allowedFor(viewerAged(maxAge))}`,
  ])} is true)`;

/** The channel's rules take it in, as a programme or as filler, whether or not it is missing. */
export const belongsTo = channel => sql`(${FILLS_A_SLOT}
  and ${matchesAny(groupsOnAir(channel))} and not ${isLeftOutBy(channel)})`;
