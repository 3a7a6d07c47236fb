import assert from 'node:assert/strict';
import { test } from 'node:test';
import { channelServer, film, HOUR_MS } from './channelServer';

const home = channelServer();

const FAMILY = { genres: ['Family'] };
const CRIME = { genres: ['Crime'] };
const GENTLE = film('Gentle', { minAge: 0, ...FAMILY });
const GRIM = film('Grim', { minAge: 18, ...CRIME });
const LATE = { days: [5], from: '22:00', to: '24:00', rules: CRIME };

async function isSeenBy(phone, { id }) {
  const { items } = await home.read('/channels', {}, phone);
  return items.some(channel => channel.id === id);
}

async function causeFor({ profile }, fields) {
  const { hiddenFrom } = await home.preview(fields);
  return hiddenFrom.find(({ profileId }) => profileId === profile.id);
}

/** What the preview says is the cause, and whether the saved channel is seen. */
const outcomeFor = async (phone, fields) => ({
  because: (await causeFor(phone, fields))?.because,
  isSeen: await isSeenBy(phone, await home.save(fields)),
});

const SEEN = { because: undefined, isSeen: true };

const WAYS_IN = {
  'a block': { blocks: [LATE] },
  "a block's further group": {
    blocks: [{ ...LATE, rules: FAMILY, also: [CRIME] }],
  },
  'a further group': { also: [CRIME] },
  'the filler': { filler: CRIME },
};

for (const [way, fields] of Object.entries(WAYS_IN)) {
  test(`a grim film in ${way} hides the channel from a child, as the preview says`, async () => {
    await home.seed(GENTLE, GRIM);
    assert.deepEqual(
      await outcomeFor(home.child, { rules: FAMILY, ...fields }),
      { because: 'Grim', isSeen: false },
    );
  });
}

const WAYS_OUT = {
  'is left out': { without: [CRIME] },
  'is above the ceiling': { maxAge: 7 },
  'only a block that is off the air names': {
    rules: FAMILY,
    blocks: [{ ...LATE, isOffAir: true }],
  },
  'only the unused usual rules name': {
    playsOnlyBlocks: true,
    blocks: [{ ...LATE, rules: FAMILY }],
  },
};

for (const [way, fields] of Object.entries(WAYS_OUT)) {
  test(`a grim film that ${way} does not hide the channel`, async () => {
    await home.seed(GENTLE, GRIM);
    assert.deepEqual(await outcomeFor(home.child, fields), SEEN);
  });
}

test('the preview names the profile and the most strictly rated title', async () => {
  await home.seed(film('Abroad', { minAge: 12 }), film('Unrated'), GRIM);
  assert.deepEqual(await causeFor(home.child, {}), {
    profileId: home.child.profile.id,
    name: 'Child',
    because: 'Grim',
  });
});

test("the preview offers a child's age limit as the ceiling that would help", async () => {
  await home.seed(GENTLE, GRIM);
  assert.equal((await causeFor(home.child, {})).helpfulMaxAge, 7);
});

test('no ceiling is offered where a blocked title would still hide the channel', async () => {
  const [gentle] = await home.seed(GENTLE, GRIM);
  const child = await home.server.addViewer({
    ageLimit: 7,
    newPicks: [{ itemId: gentle.id, isAllowed: false }],
  });
  assert.equal((await causeFor(child, {})).helpfulMaxAge, undefined);
});

test('no ceiling is offered that would leave the channel with nothing', async () => {
  await home.seed(GRIM);
  assert.equal((await causeFor(home.child, {})).helpfulMaxAge, undefined);
});

test('the cause of an episode is its series', async () => {
  await home.seedSeries({ title: 'Ferry', minAge: 15 });
  assert.equal((await causeFor(home.child, {})).because, 'Ferry');
});

test('a title that is ticked for a child does not hide a channel from them', async () => {
  const [grim] = await home.seed(GRIM);
  const ticked = await home.server.addViewer({
    ageLimit: 7,
    newPicks: [{ itemId: grim.id, isAllowed: true, upToAge: 18 }],
  });
  assert.deepEqual(await outcomeFor(ticked, {}), SEEN);
});

test('a title that is blocked for an adult hides a channel from them', async () => {
  const [gentle] = await home.seed(GENTLE);
  const adult = await home.server.addViewer({
    newPicks: [{ itemId: gentle.id, isAllowed: false }],
  });
  assert.deepEqual(await outcomeFor(adult, {}), {
    because: 'Gentle',
    isSeen: false,
  });
});

test('a ceiling that is added during a grim film hides the channel until it ends, as the preview says', async () => {
  await home.seed(GENTLE, GRIM);
  const channel = await home.save();
  home.server.clock.advance(3 * HOUR_MS);
  const { until } = await causeFor(home.child, {
    channelId: channel.id,
    maxAge: 7,
  });
  await home.change(channel, { maxAge: 7 });
  const during = await isSeenBy(home.child, channel);
  home.setTime(until);
  assert.deepEqual(
    [during, await isSeenBy(home.child, channel)],
    [false, true],
  );
});

test('no answer tells a child what a channel keeps from them', async () => {
  const [, grim] = await home.seed(GENTLE, {
    ...GRIM,
    folder: 'Grim (1995)',
    collection: 'Grim films',
  });
  const { id: playlistId } = await home.addPlaylist([grim]);
  const naming = {
    itemIds: [grim.id],
    folders: [{ sourceId: grim.sourceId, path: grim.folder }],
    collections: [grim.collection],
    playlistIds: [playlistId],
    unseenBy: [home.owner.profile.id],
  };
  const { id } = await home.save({
    rules: naming,
    also: [FAMILY],
    without: [naming],
    blocks: [{ ...LATE, name: 'No Grim', rules: FAMILY }],
  });
  for (const path of [
    '',
    '/guide',
    `/${id}`,
    `/${id}/guide`,
    `/${id}/airing`,
  ]) {
    const answer = await home.read(`/channels${path}`, {}, home.child);
    assert.doesNotMatch(JSON.stringify(answer), /Grim|Keepers|Owner/, path);
  }
});

test("an adult who is no owner does not learn the names of the owner's playlists", async () => {
  const { id: playlistId } = await home.addPlaylist(await home.seed(GENTLE));
  const { id } = await home.save({ rules: { playlistIds: [playlistId] } });
  const adult = await home.server.addViewer();
  assert.deepEqual((await home.read(`/channels/${id}`, {}, adult)).names, {});
});

test('only an owner gets previews and choices', async () => {
  await home.child.post('/channels/preview', {}).expect(403);
  await home.child.get('/channels/choices?rule=people').expect(403);
});
