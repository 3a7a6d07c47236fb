import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { listItems } from '../support/library';
import { writeFile } from '../support/media';
import { chartFrame, recordMovie, shootChart } from './support/cards';
import { assertShowsChart } from './support/chart';
import { openStudio } from './support/studio';

let studio;
let chart;

before(async () => {
  studio = await openStudio();
  [chart] = await studio.copyCard(async at => {
    await shootChart(at('A001_C001'), { frames: 24 });
    await recordMovie(at('2026-06-14/B001_C001.mov'), '', {
      camera_type: 'Field 6K',
    });
    await writeFile(at('2026-06-13/C001_C001.braw'), 'sensor data');
  });
});
after(() => studio.server.stop());

const list = async (query = '') =>
  (await studio.owner.get(`/clips?${query}`).expect(200)).body;
const titlesIn = ({ items }) => items.map(item => item.title);

test('clips come latest first, a page at a time', async () => {
  const first = await list('limit=2');
  const second = await list(`limit=2&cursor=${first.nextCursor}`);
  assert.deepEqual([first, second].map(titlesIn), [
    ['B001_C001', 'C001_C001'],
    ['A001_C001'],
  ]);
  assert.equal(second.nextCursor, null);
});

test("a camera's clips can be listed alone, with every other choice still on offer", async () => {
  const page = await list('camera=Field 6K');
  assert.deepEqual([titlesIn(page), page.total], [['B001_C001'], 1]);
  assert.deepEqual(page.cameras, ['Field 6K', 'Orrery Cine 4']);
  assert.deepEqual(page.formats, ['Blackmagic RAW', 'CinemaDNG', 'ProRes']);
});

test("a format's clips can be listed alone", async () => {
  assert.deepEqual(titlesIn(await list('format=CinemaDNG')), ['A001_C001']);
});

test("the list marks the clips that can't play", async () => {
  const { items } = await list();
  assert.deepEqual(
    items.map(item => item.isPlayable),
    [true, false, true],
  );
});

test("the Library's list marks them too", async () => {
  const clips = await listItems(studio.owner, 'rawClip');
  const unplayable = clips.filter(clip => !clip.isPlayable);
  assert.deepEqual(titlesIn({ items: unplayable }), ['C001_C001']);
});

test("a sequence's size is that of all its frames", async () => {
  const { fileCount, sizeBytes } = await studio.detailsOf(chart);
  assert.deepEqual([fileCount, sizeBytes], [24, 24 * chartFrame().length]);
});

test('a filmstrip shows the clip from start to end', async () => {
  const { filmstrip } = await studio.untilSettled(chart);
  assert.deepEqual(
    filmstrip.map(picture => picture.atSec),
    [0, 0.25, 0.5, 0.75],
  );
  await assertShowsChart(await studio.pictureAt(filmstrip.at(-1).url));
});

test('the standard edition shows nothing of a clip', async t => {
  const { owner } = studio;
  await owner.patch('/server', { edition: 'standard' }).expect(200);
  t.after(() => owner.patch('/server', { edition: 'studio' }));

  const { items, cameras } = await list();
  assert.deepEqual([items, cameras], [[], []]);
  await owner.get(`/clips/${chart.id}`).expect(404);
  await owner.post(`/clips/${chart.id}/proxy`).expect(404);
});
