/** Files as they turn up in real folders, with neither an NFO nor artwork. */
export const BARE_MOVIES = [
  {
    title: 'The.Slow.Regatta.2011.720p.BluRay.x264-LANTERN',
    scene: 'sails',
    palette: 'ember',
    addedDaysAgo: 170,
    durationSec: 208,
  },
  {
    title: 'Tidewater Summer (1983)',
    scene: 'swell',
    palette: 'paper',
    addedDaysAgo: 2600,
    durationSec: 160,
    format: 'oldAvi',
  },
];
