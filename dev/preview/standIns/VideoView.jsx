import { useEffect, useEffectEvent, useImperativeHandle, useRef } from 'react';
import { View } from 'react-native';
import { attachSource, durationOf, playElement } from './attachSource';

const FILL = { position: 'absolute', width: '100%', height: '100%' };

/** `platform.video.View` on a video element. */
export function VideoView({ ref, ...props }) {
  const { source, paused, rate = 1, fit = 'contain', subtitleIndex } = props;
  const video = useRef(null);

  useImperativeHandle(ref, () => controlsOf(video.current), []);
  usePictureInPicture(video, props.onPictureInPicture);

  const reportError = useEffectEvent(error => props.onError?.(error));
  const attach = useEffectEvent(() =>
    attachSource(video.current, source, reportError),
  );
  useEffect(() => attach(), [source.url]);

  useEffect(() => {
    if (paused) {
      video.current.pause();
    } else {
      playElement(video.current);
    }
  }, [paused, source.url]);

  useEffect(() => {
    video.current.defaultPlaybackRate = rate;
    video.current.playbackRate = rate;
  }, [rate]);

  const showSubtitle = () => selectTextTrack(video.current, subtitleIndex);
  useEffect(showSubtitle, [subtitleIndex]);

  return (
    <View style={props.style}>
      <video
        ref={video}
        crossOrigin="anonymous"
        playsInline
        muted={props.muted}
        style={{ ...FILL, objectFit: fit }}
        onCanPlayThrough={showSubtitle}
        {...eventHandlers(props)}
      />
    </View>
  );
}

function controlsOf(element) {
  return {
    seek(positionSec) {
      element.currentTime = positionSec;
    },
    play: () => playElement(element),
    pause: () => element.pause(),
    enterPictureInPicture: () =>
      element.requestPictureInPicture().catch(console.warn),
  };
}

function usePictureInPicture(video, onChange) {
  useEffect(() => {
    video.current.onenterpictureinpicture = () => onChange?.(true);
    video.current.onleavepictureinpicture = () => onChange?.(false);
  }, [video, onChange]);
}

function selectTextTrack(element, chosenIndex) {
  [...element.textTracks]
    .filter(track => track.kind === 'subtitles')
    .forEach((track, index) => {
      track.mode = index === chosenIndex ? 'showing' : 'disabled';
    });
}

function eventHandlers(props) {
  const reportProgress = ({ target }) =>
    target.readyState > HTMLMediaElement.HAVE_METADATA &&
    props.onProgress?.({
      positionSec: target.currentTime,
      bufferedSec: bufferedEnd(target),
    });
  const reportSystemPause = ({ target }) =>
    !target.ended &&
    !target.error &&
    target.paused !== Boolean(props.paused) &&
    props.onPausedChange?.(target.paused);

  return {
    onLoadedMetadata: ({ target }) =>
      props.onLoad?.({
        durationSec: durationOf(target),
        width: target.videoWidth,
        height: target.videoHeight,
      }),
    onLoadedData: () => props.onFirstFrame?.(),
    onTimeUpdate: reportProgress,
    onSeeked: reportProgress,
    onWaiting: () => props.onBuffering?.(true),
    onCanPlay: () => props.onBuffering?.(false),
    onPlay: reportSystemPause,
    onPause: reportSystemPause,
    onEnded: () => props.onEnd?.(),
  };
}

function bufferedEnd({ buffered, currentTime }) {
  for (let index = 0; index < buffered.length; index++) {
    if (
      buffered.start(index) <= currentTime &&
      currentTime <= buffered.end(index)
    ) {
      return buffered.end(index);
    }
  }
  return currentTime;
}
