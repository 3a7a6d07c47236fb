import { clamp } from '../../utils/clamp';

/** `{ sheetUrl, column, row }` of the preview picture that stands for a position. */
export function previewPictureAt({ previews, durationSec }, positionSec) {
  const { everySec, columns, rows, sheetUrls } = previews;
  const lastNo = Math.ceil(durationSec / everySec) - 1;
  const pictureNo = clamp(Math.floor(positionSec / everySec), 0, lastNo);
  const placeNo = pictureNo % (columns * rows);
  return {
    sheetUrl: sheetUrls[Math.floor(pictureNo / (columns * rows))],
    column: placeNo % columns,
    row: Math.floor(placeNo / columns),
  };
}
