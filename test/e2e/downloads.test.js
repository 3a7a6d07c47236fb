import assert from 'node:assert/strict';
import path from 'node:path';
import { after, afterEach, before, beforeEach, test } from 'node:test';
import {
  addSource,
  findItem,
  untilEnriched,
} from '../../server/test/support/library';
import { makeClip } from '../../server/test/support/media';
import { scratchFolder } from '../../server/test/support/scratch';
import { waitFor } from '../../server/test/support/waitFor';
import {
  button,
  download,
  openDetail,
  openFromMenu,
  tab,
  untilOffline,
} from './support/app';
import { pause, resume, untilDecoding } from './support/player';
import { makeSubtitledVideo } from './support/playerLibrary';
import { filePathsOf, setConditions, untilAlerted } from './support/preview';
import { chooseProfile, startStage } from './support/stage';

const INTRO_END_SEC = 60;
const EPISODES = [
  { title: 'Casting Off' },
  { title: 'Open Water', codec: '-c:v mpeg4' },
  { title: 'Landfall' },
];
let stage;
let page;

async function makeSeason(folder) {
  for (const [index, { title, codec }] of EPISODES.entries()) {
    const name = `Night Ferry S01E0${index + 1} ${title}`;
    await makeSubtitledVideo(path.join(folder, 'Night Ferry', name), {
      durationSec: 200 + index,
      chapters: { Intro: 0, Story: INTRO_END_SEC },
      codec,
    });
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
afterEach(() => stage.closeApps());
after(() => stage.stop());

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
  await openFromMenu(page, 'Switch profile');
  await setConditions(page, { network: 'none' });
  await page.reload();
  await chooseProfile(page);
  await untilOffline(page);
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
  await download(page, 'Download season');
  await untilAlerted(page);
  await tab(page, 'Home').click();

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

  await setConditions(page, { network: 'wifi' });
  const { positionSec } = await waitFor(() => progressOf('Landfall'));
  assert.ok(positionSec >= INTRO_END_SEC);
});

test('Acceptance check 8: on mobile data a download is queued, and starts only once that is allowed', async () => {
  await setConditions(page, { network: 'cellular' });
  await openDetail(page, 'Short Visit');
  await download(page);
  await button(page, 'Queued').click();
  await button(page, 'Short Visit, Waiting for Wi-Fi').waitFor();

  await tab(page, 'Home').click();
  await openFromMenu(page, 'Settings');
  assert.deepEqual(await filePathsOf(page), []);
  await page.getByRole('switch', { name: 'Cellular downloads' }).click();
  await untilAlerted(page);
  assert.ok((await filePathsOf(page)).some(file => file.endsWith('media.mp4')));
});
