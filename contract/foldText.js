import deburr from 'lodash/deburr';

// Accents, and the optional vowel marks of Hebrew and Arabic. The marks of other
// scripts are part of the spelling.
const OPTIONAL_MARKS = /[\u0300-\u036f]|[\u05b0-\u05bd]|[\u064b-\u065f]/g;
const PLAIN_TEXT = /^[ -~\n]*$/;

/**
 * Text as Search compares it, on the server and offline. It has no case and no
 * accents: "Søndre Måkekor" gives "sondre makekor".
 */
export function foldText(text) {
  if (PLAIN_TEXT.test(text)) {
    return text.toLowerCase();
  }
  const bare = text.normalize('NFKD').toLowerCase().replace(OPTIONAL_MARKS, '');
  return deburr(bare).replaceAll('ς', 'σ').normalize('NFC');
}
