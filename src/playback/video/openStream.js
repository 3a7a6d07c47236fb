import {
  audioTrackFor,
  burnedIdOf,
  subtitleTrackFor,
} from '../../lib/trackChoice';

const STREAM_DEFAULTS = {
  durationSec: 0,
  rungs: [],
  audioTracks: [],
  audioTrackId: null,
  subtitleTracks: [],
  chapters: [],
  previews: null,
};

/**
 * Opens a stream in the viewer's languages, and resolves to `{ stream, subtitle }`.
 * The track ids in `request` are remembered from an earlier episode. If this one
 * numbers its tracks differently, it is opened again with the right ids.
 */
export async function openStream(source, request, trackChoices) {
  const open = async body => ({
    ...STREAM_DEFAULTS,
    ...(await source.open(body)),
  });
  const stream = await open(request);
  const audio = audioTrackFor(stream.audioTracks, trackChoices.audio);
  const subtitle = subtitleTrackFor(
    stream.subtitleTracks,
    trackChoices.subtitle,
    audio,
  );
  const audioTrackId = audio?.id ?? null;
  const burnSubtitleId = burnedIdOf(subtitle);
  if (
    audioTrackId === stream.audioTrackId &&
    burnSubtitleId === request.burnSubtitleId
  ) {
    return { stream, subtitle };
  }
  source.close?.(stream);
  return {
    stream: await open({ ...request, audioTrackId, burnSubtitleId }),
    subtitle,
  };
}
