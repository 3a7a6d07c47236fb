import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, test } from 'node:test';
import { titlesOf } from '../../server/test/support/seedItems';
import { onBothServers } from './servers';

onBothServers(home => {
  let song;
  let artist;
  before(async () => ({ song, artist } = await home.addFiles()));

  const titlesAt = async path =>
    titlesOf((await home.owner.ask(`GET ${path}`)).items);
  const addressesOf = async itemIds =>
    (await home.owner.ask('POST /music/addresses', { itemIds })).addresses;

  test('a track that is queued twice gets one address', async () => {
    assert.equal((await addressesOf([song.id, song.id])).length, 1);
  });

  test('a track that is gone has a null address', async () => {
    const itemId = randomUUID();
    assert.deepEqual(await addressesOf([itemId]), [{ itemId, url: null }]);
  });

  test('a shuffle keeps to its genre', async () => {
    assert.deepEqual(await titlesAt('/music/shuffle?genre=Folk'), ['Noon']);
    assert.deepEqual(await titlesAt('/music/shuffle?genre=Jazz'), []);
  });

  test('the genres to shuffle are those on the tracks', async () => {
    const { genres } = await home.owner.ask('GET /music/labels');
    assert.deepEqual(genres, ['Folk']);
  });

  test('an artist lists their tracks', async () => {
    assert.deepEqual(await titlesAt(`/music/artists/${artist.id}/tracks`), [
      'Noon',
    ]);
  });

  test('a track lists its artists', async () => {
    assert.deepEqual(await titlesAt(`/items/${song.id}/artists`), [
      'The Eaves',
    ]);
  });

  test('timed lyrics come a line at a time', async () => {
    assert.deepEqual(await home.owner.ask(`GET /items/${song.id}/lyrics`), {
      isTimed: true,
      lines: [{ startSec: 0.5, text: 'High sun' }],
    });
  });
});
