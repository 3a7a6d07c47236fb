import { after, afterEach, before, beforeEach } from 'node:test';
import sql from 'sql-template-tag';
import { startSite } from '../../support/site';
import { startTestServer } from '../../support/testServer';

/**
 * One server for a file's tests, each of which starts with no subscriptions.
 * `site` is what the owner subscribes to, and `neighbour` another device at home.
 */
export function subscribingHousehold(settingsFor = () => ({})) {
  const home = {
    get: async (path, phone = home.owner) =>
      (await phone.get(path).expect(200)).body,
    add: (type, sourceUrl) =>
      home.owner.post('/subscriptions', { type, sourceUrl }),
    subscribe: async (type, sourceUrl) =>
      (await home.add(type, sourceUrl).expect(201)).body,
    refusalOf: async (type, sourceUrl) =>
      (await home.add(type, sourceUrl).expect(422)).body.message,
    refresh: async ({ id }) =>
      (await home.owner.post(`/subscriptions/${id}/refresh`).expect(200)).body,
    list: async phone => (await home.get('/subscriptions', phone)).items,
    childrenOf: async ({ item }) =>
      (await home.get(`/items/${item.id}`)).children,
    titlesIn: async subscription =>
      (await home.childrenOf(subscription)).map(child => child.title),
    play: async ({ id }, request) =>
      (await home.owner.post(`/playback/${id}`, request).expect(200)).body,
    addressOf: url => new URL(url, home.server.url),
    bytesAt: async (url, options) =>
      Buffer.from(
        await (await fetch(home.addressOf(url), options)).arrayBuffer(),
      ),
  };

  before(async () => {
    [home.site, home.neighbour] = await Promise.all([startSite(), startSite()]);
    home.server = await startTestServer(settingsFor(home));
    home.owner = home.server.owner;
  });
  beforeEach(() =>
    [home.site, home.neighbour].forEach(site => site.requests.splice(0)),
  );
  afterEach(() => home.server.db.run(sql`delete from subscriptions`));
  after(async () => {
    await home.server.stop();
    [home.site, home.neighbour].forEach(site => site.stop());
  });
  return home;
}
