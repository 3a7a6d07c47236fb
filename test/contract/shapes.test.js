// A test that passes on the fake must not lean on what the real server lacks.
import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { moveIn } from './servers';
import { startFake, startReal } from './starters';

/** What each route is asked. `:id` is the film's, unless `id` says otherwise. */
const callsAbout = ({
  film,
  song,
  artist,
  channel,
  playlist,
  source,
  stream,
  invitation,
}) => ({
  'GET /library': { query: 'kind=movie' },
  'GET /library/facets': { query: 'kind=movie' },
  'GET /search': { query: 'q=heron' },
  'GET /people': { query: 'name=Ada' },
  'GET /items/:id/lyrics': { id: song.id },
  'GET /items/:id/artists': { id: song.id },
  'GET /music/artists/:id/tracks': { id: artist.id },
  'GET /channels/:id': { id: channel.id },
  'GET /channels/:id/airing': { id: channel.id },
  'GET /channels/:id/guide': { id: channel.id },
  'GET /channels/choices': { query: 'rule=genres' },
  'GET /pairing-codes/:id': { id: invitation.id },
  'GET /playlists/:id': { id: playlist.id },
  'GET /sources/:id/problems': { id: source.id },
  'GET /playback/sessions/:id': { id: stream.sessionId },
  'POST /playback/:id': { body: {} },
  'POST /downloads/:id': { body: { quality: 'original' } },
  'POST /downloads/sizes': { body: { itemIds: [film.id] } },
  'POST /downloads/review': { body: { itemIds: [film.id] } },
  'POST /items/lookup': { body: { itemIds: [film.id] } },
  'POST /music/addresses': { body: { itemIds: [song.id] } },
  'POST /channels/preview': { body: {} },
  'POST /limits-preview': { body: { ageLimit: 6 } },
  'POST /limits-preview/titles': { body: { ageLimit: 6 } },
});

/** Subscribes to every feed, and gives what their routes are asked. */
async function callsAboutFeeds(home) {
  const { ask } = home.owner;
  const { podcast, radio, iptv, directoryUrl } =
    await home.server.publishFeeds();
  const firstOf = async kind =>
    (await ask(`GET /library?kind=${kind}`)).items[0];

  await ask('PUT /podcasts/directory', { url: directoryUrl });
  const { id } = await ask('POST /subscriptions', podcast);
  await ask('POST /subscriptions', radio);
  await ask('POST /subscriptions', iptv);
  const show = await firstOf('podcast');
  const channel = await home.untilGuideIsRead();
  const station = await firstOf('radio');
  await home.untilSongIsNamed(station);

  return {
    'GET /items/:id/episodes': { id: show.id },
    'GET /iptv/channels/:id/airing': { id: channel.id },
    'GET /iptv/channels/:id/guide': { id: channel.id },
    'GET /radio/:id/song': {
      id: station.id,
      // By this route's turn, the server may have stopped a station that nobody fetches.
      prepare: () => home.untilSongIsNamed(station),
    },
    'POST /playback/:liveId': { id: channel.id, body: {} },
    'POST /subscriptions/preview': { body: podcast },
    'POST /subscriptions/:id/refresh': { id },
    // These three are asked in this order, so that the list has an entry.
    'DELETE /subscriptions/:id': { id },
    'GET /removed-subscriptions': {},
    'POST /removed-subscriptions/:id/restore': { id },
    'POST /subscriptions': { body: podcast },
    'POST /podcasts/directory/subscriptions': {
      body: { feedUrl: podcast.sourceUrl },
    },
    'GET /podcasts/directory/search': { query: 'q=slack' },
  };
}

/** Reads a Plex folder, and gives what the routes of its import are asked. */
async function callsAboutImport(home) {
  const { id, path } = await home.addPlex().read();
  return {
    'GET /import-places': { query: `path=${encodeURIComponent(path)}` },
    'GET /imports/:id/unmatched': { id },
  };
}

// These two are not JSON at a plain address, and clips need a Studio server.
const LEFT_OUT = /^GET \/(throughput|subtitles|clips)/;

async function furnish(start) {
  const home = await moveIn(await start());
  const { ask } = home.owner;
  const { film, song, artist } = await home.addFiles();
  const [source] = await ask('GET /sources');
  const [drama] = await home.server.addItems([
    {
      title: 'Oars',
      genres: ['Drama'],
      durationSec: 6000,
      people: [{ name: 'Ada', role: 'actor' }],
    },
    {
      title: 'Sea',
      kind: 'photo',
      folder: 'Sea',
      takenAt: '2019-05-02T12:00:00',
    },
  ]);
  const now = new Date().toISOString();
  await ask('PUT /progress', {
    itemId: drama.id,
    positionSec: 600,
    updatedAt: now,
  });
  await ask('POST /history', { itemId: drama.id, playedAt: now });
  await ask(`PUT /favorites/${drama.id}`);
  const libraryCalls = callsAbout({
    film,
    song,
    artist,
    source,
    channel: await ask('POST /channels', {
      name: 'Drama',
      rules: { genres: ['Drama'] },
    }),
    playlist: await ask('POST /playlists', {
      name: 'Evening',
      itemIds: [film.id],
    }),
    invitation: await ask('POST /pairing-codes', { label: 'Grandma' }),
    stream: await ask(`POST /playback/${film.id}`, { device: { video: [] } }),
  });
  const calls = {
    ...libraryCalls,
    ...(await callsAboutFeeds(home)),
    ...(await callsAboutImport(home)),
  };

  async function answerTo(name) {
    const { id = film.id, query = '', body, prepare } = calls[name] ?? {};
    await prepare?.();
    return ask(`${name.replace(/:\w+/, id)}?${query}`, body);
  }
  return { ...home.server, calls, answerTo };
}

/** Each value that is there, as a path and a type such as `items[].title: string`. */
function fieldsOf(value, path = '') {
  if (Array.isArray(value)) {
    return value.flatMap(entry => fieldsOf(entry, `${path}[]`));
  }
  if (typeof value === 'object' || value === undefined) {
    return Object.entries(value ?? {}).flatMap(([key, entry]) =>
      fieldsOf(entry, `${path}.${key}`),
    );
  }
  return [`${path}: ${typeof value}`];
}

const onlyIn = (some, others) =>
  [...new Set(some)].filter(one => !others.includes(one));

let fake;
let real;
before(async () => {
  [fake, real] = await Promise.all([startFake, startReal].map(furnish));
});
after(() => real.stop());

// The fake checks no signed address, so there such a route is public.
function describeRoute({ name, access }) {
  const callers = access === 'ticket' ? 'public' : access;
  return `${name.replace(/:\w+|\{\w+\}/g, '*')} ${callers}`;
}

test('every route of the fake is a real one, for the same callers', async () => {
  const routesOf = async server =>
    (await server.listRoutes()).map(describeRoute);
  assert.deepEqual(onlyIn(await routesOf(fake), await routesOf(real)), []);
});

test('the fake answers with no field that the real server leaves out', async () => {
  const plainReads = (await fake.listRoutes())
    .map(({ name }) => name)
    .filter(name => name.startsWith('GET') && !LEFT_OUT.test(name))
    .filter(name => !fake.calls[name]);
  const invented = [];
  for (const name of [...plainReads, ...Object.keys(fake.calls)]) {
    const fieldsOn = async server =>
      fieldsOf(await server.answerTo(name), `${name} `);
    invented.push(...onlyIn(await fieldsOn(fake), await fieldsOn(real)));
  }
  assert.deepEqual(invented, []);
});
