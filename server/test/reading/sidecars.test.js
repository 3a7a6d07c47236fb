import assert from 'node:assert/strict';
import { test } from 'node:test';
import { sidecarsAmong } from './imaginedFolder';

const pathsOf = files => files.map(({ path }) => path);

test('a movie in its own folder takes the pictures there, in any case', () => {
  const { pictures } = sidecarsAmong('movies', 'Tram (1970)/owl-tram.avi', [
    'Tram (1970)/Folder.JPG',
    'Tram (1970)/Tram (1970)-fanart.jpg',
    'Tram (1970)/clearlogo.png',
  ]);
  assert.deepEqual(
    pathsOf([pictures.primary, pictures.backdrop, pictures.logo]),
    [
      'Tram (1970)/Folder.JPG',
      'Tram (1970)/Tram (1970)-fanart.jpg',
      'Tram (1970)/clearlogo.png',
    ],
  );
});

test("a movie among others takes neither the folder's poster nor its NFO", () => {
  const { pictures, nfos } = sidecarsAmong('movies', 'Noir/Tram (1970).avi', [
    'Noir/Ferry (1971).avi',
    'Noir/poster.jpg',
    'Noir/movie.nfo',
  ]);
  assert.deepEqual([pictures.primary, nfos], [undefined, []]);
});

test("a sequel's subtitles are not offered for the first film", () => {
  const { companions } = sidecarsAmong('movies', 'Tram.mkv', [
    'Tram.en.srt',
    'Tram.2.mkv',
    'Tram.2.en.srt',
    'Subs/Tram.de.forced.ass',
  ]);
  assert.deepEqual(pathsOf(companions), [
    'Tram.en.srt',
    'Subs/Tram.de.forced.ass',
  ]);
});

test('a movie on its own takes subtitles that are named only by language', () => {
  const subtitle = 'Tram (1970)/Subs/2_English.srt';
  const { companions } = sidecarsAmong(
    'movies',
    'Tram (1970)/Tram (1970).mkv',
    [subtitle],
  );
  assert.deepEqual(pathsOf(companions), [subtitle]);
});

test('an episode takes the subtitle folder that is named after it', () => {
  const { companions } = sidecarsAmong('tv', 'Lock/S01E01.mkv', [
    'Lock/Subs/S01E01/English.srt',
    'Lock/Subs/S01E02/English.srt',
  ]);
  assert.deepEqual(pathsOf(companions), ['Lock/Subs/S01E01/English.srt']);
});

test('a sidecar is found where its name is in another Unicode form', () => {
  const { nfos } = sidecarsAmong('movies', 'Cafe\u0301.mkv', ['Café.nfo']);
  assert.deepEqual(pathsOf(nfos), ['Café.nfo']);
});

test('a new episode gives its neighbours no cause to be read again', () => {
  const others = ['Lock/tvshow.nfo', 'Lock/Season 1/S01E02.mkv'];
  const sidecarsWith = more =>
    sidecarsAmong('tv', 'Lock/Season 1/S01E01.mkv', [...others, ...more]);
  assert.deepEqual(
    sidecarsWith(['Lock/Season 1/S01E03.mkv', 'Lock/Season 1/S01E03.srt']),
    sidecarsWith([]),
  );
});

test("a track in a disc folder takes the album's front cover", () => {
  const { cover } = sidecarsAmong('music', 'Wren/Eaves/CD2/01.flac', [
    'Wren/Eaves/Eaves - Back.jpg',
    'Wren/Eaves/Eaves - Front.jpg',
  ]);
  assert.equal(cover.path, 'Wren/Eaves/Eaves - Front.jpg');
});

test('a subtitle folder is found in any case and Unicode form', () => {
  const subtitle = 'SUBS/cafe\u0301/English.srt';
  const { companions } = sidecarsAmong('movies', 'Café.mkv', [subtitle]);
  assert.deepEqual(pathsOf(companions), [subtitle]);
});
