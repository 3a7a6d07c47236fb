import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { after, before, beforeEach, describe, it } from 'node:test';
import sortBy from 'lodash/sortBy';
import times from 'lodash/times';
import sql from 'sql-template-tag';
import { createRandom } from '../../../../dev/random';
import { DatabaseAwayError } from '../../../src/core/failures';
import { CatalogueService } from '../../../src/imports/catalogue/catalogue.service';
import { findCatalogueFiles } from '../../../src/imports/catalogue/loading/findFiles';
import { loadCatalogue } from '../../../src/imports/catalogue/loading/loadCatalogue';
import { scratchFolder } from '../../support/scratch';
import { startNewServer } from '../../support/testServer';
import { waitFor } from '../../support/waitFor';
import { catalogueTexts, writeCatalogue } from '../support/writeCatalogue';

const ID = 'tt0000011';
const filesOf = (title, options) =>
  writeCatalogue(
    scratchFolder(),
    [{ id: ID, title, score: 7, credits: [{ name: 'Abel Stone' }] }],
    options,
  );

describe('loading a catalogue', () => {
  let server, catalogue, earlier;

  const load = (folder, run) =>
    catalogue.load({ path: folder, report() {}, ...run });

  /** Saves starting the child processes, where they are not the point. */
  const loadHere = folder =>
    loadCatalogue(
      server.db,
      { folder, files: findCatalogueFiles(folder) },
      () => {},
    );

  const loadedTitle = async () => (await catalogue.findByIds([ID]))[0]?.title;

  /** Calls `interrupt(pid)` once a load waits to be put in use. Resolves to its error. */
  function interruptAtTheEnd(run, interrupt) {
    return server.db.transaction(async db => {
      await db.run(sql`lock catalogue_keys in access share mode`);
      const failing = load(filesOf('Later'), run).catch(failure => failure);
      const pid = await waitFor(() =>
        db.value(sql`
          select pid from pg_locks
          where not granted and pg_backend_pid() = any(pg_blocking_pids(pid))`),
      );
      await interrupt(pid);
      return failing;
    });
  }

  before(async () => {
    server = await startNewServer({ enriches: false });
    catalogue = server.app.get(CatalogueService);
  });
  beforeEach(() => {
    earlier = filesOf('Earlier');
    return loadHere(earlier);
  });
  after(() => server.stop());

  it('replaces the earlier catalogue with newer files', async () => {
    await load(filesOf('Later'));

    assert.equal(await loadedTitle(), 'Later');
    assert.deepEqual(await catalogue.search('Earlier', 5), []);
  });

  it('does nothing if the files that are left are loaded', async () => {
    fs.rmSync(path.join(earlier, 'title.principals.tsv.gz'));

    await load(earlier, { report: () => assert.fail('It was loaded again') });

    assert.equal((await catalogue.peopleOf([ID])).get(ID).length, 1);
  });

  it('keeps the catalogue once its folder is deleted', async () => {
    fs.rmSync(earlier, { recursive: true });

    await load(earlier);

    assert.equal(await loadedTitle(), 'Earlier');
  });

  it('has nothing once it is cleared', async () => {
    await catalogue.clear();

    assert.equal(await catalogue.isLoaded(), false);
    assert.equal(await loadedTitle(), undefined);
  });

  it('works from the list of titles alone', async () => {
    await loadHere(filesOf('Later', { only: ['title.basics'] }));

    const [{ title, score }] = await catalogue.search('lat', 5);
    assert.deepEqual([title, score], ['Later', null]);
    assert.deepEqual((await catalogue.peopleOf([ID])).get(ID), []);
  });

  it('says that the list of titles is needed', () =>
    assert.rejects(load(filesOf('Later', { only: ['title.ratings'] })), {
      isImportProblem: true,
      message: /has no title\.basics\.tsv\.gz/,
    }));

  it('names a damaged line, and keeps the earlier catalogue', async () => {
    const folder = filesOf('Later', { only: ['title.basics'] });
    const text = 'nconst\tprimaryName\nnm1\tAl\n\nnonsense\n';
    fs.writeFileSync(path.join(folder, 'name.basics.tsv'), text);

    await assert.rejects(
      loadHere(folder),
      /name\.basics\.tsv" is damaged: line 4 /,
    );

    assert.equal(await loadedTitle(), 'Earlier');
  });

  it("says that PostgreSQL's disk is full, and keeps the earlier catalogue", async t => {
    await server.db.run(sql`
      create function fill_disk() returns trigger language plpgsql
        as 'begin raise disk_full; end';
      create trigger fill_disk before insert on catalogue_files
        execute function fill_disk()`);
    t.after(() => server.db.run(sql`drop function fill_disk cascade`));

    await assert.rejects(loadHere(filesOf('Later')), /disk has no room/);

    assert.equal(await loadedTitle(), 'Earlier');
  });

  it('keeps the earlier catalogue, and no other table, when a load is killed', async () => {
    const stopping = new AbortController();

    await interruptAtTheEnd({ signal: stopping.signal }, () =>
      stopping.abort(),
    );

    assert.equal(await loadedTitle(), 'Earlier');
    const tables = await server.db.many(
      sql`select tablename from pg_tables where tablename like 'next%'`,
    );
    assert.deepEqual(tables, []);
  });

  it('tells a lost database from a fault of the files', async () => {
    const error = await interruptAtTheEnd({}, pid =>
      server.db.run(sql`select pg_terminate_backend(${pid})`),
    );

    assert.ok(error instanceof DatabaseAwayError, error);
  });

  const MANY = times(3000, n => ({
    id: `tt${String(1 + n * 9973).padStart(7, '0')}`,
    title: `Série ${n}`,
    score: 1 + (n % 9),
    credits: [{ name: `Lead ${n}` }, { name: `Second ${n}` }],
    episodes: [{ id: `tt${50_000_000 + n}`, title: `Pilot ${n}` }],
  }));

  it('finds everything, in whatever order the lines of the files are', async () => {
    const folder = scratchFolder();
    const random = createRandom(1);
    for (const [name, text] of Object.entries(catalogueTexts(MANY))) {
      const [header, ...lines] = text.trimEnd().split('\n');
      const shuffled = [header, ...sortBy(lines, random.fraction), ''];
      fs.writeFileSync(path.join(folder, `${name}.tsv`), shuffled.join('\n'));
    }

    await loadHere(folder);

    const some = MANY.filter((_, n) => n % 300 === 7);
    for (const { id, title, score, credits, episodes } of some) {
      const [work] = await catalogue.findByIds([id]);
      const people = (await catalogue.peopleOf([id])).get(id);
      const [episode] = await catalogue.episodesOf([id]);
      assert.deepEqual(
        [work.title, work.score, people.map(each => each.name), episode.title],
        [title, score, credits.map(each => each.name), episodes[0].title],
      );
    }
  });

  it('reports progress that only rises, from 0 to 1', async () => {
    const fractions = [];

    await load(writeCatalogue(scratchFolder(), MANY), {
      report: (step, fraction) => fractions.push(fraction),
    });

    assert.deepEqual(fractions, sortBy(fractions));
    assert.deepEqual([fractions[0], fractions.at(-1)], [0, 1]);
    assert.ok(fractions.length > 7, `${fractions}`);
  });
});
