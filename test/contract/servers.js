import { after, before, describe } from 'node:test';
import { isImportBusy } from '../../contract/wording/describeImport';
import { waitFor } from '../../server/test/support/waitFor';
import { startFake, startReal } from './starters';

export const OWNER_PIN = '2468';

/** One phone. `ask('GET /home', body?)` gives the body of a call that must succeed. */
function createCaller(server, { token, profile } = {}) {
  const headers = {
    ...(token && { authorization: `Bearer ${token}` }),
    ...(profile && { 'x-profile-id': profile.id }),
  };

  function send(line, body) {
    const [method, address] = line.split(' ');
    return server.send({ method, address, headers, body });
  }

  async function ask(line, body) {
    const answer = await send(line, body);
    if (answer.status >= 300) {
      throw new Error(`${line} gave ${answer.status}: ${answer.body.message}`);
    }
    return answer.body;
  }

  return {
    profile,
    send,
    ask,
    statusOf: async (line, body) => (await send(line, body)).status,
    /** The same phone, naming a profile whether or not it has opened it. */
    naming: other => createCaller(server, { token, profile: other }),
  };
}

async function open(phone, profile, pin) {
  await phone.ask(`POST /profiles/${profile.id}/session`, { pin });
  return phone.naming(profile);
}

/** Sets a new server up as its first user would, through the API alone. */
export async function moveIn(server) {
  const stranger = createCaller(server);
  const pair = code =>
    stranger.ask('POST /pair', { deviceName: 'Phone', code });
  const firstPairing = await pair();
  const phone = createCaller(server, firstPairing);
  const fields = { name: 'Robin', pin: OWNER_PIN };
  const owner = await open(
    phone,
    await phone.ask('POST /profiles', fields),
    OWNER_PIN,
  );

  async function pairPhone() {
    const { code } = await owner.ask('POST /pairing-codes');
    return createCaller(server, await pair(code));
  }

  async function addViewer(name) {
    return open(await pairPhone(), await owner.ask('POST /profiles', { name }));
  }

  /** The film "Heron" with English subtitles, and the folk song "Noon" with lyrics and its artist. */
  async function addFiles() {
    await server.addFiles(owner);
    const firstOf = async kind =>
      (await owner.ask(`GET /library?kind=${kind}`)).items[0];
    return {
      film: await firstOf('movie'),
      song: await firstOf('track'),
      artist: await firstOf('artist'),
    };
  }

  /** A Plex folder at `path`. `read()` and `untilSettled()` resolve to its import. */
  function addPlex() {
    const { path, finishWork } = server.addPlex();
    const untilSettled = () =>
      waitFor(async () => {
        finishWork();
        const [found] = await owner.ask('GET /imports');
        return !isImportBusy(found) && found;
      });
    const read = () => owner.ask('POST /imports', { path }).then(untilSettled);
    return { path, read, untilSettled };
  }

  /** Resolves to the first TV channel. The real server reads a guide in the background. */
  const untilGuideIsRead = () =>
    waitFor(async () => {
      const [channel] = (await owner.ask('GET /iptv/channels')).items;
      return channel.slots.length > 0 && channel;
    });

  /** Plays a station, since only then is its song known, and resolves to the title. */
  async function untilSongIsNamed({ id }) {
    await owner.ask(`POST /playback/${id}`, {});
    return waitFor(
      async () => (await owner.ask(`GET /radio/${id}/song`)).title,
    );
  }

  return {
    server,
    stranger,
    owner,
    firstPairing,
    pairPhone,
    addViewer,
    addFiles,
    addPlex,
    untilGuideIsRead,
    untilSongIsNamed,
  };
}

/** Runs the tests that `defineTests(home)` declares on the fake and the real server. */
export function onBothServers(defineTests) {
  const starters = {
    'the fake server': startFake,
    'the real server': startReal,
  };
  for (const [name, start] of Object.entries(starters)) {
    describe(name, () => {
      const home = {};
      before(async () => Object.assign(home, await moveIn(await start())));
      after(() => home.server.stop());
      defineTests(home);
    });
  }
}
