import { beforeEach } from 'node:test';
import uniq from 'lodash/uniq';
import sql from 'sql-template-tag';
import { UpkeepService } from '../../src/channels/upkeep.service';
import { seededServer } from '../support/seededServer';
import { seedItems, seedSeries, titlesOf } from '../support/seedItems';

export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;
export const MONDAY_NOON = '2030-01-07T12:00:00Z';
export const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

export const film = (title, fields) => ({
  title,
  durationSec: 7200,
  ...fields,
});

export const idsOf = items => items.map(item => item.id);

/** A `seededServer` that starts each test with no channels, and can make and read them. */
export function channelServer() {
  const home = seededServer();
  beforeEach(async () => {
    await home.db.run(sql`delete from channels`);
    await home.db.run(sql`delete from playlists`);
  });

  const nowMs = () => home.server.clock.now().getTime();

  const found = fields => ({ foundAt: new Date(nowMs()), ...fields });

  return Object.assign(home, {
    // Items are found by the server's clock, which a test may have moved.
    seed: (...items) => seedItems(home.db, items.map(found)),
    seedSeries: fields => seedSeries(home.db, found(fields)),

    /** The server's time, so many days from now. */
    inDays: days => new Date(nowMs() + days * DAY_MS).toISOString(),

    /** Sets the server's clock, which then runs on. */
    setTime: time => home.server.clock.advance(Date.parse(time) - nowMs()),

    async switchOffFor(downtimeMs) {
      await home.server.switchOff();
      home.server.clock.advance(downtimeMs);
      await home.server.switchOn();
      home.db = home.server.db;
    },

    runHourlyJob: () => home.server.app.get(UpkeepService).lookAfterAll(),

    /** Saves a channel, which plays in order unless its `fields` say otherwise. */
    async save(fields) {
      const whole = { name: 'Porch TV', order: 'sequential', ...fields };
      const { body } = await home.owner.post('/channels', whole).expect(201);
      return body;
    },

    addChannel: (rules, order = 'sequential') => home.save({ rules, order }),

    async change({ id }, changes) {
      const path = `/channels/${id}`;
      return (await home.owner.patch(path, changes).expect(200)).body;
    },

    async preview(fields) {
      const whole = { order: 'sequential', ...fields };
      const path = '/channels/preview';
      return (await home.owner.post(path, whole).expect(200)).body;
    },

    async guideOf({ id }, window, phone) {
      const { slots } = await home.read(`/channels/${id}/guide`, window, phone);
      return slots;
    },

    /** Each title that airs in the coming week, in the order of their first airings. */
    async titlesOn(channel, phone) {
      const slots = await home.guideOf(channel, { to: home.inDays(7) }, phone);
      return uniq(titlesOf(slots.filter(slot => slot.itemId)));
    },

    /** The titles that a channel with these `fields` would play, sorted. */
    titlesWith: async fields =>
      (await home.titlesOn(await home.save(fields))).sort(),

    /** The first `count` titles that a channel plays from now on. */
    async firstTitlesOn(channel, count) {
      const slots = await home.guideOf(channel, { to: home.inDays(7) });
      return titlesOf(slots.filter(slot => slot.itemId).slice(0, count));
    },

    /** The message with which saving a new channel is refused. */
    async refusalOf(fields, status = 422) {
      const whole = { name: 'Porch TV', ...fields };
      const answer = await home.owner.post('/channels', whole).expect(status);
      return answer.body.message;
    },

    correct: ({ id }, fields) =>
      home.owner.patch(`/items/${id}`, fields).expect(204),

    markWatched: ({ id }, phone) => phone.put(`/watched/${id}`).expect(204),

    async addPlaylist(items, phone = home.owner) {
      const fields = { name: 'Keepers', itemIds: idsOf(items) };
      return (await phone.post('/playlists', fields).expect(201)).body;
    },

    /** Leaves on an item what an import does when it is in several collections. */
    importCollections: ({ id }, collections) =>
      home.db.run(sql`
        update items set origins = origins || ${{ import: { collections } }}
        where id = ${id}`),
  });
}
