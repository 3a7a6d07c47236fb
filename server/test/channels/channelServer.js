import { beforeEach } from 'node:test';
import sql from 'sql-template-tag';
import { seededServer } from '../support/seededServer';

export const HOUR_MS = 60 * 60_000;
export const DAY_MS = 24 * HOUR_MS;

export const film = (title, fields) => ({
  title,
  durationSec: 7200,
  ...fields,
});

/** A `seededServer` that starts each test with no channels, and can make and read them. */
export function channelServer() {
  const home = seededServer();
  beforeEach(() => home.db.run(sql`delete from channels`));

  return Object.assign(home, {
    /** The server's time, so many days from now. */
    inDays: days =>
      new Date(home.server.clock.now().getTime() + days * DAY_MS).toISOString(),

    async switchOffFor(downtimeMs) {
      await home.server.switchOff();
      home.server.clock.advance(downtimeMs);
      await home.server.switchOn();
      home.db = home.server.db;
    },

    async addChannel(rules, order = 'sequential') {
      const fields = { name: 'Porch TV', rules, order };
      const { body } = await home.owner.post('/channels', fields).expect(201);
      return body;
    },

    async guideOf({ id }, window, phone) {
      const { slots } = await home.read(`/channels/${id}/guide`, window, phone);
      return slots;
    },
  });
}
