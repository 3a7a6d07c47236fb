import { distinctNames, isSameName } from './text';

export const VARIOUS_ARTISTS = 'Various Artists';

export const isVariousArtists = name =>
  /^(?:various(?: artists?)?|v\.?a\.?)$/i.test(name);

const DIVIDER = /;|\\\\| \/ |[ ([](?:feat\.?|ft\.?|featuring) /i;

const withoutStrayBracket = name =>
  /[([]/.test(name) ? name : name.replace(/[)\]]\s*$/, '');

/**
 * Old ID3 tags divide artists with a bare slash, which bands have in their names
 * too. It divides only between full names, or beside the album's own artist.
 */
function splitAtSlashes(name, isKnown) {
  const pieces = name.split('/');
  const divides =
    pieces.some(isKnown) || pieces.every(piece => piece.trim().includes(' '));
  return divides && !isKnown(name) ? pieces : [name];
}

/**
 * Each artist in a track's credits. A comma or an ampersand never divides, since
 * band names are full of them, and the `known` names always stay whole.
 */
export function artistsIn(
  credits,
  { known = [], slashMayDivide = false } = {},
) {
  const isKnown = name => known.some(other => isSameName(other, name));
  const names = credits
    .flatMap(credit =>
      credit.includes(' / ') && isKnown(credit)
        ? [credit]
        : credit.split(DIVIDER),
    )
    .map(withoutStrayBracket)
    .flatMap(name =>
      slashMayDivide && name.includes('/')
        ? splitAtSlashes(name, isKnown)
        : [name],
    );
  return distinctNames(names);
}
