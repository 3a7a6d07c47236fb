import fc from 'fast-check';
import { MAX_QUEUE_LENGTH } from '../../contract/music';
import { listenTo, makeTracks, settle } from '../../test/app/listen';

const LETTERS = [...'ABCDEFGHIJKLMNOPQRST'];

test('the whole queue reaches the native player, for one request', async () => {
  const { heldTitles, server } = await listenTo();
  expect(heldTitles()).toEqual(['A', 'B', 'C']);
  expect(server.requestsTo('POST /music/addresses')).toHaveLength(1);
});

test('the app follows the native player into the next track', async () => {
  const { finishTrack, currentTitle } = await listenTo();
  await finishTrack();
  expect(currentTitle()).toBe('B');
});

test('Play next goes after the current track, and Add goes last', async () => {
  const { music, items, heldTitles } = await listenTo();
  await music.add([items[0]]);
  await music.playNext([items[2]]);
  expect(heldTitles()).toEqual(['A', 'C', 'B', 'C', 'A']);
});

test('moving the playing track does not interrupt it', async () => {
  const { music, audio, keyOf, heard, heldTitles } = await listenTo();
  audio.playTo(42);
  await music.move(keyOf('A'), 2);
  expect(heldTitles()).toEqual(['B', 'C', 'A']);
  expect(heard()).toMatchObject({
    title: 'A',
    positionSec: 42,
    state: 'playing',
  });
});

test('Undo puts a removed track back in its place', async () => {
  const { music, keyOf, heldTitles } = await listenTo();
  const undo = music.remove(keyOf('B'));
  await settle();
  expect(heldTitles()).toEqual(['A', 'C']);
  await undo();
  expect(heldTitles()).toEqual(['A', 'B', 'C']);
});

test('Undo goes back to the removed track that was playing, where it was', async () => {
  const { music, audio, keyOf, heard } = await listenTo();
  audio.playTo(42);
  const undo = music.remove(keyOf('A'));
  await settle();
  await undo();
  expect(heard()).toMatchObject({
    title: 'A',
    positionSec: 42,
    state: 'playing',
  });
});

test('removing the playing track moves on to the next', async () => {
  const { music, audio, keyOf, heard } = await listenTo();
  audio.playTo(42);
  music.remove(keyOf('A'));
  await settle();
  expect(heard()).toMatchObject({
    title: 'B',
    positionSec: 0,
    state: 'playing',
  });
});

test('shuffle leaves every other track to come, in a new order', async () => {
  const { music, heldTitles } = await listenTo(makeTracks(LETTERS), {
    index: 5,
  });
  await music.toggleShuffle();
  const [first, ...rest] = heldTitles();
  const others = LETTERS.filter(letter => letter !== 'F');
  expect(first).toBe('F');
  expect(rest).not.toEqual(others);
  expect(rest.sort()).toEqual(others);
});

test('turning shuffle off brings the first order back', async () => {
  const { music, heldTitles } = await listenTo(makeTracks(LETTERS), {
    shuffle: true,
  });
  await music.toggleShuffle();
  expect(heldTitles()).toEqual(LETTERS);
});

test.each([
  ['all', 'A'],
  ['one', 'C'],
])('with repeat %s, the last track leads to %s', async (mode, title) => {
  const { music, finishTrack, heard } = await listenTo(undefined, { index: 2 });
  await music.setRepeat(mode);
  await finishTrack();
  expect(heard()).toMatchObject({ title, state: 'playing' });
});

test('a finished queue says so, and waits at its start', async () => {
  const onFinished = jest.fn();
  const { finishTrack, heard } = await listenTo(undefined, {
    index: 2,
    onFinished,
  });
  await finishTrack();
  expect(heard()).toMatchObject({ title: 'A', state: 'paused' });
  expect(onFinished).toHaveBeenCalledTimes(1);
});

test.each([
  [1, 'A'],
  [30, 'B'],
])('Previous, %d s into the second track, starts %s', async (atSec, title) => {
  const { music, audio, heard } = await listenTo(undefined, { index: 1 });
  audio.playTo(atSec);
  await music.previous();
  expect(heard()).toMatchObject({ title, positionSec: 0 });
});

test('a full queue takes no more, and says so', async () => {
  const { music, items, notices } = await listenTo();
  expect(await music.add(Array(MAX_QUEUE_LENGTH).fill(items[0]))).toBe(false);
  expect(notices).toEqual(['The queue holds up to 10,000 tracks']);
});

test('after any flurry of taps, the player holds what the queue shows', async () => {
  const { music, audio, items, heard } = await listenTo(
    makeTracks([...'ABCDE']),
  );
  const keyAt = at => music.state.get().entries[at]?.key;
  const taps = [
    at => music.play(items, { index: at }),
    at => music.playNext([items[at]]),
    at => music.add([items[at]]),
    at => music.remove(keyAt(at)),
    at => music.move(keyAt(at), 4 - at),
    at => keyAt(at) && music.jumpTo(keyAt(at)),
    () => music.toggleShuffle(),
    () => music.next(),
    () => music.previous(),
  ];
  const step = fc.tuple(fc.constantFrom(...taps), fc.nat(4), fc.nat(30));

  async function holdsWhatIsShown(steps) {
    await music.play(items);
    for (const [tap, at, pauseTicks] of steps) {
      tap(at);
      for (let tick = 0; tick < pauseTicks; tick += 1) {
        await null;
      }
    }
    await settle();
    // A queue that is paused before it has loaded waits for Play.
    if (!music.state.get().isPlaying && !heard().id) {
      await music.resume();
    }
    const { entries, currentKey } = music.state.get();
    expect(audio.describe().tracks.map(({ id }) => id)).toEqual(
      entries.map(({ key }) => key),
    );
    expect(heard().id ?? null).toBe(currentKey);
  }

  await fc.assert(fc.asyncProperty(fc.array(step), holdsWhatIsShown), {
    seed: 11,
    numRuns: 100,
  });
}, 60_000);
