import assert from 'node:assert/strict';
import { once } from 'node:events';
import { before, beforeEach, describe, it } from 'node:test';
import { EnrichmentService } from '../../src/enrich/enrichment.service';
import { shareHousehold, mediaWith } from '../scanner/support/mediaFolder';
import { untilEnriched } from '../support/library';
import { waitFor } from '../support/waitFor';

describe('enriching', () => {
  const home = shareHousehold();
  let enrichment;
  let runs;
  let behaviours;

  before(() => {
    enrichment = home.server.app.get(EnrichmentService);
    for (const [name, order] of Object.entries({ heavy: 99, light: 1 })) {
      enrichment.addStep({
        name,
        order,
        isHeavy: name === 'heavy',
        kinds: ['homevideo'],
        run(file, signal) {
          runs.push(`${name} ${file.path}`);
          return behaviours[name]?.shift()?.(signal);
        },
      });
    }
  });

  beforeEach(() => {
    runs = [];
    behaviours = {};
  });

  async function enriched(...files) {
    const media = await mediaWith(...files);
    await home.add('homevideos', media);
    await untilEnriched(home.owner);
    return media;
  }

  it('takes the whole library through one step before the next', async () => {
    await enriched('a.mp4', 'b.mp4');

    assert.deepEqual(runs, [
      'light a.mp4',
      'light b.mp4',
      'heavy a.mp4',
      'heavy b.mp4',
    ]);
  });

  it('runs again only for a file that has changed', async () => {
    const media = await enriched('a.mp4', 'b.mp4');
    runs = [];

    await media.addClip('b.mp4');
    await home.rescan();
    await untilEnriched(home.owner);

    assert.deepEqual(runs, ['light b.mp4', 'heavy b.mp4']);
  });

  it('goes on after a step fails', async () => {
    behaviours.light = [() => Promise.reject(new Error('No good'))];

    await enriched('a.mp4');

    assert.deepEqual(runs, ['light a.mp4', 'heavy a.mp4']);
  });

  it('stops a heavy step for playback, and does it later', async () => {
    behaviours.heavy = [
      signal => once(signal, 'abort').then(() => signal.throwIfAborted()),
    ];
    await home.add('homevideos', await mediaWith('a.mp4'));
    await waitFor(() => runs.includes('heavy a.mp4'));
    assert.equal((await home.ask('/scan')).state, 'enriching');

    enrichment.giveWay();
    await untilEnriched(home.owner);

    assert.deepEqual(runs, ['light a.mp4', 'heavy a.mp4', 'heavy a.mp4']);
  });
});
