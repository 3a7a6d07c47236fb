import {
  layOutTimeline,
  placeOf,
  yearMarksOf,
} from '../../src/components/photos/photoTimeline';
import {
  keepInFrame,
  pageAfterSwipe,
  UNZOOMED,
  zoomAbout,
  zoomAtRest,
} from '../../src/components/photos/viewer/photoZoom';
import { photoFactsOf, spanOf } from '../../src/lib/photoFacts';
import { viewableAmong } from '../../src/lib/viewableAmong';

describe('the timeline', () => {
  const days = [
    { day: '2019-07-01', count: 4 },
    { day: '2019-06-30', count: 2 },
  ];

  test('each day starts a new row under its heading', () => {
    expect(layOutTimeline(days, 3).lines).toEqual([
      { day: '2019-07-01', start: 0 },
      { start: 0, count: 3 },
      { start: 3, count: 1 },
      { day: '2019-06-30', start: 4 },
      { start: 4, count: 2 },
    ]);
  });

  test('a month begins at the heading of its first day', () => {
    expect(layOutTimeline(days, 3).months[1]).toEqual({
      month: '2019-06',
      line: 3,
    });
  });

  test('a position is asked for within its day', () => {
    expect(placeOf(days, 5)).toEqual({ from: '2019-06-30', offset: 1 });
  });

  test('a year that would cover the one above it is left off the scrubber', () => {
    const months = ['2020-01', '2019-05', '2018-05'].map(month => ({ month }));
    const marks = yearMarksOf(months, { step: 15, minGap: 24 });
    expect(marks.map(mark => mark.year)).toEqual(['2020', '2018']);
  });
});

describe('the viewer', () => {
  const sizes = {
    frame: { width: 400, height: 800 },
    picture: { width: 400, height: 300 },
  };

  test('pages through the photos and clips of a mixed row', () => {
    const row = ['movie', 'homevideo', 'photo'].map(kind => ({
      id: kind,
      kind,
    }));
    expect(viewableAmong(row, row[2])).toEqual({
      items: row.slice(1),
      index: 1,
    });
  });

  test('a zoom holds still what is under the fingers', () => {
    expect(zoomAbout(UNZOOMED, 2, { x: 300, y: 400 }, sizes).x).toBe(-100);
  });

  test('a pinch stops at four times', () => {
    expect(zoomAbout(UNZOOMED, 9, { x: 0, y: 0 }, sizes).scale).toBe(4);
  });

  test('a pinch that barely zooms springs back, so that paging still works', () => {
    expect(zoomAtRest({ scale: 1.04, x: 0, y: 0 }, {}, sizes).scale).toBe(1);
  });

  test('a zoomed photo cannot be dragged away from the edge', () => {
    expect(keepInFrame({ scale: 2, x: 900, y: 0 }, sizes).x).toBe(200);
  });

  test.each([
    ['a short, slow swipe stays', { position: 1.3, velocityX: 0 }, 1],
    ['a swipe past half way turns', { position: 1.6, velocityX: 0 }, 2],
    ['a short flick turns', { position: 0.9, velocityX: 800 }, 0],
    ['a flick back cancels a swipe', { position: 1.7, velocityX: 800 }, 1],
    ['the last photo is the end', { page: 2, position: 2.6, velocityX: 0 }, 2],
  ])('%s', (_, swipe, page) => {
    expect(pageAfterSwipe({ page: 1, total: 3, ...swipe })).toBe(page);
  });
});

describe('facts', () => {
  test("a camera's maker is named once", () => {
    const cameraMeta = { make: 'ORRERY CORPORATION', model: 'Orrery R50' };
    expect(photoFactsOf({ cameraMeta })).toEqual([['Camera', 'Orrery R50']]);
  });

  test('an exposure reads as photographers write it', () => {
    const cameraMeta = { fNumber: 1.7999, exposureSec: 0.004, iso: 64 };
    expect(photoFactsOf({ cameraMeta })).toEqual([
      ['Exposure', 'f/1.8 · 1/250 s · ISO 64'],
    ]);
  });

  test.each([
    ['2019-06-30', 'June 2019'],
    ['2019-08-02', 'Jun – Aug 2019'],
    ['2021-06-01', '2019 – 2021'],
  ])('an album from 1 June 2019 to %s spans %s', (lastDay, span) => {
    expect(spanOf({ firstDay: '2019-06-01', lastDay })).toBe(span);
  });
});
