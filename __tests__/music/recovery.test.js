import { waitFor } from '@testing-library/react-native';
import { makeItem } from '../../dev/fake/seed';
import { HOME_URL, RELAY_URL } from '../../test/app/createTestServices';
import { listenTo, makeTracks, settle } from '../../test/app/listen';

const MISSING = { only: 'POST /playback/:id', message: 'The file is missing.' };

afterEach(() => jest.restoreAllMocks());

async function leaveHome({ services, hosts, server }) {
  services.session.updateServer({ remoteUrl: RELAY_URL });
  hosts.delete(HOME_URL);
  hosts.set(RELAY_URL, server);
  await services.transport.recheck();
  await settle();
}

test('an address that stops working is renewed at the same position', async () => {
  const { audio, failTrack, heard, notices } = await listenTo();
  const { url } = heard();
  audio.playTo(95);
  await failTrack();
  expect(heard()).toMatchObject({
    title: 'A',
    positionSec: 95,
    state: 'playing',
  });
  expect(heard().url).not.toBe(url);
  expect(notices).toEqual([]);
});

test('Play after a day away gets new addresses first', async () => {
  const { music, audio, heard } = await listenTo();
  const { url } = heard();
  audio.playTo(95);
  await music.pause();
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 25 * 60 * 60_000);
  await music.resume();
  expect(heard()).toMatchObject({ positionSec: 95, state: 'playing' });
  expect(heard().url).not.toBe(url);
});

describe('on leaving home', () => {
  test('the tracks to come move to the relay while the song plays on', async () => {
    const phone = await listenTo();
    await leaveHome(phone);
    const { tracks } = phone.audio.describe();
    expect(tracks.map(({ url }) => url.startsWith(RELAY_URL))).toEqual([
      false,
      true,
      true,
    ]);
  });

  test('the song follows when it runs dry, at the same position', async () => {
    const phone = await listenTo();
    await leaveHome(phone);
    phone.audio.playTo(120);
    phone.audio.emit({ type: 'state', state: 'buffering' });
    await settle();
    expect(phone.heard()).toMatchObject({
      url: expect.stringContaining(RELAY_URL),
      positionSec: 120,
      state: 'playing',
    });
  });
});

test("a track that fails is skipped, with the server's reason", async () => {
  const { server, failTrack, heard, notices } = await listenTo();
  server.fail(404, MISSING);
  await failTrack();
  expect(heard()).toMatchObject({ title: 'B', state: 'playing' });
  expect(notices).toEqual(['Skipped “A”. The file is missing.']);
});

test('a track that fails on its new address too is skipped', async () => {
  const { failTrack, heard } = await listenTo();
  await failTrack();
  await failTrack();
  expect(heard()).toMatchObject({ title: 'B', state: 'playing' });
});

test('five failures in a row stop the queue rather than run through it', async () => {
  const { server, failTrack, music } = await listenTo(
    makeTracks([...'ABCDEFG']),
  );
  server.fail(404, MISSING);
  for (let failure = 0; failure < 5; failure += 1) {
    await failTrack();
  }
  expect(music.state.get()).toMatchObject({
    isPlaying: false,
    problem: "Couldn't play “E”. The file is missing.",
  });
});

test('a track that has left the library leaves the queue, with a message', async () => {
  const { music, items, heldTitles, notices } = await listenTo();
  await music.play([...makeTracks(['Lost']), items[1]]);
  await settle();
  expect(heldTitles()).toEqual(['B']);
  expect(notices).toEqual(["Skipped “Lost”, which isn't in the library now"]);
});

describe('with the server out of reach', () => {
  async function cutOff() {
    const phone = await listenTo();
    phone.audio.playTo(50);
    phone.server.fail('unreachable');
    await phone.services.transport.recheck();
    await phone.failTrack();
    return phone;
  }

  test('it stays on its track and says why', async () => {
    const { music, currentTitle } = await cutOff();
    await waitFor(() =>
      expect(music.state.get().problem).toMatch(/Can't reach/),
    );
    expect(currentTitle()).toBe('A');
  });

  test('it does not come back over a video that has started since', async () => {
    const { music, server, services, heard } = await cutOff();
    await waitFor(() => expect(music.state.get().isPlaying).toBe(false));
    services.soundFocus.take(() => {});
    server.recover();
    await services.transport.recheck();
    await settle();
    expect(heard().state).toBe('paused');
  });

  test('it carries on by itself when the server is back', async () => {
    const { music, server, services, heard } = await cutOff();
    await waitFor(() => expect(music.state.get().isPlaying).toBe(false));
    server.recover();
    await services.transport.recheck();
    await settle();
    expect(heard()).toMatchObject({ positionSec: 50, state: 'playing' });
  });
});

test('a station whose stream ends is connected again', async () => {
  const { finishTrack, heard } = await listenTo([
    makeItem({ kind: 'radio', title: 'Harbour FM' }),
  ]);
  const { url } = heard();
  await finishTrack();
  expect(heard()).toMatchObject({ isLive: true, state: 'playing' });
  expect(heard().url).not.toBe(url);
});

test('a long queue of podcast episodes starts after one request', async () => {
  const titles = Array.from({ length: 500 }, (_, at) => `Episode ${at + 1}`);
  const { server, heard } = await listenTo(
    makeTracks(titles, { kind: 'podcastEpisode' }),
  );
  expect(heard()).toMatchObject({ title: 'Episode 1', state: 'playing' });
  expect(server.requestsTo('POST /music/addresses')).toHaveLength(1);
  expect(server.requestsTo('POST /playback/:id')).toEqual([]);
});
