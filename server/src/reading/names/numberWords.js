const SPELLED = 'one|two|three|four|five|six|seven|eight|nine|ten';
const ROMAN = 'i|ii|iii|iv|v|vi|vii|viii|ix|x|xi|xii';

// "Series I Love" has no number in it.
export const NUMBER_WORDS = `${SPELLED}|(?!i[ '][a-z])(?:${ROMAN})`;
export const ORDINALS =
  'first|second|third|fourth|fifth|sixth|seventh|eighth|ninth|tenth';

const HAN_TO_TEN = '零一二三四五六七八九十';
export const HAN_NUMBER = `[${HAN_TO_TEN}百]{1,5}`;

const valueOfHan = sign => (sign === '百' ? 100 : HAN_TO_TEN.indexOf(sign));

/** "二十五" is two tens and a five. */
const numberOfHan = text =>
  text
    .match(/.?[十百]|./g)
    .map(term => [...term].map(valueOfHan))
    .reduce((sum, [count, unit = 1]) => sum + count * unit, 0);

/** The number that "4", "four", "fourth", "IV" or "四" stands for. */
export function numberOf(text) {
  if (valueOfHan(text[0]) >= 0) {
    return numberOfHan(text);
  }
  const places = [SPELLED, ORDINALS, ROMAN].map(
    words => words.split('|').indexOf(text.toLowerCase()) + 1,
  );
  return places.find(Boolean) ?? Number(text);
}

export const numberOfLetter = letter =>
  letter.toLowerCase().charCodeAt(0) - 'a'.charCodeAt(0) + 1;

/** Japanese recorders write "１９" for "19". */
export const withPlainDigits = name =>
  name.replace(/[０-９]+/g, digits => digits.normalize('NFKC'));
