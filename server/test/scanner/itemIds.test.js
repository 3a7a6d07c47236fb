import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import difference from 'lodash/difference';
import sql, { raw } from 'sql-template-tag';
import { channelPlan } from '../../../contract/channels';
import { busyHousehold } from '../removal/support';
import { mediaWith } from './support/mediaFolder';

// Each column that could hold an id has to be in one of these lists, unless a
// foreign key says that it names something else. One that holds an item's id
// belongs in `retireItems`, and gets a value in `nameEverywhere` below.
const FOLLOWING = [
  'catalogue_matches.item_id',
  'channel_rounds.earlier_ids',
  'channel_rounds.played_ids',
  'channel_rounds.skipped_ids',
  'channel_runs.entries',
  'channel_runs.item_ids',
  'channels.options',
  'channels.rules',
  'favorites.item_id',
  'history.item_id',
  'imported_details.item_id',
  'imported_marks.item_id',
  'imported_viewings.item_id',
  'iptv_guide_links.item_id',
  'items.artist_ids',
  'items.parent_id',
  'items.successor_id',
  'picks.item_id',
  'playlists.item_ids',
  'prepared_downloads.item_id',
  'progress.item_id',
  'versions.item_id',
];

const OF_THE_ROW_ITSELF = [
  'items.id',
  'search_entries.item_id',
  'search_queue.item_id',
];

const WITHOUT_ITEM_IDS = [
  'channels.logo',
  'devices.opened_profile_ids',
  'devices.tied_profile_ids',
  'files.awaited_paths',
  'files.companions',
  'files.header_format',
  'files.probe',
  'files.warnings',
  'folder_edits.edits',
  'import_accounts.counts',
  'imported_details.artwork',
  'imported_details.details',
  'imported_viewings.own_progress',
  'imported_viewings.viewing',
  'imports.counts',
  'items.artwork',
  'items.camera_meta',
  'items.carried_edits',
  'items.chosen_artwork',
  'items.edits',
  'items.extra_of',
  'items.imported_artwork',
  'items.people',
  'items.feed_entry',
  'items.origins',
  'pairing_codes.tied_profile_ids',
  'prepared_downloads.plan',
  'prepared_downloads.problem',
  'prepared_downloads.version_id',
  'profiles.source_ids',
  'progress.last_mark',
  'scan_changes.found',
  'scan_changes.source_id',
  'shared_themes.credits',
  'shared_themes.intro',
  'sources.location',
  'subscriptions.state',
];

const RULES_WITH_ITEM_IDS = ['itemIds', 'seriesIds'];
const OTHER_RULES = `collections folders genres kinds moods people playlistIds
  seenBy unseenBy yearFrom yearTo`.split(/\s+/);

const ORIGINAL = 'rip01.mp4';
const COPY = 'Harbour (2001).mp4';

const home = busyHousehold();

const columnsWhere = async condition =>
  (
    await home.server.db.many(sql`
      select c.relname || '.' || a.attname as name
      from pg_class c join pg_attribute a on a.attrelid = c.oid
      where c.relnamespace = current_schema()::regnamespace and c.relkind = 'r'
        and a.attnum > 0 and not a.attisdropped and ${condition}`)
  )
    .map(row => row.name)
    .sort();

/** The columns, of any type, in which some row has this id. */
async function placesHolding(id) {
  const places = [];
  for (const name of await columnsWhere(sql`true`)) {
    const [table, column] = name.split('.').map(part => raw(`"${part}"`));
    const row = await home.server.db.one(sql`
      select from ${table} where strpos(${column}::text, ${id}) > 0`);
    if (row && !OF_THE_ROW_ITSELF.includes(name)) {
      places.push(name);
    }
  }
  return places;
}

/** Through the API where a film can get there, and otherwise by hand. */
async function nameEverywhere(film, bystander) {
  const { id } = film;
  const { db } = home.server;
  await home.watch(film);
  await home.like(film);
  await home.addPlaylist([film]);
  await home.server.addViewer({ newPicks: [{ itemId: id, isAllowed: false }] });
  const rules = Object.fromEntries(
    RULES_WITH_ITEM_IDS.map(rule => [rule, [id]]),
  );
  const mix = { rules, also: [rules], series: [{ id, startWithId: id }] };
  const blocks = [{ days: [1], from: '07:00', to: '09:00', ...mix }];
  const without = [{ ...rules, kinds: ['photo'] }];
  await home.owner
    .post('/channels', { name: 'Ours', ...mix, blocks, without, filler: rules })
    .expect(201);
  const ids = [id];
  await db.run(sql`delete from channel_rounds`);
  await db.run(sql`
    insert into channel_rounds select id, 'usual', ${ids}::uuid[], ${ids}::uuid[], ${ids}::uuid[]
    from channels`);
  await db.run(sql`
    update items set parent_id = ${id}, successor_id = ${id}, artist_ids = ${[
    id,
  ]},
      kind = 'track'
    where id = ${bystander.id}`);
  await db.run(sql`
    insert into prepared_downloads (fingerprint, item_id, version_id, plan, is_ready)
    select 'made', item_id, id, '{}', true from versions where item_id = ${id}`);
  await db.run(sql`
    with subscription as (
      insert into subscriptions (type, title, source_url, identities, checked_at)
      values ('iptv', 'TV', 'http://127.0.0.1:9/', '{}', now()) returning id
    ), guide as (
      insert into iptv_guides (subscription_id) select id from subscription returning id
    )
    insert into iptv_guide_links select ${id}, id, 1, '0' from guide`);
  await db.run(sql`insert into imported_marks values (${id}, now())`);
  await db.run(sql`
    with import as (
      insert into imports (product, path, state) values ('plex', '/', 'done') returning id
    ), details as (
      insert into imported_details select id, ${id}, '{}', '{}' from import
    ), match as (
      insert into catalogue_matches select ${id}, id from import
    )
    insert into imported_viewings
    select id, '1', ${home.owner.profile.id}, ${id}, '{}' from import`);
}

describe("the places that hold an item's id", () => {
  it('are all known', async () => {
    const suspects = await columnsWhere(sql`
      (a.atttypid = any('{uuid,uuid[],json,jsonb,json[],jsonb[]}'::regtype[])
        or a.attname ~ 'item')
      and not exists (
        select from pg_constraint k
        where k.conrelid = c.oid and k.conkey = array[a.attnum]
          and k.contype = 'f' and k.confrelid <> 'items'::regclass)
      and (a.attname <> 'id' or c.relname = 'items')`);

    assert.deepEqual(
      difference(suspects, FOLLOWING, OF_THE_ROW_ITSELF, WITHOUT_ITEM_IDS),
      [],
    );
  });

  it("are all known among a channel's rules", () => {
    assert.deepEqual(
      Object.keys(channelPlan.parse({}).rules).sort(),
      [...RULES_WITH_ITEM_IDS, ...OTHER_RULES].sort(),
    );
  });

  it('all follow when the original takes the place of its copy', async () => {
    const media = await mediaWith(ORIGINAL, 'Orchard (2002).mp4');
    await home.add('movies', media);
    await media.copy(ORIGINAL, COPY);
    await home.rescan();
    const copy = await home.find('movie', 'Harbour');
    await nameEverywhere(copy, await home.find('movie', 'Orchard'));
    assert.deepEqual(await placesHolding(copy.id), FOLLOWING);

    await media.remove(ORIGINAL);
    await home.rescan();

    const { id } = await home.find('movie', 'Harbour');
    assert.deepEqual(await placesHolding(copy.id), []);
    assert.deepEqual(await placesHolding(id), FOLLOWING);
  });
});
