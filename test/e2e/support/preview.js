// Steers and reads the preview's stand-ins for the phone's own parts.
import { waitFor } from '../../../server/test/support/waitFor';

/** Changes the phone's surroundings, as in `{ network: 'cellular' }`. */
export const setConditions = (page, conditions) =>
  page.evaluate(changes => window.porchlightPreview.set(changes), conditions);

/** With a screen reader on, the player's controls come up and never fade. */
export const keepControlsUp = page =>
  page.evaluate(() => window.porchlightPreview.setScreenReader(true));

export const openLink = (page, link) =>
  page.evaluate(url => window.porchlightPreview.openLink(url), link);

export const filePathsOf = page =>
  page.evaluate(() => window.porchlightPreview.filePaths());

export const audioOf = page =>
  page.evaluate(() => window.porchlightPreview.audio());

export const untilAlerted = page =>
  waitFor(() => page.evaluate(() => window.porchlightPreview.alerts.length));

/** Resolves to the audio player's state, once it plays past this position. */
export const untilHeardPast = (page, positionSec) =>
  waitFor(async () => {
    const audio = await audioOf(page);
    return audio.isPlaying && audio.positionSec > positionSec && audio;
  });
