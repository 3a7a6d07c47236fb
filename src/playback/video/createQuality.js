import {
  isWorthMeasuring,
  nextQuality,
  rungBelow,
  sampleBytesFor,
} from './autoQuality';
import { isWaiting } from './playerState';
import { streamRequest } from './streamRequest';

const HEAD_START_SEC = 3;

/**
 * The viewer's choice of quality, and Auto's choice of rung. A rung is one of
 * the qualities that the server offers for a stream, with its bitrate.
 */
export function createQuality({
  platform,
  session,
  state,
  playhead,
  recovery,
}) {
  const tooSlowToConvert = new Set();

  function choose(quality) {
    const playing = state.get().stream.quality;
    if (quality === 'auto') {
      state.update({ quality, autoQuality: playing });
      return adaptToConnection();
    }
    return quality === playing
      ? state.update({ quality })
      : recovery.change({ quality });
  }

  async function adaptToSlowServer() {
    const { quality, stream } = state.get();
    const lower = rungBelow(stream.rungs, stream.quality);
    const { name } = session.get().server;
    const cause = `${name} can't convert this video fast enough`;
    const isFirstTime = !tooSlowToConvert.has(stream.quality);
    tooSlowToConvert.add(stream.quality);
    if (quality === 'auto' && lower) {
      state.notify(`${cause}, so it now plays at ${lower.quality}.`);
      await recovery.change({ autoQuality: lower.quality });
    } else if (isFirstTime) {
      state.notify(
        lower ? `${cause}. Try a lower quality.` : `${cause}, so it may pause.`,
      );
    }
  }

  // A Cast display has its own connection, which the phone can't measure.
  const isAutoOn = stream => {
    const now = state.get();
    return now.stream === stream && now.quality === 'auto' && !now.isCasting;
  };

  /** Lets the server get ahead on a rung, so that moving to it is quick. */
  async function giveHeadStart(autoQuality) {
    const now = { ...state.get(), autoQuality };
    const startSec = playhead.get().positionSec + HEAD_START_SEC * now.rate;
    now.source.prepare?.(await streamRequest(platform, now, startSec));
    await new Promise(resolve => setTimeout(resolve, HEAD_START_SEC * 1000));
  }

  async function adaptToConnection() {
    const { source, stream } = state.get();
    const { quality } = stream;
    const rungs = stream.rungs.filter(
      rung =>
        !tooSlowToConvert.has(rung.quality) ||
        !rungBelow(stream.rungs, rung.quality),
    );
    if (
      !isAutoOn(stream) ||
      !source.measure ||
      !isWorthMeasuring(rungs, quality)
    ) {
      return;
    }
    const { bitrate } = stream.rungs.find(rung => rung.quality === quality);
    const bitsPerSec = await source.measure(sampleBytesFor(bitrate));
    if (bitsPerSec === null || !isAutoOn(stream)) {
      return;
    }
    const isStalled = isWaiting(state.get());
    const autoQuality = nextQuality({ rungs, quality, bitsPerSec, isStalled });
    if (autoQuality !== quality && !isStalled) {
      await giveHeadStart(autoQuality);
    }
    if (autoQuality !== quality && isAutoOn(stream)) {
      await recovery.change({ autoQuality });
    }
  }

  /** Changes the rung if need be. `status` is the source's, if it gives one. */
  function review(status) {
    const isConverting = state.get().stream.method === 'transcode';
    return isConverting && status?.isKeepingUp === false
      ? adaptToSlowServer()
      : adaptToConnection();
  }

  return { choose, review };
}
