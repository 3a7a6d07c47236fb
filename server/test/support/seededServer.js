import { after, before, beforeEach } from 'node:test';
import { clearLibrary, seedItems, seedSeries } from './seedItems';
import { startTestServer } from './testServer';

/**
 * Call at the top of a test file for one server whose library is emptied before
 * each test. It has the phones `owner` and `child` (age limit 7), and `db`.
 */
export function seededServer() {
  const home = {
    /** Takes titles, or rows as `seedItems` does. */
    seed: (...items) =>
      seedItems(
        home.db,
        items.map(item => (typeof item === 'string' ? { title: item } : item)),
      ),
    seedSeries: fields => seedSeries(home.db, fields),

    /** The body of a GET that must succeed. */
    async read(path, params = {}, phone = home.owner) {
      const { body } = await phone.get(path).query(params).expect(200);
      return body;
    },

    /** Reports a position, and resolves to the progress that stands. */
    async playTo(item, positionSec, updatedAt) {
      const report = { itemId: item.id, positionSec, updatedAt };
      const { body } = await home.owner.put('/progress', report).expect(200);
      return body;
    },

    async homeRow(rowId, params, phone) {
      const { rows } = await home.read('/home', params, phone);
      return rows.find(row => row.id === rowId).items;
    },
  };

  before(async () => {
    home.server = await startTestServer();
    home.db = home.server.db;
    home.owner = home.server.owner;
    home.child = await home.server.addViewer({ name: 'Child', ageLimit: 7 });
  });
  beforeEach(() => clearLibrary(home.db));
  after(() => home.server.stop());
  return home;
}
