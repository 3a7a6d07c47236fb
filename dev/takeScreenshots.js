// `npm run screenshots`: the README's pictures, of the sample household.
import fs from 'node:fs/promises';
import path from 'node:path';
import sharp from 'sharp';
import { projectPath } from '../server/src/core/projectPath';
import { exitWith } from '../server/src/core/setupError';
import { waitFor } from '../server/test/support/waitFor';
import { button, openDetail, openSegment, tab } from '../test/e2e/support/app';
import { untilHeardPast } from '../test/e2e/support/preview';
import { startSampleStage } from '../test/e2e/support/sampleStage';
import { TEST_LOGINS } from './sampleHousehold';

const OUT_DIR = projectPath('docs/screenshots');

/** The way to each picture from Home, and a button that it shows once loaded. */
const PICTURES = {
  home: {
    colorScheme: 'light',
    async open(page) {
      // The notice may wait for a return to Home before it shows.
      await tab(page, 'Search').click();
      await tab(page, 'Home').click();
      await button(page, 'Hide this notice').click();
    },
    shows: /^The Keeper of Skerry Point/,
  },
  detail: {
    colorScheme: 'dark',
    open: page => openDetail(page, 'The Keeper of Skerry Point'),
    shows: /, person/,
  },
  library: {
    colorScheme: 'dark',
    open: page => openSegment(page, 'Movies'),
    shows: /^Above the Snow Line/,
  },
  channels: {
    colorScheme: 'light',
    open: page => tab(page, 'Channels').click(),
    shows: /^Movie night/,
  },
  guide: {
    colorScheme: 'light',
    async open(page) {
      await tab(page, 'Channels').click();
      await page.getByRole('radio', { name: 'Guide' }).click();
    },
    shows: 'Watch Movie night',
  },
  photos: {
    colorScheme: 'dark',
    open: page => openSegment(page, 'Photos'),
    shows: /, photo$/,
  },
  search: {
    colorScheme: 'light',
    async open(page) {
      await tab(page, 'Search').click();
      await page.getByRole('searchbox').fill('water');
    },
    shows: /^Low Water Letters/,
  },
  music: {
    colorScheme: 'dark',
    async open(page) {
      await openDetail(page, 'Low Water Letters', 'Music');
      await button(page, 'Play').click();
      await button(page, /^Now playing/).click();
      await untilHeardPast(page, 5);
    },
    shows: 'Pause',
  },
};

const hasEveryImage = page =>
  page
    .locator('img')
    .evaluateAll(images => images.every(image => image.complete));

async function takePicture(stage, { colorScheme, open, shows }) {
  const [login] = TEST_LOGINS;
  const page = await stage.openApp({
    login,
    colorScheme,
    deviceScaleFactor: 2,
  });
  await open(page);
  await button(page, shows).first().waitFor();
  await waitFor(() => hasEveryImage(page));
  const picture = await page.screenshot({ animations: 'disabled' });
  await stage.closeApps();
  return picture;
}

async function main() {
  await fs.mkdir(OUT_DIR, { recursive: true });
  const { stage, stop } = await startSampleStage();
  try {
    for (const [name, picture] of Object.entries(PICTURES)) {
      await sharp(await takePicture(stage, picture))
        .png({ palette: true })
        .toFile(path.join(OUT_DIR, `${name}.png`));
    }
  } finally {
    await stop();
  }
}

main().catch(exitWith);
