import { createRandom } from '../../dev/random';
import { downloadFileOf } from '../../dev/fake/downloads';
import { createFakeServer } from '../../dev/fakeServer';
import { createTestServices } from '../../test/app/createTestServices';
import { AMPLE_MS, serveFiles } from '../../test/app/downloading';
import { createFakePlatform } from '../../test/app/fakePlatform';
import { createFakeTransfers } from '../../test/app/fakes/transfers';
import { settle, subtitleTrack } from '../../test/app/watch';

const SEEDS = Array.from({ length: 20 }, (_, index) => index + 1);
const MISHAP_COUNT = 60;
const ROOMY_BYTES = 64e9;

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

/**
 * One run of the app on a phone. `dieAfter(count)` lets it make that many more
 * writes. Like a killed process, it then changes nothing, whatever it was doing.
 */
async function launch({ phone, server, wire }, isPaired = false) {
  let writesLeft = Infinity;
  const mortal =
    (write, whenDead) =>
    (...args) =>
      writesLeft-- > 0 ? write(...args) : whenDead;
  const never = new Promise(() => {});
  const files = {
    ...phone.files,
    writeText: mortal(phone.files.writeText, never),
    append: mortal(phone.files.append, never),
    move: mortal(phone.files.move, never),
    remove: mortal(phone.files.remove, never),
    openForWriting: mortal(
      path => ({
        write: mortal(phone.files.openForWriting(path).write, never),
        close() {},
      }),
      { write: () => never, close() {} },
    ),
  };
  const { keyValue } = phone;
  const platform = {
    ...phone,
    files,
    keyValue: {
      ...keyValue,
      set: mortal(keyValue.set),
      remove: mortal(keyValue.remove),
    },
    transfers: Object.assign(createFakeTransfers(files), { fetch: wire.fetch }),
  };
  const { services } = await createTestServices({
    server,
    platform,
    isPaired,
    profile: 'Sam',
  });
  return { ...services, dieAfter: count => (writesLeft = count) };
}

const MISHAPS = {
  cutConnections: ({ wire }) => wire.cut(),
  expireAddress: ({ wire }) => wire.refuseNext(403),
  changeNetwork: ({ phone, random }) =>
    phone.network.change(random.pick(['wifi', 'wifi', 'cellular', 'none'])),
  switchServerOff({ server, wire }) {
    server.fail('unreachable');
    wire.cut();
  },
  fillDisk({ phone: { files }, random }) {
    const usedBytes = Buffer.concat([...files.contents.values()]).length;
    files.capacityBytes = usedBytes + random.int(0, 30_000);
  },
  replaceFile({ app, items, wire, random }) {
    const item = random.pick(items);
    if (!['done', 'downloading'].includes(app.downloads.find(item.id).state)) {
      item.revision += 1;
      wire.cut();
    }
  },
  pause: ({ app, random }) =>
    app.downloads.pause([random.pick(app.downloads.all())]),
  async killApp(world) {
    world.app.dieAfter(world.random.int(0, 12));
    await settle(500);
    world.app.dieAfter(0);
    world.app.stop();
    world.app = await launch(world);
  },
};

function mend({ app, phone, server }) {
  server.recover();
  phone.network.change('wifi');
  phone.files.capacityBytes = ROOMY_BYTES;
  app.downloads.resume(app.downloads.all());
}

async function createWorld(seed) {
  const random = createRandom(seed);
  const server = createFakeServer();
  const items = server.state.items.filter(item => item.durationSec);
  items.forEach(item =>
    Object.assign(item, {
      revision: 1,
      sizeBytes: random.int(1, 200_000),
      artworkUrl: `artwork/${item.kind}`,
      subtitleTracks: [subtitleTrack('2', 'en', 'English')],
    }),
  );
  const world = {
    random,
    server,
    items,
    phone: createFakePlatform(),
    wire: serveFiles(server),
  };
  return { ...world, app: await launch(world, true) };
}

/** The titles of the downloads that say "done" and have all that the server has. */
function soundTitles({ app, phone, items }) {
  const { contents } = phone.files;
  const isIntact = item => {
    const { state, localPath, pictures } = app.downloads.find(item.id);
    return (
      state === 'done' &&
      downloadFileOf(item).bytes.equals(contents.get(localPath)) &&
      String(contents.get(pictures[item.artworkUrl])) === 'a picture' &&
      String(
        contents.get(
          app.downloads.streamOf(item.id).subtitleTracks[0].cuesPath,
        ),
      ) === JSON.stringify(item.subtitleTracks[0].cues)
    );
  };
  return items.filter(isIntact).map(item => item.title);
}

const doneTitles = ({ app }) =>
  app.downloads
    .all()
    .filter(({ state }) => state === 'done')
    .map(({ item }) => item.title);

test.each(SEEDS)(
  'through cuts, kills and a full disk, every file arrives whole and no progress is lost (seed %i)',
  async seed => {
    const world = await createWorld(seed);
    const { random, items, server } = world;
    const positions = {};
    world.app.downloads.add({
      items,
      quality: 'original',
      title: 'Everything',
    });

    for (let count = 0; count < MISHAP_COUNT; count++) {
      await settle(random.int(0, 900));
      const itemId = random.pick(items).id;
      positions[itemId] = random.int(1, 150);
      world.app.progress.report({ itemId, positionSec: positions[itemId] });
      await (random.fraction() < 0.3
        ? mend
        : random.pick(Object.values(MISHAPS)))(world);
      expect(soundTitles(world)).toEqual(doneTitles(world));
    }
    // The second round retries whatever the last mishaps made fail in the first.
    for (let round = 0; round < 2; round++) {
      mend(world);
      await settle(2 * AMPLE_MS);
    }

    expect(soundTitles(world)).toHaveLength(items.length);
    expect(
      Object.fromEntries(
        server.state.progress.map(row => [row.itemId, row.positionSec]),
      ),
    ).toEqual(positions);
  },
);
