import { makeItem, OWNER_PIN } from '../../dev/fake/seed';
import { currentItemOf } from '../../src/playback/audio/queue';
import { IDLE_LIMIT_MS } from '../../src/session/createIdleLock';
import { listenTo, makeTracks, settle } from '../../test/app/listen';

const passMs = ms => jest.spyOn(Date, 'now').mockReturnValue(Date.now() + ms);

const reportsTo = server =>
  server.requestsTo('PUT /progress').map(({ body }) => body.positionSec);

const makeEpisode = fields =>
  makeItem({
    kind: 'podcastEpisode',
    title: 'Talk',
    durationSec: 1800,
    ...fields,
  });

afterEach(() => jest.restoreAllMocks());

describe('after a restart', () => {
  test('the queue is back, paused', async () => {
    const phone = await listenTo(undefined, { index: 1 });
    const state = phone.restart().music.state.get();
    expect(currentItemOf(state).title).toBe('B');
    expect(state.isPlaying).toBe(false);
  });

  test('Play carries on from the same place', async () => {
    const { audio, restart, heard } = await listenTo(undefined, { index: 1 });
    audio.playTo(73);
    const { music } = restart();
    await audio.clear();
    await music.resume();
    expect(heard()).toMatchObject({
      title: 'B',
      positionSec: 73,
      state: 'playing',
    });
  });
});

describe('when the profile closes', () => {
  test('its music stops and its queue is out of sight', async () => {
    const { services, music, heldTitles } = await listenTo();
    await services.profiles.close();
    expect(heldTitles()).toEqual([]);
    expect(music.state.get().entries).toEqual([]);
  });

  test('its queue waits for its return', async () => {
    const { services, currentTitle } = await listenTo(undefined, { index: 2 });
    const { profile } = services.session.get();
    await services.profiles.close();
    await services.profiles.open(profile, OWNER_PIN);
    expect(currentTitle()).toBe('C');
  });
});

test('a profile stays open while its music plays', async () => {
  const { services } = await listenTo();
  passMs(IDLE_LIMIT_MS);
  services.idleLock.check();
  expect(services.session.get().profile).not.toBeNull();
});

test('a video that starts pauses the music', async () => {
  const { services, heard } = await listenTo();
  services.soundFocus.take(() => {});
  expect(heard().state).toBe('paused');
});

test('Play on the lock screen pauses a video', async () => {
  const { services, audio } = await listenTo();
  const pauseVideo = jest.fn();
  services.soundFocus.take(pauseVideo);
  await audio.play();
  expect(pauseVideo).toHaveBeenCalledTimes(1);
});

describe('the server', () => {
  test('hears that a track was played to its end', async () => {
    const { audio, finishTrack, server } = await listenTo();
    audio.playTo(199.8);
    await finishTrack();
    expect(reportsTo(server)).toEqual([200]);
  });

  test('hears nothing of a track that was skipped at once', async () => {
    const { audio, music, server } = await listenTo();
    audio.playTo(2);
    await music.next();
    await settle();
    expect(reportsTo(server)).toEqual([]);
  });
});

describe('the sleep timer', () => {
  test('fades the last seconds out', async () => {
    const { music, audio } = await listenTo();
    passMs(0);
    music.sleepAfter(15);
    passMs(15 * 60_000 - 5000);
    audio.playTo(10);
    expect(audio.describe().volume).toBe(0.5);
  });

  test('pauses with no timer running, and puts the volume back', async () => {
    const { music, audio } = await listenTo();
    music.sleepAfter(15);
    passMs(15 * 60_000 - 5000);
    audio.playTo(10);
    passMs(5000);
    audio.playTo(15);
    expect(audio.describe()).toMatchObject({ state: 'paused', volume: 1 });
  });

  test('can wait for the end of the track', async () => {
    const { music, audio, heard } = await listenTo();
    music.sleepAfter('end');
    audio.playTo(190);
    expect(heard().state).toBe('playing');
    audio.playTo(199.7);
    expect(heard()).toMatchObject({ title: 'A', state: 'paused' });
  });

  test('is forgotten if it runs out during a pause', async () => {
    const { music, audio, heard } = await listenTo();
    music.sleepAfter(5);
    await music.pause();
    passMs(10 * 60_000);
    await music.resume();
    audio.playTo(1);
    expect(heard().state).toBe('playing');
  });
});

describe('a podcast episode', () => {
  test('resumes where it was left, also when the queue reaches it', async () => {
    const episode = makeEpisode({ progress: { positionSec: 600 } });
    const { finishTrack, heard } = await listenTo([
      ...makeTracks(['A']),
      episode,
    ]);
    await finishTrack();
    expect(heard()).toMatchObject({ title: 'Talk', positionSec: 600 });
  });

  test('can be started over', async () => {
    const episode = makeEpisode({ progress: { positionSec: 600 } });
    const { heard } = await listenTo([episode], { startSec: 0 });
    expect(heard().positionSec).toBe(0);
  });

  test('keeps its speed to itself', async () => {
    const { music, audio, finishTrack } = await listenTo([
      makeEpisode(),
      ...makeTracks(['A']),
    ]);
    await music.setSpeechRate(1.5);
    expect(audio.describe().rate).toBe(1.5);
    await finishTrack();
    expect(audio.describe().rate).toBe(1);
  });
});
