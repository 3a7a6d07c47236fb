import compact from 'lodash/compact';
import round from 'lodash/round';
import uniq from 'lodash/uniq';
import { readAgeRating, strictestRating } from '../ageRatings';
import { clockTimeIn } from '../clockTimes';
import { splitLabels } from '../genres';
import {
  cleanLine,
  cleanProse,
  distinctNames,
  isSameName,
  yearIn,
} from '../text';
import { UnreadableFile } from '../unreadableFile';
import { all, lineOf, textsOf } from './elements';
import { isStyleTag, withoutMarkup } from './markup';
import { databaseIdOf } from './nfoIds';

const MAX_ACTORS = 100;
const MAX_STUDIOS = 20;
const TOP_SCORE = 10;
const SMALL_WORDS = /\b(?:an?|and|of|or|the)\b/gi;
const DESCRIPTIONS = ['plot', 'outline', 'review', 'biography'];
const UNDATED_WATCH = new Date(0).toISOString();

function countOf(element, name) {
  const text = lineOf(element, name);
  return /^\d{1,6}$/.test(text) ? Number(text) : null;
}

/** Kodi writes its times with no zone, on the household's clock. */
function momentOf(element, name) {
  const text = lineOf(element, name);
  const clockTime = clockTimeIn(text);
  const hasZone = /:\d\d(?:\.\d+)?(?:Z|[+-]\d\d:?\d\d)$/.test(text);
  return clockTime && new Date(hasZone ? text : clockTime).toJSON();
}

function titleOf(element) {
  const [title] = [...all(element, 'title'), ...all(element, 'name')];
  if (title?.children.some(({ name }) => !isStyleTag(name))) {
    throw new UnreadableFile(`Its <${title.name}> is never closed.`);
  }
  return cleanLine(title?.text);
}

/** Radarr gives every film one such as "mice men", which would file it where nobody looks. */
function sortTitleOf(element) {
  const sortTitle = lineOf(element, 'sorttitle');
  const isGenerated =
    sortTitle === sortTitle?.toLowerCase() &&
    isSameName(sortTitle, titleOf(element)?.replace(SMALL_WORDS, ''));
  return isGenerated ? null : sortTitle;
}

const namesOf = (element, ...tags) =>
  distinctNames(textsOf(element, ...tags).flatMap(text => text.split(' / ')));

function peopleOf(element) {
  const billing = actor => countOf(actor, 'order') ?? Number.MAX_SAFE_INTEGER;
  const actors = all(element, 'actor')
    .sort((a, b) => billing(a) - billing(b))
    .slice(0, MAX_ACTORS)
    .map(actor => ({
      name:
        actor.children.length > 0
          ? lineOf(actor, 'name')
          : cleanLine(actor.text),
      role: 'actor',
      character: lineOf(actor, 'role'),
    }));
  const crew = (role, ...tags) =>
    namesOf(element, ...tags)
      .slice(0, MAX_ACTORS)
      .map(name => ({ name, role }));
  return [
    ...actors.filter(({ name }) => name),
    ...crew('director', 'director'),
    ...crew('writer', 'credits', 'writer'),
    ...crew('producer', 'producer'),
    ...crew('composer', 'composer'),
  ];
}

function watchedAtOf(element) {
  const isWatched =
    countOf(element, 'playcount') > 0 ||
    /^(?:true|yes|1)$/i.test(lineOf(element, 'watched'));
  return isWatched
    ? momentOf(element, 'lastplayed') ??
        momentOf(element, 'dateadded') ??
        UNDATED_WATCH
    : null;
}

function collectionOf(element) {
  const [set] = all(element, 'set');
  return set?.children.length > 0 ? lineOf(set, 'name') : cleanLine(set?.text);
}

function scoreIn(rating) {
  const value = (lineOf(rating, 'value') ?? rating.text).replace(',', '.');
  const top = Number(rating.attributes.max) || TOP_SCORE;
  return round((value / top) * TOP_SCORE, 1);
}

/** Of several sites' scores, the one that is marked as the default counts. */
function scoreOf(element) {
  const listed = all(element, 'ratings')
    .flatMap(list => all(list, 'rating'))
    .filter(rating => lineOf(rating, 'value'));
  const marked = listed.filter(rating => rating.attributes.default === 'true');
  const scores = [...marked, ...listed, ...all(element, 'rating')].map(scoreIn);
  return scores.find(score => score > 0 && score <= TOP_SCORE) ?? null;
}

/** Kodi writes <uniqueid type="tmdb">, and Jellyfin <tmdbid> or <imdb_id>. */
function databaseIdsOf(element) {
  const ids = element.children
    .filter(({ name }) => name.endsWith('id'))
    .map(({ name, attributes, text }) =>
      databaseIdOf(attributes.type ?? name.replace(/_?id$/, ''), text),
    );
  return uniq(compact(ids));
}

const detailsOfOne = element => ({
  title: titleOf(element),
  originalTitle: lineOf(element, 'originaltitle'),
  sortAs: sortTitleOf(element),
  year:
    textsOf(element, 'year', 'aired', 'premiered', 'releasedate')
      .map(yearIn)
      .find(Boolean) ?? null,
  premiered: lineOf(element, 'premiered', 'aired'),
  description: cleanProse(withoutMarkup(textsOf(element, ...DESCRIPTIONS)[0])),
  genres: splitLabels(textsOf(element, 'genre')),
  moods: splitLabels(textsOf(element, 'mood')),
  people: peopleOf(element),
  ...readAgeRating(
    textsOf(element, 'customrating', 'mpaa', 'certification').join('|'),
  ),
  score: scoreOf(element),
  studios: namesOf(element, 'studio').slice(0, MAX_STUDIOS),
  collection: collectionOf(element),
  databaseIds: databaseIdsOf(element),
  season: countOf(element, 'season'),
  episode: countOf(element, 'episode'),
  artist: lineOf(element, 'artistdesc', 'albumartist', 'artist'),
  addedAt: momentOf(element, 'dateadded'),
  watchedAt: watchedAtOf(element),
});

/** What an NFO file's elements say together: several are a file's episodes. */
export function nfoDetails(elements) {
  const parts = elements
    .map(detailsOfOne)
    .sort((a, b) => a.episode - b.episode);
  if (parts.length === 1 || elements[0].name !== 'episodedetails') {
    return parts[0];
  }
  const gather = field => [
    ...new Set(parts.flatMap(part => part[field]).filter(Boolean)),
  ];
  const last = parts.at(-1);
  return {
    ...parts[0],
    ...strictestRating(parts),
    title: cleanLine(gather('title').join(' / ')),
    description: cleanProse(gather('description').join('\n\n')),
    people: gather('people').slice(0, MAX_ACTORS),
    episodeEnd: last.episode > parts[0].episode ? last.episode : null,
    watchedAt: parts.every(part => part.watchedAt) ? last.watchedAt : null,
  };
}
