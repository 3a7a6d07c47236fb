import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { readName } from '../../src/reading/readName';

const takenAt = path => readName('photos', path).takenAt;

describe('a photo is dated by its name or its folders', () => {
  const examples = [
    ['IMG-20190704-WA0012.jpg', '2019-07-04T00:00:00'],
    ['Screenshot 2019-07-04 at 9.41.07\u202fPM.png', '2019-07-04T21:41:07'],
    ['2019/07/04/P1010023.JPG', '2019-07-04T00:00:00'],
    ['Picnic 04.07.2019/scan4.jpg', '2019-07-04T00:00:00'],
    ['Quay, 4 July 2019/IMG_4410.png', '2019-07-04T00:00:00'],
    ['Ausflug 4. Ma\u0308rz 2019/PICT0031.JPG', '2019-03-04T00:00:00'],
    ['1994-08 Coast/scan4.jpg', '1994-08-01T00:00:00'],
    ['Coast August 1994/scan4.jpg', '1994-08-01T00:00:00'],
    ['1994-95 School/scan4.jpg', null],
    ['Summer 1994/DSC_2019.jpg', null],
  ];
  for (const [path, time] of examples) {
    test(path, () => assert.equal(takenAt(path), time));
  }
});

test("a chat app's picture is dated by the moment in its name", () => {
  const sentAt = new Date(2019, 6, 4, 13);
  assert.equal(takenAt(`FB_IMG_${Number(sentAt)}.jpg`), '2019-07-04T13:00:00');
});
