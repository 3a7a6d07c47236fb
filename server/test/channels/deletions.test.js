import assert from 'node:assert/strict';
import { test } from 'node:test';
import { PlanningService } from '../../src/channels/planning.service';
import { OWNER_PIN } from '../support/testServer';
import { channelServer, DAY_MS, film } from './channelServer';

const home = channelServer();

const remove = path => home.owner.delete(path).expect(204);

/** What a channel plays once all that was laid out before has passed. */
async function titlesLaterOn(channel) {
  await home.runHourlyJob();
  home.server.clock.advance(9 * DAY_MS);
  return home.titlesOn(channel);
}

const NO_SPOILERS = {
  'what a profile has seen': id => ({ rules: { seenBy: [id] } }),
  'all but what a profile has yet to see': id => ({
    without: [{ unseenBy: [id] }],
  }),
};

for (const [what, fieldsFor] of Object.entries(NO_SPOILERS)) {
  test(`a channel of ${what} spoils nothing when that profile is deleted`, async () => {
    const ben = await home.server.addViewer({ name: 'Ben' });
    const { episodes } = await home.seedSeries({ title: 'Ferry' });
    await home.markWatched(episodes[0], ben);
    const channel = await home.save(fieldsFor(ben.profile.id));
    await remove(`/profiles/${ben.profile.id}`);
    assert.deepEqual(await titlesLaterOn(channel), []);
  });
}

test('a channel of a deleted playlist does not turn to the whole library', async () => {
  const [alder] = await home.seed(film('Alder'), film('Birch'));
  const { id } = await home.addPlaylist([alder]);
  const channel = await home.save({ rules: { playlistIds: [id] } });
  await remove(`/playlists/${id}`);
  assert.deepEqual(await titlesLaterOn(channel), []);
});

test('a channel that names a deleted playlist can still be opened and saved', async () => {
  const [alder, birch] = await home.seed(film('Alder'), film('Birch'));
  const { id } = await home.addPlaylist([alder]);
  const rules = { playlistIds: [id], itemIds: [birch.id] };
  const path = `/channels/${(await home.save({ rules })).id}`;
  await remove(`/playlists/${id}`);
  const channel = await home.read(path);
  await home.owner.put(path, channel).expect(200);
  assert.deepEqual(channel.names, { [birch.id]: 'Birch' });
});

test('what a playlist left out stays out when that playlist is deleted', async () => {
  const [finale] = await home.seed(film('Finale'), film('Pilot'));
  const { id } = await home.addPlaylist([finale]);
  const channel = await home.save({ without: [{ playlistIds: [id] }] });
  await remove(`/playlists/${id}`);
  assert.deepEqual(await titlesLaterOn(channel), ['Pilot']);
});

test('what a playlist left out stays out when it is deleted during an edit', async context => {
  const [finale] = await home.seed(film('Finale'), film('Pilot'));
  const { id } = await home.addPlaylist([finale]);
  const channel = await home.save({ without: [{ playlistIds: [id] }] });
  const planning = home.server.app.get(PlanningService);
  const draft = planning.draft.bind(planning);
  const draftAfterDeleting = async (...args) => {
    await remove(`/playlists/${id}`);
    return draft(...args);
  };
  context.mock.method(planning, 'draft', draftAfterDeleting, { times: 1 });
  await home.change(channel, { order: 'shuffle' });
  assert.deepEqual(await home.titlesOn(channel), ['Pilot']);
});

test("what a playlist left out stays out when that playlist's profile is deleted", async () => {
  const [finale] = await home.seed(film('Finale'), film('Pilot'));
  const other = await home.server.addViewer({ isOwner: true, pin: OWNER_PIN });
  const { id } = await home.addPlaylist([finale], other);
  const channel = await home.save({ without: [{ playlistIds: [id] }] });
  await remove(`/profiles/${other.profile.id}`);
  assert.deepEqual(await titlesLaterOn(channel), ['Pilot']);
});

test('deleting an empty playlist that was left out leaves out nothing more', async () => {
  await home.seed(film('Pilot'));
  const { id } = await home.addPlaylist([]);
  const channel = await home.save({ without: [{ playlistIds: [id] }] });
  await remove(`/playlists/${id}`);
  assert.deepEqual(await titlesLaterOn(channel), ['Pilot']);
});
