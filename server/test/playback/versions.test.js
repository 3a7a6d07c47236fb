import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, before, describe, it } from 'node:test';
import { startCinema } from '../streaming/support/cinema';
import { untilEnriched } from '../support/library';
import { makeMedia } from '../support/media';

const video = (picture, options) => file =>
  makeMedia(file, `-f lavfi -i testsrc2=r=1:${picture}`, options);
const disc = size => video(`s=${size}:d=20`, '-c:v mpeg2video -g 1 -q:v 1');
const light = lengthSec => video(`s=160x90:d=${lengthSec}`, '-c:v libx264');

const FILES = {
  'Ferry (2001) - Disc.mkv': disc('160x90'),
  'Ferry (2001) - Phone.mp4': light(20),
  'Gale (2002) - Disc.mkv': disc('160x90'),
  'Gale (2002) - Phone.mp4': light(2),
  'Haven (2003) - Disc.mkv': disc('960x540'),
  'Haven (2003) - Phone.mp4': light(20),
  'Inlet (2004) - Disc.mkv': disc('160x90'),
  'Inlet (2004) - Phone.mp4': light(20),
};

describe('a movie whose largest version would have to be converted', () => {
  let cinema;
  before(async () => {
    cinema = await startCinema(FILES);
    await untilEnriched(cinema.server.owner);
  });
  after(() => cinema.server.stop());

  const methodOf = async (title, request) =>
    (await cinema.play(title, request)).method;

  it('plays from another that the phone takes as it is', async () => {
    assert.equal(await methodOf('Ferry'), 'direct');
  });

  it('plays the largest where the viewer chose that', async () => {
    const id = await cinema.idOf('Ferry');
    const { body } = await cinema.server.owner.get(`/items/${id}`);
    const largest = body.versions.find(({ file }) => file.endsWith('.mkv'));
    assert.equal(
      await methodOf('Ferry', { versionId: largest.id }),
      'transcode',
    );
  });

  it('is not swapped for another cut', async () => {
    assert.equal(await methodOf('Gale'), 'transcode');
  });

  it('is not swapped for a smaller picture', async () => {
    assert.equal(await methodOf('Haven'), 'transcode');
  });

  it('still plays when the other version has gone', async () => {
    await fs.rm(path.join(cinema.folder, 'Inlet (2004) - Phone.mp4'));
    assert.equal(await methodOf('Inlet'), 'transcode');
  });
});
