import assert from 'node:assert/strict';
import { chromium } from 'playwright-core';
import which from 'which';

const NAMES = [
  // This build of Chromium draws no window around a page, which halves its cost.
  'chromium-headless-shell',
  'chromium',
  'chromium-browser',
  'google-chrome',
  '/Applications/Google Chrome.app/Contents/MacOS/Google Chrome',
];

export const PHONE = { width: 390, height: 844 };
export const PHONE_LANDSCAPE = { width: 844, height: 390 };

function findChromium() {
  const found =
    process.env.CHROMIUM_PATH ??
    NAMES.map(name => which.sync(name, { nothrow: true })).find(Boolean);
  if (!found) {
    throw new Error(
      'Chromium is not on the PATH. Install it, or set CHROMIUM_PATH.',
    );
  }
  return found;
}

export const launchBrowser = () =>
  chromium.launch({
    executablePath: findChromium(),
    args: [
      '--autoplay-policy=no-user-gesture-required',
      // Chromium's own look-ups fail at once, so nothing leaves loopback.
      '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost',
    ],
  });

/** A page with storage of its own. `page.errors` collects what it throws. */
export async function openPage(browser, url, contextOptions) {
  const context = await browser.newContext({
    reducedMotion: 'reduce',
    ...contextOptions,
  });
  context.setDefaultTimeout(60_000);
  const page = await context.newPage();
  page.errors = [];
  page.on('pageerror', error => page.errors.push(error));
  await page.goto(url);
  return page;
}

/** Closes every page, and fails if any of them threw an error. */
export async function closePages(browser) {
  const pages = browser.contexts().flatMap(context => context.pages());
  const errors = pages.flatMap(page => page.errors ?? []);
  await Promise.all(browser.contexts().map(context => context.close()));
  assert.deepEqual(errors, []);
}
