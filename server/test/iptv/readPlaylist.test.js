import assert from 'node:assert/strict';
import { test } from 'node:test';
import { xmltvTime } from '../../src/iptv/guide/xmltvTime';
import { readPlaylist } from '../../src/iptv/readPlaylist';

const channelsOf = async (...lines) =>
  (
    await readPlaylist(
      ['#EXTM3U', ...lines].join('\r\n'),
      'http://tv.test/list',
    )
  ).channels;

test('commas in a name or an attribute stay where they are', async () => {
  const [{ name, groups }] = await channelsOf(
    '#EXTINF:-1 group-title="News, local;Weather" tvg-id=one,Rain, Wind = "News"',
    '1.ts',
  );
  assert.equal(name, 'Rain, Wind = "News"');
  assert.deepEqual(groups, ['News, local', 'Weather']);
});

test("headers are read in VLC's, Kodi's and the JSON form", async () => {
  const [{ url, headers }] = await channelsOf(
    '#EXTINF:-1 http-referrer="http://tv.test/",One',
    '#EXTVLCOPT:http-user-agent=Box/1 (a=b, c)',
    '#EXTHTTP:{"Cookie":"seat=4","Host":"elsewhere"}',
    '#KODIPROP:inputstream.adaptive.stream_headers=X-Room=den',
    'http://tv.test/1.ts|Origin=http%3A%2F%2Ftv.test',
  );
  assert.equal(url, 'http://tv.test/1.ts');
  assert.deepEqual(headers, {
    referer: 'http://tv.test/',
    'user-agent': 'Box/1 (a=b, c)',
    cookie: 'seat=4',
    'x-room': 'den',
    origin: 'http://tv.test',
  });
});

test('a channel listed under two groups is one channel in both', async () => {
  const channels = await channelsOf(
    ...['#EXTINF:-1 group-title="News",One', '1.ts'],
    ...['#EXTINF:-1,One', '#EXTGRP:Local', '1.ts'],
  );
  assert.deepEqual(
    channels.map(channel => channel.groups),
    [['News', 'Local']],
  );
});

test('films, other protocols and entries with no address are left out', async () => {
  const channels = await channelsOf(
    ...['#EXTINF:-1,Film', 'http://tv.test/movie/ada/secret/1.mkv'],
    ...['#EXTINF:-1,Multicast', 'udp://@tv.test:1234'],
    ...['#EXTINF:-1,Local', 'file:///film.ts'],
    ...['#EXTINF:-1,Lost', '#EXTINF:-1,Kept', '1.ts'],
  );
  assert.deepEqual(
    channels.map(channel => channel.name),
    ['Kept'],
  );
});

for (const written of [
  '20270107200000 +0000',
  '20270107200000',
  '202701072100 +0100',
  '20270108013000 +0530',
  '20270107163000-0330',
  '20270107210000 +01:00',
  '20270107150000 EST',
  '2027-01-07T20:00:00Z',
]) {
  test(`in a guide, ${written} is 20:00 in UTC`, () => {
    assert.equal(xmltvTime(written).ms, Date.parse('2027-01-07T20:00:00Z'));
  });
}
