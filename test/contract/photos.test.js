import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { onBothServers } from './servers';

onBothServers(home => {
  before(() =>
    home.server.addItems(
      ['2019-05-02', '2019-06-30', '2019-07-01'].map(day => ({
        kind: 'photo',
        title: day,
        folder: 'Sea',
        takenAt: `${day}T12:00:00`,
      })),
    ),
  );

  test('a page of photos counts on from its day', async () => {
    const { items, total } = await home.owner.ask(
      'GET /photos?from=2019-06-30&offset=1',
    );
    assert.deepEqual([items[0].title, total], ['2019-05-02', 3]);
  });

  test('the calendar begins with the latest day and month', async () => {
    const { days, months } = await home.owner.ask('GET /photos/calendar');
    assert.deepEqual(days[0], { day: '2019-07-01', count: 1 });
    assert.deepEqual(months[0], { month: '2019-07', count: 1 });
  });

  test('an album has its title, count and cover', async () => {
    const [{ title, count, cover }] = (
      await home.owner.ask('GET /photos/albums')
    ).items;
    assert.deepEqual([title, count, cover.title], ['Sea', 3, '2019-05-02']);
  });
});
