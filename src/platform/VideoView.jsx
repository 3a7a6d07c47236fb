import { useImperativeHandle, useRef, useState } from 'react';
import { Platform } from 'react-native';
import Video from 'react-native-video';
import { useSystemPause } from './useSystemPause';
import { describeVideoError } from './videoErrors';

const PROGRESS_EVERY_MS = 250;

/** `platform.video.View`; docs/platform.md lists its props. */
export function VideoView({ ref, ...props }) {
  const player = useRef(null);
  const shownUrl = useRef(null);
  const source = usePlayerSource(props.source);
  const systemPause = useSystemPause(player, props);
  const [textTracks, setTextTracks] = useState([]);

  useImperativeHandle(ref, () => controlsOf(player), []);

  // Android says this again after every seek and stall.
  function handleReadyForDisplay() {
    if (shownUrl.current !== source.uri) {
      shownUrl.current = source.uri;
      props.onFirstFrame?.();
    }
  }

  return (
    <Video
      ref={player}
      source={source}
      style={props.style}
      paused={props.paused}
      rate={props.rate}
      muted={props.muted}
      resizeMode={props.fit ?? 'contain'}
      selectedAudioTrack={audioTrackAt(props.audioIndex)}
      selectedTextTrack={textTrackOf(textTracks[props.subtitleIndex])}
      enterPictureInPictureOnLeave={props.autoPictureInPicture}
      ignoreSilentSwitch="ignore"
      playWhenInactive
      shutterColor="transparent"
      progressUpdateInterval={PROGRESS_EVERY_MS}
      onReadyForDisplay={handleReadyForDisplay}
      onTextTracks={event => setTextTracks(event.textTracks)}
      onRestoreUserInterfaceForPictureInPictureStop={() =>
        player.current.restoreUserInterfaceForPictureInPictureStopCompleted(
          true,
        )
      }
      {...systemPause.handlers}
      {...eventHandlers(props, systemPause.setStalled)}
    />
  );
}

/** Any change to its source reloads the player, so only a new address counts. */
function usePlayerSource(source) {
  const [loaded, setLoaded] = useState(() => toPlayerSource(source));
  if (loaded.uri !== source.url) {
    setLoaded(toPlayerSource(source));
  }
  return loaded;
}

const toPlayerSource = source => ({
  uri: source.url,
  type: source.isHls ? 'm3u8' : undefined,
  // Left out at 0, so that a live stream starts at its live edge.
  startPosition: source.startSec
    ? Math.round(source.startSec * 1000)
    : undefined,
  // No artwork: iOS would hold the video back until it had fetched that.
  metadata: { title: source.title, subtitle: source.subtitle ?? undefined },
});

const controlsOf = player => ({
  seek: positionSec => player.current?.seek(positionSec),
  play: () => player.current?.resume(),
  pause: () => player.current?.pause(),
  enterPictureInPicture: () => player.current?.enterPictureInPicture(),
});

const audioTrackAt = index =>
  Number.isInteger(index)
    ? { type: 'index', value: index }
    : { type: 'system' };

function textTrackOf(track) {
  if (!track) {
    return { type: 'disabled' };
  }
  // On Android, choosing by index only ever finds the first rendition.
  return Platform.OS === 'android'
    ? { type: 'title', value: track.title }
    : { type: 'index', value: track.index };
}

const eventHandlers = (props, setStalled) => ({
  onLoadStart: () => setStalled(true),
  onLoad: ({ duration, naturalSize: { width, height } }) =>
    props.onLoad?.({ durationSec: duration > 0 ? duration : 0, width, height }),
  onProgress: ({ currentTime, playableDuration }) =>
    props.onProgress?.({
      positionSec: currentTime,
      bufferedSec: playableDuration,
    }),
  onSeek: ({ seekTime }) =>
    props.onProgress?.({ positionSec: seekTime, bufferedSec: seekTime }),
  onPictureInPictureStatusChanged: ({ isActive }) =>
    props.onPictureInPicture?.(isActive),
  onExternalPlaybackChange: ({ isExternalPlaybackActive }) =>
    props.onAirPlay?.(isExternalPlaybackActive),
  onBuffer({ isBuffering }) {
    setStalled(isBuffering);
    props.onBuffering?.(isBuffering);
  },
  onEnd() {
    setStalled(true);
    props.onEnd?.();
  },
  onError({ error }) {
    setStalled(true);
    props.onError?.(describeVideoError(error));
  },
});
