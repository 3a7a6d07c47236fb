/** "2019 · 1 h 52 min · HDR", leaving out whatever is unknown. */
export function joinFacts(...facts) {
  return facts.filter(Boolean).join(' · ');
}

/** Parts as one phrase for a screen reader, leaving out whatever is unknown. */
export function joinSpoken(...parts) {
  return parts.filter(Boolean).join(', ');
}

/** "1 movie", "12,400 movies". */
export function formatCount(count, singular, plural = `${singular}s`) {
  return `${count.toLocaleString('en-US')} ${count === 1 ? singular : plural}`;
}

/** The first letter or digit of a name, which stands in for a picture. */
export function initialOf(name) {
  return name?.match(/[\p{L}\p{N}]\p{M}*/u)?.[0].toUpperCase() ?? '';
}

/** "S2 E4", "Special 3" or "E112". Empty when the episode has no number. */
export function formatEpisode({ season, episode }) {
  if (!Number.isInteger(episode)) {
    return '';
  }
  if (season === 0) {
    return `Special ${episode}`;
  }
  return season ? `S${season} E${episode}` : `E${episode}`;
}
