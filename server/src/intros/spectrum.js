import FFT from 'fft.js';

export const SAMPLE_RATE = 8000;
export const WINDOW_SAMPLES = 2048;
export const BANDS = 64;

const LOWEST_HZ = 100;
const HIGHEST_HZ = 3700;
// What is this far under the loudest band is mostly the codec's doing.
const MASKED_BELOW = 0.02;
// The strength of a tone at about -66 dB of 16-bit full scale.
const SILENT_BELOW = (16 * WINDOW_SAMPLES) / 4;

// Each band is about a semitone wide.
const BAND_EDGES = Array.from({ length: BANDS + 1 }, (_, band) => {
  const hz = LOWEST_HZ * (HIGHEST_HZ / LOWEST_HZ) ** (band / BANDS);
  return Math.round((hz * WINDOW_SAMPLES) / SAMPLE_RATE);
});

const HANN_WINDOW = Float64Array.from(
  { length: WINDOW_SAMPLES },
  (_, at) => Math.sin((Math.PI * at) / WINDOW_SAMPLES) ** 2,
);

const fft = new FFT(WINDOW_SAMPLES);
const windowed = new Float64Array(WINDOW_SAMPLES);
const bins = new Float64Array(2 * WINDOW_SAMPLES);

function strengthOf(band) {
  let energy = 0;
  for (let at = 2 * BAND_EDGES[band]; at < 2 * BAND_EDGES[band + 1]; at++) {
    energy += bins[at] * bins[at];
  }
  return Math.sqrt(energy);
}

/**
 * How one window of samples spreads over the bands, whatever its loudness: a
 * vector of length 1, or all zeros for silence.
 */
export function shapeOf(samples) {
  for (let at = 0; at < WINDOW_SAMPLES; at++) {
    windowed[at] = samples[at] * HANN_WINDOW[at];
  }
  fft.realTransform(bins, windowed);

  const strengths = Array.from({ length: BANDS }, (_, band) =>
    strengthOf(band),
  );
  const loudest = Math.max(...strengths);
  if (loudest < SILENT_BELOW) {
    return strengths.fill(0);
  }
  // The root keeps a loud bass line from drowning out all else.
  const shape = strengths.map(strength =>
    Math.sqrt(Math.max(strength, loudest * MASKED_BELOW)),
  );
  const length = Math.hypot(...shape);
  return shape.map(value => value / length);
}
