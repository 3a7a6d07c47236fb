import {
  audioTrackFor,
  burnedIdOf,
  subtitleTrackFor,
} from '../../lib/trackChoice';

const PLAIN_STREAM = {
  durationSec: 0,
  rungs: [],
  audioTracks: [],
  audioTrackId: null,
  subtitleTracks: [],
  chapters: [],
  previews: null,
};

/**
 * `{ stream, subtitle }` in the viewer's languages. A request can only guess at
 * their tracks from an earlier episode, so a wrong guess is asked again.
 */
export async function openStream(source, request, trackChoices) {
  const open = async body => ({
    ...PLAIN_STREAM,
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
