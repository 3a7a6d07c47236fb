import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { seededServer } from '../support/seededServer';
import { daysAgo, titlesOf } from '../support/seedItems';

describe('favorites', () => {
  const home = seededServer();
  const favor = (item, createdAt) =>
    home.owner
      .put(`/favorites/${item.id}`, createdAt && { createdAt })
      .expect(204);
  const listed = async params =>
    titlesOf((await home.read('/favorites', params)).items);

  async function favorInOrder(...titles) {
    const items = await home.seed(...titles);
    await Promise.all(
      items.map((item, place) => favor(item, daysAgo(10 - place))),
    );
    return items;
  }

  it('come newest first, on Home too', async () => {
    await favorInOrder('B', 'A', 'C');
    assert.deepEqual(await listed(), ['C', 'A', 'B']);
    assert.deepEqual(titlesOf(await home.homeRow('favorites')), [
      'C',
      'A',
      'B',
    ]);
  });

  it('come newest first in the section of each kind', async () => {
    await favorInOrder({ title: 'Song', kind: 'track' }, 'Older', 'Newer');
    const { groups } = await home.read('/favorites/groups');
    assert.deepEqual(
      groups.map(group => titlesOf(group.items)),
      [['Newer', 'Older'], ['Song']],
    );
  });

  it('come in pages', async () => {
    await favorInOrder('A', 'B', 'C');
    const { nextCursor, total } = await home.read('/favorites', { limit: 2 });
    assert.deepEqual([total, await listed({ cursor: nextCursor })], [3, ['A']]);
  });

  it('keep their place when one is sent twice', async () => {
    const [first] = await favorInOrder('A', 'B');
    await favor(first);
    assert.deepEqual(await listed(), ['B', 'A']);
  });

  it('are not pinned on top by a clock that runs ahead', async () => {
    const [ahead, later] = await home.seed('Ahead', 'Later');
    await favor(ahead, daysAgo(-30));
    home.server.clock.advance(1000);
    await favor(later);
    assert.deepEqual(await listed(), ['Later', 'Ahead']);
  });

  it('can be removed', async () => {
    const [item] = await favorInOrder('A');
    await home.owner.delete(`/favorites/${item.id}`).expect(204);
    assert.deepEqual(await listed(), []);
  });

  it('leave the list while their file is missing, and return with it', async () => {
    await favorInOrder('A');
    await home.db.run(sql`update items set missing = true`);
    assert.equal((await home.read('/favorites')).total, 0);
    await home.db.run(sql`update items set missing = false`);
    assert.deepEqual(await listed(), ['A']);
  });

  it('cannot be made of what a child may not see', async () => {
    const [{ id }] = await home.seed({ title: 'Slasher', minAge: 18 });
    await home.child.put(`/favorites/${id}`).expect(404);
  });
});
