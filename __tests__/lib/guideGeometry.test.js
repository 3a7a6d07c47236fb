import { cellsOf, guideSpan, ticksOf } from '../../src/lib/guideGeometry';

const at = time => new Date(`2027-01-07T${time}`).getTime();
const span = guideSpan(at('20:47:31'));
const slot = (start, end) => ({ start: at(start), end: at(end) });

test('the ruler starts on a half hour, and runs past this time tomorrow', () => {
  expect(ticksOf(span).slice(0, 2)).toEqual([at('19:30'), at('20:00')]);
  expect(span.toMs).toBe(new Date('2027-01-08T21:00').getTime());
});

test('a programme that began before the guide is drawn from its edge', () => {
  const [cell] = cellsOf([slot('18:00', '20:00')], span, {
    fromX: 0,
    toX: 400,
  });
  expect(cell).toMatchObject({ left: 0, width: 120 });
});

test('only the cells near the viewport are drawn', () => {
  const slots = [
    slot('19:30', '20:00'),
    slot('20:00', '22:00'),
    slot('22:00', '23:00'),
  ];
  const cells = cellsOf(slots, span, { fromX: 200, toX: 500 });
  expect(cells.map(cell => cell.slot)).toEqual([slots[1]]);
});
