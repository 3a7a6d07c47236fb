import { foldName } from '../text';
import { isPlausibleYear, readTitle } from './titles';
import { takePart } from './versions';

// "2001 - A Space Voyage" is a title and "1994 - Copper Mile" is not. Where one
// name leaves it open, the way that the other films in its folder are named decides.

const FEWEST_FOR_A_HABIT = 3;

const PLACE = /^(?:\d{1,3}(?: [-–]|\.) )+/;
const YEAR_FIRST = /^(\d{4})(?: [-–] |\. |[ ._])(?=[^ .])/;

// What may follow a title: a copy's number, a disc's screen shape, a video
// site's id, or the time of a recording.
const MARK = / (?:\(\d\)|- Copy|WS|FS|16X9|\[[\w -]{11}\]|\d{8} \d{4})$/;

const startsWithYear = name => isPlausibleYear(YEAR_FIRST.exec(name)?.[1]);

const withoutMark = title =>
  MARK.test(title) ? title.replace(MARK, '').replace(/[ ,–-]+$/, '') : title;

/** "Regatta" and "Regatta (2)" need their whole names. */
function findNamesakes(names) {
  const wholes = names
    .map(name => name.replaceAll('_', ' '))
    .map(name => takePart(name, { isPastTitle: false }).remainder);
  const seen = new Set();
  const namesakes = new Set();
  for (const title of [...new Set(wholes)].map(withoutMark).map(foldName)) {
    (seen.has(title) ? namesakes : seen).add(title);
  }
  return namesakes;
}

/** `{ isNumbered, namesakes }` for the names of the videos and folders in a folder. */
export function surveyMovieNames(names) {
  const numbers = names
    .filter(name => PLACE.test(name) || startsWithYear(name))
    .map(name => parseInt(name, 10));
  return {
    isNumbered:
      new Set(numbers).size >= FEWEST_FOR_A_HABIT &&
      numbers.length > names.length / 2,
    namesakes: findNamesakes(names),
  };
}

export const hasNamesakeIn = ({ namesakes }, { title }) =>
  namesakes.has(foldName(title));

/** `readTitle`, for a name that may begin with its place or year in a collection. */
export function readMovieTitle(name, { isNumbered }) {
  if (!isNumbered) {
    return readTitle(name);
  }
  const unplaced = name.replace(PLACE, '');
  const readings = [unplaced, unplaced.replace(YEAR_FIRST, '($1) ')].map(
    readTitle,
  );
  return readings.find(({ year }) => year) ?? readTitle(name);
}

export const listedTitleOf = ({ title, year }, { hasNamesake }) =>
  year || hasNamesake ? title : withoutMark(title);
