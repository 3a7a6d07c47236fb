import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import merge from 'lodash/merge';
import { layDetails } from '../../src/details/layDetails';

const G = { ageRating: 'G', minAge: 0 };
const PG = { ageRating: 'PG', minAge: 8 };
const R = { ageRating: 'R', minAge: 17 };
const UNRATED = { ageRating: null, minAge: null };

/** The part of an item by which each origin states details, weakest first. */
const from = {
  catalogue: details => ({ origins: { catalogue: details } }),
  file: details => ({ origins: { file: details } }),
  import: details => ({ origins: { import: details } }),
  nfo: details => ({ origins: { nfo: details } }),
  folder: edits => ({ folders: [{ edits }] }),
  parent: edits => ({ parent: { origins: {}, edits } }),
  own: edits => ({ edits }),
};

const carried = carriedEdits => ({ carriedEdits });
const childOf = (kind, nfo) => ({ kind, parent: from.nfo(nfo) });
const lay = (...parts) =>
  layDetails(merge({ kind: 'movie', origins: {} }, ...parts));

describe('the order of origins', () => {
  const names = Object.keys(from);
  for (const [at, stronger] of names.slice(1).entries()) {
    const weaker = names[at];

    it(`lets the ${stronger} win over the ${weaker}`, () => {
      const { genres } = lay(
        from[weaker]({ genres: ['Weak'] }),
        from[stronger]({ genres: ['Strong'] }),
      );
      assert.deepEqual(genres, ['Strong']);
    });

    it(`lets the ${weaker} fill in what the ${stronger} lacks`, () => {
      const { genres } = lay(
        from[weaker]({ genres: ['Weak'] }),
        from[stronger](R),
      );
      assert.deepEqual(genres, ['Weak']);
    });
  }

  it('lets an inner folder win over an outer one', () => {
    assert.equal(lay({ folders: [{ edits: R }, { edits: G }] }).ageRating, 'G');
  });

  it('lets a correction clear a detail', () => {
    const { year } = lay(from.nfo({ year: 1990 }), from.own({ year: null }));
    assert.equal(year, null);
  });

  it("shows an episode's number only until any origin has its title", () => {
    const file = from.file({ fallbackTitle: 'Episode 3' });
    assert.deepEqual(
      [lay(file).title, lay(file, from.catalogue({ title: 'Silt' })).title],
      ['Episode 3', 'Silt'],
    );
  });
});

describe('moods', () => {
  const comedy = from.file({ genres: ['Comedy'] });
  const madeHorror = from.own({ genres: ['Horror'] });

  it('follow the genres that are shown', () => {
    assert.deepEqual(lay(comedy, madeHorror).moods, ['Scary']);
  });

  it('stay where a weaker origin names them', () => {
    const wistful = from.file({ moods: ['Wistful'] });
    assert.deepEqual(lay(wistful, madeHorror).moods, ['Wistful']);
  });

  it('stay empty once the owner has cleared them', () => {
    assert.deepEqual(lay(comedy, from.own({ moods: [] })).moods, []);
  });

  it("follow a podcast's genres only once they are corrected", () => {
    const podcast = { kind: 'podcast', subscriptionId: 'feed' };
    assert.deepEqual(
      [lay(podcast, comedy).moods, lay(podcast, comedy, madeHorror).moods],
      [[], ['Scary']],
    );
  });
});

describe('a parent', () => {
  it('gives its corrected title to its episodes and its tracks', () => {
    const renamed = from.parent({ title: 'Quay' });
    assert.deepEqual(
      [
        lay({ kind: 'episode' }, renamed).seriesTitle,
        lay({ kind: 'track' }, renamed).album,
      ],
      ['Quay', 'Quay'],
    );
  });

  it('keeps its other corrections to itself', () => {
    const { title, year, description } = lay(
      from.file({ title: 'Silt' }),
      from.parent({ title: 'Quay', year: 1990, description: 'Boats.' }),
    );
    assert.deepEqual([title, year, description], ['Silt', null, null]);
  });

  it('gives an episode its genres, and their moods', () => {
    const { genres, moods } = lay(
      childOf('episode', { genres: ['Comedy'] }),
      from.nfo({ genres: ['Horror'], moods: ['Wistful'] }),
    );
    assert.deepEqual([genres, moods], [['Comedy'], ['Funny']]);
  });

  it('gives its year only to an episode that has none', () => {
    const episode = childOf('episode', { year: 1990 });
    assert.deepEqual(
      [lay(episode).year, lay(episode, from.catalogue({ year: 1993 })).year],
      [1990, 1993],
    );
  });

  it("makes an episode's rating stricter, but never laxer", () => {
    const episode = childOf('episode', PG);
    assert.deepEqual(
      [
        lay(episode, from.nfo(G)).ageRating,
        lay(episode, from.file(R), from.nfo(G)).ageRating,
      ],
      ['PG', 'R'],
    );
  });

  it("leaves an episode its tags' rating where its NFO file's is unknown", () => {
    const unknown = from.nfo({ ageRating: 'Odd' });
    assert.equal(
      lay(childOf('episode', {}), from.file(R), unknown).ageRating,
      'R',
    );
  });

  it('gives an extra its rating and nothing else', () => {
    const { ageRating, genres } = lay(
      childOf('extra', { ...R, genres: ['Horror'] }),
    );
    assert.deepEqual([ageRating, genres], ['R', []]);
  });

  it("does not overrule a folder's correction with its NFO file", () => {
    assert.equal(lay(childOf('episode', R), from.folder(G)).ageRating, 'G');
  });
});

describe('corrections that were carried out of a folder', () => {
  it("win over those of the item's present folders", () => {
    assert.equal(lay(carried(R), from.folder(G)).ageRating, 'R');
  });

  it("give way to the parent's", () => {
    assert.equal(lay(carried(R), from.parent(G)).ageRating, 'G');
  });

  it('keep a film open to children where nothing else rates it', () => {
    assert.equal(lay(carried(G)).ageRating, 'G');
  });

  for (const origin of ['nfo', 'folder']) {
    it(`give a film back the stricter rating of its ${origin}`, () => {
      assert.equal(lay(carried(G), from[origin](R)).ageRating, 'R');
    });
  }

  it('give a film back a rating that the folder had cleared', () => {
    assert.equal(lay(carried(UNRATED), from.nfo(R)).ageRating, 'R');
  });

  it('keep their genres when the rating goes back', () => {
    const { genres } = lay(carried({ ...G, genres: ['Family'] }), from.nfo(R));
    assert.deepEqual(genres, ['Family']);
  });
});
