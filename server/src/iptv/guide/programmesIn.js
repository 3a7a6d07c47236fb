import { cleanLine, cleanProse } from '../../reading/text';
import { readXmltv } from './readXmltv';
import { xmltvTime } from './xmltvTime';

const DAY_MS = 24 * 60 * 60_000;
const DAYS_AHEAD = 3;
const LONGEST_MS = 7 * DAY_MS;
const MAX_DESCRIPTION_CHARS = 1000;

/** `{ startMs, endMs }`, or null for one that is long past or far off. */
function timesOf({ start, stop }, nowMs) {
  const [startMs, stopMs] = [start, stop].map(text => xmltvTime(text));
  const endMs = stopMs > startMs ? Math.min(stopMs, nowMs + LONGEST_MS) : null;
  const isPast = (endMs ?? startMs) < nowMs - DAY_MS;
  return startMs < nowMs + DAYS_AHEAD * DAY_MS && !isPast
    ? { startMs, endMs }
    : null;
}

function programmeOf({ attributes, fields }, matcher, nowMs) {
  const times = timesOf(attributes, nowMs);
  const listingNo = times && matcher.admit(attributes.channel ?? '');
  if (listingNo === null) {
    return null;
  }
  return {
    listingNo,
    start: new Date(times.startMs),
    end: times.endMs ? new Date(times.endMs) : null,
    title: cleanLine(fields.title?.find(Boolean)) ?? 'Untitled',
    subtitle: cleanLine(fields['sub-title']?.[0]),
    description: cleanProse(fields.desc?.[0].slice(0, MAX_DESCRIPTION_CHARS)),
  };
}

function declareChannel({ attributes, fields }, matcher) {
  const names = fields['display-name'] ?? [];
  matcher.declare(attributes.id ?? '', names.map(cleanLine).filter(Boolean));
}

/** For each piece of a guide's text, its programmes that are worth storing. */
export async function* programmesIn(pieces, matcher, nowMs) {
  for await (const entries of readXmltv(pieces)) {
    const programmes = [];
    for (const entry of entries) {
      if (entry.name === 'channel') {
        declareChannel(entry, matcher);
      } else {
        programmes.push(programmeOf(entry, matcher, nowMs));
      }
    }
    yield programmes.filter(Boolean);
  }
}
