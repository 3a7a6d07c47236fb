/**
 * A viewer's choice of track, kept so that it can be found again in another
 * episode, where the same language may be in another place.
 */

// In order of weight: each one outweighs all that follow it.
const TRAITS = ['isForced', 'isSdh', 'name', 'isPicture', 'id'];

/** What is remembered of a track. */
export const choiceOf = track =>
  Object.fromEntries(['lang', ...TRAITS].map(key => [key, track[key]]));

function closestTo(choice, tracks) {
  const narrow = (candidates, trait) => {
    const alike = candidates.filter(track => track[trait] === choice[trait]);
    return alike.length > 0 ? alike : candidates;
  };
  const sameLanguage = tracks.filter(track => track.lang === choice.lang);
  return TRAITS.reduce(narrow, sameLanguage)[0];
}

/** The chosen language's audio track, or else the file's own default. */
export function audioTrackFor(tracks, choice) {
  const chosen = choice && closestTo(choice, tracks);
  return chosen ?? tracks.find(track => track.isDefault) ?? tracks[0] ?? null;
}

/**
 * The subtitle track to show, or null. `choice` is null for Off. With no choice
 * made, forced subtitles in the spoken language show, as they would in a cinema.
 */
export function subtitleTrackFor(tracks, choice, audioTrack) {
  if (choice === undefined) {
    const isDue = ({ isForced, isPicture, lang }) =>
      isForced && !isPicture && lang === audioTrack?.lang;
    return tracks.find(isDue) ?? null;
  }
  const candidates = choice?.isForced
    ? tracks.filter(track => track.isForced)
    : tracks;
  return (choice && closestTo(choice, candidates)) ?? null;
}

/** The id of a track that the server has to draw into the video, else null. */
export const burnedIdOf = track => (track?.isPicture ? track.id : null);
