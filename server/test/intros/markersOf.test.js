import assert from 'node:assert/strict';
import { test } from 'node:test';
import { markersOf } from '../../src/intros/markersOf';

const partWith = (offsetSec, chapters) => ({
  offsetSec,
  probe: {
    chapters: chapters.map(([title, startSec, endSec]) => ({
      title,
      startSec,
      endSec,
    })),
  },
});

const markersWith = (...chapters) =>
  markersOf({ durationSec: 1500, files: [partWith(0, chapters)] });

test('an intro is known by the names that its chapter commonly has', () => {
  for (const title of [
    'Intro',
    'OP',
    'OP2',
    'Opening Credits',
    '02 - Title Sequence',
    'Opening: Blue Hour',
    'Générique',
  ]) {
    assert.deepEqual(
      markersWith([title, 60, 150]),
      { introStartSec: 60, introEndSec: 150, creditsStartSec: null },
      title,
    );
  }
});

test('the credits are known by the names that their chapter commonly has', () => {
  for (const title of ['Credits', 'End Credits', 'ED', 'Outro', 'Abspann']) {
    assert.equal(markersWith([title, 1400, 1490]).creditsStartSec, 1400, title);
  }
});

test('a scene whose name only contains such a word is not skipped', () => {
  for (const title of [
    'Opening Night',
    'Introducing Mabel',
    'Chapter 1',
    null,
  ]) {
    assert.equal(markersWith([title, 0, 90]).introEndSec, null, title);
  }
});

test('a chapter that is a scene and the titles together is not skipped', () => {
  assert.equal(
    markersWith(['Main Titles / The Heist', 0, 170]).introEndSec,
    null,
  );
  assert.equal(
    markersWith(['Farewell / End Credits', 1200, 1500]).creditsStartSec,
    null,
  );
});

test('a cold open called "Intro" gives way to the "Opening" after it', () => {
  assert.equal(
    markersWith(['Intro', 0, 70], ['Opening', 70, 160]).introStartSec,
    70,
  );
});

test('a long last scene called "Ending" does not count as the credits', () => {
  assert.equal(markersWith(['Ending', 1000, 1500]).creditsStartSec, null);
});

test("a second part's chapter is placed on the whole item's clock", () => {
  const files = [partWith(0, []), partWith(3000, [['Credits', 2700, 3000]])];

  assert.equal(markersOf({ durationSec: 6000, files }).creditsStartSec, 5700);
});
