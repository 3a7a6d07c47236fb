import { waitFor } from '../../../server/test/support/waitFor';
import { button } from './app';

/** Taps Detail's main button, and resolves to where the picture starts. */
export async function pressPlay(page, name = /^Play/) {
  await button(page, name).first().click();
  return untilDecoding(page);
}

/** Waits until frames are being decoded at or past `fromSec`, and gives that position. */
export async function untilDecoding(page, fromSec = 0) {
  const read = () =>
    page.locator('video').evaluate(video => ({
      isReady: !video.seeking && video.readyState >= video.HAVE_CURRENT_DATA,
      positionSec: video.currentTime,
      frameCount: video.getVideoPlaybackQuality().totalVideoFrames,
    }));
  const first = await waitFor(async () => {
    const now = await read();
    return now.isReady && now.positionSec >= fromSec && now;
  });
  await waitFor(async () => {
    const now = await read();
    return (
      now.frameCount > first.frameCount && now.positionSec > first.positionSec
    );
  });
  return first.positionSec;
}

export const positionSecOf = page =>
  page.locator('video').evaluate(video => video.currentTime);

/** Waits until the player has a picture this many pixels high. */
export const untilPictureHeight = (page, heightPx) =>
  page.waitForFunction(wanted => {
    const video = document.querySelector('video');
    return (
      video?.videoHeight === wanted &&
      video.readyState >= video.HAVE_CURRENT_DATA
    );
  }, heightPx);

/** Pauses as a headset would, which brings the controls up and keeps them there. */
export async function pause(page) {
  await page.locator('video').evaluate(video => video.pause());
  await button(page, 'Play').waitFor();
}

export const resume = page => button(page, 'Play').click();

/** Taps the seek bar at a position. The controls must be up. */
export async function seekTo(page, positionSec) {
  const bar = page.getByRole('slider', { name: 'Position' });
  const durationSec = await bar.getAttribute('aria-valuemax');
  const { width, height } = await bar.boundingBox();
  await bar.click({
    position: { x: (width * positionSec) / durationSec, y: height / 2 },
  });
}

/** Picks a row of one of the player's menus. */
export async function choose(page, menu, row) {
  await button(page, menu).click();
  await page.getByRole('radio', { name: row }).click();
}
