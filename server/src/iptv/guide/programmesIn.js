import { cleanLine, cleanProse } from '../../reading/text';
import { csvLineOf } from './programmeCsv';
import { readXmltv } from './readXmltv';
import { xmltvTime } from './xmltvTime';

const DAY_MS = 24 * 60 * 60_000;
const DAYS_AHEAD = 3;
const LONGEST_MS = 7 * DAY_MS;
const MAX_DESCRIPTION_CHARS = 1000;

/** `{ start, end }` in ISO form, or null for one that is long past or far off. */
function timesOf(attributes, nowMs) {
  const start = xmltvTime(attributes.start);
  const stop = xmltvTime(attributes.stop);
  const hasEnd = stop.ms > start.ms;
  const isCurrent =
    start.ms < nowMs + DAYS_AHEAD * DAY_MS &&
    (hasEnd ? stop : start).ms >= nowMs - DAY_MS;
  const latestMs = nowMs + LONGEST_MS;
  const end = stop.ms > latestMs ? new Date(latestMs).toJSON() : stop.iso;
  return isCurrent ? { start: start.iso, end: hasEnd ? end : null } : null;
}

function programmeOf({ attributes, fields }, matcher, nowMs) {
  const times = timesOf(attributes, nowMs);
  const listingNo = times && matcher.admit(attributes.channel ?? '');
  if (listingNo === null) {
    return null;
  }
  return {
    listingNo,
    start: times.start,
    end: times.end,
    title: cleanLine(fields.title?.find(Boolean)) ?? 'Untitled',
    subtitle: cleanLine(fields['sub-title']?.[0]),
    description: cleanProse(fields.desc?.[0].slice(0, MAX_DESCRIPTION_CHARS)),
  };
}

function declareChannel({ attributes, fields }, matcher) {
  const names = fields['display-name'] ?? [];
  matcher.declare(attributes.id ?? '', names.map(cleanLine).filter(Boolean));
}

/** For each piece of a guide's text, its programmes that are worth storing, as CSV. */
export async function* programmesIn(pieces, { guideId, matcher, nowMs }) {
  const lineOf = entry => {
    if (entry.name === 'channel') {
      declareChannel(entry, matcher);
      return '';
    }
    const programme = programmeOf(entry, matcher, nowMs);
    return programme ? csvLineOf(guideId, programme) : '';
  };
  for await (const entries of readXmltv(pieces)) {
    yield entries.map(lineOf).join('');
  }
}
