import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { randomFor } from '../../random';
import { options } from './ffmpeg';

const SAMPLES_PER_SEC = 22050;
const NOTE_SEC = 2.5;
const MAJOR_SCALE = [0, 2, 4, 5, 7, 9, 11];
const PROGRESSIONS = [
  [0, 4, 5, 3],
  [0, 5, 3, 4],
  [5, 3, 0, 4],
  [0, 2, 3, 4],
  [3, 0, 1, 4],
];

/** The strength of each harmonic, and how fast a note dies away. */
const VOICES = {
  bells: { harmonics: [1, 0, 0.1, 0.2], decayPerSec: 1.8 },
  keys: { harmonics: [1, 0.35, 0.1], decayPerSec: 2.4 },
  strings: { harmonics: [0.8, 0.5, 0.3, 0.15, 0.08], decayPerSec: 3.2 },
  synth: { harmonics: [0.9, 0, 0.3, 0, 0.15], decayPerSec: 4 },
};

function soundNote(hertz, { harmonics, decayPerSec }) {
  const samples = new Float32Array(NOTE_SEC * SAMPLES_PER_SEC);
  for (let i = 0; i < samples.length; i++) {
    const sec = i / SAMPLES_PER_SEC;
    const loudness =
      Math.min(1, sec * 120, NOTE_SEC - sec) * Math.exp(-decayPerSec * sec);
    for (let n = 0; n < harmonics.length; n++) {
      samples[i] +=
        loudness * harmonics[n] * Math.sin(2 * Math.PI * hertz * (n + 1) * sec);
    }
  }
  return samples;
}

/** Bass, broken chords and a two-bar melody, closing on the home chord. */
function compose(dice, barCount) {
  const chords = dice.pick(PROGRESSIONS);
  const melody = Array.from({ length: 16 }, (_, i) =>
    dice.chance(i % 2 ? 0.3 : 0.8) ? dice.pick([7, 8, 9, 9, 11, 11]) : null,
  );
  const notes = [];
  for (let quaver = 0; quaver < barCount * 8; quaver++) {
    const root = chords[Math.floor(quaver / 8) % chords.length];
    const beat = quaver / 2;
    notes.push({ beat, degree: root + [0, 2, 4, 2][quaver % 4], gain: 0.08 });
    if (quaver % 4 === 0) {
      notes.push({ beat, degree: root - 7, gain: 0.16 });
    }
    if (melody[quaver % 16]) {
      notes.push({ beat, degree: root + melody[quaver % 16], gain: 0.15 });
    }
  }
  const close = [-7, 0, 2, 4, 7].map(degree => ({
    beat: barCount * 4,
    degree,
    gain: 0.1,
  }));
  return [...notes, ...close];
}

function hertzOf(degree, keyHertz) {
  const octave = Math.floor(degree / 7);
  return keyHertz * 2 ** (octave + MAJOR_SCALE[degree - octave * 7] / 12);
}

function perform({ seed, durationSec, voice = 'bells', beatsPerMin = 70 }) {
  const dice = randomFor(seed);
  const keyHertz = dice.pick([174.61, 196, 220, 233.08, 261.63]);
  const beatSec = 60 / beatsPerMin;
  const notes = compose(dice, Math.floor((durationSec - 2) / (4 * beatSec)));
  const mixed = new Float32Array(durationSec * SAMPLES_PER_SEC);
  const sounds = {};
  for (const { beat, degree, gain } of notes) {
    sounds[degree] ??= soundNote(hertzOf(degree, keyHertz), VOICES[voice]);
    const sound = sounds[degree];
    const start = Math.round(beat * beatSec * SAMPLES_PER_SEC);
    const span = mixed.subarray(start, start + sound.length);
    for (let i = 0; i < span.length; i++) {
      span[i] += gain * sound[i];
    }
  }
  return mixed;
}

/** Plays the seed's tune into `workDir`; resolves to ffmpeg's input for it. */
export async function tuneInput(workDir, tune) {
  await writeFile(path.join(workDir, 'tune.pcm'), perform(tune));
  return options(`-f f32le -ar ${SAMPLES_PER_SEC} -i tune.pcm`);
}
