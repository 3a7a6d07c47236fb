import fc from 'fast-check';
import {
  adding,
  moving,
  removing,
  restoring,
  takingBack,
} from '../../src/playlists/playlistEdits';

const SEED = 1;

// Each letter stands for an item.
const after = (edit, letters) =>
  edit({ itemIds: [...letters] }).itemIds.join('');

const listsWithTwoPlaces = fc
  .array(fc.constantFrom(...'abc'), { minLength: 1 })
  .chain(ids =>
    fc.tuple(fc.constant(ids), fc.nat(ids.length - 1), fc.nat(ids.length - 1)),
  );

test('a move puts the entry exactly where it was dropped, among repeats too', () => {
  fc.assert(
    fc.property(listsWithTwoPlaces, ([ids, from, to]) => {
      const dropped = [...ids];
      dropped.splice(to, 0, ...dropped.splice(from, 1));
      expect(after(moving(ids, from, to), ids)).toBe(dropped.join(''));
    }),
    { seed: SEED },
  );
});

test('undoing a removal gives the same list back', () => {
  fc.assert(
    fc.property(listsWithTwoPlaces, ([ids, index]) => {
      const shorter = after(removing(ids, index), ids);
      expect(after(restoring(ids, index), shorter)).toBe(ids.join(''));
    }),
    { seed: SEED },
  );
});

test('a removal takes one repeat only', () => {
  expect(after(removing([...'aba'], 2), 'aba')).toBe('ab');
});

test('undoing an addition spares the copy that was already there', () => {
  expect(after(takingBack(['a']), after(adding(['a']), 'ab'))).toBe('ab');
});

describe('on a list that another phone has changed', () => {
  test('a move keeps what was added', () => {
    expect(after(moving([...'abc'], 2, 1), 'XabcY')).toBe('XacbY');
  });

  test('a removal finds its entry in its new place', () => {
    expect(after(removing([...'abc'], 0), 'Xbca')).toBe('Xbc');
  });

  test('a move does not bring back an entry that was removed', () => {
    expect(after(moving([...'abc'], 2, 0), 'ab')).toBe('ab');
  });

  test('a move behind an entry that is gone follows the one before that', () => {
    expect(after(moving([...'abcd'], 3, 2), 'acd')).toBe('adc');
  });
});
