import assert from 'node:assert/strict';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { MediaService } from '../../src/media/media.service';
import { addSource, findItem, untilEnriched } from '../support/library';
import { makeClip, makeMedia, writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';

const CUE = '1\n00:00:01,000 --> 00:00:02,000\nEvening.\n';

const chapter = (title, startSec, endSec) =>
  `[CHAPTER]\nTIMEBASE=1/1\nSTART=${startSec}\nEND=${endSec}\ntitle=${title}\n`;

async function makeMovies() {
  const folder = scratchFolder();
  const clip = await makeClip(
    path.join(folder, 'Tide (2001)/Tide (2001) - 720p.mp4'),
    { durationSec: 20 },
  );
  await makeClip(path.join(folder, 'Tide (2001)/Tide (2001) - 480p.mp4'));
  const cues = await writeFile(path.join(folder, 'Oars (1994).en.srt'), CUE);
  const chapters = await writeFile(
    path.join(scratchFolder(), 'chapters.txt'),
    [
      ';FFMETADATA1',
      chapter('Intro', 0, 4),
      chapter('Story', 4, 15),
      chapter('Credits', 15, 20),
    ].join('\n'),
  );
  await makeMedia(
    path.join(folder, 'Oars (1994).mkv'),
    ['-i', clip, '-i', cues, '-i', chapters],
    '-c copy -map_chapters 2 -metadata:s:s language=fra',
  );
  return folder;
}

describe('an item with real files', () => {
  let server;
  before(async () => {
    const folder = await makeMovies();
    server = await startTestServer();
    await addSource(server.owner, 'movies', folder);
  });
  after(() => server.stop());

  async function inFull(title) {
    const { id } = await findItem(server.owner, 'movie', title);
    return (await server.owner.get(`/items/${id}`).expect(200)).body;
  }

  it('gives the day of an episode that is named by it', async () => {
    const folder = scratchFolder();
    await makeClip(
      path.join(folder, 'Late Post/Late Post 2021-03-09 Tides.mp4'),
    );
    await addSource(server.owner, 'tv', folder);

    const { airedAt } = await findItem(server.owner, 'episode', 'Tides');
    assert.equal(airedAt, '2021-03-09T00:00:00');
  });

  it('lists its versions by their paths inside the source', async () => {
    const { file, versions } = await inFull('Tide');
    assert.deepEqual(
      versions.map(version => version.file),
      [file, 'Tide (2001)/Tide (2001) - 480p.mp4'],
    );
  });

  it('lists its embedded and external subtitles', async () => {
    await untilEnriched(server.owner);
    const { subtitleTracks } = await inFull('Oars');
    assert.deepEqual(
      subtitleTracks.map(track => [track.lang, track.external]).sort(),
      [
        ['en', true],
        ['fr', false],
      ],
    );
  });

  it('has the intro and the credits that its chapters name', async () => {
    await untilEnriched(server.owner);
    const { introStartSec, introEndSec, creditsStartSec } = await inFull(
      'Oars',
    );
    assert.deepEqual(
      [introStartSec, introEndSec, creditsStartSec].map(Math.round),
      [0, 4, 15],
    );
  });

  it('is finished once the credits begin', async () => {
    await untilEnriched(server.owner);
    const report = { itemId: (await inFull('Oars')).id, positionSec: 16 };
    const { body } = await server.owner.put('/progress', report).expect(200);
    assert.equal(body.finished, true);
  });

  it('opens while its drive is asleep', async t => {
    await untilEnriched(server.owner);
    await server.db.run(sql`update files set probe = null`);
    t.mock.method(
      server.app.get(MediaService),
      'probeFile',
      () => new Promise(() => {}),
    );
    assert.equal((await inFull('Oars')).file, 'Oars (1994).mkv');
  });
});
