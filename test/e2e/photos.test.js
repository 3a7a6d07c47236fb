import assert from 'node:assert/strict';
import path from 'node:path';
import { after, afterEach, before, test } from 'node:test';
import { BLUE, plain } from '../../server/test/artwork/pictures';
import { takenOn } from '../../server/test/photos/shots';
import { addSource } from '../../server/test/support/library';
import { makeClip, writeFile } from '../../server/test/support/media';
import { scratchFolder } from '../../server/test/support/scratch';
import { waitFor } from '../../server/test/support/waitFor';
import { button, openSegment } from './support/app';
import { PHONE } from './support/browser';
import { pinchOpen, swipe } from './support/fingers';
import { untilDecoding } from './support/player';
import { startStage } from './support/stage';

const MIDDLE = { x: PHONE.width / 2, y: PHONE.height / 2 };
const RIGHT_EDGE = { ...MIDDLE, x: PHONE.width - 40 };

let stage;

before(async () => {
  const root = scratchFolder();
  async function shoot(file, time) {
    const photo = plain(BLUE, 80, 60).withExif(takenOn(time)).jpeg();
    await writeFile(path.join(root, file), await photo.toBuffer());
  }
  await shoot('Sea/Bonfire.jpg', '2019:06:30 23:40:00');
  await shoot('Sea/Picnic.jpg', '2019:06:30 13:00:00');
  await makeClip(path.join(root, 'Sea/Waves 2019-06-29.mp4'), {
    durationSec: 20,
  });
  for (let year = 2001; year <= 2018; year++) {
    await shoot(`Birthdays/Cake ${year}.jpg`, `${year}:03:04 15:00:00`);
  }
  stage = await startStage();
  await addSource(stage.server.owner, 'photos', root);
});
afterEach(() => stage.closeApps());
after(() => stage.stop());

const picture = (page, name) => page.getByRole('img', { name });

async function openPhotos(options) {
  const page = await stage.openApp({ hasTouch: true, ...options });
  await openSegment(page, 'Photos');
  return page;
}

async function openBonfire(options) {
  const page = await openPhotos(options);
  await button(page, 'Bonfire, photo').click();
  await picture(page, 'Bonfire').waitFor();
  return page;
}

test("a photo shows the camera's day and time in any zone", async () => {
  const page = await openBonfire({
    timezoneId: 'Pacific/Auckland',
    locale: 'en-GB',
  });
  await page
    .getByRole('heading', { name: '30 Jun 2019', exact: true })
    .waitFor();
  assert.ok(await page.getByText('23:40').isVisible());
});

test('a swipe pages on, and a drag down closes the viewer', async () => {
  const page = await openBonfire();
  await swipe(page, RIGHT_EDGE, { byX: -300 });
  await picture(page, 'Picnic').waitFor();

  await swipe(page, MIDDLE, { byY: 260 });
  await page.getByRole('tab', { name: 'Timeline' }).waitFor();
});

test('after a pinch, a drag looks round the photo and does not page', async () => {
  const page = await openBonfire();
  await pinchOpen(page, MIDDLE);
  const box = () => picture(page, 'Bonfire').boundingBox();
  await waitFor(async () => (await box()).width > 2 * PHONE.width);
  const zoomed = await box();

  await swipe(page, RIGHT_EDGE, { byX: -300 });
  await waitFor(async () => (await box()).x < zoomed.x);
  assert.ok(await page.getByText('1 of 21').isVisible());
});

test('the scrubber dragged to its end shows the oldest month', async () => {
  const page = await openPhotos();
  const { x, y } = await page
    .getByRole('slider', { name: 'Month' })
    .boundingBox();
  await swipe(page, { x: x + 20, y: y + 20 }, { byY: 560 });
  const oldest = button(page, 'Cake 2001, photo');
  await waitFor(async () => (await oldest.boundingBox()).y < PHONE.height);
  assert.equal(await page.getByRole('dialog').count(), 0);
});

test('a clip among the photos plays', async () => {
  const page = await openPhotos();
  await button(page, /^Waves/).click();
  await button(page, /^Play Waves/).click();
  await untilDecoding(page);
});
