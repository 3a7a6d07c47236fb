import assert from 'node:assert/strict';
import { test } from 'node:test';
import { parseLyrics } from '../../src/music/parseLyrics';

const linesOf = source =>
  parseLyrics(source).lines.map(({ startSec, text }) => [startSec, text]);

for (const stamp of ['01:05.50', '1:05.5', '01:05,500', '01:05:50']) {
  test(`[${stamp}] is 65.5 seconds`, () => {
    assert.deepEqual(linesOf(`[${stamp}] Home`), [[65.5, 'Home']]);
  });
}

test('a chorus with several times is sung at each', () => {
  assert.deepEqual(linesOf('[00:01][00:09]Chorus\r\n[00:05]Verse'), [
    [1, 'Chorus'],
    [5, 'Verse'],
    [9, 'Chorus'],
  ]);
});

test('an offset brings the words sooner', () => {
  assert.deepEqual(linesOf('[offset:+500]\n[00:02.00]Home'), [[1.5, 'Home']]);
});

test('headers and the times of single words are not shown', () => {
  assert.deepEqual(
    linesOf('[ar:Ada]\n[00:02.00]<00:02.00>Come <00:02.40>home'),
    [[2, 'Come home']],
  );
});

test('plain words keep their verses and their headings', () => {
  assert.deepEqual(linesOf('\nOne\n\n\n\n[Chorus: Ada]\nTwo\n'), [
    [null, 'One'],
    [null, ''],
    [null, '[Chorus: Ada]'],
    [null, 'Two'],
  ]);
});

test('lines that are all stamped zero count as untimed', () => {
  assert.equal(parseLyrics('[00:00.00]One\n[00:00.00]Two').isTimed, false);
});
