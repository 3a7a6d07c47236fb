import assert from 'node:assert/strict';
import { after, before, describe, mock, test } from 'node:test';
import { startFeeds } from '../../dev/feeds/startFeeds';
import { FEEDS_DIR, moveSampleHouseholdIn } from '../../dev/sampleHousehold';
import { ChannelsService } from '../../server/src/channels/channels.service';
import { SourceError } from '../../server/src/fetching/sourceError';
import { Broadcast } from '../../server/src/live/broadcast';
import { PlaylistsService } from '../../server/src/playlists/playlists.service';
import { ProfilesService } from '../../server/src/profiles/profiles.service';
import { SourcesService } from '../../server/src/sources/sources.service';
import { startNewServer } from '../../server/test/support/testServer';
import { sharedSampleLibrary } from './sharedSampleLibrary';

// The tests follow one server through its starts, in this order.
describe('moving the sample household in', () => {
  let sampleSources;
  let feeds;
  let server;
  let robin;

  const moveIn = () =>
    moveSampleHouseholdIn(server.app, sampleSources, feeds.url);

  async function listed(route) {
    const { body } = await robin.get(route).expect(200);
    return body.items ?? body;
  }

  /** A start that ends as it comes to add its second thing with this method. */
  async function cutShortAt(service, name) {
    const method = mock.method(server.app.get(service), name).mock;
    method.mockImplementationOnce(() => Promise.reject(new Error('Killed')), 1);
    await assert.rejects(moveIn(), /Killed/);
    method.restore();
  }

  before(async () => {
    sampleSources = await sharedSampleLibrary();
    feeds = await startFeeds({ port: 0, dataDir: FEEDS_DIR });
    server = await startNewServer({ ...feeds.settings, enriches: false });
    await cutShortAt(ProfilesService, 'create');
    await cutShortAt(SourcesService, 'add');
    await cutShortAt(ChannelsService, 'create');
    await cutShortAt(PlaylistsService, 'create');

    const phone = await server.pairPhone();
    const { body: profiles } = await phone.get('/profiles').expect(200);
    robin = await server.openProfile(phone, profiles[0], '1234');
  });
  after(() => server.stop().finally(feeds.close));

  test('a stream that is too slow does not end the start', async t => {
    const warn = t.mock.method(console, 'warn', () => {});
    t.mock.method(Broadcast.prototype, 'reception', () =>
      Promise.reject(new SourceError('It took too long to start.')),
    );
    await moveIn();
    assert.match(warn.mock.calls[0].arguments[0], /left for the next start/);
    assert.equal((await listed('/subscriptions')).length, 6);
  });

  test('the next start adds whatever is missing, and nothing twice', async () => {
    await moveIn();
    const expected = {
      '/profiles': 3,
      '/sources': 6,
      '/channels': 6,
      '/playlists': 3,
      '/subscriptions': 9,
      '/favorites': 8,
    };
    for (const [route, count] of Object.entries(expected)) {
      assert.equal((await listed(route)).length, count, route);
    }
  });

  test('what a developer has deleted stays deleted', async () => {
    const [channel] = await listed('/channels');
    await robin.delete(`/channels/${channel.id}`).expect(204);
    await moveIn();
    assert.equal((await listed('/channels')).length, 5);
  });
});
