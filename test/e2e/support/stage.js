import { PairingService } from '../../../server/src/pairing/pairing.service';
import {
  OWNER_PIN,
  startTestServer,
} from '../../../server/test/support/testServer';
import { closePages, launchBrowser, openPage, PHONE } from './browser';
import { servePreview } from './servePreview';

const OWNER = { name: 'Owner', pin: OWNER_PIN };

/** The real server, the app's preview and Chromium, all on loopback. */
class Stage {
  constructor(server, preview, browser) {
    this.server = server;
    this.preview = preview;
    this.browser = browser;
  }

  /** The app on a phone that has never run it. */
  installApp(contextOptions) {
    return openPage(this.browser, this.preview.url, {
      viewport: PHONE,
      ...contextOptions,
    });
  }

  /** The app on a new phone, paired and showing a profile's Home. */
  async openApp({ login = OWNER, ...contextOptions } = {}) {
    const page = await this.installApp(contextOptions);
    const { body } = await this.server.stranger.get('/server');
    this.server.app.get(PairingService).allowOneTap();
    await page.getByRole('button', { name: body.name }).click();
    await chooseProfile(page, login);
    return page;
  }

  /** Closes every page, so that none plays on into the next test. */
  closeApps() {
    return closePages(this.browser);
  }

  async stop() {
    await this.browser.close();
    this.preview.close();
    await this.server.stop();
  }
}

/** Goes from the Profile picker to Home. */
export async function chooseProfile(page, { name, pin } = OWNER) {
  await page.getByRole('button', { name }).click();
  if (pin) {
    await page.getByRole('dialog').locator('input').fill(pin);
  }
  await page.getByRole('tab', { name: 'Home' }).waitFor();
}

export async function startStage({ start = startTestServer } = {}) {
  const trustedOrigins = [];
  const server = await start({ trustedOrigins });
  const preview = await servePreview(server.url);
  trustedOrigins.push(preview.url);
  return new Stage(server, preview, await launchBrowser());
}
