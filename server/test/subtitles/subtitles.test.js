import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, test } from 'node:test';
import iconv from 'iconv-lite';
import sql from 'sql-template-tag';
import { addSource, findItem, rescan } from '../support/library';
import { makeMedia, writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';
import { waitFor } from '../support/waitFor';
import { ENCODED_DIALOGUE, srtOf } from './dialogue';

const EMBEDDED = [
  ['Mixed', 'fr'],
  ['Mixed', 'de'],
  ['Mixed', 'es'],
  ['Phone', 'fr'],
];

const movies = scratchFolder();
let server;

const put = (name, content) => writeFile(path.join(movies, name), content);

/** A video of 5 s. Each of its tracks, `{ language: codec }`, says `line` at 1 s. */
async function makeMovie(
  name,
  { tracks = {}, line = '<i>Déjà</i> vu.', options = '' } = {},
) {
  const srt = await writeFile(
    path.join(scratchFolder(), 'line.srt'),
    srtOf(line),
  );
  await makeMedia(
    path.join(movies, name),
    '-f lavfi -i color=s=32x18:r=2:d=5',
    ['-i', srt],
    '-map 0 -preset ultrafast',
    ...Object.entries(tracks).map(
      ([lang, codec], at) =>
        `-map 1 -c:s:${at} ${codec} -metadata:s:s:${at} language=${lang}`,
    ),
    options,
  );
}

async function open(title) {
  const { id } = await findItem(server.owner, 'movie', title);
  return (await server.owner.get(`/items/${id}`).expect(200)).body;
}

async function trackOf(title, lang) {
  const { id, subtitleTracks } = await open(title);
  const track = subtitleTracks.find(each => each.lang === lang);
  return { ...track, route: `/items/${id}/subtitles/${track.id}` };
}

async function cuesOf(title, lang) {
  const { cuesUrl } = await trackOf(title, lang);
  const { body } = await server.stranger.get(cuesUrl).expect(200);
  return body.map(cue => [cue.startSec, cue.text]);
}

before(async () => {
  await Promise.all([
    makeMovie('Mixed.mkv', {
      tracks: { fre: 'srt', ger: 'ass', spa: 'webvtt' },
    }),
    put('Mixed.en.srt', srtOf('Good evening.')),
    makeMovie('Phone.mp4', { tracks: { fre: 'mov_text' } }),
    makeMovie('Late.mkv', {
      tracks: { fre: 'srt' },
      options: '-output_ts_offset 600',
    }),
    makeMovie('Changing.mkv', { tracks: { fre: 'srt' } }),
    ...[1, 2].flatMap(part => [
      makeMovie(`Long (1999)/Long (1999) - cd${part}.mkv`, {
        tracks: { fre: 'srt' },
        line: `Acte ${part}`,
      }),
      put(`Long (1999)/Long (1999) - cd${part}.en.srt`, srtOf(`Act ${part}`)),
    ]),
    makeMovie('Attic.mkv'),
    put('Attic.pl.sub', '{4}{8}{y:i}Dobry|wieczór\n{9}{10}Tak\n{11}{12}Nie\n'),
    put(
      'Attic.ko.smi',
      '<SAMI><BODY><SYNC Start=1000><P>안녕하세요<SYNC Start=2000><P>&nbsp;</BODY></SAMI>',
    ),
    put('Attic.en.srt', '<html>This download has expired.</html>'),
    put('Attic.de.sup', 'PG'),
    makeMovie('Babel.mkv'),
    ...ENCODED_DIALOGUE.map(([lang, encoding, ...lines]) =>
      put(
        `Babel.${lang}.srt`,
        iconv.encode(srtOf(...Array(100).fill(lines).flat()), encoding),
      ),
    ),
  ]);
  server = await startTestServer();
  await addSource(server.owner, 'movies', movies);
  // An item's page waits only a moment for its file's tracks to be read.
  await waitFor(
    async () =>
      !(await server.db.one(
        sql`select 1 from files where 'probe' = any(pending)`,
      )),
  );
});

after(() => server.stop());

test('one list has embedded and external subtitles by language name', async () => {
  const { subtitleTracks } = await open('Mixed');

  assert.deepEqual(
    subtitleTracks.map(track => [track.name, track.external]),
    [
      ['English', true],
      ['French', false],
      ['German', false],
      ['Spanish', false],
    ],
  );
});

test('a track is served as WebVTT', async () => {
  const { route } = await trackOf('Mixed', 'en');

  await server.owner
    .get(route)
    .expect('Content-Type', 'text/vtt; charset=utf-8')
    .expect(200, 'WEBVTT\n\n00:00:01.000 --> 00:00:01.900\nGood evening.\n\n');
});

test('embedded SRT, ASS, WebVTT and MP4 text all give their cues', async () => {
  const cues = await Promise.all(EMBEDDED.map(track => cuesOf(...track)));

  assert.deepEqual(cues, Array(4).fill([[1, 'Déjà vu.']]));
});

test('embedded SRT, ASS, WebVTT and MP4 text all keep their italics', async () => {
  for (const [title, lang] of EMBEDDED) {
    const { cuesUrl } = await trackOf(title, lang);
    const { body } = await server.stranger.get(cuesUrl).expect(200);

    assert.deepEqual(body[0].italics, [[0, 4]], `${title}, ${lang}`);
  }
});

test('a Cast device reads the signed address with no headers, from its own origin', async () => {
  const { url } = await trackOf('Mixed', 'fr');

  await server.stranger
    .get(url)
    .expect('Access-Control-Allow-Origin', '*')
    .expect(200, /<i>Déjà<\/i> vu/);
});

test("an HLS player is told how the cues lie on the stream's clock", async () => {
  const { url } = await trackOf('Mixed', 'en');

  await server.stranger
    .get(`${url}?mpegts=900000`)
    .expect(
      200,
      /^WEBVTT\nX-TIMESTAMP-MAP=MPEGTS:900000,LOCAL:00:00:00.000\n\n/,
    );
});

test('cues keep to the picture in a file whose clock does not start at zero', async () => {
  assert.deepEqual(await cuesOf('Late', 'fr'), [[1, 'Déjà vu.']]);
});

test("the cues of a film's second part follow those of its first", async () => {
  assert.deepEqual(await cuesOf('Long', 'fr'), [
    [1, 'Acte 1'],
    [6, 'Acte 2'],
  ]);
  assert.deepEqual(await cuesOf('Long', 'en'), [
    [1, 'Act 1'],
    [6, 'Act 2'],
  ]);
});

for (const [lang, encoding, first, second] of ENCODED_DIALOGUE) {
  test(`a file in ${encoding} shows the right letters`, async () => {
    const cues = await cuesOf('Babel', lang);

    assert.deepEqual(cues.slice(0, 2), [
      [1, first],
      [2, second],
    ]);
  });
}

test("a MicroDVD file is timed by its video's frame rate", async () => {
  const [first] = await cuesOf('Attic', 'pl');

  assert.deepEqual(first, [2, 'Dobry\nwieczór']);
});

test('a SAMI file gives its cues', async () => {
  assert.deepEqual(await cuesOf('Attic', 'ko'), [[1, '안녕하세요']]);
});

test('a file that holds no subtitles gets a plain message', async () => {
  const { route } = await trackOf('Attic', 'en');

  const { body } = await server.owner.get(route).expect(422);
  assert.match(body.message, /no timed lines/);
});

test('picture subtitles are listed, and say why they have no text', async () => {
  const { isPicture, url, route } = await trackOf('Attic', 'de');

  assert.deepEqual([isPicture, url], [true, null]);
  await server.owner.get(route).expect(422, /burned into the video/);
});

test('a child gets no subtitles of a film that is hidden from them', async () => {
  const child = await server.addViewer({ name: 'Kid', ageLimit: 7 });
  const { route } = await trackOf('Mixed', 'en');

  await child.get(route).expect(404);
});

test('a replaced file shows its new subtitles', async () => {
  assert.deepEqual(await cuesOf('Changing', 'fr'), [[1, 'Déjà vu.']]);

  await makeMovie('Changing.mkv', {
    tracks: { fre: 'srt' },
    line: 'Jamais vu, vraiment.',
  });
  await rescan(server.owner);

  assert.deepEqual(await cuesOf('Changing', 'fr'), [
    [1, 'Jamais vu, vraiment.'],
  ]);
});
