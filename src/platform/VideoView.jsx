import { useEffect, useImperativeHandle, useRef, useState } from 'react';
import { Platform } from 'react-native';
import Video from 'react-native-video';
import { useSystemPause } from './useSystemPause';
import { describeVideoError } from './videoErrors';

const PROGRESS_EVERY_MS = 250;

/** `platform.video.View`; docs/platform.md lists its props. */
export function VideoView({ ref, ...props }) {
  const player = useRef(null);
  const shownUrl = useRef(null);
  const firstSource = useSources(player, props.source);
  const systemPause = useSystemPause(player, props);
  const [textTracks, setTextTracks] = useState([]);

  useImperativeHandle(ref, () => controlsOf(player), []);

  // Android says this again after every seek and stall.
  function handleReadyForDisplay() {
    if (shownUrl.current !== props.source.url) {
      shownUrl.current = props.source.url;
      props.onFirstFrame?.();
    }
  }

  return (
    <Video
      ref={player}
      source={firstSource}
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
      {...pictureInPictureHandlers(player, props)}
      {...systemPause.handlers}
      {...eventHandlers(props, systemPause.setStalled)}
    />
  );
}

/**
 * Gives the first source, and loads each later address through the ref, because
 * Android applies no props while in picture-in-picture.
 */
function useSources(player, source) {
  const [first] = useState(() => toPlayerSource(source));
  const loadedUrl = useRef(source.url);

  useEffect(() => {
    if (loadedUrl.current !== source.url) {
      loadedUrl.current = source.url;
      player.current.setSource(toPlayerSource(source));
    }
  }, [player, source]);

  return first;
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

/**
 * iOS waits to hear that the app is ready to take the picture back. The library
 * passes that on only when it changes, so it is reset each time
 * picture-in-picture starts.
 */
function pictureInPictureHandlers(player, { onPictureInPicture }) {
  const sayReady = isReady =>
    player.current.restoreUserInterfaceForPictureInPictureStopCompleted(
      isReady,
    );
  return {
    onPictureInPictureStatusChanged({ isActive }) {
      if (isActive) {
        sayReady(false);
      }
      onPictureInPicture?.(isActive);
    },
    onRestoreUserInterfaceForPictureInPictureStop: () => sayReady(true),
  };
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
