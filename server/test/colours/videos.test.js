import assert from 'node:assert/strict';
import { after, before, it } from 'node:test';
import { startDepot } from '../downloads/support';
import { CONVERTING } from '../streaming/support/cinema';
import { seamsIn, tracksOf } from '../streaming/support/measure';
import { findItem } from '../support/library';
import { onEachBuild } from './builds';
import { assertTrueColours, frameOf, hdrChart, HLG, PQ } from './chart';

const TRANSFERS = { Filmed: PQ, Phoned: HLG };

onEachBuild('bright HDR video keeps its colours', () => {
  let depot;
  before(async () => {
    depot = await startDepot({
      'Filmed.mkv': hdrChart(PQ),
      'Phoned.mov': hdrChart(HLG),
      'Screen.mov': hdrChart(PQ, { primaries: 'smpte432', matrix: 'bt709' }),
    });
  });
  after(() => depot.server.stop());

  const pictureAt = async url =>
    (await depot.server.stranger.get(url).expect(200)).body;
  const streamed = async title =>
    frameOf(await (await depot.play(title, CONVERTING)).hls.save());

  for (const [title, transfer] of Object.entries(TRANSFERS)) {
    it(`in a thumbnail of ${transfer}`, async () => {
      const { artworkUrl } = await findItem(depot.server.owner, 'movie', title);
      await assertTrueColours(await pictureAt(artworkUrl), transfer);
    });

    it(`in the scrubber's previews of ${transfer}`, async () => {
      const { previews } = await depot.play(title, CONVERTING);
      await assertTrueColours(await pictureAt(previews.sheetUrls[0]), transfer);
    });

    it(`in a converted stream of ${transfer}`, async () => {
      await assertTrueColours(await streamed(title), transfer);
    });

    it(`in a converted download of ${transfer}`, async () => {
      const offer = await depot.ready(title, { quality: '480p' });
      await assertTrueColours(await frameOf(await depot.save(offer)), transfer);
    });
  }

  it('with every frame in its place', async () => {
    const { hls } = await depot.play('Phoned', CONVERTING);
    const { video } = await tracksOf(await hls.save());
    assert.deepEqual([video.times.length, seamsIn(video)], [20, []]);
  });

  it('in a stream of a screen recording in Display P3', async () => {
    await assertTrueColours(await streamed('Screen'), PQ);
  });
});
