import assert from 'node:assert/strict';
import { after, afterEach, before, describe, it } from 'node:test';
import {
  NEEDS_RCLONE,
  SECRET,
  serveS3,
  serveWebdav,
  USER,
} from '../../server/test/locations/support/rclone';
import { shareStudio } from '../../server/test/locations/support/studio';
import { mediaWith } from '../../server/test/scanner/support/mediaFolder';
import { closePages, launchBrowser, openPage } from './support/browser';

const home = shareStudio();

describe("Studio's console", () => {
  let browser;
  let media;
  let page;

  const press = name => page.getByRole('button', { name }).click();
  const choose = name => page.getByRole('radio', { name }).check();
  const see = text => page.getByText(text).first().waitFor();

  async function fill(values) {
    for (const [label, value] of Object.entries(values)) {
      await page.getByLabel(label, { exact: true }).fill(value);
    }
  }

  async function startAdding(kind) {
    page = await openPage(browser, `${home.server.consoleLink}#folders`);
    await press('Add a folder');
    await choose('Movies');
    await choose(kind);
  }

  before(async () => {
    media = await mediaWith('Films/Harbour (2001).mp4');
    browser = await launchBrowser();
  });
  afterEach(() => closePages(browser));
  after(() => browser.close());

  it('adds a WebDAV folder once its test has passed', NEEDS_RCLONE, async t => {
    const host = await serveWebdav(media.root);
    t.after(host.stop);
    await startAdding('WebDAV');
    await fill({
      "Folder's address": host.url,
      'User name': USER,
      Password: 'wrong',
    });
    await press('Test connection');
    await see('refused the name or password');

    await fill({ Password: SECRET });
    await press('Test connection');
    await see('Connected.');
    await press('Add this folder');
    await see('1 movie');
  });

  it(
    'adds a bucket, and changes its folder without asking for the keys again',
    NEEDS_RCLONE,
    async t => {
      const host = await serveS3(media.root);
      t.after(host.stop);
      await startAdding('S3');
      await fill({
        Endpoint: host.url,
        Bucket: 'Shelf',
        'Access key ID': USER,
        'Secret access key': SECRET,
      });
      await press('Add this folder');
      await see('1 movie');

      await press('Connection: Shelf');
      await fill({ 'Folder in the bucket': 'Films' });
      await press('Save');
      await see(`S3 · ${new URL(host.url).host}/Shelf/Films`);
    },
  );

  it('marks a folder as a cloud folder', async () => {
    await startAdding('Cloud folder');
    await fill({ 'Folder on the server': media.root });
    await press('Add this folder');
    await see('1 movie');
    assert.equal((await home.ask('/sources'))[0].kind, 'cloud');
  });
});
