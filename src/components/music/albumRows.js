/**
 * An album's tracks as rows: `{ key, track, index }`, with a `{ key, discNo }`
 * before each disc of a set.
 */
export function albumRowsOf(tracks) {
  const discOf = track => track?.discNo ?? 1;
  const isSet = tracks.some(track => discOf(track) !== discOf(tracks[0]));
  return tracks.flatMap((track, index) => {
    const discNo = discOf(track);
    const row = { key: track.id, track, index };
    const opensDisc = index === 0 || discNo !== discOf(tracks[index - 1]);
    return isSet && opensDisc
      ? [{ key: `disc ${discNo}`, discNo }, row]
      : [row];
  });
}
