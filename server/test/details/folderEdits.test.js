import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { carriedAfterMove, likelyNewName } from '../../src/details/folderEdits';
import { seasonRatingOf } from '../../src/details/seasonRatings';

const G = { ageRating: 'G', minAge: 0 };
const R = { ageRating: 'R', minAge: 17 };

describe('an item that moves', () => {
  const films = { folder: 'Films', edits: { ...G, genres: ['Drama'] } };
  const late = { folder: 'Films/Late', edits: R };
  const kids = { folder: 'Kids', edits: G };

  it('carries what its folders gave it, with the inner one winning', () => {
    assert.deepEqual(carriedAfterMove({}, [films, late], []), {
      ...R,
      genres: ['Drama'],
    });
  });

  it('carries nothing of a folder that it stays in', () => {
    assert.deepEqual(carriedAfterMove({}, [films, late], [films]), R);
  });

  it('keeps what it already carried', () => {
    assert.deepEqual(carriedAfterMove(R, [kids], []), R);
  });

  it('drops the fields that the folder which it enters corrects', () => {
    assert.deepEqual(carriedAfterMove({}, [films, late], [kids]), {
      genres: ['Drama'],
    });
  });
});

describe("a folder's likely new name", () => {
  const at = (folder, sourceId = 'films') => ({ sourceId, folder });

  it("is what stands above the rest of an item's path", () => {
    assert.equal(
      likelyNewName('Late', at('Late/Wolves'), at('All/Night/Wolves')),
      'All/Night',
    );
  });

  it('is unknown where the rest of the path has changed too', () => {
    assert.equal(
      likelyNewName('Late', at('Late/Wolves'), at('Night/Dogs')),
      null,
    );
  });

  it('is unknown where the item went to another source', () => {
    assert.equal(likelyNewName('Late', at('Late'), at('Night', 'other')), null);
  });
});

describe("a season's folder", () => {
  const series = edits => ({ folder: 'Quay', edits });
  const season = edits => [{ folder: 'Quay/Season 2', edits }];

  it("hands down a rating that is stricter than the series' corrected one", () => {
    assert.deepEqual(seasonRatingOf(series(G), season(R)), R);
  });

  it('hands down no laxer rating', () => {
    assert.deepEqual(seasonRatingOf(series(R), season(G)), {});
  });

  it('hands down nothing where the series has no corrected rating', () => {
    assert.deepEqual(seasonRatingOf(series({}), season(R)), {});
  });
});
