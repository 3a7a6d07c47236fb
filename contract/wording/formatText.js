// The server's console loads this file unbundled, so it can import no package.

const AIR_DATE = {
  day: 'numeric',
  month: 'short',
  year: 'numeric',
  timeZone: 'UTC',
};

const RIGHT_TO_LEFT = /[\u0590-\u08ff]/;

// An Arabic or Hebrew name is isolated, or it would reverse the order of the
// facts round it.
const isolated = fact =>
  RIGHT_TO_LEFT.test(fact) ? `\u2068${fact}\u2069` : fact;

/** "2019 · 1 h 52 min · HDR", leaving out whatever is unknown. */
export function joinFacts(...facts) {
  return facts.filter(Boolean).map(isolated).join(' · ');
}

/** Keeps a line from breaking inside "42 min" or "3 episodes", or before a dot. */
export function keepUnitsWhole(text) {
  return text
    .replace(/(\d) (s|min|h|episodes)\b/g, '$1\u00a0$2')
    .replaceAll(' ·', '\u00a0·');
}

/** Parts as one phrase for a screen reader, leaving out whatever is unknown. */
export function joinSpoken(...parts) {
  return parts.filter(Boolean).join(', ');
}

/** "12,400". */
export const formatNumber = number => number.toLocaleString('en-US');

/** "1 movie", "12,400 movies". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${formatNumber(count)} ${count === 1 ? singular : plural}`;
}

export const capitalised = text => text.charAt(0).toUpperCase() + text.slice(1);

/** The first letter or digit of a name, which stands in for a picture. */
export function initialOf(name) {
  return name?.match(/[\p{L}\p{N}]\p{M}*/u)?.[0].toUpperCase() ?? '';
}

/**
 * "S2 E4", "Special 3", "E112", or "9 Mar 2021" for an episode that is named by
 * its day. Empty when it has no number.
 */
export function formatEpisode({ season, episode, airedAt }) {
  if (airedAt) {
    return new Date(`${airedAt}Z`).toLocaleDateString('en-GB', AIR_DATE);
  }
  if (!Number.isInteger(episode)) {
    return '';
  }
  if (season === 0) {
    return `Special ${episode}`;
  }
  return season ? `S${season} E${episode}` : `E${episode}`;
}
