// JavaScript knows only the names of North America's zones.
const OFFSET_BY_ZONE = {
  BST: '+0100',
  CET: '+0100',
  CEST: '+0200',
  EET: '+0200',
  EEST: '+0300',
  MSK: '+0300',
  JST: '+0900',
  AEST: '+1000',
  AEDT: '+1100',
  NZST: '+1200',
  NZDT: '+1300',
};
const OTHER_ZONE = / (?!GMT|UTC|[ECMP][SD]T)([A-Z]{3,5})$/;
const WEEKDAY = /^\p{L}+\.?,\s*/u;
const WITH_YEAR = /\b(19[7-9]|20\d)\d\b|\d \p{L}{3} \d\d /u;

/** A feed's date in ISO 8601, or null for one that can't be read. */
export function publishedAt(text = '') {
  const plain = text
    .trim()
    .replace(WEEKDAY, '')
    .replace(OTHER_ZONE, (_, zone) => ` ${OFFSET_BY_ZONE[zone] ?? 'GMT'}`);
  return WITH_YEAR.test(plain) ? new Date(plain).toJSON() : null;
}
