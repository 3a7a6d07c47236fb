import compact from 'lodash/compact';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import { isLaxer, RATING, strictestRating } from '../reading/ageRatings';
import { moodsOf } from '../reading/genres';
import { BLANK_DETAILS, statedDetails } from '../reading/statedDetails';
import { editsOfFolders } from './folderEdits';

// An item's details come from eight origins. From the weakest to the strongest,
// five describe it: a catalogue, the file's name and tags, the owner's pick from the
// catalogue, an import, and the NFO file. Three are the owner's corrections: its
// folders', its parent's, and its own.

const describingOrigins = ({ origins }) =>
  compact([
    origins.catalogue,
    origins.file,
    origins.pick,
    origins.import,
    origins.nfo,
  ]);

/**
 * What the five describing origins say together. Where the item's own files, an
 * import and a catalogue rate it differently, the strictest rating counts.
 */
export function describedDetails(item) {
  const { file, nfo, import: imported, catalogue } = item.origins;
  const details = Object.assign({}, ...describingOrigins(item));
  const own = nfo && 'minAge' in nfo ? nfo : file;
  const strictest = strictestRating(compact([own, imported, catalogue]));
  return isLaxer(details, strictest) ? { ...details, ...strictest } : details;
}

const correctionsOf = (item, uncorrected) => ({
  ...folderCorrections(item, uncorrected),
  ...parentCorrections(item),
  ...item.edits,
});

/**
 * The details that an item shows. The item has its `kind`, its `origins`, its own
 * `edits`, the `carriedEdits` of folders that it has left, the corrected `folders`
 * that it lies in, outermost first, and its `parent`, if it has one.
 */
export function layDetails(item) {
  const uncorrected = uncorrectedDetails(item);
  const corrections = correctionsOf(item, uncorrected);
  const { fallbackTitle, ...details } = { ...uncorrected, ...corrections };
  // A feed's categories and a playlist's groups are too loose to suggest a mood.
  const { genres = [] } = item.subscriptionId ? corrections : details;
  return {
    ...BLANK_DETAILS,
    title: fallbackTitle,
    moods: moodsOf(genres),
    ...details,
    sortAs: sortTitleOf(item, details.title),
  };
}

/** A sort title belongs to its origin's title, and goes when another title is shown. */
function sortTitleOf(item, shownTitle) {
  const origin = describingOrigins(item).findLast(each => each.sortAs);
  const isForShownTitle = origin && (origin.title ?? shownTitle) === shownTitle;
  return isForShownTitle ? origin.sortAs : null;
}

export const hasCorrectedRating = item =>
  'minAge' in correctionsOf(item, uncorrectedDetails(item));

/**
 * An episode takes the strictest rating that its series or any of its own origins
 * gives it. An extra is rated like its film or series.
 */
function uncorrectedDetails(item) {
  const own = describedDetails(item);
  if (item.parent && item.kind === 'episode') {
    const series = describedDetails(item.parent);
    const ratings = [series, ...describingOrigins(item).reverse()];
    return {
      ...withSeriesDetails(own, series),
      ...statedDetails(strictestRating(ratings)),
    };
  }
  if (item.parent && item.kind === 'extra') {
    return { ...own, ...pick(describedDetails(item.parent), RATING) };
  }
  return own;
}

/** A series' title, genres and moods win over an episode's. Its year only fills a gap. */
function withSeriesDetails(episode, { title, year, genres = [], moods }) {
  const hasSeriesMoods = moods || moodsOf(genres).length > 0;
  const own = hasSeriesMoods ? omit(episode, 'moods') : episode;
  return statedDetails({ seriesTitle: title, genres, moods }, own, { year });
}

/** Carried corrections win over the folders', unless that would lower the rating. */
function folderCorrections({ folders = [], carriedEdits = {} }, uncorrected) {
  const edits = editsOfFolders(folders);
  const carriesLaxerRating =
    'minAge' in carriedEdits &&
    isLaxer(carriedEdits, { ...uncorrected, ...edits });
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
