import { describeError } from '../../api/ApiError';
import { burnedIdOf, choiceOf } from '../../lib/trackChoice';
import { rememberTracks } from './trackMemory';

/** The id of the chosen subtitles, where they are text for the player to draw. */
export const textSubtitleIdOf = ({ subtitle }) =>
  subtitle && !subtitle.isPicture ? subtitle.id : null;

export const textSubtitlesOf = stream =>
  stream.subtitleTracks.filter(track => !track.isPicture);

/** A player's audio and subtitles. The picture never waits for subtitles. */
export function createTracks({ platform, profileValues, state, recovery }) {
  let cueLoading = new AbortController();

  function remember(choice) {
    const trackChoices = { ...state.get().trackChoices, ...choice };
    rememberTracks(profileValues, state.get().item, trackChoices);
    return trackChoices;
  }

  function chooseAudio(track) {
    const trackChoices = remember({ audio: choiceOf(track) });
    return track.id === state.get().stream.audioTrackId
      ? state.update({ trackChoices })
      : recovery.change({ trackChoices });
  }

  /** `subtitle` is one of the stream's tracks, or null for Off. */
  function chooseSubtitle(subtitle) {
    const trackChoices = remember({ subtitle: subtitle && choiceOf(subtitle) });
    return burnedIdOf(subtitle) === burnedIdOf(state.get().subtitle)
      ? state.update({ trackChoices, subtitle, subtitleDelaySec: 0 })
      : recovery.change({ trackChoices, subtitle });
  }

  async function loadCues(trackId) {
    const { source, subtitle } = state.get();
    cueLoading.abort();
    cueLoading = new AbortController();
    const { signal } = cueLoading;
    state.update({ cues: null });
    try {
      const cues = trackId && (await source.cuesOf(subtitle, { signal }));
      if (cues && !signal.aborted) {
        state.update({ cues });
      }
    } catch (error) {
      if (!signal.aborted) {
        state.update({ subtitle: null });
        state.notify(`The subtitles didn't load. ${describeError(error)}`);
      }
    }
  }

  // Outside the app only the system draws subtitles, and only from HLS. Android
  // takes no choice of track while in picture-in-picture.
  const lacksSystemSubtitles = now =>
    platform.os === 'ios' &&
    (now.isAirPlay || now.isPictureInPicture) &&
    now.stream?.method === 'direct' &&
    textSubtitleIdOf(now) !== null;

  state.watch(textSubtitleIdOf, loadCues);
  state.watch(
    lacksSystemSubtitles,
    lacks => lacks && recovery.change({ needsHls: true }),
  );

  return {
    chooseAudio,
    chooseSubtitle,
    setSubtitleDelay: subtitleDelaySec => state.update({ subtitleDelaySec }),
  };
}
