const POCKET = {
  make: 'Halden',
  model: 'Pocket 7',
  lens: '26 mm f/1.8',
  focalLengthMm: 26,
  aperture: 1.8,
  iso: 64,
};
const REFLEX = {
  make: 'Orrery',
  model: 'R50',
  lens: '35 mm f/2',
  focalLengthMm: 35,
  aperture: 5.6,
  iso: 200,
};

// A shot is "scene palette", with "upright" where the camera was turned. A
// folder with no `day` was shot on the day of the year that it is generated.
export const PHOTO_FOLDERS = [
  {
    name: 'A week by the sea',
    yearsAgo: 1,
    day: '07-18',
    camera: REFLEX,
    shots: [
      'harbour wheat',
      'sails glacier',
      'lighthouse cobalt upright',
      'deep lagoon',
      'sails apricot',
      'harbour ember',
      'lighthouse blossom',
      'sails dusk upright',
      'lighthouse teal',
    ],
  },
  {
    name: 'Desert road trip',
    yearsAgo: 3,
    day: '04-09',
    camera: REFLEX,
    shots: [
      'highway wheat',
      'dunes citrus',
      'balloons apricot upright',
      'balloons blossom',
      'highway ember',
      'dunes teal',
      'dunes dusk upright',
      'highway midnight',
    ],
  },
  {
    name: 'The cabin',
    yearsAgo: 2,
    camera: POCKET,
    shots: [
      'peaks glacier',
      'cabin aurora',
      'viaduct glacier',
      'forest cobalt upright',
      'peaks dusk',
      'peaks apricot',
      'cabin neon',
    ],
  },
  {
    name: 'City weekend',
    yearsAgo: 5,
    camera: POCKET,
    shots: [
      'viaduct apricot',
      'city dusk',
      'harbour glacier',
      'city cobalt upright',
      'city silver',
      'harbour teal',
    ],
  },
  {
    name: 'Around home',
    yearsAgo: 7,
    day: '09-23',
    camera: POCKET,
    shots: [
      'fields meadow',
      'windowsill apricot upright',
      'forest citrus',
      'fields ember',
      'windowsill meadow',
      'forest moss',
    ],
  },
];
