import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { describe, it } from 'node:test';
import pick from 'lodash/pick';
import { ImportRunnerService } from '../../src/imports/importRunner.service';
import { JobsService } from '../../src/jobs/jobs.service';
import { mediaWith } from '../scanner/support/mediaFolder';
import { waitFor } from '../support/waitFor';
import {
  readFolder,
  runImport,
  untilSettled,
  whileHeldAtHistory,
} from './support/importing';
import {
  ADA,
  BEN,
  HARBOUR,
  HARBOUR_FILE,
  movingHousehold,
} from './support/movingHousehold';
import { writePlex } from './support/writePlex';

const DAY_MS = 24 * 3600_000;

const LIBRARY = {
  accounts: [ADA, BEN],
  items: [
    HARBOUR,
    { ...HARBOUR, key: 'gone', title: 'Gone', paths: ['/data/Gone.mkv'] },
  ],
  viewings: [
    {
      accountId: ADA.id,
      itemKey: HARBOUR.key,
      isWatched: true,
      playedAt: Date.UTC(2019, 0),
    },
  ],
};

const home = movingHousehold();

async function preview() {
  await home.addVideos('movies', HARBOUR_FILE);
  return readFolder(home.owner, writePlex(home.plexFolder, LIBRARY));
}

const profilesNamed = async name =>
  (await home.ask('/profiles')).filter(profile => profile.name === name);

const filesIn = folder =>
  fs
    .readdirSync(folder, { recursive: true })
    .map(name => [name, fs.statSync(path.join(folder, name)).mtimeMs]);

describe('a preview', () => {
  it('counts what matched, and what each account has', async () => {
    const found = await preview();

    assert.deepEqual(
      pick(found, 'product', 'state', 'matchedCount', 'unmatchedCount'),
      {
        product: 'plex',
        state: 'ready',
        matchedCount: 1,
        unmatchedCount: 1,
      },
    );
    assert.deepEqual(
      found.accounts.map(account =>
        pick(account, 'id', 'name', 'watchedCount'),
      ),
      [
        { ...ADA, watchedCount: 1 },
        { ...BEN, watchedCount: 0 },
      ],
    );
  });

  it('lists what did not match', async () => {
    const { id } = await preview();

    assert.deepEqual(await home.ask(`/imports/${id}/unmatched`), {
      items: [
        {
          kind: 'movie',
          title: 'Gone',
          path: '/data/Gone.mkv',
          reason: 'noFile',
        },
      ],
      total: 1,
      nextCursor: null,
    });
  });

  it('changes nothing in the library', async () => {
    await preview();

    assert.deepEqual(await home.ask('/missing-details'), {
      movieCount: 1,
      seriesCount: 0,
    });
  });

  it('waits for a scan that is under way', async () => {
    const { root } = await mediaWith(HARBOUR_FILE);
    writePlex(home.plexFolder, LIBRARY);
    const { id } = await readFolder(home.owner, home.plexFolder);
    await home.owner.post('/sources', { type: 'movies', path: root });

    assert.equal((await runImport(home.owner, { id })).matchedCount, 1);
  });

  it('of the same folder again is the same import', async () => {
    const { id } = await preview();

    assert.equal((await readFolder(home.owner, home.plexFolder)).id, id);
  });
});

describe('a run', () => {
  it("writes nothing in the other server's folder", async () => {
    await home.addVideos('movies', HARBOUR_FILE);
    const before = filesIn(writePlex(home.plexFolder, LIBRARY));
    await runImport(home.owner, await readFolder(home.owner, home.plexFolder));

    assert.deepEqual(filesIn(home.plexFolder), before);
  });

  it("leaves no copy of the other server's database behind", async () => {
    await runImport(home.owner, await preview());

    assert.deepEqual(
      filesIn(path.join(home.server.settings.dataDir, 'importing')),
      [],
    );
  });

  it('makes a new profile for an account, with its age limit', async () => {
    const newProfiles = { [BEN.id]: { name: 'Little Ben', ageLimit: 7 } };
    const { accounts } = await runImport(home.owner, await preview(), {
      newProfiles,
    });

    const [made] = await profilesNamed('Little Ben');
    assert.deepEqual([made.ageLimit, accounts[1].profileId], [7, made.id]);
  });

  it('that is asked for twice makes its new profile once', async () => {
    const { id } = await preview();
    const choices = { newProfiles: { [BEN.id]: { name: 'Twice' } } };
    const tap = () => home.owner.post(`/imports/${id}/run`, choices);
    await Promise.all([tap(), tap()]);

    assert.equal((await profilesNamed('Twice')).length, 1);
  });

  it('makes no profile if one of them is refused', async () => {
    const { id } = await preview();
    const newProfiles = {
      [ADA.id]: { name: 'Half', isOwner: true, pin: '1234' },
      [BEN.id]: { name: 'Half', isOwner: true },
    };
    await home.owner.post(`/imports/${id}/run`, { newProfiles }).expect(400);

    assert.deepEqual(await profilesNamed('Half'), []);
  });

  it('carries on when a profile is deleted meanwhile', async () => {
    const { id } = await preview();
    const { profile } = await home.server.addViewer({ name: 'Guest' });
    await whileHeldAtHistory(
      home.server,
      { id },
      { [ADA.id]: profile.id },
      () => home.owner.delete(`/profiles/${profile.id}`).expect(204),
    );

    assert.equal((await untilSettled(home.owner, { id })).state, 'done');
  });

  it('is refused for an account that the other server does not have', async () => {
    const { id } = await preview();

    await home.owner
      .post(`/imports/${id}/run`, { profiles: { 9: home.owner.profile.id } })
      .expect(400, /no account/);
  });

  it('that is taken back at once leaves nothing', async () => {
    const { id } = await preview();
    const before = await home.filmToCompare();
    await home.owner.post(`/imports/${id}/run`, {
      profiles: { [ADA.id]: home.owner.profile.id },
    });
    await home.takeBack({ id });

    assert.deepEqual(await home.filmToCompare(), before);
    assert.deepEqual(await home.ask('/imports'), []);
  });

  it('fails with the cause once the folder is gone, and keeps what it brought', async () => {
    const done = await runImport(home.owner, await preview());
    fs.rmSync(home.plexFolder, { recursive: true });
    await home.owner.post(`/imports/${done.id}/run`).expect(200);

    const { state, problem } = await untilSettled(home.owner, done);
    assert.equal(state, 'failed');
    assert.match(problem, /no longer there/);
    assert.equal((await home.only('movie')).description, HARBOUR.description);
  });
});

describe('a day later', () => {
  async function runAndThenWatchThere(choices) {
    await home.addVideos('movies', HARBOUR_FILE);
    const done = await home.bring({ items: [HARBOUR] }, choices);
    writePlex(home.plexFolder, LIBRARY);
    home.server.clock.advance(DAY_MS);
    return done;
  }

  it('an import that repeats daily has brought what is new', async () => {
    const { id, doneAt } = await runAndThenWatchThere({ repeatsDaily: true });
    await home.server.app.get(JobsService).keepTime();
    await waitFor(
      async () => (await home.ask(`/imports/${id}`)).doneAt > doneAt,
    );

    assert.equal((await home.only('movie')).isWatched, true);
  });

  it('any other has not run again', async () => {
    const { id, startedAt } = await runAndThenWatchThere();
    await home.server.app.get(ImportRunnerService).repeatDue();

    assert.equal((await home.ask(`/imports/${id}`)).startedAt, startedAt);
  });
});
