import { quickStartSec } from '../../../src/playback/video/preparedStart';

test.each([
  ['at a keyframe that has just passed', [10, 15], 12, 10],
  ['at a keyframe that is about to come', [10, 15], 13, 15],
  ['at the first near second of a converted stream', [9, 10, 11], 11.9, 10],
  ['exactly live where no keyframe is near', [10, 20], 14, 14],
  ['exactly live in a file that is sent whole', [], 14, 14],
  ['at the beginning of a programme that is just starting', [0, 5], 0, 0],
])('a flip starts %s', (_, cutsSec, liveSec, expectedSec) => {
  expect(quickStartSec(cutsSec, liveSec)).toBeCloseTo(expectedSec, 0);
});
