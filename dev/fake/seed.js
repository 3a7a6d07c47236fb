import { generateKeyPairSync, randomUUID } from 'node:crypto';

export const OWNER_PIN = '1234';

/** A whole item, as `GET /items/{id}` gives it, from the fields that matter. */
export function makeItem(fields) {
  return {
    id: randomUUID(),
    kind: 'movie',
    year: null,
    genres: [],
    moods: [],
    people: [],
    description: null,
    score: null,
    studios: [],
    artworkUrl: null,
    durationSec: null,
    seriesId: null,
    season: null,
    episode: null,
    albumId: null,
    trackNo: null,
    addedAt: '2026-01-01T00:00:00.000Z',
    introStartSec: null,
    introEndSec: null,
    creditsStartSec: null,
    hdr: false,
    subtitleTracks: [],
    versions: [],
    cameraMeta: null,
    ...fields,
  };
}

function makeMovies() {
  return [
    { title: 'Harbour Lights', year: 2019, genres: ['Drama'] },
    { title: 'The Long Orchard', year: 1994, genres: ['Comedy'] },
    { title: 'Winter Post', year: 2022, genres: ['Drama', 'Family'] },
  ].map(fields => makeItem({ durationSec: 6720, ...fields }));
}

function makeSeries() {
  const series = makeItem({ kind: 'series', title: 'Signal Hill', year: 2021 });
  const episodes = ['Arrival', 'Low Tide', 'The Keeper'].map((title, index) =>
    makeItem({
      kind: 'episode',
      title,
      seriesId: series.id,
      seriesTitle: series.title,
      season: 1,
      episode: index + 1,
      durationSec: 1500,
      introStartSec: 20,
      introEndSec: 65,
    }),
  );
  return [series, ...episodes];
}

function makeAlbum() {
  const artist = 'The Eaves';
  const album = makeItem({ kind: 'album', title: 'Two Halves', artist });
  const tracks = ['Morning', 'Noon', 'Dusk'].map((title, index) =>
    makeItem({
      kind: 'track',
      title,
      artist,
      album: album.title,
      albumId: album.id,
      discNo: 1,
      trackNo: index + 1,
      durationSec: 200,
    }),
  );
  return [album, ...tracks];
}

/** What a fake server starts with. Routes and tests change it in place. */
export function seedState() {
  const profile = fields => ({
    id: randomUUID(),
    avatar: 'lamp',
    ...fields,
  });
  return {
    server: {
      id: randomUUID(),
      name: 'Den PC',
      edition: 'standard',
      lanHost: 'den.local',
      port: 7340,
      remoteAccess: false,
      relayUrl: null,
      relayProblem: null,
      remoteId: null,
      remoteUrl: null,
    },
    keys: generateKeyPairSync('ed25519'),
    clockOffsetMs: 0,
    isPairingOpen: true,
    pairingCodes: [],
    invitations: [],
    devices: [],
    profiles: [
      profile({ name: 'Robin', isOwner: true, pin: OWNER_PIN }),
      profile({ name: 'Sam', isOwner: false, pin: null }),
    ],
    items: [...makeMovies(), ...makeSeries(), ...makeAlbum()],
    folders: ['/', '/media', '/media/Movies', '/media/TV', '/backup'],
    sources: [],
    feeds: [],
    subscriptions: [],
    removedSubscriptions: [],
    podcastDirectory: { url: null },
    progress: [],
    marks: {},
  };
}
