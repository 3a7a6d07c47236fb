import { cleanLine, cleanProse } from '../../reading/text';
import { readXmltv } from './readXmltv';
import { xmltvTime } from './xmltvTime';

const DAY_MS = 24 * 60 * 60_000;
const DAYS_AHEAD = 3;
const MAX_DESCRIPTION_CHARS = 1000;
const BATCH_SIZE = 500;

/** `{ startMs, endMs }`, or null for one that is long past or far off. */
function timesOf({ start, stop }, nowMs) {
  const [startMs, stopMs] = [start, stop].map(text => xmltvTime(text));
  const endMs = stopMs > startMs ? stopMs : null;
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
    ...times,
    listingNo,
    title: cleanLine(fields.title?.find(Boolean)) ?? 'Untitled',
    subtitle: cleanLine(fields['sub-title']?.[0]),
    description: cleanProse(fields.desc?.[0].slice(0, MAX_DESCRIPTION_CHARS)),
  };
}

/** The programmes of a guide that are worth storing, in batches. */
export async function* programmesIn(pieces, matcher, nowMs) {
  let batch = [];
  for await (const entries of readXmltv(pieces)) {
    for (const entry of entries) {
      if (entry.name === 'channel') {
        const names = entry.fields['display-name'] ?? [];
        matcher.declare(
          entry.attributes.id ?? '',
          names.map(cleanLine).filter(Boolean),
        );
      } else {
        batch.push(programmeOf(entry, matcher, nowMs));
      }
    }
    batch = batch.filter(Boolean);
    if (batch.length >= BATCH_SIZE) {
      yield batch.splice(0);
    }
  }
  yield batch;
}
