import {
  cellsOf,
  daySpan,
  GUIDE_SIZES,
  guideSpan,
  openingMsOf,
  ticksOf,
} from '../../../src/components/guide/guideGeometry';

const at = time => new Date(`2027-01-07T${time}`).getTime();
const span = guideSpan(at('20:47:31'));
const grid = { ...span, ...GUIDE_SIZES.phone };
const slot = (start, end) => ({ start: at(start), end: at(end) });

test('the ruler starts on a half hour, and runs past this time tomorrow', () => {
  expect(ticksOf(span).slice(0, 2)).toEqual([at('19:30'), at('20:00')]);
  expect(span.toMs).toBe(new Date('2027-01-08T21:00').getTime());
});

test('a programme that began before the guide is drawn from its edge', () => {
  const slots = [slot('17:00', '18:00'), slot('18:00', '20:00')];
  expect(cellsOf(slots, grid)).toMatchObject([{ left: 0, width: 120 }]);
});

test('a short programme takes the room for a thumb from the next', () => {
  const slots = [slot('19:30', '19:32'), slot('19:32', '20:00')];
  expect(cellsOf(slots, grid)).toMatchObject([
    { left: 0, width: 44 },
    { left: 44, width: 76 },
  ]);
});

test('a run of short programmes shares cells, so that it keeps to the ruler', () => {
  const slots = [30, 35, 40, 45].map(minute =>
    slot(`19:${minute}`, `19:${minute + 5}`),
  );
  expect(cellsOf(slots, grid).map(cell => cell.slots)).toEqual([
    slots.slice(0, 2),
    slots.slice(2),
  ]);
});

test('another day opens at the same time of day', () => {
  const saturday = daySpan(new Date('2027-01-09T12:00').getTime());
  expect(openingMsOf(saturday, at('20:47'))).toBe(
    new Date('2027-01-09T20:47').getTime(),
  );
});
