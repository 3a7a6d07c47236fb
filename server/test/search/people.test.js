import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { seededServer } from '../support/seededServer';
import { titlesOf } from '../support/seedItems';

describe("a person's work", () => {
  const home = seededServer();
  const credit = (role, name = 'Inés Vale') => [{ name, role }];
  const person = phone => home.read('/people', { name: 'Inés Vale' }, phone);

  it('is listed newest first, however the name is accented', async () => {
    await home.seed(
      { title: 'Debut', year: 1990, people: credit('actor', 'Ines Vale') },
      { title: 'Return', year: 2015, people: credit('director') },
      { title: 'Namesake', people: credit('actor', 'Inés Valente') },
    );
    const { items, roles } = await person();
    assert.deepEqual(
      [titlesOf(items), roles],
      [
        ['Return', 'Debut'],
        ['director', 'actor'],
      ],
    );
  });

  it('has a series once, and not each of its episodes', async () => {
    await home.seedSeries({ title: 'Quay', people: credit('actor') });
    assert.deepEqual(titlesOf((await person()).items), ['Quay']);
  });

  it('has the one episode of a guest', async () => {
    const { id } = await home.seedSeries({ title: 'Quay' });
    await home.seed({
      kind: 'episode',
      title: 'Visit',
      parentId: id,
      people: credit('actor'),
    });
    assert.deepEqual(titlesOf((await person()).items), ['Visit']);
  });

  it('is unknown to a child who may see none of it', async () => {
    await home.seed({ title: 'Slasher', minAge: 18, people: credit('actor') });
    await home.child.get('/people').query({ name: 'Inés Vale' }).expect(404);
  });
});
