import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { reviseItems } from '../../src/details/details.sql';
import { seededServer } from '../support/seededServer';
import { titlesOf } from '../support/seedItems';

describe("the owner's corrections", () => {
  const home = seededServer();
  const inFull = item => home.read(`/items/${item.id}`);
  const edit = (item, fields) =>
    home.owner.patch(`/items/${item.id}`, fields).expect(204);
  const undo = item => home.owner.delete(`/items/${item.id}/edits`).expect(204);
  const editFolder = (item, folder, fields) =>
    home.owner
      .put(`/sources/${item.sourceId}/edits`, { folder, ...fields })
      .expect(200);
  const changeFile = (item, details) =>
    home.db.transaction(db =>
      reviseItems(db, sql`id = ${item.id}`, ({ origins }) => ({
        origins: { file: { ...origins.file, ...details } },
      })),
    );
  const listed = async (params, phone) =>
    titlesOf((await home.read('/library', params, phone)).items);

  it('move an item in the library and in search', async () => {
    const [item] = await home.seed('zz_rip', 'Barn');
    await edit(item, { title: 'Attic' });
    const { groups } = await home.read('/search', { q: 'attic' });
    assert.deepEqual([await listed(), groups.length], [['Attic', 'Barn'], 1]);
  });

  it('leave the other fields to the files', async () => {
    const [item] = await home.seed({ title: 'Rip', year: 1990 });
    await edit(item, { title: 'Attic' });
    await changeFile(item, { title: 'Rip 2', year: 1991 });
    const { title, year } = await inFull(item);
    assert.deepEqual([title, year], ['Attic', 1991]);
  });

  it('are undone to what the files say now', async () => {
    const [item] = await home.seed({ title: 'Rip', year: 1990 });
    await edit(item, { title: 'Attic', year: null });
    await changeFile(item, { title: 'Rip 2' });
    await edit(item, { title: 'Cellar', description: 'Damp.' });
    await undo(item);
    const { title, year, description } = await inFull(item);
    assert.deepEqual([title, year, description], ['Rip 2', 1990, null]);
  });

  it('keep the portrait of whoever stays in the cast', async () => {
    const lead = { name: 'Ines Vale', role: 'actor' };
    const [item] = await home.seed({
      title: 'Oars',
      people: [{ ...lead, picture: { revision: '1' } }],
    });
    await edit(item, { people: [{ name: 'Ed Stone', role: 'actor' }, lead] });
    const { people } = await inFull(item);
    assert.deepEqual(
      people.map(person => Boolean(person.pictureUrl)),
      [false, true],
    );
  });

  it("reach a series' episodes, and leave them when undone", async () => {
    const series = await home.seedSeries({ title: 'quay', seasons: { 1: 1 } });
    await edit(series, { title: 'The Quay', ageRating: 'TV-Y' });
    assert.equal((await inFull(series.episodes[0])).seriesTitle, 'The Quay');
    assert.deepEqual(await listed({}, home.child), ['The Quay', 'S1E1']);
    await undo(series);
    assert.deepEqual(await listed({}, home.child), []);
  });

  it("hide a movie's extras with it", async () => {
    const [movie] = await home.seed({ title: 'Wolves', minAge: 0 });
    const [extra] = await home.seed({
      kind: 'extra',
      title: 'Trailer',
      parentId: movie.id,
      minAge: 0,
    });
    await edit(movie, { ageRating: '16' });
    await home.child.get(`/items/${extra.id}`).expect(404);
  });

  it('cover a folder and those below it, but no namesake', async () => {
    const folders = ['Kids_', 'Kids_/Old', 'Kids_ 2', 'KidsX', ''];
    const [item] = await home.seed(
      ...folders.map(folder => ({ title: `In ${folder}`, folder })),
    );
    await editFolder(item, 'Kids_/', { genres: ['Family'] });
    assert.deepEqual(await listed({ genre: 'Family' }), [
      'In Kids_',
      'In Kids_/Old',
    ]);
  });

  it('let the later one win, for a folder or an item in it', async () => {
    const [item] = await home.seed({ title: 'Oars', folder: 'Films/Old' });
    await edit(item, { ageRating: 'G' });
    await editFolder(item, 'Films/Old', { ageRating: 'PG' });
    await editFolder(item, 'Films', { ageRating: 'R' });
    assert.equal((await inFull(item)).ageRating, 'R');
    await edit(item, { ageRating: 'G' });
    assert.equal((await inFull(item)).ageRating, 'G');
  });

  it("keep an item's own rating when only its folder's genres change", async () => {
    const [item] = await home.seed({ title: 'Wolves', folder: 'Kids' });
    await editFolder(item, 'Kids', { ageRating: 'G' });
    await edit(item, { ageRating: 'R' });
    await editFolder(item, 'Kids', { ageRating: 'G', genres: ['Family'] });
    await home.child.get(`/items/${item.id}`).expect(404);
  });

  it('are undone for a folder', async () => {
    const [item] = await home.seed({
      title: 'Oars',
      folder: 'Films',
      moods: ['Tense'],
    });
    await editFolder(item, '', { moods: ['Cosy'] });
    await home.owner
      .delete(`/sources/${item.sourceId}/edits?folder=`)
      .expect(204);
    assert.deepEqual((await inFull(item)).moods, ['Tense']);
  });

  it('are listed with the folders that an item lies in', async () => {
    const [item] = await home.seed({ title: 'Oars', folder: 'Films/Old' });
    await editFolder(item, 'Films', { ageRating: 'PG' });
    await edit(item, { year: 1950 });
    const { editedFields, folders } = await home.read(
      `/items/${item.id}/edits`,
    );
    assert.deepEqual(editedFields, ['year']);
    assert.deepEqual(
      folders.map(({ name, edits }) => [name, edits]),
      [
        ['Old', {}],
        ['Films', { ageRating: 'PG' }],
        ['movies', {}],
      ],
    );
  });

  it('refuse a rating that names no age', async () => {
    const [{ id }] = await home.seed('Oars');
    const { body } = await home.owner
      .patch(`/items/${id}`, { ageRating: 'Grown-ups' })
      .expect(422);
    assert.match(body.message, /PG-13/);
  });

  it("are the owner's alone", async () => {
    const [{ id, sourceId }] = await home.seed({ title: 'Kittens', minAge: 0 });
    await home.child.patch(`/items/${id}`, { title: 'Mine' }).expect(403);
    await home.child
      .put(`/sources/${sourceId}/edits`, { folder: '', ageRating: 'G' })
      .expect(403);
  });
});
