import {
  languageName,
  languageTag,
  UNKNOWN_LANGUAGE,
} from '../subtitles/languages';
import { whatIsSent } from './ladder';
import { mediaTypeOf, PLAYLIST_TYPE } from '../http/mediaTypes';

function describeAudio(track) {
  const { index, title, codec, channels, isDefault } = track;
  const lang = languageTag(track.lang) ?? UNKNOWN_LANGUAGE;
  const name = languageName(lang);
  return { id: `${index}`, lang, name, title, codec, channels, isDefault };
}

/** What the app is told of a choice. */
export function describeChoice({ version, plan, rungs, originalBlockedBy }) {
  const [file] = version.files;
  const isDirect = plan.method === 'direct';
  const { width, height } = whatIsSent(version, plan);
  const audioTracks = file.probe.audio.map(describeAudio);
  return {
    contentType: isDirect ? mediaTypeOf(file.probe) : PLAYLIST_TYPE,
    segmentFormat: plan.segmentFormat ?? null,
    method: plan.method,
    quality: plan.quality,
    rungs,
    originalBlockedBy,
    versionId: version.id,
    durationSec: version.durationSec,
    width,
    height,
    audioTracks,
    audioTrackId: audioTracks[plan.audioNo]?.id ?? null,
  };
}
