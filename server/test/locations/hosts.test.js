import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { after, before, describe, it } from 'node:test';
import range from 'lodash/range';
import sql from 'sql-template-tag';
import { LocationsService } from '../../src/locations/locations.service';
import { mediaWith } from '../scanner/support/mediaFolder';
import { inspect, makeMedia } from '../support/media';
import { waitFor } from '../support/waitFor';
import { HOSTS, NEEDS_RCLONE, SECRET, USER } from './support/rclone';
import { shareStudio } from './support/studio';

const PHOTO_COUNT = 1100;
const ODD_FOLDER = 'Café + 100% films';
const ODD_FILES = [
  '100% Wool (2004).mp4',
  'A%20B (2005).mp4',
  'Amélie à la Plage (2001)/Amélie à la Plage (2001).mp4',
  'One + One (2002).mkv',
  "Tom & Ann's #1 (2003).avi",
];

const home = shareStudio();
let madeMediaFolder;

async function makeMediaFolder() {
  const media = await mediaWith(
    ...ODD_FILES.map(file => `${ODD_FOLDER}/${file}`),
    'One/Harbour (2001).mp4',
    'TV/Tides/Season 1/Tides S01E02.mp4',
  );
  await media.write(
    'One/Harbour (2001).en.srt',
    '1\n00:00:00,500 --> 00:00:01,000\nAhoy\n',
  );
  await media.addTrack('Music/a.mp3', { title: 'Low Tide', album: 'Shore' });
  const photo = await fs.readFile(
    await makeMedia(
      media.pathOf('a.jpg'),
      '-f lavfi -i color=red:s=32x24 -frames:v 1',
    ),
  );
  for (const number of range(PHOTO_COUNT)) {
    await media.write(`Photos/Été + 5% ${number}.jpg`, photo);
  }
  return media;
}

const originalOf = ({ id }) =>
  fetch(new URL(`/stream/${id}?quality=original`, home.server.url), {
    headers: home.owner.headers,
  });

const bytesOf = async response => Buffer.from(await response.arrayBuffer());

for (const [kind, serve] of Object.entries(HOSTS)) {
  describe(`a source on ${kind}`, NEEDS_RCLONE, () => {
    let media;
    let host;
    const connect = (type, folder) => home.connect(type, host.sourceAt(folder));

    before(async () => {
      media = await (madeMediaFolder ??= makeMediaFolder());
      host = await serve(media.root);
    });
    after(() => host?.stop());

    it('lists every one of over 1,000 files in a folder', async () => {
      const { counts, problemCount } = await connect('photos', 'Photos');
      assert.deepEqual([counts.photo, problemCount], [PHOTO_COUNT, 0]);
    });

    it('plays files named with spaces, plus signs, percent signs and accents', async () => {
      await connect('movies', ODD_FOLDER);

      const movies = await Promise.all(
        (await home.list('movie')).map(home.open),
      );
      assert.deepEqual(movies.map(({ file }) => file).sort(), ODD_FILES);
      for (const movie of movies) {
        const stored = await fs.readFile(
          media.pathOf(`${ODD_FOLDER}/${movie.file}`),
        );
        assert.ok(
          stored.equals(await bytesOf(await originalOf(movie))),
          movie.file,
        );
      }
    });

    it('gathers episodes into their series', async () => {
      await connect('tv', 'TV');
      const { children } = await home.find('series', 'Tides');
      assert.equal(children[0].episode, 2);
    });

    it("reads a track's tags", async () => {
      await connect('music', 'Music');
      assert.equal((await home.find('track', 'Low Tide')).album, 'Shore');
    });

    it('shows a frame of a home video', async () => {
      await connect('homevideos', 'One');
      const [{ artworkUrl }] = await home.list('homevideo');
      await home.owner
        .get(artworkUrl)
        .expect(200)
        .expect('Content-Type', /^image/);
    });

    it('shows the subtitles beside a film', async () => {
      await connect('movies', 'One');
      const { subtitleTracks } = await home.play(
        await home.find('movie', 'Harbour'),
      );
      await home.owner.get(subtitleTracks[0].url).expect(200, /Ahoy/);
    });

    it('does the slow steps once a film has been played', async () => {
      await connect('movies', 'One');
      const pending = async () =>
        (await home.server.db.one(sql`select pending from files`)).pending;
      assert.ok((await pending()).includes('previews'));

      await home.play(await home.find('movie', 'Harbour'));
      await waitFor(async () => (await pending()).length === 0);
    });

    it('keeps its login out of answers and the database', async () => {
      await connect('movies', 'One');
      const everything = JSON.stringify([
        await home.ask('/sources'),
        await home.server.db.many(sql`select * from sources`),
      ]);
      assert.ok(!everything.includes(SECRET) && !everything.includes(USER));
    });

    it('gives ffmpeg an address with no login in it', async () => {
      const { id } = await connect('movies', 'One');
      const location = await home.server.app.get(LocationsService).of(id);
      const input = await location.ffmpegInput('Harbour (2001).mp4');

      assert.match(
        input,
        /^http:\/\/127\.0\.0\.1:\d+\/[\da-f-]+\/media\?path=[\w-]+&inPieces$/,
      );
      assert.equal(
        (await inspect(input, ['-reconnect', '1'])).streams.length,
        2,
      );
    });

    it('goes offline in an outage, and comes back with nothing lost', async t => {
      const source = await connect('movies', 'One');
      const movie = await home.find('movie', 'Harbour');
      await home.favorite(movie);
      t.after(host.mend);

      host.cut();
      await home.rescan();
      assert.equal((await home.source(source)).state, 'offline');
      assert.deepEqual(await home.titles('movie'), ['Harbour']);
      await home.owner
        .post(`/playback/${movie.id}`, {})
        .expect(503, /is offline/);

      host.mend();
      await home.rescan();
      assert.equal((await home.source(source)).state, 'online');
      assert.equal((await home.open(movie)).isFavorite, true);
    });

    it('keeps its history at a new address with a new login', async t => {
      const source = await connect('movies', 'One');
      const movie = await home.find('movie', 'Harbour');
      await home.favorite(movie);
      const newHost = await serve(media.root, 'another-secret');
      t.after(newHost.stop);
      t.after(host.mend);
      host.cut();

      await home.owner
        .patch(`/sources/${source.id}`, newHost.sourceAt('One'))
        .expect(200);
      await home.rescan();
      assert.equal((await home.open(movie)).isFavorite, true);
      assert.equal((await originalOf(movie)).status, 200);
    });

    it('takes over the history of the folder that was copied to it', async () => {
      const source = await home.connect('movies', {
        path: media.pathOf('One'),
      });
      const movie = await home.find('movie', 'Harbour');
      await home.favorite(movie);

      await home.owner
        .patch(`/sources/${source.id}`, host.sourceAt('One'))
        .expect(200);
      await home.rescan();
      assert.equal((await home.find('movie', 'Harbour')).isFavorite, true);
    });
  });
}
