export const STATIONS = [
  {
    slug: 'harbour',
    name: 'Harbour FM',
    genre: 'Folk',
    voice: 'strings',
    scene: 'harbour',
    palette: 'apricot',
    artist: 'Marlow and the Tides',
    songs: ['Last Boat Out', 'Salt on the Stairs'],
  },
  {
    slug: 'late-keys',
    name: 'Late Keys',
    genre: 'Jazz',
    voice: 'keys',
    scene: 'grooves',
    palette: 'midnight',
    artist: 'Nadia Quill Trio',
    songs: ['One More Cup', 'Stairwell Waltz'],
  },
  {
    slug: 'night-bus',
    name: 'Night Bus Radio',
    genre: 'Electronic',
    voice: 'synth',
    scene: 'city',
    palette: 'neon',
    artist: 'Velvet Transit',
    songs: ['Request Stop', 'Top Deck'],
  },
];

/** A channel shows its `programmes`, `[title, minutes]`, round and round. */
export const CHANNELS = [
  {
    name: 'Coast One',
    group: 'General',
    scene: 'lighthouse',
    palette: 'dusk',
    programmes: [
      ['The Harbour Master', 60],
      ['Tide Tables', 30],
      ['Keepers of the Light', 90],
    ],
  },
  {
    name: 'Coast Two',
    group: 'General',
    scene: 'harbour',
    palette: 'teal',
    programmes: [
      ['Boat Builders', 45],
      ['Supper on the Quay', 45],
      ['The Long Pier', 30],
    ],
  },
  {
    name: 'Town Hall News',
    group: 'News',
    scene: 'city',
    palette: 'cobalt',
    programmes: [
      ['The Headlines', 30],
      ['Council Questions', 30],
    ],
  },
  {
    name: 'Weather Window',
    group: 'News',
    scene: 'windowsill',
    palette: 'glacier',
    programmes: [
      ['Outlook', 20],
      ['Inshore Waters', 40],
    ],
  },
  {
    name: 'Wild Places',
    group: 'Documentary',
    scene: 'forest',
    palette: 'moss',
    programmes: [
      ['A Year in the Wood', 60],
      ['Owls at Work', 50],
      ['Moss', 40],
    ],
  },
  {
    name: 'Slow Rail',
    group: 'Documentary',
    scene: 'viaduct',
    palette: 'ember',
    programmes: [
      ['Over the Viaduct', 120],
      ['The Sleeper North', 180],
    ],
  },
  {
    name: 'Balloon',
    group: 'Children',
    scene: 'balloons',
    palette: 'daybreak',
    programmes: [
      ['Pip Goes Up', 25],
      ['Paint a Cloud', 25],
      ['Story Basket', 40],
    ],
  },
  {
    name: 'Orbit Camera',
    group: 'Documentary',
    scene: 'orbit',
    palette: 'aurora',
    programmes: [],
  },
];
