// A disc holds several titles, and a DVD cuts each into at most nine files.

export const MOST_DVD_PIECES = 9;

const DVD_PIECE = /^vts_(\d\d)_(\d)$/i;

// MakeMKV writes the disc's name, the disc's label for the title, and its number.
const LABEL = '[A-Z]\\d|[A-Z]{2,3}_(?:MainFeature|\\d\\d_)\\w*';
const RIPPED_TITLE = new RegExp(
  `(?:^title(?:_t)?|(?:(?:^|-)(?:${LABEL}))?_t)(\\d\\d)$`,
);

/** `{ titleNo, pieceNo }` of a name such as "VTS_01_2", or null. */
export function readDvdPiece(stem) {
  const match = DVD_PIECE.exec(stem);
  return match && { titleNo: Number(match[1]), pieceNo: Number(match[2]) };
}

/** `{ discName, titleNo }` of a name such as "Tram_t02" or "B1_t02", or null. */
export function readRippedTitle(stem) {
  const match = RIPPED_TITLE.exec(stem);
  return (
    match && { discName: stem.slice(0, match.index), titleNo: Number(match[1]) }
  );
}

export const readDiscTitle = stem =>
  readDvdPiece(stem) ?? readRippedTitle(stem);
