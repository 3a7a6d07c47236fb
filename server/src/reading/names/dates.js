import { clockTimeIn, localClockTime } from '../clockTimes';
import { isPlausibleYear } from './titles';

const YEAR_FIRST =
  /(?<![a-z\d])(?<year>\d{4})([ ._-]?)(?<month>\d\d)\2(?<day>\d\d)(?![a-z\d\]])/i;
const YEAR_LAST =
  /(?<!\d)(?<day>\d\d)([._-])(?<month>\d\d)\2(?<year>\d{4})(?!\d)/;
const MONTH_FIRST =
  /(?<!\d)(?<month>\d\d)([._-])(?<day>\d\d)\2(?<year>\d{4})(?!\d)/;
const UNPADDED =
  /(?<![^ ])(?<day>\d\d?)\.(?<month>\d\d?)\.(?<year>\d{4})(?!\d)/;
// "3rd May 2018" and "May 3, 2018"
const DAY_AND_MONTH_NAME =
  /(?<![a-z\d])(?<day>\d\d?)(?:st|nd|rd|th)?[ ._]+(?:de )?(?<month>[a-zà-ü]{3,10})[ ._,]+(?:de )?(?<year>\d{4})(?!\d)/i;
const MONTH_NAME_AND_DAY =
  /(?<![a-z])(?<month>[a-z]{3,9})[ ._]+(?<day>\d\d?)(?:st|nd|rd|th)?[ ._,]+(?<year>\d{4})(?!\d)/i;
const FORMS = [
  YEAR_FIRST,
  YEAR_LAST,
  MONTH_FIRST,
  UNPADDED,
  DAY_AND_MONTH_NAME,
  MONTH_NAME_AND_DAY,
];
const MONTH_FORMS = [
  /(?:^|\/)(?<year>\d{4})[-_./](?<month>\d\d)(?=$|\/)/,
  /(?:^|\/)(?<year>\d{4})[-_.](?<month>\d\d) /,
  /(?<![a-zà-ü])(?<month>[a-zà-ü]{3,10}) (?<year>\d{4})(?!\d)/i,
];

// In English, German, French, Spanish, Italian, Portuguese and Dutch.
const MONTHS = [
  'jan january januar janvier enero gennaio janeiro januari',
  'feb february februar février febrero febbraio fevereiro februari',
  'mar march märz mars marzo março maart',
  'apr april avril abril aprile',
  'may mai mayo maggio maio mei',
  'jun june juni juin junio giugno junho',
  'jul july juli juillet julio luglio julho',
  'aug august août agosto augustus',
  'sep sept september septembre septiembre settembre setembro',
  'oct october oktober octobre octubre ottobre outubro',
  'nov november novembre noviembre novembro',
  'dec december dezember décembre diciembre dicembre dezembro',
].map(names => names.split(' '));

const monthOf = text =>
  Number(text) ||
  MONTHS.findIndex(names => names.includes(text.toLowerCase())) + 1;

function dateOf({ year, month, day = 1 }) {
  const date = new Date(year, monthOf(month) - 1, day);
  const exists = date.getMonth() === monthOf(month) - 1;
  return exists && isPlausibleYear(year) ? date : null;
}

/**
 * `{ date, before, after }` of the first day that a name spells out, or null.
 * Numbers with the year last are read day first, unless there is no such day.
 */
export function findDate(name) {
  for (const match of FORMS.map(form => form.exec(name)).filter(Boolean)) {
    const date = dateOf(match.groups);
    if (date) {
      return {
        date,
        before: name.slice(0, match.index),
        after: name.slice(match.index + match[0].length),
      };
    }
  }
  return null;
}

function dayIn(text) {
  const found = findDate(text.normalize('NFC'));
  return found && localClockTime(found.date);
}

/** The clock time in a text, whether a camera or a person wrote it, or null. */
export const timeIn = text => clockTimeIn(text) ?? dayIn(text);

/** The first day of a month such as "1994-08" or "August 1994" in a path, or null. */
export function findMonth(path) {
  const found = MONTH_FORMS.map(form => form.exec(path)?.groups).find(
    groups => groups && dateOf(groups),
  );
  return found ? dateOf(found) : null;
}
