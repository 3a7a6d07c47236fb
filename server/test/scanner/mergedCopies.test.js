import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import { busyHousehold } from '../removal/support';
import { mediaWith } from './support/mediaFolder';

const ORIGINAL = 'rip01.mp4';
const COPY = 'Harbour (2001).mp4';

const home = busyHousehold();

describe('a channel keeps', () => {
  async function channelOfCopy() {
    const media = await mediaWith('Orchard (2002).mp4');
    await home.add('movies', media);
    await media.copy('Orchard (2002).mp4', COPY);
    await home.rescan();
    const { id } = await home.find('movie', 'Harbour');
    return { media, channel: await home.addChannel({ itemIds: [id] }) };
  }

  it('the copy that it names when the original is deleted', async () => {
    const { media, channel } = await channelOfCopy();
    await media.remove('Orchard (2002).mp4');
    await home.rescan();

    assert.deepEqual(await home.titlesOn(channel), ['Harbour']);
  });

  it('the film when the copy that it names is deleted', async () => {
    const { media, channel } = await channelOfCopy();
    await media.remove(COPY);
    await home.rescan();

    assert.deepEqual(await home.titlesOn(channel), ['Orchard']);
  });

  it('a film that is renamed into a version of another', async () => {
    const media = await mediaWith('Orchard (2002).mp4', COPY);
    await home.add('movies', media);
    const { id } = await home.find('movie', 'Orchard');
    const channel = await home.addChannel({ itemIds: [id] });
    await media.move('Orchard (2002).mp4', 'Harbour (2001) - 720p.mp4');
    await home.rescan();

    assert.deepEqual(await home.titlesOn(channel), ['Harbour']);
  });

  it('a series whose episodes join another that was there', async () => {
    const media = await mediaWith(
      'Tides/Tides S01E01.mp4',
      'Tydes/Tydes S01E02.mp4',
    );
    await home.add('tv', media);
    const { id } = await home.find('series', 'Tydes');
    const channel = await home.addChannel({ seriesIds: [id] });
    await media.move('Tydes/Tydes S01E02.mp4', 'Tides/Tides S01E02.mp4');
    await home.rescan();

    assert.deepEqual(await home.titlesOn(channel), ['Episode 1', 'Episode 2']);
  });
});

describe("a phone that still holds a merged copy's id", () => {
  async function mergedCopy() {
    const media = await mediaWith(ORIGINAL);
    await home.add('movies', media);
    await media.copy(ORIGINAL, COPY);
    await home.rescan();
    const copy = await home.find('movie', 'Harbour');
    await media.remove(ORIGINAL);
    await home.rescan();
    return copy;
  }

  it('has its progress and its favorite counted for the film', async () => {
    const copy = await mergedCopy();
    await home.watch(copy);
    await home.like(copy);

    const { progress, isFavorite } = await home.find('movie', 'Harbour');
    assert.deepEqual([progress?.positionSec, isFavorite], [1, true]);
  });

  it('can take the film out of its favorites', async () => {
    const copy = await mergedCopy();
    await home.like(copy);
    await home.owner.delete(`/favorites/${copy.id}`);

    assert.equal((await home.find('movie', 'Harbour')).isFavorite, false);
  });

  it('gets the film in a playlist that it makes', async () => {
    const { itemIds } = await home.addPlaylist([await mergedCopy()]);

    assert.deepEqual(itemIds, [(await home.find('movie', 'Harbour')).id]);
  });

  it('gets the film in a playlist that it saves', async () => {
    const copy = await mergedCopy();
    const playlist = await home.addPlaylist([]);
    const { body } = await home.owner
      .put(`/playlists/${playlist.id}`, { name: 'Late', itemIds: [copy.id] })
      .expect(200);

    const { id } = await home.find('movie', 'Harbour');
    const stored = await home.ask(`/playlists/${playlist.id}`);
    assert.deepEqual([body.itemIds, stored.itemIds], [[id], [id]]);
  });

  it('is told which playlists have the film already', async () => {
    const copy = await mergedCopy();
    await home.addPlaylist([await home.find('movie', 'Harbour')]);

    const { items } = await home.ask(`/playlists?itemId=${copy.id}`);
    assert.equal(items[0].hasItem, true);
  });

  it("gets the film in a channel's preview", async () => {
    const rules = { itemIds: [(await mergedCopy()).id] };
    const { body } = await home.owner.post('/channels/preview', { rules });

    assert.equal(body.itemCount, 1);
  });

  it('gets the film in a channel that it makes', async () => {
    const copy = await mergedCopy();
    const { rules } = await home.addChannel({ itemIds: [copy.id] });

    assert.deepEqual(rules.itemIds, [(await home.find('movie', 'Harbour')).id]);
  });

  it('gets the film once in a channel that it saves', async () => {
    const copy = await mergedCopy();
    const { id } = await home.find('movie', 'Harbour');
    const channel = await home.addChannel({ itemIds: [id] });
    const { body } = await home.owner
      .patch(`/channels/${channel.id}`, { rules: { itemIds: [id, copy.id] } })
      .expect(200);

    assert.deepEqual(body.rules.itemIds, [id]);
  });

  it("is told when the film is rated past a child's limit", async () => {
    const copy = await mergedCopy();
    const child = await home.server.addViewer({
      ageLimit: 7,
      allowUnrated: true,
    });
    await home.correct(await home.find('movie', 'Harbour'), { ageRating: 'R' });

    const { body } = await child
      .post('/downloads/review', { itemIds: [copy.id] })
      .expect(200);
    assert.deepEqual(body.forbiddenIds, [copy.id]);
  });
});
