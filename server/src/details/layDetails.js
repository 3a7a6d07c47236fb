import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { isLaxer, RATING, strictestRating } from '../reading/ageRatings';
import { moodsOf } from '../reading/genres';
import { BLANK_DETAILS, statedDetails } from '../reading/statedDetails';
import { editsOfFolders } from './folderEdits';

// An item's details come from seven origins. From the weakest to the strongest,
// four describe it: a catalogue, the file's name and tags, an import, and the NFO
// file. Three are the owner's corrections: its folders', its parent's, and its own.

const describingOrigins = ({ origins }) =>
  [origins.catalogue, origins.file, origins.import, origins.nfo].filter(
    Boolean,
  );

/** What the four describing origins say together. */
export const describedDetails = item =>
  Object.assign({}, ...describingOrigins(item));

const correctionsOf = (item, description) => ({
  ...folderCorrections(item, description),
  ...parentCorrections(item),
  ...item.edits,
});

/**
 * The details that an item shows. The item has its `kind`, its `origins`, its own
 * `edits`, the `carriedEdits` of folders that it has left, the corrected `folders`
 * that it lies in, outermost first, and its `parent`, if it has one.
 */
export function layDetails(item) {
  const description = descriptionOf(item);
  const corrections = correctionsOf(item, description);
  const { fallbackTitle, ...details } = { ...description, ...corrections };
  // A feed's categories and a playlist's groups are too loose to suggest a mood.
  const { genres = [] } = item.subscriptionId ? corrections : details;
  return {
    ...BLANK_DETAILS,
    title: fallbackTitle,
    moods: moodsOf(genres),
    ...details,
  };
}

export const hasCorrectedRating = item =>
  'minAge' in correctionsOf(item, descriptionOf(item));

/** An episode is described by its series too, and an extra is rated like its owner. */
function descriptionOf(item) {
  if (item.parent && item.kind === 'episode') {
    return episodeDescription(item, describedDetails(item.parent));
  }
  const owner = item.kind === 'extra' && item.parent;
  return {
    ...describedDetails(item),
    ...(owner && pick(describedDetails(owner), RATING)),
  };
}

function episodeDescription(episode, series) {
  const own = describedDetails(episode);
  const { title: seriesTitle, year, genres = [], moods } = series;
  const hasMoodsOfSeries = moods || moodsOf(genres).length > 0;
  return statedDetails(
    strictestRating([series, ...describingOrigins(episode).reverse()]),
    { seriesTitle, genres, moods },
    hasMoodsOfSeries ? omit(own, 'moods') : own,
    { year },
  );
}

/** A film that has left a children's folder gets its stricter rating back. */
function folderCorrections({ folders = [], carriedEdits = {} }, description) {
  const edits = editsOfFolders(folders);
  const carriesLaxerRating =
    'minAge' in carriedEdits &&
    isLaxer(carriedEdits, { ...description, ...edits });
  return {
    ...edits,
    ...(carriesLaxerRating ? omit(carriedEdits, RATING) : carriedEdits),
  };
}

function parentCorrections({ kind, parent }) {
  const edits = parent?.edits ?? {};
  const titleField = kind === 'track' ? 'album' : 'seriesTitle';
  return {
    ...pick(edits, ['genres', 'moods', ...RATING]),
    ...(edits.title && { [titleField]: edits.title }),
  };
}
