// `npm run screenshots [-- names]`: the manual's pictures, of the sample household.
import fs from 'node:fs/promises';
import path from 'node:path';
import dayjs from 'dayjs';
import sharp from 'sharp';
import { projectPath } from '../server/src/core/projectPath';
import { exitWith } from '../server/src/core/setupError';
import { waitFor } from '../server/test/support/waitFor';
import { button, openDetail, openSegment, tab } from '../test/e2e/support/app';
import { untilHeardPast } from '../test/e2e/support/preview';
import { startSampleStage } from '../test/e2e/support/sampleStage';
import { TEST_LOGINS } from './sampleHousehold';

const OUT_DIR = projectPath('docs/screenshots');

const SATURDAY = 6;

/** Ten minutes before the sample's cartoons start, next week. */
const earlyOnSaturday = () =>
  dayjs().add(1, 'week').day(SATURDAY).hour(6).minute(50).startOf('minute');

/**
 * The way to each picture from Home, and a button that it shows once loaded. With
 * `at`, the server's clock first moves on to that time, so those pictures come last.
 */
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
  channels: {
    colorScheme: 'light',
    at: earlyOnSaturday(),
    open: page => tab(page, 'Channels').click(),
    shows: /^Saturday cartoons/,
  },
  guide: {
    colorScheme: 'light',
    at: earlyOnSaturday(),
    async open(page) {
      await tab(page, 'Channels').click();
      await page.getByRole('radio', { name: 'Guide' }).click();
    },
    shows: 'Watch Saturday cartoons',
  },
  editor: {
    colorScheme: 'light',
    async open(page) {
      await tab(page, 'Channels').click();
      await button(page, 'Ready-made channels').click();
      await button(page, /^Add Family week/).click();
      await button(page, 'More for Family week').click();
      await button(page, 'Edit channel').click();
      await page.getByText(/is on channel/).waitFor({ state: 'hidden' });
      await button(page, /^Times and bumpers/).evaluate(panel => {
        panel.style.scrollMarginTop = '8px';
        panel.scrollIntoView();
      });
    },
    shows: /^Cartoons, .*items$/,
  },
};

const hasEveryImage = page =>
  page
    .locator('img')
    .evaluateAll(images => images.every(image => image.complete));

async function takePicture(stage, { colorScheme, at, open, shows }) {
  const { clock } = stage.server;
  if (at?.isAfter(clock.now())) {
    clock.advance(at.diff(clock.now()));
  }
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
  const names = process.argv.slice(2);
  const isWanted = ([name]) => names.length === 0 || names.includes(name);
  await fs.mkdir(OUT_DIR, { recursive: true });
  const { stage, stop } = await startSampleStage();
  try {
    for (const [name, picture] of Object.entries(PICTURES).filter(isWanted)) {
      await sharp(await takePicture(stage, picture))
        .png({ palette: true })
        .toFile(path.join(OUT_DIR, `${name}.png`));
    }
  } finally {
    await stop();
  }
}

main().catch(exitWith);
