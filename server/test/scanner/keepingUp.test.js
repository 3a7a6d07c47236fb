import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { describe, it } from 'node:test';
import { WatcherService } from '../../src/scanner/watching/watcher.service';
import { writeFile } from '../support/media';
import { waitFor } from '../support/waitFor';
import { clipBytes, shareHousehold, mediaWith } from './support/mediaFolder';

const ORCHARD = 'Orchard (2002)/Orchard (2002).mp4';

const untilListed = (home, title) =>
  waitFor(async () => (await home.titles('movie')).includes(title));

describe('a watched folder', () => {
  const home = shareHousehold({ enriches: false });

  it('shows each new file with no scan asked for', async () => {
    const media = await mediaWith(ORCHARD);
    await home.add('movies', media);

    for (const title of ['Alder', 'Birch']) {
      await media.addClip(`${title} (2001)/${title} (2001).mp4`);
      await untilListed(home, title);
    }

    assert.deepEqual(await home.titles('movie'), ['Alder', 'Birch', 'Orchard']);
  });

  it('goes on watching inside a folder that was moved in whole', async () => {
    const media = await mediaWith(ORCHARD, '../Box/Inner/Alder (2001).mp4');
    await home.add('movies', media);
    await media.addClip('Cedar (2003).mp4');
    await untilListed(home, 'Cedar');
    await media.move('../Box', 'Box');
    await untilListed(home, 'Alder');

    await media.addClip('Box/Inner/Birch (2002).mp4');

    await untilListed(home, 'Birch');
    assert.equal((await home.list('movie')).length, 4);
  });

  it('hears of a film whose title begins with dots', async () => {
    const media = await mediaWith(ORCHARD);
    await home.add('movies', media);
    await media.addClip('Cedar (2003).mp4');
    await untilListed(home, 'Cedar');

    await media.addClip('...And Birch (2002)/movie.mp4');

    await untilListed(home, '...And Birch');
    assert.equal((await home.list('movie')).length, 3);
  });

  it('lists files written a moment ago by the time indexing ends', async () => {
    const media = await mediaWith();
    await writeFile(media.pathOf(ORCHARD), await clipBytes());

    await home.add('movies', media);

    assert.deepEqual(await home.titles('movie'), ['Orchard']);
  });

  it('lists a file that is dated in the future', async () => {
    const media = await mediaWith();
    await media.addClip(ORCHARD, { date: new Date(Date.now() + 86_400_000) });

    await home.add('movies', media);

    const { addedAt } = await home.find('movie', 'Orchard');
    assert.ok(new Date(addedAt) <= new Date());
  });

  for (const extension of ['.mkv', '.mp4', '.avi']) {
    it(`shows a half-copied ${extension} only once it is whole`, async () => {
      const bytes = await clipBytes({ extension });
      const half = bytes.length >> 1;
      const file = `Harbour (2001)${extension}`;
      const media = await mediaWith();
      await media.write(file, bytes.subarray(0, half));
      const source = await home.add('movies', media);
      assert.deepEqual(await home.titles('movie'), []);
      assert.match((await home.problems(source))[0].reason, /incomplete/);

      await fs.appendFile(media.pathOf(file), bytes.subarray(half));

      await untilListed(home, 'Harbour');
      assert.deepEqual(await home.problems(source), []);
    });
  }

  it('holds back a track for as long as it grows', async t => {
    const media = await mediaWith();
    await media.addTrack('Drip.mp3', { title: 'Drip' });
    const grow = () => fs.appendFile(media.pathOf('Drip.mp3'), '\0');
    await grow();
    const copying = setInterval(grow, 50);
    t.after(() => clearInterval(copying));

    await home.add('music', media);

    assert.deepEqual(await home.titles('track'), []);
  });
});

describe('a share that sends no events', () => {
  const home = shareHousehold({ enriches: false, rescanMinutes: 0.01 });

  it('shows a new file after the timed scan', async t => {
    t.mock.method(home.server.app.get(WatcherService), 'watch', () => {});
    const media = await mediaWith(ORCHARD);
    await home.add('movies', media);

    await media.addClip('Harbour (2001).mp4');

    await untilListed(home, 'Harbour');
    assert.deepEqual(await home.titles('movie'), ['Harbour', 'Orchard']);
  });
});
