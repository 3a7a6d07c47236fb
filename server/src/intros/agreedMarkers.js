import maxBy from 'lodash/maxBy';
import round from 'lodash/round';
import sortBy from 'lodash/sortBy';

const SNAP_TO_START_SEC = 1;

const middleOf = ({ startSec, endSec }) => (startSec + endSec) / 2;

const covers = (span, sec) => span.startSec <= sec && sec <= span.endSec;

/**
 * The span that the comparisons agree on. Among three or more, one alone is not
 * believed: it is more likely a recap or a piece of the score.
 */
function agreedSpan(findings) {
  const spans = findings.filter(Boolean);
  const groups = spans.map(span =>
    spans.filter(other => covers(other, middleOf(span))),
  );
  const group = maxBy(groups, 'length') ?? [];
  if (group.length < (findings.length >= 3 ? 2 : 1)) {
    return null;
  }
  // The median of each end. Of two in the middle, it is the one that skips less.
  const middle = Math.floor(group.length / 2);
  const { startSec } = sortBy(group, 'startSec')[middle];
  const { endSec } = sortBy(group, 'endSec').reverse()[middle];
  return {
    startSec: startSec < SNAP_TO_START_SEC ? 0 : round(startSec, 1),
    endSec: round(endSec, 1),
  };
}

/** An episode's markers, from the `{ intro, credits }` that it shares with each other one. */
export function agreedMarkers(comparisons) {
  const intro = agreedSpan(comparisons.map(shared => shared.intro));
  const credits = agreedSpan(comparisons.map(shared => shared.credits));
  return {
    introStartSec: intro?.startSec ?? null,
    introEndSec: intro?.endSec ?? null,
    creditsStartSec: credits?.startSec ?? null,
  };
}
