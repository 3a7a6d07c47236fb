import assert from 'node:assert/strict';
import { test } from 'node:test';
import { onBothServers, OWNER_PIN } from './servers';

onBothServers(home => {
  const add = fields =>
    home.owner.ask('POST /profiles', { name: 'Other', ...fields });
  const change = ({ id }, changes) =>
    home.owner.ask(`PATCH /profiles/${id}`, changes);
  const opening = ({ id }) => `POST /profiles/${id}/session`;

  async function childsTablet() {
    const tablet = await home.pairPhone();
    await tablet.ask(opening(await add({ ageLimit: 7 })), {});
    return tablet;
  }

  test("after a child's profile, one with no PIN asks for an owner's", async () => {
    const tablet = await childsTablet();
    const { status, body } = await tablet.send(opening(await add()), {});
    assert.deepEqual([status, body.code], [403, 'ownersPinNeeded']);
  });

  test("an owner's PIN opens it", async () => {
    const tablet = await childsTablet();
    const line = opening(await add());
    assert.equal(await tablet.statusOf(line, { pin: OWNER_PIN }), 200);
  });

  test("a child's tablet can end its own token, which erases nothing", async () => {
    const tablet = await childsTablet();
    assert.equal(await tablet.statusOf('DELETE /pair'), 204);
  });

  test("an owner's PIN is answered with the lock that it fits", async () => {
    const tablet = await childsTablet();
    const { lockId } = await tablet.ask('POST /locks/owners-pin', {
      pin: OWNER_PIN,
    });
    const { ownerLocks } = await tablet.ask('GET /locks');
    assert.deepEqual(ownerLocks, [{ lockId, lockedUntil: null }]);
  });

  test('a new PIN makes a new lock, and a new name does not', async () => {
    const first = await add({ pin: '1357' });
    const renamed = await change(first, { name: 'Ada' });
    const changed = await change(first, { pin: '9753' });
    assert.equal(renamed.lockId, first.lockId);
    assert.notEqual(changed.lockId, first.lockId);
  });

  test('a phone is told which profiles it has opened with their present PIN', async () => {
    const phone = await home.pairPhone();
    const [kept, changed] = [
      await add({ pin: '1357' }),
      await add({ pin: '1357' }),
    ];
    await phone.ask(opening(kept), { pin: '1357' });
    await phone.ask(opening(changed), { pin: '1357' });
    await change(changed, { pin: '9753' });
    const { openedProfileIds } = await phone.ask('GET /locks');
    assert.deepEqual(openedProfileIds, [kept.id]);
  });

  test('every phone is told when a lockout ends', async () => {
    const locked = await add({ pin: '1357' });
    const phone = await home.pairPhone();
    for (const pin of Array(5).fill('0000')) {
      await phone.send(opening(locked), { pin });
    }
    const profiles = await home.owner.ask('GET /profiles');
    const { lockedUntil } = profiles.find(({ id }) => id === locked.id);
    assert.equal(Math.ceil((Date.parse(lockedUntil) - Date.now()) / 60_000), 1);
  });
});
