import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { before, test } from 'node:test';
import { titlesOf } from '../../server/test/support/seedItems';
import { onBothServers } from './servers';

onBothServers(home => {
  let channel;
  let station;

  const ask = (line, body) => home.owner.ask(line, body);

  before(async () => {
    const feeds = await home.server.publishFeeds();
    await ask('POST /subscriptions', feeds.iptv);
    await ask('POST /subscriptions', feeds.radio);
    channel = await home.untilGuideIsRead();
    [station] = (await ask('GET /library?kind=radio')).items;
  });

  test('a TV channel has its name, its number and what is on it', () => {
    assert.equal(channel.name, 'Coast One');
    assert.equal(channel.number, '1');
    assert.deepEqual(titlesOf(channel.slots), ['Tides']);
  });

  test('a group counts its channels', async () => {
    assert.deepEqual(await ask('GET /iptv/groups'), {
      groups: [{ name: 'News', count: 3 }],
      total: 3,
    });
  });

  test('from the first channel, up is the second and down is the last', async () => {
    const { up, down } = await ask(`GET /iptv/channels/${channel.id}/airing`);
    assert.equal(up.name, 'Coast Two');
    assert.equal(down.name, 'Coast Three');
  });

  test('a channel that has left its playlist is not found', async () => {
    const line = `GET /iptv/channels/${randomUUID()}/airing`;
    assert.equal(await home.owner.statusOf(line), 404);
  });

  test("a channel's own guide lists its programmes", async () => {
    const { slots } = await ask(`GET /iptv/channels/${channel.id}/guide`);
    assert.deepEqual(titlesOf(slots), ['Tides']);
  });

  test('a channel plays as a live stream, which has no length', async () => {
    const stream = await ask(`POST /playback/${channel.id}`, {});
    assert.equal(stream.isLive, true);
    assert.equal(stream.durationSec, 0);
  });

  test('a station that is playing names its song', async () => {
    assert.equal(await home.untilSongIsNamed(station), 'Ada - Yew');
  });
});
