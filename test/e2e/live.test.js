import { after, afterEach, before, beforeEach, test } from 'node:test';
import {
  H264_AAC,
  icyStation,
  m3uOf,
  onAir,
  PICTURE_AND_TONE,
  programme,
  recording,
  TONE,
  xmltvOf,
} from '../../server/test/live/sources';
import { startSite } from '../../server/test/support/site';
import { waitFor } from '../../server/test/support/waitFor';
import { button, openSegment } from './support/app';
import { pause, untilDecoding, untilPictureHeight } from './support/player';
import { untilHeardPast } from './support/preview';
import { startStage } from './support/stage';

let stage;
let site;
let page;

before(async () => {
  [stage, site] = await Promise.all([startStage(), startSite()]);
});
beforeEach(async () => {
  page = await stage.openApp();
});
afterEach(() => stage.closeApps());
after(async () => {
  await stage.stop();
  site.stop();
});

const subscribe = fields =>
  stage.server.owner.post('/subscriptions', fields).expect(201);

test('a station plays from the Library, and Now playing names its song', async () => {
  const sound = await recording('tone.mp3', TONE);
  const stream = site.serve(
    '/stream',
    icyStation(sound, { name: 'Harbour FM', song: 'Ada - Yew' }),
  );
  await subscribe({
    type: 'radio',
    sourceUrl: site.serve('/fm.pls', `[playlist]\nFile1=${stream}`),
  });
  await openSegment(page, 'Radio');
  await button(page, 'Harbour FM, radio station').click();
  await untilHeardPast(page, 0.5);
  await button(page, /^Now playing/).click();
  await page.getByText('Ada - Yew').waitFor();
});

test('an MPEG-TS channel plays, and channel up lets it go for an HLS one', async () => {
  const first = onAir(await recording('one.ts', PICTURE_AND_TONE, H264_AAC));
  site.serve(
    '/part.ts',
    await recording('two.ts', PICTURE_AND_TONE, H264_AAC, '-s 320x240'),
  );
  const second =
    '#EXTM3U\n#EXT-X-TARGETDURATION:20\n#EXTINF:20,\npart.ts\n#EXT-X-ENDLIST';
  const playlist = m3uOf([
    ['Coast One', site.serve('/one.ts', first), 'tvg-id="one"'],
    ['Coast Two', site.serve('/two.m3u8', second)],
  ]);
  const guide = xmltvOf(
    programme('one', 'Tides', -10, 60),
    programme('one', 'Boats', 60, 90),
  );
  await subscribe({
    type: 'iptv',
    sourceUrl: site.serve('/list', playlist),
    guideUrl: site.serve('/guide', guide),
  });
  await openSegment(page, 'IPTV');
  await button(
    page,
    /^Coast One, TV channel, now Tides, Next at .* Boats/,
  ).click();
  await untilDecoding(page);
  await pause(page);
  await button(page, 'Channel up, Coast Two').click();
  await untilPictureHeight(page, 240);
  await untilDecoding(page);
  await waitFor(() => first.open.size === 0);
});
