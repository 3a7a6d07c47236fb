import { createRandom } from '../../../dev/random';

export const RATE = 16_000;

const SCALE = [0, 2, 4, 5, 7, 9, 11, 12, 14, 16, 17, 19];

const render = (durationSec, sampleAt) =>
  new Float32Array(Math.round(durationSec * RATE)).map((_, at) =>
    sampleAt(at / RATE),
  );

const wave = (hz, sec) => Math.sin(2 * Math.PI * hz * sec);

function notesOf(seed, count) {
  const random = createRandom(seed);
  return Array.from(
    { length: Math.ceil(count) + 1 },
    () => 220 * 2 ** (random.pick(SCALE) / 12),
  );
}

// Each sound takes its length and a seed, and is the same for the same seed.

export const silence = durationSec => render(durationSec, () => 0);

export const hum = (durationSec, seed = 0) =>
  render(durationSec, sec => 0.3 * wave(300 + ((seed * 37) % 600), sec));

/** Bare sine notes, all from one scale and at one pace. */
export function melody(durationSec, seed) {
  const notes = notesOf(seed, durationSec * 2);
  return render(
    durationSec,
    sec => 0.3 * wave(notes[Math.floor(sec * 2)], sec),
  );
}

/** A bar of two seconds, over and over. */
export function riff(durationSec, seed) {
  const notes = notesOf(seed, 8);
  return render(
    durationSec,
    sec => 0.3 * wave(notes[Math.floor(sec * 4) % 8], sec),
  );
}

/** Plucked notes with overtones, over a bass line and a drum. */
export function band(durationSec, seed) {
  const random = createRandom(seed);
  const beatSec = random.int(250, 450) / 1000;
  const notes = notesOf(seed, durationSec / beatSec);
  return render(durationSec, sec => {
    const beat = Math.floor(sec / beatSec);
    const fading = Math.exp(-5 * (sec % beatSec));
    const lead =
      wave(notes[beat], sec) +
      wave(2 * notes[beat], sec) / 2 +
      wave(3 * notes[beat], sec) / 3;
    const bass = wave(notes[beat - (beat % 4)] / 2, sec);
    return (
      0.15 * (fading * lead + bass + fading ** 6 * (random.fraction() - 0.5))
    );
  });
}

/** An even hiss, with no rhythm or pitch to hold on to. */
export function noise(durationSec, seed) {
  const random = createRandom(seed);
  return render(durationSec, () => 0.5 * (random.fraction() - 0.5));
}

/** Syllables and pauses of any length over a little room noise. */
export function talk(durationSec, seed) {
  const random = createRandom(seed);
  let syllable = { endSec: 0 };
  return render(durationSec, sec => {
    if (sec >= syllable.endSec) {
      syllable = {
        endSec: sec + random.int(80, 400) / 1000,
        hz: random.int(100, 240),
        vowel: random.int(3, 9),
        level: random.pick([0, 0.1, 0.2]),
      };
    }
    const voice =
      wave(syllable.hz, sec) + wave(syllable.hz * syllable.vowel, sec);
    return syllable.level * voice + 0.004 * (random.fraction() - 0.5);
  });
}

export const mix = (a, b) => a.map((sample, at) => sample + (b[at] ?? 0));
