import fs from 'node:fs/promises';
import path from 'node:path';
import { BLUE, plain } from '../artwork/pictures';
import { shareHousehold } from '../scanner/support/mediaFolder';
import { addSource, listItems, untilIndexed } from '../support/library';
import { scratchFolder } from '../support/scratch';

const newPath = () => path.join(scratchFolder(), 'Elsewhere');

/** A shared household, with the things that its people do with items. */
export function busyHousehold({ enriches = false } = {}) {
  const home = shareHousehold({ enriches });
  const made = async request => (await request.expect(201)).body;
  return Object.assign(home, {
    addAt: (type, folder) => addSource(home.owner, type, folder),
    async remove({ id }) {
      await home.owner.delete(`/sources/${id}`).expect(204);
      await untilIndexed(home.owner);
    },
    watch: ({ id }, phone = home.owner) =>
      phone
        .put('/progress', { itemId: id, positionSec: 1, updatedAt: new Date() })
        .expect(200),
    like: ({ id }, phone = home.owner) => phone.put(`/favorites/${id}`),
    correct: ({ id }, fields) =>
      home.owner.patch(`/items/${id}`, fields).expect(204),
    rateFolder: ({ id }, folder, ageRating) =>
      home.owner.put(`/sources/${id}/edits`, { folder, ageRating }).expect(200),
    choosePoster: async ({ id }) =>
      home.owner
        .put(`/items/${id}/artwork/primary`)
        .type('jpeg')
        .send(await plain(BLUE).jpeg().toBuffer())
        .expect(204),
    addPlaylist: items =>
      made(
        home.owner.post('/playlists', {
          name: 'Evening',
          itemIds: items.map(item => item.id),
        }),
      ),
    addChannel: rules =>
      made(home.owner.post('/channels', { name: 'Ours', rules })),
    /** The titles that a channel's stored rules match. */
    async titlesOn({ id }) {
      const { rules } = await home.ask(`/channels/${id}`);
      const { body } = await home.owner.post('/channels/preview', { rules });
      return [...new Set(body.slots.map(slot => slot.title))].sort();
    },
    seenBy: async (phone, kind) =>
      (await listItems(phone, kind)).map(item => item.title),
  });
}

/** Each removes a source and adds its files again. All of them are in its folder "All". */
export const WAYS_BACK = {
  async 'at the same path'(home, source, media) {
    await home.remove(source);
    return home.addAt(source.type, media.root);
  },
  async 'at a new path'(home, source, media) {
    await home.remove(source);
    await moveMedia(media);
    return home.addAt(source.type, media.root);
  },
  async 'as part of the folder above'(home, source, media) {
    await home.remove(source);
    return home.addAt(source.type, path.dirname(media.root));
  },
  async 'as a folder inside it'(home, source, media) {
    await home.remove(source);
    return home.addAt(source.type, media.pathOf('All'));
  },
  async 'as a copy, long before it is removed'(home, source, media) {
    const copy = newPath();
    await fs.cp(media.root, copy, {
      recursive: true,
      preserveTimestamps: true,
    });
    media.root = copy;
    const added = await home.addAt(source.type, copy);
    home.server.clock.advance(60 * 24 * 3600_000);
    await home.remove(source);
    return added;
  },
};

export async function moveMedia(media) {
  const root = newPath();
  await fs.rename(media.root, root);
  media.root = root;
}
