import { setImmediate as letOthersRun } from 'node:timers/promises';
import orderBy from 'lodash/orderBy';
import { bitsApart, FRAME_SEC, isSteady } from './fingerprint';

const MAX_BITS_APART = 10;
// A cap makes the longest match win over the cleanest, which matters for a
// theme that repeats itself.
const MAX_FRAME_SCORE = 4;
// A stretch ends after about three seconds of unlike sound, or after eight
// seconds of silence or hum.
const MAX_SCORE_DROP = 250;
const MAX_LULL_FRAMES = 8 / FRAME_SEC;
const MIN_SCORE = (4 / FRAME_SEC) * MAX_FRAME_SCORE;
const MIN_SCORE_PER_FRAME = MAX_FRAME_SCORE / 4;

const SKIM_EVERY_FRAMES = 7;
const SHIFTS_TO_STUDY = 400;
const SHIFTS_BETWEEN_PAUSES = 500;

function likeness(a, b) {
  const score = MAX_BITS_APART - bitsApart(a, b);
  return Math.min(score, isSteady(a) || isSteady(b) ? 0 : MAX_FRAME_SCORE);
}

/** The frames of `a` that lie beside one of `b` when `b` is `shift` ahead. */
const overlap = (a, b, shift) => ({
  first: Math.max(0, -shift),
  end: Math.min(a.length, b.length - shift),
});

function skim(a, b, shift) {
  const { first, end } = overlap(a, b, shift);
  let score = 0;
  let best = 0;
  for (let frame = first; frame < end; frame += SKIM_EVERY_FRAMES) {
    score = Math.max(0, score + likeness(a[frame], b[frame + shift]));
    best = Math.max(best, score);
  }
  return best;
}

async function promisingShifts(a, b) {
  const found = [];
  for (let shift = -a.length; shift < b.length; shift++) {
    const score = skim(a, b, shift) * SKIM_EVERY_FRAMES;
    if (score >= MIN_SCORE) {
      found.push({ shift, score });
    }
    if (shift % SHIFTS_BETWEEN_PAUSES === 0) {
      await letOthersRun();
    }
  }
  return orderBy(found, 'score', 'desc')
    .slice(0, SHIFTS_TO_STUDY)
    .map(({ shift }) => shift);
}

/** Follows a match from the frame `first` to where it is strongest. */
function follow(a, b, shift, first) {
  const { end } = overlap(a, b, shift);
  const best = { first, last: first, shift, score: 0 };
  let score = 0;
  for (let frame = first; frame < end; frame++) {
    score += likeness(a[frame], b[frame + shift]);
    if (score > best.score) {
      best.score = score;
      best.last = frame;
    }
    const isLost = score <= Math.max(0, best.score - MAX_SCORE_DROP);
    if (isLost || frame - best.last > MAX_LULL_FRAMES) {
      break;
    }
  }
  return best;
}

const isConvincing = ({ first, last, score }) =>
  score >= Math.max(MIN_SCORE, (last - first) * MIN_SCORE_PER_FRAME);

function matchesAt(a, b, shift) {
  const { first, end } = overlap(a, b, shift);
  const matches = [];
  for (let frame = first; frame < end; ) {
    const match = follow(a, b, shift, frame);
    if (isConvincing(match)) {
      matches.push(match);
    }
    frame = match.last + 1;
  }
  return matches;
}

function strongestApart(matches) {
  const kept = [];
  for (const match of orderBy(matches, 'score', 'desc')) {
    if (
      kept.every(other => match.last < other.first || match.first > other.last)
    ) {
      kept.push(match);
    }
  }
  return kept;
}

/**
 * The stretches of the fingerprint `a` that `b` has too, strongest first:
 * `[{ first, last, shift }]` in frames, where a's frame n is b's n + shift.
 */
export async function sharedStretches(a, b) {
  const matches = [];
  for (const shift of await promisingShifts(a, b)) {
    matches.push(...matchesAt(a, b, shift));
    await letOthersRun();
  }
  return strongestApart(matches);
}

/** The share of two fingerprints that sounds alike, steady sound included. */
export function shareAlike(a, b, shift) {
  const { first, end } = overlap(a, b, shift);
  const alike = a
    .subarray(first, end)
    .filter((hash, at) => likeness(hash, b[first + at + shift]) >= 0);
  return alike.length / (end - first);
}
