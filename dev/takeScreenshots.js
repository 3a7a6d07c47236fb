// `npm run screenshots`: the README's pictures, of the sample household.
import fs from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { exitWith } from '../server/src/core/setupError';
import { startNewServer } from '../server/test/support/testServer';
import { startStage } from '../test/e2e/support/stage';
import { startFeeds } from './feeds/startFeeds';
import {
  FEEDS_DIR,
  moveSampleHouseholdIn,
  SAMPLE_LIBRARY_DIR,
  TEST_LOGINS,
} from './sampleHousehold';
import { makeSampleLibrary } from './samples/makeSampleLibrary';

const OUT_DIR = path.join(__dirname, '..', 'docs', 'screenshots');
const SETTLE_MS = 3000;

const tap = (page, role, name) =>
  page.getByRole(role, { name }).first().click();

/** Each picture's colour scheme, and the way to it from Home. */
const PICTURES = {
  home: ['light', async () => {}],
  detail: ['dark', page => tap(page, 'button', /^The Keeper of Skerry Point/)],
  library: ['dark', page => tap(page, 'tab', 'Library')],
  channels: ['light', page => tap(page, 'tab', 'Channels')],
  guide: [
    'light',
    async page => {
      await tap(page, 'tab', 'Channels');
      await tap(page, 'radio', 'Guide');
    },
  ],
  photos: [
    'dark',
    async page => {
      await tap(page, 'tab', 'Library');
      await tap(page, 'tab', 'Photos');
    },
  ],
  search: [
    'light',
    async page => {
      await tap(page, 'tab', 'Search');
      await page.getByPlaceholder('Search your library').fill('water');
    },
  ],
  music: [
    'dark',
    async page => {
      await tap(page, 'tab', 'Library');
      await tap(page, 'tab', 'Music');
      await tap(page, 'button', 'Low Water Letters, album');
      await tap(page, 'button', /^Play$/);
      await tap(page, 'button', /^Now playing/);
    },
  ],
};

async function takePictures(stage) {
  await fs.mkdir(OUT_DIR, { recursive: true });
  for (const [name, [colorScheme, goThere]] of Object.entries(PICTURES)) {
    const [login] = TEST_LOGINS;
    const page = await stage.openApp({
      login,
      colorScheme,
      deviceScaleFactor: 2,
    });
    await goThere(page);
    await page.waitForTimeout(SETTLE_MS);
    await sharp(await page.screenshot())
      .png({ palette: true })
      .toFile(path.join(OUT_DIR, `${name}.png`));
    await stage.closeApps();
  }
}

async function main() {
  const sampleSources = await makeSampleLibrary(SAMPLE_LIBRARY_DIR);
  const feeds = await startFeeds({ port: 0, dataDir: FEEDS_DIR });
  const stage = await startStage({
    start: settings => startNewServer({ ...settings, ...feeds.settings }),
  });
  try {
    await moveSampleHouseholdIn(stage.server.app, sampleSources, feeds.url);
    await takePictures(stage);
  } finally {
    await stage.stop();
    await feeds.close();
  }
}

main().catch(exitWith);
