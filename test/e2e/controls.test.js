import assert from 'node:assert/strict';
import { after, afterEach, before, test } from 'node:test';
import { TEST_LOGINS } from '../../dev/sampleHousehold';
import { findFlawedControls } from './support/findFlawedControls';
import { keepControlsUp } from './support/preview';
import { startSampleStage } from './support/sampleStage';

const SMALL_PHONE = { width: 320, height: 568 };
// The middle of a scrim lies under its sheet.
const ABOVE_THE_SHEET = { position: { x: 10, y: 10 } };
// This step follows the tap that opens a player, whose controls would otherwise fade.
const IN_THE_PLAYER = '(in the player)';

/**
 * The controls to tap, from Home, each given as a pattern for its whole name.
 * The screen is checked before each tap.
 */
const WALKS = {
  'Detail and its editor': `.*movie, .* left > .*person.* > Back > Add to playlist > Dismiss >
    Edit > Change poster > Dismiss > Movies > Dismiss`,
  'the Library': `Library > Sort > Dismiss > Filter > Done > Show as list > More for .* > Dismiss >
    TV > .*, series > Back > Studio > .*, clip > Back`,
  Photos: `Library > Photos > Months > Dismiss > .*, photo > Details > Dismiss > Close >
    Albums > .*, album, .* > Back`,
  music: `Library > Music > .*, album > Play > Now playing.* > Sleep timer > Dismiss >
    Queue.* > Dismiss`,
  'feeds in the Library': `Library > Podcasts > .*, podcast > Back > Radio > YouTube > IPTV >
    Group, .* > Dismiss`,
  'the player': `Resume The Keeper.* > ${IN_THE_PLAYER} > Pause >
    Subtitles and audio > Dismiss > Quality.* > Dismiss`,
  'Channels and Search': `Channels > Create channel > Back > Guide > Search > Actor`,
  "a channel's editor": `Channels > Create channel > Change logo > Picture > Done >
    More rules > Dismiss > Leave out(, .*)? > Leave out something else > Done >
    Age limit.* > Dismiss > Number and parking.* > Back`,
  "a channel's clock": `Channels > More for Saturday cartoons > Edit channel >
    Add a block > From, .* > Dismiss > Programmes start.* > Dismiss > Time zone.* > Dismiss`,
  'a playing channel': `Channels > Guide > Watch Movie night > ${IN_THE_PLAYER} > Pause >
    Details > Back > Pause > Close`,
  "a profile's lists": `Menu > Playlists > New playlist > Dismiss > Family evening.* >
    Playlist options > Dismiss > Home > Menu > Favorites > Back > Menu > History > Back >
    Downloads.* > Back`,
  Subscriptions: `Menu > Subscriptions > Add a podcast > Dismiss`,
  Settings: `Menu > Settings > Relay.* > Dismiss > Edit Pip > Dismiss > Connected devices > Dismiss >
    Folders > Add a folder > Movies > Dismiss`,
  'the Profile picker and Connect': `Menu > Switch profile > Robin.* > Dismiss > Use another server >
    Sign out > Enter address > Use a pairing code > Search nearby`,
};

let sample;

before(async () => {
  sample = await startSampleStage();
});
afterEach(() => sample.stage.closeApps());
after(() => sample.stop());

function controlOn(page, pattern) {
  const named = { name: new RegExp(`^${pattern}$`) };
  return page
    .getByRole('button', named)
    .or(page.getByRole('tab', named))
    .or(page.getByRole('radio', named))
    .first();
}

async function flawsAlong(walk) {
  const [login] = TEST_LOGINS;
  const page = await sample.stage.openApp({ login, viewport: SMALL_PHONE });
  const loading = page.getByRole('progressbar', { name: 'Loading' }).first();
  const flaws = [];
  for (const pattern of walk.split(/\s+>\s+/)) {
    if (pattern === IN_THE_PLAYER) {
      await keepControlsUp(page);
      continue;
    }
    const control = controlOn(page, pattern);
    await control.waitFor();
    await loading.waitFor({ state: 'hidden' });
    flaws.push(...(await page.evaluate(findFlawedControls)));
    await control.click(pattern === 'Dismiss' ? ABOVE_THE_SHEET : {});
  }
  return [...new Set(flaws)];
}

test('a nameless control and a small one are both caught', async () => {
  const page = await sample.stage.browser.newPage();
  await page.setContent(`
    <div role="button" style="width: 44px; height: 44px"></div>
    <div role="tab" style="width: 44px; height: 43px">TV</div>`);
  assert.deepEqual(await page.evaluate(findFlawedControls), [
    'A button has no name',
    'TV is 44 × 43',
  ]);
});

for (const [place, walk] of Object.entries(WALKS)) {
  test(`every control in ${place} has a name and a thumb's size`, async () => {
    assert.deepEqual(await flawsAlong(walk), []);
  });
}
