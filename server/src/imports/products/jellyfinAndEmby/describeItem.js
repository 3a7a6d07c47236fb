import compact from 'lodash/compact';
import { withoutMarkup } from '../../../reading/nfo/markup';
import { databaseIdOf } from '../../../reading/nfo/nfoIds';
import { ancestryOf } from './ancestry';
import { picturesOf } from './pictures';

const DATABASES = ['imdb', 'tmdb', 'tvdb', 'anidb'];

const ROLE_OF_TYPE = {
  Actor: 'actor',
  GuestStar: 'actor',
  Director: 'director',
  Writer: 'writer',
  Producer: 'producer',
  Composer: 'composer',
};

// Jellyfin long took anyone with "director" in their job for the director.
const OTHER_DIRECTOR = /\w director|director of /i;

function peopleOf({ credits }, findPicture) {
  return credits
    .filter(({ type }) => ROLE_OF_TYPE[type])
    .filter(
      ({ type, role }) => type !== 'Director' || !OTHER_DIRECTOR.test(role),
    )
    .map(({ name, type, role, portrait }) => ({
      name,
      role: ROLE_OF_TYPE[type],
      // For the crew, this field holds a job.
      character: ROLE_OF_TYPE[type] === 'actor' ? role : null,
      picture: findPicture(portrait),
    }));
}

/** As in their parental controls, a rating that was set by hand covers all below it. */
function ratingOf(ancestry) {
  const nearest = field => ancestry.find(entry => entry[field])?.[field];
  return nearest('customRating') ?? nearest('officialRating');
}

export function describeItem(entry, paths, context) {
  const { entryWith, collectionsOf, findPicture } = context;
  const ancestry = ancestryOf(entry, entryWith);
  const season = ancestry.find(({ kind }) => kind === 'season');
  const isEpisode = entry.kind === 'episode';
  return {
    key: entry.id,
    kind: entry.kind,
    parentKey: entry.holderId,
    paths,
    season: isEpisode ? entry.parentNumber ?? season?.number : null,
    episode: isEpisode ? entry.number : null,
    databaseIds: compact(
      DATABASES.map(name => databaseIdOf(name, entry.providerIds[name])),
    ),
    title: entry.title,
    originalTitle: entry.originalTitle,
    sortAs: entry.sortAs,
    year: entry.year,
    description: withoutMarkup(entry.description),
    genres: entry.genres,
    studios: entry.studios,
    collections: collectionsOf[entry.id]?.map(({ name }) => name),
    ageRating: ratingOf(ancestry),
    score: entry.score,
    addedAt: entry.addedAt,
    people: peopleOf(entry, findPicture),
    pictures: picturesOf(entry, season, findPicture),
  };
}
