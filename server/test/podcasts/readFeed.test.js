import assert from 'node:assert/strict';
import { test } from 'node:test';
import iconv from 'iconv-lite';
import { publishedAt } from '../../src/podcasts/publishedAt';
import { readDocument } from '../../src/podcasts/readDocument';
import { readFeed } from '../../src/podcasts/readFeed';
import { plainText } from '../../src/podcasts/showNotes';
import { episode, rss } from '../subscriptions/support/rss';

const FEED_URL = 'https://example.org/shows/feed';
const episodesIn = (...parts) => readFeed(rss(...parts), FEED_URL).episodes;

test('an Atom feed reads as an RSS one does', () => {
  const atom = `<feed xmlns="http://www.w3.org/2005/Atom"><title>Slack Water</title>
    <entry><id>id-1</id><title>Episode 1</title><published>2015-01-01T13:00:00+01:00</published>
    <link href="/page"/><link rel="enclosure" href="/1.mp3"/></entry></feed>`;
  assert.deepEqual(
    readFeed(atom, FEED_URL),
    readFeed(rss(episode(1)), FEED_URL),
  );
});

for (const [encoding, title] of [
  ['UTF-8', 'Café “Noir”'],
  ['UTF-16', 'Café “Noir”'],
  ['windows-1252', 'Café “Noir”'],
  ['ISO-8859-1', 'Crème brûlée'],
]) {
  test(`a long ${encoding} feed keeps accents that come only at its end`, () => {
    const text = rss('\n'.repeat(1e6), episode(1, { title }));
    const bytes = iconv.encode(text.replace('UTF-8', encoding), encoding);
    const { podcast } = readDocument(bytes, FEED_URL);
    assert.equal(podcast.episodes[0].title, title);
  });
}

test('a title is right whether it was escaped never, once or twice', () => {
  const titles = [
    'Q & A',
    'Q &amp; A',
    'Q &amp;amp; A',
    '<![CDATA[Q &amp; A]]>',
  ];
  const episodes = episodesIn(
    ...titles.map((title, number) => episode(number, { title })),
  );
  assert.deepEqual(
    episodes.map(each => each.title),
    Array(4).fill('Q & A'),
  );
});

test("a warning that the publisher's site printed above the feed is passed over", () => {
  const { episodes } = readFeed(
    `<br />\n<b>Warning</b>: out of date<br />\n${rss(episode(1))}`,
    FEED_URL,
  );
  assert.equal(episodes.length, 1);
});

test('a less-than sign that was not escaped is still one', () => {
  assert.equal(
    episodesIn(episode(1, { title: 'I <3 radio' }))[0].title,
    'I <3 radio',
  );
});

test('a length is read in each of its forms, and nonsense is none', () => {
  const lengths = ['1:02:03', '62:03', '3723', 'soon'];
  const episodes = episodesIn(
    ...lengths.map((length, number) =>
      episode(number, { more: `<itunes:duration>${length}</itunes:duration>` }),
    ),
  );
  assert.deepEqual(
    episodes.map(each => each.durationSec),
    [3723, 3723, 3723, null],
  );
});

test('a date is read as publishers write it', () => {
  const dates = [
    'Tue, 04 Jun 2024 10:00:00 GMT',
    'Tues, 4 June 2024 06:00 EDT',
    'mar., 04 Jun 2024 12:00:00 CEST',
    '2024-06-04T10:00:00Z',
    '04 Jun 24 10:00:00 +0000',
  ];
  assert.deepEqual(
    new Set(dates.map(date => publishedAt(date))),
    new Set(['2024-06-04T10:00:00.000Z']),
  );
});

test('a date that could be either of two is left out', () => {
  assert.equal(publishedAt('04/06/2024'), null);
});

test('the recording is chosen over a picture enclosed before it', () => {
  const item =
    '<item><enclosure url="a.jpg" type="image/jpeg"/><enclosure url="play?id=1"/></item>';
  assert.equal(episodesIn(item)[0].url, 'https://example.org/shows/play?id=1');
});

test('a post with no recording, or with a file on the server, is no episode', () => {
  assert.deepEqual(
    episodesIn(
      '<item><title>News</title></item>',
      episode(1, { url: 'file:///media/1.mp3' }),
    ),
    [],
  );
});

test('an episode that is listed twice is one', () => {
  assert.equal(episodesIn(episode(1), episode(1)).length, 1);
});

test('show notes keep their paragraphs, lists and links, and nothing that runs', () => {
  const html = `<p onclick="run()">Fish &amp;\nchips</p><script>run()</script><img src="pixel">
    <ul><li><p><a href="https://example.org/a">A map</a></p></li><li><a href="javascript:run()">More</a></li></ul>`;
  assert.equal(
    plainText(html),
    'Fish & chips\n\n• A map (https://example.org/a)\n\n• More',
  );
});

test('show notes in plain text stay as they are', () => {
  assert.equal(
    plainText('1 < 2\nWrite to <ines@example.org>'),
    '1 < 2\nWrite to <ines@example.org>',
  );
});

test('an episode that is listed at its new address and its old one is one', () => {
  const episodes = episodesIn(episode(1, { url: '/new.mp3' }), episode(1));
  assert.deepEqual(
    episodes.map(({ url }) => url),
    ['https://example.org/new.mp3'],
  );
});

test('an episode is a video by its type, or else by its ending', () => {
  const episodes = episodesIn(
    '<item><enclosure url="/play?id=1" type="video/mp4"/></item>',
    '<item><enclosure url="/2.m4v"/></item>',
    '<item><enclosure url="/3.mp4" type="audio/mp4"/></item>',
  );
  assert.deepEqual(
    episodes.map(each => each.hasVideo),
    [true, true, false],
  );
});

test('a recording is found inside a Media RSS group', () => {
  const [{ url }] = episodesIn(
    '<item><title>One</title><media:group><media:content url="/1.mp3"/></media:group></item>',
  );
  assert.equal(url, 'https://example.org/1.mp3');
});
