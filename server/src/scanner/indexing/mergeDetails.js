export const isFilled = value =>
  Array.isArray(value) ? value.length > 0 : (value ?? false) !== false;

// A file beside the media may have been renamed, so the newer word on it stands.
const isBetter = (picture, than) =>
  !than ||
  picture.rank < than.rank ||
  picture.path === than.path ||
  (picture.rank === than.rank && picture.from === 'file');

function mergeArtwork(known, told, ownPaths) {
  const artwork = Object.fromEntries(
    Object.entries(known).filter(([, kept]) => !ownPaths.includes(kept?.path)),
  );
  for (const [role, picture] of Object.entries(told)) {
    if (picture && isBetter(picture, artwork[role])) {
      artwork[role] = picture;
    }
  }
  return artwork;
}

/**
 * Adds what one file tells of an item to what is known from its other files. A
 * blank erases nothing, a bare name does not overrule an NFO, and a known year
 * stays out of the title. `ownPaths` are where that file is and was: pictures
 * taken from it before are out of date.
 */
export function mergeDetails(known, told, ownPaths) {
  const [first, second] =
    known.description && !told.description ? [known, told] : [told, known];
  const merged = {};
  for (const field of Object.keys(told)) {
    merged[field] = isFilled(first[field]) ? first[field] : second[field];
  }
  if (told.title === `${known.title} ${known.year}`) {
    merged.title = known.title;
  }
  merged.matchKey = told.matchKey;
  merged.artwork = mergeArtwork(known.artwork, told.artwork, ownPaths);
  return merged;
}
