import { beforeEach } from 'node:test';
import { shareHousehold } from '../../scanner/support/mediaFolder';
import { untilIndexed } from '../../support/library';

/** A shared household whose server is on the Studio edition as each test starts. */
export function shareStudio(settings) {
  const home = shareHousehold(settings);
  beforeEach(() => home.setEdition('studio'));
  return Object.assign(home, {
    setEdition: edition => home.owner.patch('/server', { edition }).expect(200),

    /** Resolves to the source once it is indexed. */
    async connect(type, place) {
      const { body } = await home.owner
        .post('/sources', { type, ...place })
        .expect(201);
      await untilIndexed(home.owner);
      return home.source(body);
    },

    play: async ({ id }, request = {}) =>
      (await home.owner.post(`/playback/${id}`, request).expect(200)).body,
    favorite: ({ id }) => home.owner.put(`/favorites/${id}`),
  });
}
