import sql, { raw } from 'sql-template-tag';
import { withItemIds } from '../../../contract/channelRules';
import { changeChannelRules } from './channelRules.sql';
import { planMergedViewings, saveMergedViewings } from './mergeImported.sql';

// Such a favorite goes when its import is taken back, so one that was made here stays instead.
const IS_IMPORTED_FAVORITE = `exists (
  select from imported_viewings v
  where (v.item_id, v.profile_id) = (t.item_id, t.profile_id)
    and (viewing ->> 'favoritedAt')::bigint = round(extract(epoch from t.created_at) * 1000))`;

// These tables allow one row for an item, or one for each profile or import. Where both
// items have a row, the first in this order stays.
const SINGLE_ROWS = {
  progress: 'partition by to_id, profile_id order by updated_at desc',
  favorites: `partition by to_id, profile_id order by ${IS_IMPORTED_FAVORITE}, created_at`,
  imported_marks: 'partition by to_id order by watched_at desc',
  imported_details: 'partition by to_id, import_id order by item_id <> to_id',
  catalogue_matches:
    'partition by to_id order by is_picked desc, item_id <> to_id',
  imported_viewings:
    'partition by to_id, profile_id, import_id, account_id order by item_id <> to_id',
  picks: 'partition by to_id, profile_id order by is_allowed, up_to_age',
  iptv_guide_links: 'partition by to_id order by guide_id desc',
};

const TABLES_WITH_ITEM_ID = [
  ...Object.keys(SINGLE_ROWS),
  'history',
  'prepared_downloads',
  'versions',
];

/**
 * Makes everything that names an item name another, for each `{ fromId, toId }`.
 * The first one's row stays, unlisted, and names its successor, since a phone may
 * still hold its id. Call it inside a transaction, whose queries `db` runs.
 */
export async function retireItems(db, moves) {
  const pairs = sql`unnest(
    ${moves.map(move => move.fromId)}::uuid[],
    ${moves.map(move => move.toId)}::uuid[]) move (from_id, to_id)`;
  const swap = Object.fromEntries(moves.map(move => [move.fromId, move.toId]));
  const swaps = sql`(select ${swap}::jsonb as swap) swaps`;
  await db.run(sql`
    update items set missing = true, match_key = null, parent_id = null,
      artist_ids = '{}', extra_of = null, chosen_artwork = '{}', successor_id = to_id
    from ${pairs} where id = from_id`);
  const imported = await planMergedViewings(db, moves);
  await moveRows(db, pairs);
  await saveMergedViewings(db, imported);
  await moveWithinItems(db, pairs, swaps);
  await moveWithinPlaylists(db, swaps);
  await changeChannelRules(db, channel =>
    withItemIds(channel, id => swap[id] ?? id),
  );
  await moveWithinSchedules(db, swaps);
}

const swapped = id => sql`coalesce(swap ->> (${id})::text, (${id})::text)`;

const eachSwapped = ids => sql`array(
  select ${swapped(sql`entry.id`)}::uuid
  from unnest(${ids}) with ordinality entry (id, place) order by place)`;

async function moveRows(db, pairs) {
  const bothSides = sql`(
    select from_id as item_id, to_id from ${pairs}
    union select to_id, to_id from ${pairs}) side`;
  await db.run(sql`
    update progress p set watched_at = either.watched_at
    from (
      select profile_id, item_id,
        max(watched_at) over (partition by to_id, profile_id) as watched_at
      from progress join ${bothSides} using (item_id)
    ) either
    where (p.profile_id, p.item_id) = (either.profile_id, either.item_id)
      and either.watched_at > greatest(p.watched_at, p.unwatched_at, '-infinity')`);
  for (const [table, ranking] of Object.entries(SINGLE_ROWS)) {
    await db.run(sql`
      delete from ${raw(table)} where ctid in (
        select ctid from (
          select t.ctid, row_number() over (${raw(ranking)}) as rank
          from ${raw(table)} t join ${bothSides} using (item_id)
        ) ranked where rank > 1)`);
  }
  for (const table of TABLES_WITH_ITEM_ID.map(name => raw(name))) {
    await db.run(sql`
      update ${table} set item_id = to_id from ${pairs} where item_id = from_id`);
  }
}

async function moveWithinItems(db, pairs, swaps) {
  await db.run(sql`
    update items set parent_id = to_id from ${pairs} where parent_id = from_id`);
  await db.run(sql`
    update items set successor_id = to_id from ${pairs} where successor_id = from_id`);
  await db.run(sql`
    update items set artist_ids = ${eachSwapped(sql`artist_ids`)} from ${swaps}
    where kind = 'track' and swap ?| artist_ids::text[]`);
}

/** An imported playlist's two stamps move together, since this is no viewer's change. */
function moveWithinPlaylists(db, swaps) {
  return db.run(sql`
    with changed as (
      update playlists set item_ids = ${eachSwapped(sql`item_ids`)},
        updated_at = updated_at + interval '1 millisecond'
      from ${swaps} where swap ?| item_ids::text[] returning id
    )
    update imported_playlists set written_at = written_at + interval '1 millisecond'
    where playlist_id in (table changed)`);
}

async function moveWithinSchedules(db, swaps) {
  await db.run(sql`
    update channel_rounds set played_ids = ${eachSwapped(sql`played_ids`)},
      earlier_ids = ${eachSwapped(sql`earlier_ids`)},
      skipped_ids = ${eachSwapped(sql`skipped_ids`)}
    from ${swaps} where swap ?| (played_ids || earlier_ids || skipped_ids)::text[]`);
  await db.run(sql`
    update channel_runs set
      item_ids = array(select distinct unnest(${eachSwapped(sql`item_ids`)})),
      entries = (
        select json_agg(entry || jsonb_strip_nulls(jsonb_build_object(
          'itemId', swap -> (entry ->> 'itemId'),
          'inPlaceOf', swap -> (entry ->> 'inPlaceOf')
        )) order by place)
        from jsonb_array_elements(entries::jsonb) with ordinality slot (entry, place))
    from ${swaps}
    where swap ?| item_ids::text[] or (entries::text like '%inPlaceOf%' and swap ?| array(
      select json_array_elements(entries) ->> 'inPlaceOf'))`);
}
