import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';

const detailsInFiles = ({ origins }) => ({ ...origins.file, ...origins.nfo });

const isFilled = value =>
  Array.isArray(value) ? value.length > 0 : (value ?? false) !== false;

/**
 * `known` is an item's row, and `fresh` is what a reading says of that item. Each fact
 * and detail is taken from the one that comes first, unless it is blank there.
 */
export function combine(known, fresh, { isKnownFirst }) {
  const [first, second] = isKnownFirst ? [known, fresh] : [fresh, known];
  return {
    ...mapValues(fresh, (_, fact) =>
      isFilled(first[fact]) ? first[fact] : second[fact],
    ),
    matchKey: fresh.matchKey,
    origins: {
      file: { ...second.origins.file, ...first.origins.file },
      nfo: { ...second.origins.nfo, ...first.origins.nfo },
    },
  };
}

// A file beside the media may have been renamed, so the newer reading wins.
const isBetter = (picture, than) =>
  !than ||
  picture.rank < than.rank ||
  picture.path === than.path ||
  (picture.rank === than.rank && picture.from === 'file');

function mergeArtwork(known, fresh, ownPaths) {
  const artwork = pickBy(known, kept => !ownPaths.includes(kept?.path));
  for (const [role, picture] of Object.entries(fresh)) {
    if (picture && isBetter(picture, artwork[role])) {
      artwork[role] = picture;
    }
  }
  return artwork;
}

/**
 * Adds what one file tells of an item to what is known from its other files. A
 * blank erases nothing, and the file wins unless only the others have a description.
 * `ownPaths` are where that file is and was: pictures taken from it are out of date.
 */
export function mergeDetails(known, fresh, ownPaths) {
  const { title, year, description } = detailsInFiles(known);
  const isKnownFirst = description && !detailsInFiles(fresh).description;
  const merged = combine(known, fresh, { isKnownFirst });
  // One folder may be called "Tides (2011)" and another "Tides 2011".
  if (fresh.origins.file.title === `${title} ${year}`) {
    merged.origins.file.title = title;
  }
  merged.artwork = mergeArtwork(known.artwork, fresh.artwork, ownPaths);
  return merged;
}
