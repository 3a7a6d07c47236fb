import assert from 'node:assert/strict';
import path from 'node:path';
import { after, afterEach, before, beforeEach, test } from 'node:test';
import {
  addSource,
  findItem,
  untilEnriched,
} from '../../server/test/support/library';
import {
  makeClip,
  makeMedia,
  writeFile,
} from '../../server/test/support/media';
import { scratchFolder } from '../../server/test/support/scratch';
import { waitFor } from '../../server/test/support/waitFor';
import {
  button,
  openDetail,
  pause,
  resume,
  untilDecoding,
} from './support/player';
import { chooseProfile, startStage } from './support/stage';

const INTRO_END_SEC = 60;
const EPISODES = [
  { title: 'Casting Off', codec: 'libx264 -preset ultrafast' },
  { title: 'Open Water', codec: 'mpeg4' },
  { title: 'Landfall', codec: 'libx264 -preset ultrafast' },
];
let stage;
let page;

const subRip = text => `1\n00:00:00,000 --> 00:02:00,000\n${text}\n`;

/** Each episode has an intro, French subtitles inside it and English ones beside it. */
async function makeSeason(folder) {
  const french = await writeFile(
    path.join(scratchFolder(), 'fr.srt'),
    subRip('Bonsoir.'),
  );
  const chapters = await writeFile(
    path.join(scratchFolder(), 'chapters.txt'),
    `;FFMETADATA1\n[CHAPTER]\nTIMEBASE=1/1\nSTART=0\nEND=${INTRO_END_SEC}\ntitle=Intro\n`,
  );
  for (const [index, { title, codec }] of EPISODES.entries()) {
    const stem = path.join(
      folder,
      'Night Ferry',
      `Night Ferry S01E0${index + 1} ${title}`,
    );
    await writeFile(`${stem}.en.srt`, subRip('Good evening.'));
    await makeMedia(
      `${stem}.mkv`,
      `-f lavfi -i testsrc2=s=160x90:r=5:d=${200 + index}`,
      ['-i', french, '-i', chapters],
      `-c:v ${codec} -g 10 -pix_fmt yuv420p -c:s srt -metadata:s:s language=fra`,
    );
  }
}

before(async () => {
  const [series, movies] = [scratchFolder(), scratchFolder()];
  await makeSeason(series);
  await makeClip(path.join(movies, 'Short Visit.mp4'));
  stage = await startStage();
  await addSource(stage.server.owner, 'tv', series);
  await addSource(stage.server.owner, 'movies', movies);
  await untilEnriched(stage.server.owner);
});
beforeEach(async () => {
  page = await stage.openApp();
});
afterEach(async () => {
  await stage.closeApps();
  assert.deepEqual(page.errors, []);
});
after(() => stage.stop());

const setNetwork = network =>
  page.evaluate(
    kind => window.porchlightPreview.set({ network: kind }),
    network,
  );
const filePaths = () =>
  page.evaluate(() => window.porchlightPreview.filePaths());
const untilAlerted = () =>
  waitFor(() => page.evaluate(() => window.porchlightPreview.alerts.length));

async function download(buttonName) {
  await button(page, buttonName).click();
  await button(page.getByRole('dialog'), 'Download').click();
}

async function checkSubtitles() {
  await pause(page);
  await button(page, /^Subtitles/).click();
  await page.getByRole('radio', { name: 'French, Embedded' }).click();
  await page.getByText('Bonsoir.').first().waitFor();
  await page.getByRole('radio', { name: 'English, External' }).click();
  await page.getByText('Good evening.').first().waitFor();
  await page.getByLabel('Dismiss').click({ position: { x: 10, y: 100 } });
  await resume(page);
}

async function watchPastIntro(title) {
  await button(page, new RegExp(`^${title},`)).click();
  await untilDecoding(page);
  await checkSubtitles();
  await button(page, 'Skip Intro').click();
  await untilDecoding(page, INTRO_END_SEC);
  await pause(page);
  await button(page, /^Close/).click();
}

async function restartInAirplaneMode() {
  await button(page, 'Menu').click();
  await button(page, 'Switch profile').click();
  await setNetwork('none');
  await page.reload();
  await chooseProfile(page);
  await page.getByText('Offline — showing downloads').waitFor();
}

function untilArtworkShows(title) {
  const picture = button(page, new RegExp(`^${title},`)).locator(
    'img[src^="blob:"]',
  );
  return waitFor(() => picture.evaluate(image => image.naturalWidth > 0));
}

const progressOf = async title =>
  (await findItem(stage.server.owner, 'episode', title)).progress;

test('Acceptance check 7: a downloaded season plays with the server stopped and the app restarted', async () => {
  await openDetail(page, 'Night Ferry', 'TV');
  await download('Download season');
  await untilAlerted();
  await page.getByRole('tab', { name: 'Home' }).click();

  await stage.server.switchOff();
  try {
    await restartInAirplaneMode();
    await button(page, 'Downloads').click();
    for (const { title } of EPISODES) {
      await untilArtworkShows(title);
      await watchPastIntro(title);
    }
  } finally {
    await stage.server.switchOn();
  }

  await setNetwork('wifi');
  const { positionSec } = await waitFor(() => progressOf('Landfall'));
  assert.ok(positionSec >= INTRO_END_SEC);
});

test('Acceptance check 8: on mobile data a download is queued, and starts only once that is allowed', async () => {
  await setNetwork('cellular');
  await openDetail(page, 'Short Visit');
  await download('Download');
  await button(page, 'Queued').click();
  await button(page, 'Short Visit, Waiting for Wi-Fi').waitFor();

  await page.getByRole('tab', { name: 'Home' }).click();
  await button(page, 'Menu').click();
  await button(page, 'Settings').click();
  assert.deepEqual(await filePaths(), []);
  await page.getByRole('switch', { name: 'Cellular downloads' }).click();
  await untilAlerted();
  assert.ok((await filePaths()).some(file => file.endsWith('media.mp4')));
});
