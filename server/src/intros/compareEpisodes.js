import { FRAME_SEC } from './fingerprint';
import { MAX_THEME_SEC } from './markersOf';
import { shareAlike, sharedStretches } from './sharedStretches';
import { SAMPLE_RATE, WINDOW_SAMPLES } from './spectrum';

// A studio's logo or a sting between scenes is shorter.
const MIN_THEME_SEC = 12;
const LATEST_INTRO_SHARE = 0.6;
// Room after the credits for logos and a look at the next episode.
const MAX_AFTER_CREDITS_SEC = 120;
const MAX_AFTER_CREDITS_SHARE = 0.12;
const SAME_RECORDING_SHARE = 0.9;
const FRAME_CENTRE_SEC = WINDOW_SAMPLES / SAMPLE_RATE / 2;

const lengthSec = ({ first, last }) => (last - first) * FRAME_SEC;

function isSameRecording(a, b, stretch) {
  const shorterSec = Math.min(a.length, b.length) * FRAME_SEC;
  const startTogether = Math.abs(stretch.shift) * FRAME_SEC < 1;
  return (
    lengthSec(stretch) >
      Math.min(MAX_THEME_SEC, shorterSec * SAME_RECORDING_SHARE) ||
    (startTogether && shareAlike(a, b, stretch.shift) > SAME_RECORDING_SHARE)
  );
}

const isCredits = ({ startSec, endSec }, { durationSec }) =>
  startSec > durationSec / 2 &&
  durationSec - endSec <=
    Math.min(MAX_AFTER_CREDITS_SEC, durationSec * MAX_AFTER_CREDITS_SHARE);

const isIntro = (span, episode) =>
  span.startSec < episode.durationSec * LATEST_INTRO_SHARE &&
  !isCredits(span, episode);

const spanOf = ({ first, last }, offsetSec) => ({
  startSec: offsetSec + first * FRAME_SEC + FRAME_CENTRE_SEC,
  endSec: offsetSec + last * FRAME_SEC + FRAME_CENTRE_SEC,
});

/** The strongest stretch that `fits` both episodes, as a span on each one's clock. */
function themeAmong(stretches, { episodes, offsetsSec, fits }) {
  const spans = stretches
    .filter(stretch => lengthSec(stretch) >= MIN_THEME_SEC)
    .map(stretch => [
      spanOf(stretch, offsetsSec[0]),
      spanOf(stretch, offsetsSec[1] + stretch.shift * FRAME_SEC),
    ])
    .find(pair => pair.every((span, side) => fits(span, episodes[side])));
  return spans ?? [null, null];
}

/**
 * What two episodes' soundprints share: `{ intro, credits }` for each of them,
 * both a `{ startSec, endSec }` or null. Gives null for two copies of one
 * recording, which say nothing about where its themes are.
 */
export async function compareEpisodes(a, b) {
  const early = await sharedStretches(a.opening, b.opening);
  if (early.some(stretch => isSameRecording(a.opening, b.opening, stretch))) {
    return null;
  }
  const late = await sharedStretches(a.closing, b.closing);
  const episodes = [a, b];
  const intros = themeAmong(early, {
    episodes,
    offsetsSec: [0, 0],
    fits: isIntro,
  });
  const credits = themeAmong(late, {
    episodes,
    offsetsSec: [a.closingStartSec, b.closingStartSec],
    fits: isCredits,
  });
  return episodes.map((_, side) => ({
    intro: intros[side],
    credits: credits[side],
  }));
}
