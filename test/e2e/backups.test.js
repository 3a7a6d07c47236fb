import assert from 'node:assert/strict';
import path from 'node:path';
import { after, afterEach, before, test } from 'node:test';
import { FoldersService } from '../../server/src/sources/folders.service';
import { backUp, loseDatabase } from '../../server/test/backup/support';
import { addSource } from '../../server/test/support/library';
import { makeClip } from '../../server/test/support/media';
import { scratchFolder } from '../../server/test/support/scratch';
import { button, download, openDetail } from './support/app';
import { openPage } from './support/browser';
import { startStage } from './support/stage';

let stage, server;

before(async () => {
  const movies = scratchFolder();
  await makeClip(path.join(movies, 'Short Visit.mp4'));
  stage = await startStage();
  server = stage.server;
  await server.owner.patch('/server', { name: 'Attic' });
  await addSource(server.owner, 'movies', movies);
});
afterEach(() => stage.closeApps());
after(() => stage.stop());

const openConsole = () => openPage(stage.browser, server.consoleLink);
const see = (page, text) => page.getByText(text).first().waitFor();

test('a household that began on a phone is asked where backups go, and takes the suggested disk', async t => {
  const disk = scratchFolder();
  const suggested = path.join(disk, 'Porchlight backups');
  t.mock.method(FoldersService.prototype, 'otherDisks', async () => [
    { path: disk, freeBytes: 9e11 },
  ]);
  const desk = await openConsole();
  await desk.getByRole('link', { name: 'Choose' }).click();
  await button(desk, `Use this: ${suggested}`).click();
  await see(desk, 'In use');
  assert.equal(path.dirname(await backUp(server)), suggested);
});

test('after a lost database, Restore and Confirm bring a phone back with its download', async () => {
  const phone = await stage.openApp();
  await openDetail(phone, 'Short Visit');
  await download(phone);
  await button(phone, /^Downloaded/).waitFor();
  await backUp(server);
  await loseDatabase(server);

  await phone.reload();
  await see(phone, 'Your server has started afresh');
  await see(phone, 'On this phone');

  const desk = await openConsole();
  await see(desk, 'Bring back Attic?');
  await button(desk, /^Restore: Attic/).click();
  await button(desk, 'Restore backup').click();
  await see(phone, 'Waiting to be confirmed');
  await button(desk, /^Confirm: (?!Owner)/).click();
  await button(desk, 'Confirm device').click();

  await phone.getByText('Waiting to be confirmed').waitFor({ state: 'hidden' });
  await openDetail(phone, 'Short Visit');
  await button(phone, /^Downloaded/).waitFor();
});
