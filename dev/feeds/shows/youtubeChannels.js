/** Each video is `[title, scene, palette]`, newest first. A `broadcast` is always on air. */
export const YOUTUBE_CHANNELS = {
  '@slowroads': {
    id: 'UCslowroads0000000000000',
    title: 'Slow Roads',
    scene: 'peaks',
    palette: 'glacier',
    description:
      'Long ways round, filmed at walking pace. A new journey every week.',
    videos: [
      ['Over the pass before the snow', 'peaks', 'daybreak'],
      ['A night in the last cabin', 'cabin', 'aurora'],
      ['Two days of dunes', 'dunes', 'ember'],
      ['The road with no bends', 'highway', 'dusk'],
    ],
  },
  '@harbourwatch': {
    id: 'UCharbourwatch0000000000',
    title: 'Harbour Watch',
    scene: 'lighthouse',
    palette: 'teal',
    description:
      'Boats, birds and weather, from a window at the end of the pier.',
    broadcast: ['The harbour mouth, all day', 'harbour', 'lagoon'],
    videos: [
      ['Regatta morning', 'sails', 'apricot'],
      ['Changing the big lamp', 'lighthouse', 'cobalt'],
      ['What lives under the pier', 'deep', 'teal'],
    ],
  },
  '@allotmentyear': {
    id: 'UCallotmentyear000000000',
    title: 'Allotment Year',
    scene: 'fields',
    palette: 'meadow',
    description: 'One small plot, month by month.',
    videos: [
      ['Everything ripens at once', 'fields', 'wheat'],
      ['Seedlings on the sill', 'windowsill', 'blossom'],
    ],
  },
};
