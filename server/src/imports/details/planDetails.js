import compact from 'lodash/compact';
import groupBy from 'lodash/groupBy';
import min from 'lodash/min';
import omit from 'lodash/omit';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { strictestRating } from '../../reading/ageRatings';
import { statedDetails } from '../../reading/statedDetails';
import { cleanLine, cleanProse, foldName } from '../../reading/text';

const NAMING = ['title', 'sortAs', 'year'];

/** A server that could not identify a file makes up a title from its name, as we do. */
function hasMadeUpTitle({ title, description, databaseIds }, ours) {
  if (!title || description || databaseIds) {
    return false;
  }
  const path = ours.paths[0] ?? ours.folder ?? '';
  return (
    /^Episode \d+$/.test(title) || foldName(path).includes(foldName(title))
  );
}

/** Their series may not be the one that the episode has here, so it takes the rating along. */
function withParentDetails({ kind, details, parent }) {
  if (!parent) {
    return details;
  }
  const { title, genres, year } = parent.details;
  return kind === 'track'
    ? statedDetails(details, { album: title, genres, year })
    : statedDetails(strictestRating([details, parent.details]), details);
}

/** Lists find an artist's tracks by its name, so that stays as the tags spell it. */
function detailsFor(ours, theirs) {
  const details = withParentDetails(theirs);
  const keepsName = ours.kind === 'artist' || hasMadeUpTitle(details, ours);
  return keepsName ? omit(details, NAMING) : details;
}

/** One file's episodes, as one item shows them. */
function joinedEpisodes(parts) {
  const gather = field => compact(parts.map(part => part[field]));
  return {
    title: cleanLine(gather('title').join(' / ')),
    description: cleanProse(gather('description').join('\n\n')),
  };
}

const picturesOf = ({ kind, pictures, parent }) => ({
  ...(kind === 'episode' && pick(parent?.pictures, 'backdrop', 'logo')),
  ...pictures,
});

function planItem(ours, theirItems) {
  const fullestFirst = sortBy(
    theirItems,
    'episode',
    item => -Object.keys(item.details).length,
  );
  const detailsOf = items => items.map(theirs => detailsFor(ours, theirs));
  const all = detailsOf(fullestFirst);
  const parts = uniqBy(fullestFirst, 'episode');
  const joined = parts.length > 1 ? joinedEpisodes(detailsOf(parts)) : {};
  return {
    itemId: ours.id,
    parentId: ours.parentId,
    details: statedDetails(strictestRating(all), joined, ...all),
    pictures: Object.assign({}, ...fullestFirst.map(picturesOf).reverse()),
    addedAt: min(compact(theirItems.map(item => item.addedAt))) ?? null,
  };
}

/**
 * `{ itemId, parentId, details, pictures, addedAt }` for each matched item of ours. Films,
 * series and albums come before episodes and tracks, since they are looked at first.
 */
export function planDetails(matches) {
  const worksFirst = sortBy(matches, ({ ours }) => ours.parentId ?? '');
  return Object.values(groupBy(worksFirst, 'ours.id')).map(ofOneItem =>
    planItem(
      ofOneItem[0].ours,
      ofOneItem.map(match => match.theirs),
    ),
  );
}
