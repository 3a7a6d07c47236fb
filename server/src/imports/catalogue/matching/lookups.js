import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { isPlausibleYear } from '../../../reading/names/titles';
import { titleKeyOf } from '../titleKey';
import { spellingsOf } from './spellings';

const COUNTRY = / (?:[[(](?:US|UK)[\])]|US|UK)$/i;
const IN_BRACKETS = / ?[[(](?:a\.k\.a\. |aka )?([^\])]+)[\])]/g;
const SUBTITLE_MARK = /: | ?[-–—] | aka /i;
const MOST_PIECES = 4;
const YEAR_AT_AN_END = /^(\d{4})(?: [-–])? (?=\S)|(?<=\S) (\d{4})$/;

// Each of these is added to a title without making it another work's.
const ADDITIONS = [
  IN_BRACKETS,
  // An author or a studio, as in "Ada Marsh's Tides".
  /^(?:\S+ ){0,2}\S+(?:['’]s|s['’]) /,
  // A place in a row of films, as in "04 Tides".
  /^\d\d?[.)]? /,
  // The first of a row of films has no number, and the others may have only a subtitle.
  / (?:part )?(?:1|I)$/i,
  / (?:\d|[IVX]{2,4})(?=:? \S)/,
  / (?:extended|uncut|redux|imax|3d|(?:the )?final cut)$/i,
  / (?:\d+\w\w anniversary.*|\S+ edition)$/i,
];

// What follows such a word tells two films of one year apart, so it can't be left out.
const ONE_OF_SEVERAL = /\b(?:part|pt|vol|volume|chapter)\b/i;

function withoutAdditions(title) {
  const inBrackets = [...title.matchAll(IN_BRACKETS)].map(([, name]) => name);
  return [
    ...ADDITIONS.map(addition => title.replace(addition, '')),
    ...inBrackets.filter(name => name.length > 3),
  ];
}

function piecesOf(title) {
  const pieces = ONE_OF_SEVERAL.test(title)
    ? []
    : title.split(SUBTITLE_MARK, MOST_PIECES);
  return pieces.length > 1 ? [...pieces, pieces.slice(1).join(' ')] : [];
}

/** The year in "Tides 1984" may belong to the title, and a title's number may be the year. */
function readingsOf(title, year) {
  if (year) {
    return [
      { title, year },
      { title: `${title} ${year}`, year: null, isGuess: true },
    ];
  }
  const [, first, last] = YEAR_AT_AN_END.exec(title) ?? [];
  const number = Number(first ?? last);
  const dated = { title: title.replace(YEAR_AT_AN_END, ''), year: number };
  return [{ title, year: null }, ...(isPlausibleYear(number) ? [dated] : [])];
}

function namesOf({ title, isGuess }, kind) {
  const respelled = titles => uniq(titles).flatMap(spellingsOf);
  if (isGuess) {
    return { respelled: [title] };
  }
  return {
    whole: [title],
    respelled: respelled([title]),
    withoutCountry: respelled(
      kind === 'series' ? [title.replace(COUNTRY, '')] : [],
    ),
    shortened: respelled(withoutAdditions(title)),
    piece: respelled(piecesOf(title)),
  };
}

/**
 * Each `{ name, key, form, year }` under which the catalogue may list a film or series of
 * ours. The `form` says how the key came from our title, the closest form first.
 */
export function lookupsOf({ kind, titles, year }) {
  const lookups = titles
    .flatMap(title => readingsOf(title, year))
    .flatMap(reading =>
      Object.entries(namesOf(reading, kind)).flatMap(([form, names]) =>
        names.map(name => ({
          name,
          key: titleKeyOf(name),
          form,
          year: reading.year,
        })),
      ),
    );
  return uniqBy(
    lookups.filter(lookup => lookup.key),
    lookup => `${lookup.key} ${lookup.year}`,
  );
}
