import { readAgeRating, strictestRating } from '../ageRatings';
import { clockTimeIn } from '../clockTimes';
import { splitLabels } from '../genres';
import { cleanLine, cleanProse, distinctNames, yearIn } from '../text';
import { UnreadableFile } from '../unreadableFile';

const MAX_ACTORS = 100;
const UNDATED_WATCH = new Date(0).toISOString();
const STYLE_TAGS = 'a|b|i|u|em|strong|span|font|div|sub|sup|color';
const STYLE_TAG = new RegExp(`^(?:${STYLE_TAGS})$`);
const MARKUP = new RegExp(
  `</?(?:${STYLE_TAGS})(?: [^<>=]*=[^<>]*)?>|\\[/?(?:b|i|color[^[\\]]*)\\]`,
  'gi',
);
const LINE_BREAK = /<br ?\/?>|<\/?p>|\[CR\]/gi;

const all = (element, name) =>
  element.children.filter(child => child.name === name);

const textsOf = (element, ...names) =>
  names
    .flatMap(name => all(element, name))
    .map(({ text }) => text.trim())
    .filter(Boolean);

const lineOf = (element, ...names) => cleanLine(textsOf(element, ...names)[0]);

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
  if (title?.children.some(({ name }) => !STYLE_TAG.test(name))) {
    throw new UnreadableFile(`Its <${title.name}> is never closed.`);
  }
  return cleanLine(title?.text);
}

function descriptionOf(element) {
  const [text = ''] = textsOf(
    element,
    'plot',
    'outline',
    'review',
    'biography',
  );
  return cleanProse(text.replace(LINE_BREAK, '\n').replace(MARKUP, ''));
}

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
    distinctNames(textsOf(element, ...tags).flatMap(text => text.split(' / ')))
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

const detailsOfOne = element => ({
  title: titleOf(element),
  originalTitle: lineOf(element, 'originaltitle'),
  year:
    textsOf(element, 'year', 'aired', 'premiered', 'releasedate')
      .map(yearIn)
      .find(Boolean) ?? null,
  premiered: lineOf(element, 'premiered', 'aired'),
  description: descriptionOf(element),
  genres: splitLabels(textsOf(element, 'genre')),
  moods: splitLabels(textsOf(element, 'mood')),
  people: peopleOf(element),
  ...readAgeRating(
    textsOf(element, 'customrating', 'mpaa', 'certification').join('|'),
  ),
  collection: collectionOf(element),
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
