import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import sql from 'sql-template-tag';
import { seededServer } from '../support/seededServer';
import { seedSource } from '../support/seedItems';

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

async function forbiddenAmong(items) {
  const { body } = await home.child
    .post('/downloads/forbidden', {
      profileId: home.child.profile.id,
      itemIds: items.map(item => item.id),
    })
    .expect(200);
  return body.forbiddenIds;
}

test('a download whose file is missing is not forbidden', async () => {
  const items = await home.seed({ title: 'Gone', minAge: 0, missing: true });
  assert.deepEqual(await forbiddenAmong(items), []);
});

test('a download from a source that only the edition hides is not forbidden', async () => {
  const sourceId = await seedSource(home.db, { needsStudio: true });
  const items = await home.seed({ title: 'Gentle', minAge: 0, sourceId });
  assert.deepEqual(await forbiddenAmong(items), []);
});

test("a folder's new rating reaches the episodes of a series that was rated by itself", async () => {
  const series = await home.seedSeries({ title: 'Night Ferry' });
  await home.owner.patch(`/items/${series.id}`, { ageRating: 'G' }).expect(204);
  // A scan that writes to the series leaves its row behind those of its episodes.
  await home.db.run(sql`update items set year = 2001 where kind = 'series'`);
  await home.owner
    .put(`/sources/${series.sourceId}/edits`, { folder: '', ageRating: 'R' })
    .expect(200);
  assert.equal((await forbiddenAmong(series.episodes)).length, 3);
});

/** Its series is rated G, and then its season's folder R. */
async function episodeInRatedSeason() {
  const [series] = await home.seed({
    title: 'Ferry',
    kind: 'series',
    folder: 'Ferry',
  });
  const { id: parentId, sourceId } = series;
  const folder = 'Ferry/Season 2';
  const [episode] = await home.seed({
    title: 'Storm',
    kind: 'episode',
    parentId,
    sourceId,
    folder,
  });
  await home.owner.patch(`/items/${parentId}`, { ageRating: 'G' }).expect(204);
  await home.owner
    .put(`/sources/${sourceId}/edits`, { folder, ageRating: 'R' })
    .expect(200);
  return episode;
}

test("a season's folder can be rated stricter than its series", async () => {
  const episode = await episodeInRatedSeason();
  assert.deepEqual(await forbiddenAmong([episode]), [episode.id]);
});

test("undoing that gives the episodes their series' rating again", async () => {
  const { id, sourceId, folder } = await episodeInRatedSeason();
  await home.owner
    .delete(`/sources/${sourceId}/edits`)
    .query({ folder })
    .expect(204);
  assert.equal((await home.read(`/items/${id}`)).ageRating, 'G');
});
