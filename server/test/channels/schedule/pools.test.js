import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash/times';
import { MATCHING_ALL } from '../../../../contract/channelRules';
import { MAX_BLOCKS, NO_OPTIONS } from '../../../../contract/channels';
import { poolsOf } from '../../../src/channels/schedule/pools';

const MIX = { rules: MATCHING_ALL, also: [], order: 'shuffle' };
const FROM_A_FOLDER = { ...MATCHING_ALL, folders: [{ path: 'Bumpers' }] };

/** `marksById` has each item's marks: a bit for the usual mix, each block and the filler, in that order. */
function idsByPool(fields, marksById, playlists = {}) {
  const items = Object.entries(marksById).map(([id, marks]) => ({ id, marks }));
  const pools = poolsOf({ ...NO_OPTIONS, ...MIX, ...fields }, items, playlists);
  return name => pools[name].map(item => item.id).join(' ');
}

test('a folder of bumpers does not also play as programmes', () => {
  const idsIn = idsByPool(
    { filler: FROM_A_FOLDER },
    { film: 0b01, ident: 0b11 },
  );
  assert.deepEqual(['usual', 'programmes', 'filler'].map(idsIn), [
    'film',
    'film',
    'ident',
  ]);
});

test('a mix that has nothing but the bumpers plays them', () => {
  assert.equal(
    idsByPool({ filler: FROM_A_FOLDER }, { ident: 0b11 })('usual'),
    'ident',
  );
});

test('filler that is only a kind or a genre still plays as programmes', () => {
  const filler = { ...MATCHING_ALL, kinds: ['track'] };
  assert.equal(
    idsByPool({ filler }, { film: 0b01, song: 0b11 })('usual'),
    'film song',
  );
});

test('in order, picked items and then playlists play as they were picked', () => {
  const rules = { ...MATCHING_ALL, itemIds: ['c', 'a'], playlistIds: ['list'] };
  const idsIn = idsByPool(
    { rules, order: 'sequential' },
    { a: 1, b: 1, c: 1, d: 1 },
    { list: ['d', 'b'] },
  );
  assert.equal(idsIn('usual'), 'c a d b');
});

test('with as many blocks as a channel can have, each pool is still its own', () => {
  const blocks = times(MAX_BLOCKS, at => ({ ...MIX, id: `block${at}` }));
  const idsIn = idsByPool(
    { blocks, filler: MATCHING_ALL },
    { film: 1 + 2 ** MAX_BLOCKS, ident: 1 + 2 ** (MAX_BLOCKS + 1) },
  );
  assert.deepEqual(
    ['usual', 'block0', `block${MAX_BLOCKS - 1}`, 'filler'].map(idsIn),
    ['film ident', '', 'film', 'ident'],
  );
});
