import assert from 'node:assert/strict';
import { beforeEach, describe, it } from 'node:test';
import { seededServer } from '../support/seededServer';

describe('progress for a profile that has closed', () => {
  const home = seededServer();
  let movie;
  let phone;
  beforeEach(async () => {
    [movie] = await home.seed({ title: 'Oars', durationSec: 1000 });
    phone = await home.server.addViewer({ pin: '1357' });
    await phone.delete('/session').expect(204);
  });

  const handIn = from =>
    from.put(`/profiles/${phone.profile.id}/progress`, {
      itemId: movie.id,
      positionSec: 200,
    });

  it('is taken from a phone that had it open', async () => {
    await handIn(phone).expect(204);
    await home.server.openProfile(phone, phone.profile, '1357');
    const { progress } = await home.read(`/items/${movie.id}`, {}, phone);
    assert.equal(progress.positionSec, 200);
  });

  it("is refused from any other phone, even the owner's", async () => {
    await handIn(home.owner).expect(403);
  });

  it('is refused once its PIN has changed', async () => {
    await home.owner
      .patch(`/profiles/${phone.profile.id}`, { pin: '9999' })
      .expect(200);
    await handIn(phone).expect(403);
  });
});
