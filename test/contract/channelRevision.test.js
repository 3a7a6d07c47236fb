import assert from 'node:assert/strict';
import { before, test } from 'node:test';
import { onBothServers } from './servers';

onBothServers(home => {
  const create = () => home.owner.ask('POST /channels', { name: 'Films' });
  const revisionAt = async (path = '/channels/revision') =>
    (await home.owner.ask(`GET ${path}`)).revision;

  before(() =>
    home.server.addItems([
      { title: 'Amber Road', genres: ['Drama'], durationSec: 3000 },
      { title: 'Cold Feet', genres: ['Comedy'], durationSec: 6000 },
    ]),
  );

  test('the list and the guide are at the current revision, which reading leaves alone', async () => {
    await create();
    const shown = [
      await revisionAt('/channels'),
      await revisionAt('/channels/guide'),
    ];
    const current = await revisionAt();
    assert.ok(current);
    assert.deepEqual(shown, [current, current]);
  });

  const CHANGES = {
    'a new name': ['PATCH', { name: 'Matinee' }],
    'a new rule': ['PATCH', { rules: { genres: ['Drama'] } }],
    'parking a channel': ['PATCH', { isParked: true }],
    'deleting a channel': ['DELETE'],
  };
  for (const [change, [method, body]] of Object.entries(CHANGES)) {
    test(`${change} gives a new revision`, async () => {
      const { id } = await create();
      const earlier = await revisionAt();
      await home.owner.ask(`${method} /channels/${id}`, body);
      assert.notEqual(await revisionAt(), earlier);
    });
  }
});
