import { aboutKind, kindsWhere } from '../../../contract/kinds';
import { folderOf, nameOf } from '../core/paths';
import { isVariousArtists } from '../reading/artistCredits';
import { anyOf, exactly, startingWith } from '../search/tsquery';
import { chunksOf, FILLERS, squash, withoutArticle } from '../search/words';

const LEAD_COUNT = 5;
const STEM_WORDS = 2;
const MIN_STEM_LENGTH = 4;
const SEQUEL_ENDING = /(?::| [-–] | (?:part |vol\.? )?(?:\d\d?|[ivx]+)\b).*/i;
// A letter, a year or a name such as "Movies" says nothing of what it holds.
const PLAIN_FOLDER =
  /^(?:\P{L}*|.|.-.|movies?|films?|tv|(?:tv )?(?:shows|series)|music|albums|videos?)$/iu;

/** The kinds that can be like a work: music with music, and video with video. */
export const kindsLike = work =>
  kindsWhere(
    kind => kind.isWork && kind.isMusic === aboutKind(work.kind).isMusic,
  );

/** The words that a title shares with its sequels: "Tide II: Ebb" gives ['tide']. */
function stemOf(title) {
  const name = withoutArticle(title).replace(SEQUEL_ENDING, '');
  const stem = [];
  for (const { joined } of chunksOf(name)) {
    if (stem.filter(word => !FILLERS.includes(word)).length < STEM_WORDS) {
      stem.push(joined);
    }
  }
  return stem.join('').length >= MIN_STEM_LENGTH ? stem : [];
}

/**
 * A work with the `traits` that others may share, each a list, and its title's
 * `stem`. With no NFO files, only the stem, the folders and the decade are known.
 */
export function withTraits(work) {
  const named = role =>
    work.people.filter(one => one.role === role).map(one => one.name);
  const folder = work.folder ?? '';
  const traits = {
    collection: work.collection ? [work.collection] : [],
    artist: work.artists.filter(name => !isVariousArtists(name)),
    director: named('director'),
    lead: named('actor').slice(0, LEAD_COUNT),
    genre: work.genreKeys,
    mood: work.moods,
    // The first may hold only this work, so the folder above counts too.
    folder: [folder, folderOf(folder)].filter(
      path => !PLAIN_FOLDER.test(nameOf(path)),
    ),
    decade: work.year ? [work.year - (work.year % 10)] : [],
  };
  const stem = work.kind === 'album' ? [] : stemOf(work.title);
  return { ...work, traits, stem };
}

const namedIn = (field, trait) => (kind, work) =>
  work.traits[trait].map(name => exactly(kind, field, squash(name)));

const withStem = (kind, { stem }) =>
  stem.length > 0
    ? [
        exactly(kind, 'wholeTitle', stem[0]),
        startingWith(kind, 'wholeTitle', stem.join('')),
      ]
    : [];

const LINKS = [
  namedIn('collection', 'collection'),
  namedIn('person', 'artist'),
  namedIn('person', 'director'),
  withStem,
  namedIn('person', 'lead'),
  namedIn('folder', 'folder'),
];

/** Tsqueries for what shares a rare trait with the works, the most telling first. */
export const linksOf = works =>
  LINKS.map(link =>
    works.flatMap(work => kindsLike(work).flatMap(kind => link(kind, work))),
  )
    .filter(terms => terms.length > 0)
    .map(anyOf);
