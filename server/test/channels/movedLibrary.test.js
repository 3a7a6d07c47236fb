import assert from 'node:assert/strict';
import { test } from 'node:test';
import pick from 'lodash/pick';
import {
  allGroupsOf,
  itemIdsIn,
  withGroups,
} from '../../../contract/channelRules';
import { OPTION_NAMES } from '../../../contract/channels';
import { busyHousehold, WAYS_BACK } from '../removal/support';
import { mediaWith } from '../scanner/support/mediaFolder';

const home = busyHousehold();

const ORIGINAL = 'Harbour (2001).mp4';

/** A channel that has `rules` in every place that takes a group. */
function withRulesEverywhere(rules) {
  const mix = { rules, also: [rules] };
  return {
    name: 'Ours',
    ...mix,
    blocks: [{ days: [1], from: '07:00', to: '09:00', ...mix }],
    without: [{ ...rules, kinds: ['photo'] }],
    filler: rules,
  };
}

const save = async fields =>
  (await home.owner.post('/channels', fields).expect(201)).body;

test('a source that is added again elsewhere is followed in every group', async () => {
  const media = await mediaWith(`All/Late/${ORIGINAL}`);
  const source = await home.add('movies', media);
  const folders = [{ sourceId: source.id, path: 'All/Late' }];
  const { id } = await save(withRulesEverywhere({ folders }));

  const added = await WAYS_BACK['as a folder inside it'](home, source, media);

  const channel = await home.ask(`/channels/${id}`);
  assert.deepEqual(
    allGroupsOf(channel).map(rules => rules.folders),
    Array(6).fill([{ sourceId: added.id, path: 'Late' }]),
  );
});

/** Adds a film and a copy of it. `merge()` makes the two one item, and gives its id. */
async function addFilmAndCopy() {
  const media = await mediaWith(ORIGINAL);
  await home.add('movies', media);
  await media.copy(ORIGINAL, 'Copy/Tides (1999).mp4');
  await home.rescan();
  const ids = (await home.list('movie')).map(item => item.id);
  async function merge() {
    await media.remove(ORIGINAL);
    await home.rescan();
    const [{ id }] = await home.list('movie');
    return id;
  }
  return { ids, merge };
}

test('an item that is merged into another is followed in every group', async () => {
  const { ids, merge } = await addFilmAndCopy();
  const { id } = await save(withRulesEverywhere({ itemIds: ids }));
  const mergedId = await merge();
  assert.deepEqual(
    itemIdsIn(await home.ask(`/channels/${id}`)),
    Array(6).fill(mergedId),
  );
});

test('a phone that still has the id from before a merge saves the new one', async () => {
  const { ids, merge } = await addFilmAndCopy();
  const mergedId = await merge();
  const channel = await save(withRulesEverywhere({ itemIds: ids }));
  assert.deepEqual(itemIdsIn(channel), Array(6).fill(mergedId));
});

test('following a merge changes nothing else in a channel', async () => {
  const { ids, merge } = await addFilmAndCopy();
  const before = await save(withRulesEverywhere({ itemIds: ids }));
  await merge();
  const apartFromIds = channel =>
    withGroups(pick(channel, 'rules', OPTION_NAMES), rules => ({
      ...rules,
      itemIds: [],
    }));
  assert.deepEqual(
    apartFromIds(await home.ask(`/channels/${before.id}`)),
    apartFromIds(before),
  );
});
