import path from 'node:path';
import { addSource } from '../../support/library';
import { scratchFolder } from '../../support/scratch';
import { startTestServer } from '../../support/testServer';
import { waitFor } from '../../support/waitFor';

/** A server of the Studio edition, and what its owner does with it. */
export async function openStudio(settings) {
  const server = await startTestServer(settings);
  const { owner } = server;
  const bodyOf = async route => (await owner.get(route).expect(200)).body;
  const detailsOf = clip => bodyOf(`/clips/${clip.id}`);
  await owner.patch('/server', { edition: 'studio' }).expect(200);

  async function clipsOf(source) {
    const { items } = await bodyOf('/clips?limit=200');
    const clips = await Promise.all(
      items.map(({ id }) => bodyOf(`/items/${id}`)),
    );
    return clips
      .filter(clip => clip.sourceId === source.id)
      .sort((a, b) => a.title.localeCompare(b.title));
  }

  const untilSettled = clip =>
    waitFor(async () => {
      const details = await detailsOf(clip);
      return !['waiting', 'developing'].includes(details.state) && details;
    });

  /** Without asking, a clip would wait until nothing had played for a while. */
  async function develop(clip) {
    await owner.post(`/clips/${clip.id}/proxy`).expect(204);
    return untilSettled(clip);
  }

  return {
    server,
    owner,
    clipsOf,
    detailsOf,
    untilSettled,
    develop,

    /** Adds a folder that `fill(at)` has filled, and gives its clips in full, by title. */
    async copyCard(fill) {
      const root = scratchFolder();
      await fill(name => path.join(root, name));
      return clipsOf(await addSource(owner, 'studio', root));
    },

    /** The address that a phone would play. */
    async play(clip) {
      await develop(clip);
      const { body } = await owner.post(`/playback/${clip.id}`, {}).expect(200);
      return `${server.url}/${body.url}`;
    },

    pictureAt: url => bodyOf(`/${url}`),
  };
}
