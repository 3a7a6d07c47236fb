import mapValues from 'lodash/mapValues';

const detailsInFiles = ({ origins }) => ({ ...origins.file, ...origins.nfo });

const isFilled = value =>
  Array.isArray(value) ? value.length > 0 : (value ?? false) !== false;

/**
 * Every fact and detail of `told`, which is what a reading says of an item, from
 * the account that comes first, unless it is blank there.
 */
export function combine(known, told, { isKnownFirst }) {
  const [first, second] = isKnownFirst ? [known, told] : [told, known];
  return {
    ...mapValues(told, (_, fact) =>
      isFilled(first[fact]) ? first[fact] : second[fact],
    ),
    matchKey: told.matchKey,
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
 * blank erases nothing, a file with no description overrules none that has one, and
 * a known year stays out of the title. `ownPaths` are where that file is and was:
 * pictures taken from it before are out of date.
 */
export function mergeDetails(known, told, ownPaths) {
  const { title, year, description } = detailsInFiles(known);
  const isKnownFirst = description && !detailsInFiles(told).description;
  const merged = combine(known, told, { isKnownFirst });
  if (told.origins.file.title === `${title} ${year}`) {
    merged.origins.file.title = title;
  }
  merged.artwork = mergeArtwork(known.artwork, told.artwork, ownPaths);
  return merged;
}
