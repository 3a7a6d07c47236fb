import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { before, describe, it } from 'node:test';
import range from 'lodash/range';
import sql from 'sql-template-tag';
import { EditsService } from '../../src/edits/edits.service';
import { IndexRepository } from '../../src/scanner/indexing/index.repository';
import { IndexerService } from '../../src/scanner/indexing/indexer.service';
import { nfo } from '../locations/support/onlineOnly';
import { busyHousehold, moveMedia } from '../removal/support';
import { mediaWith } from '../scanner/support/mediaFolder';
import { seedItems } from '../support/seedItems';
import { waitFor } from '../support/waitFor';

const SHARKS = 'Late/Sharks (2003).mp4';

const home = busyHousehold();

describe('a child sees nothing with too lax a rating', () => {
  let child;
  before(async () => {
    child = await home.server.addViewer({ ageLimit: 7, allowUnrated: true });
  });

  /** Gives a set that fills with what the child sees straight after each batch. */
  function seenAfterBatches(t, kind) {
    const seen = new Set();
    const indexer = home.server.app.get(IndexerService);
    const index = indexer.index.bind(indexer);
    t.mock.method(indexer, 'index', async (...batch) => {
      await index(...batch);
      (await home.seenBy(child, kind)).forEach(title => seen.add(title));
    });
    return seen;
  }

  const isLockAwaited = () =>
    home.server.db.one(sql`
      select from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`);

  it('while an episode arrives in a season that is stricter than its series', async t => {
    const media = await mediaWith(
      'Quay/Season 1/S01E01 Calm.mp4',
      'Quay/Season 2/S02E01 Swell.mp4',
    );
    const source = await home.add('tv', media);
    await home.correct(await home.find('series', 'Quay'), { ageRating: 'G' });
    await home.rateFolder(source, 'Quay/Season 2', 'R');

    const seen = seenAfterBatches(t, 'episode');
    await media.addClip('Quay/Season 2/S02E02 Gale.mp4');
    await home.rescan();
    assert.deepEqual([...seen], ['Calm']);
  });

  it('where a removed source returns with a new episode in such a season', async () => {
    const media = await mediaWith(
      'Quay/Season 1/S01E01 Calm.mp4',
      'Quay/Season 2/S02E01 Swell.mp4',
    );
    const source = await home.add('tv', media);
    await home.correct(await home.find('series', 'Quay'), { ageRating: 'G' });
    await home.rateFolder(source, 'Quay/Season 2', 'R');

    await home.remove(source);
    await moveMedia(media);
    await media.addClip('Quay/Season 2/S02E02 Gale.mp4');
    await home.add('tv', media);
    assert.deepEqual(await home.seenBy(child, 'episode'), ['Calm']);
  });

  it("where an episode returns after its series' NFO file has moved on", async () => {
    const media = await mediaWith('Quay/S01E01.mp4', 'Quay/S02E01.mp4');
    await media.write('Quay/tvshow.nfo', nfo('tvshow', '<mpaa>TV-MA</mpaa>'));
    await home.remove(await home.add('tv', media));

    const other = await mediaWith();
    await fs.mkdir(other.pathOf('Quay'));
    for (const file of ['Quay/S01E01.mp4', 'Quay/tvshow.nfo']) {
      await fs.rename(media.pathOf(file), other.pathOf(file));
    }
    await home.add('tv', other);
    await home.add('tv', media);
    assert.deepEqual(await home.seenBy(child, 'episode'), []);
  });

  it('where an episode that the owner rated returns into a laxer season', async () => {
    const gale = 'Quay/Season 2/S02E02 Gale.mp4';
    const media = await mediaWith('Quay/Season 2/S02E01 Swell.mp4');
    const source = await home.add('tv', media);
    await home.correct(await home.find('series', 'Quay'), { ageRating: 'G' });
    await home.rateFolder(source, 'Quay/Season 2', 'TV-Y7');
    const other = await mediaWith(gale);
    const removed = await home.add('tv', other);
    await home.correct(await home.find('episode', 'Gale'), { ageRating: 'R' });

    await home.remove(removed);
    await fs.rename(other.pathOf(gale), media.pathOf(gale));
    await home.rescan();
    assert.deepEqual(await home.seenBy(child, 'episode'), ['Swell']);
  });

  it("where one of a rated series' two folders is given another rating", async () => {
    const media = await mediaWith('Old/Quay/S01E01.mp4');
    const source = await home.add('tv', media);
    await media.addClip('New/Quay/S02E01.mp4');
    await home.rescan();
    await home.correct(await home.find('series', 'Quay'), { ageRating: 'R' });

    await home.rateFolder(source, 'New', 'PG-13');
    assert.deepEqual(await home.seenBy(child, 'episode'), []);
  });

  it('where a film returns with a copy and without its NFO file', async () => {
    const media = await mediaWith('Late/Sharks.mp4');
    await media.write('Late/Sharks.nfo', nfo('movie', '<mpaa>R</mpaa>'));
    await home.remove(await home.add('movies', media));

    await moveMedia(media);
    await media.remove('Late/Sharks.nfo');
    await media.copy('Late', 'Spare');
    await home.add('movies', media);
    assert.deepEqual(await home.seenBy(child, 'movie'), []);
  });

  it('where a trailer stays behind and an unrated copy replaces its film', async () => {
    const media = await mediaWith(
      'Sharks (2003)/Sharks (2003).mp4',
      'Sharks (2003)/Trailers/Teaser.mp4',
    );
    await media.write(
      'Sharks (2003)/movie.nfo',
      nfo('movie', '<mpaa>R</mpaa>'),
    );
    await home.add('movies', media);
    const [trailer] = (await home.find('movie', 'Sharks')).extras;
    await home.add('movies', await mediaWith('Sharks (2003).mp4'));

    await media.remove('Sharks (2003)/Sharks (2003).mp4');
    await home.rescan();
    assert.equal((await home.open(trailer)).ageRating, 'R');
  });

  it('while a copy of a film that the owner rated arrives', async t => {
    const media = await mediaWith('Kittens (2002).mp4', 'Late/Sharks.mp4');
    await home.rateFolder(await home.add('movies', media), 'Late', 'R');

    const seen = seenAfterBatches(t, 'movie');
    await media.copy('Late', 'Spare');
    await home.rescan();
    assert.deepEqual([...seen], ['Kittens']);
  });

  it('where a folder is rated while a batch of its files is being written', async t => {
    const media = await mediaWith(SHARKS);
    const source = await home.add('movies', media);
    const repository = home.server.app.get(IndexRepository);
    const writeBatch = repository.writeBatch.bind(repository);
    let rating;
    const rateBeforeCommit = (sourceId, work) =>
      writeBatch(sourceId, async (...tools) => {
        await work(...tools);
        let isRated = false;
        rating = home
          .rateFolder(source, 'Late', 'R')
          .then(() => (isRated = true));
        await waitFor(() => isRated || isLockAwaited());
      });
    t.mock.method(repository, 'writeBatch', rateBeforeCommit, { times: 1 });

    await media.addClip('Late/Wolves (2001).mp4');
    await home.rescan();
    await rating;
    assert.deepEqual(await home.seenBy(child, 'movie'), []);
  });
});

describe("a large folder's correction", () => {
  async function largeFolder() {
    const films = range(1200).map(n => ({ title: `Film ${n}`, minAge: 17 }));
    const [{ sourceId }] = await seedItems(home.server.db, films);
    const edits = home.server.app.get(EditsService);
    return () => edits.editFolder(sourceId, { folder: '', ageRating: 'G' });
  }

  const stored = () =>
    home.server.db.one(sql`
      select array_agg(distinct min_age) as ages,
        (select count(*) from folder_edits) as folder_count
      from items`);

  it('reaches every item', async () => {
    const rate = await largeFolder();
    assert.deepEqual(await rate(), { itemCount: 1200 });
    assert.deepEqual(await stored(), { ages: [0], folderCount: 1 });
  });

  it('changes nothing where it fails near its end', async t => {
    const { db } = home.server;
    const rate = await largeFolder();
    await db.run(sql`
      alter table items add constraint fails check (title <> 'Film 1199' or min_age > 0)`);
    t.after(() => db.run(sql`alter table items drop constraint fails`));

    await assert.rejects(rate());
    assert.deepEqual(await stored(), { ages: [17], folderCount: 0 });
  });
});
