import assert from 'node:assert/strict';
import { test } from 'node:test';
import times from 'lodash/times';
import { StatisticsRepository } from '../../src/library/statistics.repository';
import { seedItems } from '../support/seedItems';
import { startTestServer } from '../support/testServer';
import { waitFor } from '../support/waitFor';

test('a big scan is followed by one vacuum, and browsing is then left in peace', async t => {
  const server = await startTestServer();
  t.after(() => server.stop());
  const statistics = server.app.get(StatisticsRepository);
  const checks = t.mock.method(statistics, 'counts').mock;
  const vacuums = t.mock.method(statistics, 'refresh').mock;

  await seedItems(
    server.db,
    times(3000, n => ({ title: `Film ${n}` })),
  );
  await waitFor(() => vacuums.callCount() > 0);
  checks.resetCalls();
  await waitFor(() => checks.callCount() >= 2);

  assert.equal(vacuums.callCount(), 1);
});
