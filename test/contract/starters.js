// Each gives `{ send, addItems, addFiles, addPlex, addCatalogue, publishFeeds,
// listRoutes, stop }`. `addCatalogue` imports a catalogue of the given works.
// `addItems` makes rows that stand for no file, and `addFiles` one film and one
// song that really play. See dataFolders.js for `addPlex`, and feeds.js for `publishFeeds`.
import { join } from 'node:path';
import { makeWork } from '../../dev/fake/catalogue';
import { makeItem } from '../../dev/fake/seed';
import { makeSource } from '../../dev/fake/sources';
import { createFakeServer } from '../../dev/fakeServer';
import { documentedRoutes } from '../../server/test/access/support/routes';
import { writeCatalogue } from '../../server/test/imports/support/writeCatalogue';
import {
  makeMedia,
  makeTrack,
  writeFile,
} from '../../server/test/support/media';
import { scratchFolder } from '../../server/test/support/scratch';
import { seedItems } from '../../server/test/support/seedItems';
import { startSite } from '../../server/test/support/site';
import { startNewServer } from '../../server/test/support/testServer';
import { waitFor } from '../../server/test/support/waitFor';
import { addFakePlex, addRealPlex } from './dataFolders';
import { publishFakeFeeds, publishRealFeeds } from './feeds';

function fakeFiles() {
  const artist = 'The Eaves';
  const album = makeItem({ kind: 'album', title: 'Two Halves', artist });
  const cues = [{ startSec: 1, endSec: 2, text: 'Look up' }];
  const film = makeItem({
    title: 'Heron',
    year: 2019,
    durationSec: 4,
    subtitleTracks: [{ id: 'x1', lang: 'en', external: true, cues }],
  });
  const song = makeItem({
    kind: 'track',
    title: 'Noon',
    artist,
    album: album.title,
    albumId: album.id,
    genres: ['Folk'],
    durationSec: 1,
    lyrics: { isTimed: true, lines: [{ startSec: 0.5, text: 'High sun' }] },
  });
  return [film, makeItem({ kind: 'artist', title: artist }), album, song];
}

/** The folders, by their type of source. */
async function realFiles() {
  const [movies, music] = [scratchFolder(), scratchFolder()];
  await makeMedia(
    join(movies, 'Heron (2019).mp4'),
    '-f lavfi -i testsrc2=s=320x180:r=10:d=4 -f lavfi -i sine=d=4',
    '-c:v libx264 -preset ultrafast -g 10 -pix_fmt yuv420p',
    '-c:a aac -metadata:s:a language=eng',
  );
  await writeFile(
    join(movies, 'Heron (2019).en.srt'),
    '1\n00:00:01,000 --> 00:00:02,000\nLook up\n',
  );
  await makeTrack(join(music, 'Noon.mp3'), {
    title: 'Noon',
    artist: 'The Eaves',
    album: 'Two Halves',
    genre: 'Folk',
  });
  await writeFile(join(music, 'Noon.lrc'), '[00:00.50]High sun\n');
  return { movies, music };
}

async function addRealCatalogue({ ask }, works) {
  const path = writeCatalogue(scratchFolder(), works);
  const { id } = await ask('POST /imports', { path });
  const until = state =>
    waitFor(async () => (await ask(`GET /imports/${id}`)).state === state);
  await until('ready');
  await ask(`POST /imports/${id}/run`);
  await until('done');
}

export async function startFake() {
  const fake = createFakeServer({ profiles: [], items: [] });
  return {
    async send({ address, ...request }) {
      const [path, search] = address.split('?');
      const query = Object.fromEntries(new URLSearchParams(search));
      return structuredClone(await fake.handle({ ...request, path, query }));
    },
    async addItems(rows) {
      const items = rows.map(makeItem);
      fake.state.items.push(...items);
      return items;
    },
    async addFiles() {
      fake.state.items.push(...fakeFiles());
      fake.state.sources.push(makeSource({ path: '/media/Movies' }));
    },
    addPlex: () => addFakePlex(fake.state),
    addCatalogue: (_owner, works) =>
      fake.state.works.push(...works.map(makeWork)),
    publishFeeds: async () => publishFakeFeeds(fake.state),
    listRoutes: async () => fake.routes,
    stop() {},
  };
}

export async function startReal() {
  const real = await startNewServer();
  const site = await startSite();
  return {
    async send({ method, address, headers, body }) {
      const response = await fetch(new URL(address, real.url), {
        method,
        headers: { ...headers, 'content-type': 'application/json' },
        body: JSON.stringify(body),
      });
      const text = await response.text();
      return { status: response.status, body: text && JSON.parse(text) };
    },
    addItems: rows => seedItems(real.db, rows),
    async addFiles(owner) {
      for (const [type, folder] of Object.entries(await realFiles())) {
        await owner.ask('POST /sources', { type, path: folder });
      }
      await waitFor(
        async () => (await owner.ask('GET /scan')).state === 'idle',
      );
    },
    addPlex: addRealPlex,
    addCatalogue: addRealCatalogue,
    publishFeeds: () => publishRealFeeds(site),
    listRoutes: () => documentedRoutes(real),
    url: real.url,
    stop: () => real.stop().finally(site.stop),
  };
}
