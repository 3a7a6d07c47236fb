import compact from 'lodash/compact';
import uniqBy from 'lodash/uniqBy';
import { readAgeRating } from '../../../reading/ageRatings';
import { statedDetails } from '../../../reading/statedDetails';
import { cleanLine } from '../../../reading/text';
import { realTitleOf } from './pairEpisodes';

const ADULTS_ONLY = readAgeRating('18+');

/** The catalogue has no age ratings, but it does say which titles are for adults only. */
const ratingOf = ({ isAdult, genres = [] }) =>
  isAdult || genres.includes('Adult') ? ADULTS_ONLY : {};

/** Our own title is the one shown, so Search gets the catalogue's as the original title. */
export const detailsOfWork = (work, peopleOf) =>
  statedDetails(ratingOf(work), {
    originalTitle: work.originalTitle,
    year: work.year,
    genres: work.genres,
    score: work.score,
    people: peopleOf.get(work.id),
  });

/**
 * What the owner's pick corrects in a file's name. "Rip" takes the work's title, while
 * a name that the work has, perhaps in the household's own language, stays.
 */
export const namingOfPick = (work, { isNamedAsWork }) =>
  statedDetails({ title: isNamedAsWork ? null : work.title, year: work.year });

/** For a file that holds these episodes of the catalogue. */
export const detailsOfEpisodes = (episodes, peopleOf) =>
  statedDetails(...episodes.map(ratingOf), {
    title: cleanLine(compact(episodes.map(realTitleOf)).join(' / ')),
    year: episodes[0].year,
    score: episodes[0].score,
    people: uniqBy(
      episodes.flatMap(episode => peopleOf.get(episode.id)),
      ({ role, name }) => `${role}:${name}`,
    ),
  });
