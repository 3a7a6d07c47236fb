import { resumeSecOf } from '../../src/lib/resume';

const at = (positionSec, hour, finished = false) => ({
  positionSec,
  finished,
  updatedAt: `2026-03-01T${hour}:00:00.000Z`,
});
const film = progress => ({ durationSec: 6000, progress });

test('a new or finished film starts from the beginning', () => {
  expect(resumeSecOf(film())).toBe(0);
  expect(resumeSecOf(film(at(5900, 20, true)))).toBe(0);
});

test('of the progress on the phone and on the server, the later wins', () => {
  expect(resumeSecOf(film(at(100, 20)), at(900, 21))).toBe(900);
  expect(resumeSecOf(film(at(100, 22)), at(900, 21))).toBe(100);
});

test('a film that was finished offline starts from the beginning', () => {
  expect(resumeSecOf(film(at(100, 20)), at(5900, 21))).toBe(0);
});

test('a film that was opened by mistake does not offer to resume', () => {
  expect(resumeSecOf(film(at(3, 20)))).toBe(0);
});
