import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onBothServers } from './servers';

onBothServers(home => {
  test('a time zone is listed with the name that people know it by', async () => {
    const zones = await home.owner.ask('GET /channels/time-zones');
    assert.deepEqual(
      zones.find(zone => zone.id === 'America/New_York'),
      { id: 'America/New_York', name: 'Eastern Time' },
    );
  });
});
