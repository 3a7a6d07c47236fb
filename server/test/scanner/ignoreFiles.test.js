import assert from 'node:assert/strict';
import { after, describe, it } from 'node:test';
import { startDiskTrouble } from './support/diskTrouble';
import { shareHousehold, mediaWith } from './support/mediaFolder';

const FILMS = ['Tram (1970).mp4', 'Privé/Old/Ferry (1971).mp4'];

describe('ignore files', () => {
  const disk = startDiskTrouble();
  const home = shareHousehold({ enriches: false });
  after(() => disk.stop());

  async function titlesWith(file, content) {
    const media = await mediaWith(...FILMS);
    await media.write(file, content);
    await home.add('movies', media);
    return home.titles('movie');
  }

  const ways = {
    'a .nomedia file': ['Privé/.nomedia', 'Any text'],
    'an empty .ignore file': ['Privé/.ignore', '\n'],
    "a folder's name in .ignore": ['.ignore', 'Old/'],
    'a pattern with an exception': ['.ignore', '*.mp4\n!Tram*'],
    "a path from the ignore file's folder": ['Privé/.plexignore', 'Old/*'],
    'an indented line of .plexignore': ['.plexignore', '# Mine\n  *ferry*'],
    "a deep folder's name in the top .plexignore": ['.plexignore', '*Old/*'],
    'a lone star in .plexignore': ['Privé/.plexignore', '*'],
    'an .ignore file with a byte order mark': ['.ignore', '\ufeffPrivé/\r\n'],
    'a .plexignore file from Notepad': [
      '.plexignore',
      Buffer.from('\ufeff# Mine\r\nPrivé/*\r\n', 'utf16le'),
    ],
  };
  for (const [way, [file, content]] of Object.entries(ways)) {
    it(`leaves a film out for ${way}`, async () => {
      assert.deepEqual(await titlesWith(file, content), ['Tram']);
    });
  }

  it('lists a marked folder that is itself the source', async () => {
    assert.deepEqual(await titlesWith('.nomedia', ''), ['Ferry', 'Tram']);
  });

  it('leaves nothing out for an empty .plexignore file', async () => {
    const titles = await titlesWith('Privé/.plexignore', '');
    assert.deepEqual(titles, ['Ferry', 'Tram']);
  });

  it("matches no folder with a file's pattern in .plexignore", async () => {
    const titles = await titlesWith('.plexignore', '*old*');
    assert.deepEqual(titles, ['Ferry', 'Tram']);
  });

  it("keeps a file's pattern in an inner .plexignore to that folder", async () => {
    const titles = await titlesWith('Privé/.plexignore', '*.mp4');
    assert.deepEqual(titles, ['Ferry', 'Tram']);
  });

  it('takes a listed film away once its folder is marked', async () => {
    const media = await mediaWith(...FILMS);
    await home.add('movies', media);

    await media.write('Privé/.ignore', '');
    await home.rescan();

    assert.deepEqual(await home.titles('movie'), ['Tram']);
  });

  it('keeps a source online when all of it is left out', async () => {
    const media = await mediaWith(...FILMS);
    const source = await home.add('movies', media);

    await media.write('.ignore', '*');
    await home.rescan();

    assert.equal((await home.source(source)).state, 'online');
  });

  it('brings a film back with its progress, favorite and playlist place', async () => {
    const media = await mediaWith(...FILMS);
    await home.add('movies', media);
    const { id } = await home.find('movie', 'Ferry');
    const progress = { itemId: id, positionSec: 1, updatedAt: new Date() };
    await home.owner.put('/progress', progress).expect(200);
    await home.owner.put(`/favorites/${id}`);
    const playlist = { name: 'Boats', itemIds: [id] };
    const { body } = await home.owner.post('/playlists', playlist);

    await media.write('Privé/.nomedia', '');
    await home.rescan();
    await media.remove('Privé/.nomedia');
    await home.rescan();

    const [film] = (await home.ask(`/playlists/${body.id}`)).firstItems;
    assert.deepEqual([film.progress.positionSec, film.isFavorite], [1, true]);
  });

  async function sourceWithDeniedIgnoreFile() {
    const media = await mediaWith(...FILMS, '...And Back (1972).mp4');
    await media.write('.ignore', 'Ferry*');
    const source = await home.add('movies', media);
    disk.set({ [media.pathOf('.ignore')]: 'deny' });
    await home.rescan();
    return source;
  }

  it('changes nothing while an ignore file cannot be read', async () => {
    await sourceWithDeniedIgnoreFile();

    assert.deepEqual(await home.titles('movie'), ['...And Back', 'Tram']);
  });

  it('names an ignore file that cannot be read', async () => {
    const [problem] = await home.problems(await sourceWithDeniedIgnoreFile());

    assert.equal(problem.path, '.ignore');
    assert.match(problem.reason, /no permission/);
  });
});
