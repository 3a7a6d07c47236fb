import { groupEpisodes } from '../../../src/components/detail/episodeGroups';

const labelsOf = episodes => groupEpisodes(episodes).map(group => group.label);

test('the specials follow the seasons', () => {
  const episodes = [0, 1, 2].map(season => ({ season, episode: 1 }));
  expect(labelsOf(episodes)).toEqual(['Season 1', 'Season 2', 'Specials']);
});

test('a long run with no seasons is cut up by its own numbers', () => {
  const episodes = Array.from({ length: 80 }, (_, place) => ({
    season: null,
    episode: 201 + place,
  }));
  expect(labelsOf(episodes)).toEqual([
    'Episodes · 201–250',
    'Episodes · 251–280',
  ]);
});
