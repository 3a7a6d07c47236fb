import TrackPlayer, { Event, State } from 'react-native-track-player';

const RESTART_AFTER_SEC = 3;

// Ready and Error are left out: neither says that the listener paused.
const STATES = {
  [State.None]: 'idle',
  [State.Stopped]: 'idle',
  [State.Loading]: 'buffering',
  [State.Buffering]: 'buffering',
  [State.Paused]: 'paused',
  [State.Playing]: 'playing',
  [State.Ended]: 'ended',
};

const on = TrackPlayer.addEventListener;

/** The lock screen's and headphones' buttons only raise events. */
export function answerMediaButtons() {
  on(Event.RemotePlay, () => TrackPlayer.play());
  on(Event.RemotePause, () => TrackPlayer.pause());
  on(Event.RemoteStop, () => TrackPlayer.pause());
  on(Event.RemotePlayPause, async () =>
    TrackPlayer.setPlayWhenReady(!(await TrackPlayer.getPlayWhenReady())),
  );
  on(Event.RemoteSeek, ({ position }) => TrackPlayer.seekTo(position));
  on(Event.RemoteNext, () => TrackPlayer.skipToNext());
  on(Event.RemotePrevious, async () => {
    const { position } = await TrackPlayer.getProgress();
    return position > RESTART_AFTER_SEC
      ? TrackPlayer.seekTo(0)
      : TrackPlayer.skipToPrevious();
  });
}

export function forwardPlayerEvents(emit) {
  on(Event.PlaybackState, ({ state }) => {
    if (STATES[state]) {
      emit({ type: 'state', state: STATES[state] });
    }
  });
  on(Event.PlaybackActiveTrackChanged, ({ index, track }) => {
    if (track) {
      emit({ type: 'track', index, id: track.id });
    }
  });
  on(Event.PlaybackProgressUpdated, ({ track, position, duration }) =>
    emit({
      type: 'progress',
      index: track,
      positionSec: position,
      durationSec: duration,
    }),
  );
  on(Event.PlaybackError, ({ message, error }) =>
    emit({ type: 'error', detail: message ?? error }),
  );
}
