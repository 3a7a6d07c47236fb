import {
  audioTrackFor,
  choiceOf,
  subtitleTrackFor,
} from '../../src/lib/trackChoice';

const track = (id, lang, fields) => ({
  id,
  lang,
  isForced: false,
  isSdh: false,
  ...fields,
});
const english = track('a', 'en');
const sdh = track('b', 'en', { isSdh: true });
const forced = track('c', 'en', { isForced: true });

test('SDH subtitles are found again in another place', () => {
  const choice = choiceOf({ ...sdh, id: 'a' });
  expect(subtitleTrackFor([english, sdh, forced], choice)).toBe(sdh);
});

test('an episode without the chosen language shows no subtitles', () => {
  expect(subtitleTrackFor([english], choiceOf(track('a', 'fr')))).toBeNull();
});

test('choosing forced subtitles never brings on the full ones', () => {
  expect(subtitleTrackFor([english], choiceOf(forced))).toBeNull();
});

test('forced subtitles in the spoken language show until the viewer chooses Off', () => {
  expect(subtitleTrackFor([english, forced], undefined, { lang: 'en' })).toBe(
    forced,
  );
  expect(
    subtitleTrackFor([english, forced], undefined, { lang: 'fr' }),
  ).toBeNull();
  expect(subtitleTrackFor([english, forced], null, { lang: 'en' })).toBeNull();
});

test('an episode without the chosen audio language plays its default', () => {
  const tracks = [track('1', 'de'), track('2', 'en', { isDefault: true })];
  expect(audioTrackFor(tracks, choiceOf(track('1', 'fr')))).toBe(tracks[1]);
});
