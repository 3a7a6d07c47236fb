import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { seededServer } from '../support/seededServer';

const home = seededServer();

test("a phone with no profile open learns which of a child's downloads must go", async () => {
  const [gentle, grim] = await home.seed(
    { title: 'Gentle', minAge: 0 },
    { title: 'Grim', minAge: 18 },
  );
  const phone = await home.server.pairPhone();
  const { body } = await phone
    .post('/downloads/forbidden', {
      profileId: home.child.profile.id,
      itemIds: [gentle.id, grim.id, randomUUID()],
    })
    .expect(200);
  assert.deepEqual(body, { forbiddenIds: [grim.id] });
});
