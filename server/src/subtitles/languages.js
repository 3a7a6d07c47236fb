import deburr from 'lodash/deburr';
import once from 'lodash/once';

export const UNKNOWN_LANGUAGE = 'und';

// What subtitle sites and release groups write in place of a standard code.
const CUSTOMARY_NAMES = {
  brazilian: 'pt-BR',
  pb: 'pt-BR',
  pob: 'pt-BR',
  ptbr: 'pt-BR',
  castellano: 'es-ES',
  latino: 'es-419',
  esp: 'es',
  chs: 'zh-Hans',
  zhs: 'zh-Hans',
  cht: 'zh-Hant',
  zht: 'zh-Hant',
  mandarin: 'zh',
  cz: 'cs',
  dk: 'da',
  farsi: 'fa',
  gr: 'el',
  jap: 'ja',
  jp: 'ja',
  tagalog: 'fil',
};

const LETTERS = [...'abcdefghijklmnopqrstuvwxyz'];

const namesIn = locale =>
  new Intl.DisplayNames([locale, 'en'], {
    type: 'language',
    languageDisplay: 'standard',
    fallback: 'none',
  });

const ENGLISH_NAMES = namesIn('en');

const fold = word => deburr(word.normalize('NFC')).toLowerCase();

function canonicalTag(code) {
  try {
    const { baseName } = new Intl.Locale(code.replaceAll('_', '-'));
    return ENGLISH_NAMES.of(baseName) ? baseName : null;
  } catch {
    return null;
  }
}

/** The widely written languages, by their English name and by their own. */
const tagsByName = once(() => {
  const twoLetterCodes = LETTERS.flatMap(first =>
    LETTERS.map(second => first + second),
  );
  const tags = [...twoLetterCodes, 'yue'].map(canonicalTag).filter(Boolean);
  return new Map([
    ...tags.map(tag => [fold(namesIn(tag).of(tag) ?? tag), tag]),
    ...tags.map(tag => [fold(ENGLISH_NAMES.of(tag)), tag]),
    ...Object.entries(CUSTOMARY_NAMES),
  ]);
});

/** The BCP 47 tag for "fr", "fra", "fre", "French" or "pt_BR", or else null. */
export const languageTag = text =>
  text ? tagsByName().get(fold(text)) ?? canonicalTag(text) : null;

/**
 * Like `languageTag`, for a word that need not be a language at all. Many short
 * words are also the code of a rare language, as "new" is of Newari.
 */
export function languageOfWord(word) {
  const tag = languageTag(word);
  return tag && [...tagsByName().values()].includes(tag) ? tag : null;
}

/** "Portuguese (Brazil)" for "pt-BR"; null where the language is unknown. */
export const languageName = tag =>
  tag === UNKNOWN_LANGUAGE ? null : ENGLISH_NAMES.of(tag);
