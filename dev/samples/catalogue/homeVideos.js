export const HOME_VIDEOS = [
  {
    title: 'First time at the tiller',
    folder: 'Holidays',
    yearsAgo: 1,
    day: '07-19',
    scene: 'sails',
    palette: 'wheat',
    durationSec: 64,
  },
  {
    title: 'Balloons at breakfast',
    folder: 'Holidays',
    yearsAgo: 3,
    day: '04-10',
    scene: 'balloons',
    palette: 'teal',
    durationSec: 32,
    format: 'upright',
  },
  {
    title: 'The steam train goes by',
    folder: 'Days out',
    yearsAgo: 2,
    day: '05-27',
    scene: 'viaduct',
    palette: 'meadow',
    durationSec: 48,
  },
  {
    title: 'Evening at Grandma’s farm',
    folder: 'Days out',
    yearsAgo: 6,
    day: '08-30',
    scene: 'fields',
    palette: 'dusk',
    durationSec: 80,
  },
];

export const BUMPERS_FOLDER = 'Bumpers';

/** Short title cards that a channel plays between its programmes. */
export const BUMPERS = [
  { title: 'Stay tuned', scene: 'balloons', palette: 'citrus' },
  { title: 'Back in a tick', scene: 'sails', palette: 'cobalt' },
  { title: 'More on the way', scene: 'viaduct', palette: 'blossom' },
].map(bumper => ({
  ...bumper,
  folder: BUMPERS_FOLDER,
  credit: 'Porchlight',
  lettering: 'block',
  yearsAgo: 12,
  day: '02-01',
  durationSec: 16,
}));
