import { textSubtitleIdOf, textSubtitlesOf } from './createTracks';
import { mediaOf } from './mediaOf';

function displayMediaOf(now) {
  const { source, stream, media } = now;
  const addressOf = source.displayAddressOf ?? source.addressOf;
  return {
    ...mediaOf(now, addressOf, media.startSec),
    isLive: stream.durationSec === 0,
    isFmp4: stream.segmentFormat === 'fmp4',
    subtitles: textSubtitlesOf(stream).map(({ id, url, name, lang }) => ({
      id,
      url: addressOf(url),
      name,
      lang,
    })),
    subtitleId: textSubtitleIdOf(now),
  };
}

/** Moves a player to a Cast display while one is connected, and back again. */
export function createCasting({ cast, state, recovery, events }) {
  let lastPlayback = cast.current().playback;
  let isHandingBack = false;

  async function load() {
    state.update({ isPaused: false });
    await cast
      .load(displayMediaOf(state.get()))
      .catch(() => events.onError({ kind: 'network' }));
  }

  function move(isCasting) {
    // When a display is switched off, the video pauses. The phone may be in a pocket.
    const isLost = !isCasting && !isHandingBack;
    isHandingBack = false;
    state.update({
      isCasting,
      media: null,
      isAirPlay: false,
      isPictureInPicture: false,
      phase: 'opening',
      ...(isLost && { isPaused: true }),
    });
    recovery.reopen();
  }

  function onPlaybackChange(playback) {
    events.onBuffering(playback === 'buffering');
    if (playback === 'ended') {
      events.onEnd();
    } else if (playback === 'failed') {
      events.onError({ kind: 'format' });
    } else if (playback !== 'buffering') {
      events.onPausedChange(playback !== 'playing');
    }
  }

  function onCastChange({ connection, playback, positionSec }) {
    const isCasting = connection === 'connected';
    const hasPlaybackChanged = playback !== lastPlayback;
    lastPlayback = playback;
    if (isCasting !== state.get().isCasting) {
      move(isCasting);
      return;
    }
    if (isCasting && ['playing', 'paused'].includes(playback)) {
      events.onFirstFrame();
      events.onProgress({ positionSec });
    }
    if (isCasting && hasPlaybackChanged) {
      onPlaybackChange(playback);
    }
  }

  const isOnDisplay = () =>
    state.get().isCasting && state.get().phase === 'playing';

  state.watch(
    ({ media }) => media,
    media => media && state.get().isCasting && load(),
  );
  // The display would play on from its buffer. One that holds nothing may refuse.
  state.watch(
    ({ phase }) => phase === 'idle',
    isIdle => isIdle && state.get().isCasting && cast.pause().catch(() => {}),
  );
  state.watch(textSubtitleIdOf, id => isOnDisplay() && cast.setSubtitle(id));
  // Stop on the display's own remote unloads the stream, so Play needs a new one.
  state.watch(
    ({ isPaused }) => isPaused,
    isPaused =>
      !isPaused &&
      isOnDisplay() &&
      lastPlayback === 'idle' &&
      recovery.reopen(),
  );

  return {
    stop: cast.subscribe(onCastChange),

    /** Leaves the display and carries on playing on the phone. */
    handBack() {
      isHandingBack = true;
      return cast.disconnect();
    },
  };
}
