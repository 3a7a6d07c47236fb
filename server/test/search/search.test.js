import assert from 'node:assert/strict';
import path from 'node:path';
import { describe, it } from 'node:test';
import range from 'lodash/range';
import sql from 'sql-template-tag';
import { addSource } from '../support/library';
import { makeClip, writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { seededServer } from '../support/seededServer';
import { titlesOf } from '../support/seedItems';

describe('search', () => {
  const home = seededServer();

  async function results(q, field, phone) {
    const { groups } = await home.read('/search', { q, field }, phone);
    return groups.flatMap(group => group.items);
  }
  const found = async (...asked) => titlesOf(await results(...asked));

  const SPELLINGS = {
    'as it is typed': [
      'Harbour Lights',
      ['h', 'harb', 'harbour l', 'lig', 'lights harbour'],
    ],
    'in any case': ['Маяк ΟΔΟΣ', ['маяк', 'МАЯК', 'οδός', 'οδοσ']],
    'with or without accents': [
      'Søndre Łódka Straße',
      ['Søndre', 'sondre', 'lodka', 'Ło\u0301dka', 'strasse'],
    ],
    'with or without a hyphen': [
      'Night-Owl Express',
      ['night owl', 'nightowl', 'night-owl', 'owl'],
    ],
    'with spaces that it lacks': ['Lighthouse', ['light house', 'light-house']],
    'with any apostrophe': ["L'Été d'Anna's", ['ete', 'l’ete', 'dannas']],
    'by its initials': ['The S.H.E.D. Files', ['shed', 's.h.e.d.']],
    'with "and" for "&"': [
      'Salt & Stone',
      ['salt and stone', 'the salt & stone'],
    ],
    'despite a typo': [
      'Harbour Lights',
      ['harbor', 'ahrbour', 'jarbour', 'harbour lihgts', 'harrbour', 'harvou'],
    ],
    'by any part of a Japanese title': [
      '灯台の物語2',
      ['灯台', '物語', '語', '台の物', '物語2'],
    ],
    'by part of a Korean word': ['바닷가의 등대지기', ['지기', '바닷가']],
    'that has only symbols': ['÷', ['÷']],
  };
  for (const [how, [title, queries]] of Object.entries(SPELLINGS)) {
    it(`finds a title ${how}`, async () => {
      await home.seed(title, 'Quiz');
      for (const q of queries) {
        assert.deepEqual(await found(q), [title], q);
        assert.deepEqual(await found(q, 'title'), [title], q);
      }
    });
  }

  const FIELDS = {
    actor: { people: [{ name: 'Måke Berg', role: 'actor' }] },
    artist: { kind: 'track', artist: 'Måke Berg', artists: ['Måke Berg'] },
    album: { kind: 'track', album: 'Måke Berg' },
    genre: { genres: ['Måke Berg'] },
    mood: { moods: ['Måke Berg'] },
  };
  for (const field of Object.keys(FIELDS)) {
    it(`looks only at the ${field} under that chip`, async () => {
      await home.seed(
        'Make',
        ...Object.entries(FIELDS).map(([title, row]) => ({ title, ...row })),
      );
      const items = await results('make', field);
      assert.deepEqual(
        items.map(item => [item.title, item.matched]),
        [[field, 'Måke Berg']],
      );
    });
  }

  it("finds a film by its NFO file's original title, and shows that", async t => {
    const folder = scratchFolder();
    await makeClip(path.join(folder, 'The Gull (1994).mp4'));
    await writeFile(
      path.join(folder, 'The Gull (1994).nfo'),
      '<movie><originaltitle>Måken</originaltitle></movie>',
    );
    const source = await addSource(home.owner, 'movies', folder);
    t.after(() => home.owner.delete(`/sources/${source.id}`));
    const [{ title, matched }] = await results('maken', 'title');
    assert.deepEqual([title, matched], ['The Gull', 'Måken']);
  });

  it("finds a studio's titles under All, and shows the studio", async () => {
    await home.seed(
      { title: 'Oars', studios: ['Owl', 'Tern Films'] },
      { title: 'Quiz', studios: ['Owl'] },
    );
    const items = await results('tern', 'all');
    assert.deepEqual(
      items.map(item => [item.title, item.matched]),
      [['Oars', 'Tern Films']],
    );
  });

  for (const [idea, typed, field, titles] of [
    ['finds a year, and no title, under Year', '1994', 'year', ['Oars']],
    ['finds a decade under Year', '1990s', 'year', ['Oars']],
    ['ranks a title over a year under All', '1994', 'all', ['1994', 'Oars']],
  ]) {
    it(idea, async () => {
      await home.seed(
        { title: 'Oars', year: 1994 },
        { title: '1994', year: 2010 },
      );
      assert.deepEqual(await found(typed, field), titles);
    });
  }

  it('finds a director under All but not under Actor', async () => {
    await home.seed({
      title: 'Oars',
      people: [{ name: 'Ines Vale', role: 'director' }],
    });
    assert.deepEqual(
      [await found('vale'), await found('vale', 'actor')],
      [['Oars'], []],
    );
  });

  it('shows the words of a description that matched', async () => {
    const description = 'One cold winter, two sisters inherit a windmill.';
    await home.seed({ title: 'Oars', description });
    const [item] = await results('windmill');
    assert.equal(item.matched, '…sisters inherit a windmill.');
  });

  it('finds words that stand in different fields', async () => {
    await home.seed(
      { title: 'Oars', year: 1994 },
      { title: 'Oars Again', year: 1997 },
    );
    assert.deepEqual(await found('oars 1997'), ['Oars Again']);
  });

  it('ranks titles over names, and names over descriptions', async () => {
    await home.seed(
      { title: 'Attic', description: 'A stone wall.' },
      { title: 'Barn', people: [{ name: 'Ed Stone', role: 'actor' }] },
      'Cut Stones',
      'Salt and Stone',
      'Stone Soup',
      'The Stone',
    );
    assert.deepEqual(await found('stone'), [
      'The Stone',
      'Stone Soup',
      'Salt and Stone',
      'Cut Stones',
      'Barn',
      'Attic',
    ]);
  });

  it('keeps the exact title first among hundreds that share its word', async () => {
    await home.seed(...range(300).map(n => `Any Love ${n}`), 'Love');
    assert.equal((await found('love'))[0], 'Love');
  });

  it('leads with the kind that has the best match', async () => {
    await home.seed('Under the Eaves', { kind: 'artist', title: 'The Eaves' });
    const { groups } = await home.read('/search', { q: 'eaves' });
    assert.deepEqual(
      groups.map(group => group.kind),
      ['artist', 'movie'],
    );
  });

  it('corrects nothing while the word as typed has a match', async () => {
    await home.seed('Storm', 'Story');
    assert.deepEqual(await found('storm'), ['Storm']);
  });

  it('corrects the unknown word and leaves the known one alone', async () => {
    await home.seed('Stone Harbour', 'Store Harbour');
    assert.deepEqual(await found('stone harbuor'), ['Stone Harbour']);
  });

  it('corrects a known word too where nothing else finds a match', async () => {
    await home.seed('Stone Harbour', 'The Store');
    assert.deepEqual(await found('store harbuor'), ['Stone Harbour']);
  });

  it('follows a title that changes', async () => {
    await home.seed('Before');
    await found('before');
    await home.db.run(sql`update items set title = 'Afterwards'`);
    assert.deepEqual(
      [await found('before'), await found('after')],
      [[], ['Afterwards']],
    );
  });

  it('leaves no unsorted terms for later searches to read through', async () => {
    await home.seed('Oars');
    await found('oars');
    const pagesLeft = await home.db.value(
      sql`select gin_clean_pending_list('search_entries_by_term')`,
    );
    assert.equal(pagesLeft, 0);
  });

  it('takes operators and wildcards as plain text', async () => {
    await home.seed('Oars');
    for (const q of [
      '',
      ' ',
      '%',
      '_',
      "'",
      '\\',
      'x:* | !y',
      '(',
      '\0',
      'z'.repeat(500),
    ]) {
      assert.deepEqual(await found(q), [], q);
    }
  });

  it("finds a child's movie behind hundreds that are hidden", async () => {
    const hidden = range(200).map(() => ({ title: 'Wolves', minAge: 16 }));
    await home.seed(...hidden, { title: 'Little Wolves', minAge: 0 });
    assert.deepEqual(await found('wolves', 'all', home.child), [
      'Little Wolves',
    ]);
  });
});
