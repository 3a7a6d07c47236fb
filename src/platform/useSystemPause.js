import { useEffect, useRef } from 'react';

const SETTLE_MS = 300;

/**
 * Calls `onPausedChange` when the system, not the app, pauses or resumes.
 *
 * The player says "not playing" for a stall, an error and the end too, and
 * names the cause only afterwards. So a stop counts as a pause once a moment
 * has passed with no `setStalled(true)`.
 */
export function useSystemPause(player, { paused, onPausedChange }) {
  const isStalled = useRef(false);
  const timer = useRef(null);

  useEffect(() => () => clearTimeout(timer.current), [paused]);

  function report(isPaused) {
    if (isPaused !== Boolean(paused)) {
      onPausedChange?.(isPaused);
    }
  }

  function onPlaybackStateChanged({ isPlaying, isSeeking }) {
    clearTimeout(timer.current);
    if (isPlaying) {
      isStalled.current = false;
    }
    if (!isSeeking) {
      timer.current = setTimeout(
        () => !isStalled.current && report(!isPlaying),
        SETTLE_MS,
      );
    }
  }

  // The library reports a call or unplugged headphones, and plays on.
  function interrupt() {
    player.current?.pause();
    report(true);
  }

  return {
    setStalled(value) {
      isStalled.current = value;
    },
    handlers: {
      onPlaybackStateChanged,
      onAudioBecomingNoisy: interrupt,
      onAudioFocusChanged: ({ hasAudioFocus }) => !hasAudioFocus && interrupt(),
    },
  };
}
