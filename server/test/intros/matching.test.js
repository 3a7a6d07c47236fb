import assert from 'node:assert/strict';
import { test } from 'node:test';
import { agreedMarkers } from '../../src/intros/agreedMarkers';
import { compareEpisodes } from '../../src/intros/compareEpisodes';
import { fingerprint } from '../../src/intros/fingerprint';
import { SAMPLE_RATE } from '../../src/intros/spectrum';
import {
  band,
  hum,
  melody,
  mix,
  noise,
  RATE,
  riff,
  silence,
  talk,
} from './sounds';

const NONE = { introStartSec: null, introEndSec: null, creditsStartSec: null };
const COLD_OPENS_SEC = [9.317, 2.871, 17.093];

async function soundprintOf(sounds) {
  const pcm = sounds.map(sound => {
    const thinned = sound.filter((_, at) => at % (RATE / SAMPLE_RATE) === 0);
    return Buffer.from(
      new Int16Array(thinned.map(sample => sample * 30_000)).buffer,
    );
  });
  const hashes = await fingerprint(pcm);
  const durationSec = Buffer.concat(pcm).length / 2 / SAMPLE_RATE;
  return { opening: hashes, closing: hashes, closingStartSec: 0, durationSec };
}

/** The markers of the first of these episodes, each a list of sounds. */
async function markersOfFirst(episodes) {
  const [first, ...others] = await Promise.all(episodes.map(soundprintOf));
  const comparisons = await Promise.all(
    others.map(other => compareEpisodes(first, other)),
  );
  return agreedMarkers(comparisons.filter(Boolean).map(([own]) => own));
}

const seasonWith = (shared, story = talk) =>
  COLD_OPENS_SEC.map((coldOpenSec, at) => [
    story(coldOpenSec, 10 + at),
    ...shared,
    story(25, 20 + at),
  ]);

function assertIntro({ introStartSec, introEndSec }, lengthSec) {
  const errors = [introStartSec, introEndSec - lengthSec].map(sec =>
    Math.abs(sec - COLD_OPENS_SEC[0]),
  );
  assert.ok(
    Math.max(...errors) <= 1,
    `Found ${introStartSec} to ${introEndSec}`,
  );
}

const FOUND = {
  'a melody among other melodies in its scale': [melody, melody],
  'a hiss among other hisses': [noise, noise],
  'a theme that repeats one bar': [riff, talk],
  'a theme between silences': [band, silence],
};
for (const [name, [theme, story]] of Object.entries(FOUND)) {
  test(`${name} is found as the intro`, async () => {
    assertIntro(await markersOfFirst(seasonWith([theme(18, 1)], story)), 18);
  });
}

const NO_THEME = {
  'a season with nothing in common': () => [],
  'a shared silence': () => [silence(20)],
  'a shared constant tone': () => [hum(20)],
  "a studio's short logo": () => [band(8, 1)],
  'a logo followed by silence': () => [band(6, 1), silence(12)],
};
for (const [name, shared] of Object.entries(NO_THEME)) {
  test(`${name} gives no Skip Intro`, async () => {
    assert.deepEqual(await markersOfFirst(seasonWith(shared())), NONE);
  });
}

test('an announcer speaking over the theme does not cut it short', async () => {
  const [first, ...others] = seasonWith([band(18, 1)]);
  const spokenOver = first.with(1, mix(band(18, 1), talk(6, 5)));

  assertIntro(await markersOfFirst([spokenOver, ...others]), 18);
});

test('two copies of one episode give no Skip Intro, even when one starts later', async () => {
  const [episode] = seasonWith([band(18, 1)]);

  assert.deepEqual(
    await markersOfFirst([episode, [silence(3.21), ...episode]]),
    NONE,
  );
});

test('a wholly identical soundtrack with long pauses gives no markers', async () => {
  const soundtrack = [band(15, 1), silence(20), band(15, 2)];

  assert.deepEqual(
    await markersOfFirst([soundtrack, soundtrack, soundtrack]),
    NONE,
  );
});

test('a scene that only one other episode repeats is not an intro', async () => {
  const [first, second] = seasonWith([talk(18, 1)]);
  const unrelated = [[talk(50, 2)], [talk(50, 3)]];

  assert.deepEqual(await markersOfFirst([first, second, ...unrelated]), NONE);
});

test('music that more of the story follows is not the credits', async () => {
  const episodes = [1, 2].map(seed => [
    talk(60 + seed, seed),
    band(15, 9),
    talk(20, 10 + seed),
  ]);

  assert.deepEqual(await markersOfFirst(episodes), NONE);
});
