import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, before, it } from 'node:test';
import { readPhotoRange } from '../../src/reading/headers/readPhotoRange';
import { shows } from '../artwork/pictures';
import { hevc } from '../streaming/support/sources';
import { addSource, findItem } from '../support/library';
import { makeMedia, writeFile } from '../support/media';
import { scratchFolder } from '../support/scratch';
import { startTestServer } from '../support/testServer';
import { onEachBuild } from './builds';
import { assertTrueColours, hdrChart, HLG, PQ } from './chart';
import { COLOUR_BOXES, heicOf } from './heic';

const { pq, pqProfile, hlg, srgb } = COLOUR_BOXES;
const ORANGE = [255, 140, 40];

const plainOrange = file =>
  makeMedia(file, '-f lavfi -i color=0xff8c28:s=64x64:d=1', hevc(10));

const asHeic =
  (makeVideo, ...colours) =>
  async file => {
    const video = await makeVideo(path.join(scratchFolder(), 'video.mp4'));
    return writeFile(file, await heicOf(video, ...colours));
  };

async function tornPhoto(file) {
  const bytes = await fs.readFile(await hdrChart(PQ)(file));
  await writeFile(file, bytes.fill(0xff, bytes.indexOf('mdat') + 4));
}

const IN_P3 = { primaries: 'smpte432', matrix: 'smpte170m' };
const HDR_PHOTOS = {
  'AVIF in PQ.avif': [PQ, hdrChart(PQ)],
  'AVIF in HLG.avif': [HLG, hdrChart(HLG)],
  'AVIF in PQ and Display P3.avif': [PQ, hdrChart(PQ, IN_P3)],
  'HEIC in PQ.heic': [PQ, asHeic(hdrChart(PQ), pq)],
  'HEIC in HLG.hif': [HLG, asHeic(hdrChart(HLG), hlg)],
};

it('knows an HDR photo by its colour profile alone', async () => {
  const video = await plainOrange(path.join(scratchFolder(), 'video.mp4'));
  assert.deepEqual(readPhotoRange(await heicOf(video, pqProfile)), {
    hdr: 'hdr10',
    primaries: 'bt2020',
  });
});

onEachBuild('a photo keeps its colours', () => {
  let server;
  before(async () => {
    const root = scratchFolder();
    for (const [name, [, make]] of Object.entries(HDR_PHOTOS)) {
      await make(path.join(root, name));
    }
    await asHeic(plainOrange, srgb, pq)(path.join(root, 'Gain map.heic'));
    await tornPhoto(path.join(root, 'Torn.avif'));
    server = await startTestServer({ enriches: false });
    await addSource(server.owner, 'photos', root);
  });
  after(() => server.stop());

  async function pictureOf(title) {
    const { artworkUrl } = await findItem(server.owner, 'photo', title);
    return (await server.stranger.get(artworkUrl).expect(200)).body;
  }

  for (const [name, [transfer]] of Object.entries(HDR_PHOTOS)) {
    const title = path.parse(name).name;
    it(`as ${title}`, async () => {
      await assertTrueColours(await pictureOf(title), transfer);
    });
  }

  it('or is refused with the reason where it is damaged', async () => {
    const { artworkUrl } = await findItem(server.owner, 'photo', 'Torn');
    await server.stranger.get(artworkUrl).expect(422, /damaged/);
  });

  it('where only its gain map leads to HDR, as on an iPhone', async () => {
    assert.ok(await shows(await pictureOf('Gain map'), ORANGE));
  });
});
