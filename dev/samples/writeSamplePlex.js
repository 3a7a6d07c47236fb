import { writePlex } from '../../server/test/imports/support/writePlex';

const PLAYED_AT = Date.UTC(2025, 10, 14, 20);

// It knows the two movies of catalogue/bareMovies.js, and one that is not here.
const LIBRARY = {
  accounts: [
    { id: '1', name: 'Robin' },
    { id: '2', name: 'Juno' },
  ],
  items: [
    {
      key: 'regatta',
      kind: 'movie',
      paths: [
        '/data/Movies/The.Slow.Regatta.2011.720p.BluRay.x264-LANTERN.mp4',
      ],
      title: 'The Slow Regatta',
      year: 2011,
      description:
        'The wind drops a minute after the starting gun, and nobody will be the first to row.',
      genres: ['Comedy'],
      ageRating: 'G',
      people: [{ role: 'actor', name: 'Tobias Wren' }],
    },
    {
      key: 'tidewater',
      kind: 'movie',
      paths: ['/data/Movies/Tidewater Summer (1983).avi'],
      title: 'Tidewater Summer',
      year: 1983,
      description: 'Two sisters keep a ferry running for one last season.',
      genres: ['Drama'],
      ageRating: 'PG',
      people: [{ role: 'actor', name: 'Ines Varga' }],
    },
    {
      key: 'lantern',
      kind: 'movie',
      paths: ['/data/Movies/The Borrowed Lantern (1977).mkv'],
      title: 'The Borrowed Lantern',
    },
  ],
  viewings: [
    {
      accountId: '1',
      itemKey: 'tidewater',
      positionSec: 70,
      playedAt: PLAYED_AT,
    },
    {
      accountId: '2',
      itemKey: 'regatta',
      isWatched: true,
      playedAt: PLAYED_AT,
    },
  ],
};

/** Writes a Plex data folder for the sample library, and gives its path. */
export const writeSamplePlex = folder => writePlex(folder, LIBRARY);
