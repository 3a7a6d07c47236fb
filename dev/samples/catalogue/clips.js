const CINE = {
  make: 'Orrery',
  model: 'Cine 4',
  lens: 'Orrery Prime 35',
  focalLengthMm: 35,
  aperture: 2.8,
  iso: 800,
};
const FIELD = {
  make: 'Halden',
  model: 'Field 6K',
  lens: 'Halden Zoom 24–70',
  focalLengthMm: 50,
  aperture: 4,
  iso: 400,
};

// A clip's name tells its format: a folder of DNG frames has no extension.
export const SHOOTING_DAYS = [
  {
    folder: 'Harbour Lights/Day 1',
    daysAgo: 41,
    clips: [
      {
        name: 'A001_C001',
        time: '09:12',
        camera: CINE,
        scene: 'harbour',
        palette: 'wheat',
      },
      {
        name: 'B001_C001.mov',
        time: '10:40',
        camera: FIELD,
        scene: 'sails',
        palette: 'glacier',
      },
      {
        name: 'B001_C002.braw',
        time: '15:05',
        camera: FIELD,
        scene: 'sails',
        palette: 'wheat',
      },
    ],
  },
  {
    folder: 'Harbour Lights/Day 2',
    daysAgo: 40,
    clips: [
      {
        name: 'B002_C001.mov',
        time: '08:31',
        camera: FIELD,
        scene: 'harbour',
        palette: 'glacier',
      },
      {
        name: 'B002_C002.mov',
        time: '11:18',
        camera: FIELD,
        scene: 'deep',
        palette: 'lagoon',
      },
      {
        name: 'B002_C003.braw',
        time: '16:47',
        camera: FIELD,
        scene: 'sails',
        palette: 'wheat',
        hasProxy: true,
      },
      {
        name: 'A002_C001',
        time: '19:26',
        camera: CINE,
        scene: 'lighthouse',
        palette: 'cobalt',
      },
    ],
  },
];
