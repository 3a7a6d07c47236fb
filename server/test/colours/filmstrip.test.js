import { test } from 'node:test';
import { openStudio } from '../studio/support/studio';
import { assertTrueColours, hdrChart, HLG } from './chart';

test("an HDR clip's filmstrip keeps its colours", async t => {
  const studio = await openStudio();
  t.after(() => studio.server.stop());
  const [clip] = await studio.copyCard(at => hdrChart(HLG)(at('C0001.mp4')));

  const { filmstrip } = await studio.detailsOf(clip);

  await assertTrueColours(await studio.pictureAt(filmstrip.at(-1).url), HLG);
});
