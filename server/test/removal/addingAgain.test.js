import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import pick from 'lodash/pick';
import { MediaFolder, mediaWith } from '../scanner/support/mediaFolder';
import { busyHousehold, WAYS_BACK } from './support';

const KITTENS = 'All/Kids/Kittens (2002).mp4';
const SHARKS = 'All/Late/Sharks (2003).mp4';
const EPISODES = ['All/Tides/Tides S01E01.mp4', 'All/Tides/Tides S01E02.mp4'];

const home = busyHousehold();

for (const [way, bringBack] of Object.entries(WAYS_BACK)) {
  describe(`a source that is added again ${way}`, () => {
    async function added(type, media) {
      const source = await home.add(type, media);
      return { source, media, addAgain: () => bringBack(home, source, media) };
    }

    const addFilms = async () =>
      added('movies', await mediaWith(KITTENS, SHARKS));
    const sharks = () => home.find('movie', 'Sharks');

    it('has each film as it was, with its corrections and its poster', async () => {
      const { addAgain } = await addFilms();
      await home.correct(await sharks(), { year: 1975 });
      await home.choosePoster(await sharks());
      const kept = film => pick(film, 'id', 'addedAt', 'year', 'artworkUrl');
      const before = kept(await sharks());

      await addAgain();

      assert.deepEqual(kept(await sharks()), before);
    });

    it("has a viewer's progress, favorites and history", async () => {
      const { addAgain } = await addFilms();
      const sam = await home.server.addViewer();
      await home.watch(await sharks(), sam);
      await home.like(await sharks(), sam);

      await addAgain();

      const { body } = await sam.get(`/items/${(await sharks()).id}`);
      const history = (await sam.get('/history')).body.items;
      assert.deepEqual(
        [body.progress?.positionSec, body.isFavorite, history.length],
        [1, true, 1],
      );
    });

    it("has a folder's corrections, also for a file that comes later", async () => {
      const { source, media, addAgain } = await addFilms();
      await home.rateFolder(source, '', 'G');
      await home.rateFolder(source, 'All/Late', 'R');

      await addAgain();
      await media.addClip('All/Late/Wolves (2001).mp4');
      await home.rescan();

      const films = await Promise.all(
        (await home.list('movie')).map(home.open),
      );
      assert.deepEqual(
        films.map(film => film.ageRating),
        ['G', 'R', 'R'],
      );
    });

    it('is on the channel that names one of its folders', async () => {
      const { source, addAgain } = await addFilms();
      const channel = await home.addChannel({
        folders: [{ sourceId: source.id, path: 'All/Late' }],
      });

      await addAgain();

      assert.deepEqual(await home.titlesOn(channel), ['Sharks']);
    });

    it('is on the channel that names one of its series', async () => {
      const { addAgain } = await added('tv', await mediaWith(...EPISODES));
      const { id } = await home.find('series', 'Tides');
      const channel = await home.addChannel({ seriesIds: [id] });

      await addAgain();

      assert.deepEqual(await home.titlesOn(channel), [
        'Episode 1',
        'Episode 2',
      ]);
    });

    // A tick does not follow to the folder above. See children.test.js.
    if (way !== 'as part of the folder above') {
      it('is seen by the profile that had it ticked, and by no other', async () => {
        const { source, addAgain } = await addFilms();
        const ticked = await home.server.addViewer({ sourceIds: [source.id] });
        const other = await home.server.addViewer({ sourceIds: [] });

        await addAgain();

        assert.deepEqual(
          [
            await home.seenBy(ticked, 'movie'),
            await home.seenBy(other, 'movie'),
          ],
          [['Kittens', 'Sharks'], []],
        );
      });
    }

    it('has its tracks in their places in a playlist, and the same album and artist', async () => {
      const media = new MediaFolder();
      for (const title of ['Ebb', 'Flow']) {
        const tags = { title, album: 'Tidal', artist: 'Mara' };
        await media.addTrack(`All/Mara/Tidal/${title}.mp3`, tags);
      }
      const { addAgain } = await added('music', media);
      const [ebb, flow] = await home.list('track');
      const { id } = await home.addPlaylist([flow, ebb, flow]);
      const everyId = async () =>
        (await Promise.all(['track', 'album', 'artist'].map(home.list)))
          .flat()
          .map(item => item.id);
      const before = await everyId();

      await addAgain();

      assert.deepEqual(await everyId(), before);
      const { itemIds } = await home.ask(`/playlists/${id}`);
      assert.deepEqual(itemIds, [flow.id, ebb.id, flow.id]);
    });

    it('tells identical files apart', async () => {
      const media = await mediaWith('All/Spring/clip.mp4');
      await media.copy('All/Spring', 'All/Summer');
      const { addAgain } = await added('homevideos', media);
      const seasons = async () => {
        const clips = await Promise.all(
          (await home.list('homevideo')).map(home.open),
        );
        return clips.map(({ id, file }) => id + file.split('/').at(-2)).sort();
      };
      const before = await seasons();

      await addAgain();

      assert.deepEqual(await seasons(), before);
    });

    it('leaves the list of removed sources', async () => {
      const { addAgain } = await added('tv', await mediaWith(...EPISODES));

      await addAgain();

      assert.deepEqual(await home.ask('/removed-sources'), []);
    });
  });
}
