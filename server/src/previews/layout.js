import clamp from 'lodash/clamp';
import { fitPicture, hasTrueColours } from '../media/pictureFilters';

export const PICTURE_BOX = { maxWidth: 320, maxHeight: 240 };

const COLUMNS = 5;
const ROWS = 5;
const PICTURES_IN_SHEET = COLUMNS * ROWS;
const PICTURES_WANTED = 100;
const MIN_EVERY_SEC = 2;
const MAX_EVERY_SEC = 10;

const canBePictured = ({ probe, durationSec }) =>
  probe?.video && hasTrueColours(probe.video) && durationSec > 0;

/** How a version's preview pictures lie on their sheets; null where it has none. */
export function layoutOf({ files, durationSec }) {
  if (!files.every(canBePictured)) {
    return null;
  }
  const everySec = clamp(
    Math.round(durationSec / PICTURES_WANTED),
    MIN_EVERY_SEC,
    MAX_EVERY_SEC,
  );
  return {
    everySec,
    columns: COLUMNS,
    rows: ROWS,
    ...fitPicture(files[0].probe.video, PICTURE_BOX),
    sheetCount: Math.ceil(durationSec / everySec / PICTURES_IN_SHEET),
  };
}

/** `[{ file, startSec, count }]`: the pictures that a sheet takes from each file. */
export function stretchesOf(version, { everySec }, sheetNo) {
  const firstOfSheet = sheetNo * PICTURES_IN_SHEET;
  return version.files
    .map(file => {
      const first = Math.max(
        firstOfSheet,
        Math.ceil(file.offsetSec / everySec),
      );
      const end = Math.min(
        firstOfSheet + PICTURES_IN_SHEET,
        Math.ceil((file.offsetSec + file.durationSec) / everySec),
      );
      return {
        file,
        startSec: first * everySec - file.offsetSec,
        count: end - first,
      };
    })
    .filter(stretch => stretch.count > 0);
}
