import assert from 'node:assert/strict';
import { describe, it } from 'node:test';
import range from 'lodash/range';
import { shareHousehold, mediaWith } from './support/mediaFolder';

describe('files that cannot be listed', () => {
  const home = shareHousehold({ enriches: false });

  async function problemsWith(type, files) {
    const media = await mediaWith();
    for (const file of files) {
      await media.write(file, 'Never opened');
    }
    return home.problems(await home.add(type, media));
  }

  const examples = [
    ['movies', 'Tram (1970)/TRAM.ISO', /Disc images/],
    ['movies', 'Tram (1970).bluray.disc', /stands for a disc/],
    ['tv', 'Tides/S01E01.strm', /only an address/],
    ['music', 'Wren/Eaves/01 Drip.m4p', /copy-protected/],
    ['photos', 'takeout-001.zip', /Unpack it/],
    ['photos', 'DSC_0001.NEF', /RAW photos/],
  ];
  for (const [type, file, cause] of examples) {
    it(`says why ${file} is not listed`, async () => {
      const [{ path, reason }] = await problemsWith(type, [file]);

      assert.equal(path, file);
      assert.match(reason, cause);
    });
  }

  const pathsOf = problems => problems.map(({ path }) => path);

  it('names an archive in several volumes once', async () => {
    const volumes = ['tram.part1.rar', 'tram.part2.rar', 'tram.part10.rar'];

    const problems = await problemsWith('movies', volumes);
    assert.deepEqual(pathsOf(problems), ['tram.part1.rar']);
  });

  it('names many files of one kind once, with their number', async () => {
    const files = range(30).map(no => `2019/Day ${no % 3}/DSC_${no}.NEF`);

    const problems = await problemsWith('photos', [...files, '2019/all.zip']);
    assert.deepEqual(pathsOf(problems), [
      '2019/Day 0/DSC_0.NEF',
      '2019/all.zip',
    ]);
    assert.match(problems[0].reason, /29 more in "2019"/);
  });

  it('names an Apple Photos library, and nothing inside it', async () => {
    const preview = 'Ours.photoslibrary/resources/derivatives/0.jpeg';

    const problems = await problemsWith('photos', [preview]);
    assert.deepEqual(pathsOf(problems), ['Ours.photoslibrary']);
  });

  it('says nothing of packed subtitles and menus', async () => {
    const files = ['Tram/Subs/all.rar', 'Tram/BDMV/JAR/menu.zip'];

    assert.deepEqual(await problemsWith('movies', files), []);
  });

  it('forgets a disc image once its film lies beside it', async () => {
    const media = await mediaWith();
    await media.write('Tram (1970).iso', 'Never opened');
    const source = await home.add('movies', media);

    await media.addClip('Tram (1970).mp4');
    await home.rescan();

    assert.deepEqual(await home.problems(source), []);
  });

  async function addAlbumWithCueSheet(...tracks) {
    const media = await mediaWith();
    await media.write('Wren/Eaves/Eaves.cue', 'FILE "CDImage.wav" WAVE');
    for (const track of tracks) {
      await media.addTrack(`Wren/Eaves/${track}`);
    }
    return home.add('music', media);
  }

  it('lists an album in one file as one track, under its name', async () => {
    await addAlbumWithCueSheet('CDImage.flac');

    assert.deepEqual(await home.titles('track'), ['Eaves']);
  });

  it('says why an album in one file is one track', async () => {
    const source = await addAlbumWithCueSheet('CDImage.flac');

    const [{ path, reason }] = await home.problems(source);
    assert.equal(path, 'Wren/Eaves/Eaves.cue');
    assert.match(reason, /one long track/);
  });

  it('says nothing of the cue sheet of an album in tracks', async () => {
    const source = await addAlbumWithCueSheet('01 Drip.flac', '02 Drop.flac');

    assert.deepEqual(await home.problems(source), []);
  });
});
