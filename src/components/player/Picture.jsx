import { StyleSheet } from 'react-native';
import { useServices } from '../../hooks/useServices';
import { useStore } from '../../hooks/useStore';
import {
  textSubtitleIdOf,
  textSubtitlesOf,
} from '../../playback/video/createTracks';
import {
  isOnTelevision,
  isRunning,
  isSoundOnly,
} from '../../playback/video/playerState';
import { Still } from './Still';

/** Where the app's own subtitles can't be seen, the system draws them. */
function systemSubtitleIndexOf(now) {
  const id = textSubtitleIdOf(now);
  return id && now.media.isHls && (now.isPictureInPicture || now.isAirPlay)
    ? textSubtitlesOf(now.stream).findIndex(track => track.id === id)
    : null;
}

/**
 * An original file holds every language, and by itself the system would pick
 * the phone's.
 */
function audioIndexOf({ media, stream }) {
  const index = stream?.audioTracks.findIndex(
    ({ id }) => id === stream.audioTrackId,
  );
  return !media.isHls && index >= 0 ? index : null;
}

/**
 * The video. Its still picture covers it until the first frame, and while it
 * plays on another screen.
 */
export function Picture({ player }) {
  const { View: VideoView } = useServices().platform.video;
  const now = useStore(player.state);
  const { media, isCasting } = now;
  const isElsewhere = isOnTelevision(now);

  return (
    <>
      {media && !isCasting && (
        <VideoView
          key={media.viewNo}
          ref={player.viewRef}
          source={media}
          paused={!isRunning(now)}
          rate={now.rate}
          fit={now.fit}
          audioIndex={audioIndexOf(now)}
          subtitleIndex={systemSubtitleIndexOf(now)}
          autoPictureInPicture={isRunning(now)}
          style={StyleSheet.absoluteFill}
          {...player.events}
        />
      )}
      {(!now.hasStarted || isElsewhere || isSoundOnly(now)) && (
        <Still
          url={now.stillUrl}
          isDimmed={isElsewhere}
          isUncropped={isSoundOnly(now)}
        />
      )}
    </>
  );
}
