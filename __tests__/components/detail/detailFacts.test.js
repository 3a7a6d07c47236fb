import {
  detailFactsOf,
  episodeFactsOf,
  personTilesOf,
} from '../../../src/components/detail/detailFacts';

test("a home video shows the day on the camera's clock", () => {
  const video = {
    kind: 'homevideo',
    takenAt: '2019-06-30T23:40:00',
    durationSec: 45,
  };
  expect(detailFactsOf(video)).toBe('30 Jun 2019 · 45 s');
});

test('a file with two episodes names both', () => {
  expect(episodeFactsOf({ episode: 1, episodeEnd: 2, durationSec: 2400 })).toBe(
    'Episodes 1–2 · 40 min',
  );
});

test('someone who directs and acts has one tile', () => {
  const tiles = personTilesOf([
    { name: 'Ines Vale', role: 'director' },
    { name: 'Ines Vale', role: 'actor', character: 'The cox' },
  ]);
  expect(tiles.map(tile => tile.caption)).toEqual(['The cox · Director']);
});

test('a star who is also a producer is captioned with the character alone', () => {
  const [tile] = personTilesOf([
    { name: 'Ines Varga', role: 'producer' },
    { name: 'Ines Varga', role: 'actor', character: 'Edith Marsh' },
  ]);
  expect(tile.caption).toBe('Edith Marsh');
});
