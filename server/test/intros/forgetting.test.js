import assert from 'node:assert/strict';
import fs from 'node:fs/promises';
import { describe, it } from 'node:test';
import sql from 'sql-template-tag';
import { EnrichmentService } from '../../src/enrich/enrichment.service';
import { shareHousehold, mediaWith } from '../scanner/support/mediaFolder';

const EPISODE = 'Quay/S01E01.mp4';
const LONG_AGO = new Date(2010, 0);

describe('before an episode is enriched again, its markers', () => {
  const home = shareHousehold();

  const markersAfter = change =>
    home.server.app.get(EnrichmentService).holdDuring(async () => {
      const { db } = home.server;
      const media = await mediaWith(EPISODE);
      await home.add('tv', media);
      await db.run(sql`update versions set intro_end_sec = 1`);
      await db.run(
        sql`insert into soundprints select id, 2, '', '', 0 from versions`,
      );
      await change(media);
      await home.rescan();
      return db.one(sql`
        select intro_end_sec, exists (select from soundprints) as has_soundprint
        from versions`);
    });

  for (const [what, change] of Object.entries({
    'is replaced': media => media.addClip(EPISODE),
    'gets another date': media =>
      fs.utimes(media.pathOf(EPISODE), LONG_AGO, LONG_AGO),
    'is damaged': media => media.write(EPISODE, 'No video.'),
  })) {
    it(`are forgotten when its file ${what}`, async () => {
      assert.deepEqual(await markersAfter(change), {
        introEndSec: null,
        hasSoundprint: false,
      });
    });
  }

  it('stay when only its NFO file changes', async () => {
    const addNfo = media =>
      media.write('Quay/S01E01.nfo', '<episodedetails></episodedetails>');
    assert.deepEqual(await markersAfter(addNfo), {
      introEndSec: 1,
      hasSoundprint: true,
    });
  });
});
