import compact from 'lodash/compact';
import maxBy from 'lodash/maxBy';
import { readAgeRating } from '../../../reading/ageRatings';
import { millisecondsOf } from './columns';
import { databaseIdsOf } from './guids';

const CREW_ROLES = ['director', 'writer', 'producer'];
const ADULT_RATING = 'XXX';
const QUARTER_HOUR_MS = 15 * 60_000;

const namesOf = (...lists) => lists.flat().map(tag => tag.name);

const peopleOf = tags => [
  ...tags.actor.map(({ name, text }) => ({
    name,
    role: 'actor',
    character: text,
  })),
  ...CREW_ROLES.flatMap(role => tags[role].map(({ name }) => ({ name, role }))),
];

/** Plex puts the country before a slash, as in "gb/15", where we expect a colon. */
const ratingsOf = row => [
  row.content_rating?.replace(/^([a-z]{2})\//i, '$1:'),
  row.is_adult && ADULT_RATING,
];

/** A season is no item here, so its rating goes to each episode that has no stricter. */
const ageRatingOf = (...rows) =>
  maxBy(
    compact(compact(rows).flatMap(ratingsOf)),
    rating => readAgeRating(rating).minAge ?? -1,
  );

/**
 * Plex dates a video that it can't identify by its file, which says when it was copied.
 * A real release date is a midnight, and so a whole quarter of an hour in every zone.
 */
function isDatedByFile(row) {
  const isUnidentified = /^local:|\.agents\.none:/.test(row.guid);
  const releasedAt = millisecondsOf(row.originally_available_at) ?? 0;
  return isUnidentified && releasedAt % QUARTER_HOUR_MS !== 0;
}

/** What a row of `metadata_items` and its tags say. An episode has its season's row too. */
export const detailsOf = ({ kind, row, season, tags }) => ({
  databaseIds: databaseIdsOf(row.guid, namesOf(tags.databaseId)),
  title: row.title,
  sortAs: row.title_sort,
  // A track has its own artist in this column.
  originalTitle: kind === 'track' ? null : row.original_title,
  year: isDatedByFile(row) ? null : row.year,
  description: row.summary,
  genres: namesOf(tags.genre, tags.style),
  moods: namesOf(tags.mood),
  studios: [row.studio, ...namesOf(tags.network, tags.studio)],
  collections: namesOf(tags.collection),
  ageRating: ageRatingOf(row, season),
  // Where there are both, `rating` is the critics'.
  score: row.audience_rating || row.rating,
  addedAt: millisecondsOf(row.added_at),
  people: peopleOf(tags),
});
