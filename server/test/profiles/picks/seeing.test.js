import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, afterEach, before, describe, test } from 'node:test';
import sql from 'sql-template-tag';
import {
  LIMITS_STAMP,
  letsThrough,
  OWNERS_PIN_NEEDED,
} from '../../../../contract/profileLimits';
import { AGE_UNTIL_READ } from '../../../src/reading/ageRatings';
import { listItems } from '../../support/library';
import {
  clearLibrary,
  seedItems,
  seedSeries,
  seedSource,
  titlesOf,
} from '../../support/seedItems';
import { startTestServer } from '../../support/testServer';
import { allow, changeProfile, hide } from './support';

let server;
before(async () => {
  server = await startTestServer({ enriches: false });
});
afterEach(() => clearLibrary(server.db));
after(() => server.stop());

const seed = (...items) => seedItems(server.db, items);
const sixYearOldWith = (...newPicks) =>
  server.addViewer({ ageLimit: 6, newPicks });
const seenBy = async (phone, kind = 'movie') =>
  titlesOf(await listItems(phone, kind));
const rate = ({ id }, minAge) =>
  server.db.run(sql`update items set min_age = ${minAge} where id = ${id}`);
const statusOf = async (phone, { id }) =>
  (await phone.get(`/items/${id}`)).status;

describe('a ticked title', () => {
  test('is shown whatever its rating or lack of one, and no other is', async () => {
    const [kite, storm] = await seed(
      { title: 'Kite' },
      { title: 'Storm', minAge: 13 },
      { title: 'Cellar' },
    );
    const child = await sixYearOldWith(allow(kite), allow(storm));
    assert.deepEqual(await seenBy(child), ['Kite', 'Storm']);
  });

  test('is not shown to a sibling', async () => {
    const [kite] = await seed({ title: 'Kite' });
    await sixYearOldWith(allow(kite));
    assert.deepEqual(await seenBy(await sixYearOldWith()), []);
  });

  test('brings its episodes, also those that arrive later', async () => {
    const series = await seedSeries(server.db, {
      title: 'Otters',
      seasons: { 1: 1 },
    });
    const child = await sixYearOldWith(allow(series));
    await seed({ kind: 'episode', title: 'S1E2', parentId: series.id });
    assert.deepEqual(await seenBy(child, 'episode'), ['S1E1', 'S1E2']);
  });

  test('brings its extras', async () => {
    const [storm] = await seed({ title: 'Storm', minAge: 13 });
    const [trailer] = await seed({
      kind: 'extra',
      title: 'Trailer',
      minAge: 13,
      parentId: storm.id,
    });
    const child = await sixYearOldWith(allow(storm));
    assert.equal(await statusOf(child, trailer), 200);
  });

  test('does not bring an episode that is rated above the series', async () => {
    const series = await seedSeries(server.db, { title: 'Otters', minAge: 8 });
    await rate(series.episodes[1], 17);
    const child = await sixYearOldWith(allow(series));
    assert.deepEqual(await seenBy(child, 'episode'), ['S1E1', 'S1E3']);
  });

  test('is hidden again once it is rated above her age', async () => {
    const [kite] = await seed({ title: 'Kite' });
    const child = await sixYearOldWith(allow(kite));
    await rate(kite, 17);
    assert.deepEqual(await seenBy(child), []);
  });

  test('stays once it is rated within her age', async () => {
    const [kite] = await seed({ title: 'Kite' });
    const child = await sixYearOldWith(allow(kite));
    await rate(kite, 6);
    assert.deepEqual(await seenBy(child), ['Kite']);
  });

  test('is hidden while its NFO file cannot be read', async () => {
    const [storm] = await seed({ title: 'Storm', minAge: 18 });
    const child = await sixYearOldWith(allow(storm));
    await rate(storm, AGE_UNTIL_READ);
    assert.deepEqual(await seenBy(child), []);
  });

  test('stays when her age limit is lowered', async () => {
    const [storm] = await seed({ title: 'Storm', minAge: 13 });
    const child = await sixYearOldWith(allow(storm));
    await changeProfile(server, child, { ageLimit: 0 });
    assert.deepEqual(await seenBy(child), ['Storm']);
  });

  test('is hidden outside her sources', async () => {
    const [kite] = await seed({ title: 'Kite' });
    const child = await sixYearOldWith(allow(kite));
    await changeProfile(server, child, { sourceIds: [] });
    assert.deepEqual(await seenBy(child), []);
  });

  test('is hidden in a source that the edition lacks', async () => {
    const sourceId = await seedSource(server.db, { needsStudio: true });
    const [kite] = await seed({ title: 'Kite', sourceId });
    assert.deepEqual(await seenBy(await sixYearOldWith(allow(kite))), []);
  });

  test('opens a channel that plays nothing else', async () => {
    const series = await seedSeries(server.db, { title: 'Otters' });
    await seedSeries(server.db, { title: 'Cellars' });
    const rules = { seriesIds: [series.id] };
    const { body: channel } = await server.owner
      .post('/channels', { name: 'Otters', rules })
      .expect(201);
    const child = await sixYearOldWith(allow(series));
    await child.get(`/channels/${channel.id}/guide`).expect(200);
  });
});

describe('an unticked title', () => {
  test('is hidden with its episodes, though her limit lets it in', async () => {
    const series = await seedSeries(server.db, { title: 'Otters', minAge: 0 });
    const child = await sixYearOldWith(hide(series));
    assert.equal((await child.get('/library')).body.total, 0);
  });

  test('is among the downloads that her phone must delete', async () => {
    const series = await seedSeries(server.db, { title: 'Otters' });
    const teenager = await server.addViewer({ newPicks: [hide(series)] });
    const itemIds = [series.episodes[0].id];
    await teenager
      .post('/downloads/forbidden', { profileId: teenager.profile.id, itemIds })
      .expect(200, { forbiddenIds: itemIds });
  });

  test('stays hidden when her age limit is lifted', async () => {
    const [kite] = await seed({ title: 'Kite', minAge: 0 }, { title: 'Storm' });
    const child = await sixYearOldWith(hide(kite));
    await changeProfile(server, child, { ageLimit: null });
    assert.deepEqual(await seenBy(child), ['Storm']);
  });
});

describe('saving picks', () => {
  test('keeps those that another phone saved', async () => {
    const [kite, storm] = await seed({ title: 'Kite' }, { title: 'Storm' });
    const child = await sixYearOldWith(allow(kite));
    await changeProfile(server, child, { newPicks: [allow(storm)] });
    assert.deepEqual(await seenBy(child), ['Kite', 'Storm']);
  });

  test('can leave one title to the age limit again', async () => {
    const [kite] = await seed({ title: 'Kite', minAge: 0 });
    const child = await sixYearOldWith(hide(kite));
    await changeProfile(server, child, {
      newPicks: [{ itemId: kite.id, isAllowed: null }],
    });
    assert.deepEqual(await seenBy(child), ['Kite']);
  });

  test('can drop all the earlier ones', async () => {
    const [kite, storm] = await seed({ title: 'Kite' }, { title: 'Storm' });
    const child = await sixYearOldWith(allow(kite));
    await changeProfile(server, child, {
      clearsPicks: true,
      newPicks: [allow(storm)],
    });
    assert.deepEqual(await seenBy(child), ['Storm']);
  });

  test('passes over a title that was erased meanwhile', async () => {
    const [kite] = await seed({ title: 'Kite' });
    const child = await sixYearOldWith(
      allow({ id: randomUUID() }),
      allow(kite),
    );
    assert.deepEqual(await seenBy(child), ['Kite']);
  });

  test('refuses to allow a title whose NFO file cannot be read', async () => {
    const [kite] = await seed({ title: 'Kite', minAge: AGE_UNTIL_READ });
    await server.owner
      .post('/profiles', { name: 'Mia', ageLimit: 6, newPicks: [allow(kite)] })
      .expect(400);
  });

  test("is refused for an owner's profile", async () => {
    const [kite] = await seed({ title: 'Kite' });
    await server.owner
      .patch(`/profiles/${server.owner.profile.id}`, { newPicks: [hide(kite)] })
      .expect(400);
  });

  test('is undone when the profile becomes an owner', async () => {
    const [kite] = await seed({ title: 'Kite' });
    const teenager = await server.addViewer({
      pin: '1357',
      newPicks: [hide(kite)],
    });
    await changeProfile(server, teenager, { isOwner: true });
    assert.deepEqual(await seenBy(teenager), ['Kite']);
  });

  test('tells her phone, through the limits stamp', async () => {
    const [kite] = await seed({ title: 'Kite' });
    const child = await sixYearOldWith(allow(kite));
    const stamp = async () =>
      (await child.get('/library')).headers[LIMITS_STAMP];
    const earlier = await stamp();
    await changeProfile(server, child, { newPicks: [hide(kite)] });
    assert.notEqual(await stamp(), earlier);
  });
});

describe("going to a sibling's profile", () => {
  const open = (phone, { profile }) =>
    phone.post(`/profiles/${profile.id}/session`, {});

  test("takes an owner's PIN if he has a title ticked that she lacks", async () => {
    const [kite] = await seed({ title: 'Kite' });
    const { body } = await open(
      await sixYearOldWith(),
      await sixYearOldWith(allow(kite)),
    );
    assert.equal(body.code, OWNERS_PIN_NEEDED);
  });

  test("takes an owner's PIN if she has a title unticked that he sees", async () => {
    const [kite] = await seed({ title: 'Kite', minAge: 0 });
    const { body } = await open(
      await sixYearOldWith(hide(kite)),
      await sixYearOldWith(),
    );
    assert.equal(body.code, OWNERS_PIN_NEEDED);
  });

  test("takes an owner's PIN if he sees just one episode of her unticked series", async () => {
    const series = await seedSeries(server.db, { title: 'Otters' });
    await rate(series.episodes[0], 0);
    const { body } = await open(
      await sixYearOldWith(hide(series)),
      await sixYearOldWith(),
    );
    assert.equal(body.code, OWNERS_PIN_NEEDED);
  });

  test('takes none if her age limit covers all that he has ticked', async () => {
    const [storm] = await seed({ title: 'Storm', minAge: 8 });
    const older = await server.addViewer({ ageLimit: 12 });
    await open(older, await sixYearOldWith(allow(storm))).expect(200);
  });
});

test("the list of profiles gives no picked title's id", async () => {
  const [kite] = await seed({ title: 'Kite', minAge: 0 });
  const child = await sixYearOldWith(hide(kite));
  const { text } = await child.get('/profiles').expect(200);
  assert.equal(Object.keys(child.profile.picks).length, 1);
  assert.ok(!text.includes(kite.id));
});

test('a phone works out the same as the server for every limit, pick and rating', async () => {
  const picks = [
    null,
    { isAllowed: false, upToAge: 0 },
    { isAllowed: true, upToAge: 0 },
    { isAllowed: true, upToAge: 13 },
  ];
  const cases = [null, 0, 6, 13, 17, AGE_UNTIL_READ].flatMap(minAge =>
    picks.map(pick => ({ id: randomUUID(), minAge, pick })),
  );
  await seed(...cases.map(({ id, minAge }) => ({ id, minAge, title: id })));
  const newPicks = cases
    .filter(({ pick }) => pick)
    .map(({ id, pick }) => ({ itemId: id, ...pick }));

  for (const limits of [
    { ageLimit: 6, allowUnrated: false },
    { ageLimit: 6, allowUnrated: true },
    { ageLimit: null, allowUnrated: false },
  ]) {
    const seen = await seenBy(await server.addViewer({ ...limits, newPicks }));
    const expected = cases
      .filter(({ pick, minAge }) => letsThrough(limits, pick, minAge))
      .map(({ id }) => id);
    assert.deepEqual(seen.sort(), expected.sort());
  }
});
