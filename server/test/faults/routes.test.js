import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, test } from 'node:test';
import { ticketsIn } from '../access/support/answers';
import { FOR_ALL, IN_OTHER_SOURCES } from '../access/support/household';
import { documentedRoutes } from '../access/support/routes';
import { send } from '../access/support/walk';
import { addSource, findItem } from '../support/library';
import { makeMedia } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startSite } from '../support/site';
import { callWith } from './support/damagedCalls';
import {
  realIds,
  startServerToTry,
  tryRoutes,
  unclearAmong,
  unreachedAmong,
} from './support/tryRoutes';

const RANGES = [
  ...['bytes=', 'bytes=-0', 'bytes=9-1', 'bytes=a-b', 'lines=1-2', '=', '-'],
  ...[`bytes=${'9'.repeat(30)}-`, `bytes=-${'9'.repeat(30)}`],
  `bytes=${'0-0,2-2,'.repeat(500)}`,
];
const DEVICE = {
  containers: ['mp4'],
  video: [{ codec: 'h264' }, { codec: 'hevc' }],
  audio: ['aac'],
};

let server, site, routes, answers, rangeAnswers;

/** It is HEVC, since only that is streamed with a header of its own. */
async function addCameraClip(owner) {
  const card = scratchFolder();
  await makeMedia(
    path.join(card, 'Take.mp4'),
    '-f lavfi -i testsrc2=s=160x90:d=1',
    '-c:v libx265 -x265-params log-level=none -pix_fmt yuv420p',
  );
  await addSource(owner, 'studio', card);
  return findItem(owner, 'rawClip', 'Take');
}

/** `{ tickets, steps }` that lead to a film, its subtitles, a clip, a song and logos. */
async function openMedia({ owner }) {
  const film = await findItem(owner, 'movie', `${FOR_ALL} film`);
  const song = await findItem(owner, 'track', `${IN_OTHER_SOURCES} song`);
  const clip = await addCameraClip(owner);
  const play = ({ id }, request) => owner.post(`/playback/${id}`, request);
  const original = await play(film, { quality: 'original', device: DEVICE });
  const offers = [
    original,
    await play(film, { device: { ...DEVICE, containers: [] } }),
    await play(clip, {
      quality: 'original',
      device: { ...DEVICE, containers: [] },
    }),
    await owner.get(`/items/${film.id}`),
    await owner.get('/channels/guide'),
    await owner.post(`/downloads/${film.id}`, { quality: 'original' }),
    await owner.post('/music/addresses', { itemIds: [song.id] }),
  ];
  return {
    tickets: [...new Set(offers.flatMap(ticketsIn).map(one => one.ticket))],
    steps: { role: 'primary', trackId: original.body.subtitleTracks[0].id },
  };
}

async function askForDamagedRanges({ tickets }) {
  const calls = routes
    .filter(route => route.path.endsWith('.{extension}'))
    .flatMap(route => tickets.map(id => callWith(route, { id })));
  const ask = Range => send(server, { headers: { Range } }, calls);
  return (await Promise.all(RANGES.map(ask))).flat();
}

/** A phone acts on its own profile, and the owner's has to keep the owner's open. */
function onSparePhone(route) {
  const { headers, profile } = server.sparePhone;
  const isAboutOwnProfile =
    route.access === 'device' && route.path.startsWith('/profiles/{id}/');
  return isAboutOwnProfile && { headers, steps: { id: profile.id } };
}

before(async () => {
  site = await startSite();
  server = await startServerToTry(site);
  routes = await documentedRoutes(server);
  const media = await openMedia(server);
  rangeAnswers = await askForDamagedRanges(media);
  const target = {
    url: server.url,
    headers: server.owner.headers,
    ids: await realIds(server),
    siteUrl: site.url,
    ...media,
  };
  answers = await tryRoutes(routes, target, onSparePhone);
});
after(async () => {
  await server.stop();
  site.stop();
});

test("the calls get into every route but a live stream's, which live.test.js has", t => {
  t.diagnostic(`${answers.length} calls to ${routes.length} routes`);
  assert.deepEqual(
    unreachedAmong(
      routes.filter(route => !route.path.startsWith('/live/')),
      answers,
    ),
    [],
  );
});

test('every route answers a damaged path, query, cursor or body clearly', () => {
  assert.deepEqual(unclearAmong(answers), []);
});

test('a body that is nested without end is refused as that', () =>
  server.stranger
    .post('/pair')
    .type('json')
    .send('['.repeat(1e5) + ']'.repeat(1e5))
    .expect(400, /nested too deeply/));

test('a damaged range gets the file or a clear refusal', () => {
  assert.ok(rangeAnswers.some(({ status }) => status === 416));
  assert.deepEqual(unclearAmong(rangeAnswers), []);
});
