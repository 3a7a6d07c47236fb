import sum from 'lodash/sum';
import { anyOf, exactly } from '../search/tsquery';
import { squash, withoutArticle, wordsOf } from '../search/words';

const WEIGHTS = {
  collection: 6,
  maker: 3,
  lead: 1.25,
  genre: 2,
  firstWord: 1,
  mood: 0.5,
};
const LEAD_COUNT = 5;
const ERA_YEARS = 10;
const MIN_FIRST_WORD_LENGTH = 4;

function namesOf({ people, artists, title }) {
  const withRole = role =>
    people.filter(person => person.role === role).map(person => person.name);
  return {
    makers: [...withRole('director'), ...artists],
    leads: withRole('actor').slice(0, LEAD_COUNT),
    // Sequels share it, which is all that a library with no NFO files tells.
    firstWords: wordsOf(withoutArticle(title))
      .slice(0, 1)
      .filter(word => word.length >= MIN_FIRST_WORD_LENGTH),
  };
}

/** A work with its `traits`: a map from what it may share to how much that counts. */
export function withTraits(work) {
  const { makers, leads, firstWords } = namesOf(work);
  const valuesByTrait = {
    collection: work.collection ? [work.collection] : [],
    maker: makers,
    lead: leads,
    genre: work.genreKeys,
    firstWord: firstWords,
    mood: work.moods,
  };
  const traits = Object.entries(valuesByTrait).flatMap(([trait, values]) =>
    values.map(value => [`${trait}:${value}`, WEIGHTS[trait]]),
  );
  return { ...work, traits: new Map(traits) };
}

/** The kinds that can be like a work: music with music, and video with video. */
export const kindsLike = ({ kind }) =>
  kind === 'album' ? ['album'] : ['movie', 'series'];

/** How alike two works with traits are; 0 for not at all. */
export function likeness(one, other) {
  if (one.id === other.id || !kindsLike(one).includes(other.kind)) {
    return 0;
  }
  const shared = sum(
    [...one.traits.keys()].map(trait => other.traits.get(trait) ?? 0),
  );
  const yearsApart =
    one.year && other.year ? Math.abs(one.year - other.year) : ERA_YEARS;
  const era = Math.max(0, 1 - yearsApart / ERA_YEARS);
  const areKnownToDiffer =
    shared < 1 && one.genres.length > 0 && other.genres.length > 0;
  return areKnownToDiffer ? 0 : shared + era;
}

/** Tsqueries for what shares a collection, a person or a title with the works. */
export function linksOf(works) {
  const tier = (field, namesIn) =>
    works.flatMap(work =>
      namesIn({ ...work, ...namesOf(work) }).flatMap(name =>
        kindsLike(work).map(kind => exactly(kind, field, squash(name))),
      ),
    );
  return [
    tier('collection', ({ collection }) => (collection ? [collection] : [])),
    tier('person', ({ makers }) => makers),
    tier('person', ({ leads }) => leads),
    tier('title', ({ firstWords }) => firstWords),
  ]
    .filter(terms => terms.length > 0)
    .map(anyOf);
}
