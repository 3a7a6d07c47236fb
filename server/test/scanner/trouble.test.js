import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { describe, it } from 'node:test';
import { untilEnriched } from '../support/library';
import { startDiskTrouble } from './support/diskTrouble';
import { shareHousehold, mediaWith } from './support/mediaFolder';

const MOVIES = [
  'a/Alder (2001).mp4',
  'b/Birch (2002).mp4',
  'c/Cedar (2003).mp4',
];
const TITLES = ['Alder', 'Birch', 'Cedar'];

describe('a disk in trouble', () => {
  const disk = startDiskTrouble();
  const home = shareHousehold();

  const identities = async () =>
    (await home.list('movie')).map(({ id, addedAt }) => ({ id, addedAt }));

  const pathsWithProblems = async source =>
    (await home.problems(source)).map(problem => problem.path);

  const absences = {
    'is absent': () => {},
    'is an empty mount point': media => fs.mkdir(media.root),
    'holds only junk files': media => media.write('.DS_Store', ''),
    'holds only a note': media => media.write('NOT_MOUNTED.txt', ''),
    'holds only empty folders': media =>
      fs.mkdir(media.pathOf('a/Extras'), { recursive: true }),
    "holds only another program's poster": media =>
      media.write('a/poster.jpg', 'A picture'),
  };
  for (const [how, leaveBehind] of Object.entries(absences)) {
    it(`is offline and loses nothing while its folder ${how}`, async () => {
      const media = await mediaWith(...MOVIES);
      const source = await home.add('movies', media);
      const before = await identities();

      await media.move('', '../Unplugged');
      await leaveBehind(media);
      await home.rescan();
      assert.equal((await home.source(source)).state, 'offline');
      assert.deepEqual(await identities(), before);

      await fs.rm(media.root, { recursive: true, force: true });
      await media.move('../Unplugged', '');
      await home.rescan();
      const { state, problem } = await home.source(source);
      assert.deepEqual([state, problem], ['online', null]);
      assert.deepEqual(await identities(), before);
    });

    it(`tells a player that it is offline while its folder ${how}`, async () => {
      const media = await mediaWith(...MOVIES);
      await home.add('movies', media);
      const [{ id }] = await home.list('movie');

      await media.move('', '../Unplugged');
      await leaveBehind(media);

      await home.owner.post(`/playback/${id}`, {}).expect(503, /is offline/);
    });
  }

  it('does not take a new, empty folder for offline', async () => {
    const source = await home.add('movies', await mediaWith());

    assert.equal((await home.source(source)).state, 'online');
  });

  it('names a folder that it may not read, and keeps its items', async () => {
    const media = await mediaWith(...MOVIES);
    const source = await home.add('movies', media);

    disk.set({ [media.pathOf('b')]: 'deny' });
    await home.rescan();

    assert.deepEqual(await home.titles('movie'), TITLES);
    assert.deepEqual(await home.problems(source), [
      { path: 'b', reason: 'The server has no permission to read it.' },
    ]);
  });

  it('lists a file once it is allowed to read it', async () => {
    const media = await mediaWith(...MOVIES);
    disk.set({ [media.pathOf(MOVIES[1])]: 'deny' });
    const source = await home.add('movies', media);
    assert.deepEqual(await pathsWithProblems(source), [MOVIES[1]]);

    disk.set({});
    await home.rescan();

    assert.deepEqual(await home.titles('movie'), TITLES);
    assert.deepEqual(await home.problems(source), []);
  });

  it('reads an NFO file once it is allowed to', async () => {
    const media = await mediaWith(MOVIES[0]);
    await media.write('a/movie.nfo', '<movie><title>Ash</title></movie>');
    disk.set({ [media.pathOf('a/movie.nfo')]: 'deny' });
    await home.add('movies', media);

    disk.set({});
    await home.rescan();
    assert.deepEqual(await home.titles('movie'), ['Ash']);
  });

  it('reports a corrupt file and carries on', async () => {
    const media = await mediaWith(...MOVIES);
    await media.write(MOVIES[1], 'This is not a video.');
    const source = await home.add('movies', media);

    assert.deepEqual(await home.titles('movie'), ['Alder', 'Cedar']);
    assert.deepEqual(await pathsWithProblems(source), [MOVIES[1]]);
  });

  it('reports a file that crashes its reader and carries on', async () => {
    const media = await mediaWith(...MOVIES);
    disk.set({ [media.pathOf(MOVIES[1])]: 'crash' });
    const source = await home.add('movies', media);

    assert.deepEqual(await home.titles('movie'), ['Alder', 'Cedar']);
    assert.deepEqual(await pathsWithProblems(source), [MOVIES[1]]);
  });

  it('lists each file once where a link leads round in a circle', async () => {
    const media = await mediaWith(...MOVIES);
    await fs.symlink(media.root, media.pathOf('a/again'), 'junction');
    const source = await home.add('movies', media);

    assert.equal((await home.source(source)).scan.filesFound, 3);
  });

  it('reports a link out of the source, and does not follow it', async () => {
    const media = await mediaWith(...MOVIES);
    const outside = await mediaWith('Private (2004).mp4');
    await fs.symlink(outside.root, media.pathOf('more'), 'junction');
    const source = await home.add('movies', media);

    assert.deepEqual(await home.titles('movie'), TITLES);
    assert.deepEqual(await pathsWithProblems(source), ['more']);
  });

  it('opens no file when nothing has changed', async () => {
    const media = await mediaWith(...MOVIES, 'a b.mp4', 'a-😀.mp4', 'a-ｚ.mp4');
    await media.write('Corrupt (2004).mp4', 'This is not a video.');
    await home.add('movies', media);
    await untilEnriched(home.owner);
    assert.notDeepEqual(disk.takeOpened(), []);

    await home.rescan();
    await untilEnriched(home.owner);

    assert.deepEqual(disk.takeOpened(), []);
  });
});
