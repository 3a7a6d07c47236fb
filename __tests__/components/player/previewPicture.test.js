import { previewPictureAt } from '../../../src/components/player/previewPicture';

const stream = {
  durationSec: 120,
  previews: { everySec: 10, columns: 3, rows: 2, sheetUrls: ['a', 'b'] },
};

test.each([
  [0, { sheetUrl: 'a', column: 0, row: 0 }],
  [49, { sheetUrl: 'a', column: 1, row: 1 }],
  [60, { sheetUrl: 'b', column: 0, row: 0 }],
  [120, { sheetUrl: 'b', column: 2, row: 1 }],
])('scrubbing to %d s shows its own picture', (positionSec, picture) => {
  expect(previewPictureAt(stream, positionSec)).toEqual(picture);
});
