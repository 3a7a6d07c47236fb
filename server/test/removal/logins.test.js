import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { NEEDS_RCLONE, serveWebdav } from '../locations/support/rclone';
import { shareStudio } from '../locations/support/studio';
import { mediaWith } from '../scanner/support/mediaFolder';
import { untilIndexed } from '../support/library';

describe('a removed WebDAV source', NEEDS_RCLONE, () => {
  const home = shareStudio();

  async function removeHosted(t) {
    const media = await mediaWith('Harbour (2001).mp4');
    const host = await serveWebdav(media.root);
    t.after(() => host.stop());
    const source = await home.connect('movies', host.source);
    const [film] = await home.list('movie');
    await home.owner.delete(`/sources/${source.id}`).expect(204);
    return { media, host, source, film };
  }

  it('comes back with Add again, which asks for no login', async t => {
    const { source, film } = await removeHosted(t);
    await home.owner.post(`/removed-sources/${source.id}/restore`).expect(200);
    await untilIndexed(home.owner);

    assert.equal((await home.find('movie', 'Harbour')).id, film.id);
  });

  it('is not read when a phone hands in progress', async t => {
    const { host, film } = await removeHosted(t);
    const sentBefore = host.bytesSent;
    const progress = { itemId: film.id, positionSec: 1, updatedAt: new Date() };
    await home.owner.put('/progress', progress).expect(200);

    assert.equal(host.bytesSent, sentBefore);
  });

  it('keeps no login once its files have returned elsewhere', async t => {
    const { media, source } = await removeHosted(t);
    await home.add('movies', media);

    const { location } = await home.server.db.one(
      sql`select location from sources where id = ${source.id}`,
    );
    assert.deepEqual(Object.keys(location).sort(), ['kind', 'url']);
  });
});
