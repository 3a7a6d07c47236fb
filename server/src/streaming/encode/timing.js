/**
 * The filters that make separate runs of the encoder agree on where each video
 * frame and each AAC frame falls. Their `span` is in seconds by ffmpeg's clock:
 * `{ fromSec, toSec }` is what the run covers, and `{ trackStartSec,
 * trackEndSec }` is what the track has.
 */
import { SAMPLE_RATE, stereoOf } from './audioArgs';

const AAC_FRAME_SAMPLES = 1024;
// The length that a file states can be out by this much.
const SLACK_SEC = 3;
// A broadcast recording can begin this long before its first whole frame.
const VIDEO_START_WITHIN_SEC = 10;
const AUDIO_START_WITHIN_SEC = 1;
const LAST_AUDIO_FRAMES_SEC = 0.1;

const samples = seconds => Math.round(seconds * SAMPLE_RATE);

/**
 * Moves a first frame that comes late back to `pts`, so that the next filter
 * fills the hole. ffmpeg builds its filters anew when a broadcast changes
 * format, and a first frame that far in stays where it is.
 */
function startAt(pts, { fromSec, trackStartSec }, withinSec) {
  const latestSec = Math.max(fromSec, trackStartSec) + withinSec;
  return `'if(eq(N,0)*lt(T,${latestSec}),min(PTS,${pts}),PTS)'`;
}

const paddingSec = ({ toSec, trackEndSec }) =>
  (Math.max(0, toSec - trackEndSec) + SLACK_SEC).toFixed(3);

/** Gives `rate` frames a second all through the span, whatever the track has. */
export const videoTiming = (span, rate) => [
  `setpts=${startAt(`${span.fromSec}/TB`, span, VIDEO_START_WITHIN_SEC)}`,
  `fps=${rate}:eof_action=pass`,
  `tpad=stop_mode=clone:stop_duration=${paddingSec(span)}`,
  `trim=start_pts=${Math.round(span.fromSec * rate)}`,
  `trim=end_pts=${Math.max(1, Math.round(span.toSec * rate))}`,
];

function soundFrom(track, span, firstSample) {
  const stopsEarly = span.trackEndSec < span.toSec - SLACK_SEC;
  const lastSample = samples(span.trackEndSec - LAST_AUDIO_FRAMES_SEC);
  if (stopsEarly && firstSample >= lastSample) {
    return [`anullsrc=r=${SAMPLE_RATE}:cl=stereo`, `asetpts=N+${firstSample}`];
  }
  return [
    stereoOf(track),
    `atrim=start_pts=${firstSample}`,
    `asetpts=${startAt(firstSample, span, AUDIO_START_WITHIN_SEC)}`,
    'aresample=async=1',
    // ffmpeg would learn that the track is over only at the end of the file.
    ...(stopsEarly ? [`atrim=end_pts=${lastSample}`] : []),
    `apad=pad_dur=${paddingSec(span)}`,
  ];
}

/**
 * A chain that gives stereo all through the span, with silence where the track
 * has nothing. AAC frames are counted from `itemStartSec`, the item's start.
 */
export function timedAudio(track, span, itemStartSec) {
  const framesBefore = Math.ceil(
    samples(span.fromSec - itemStartSec) / AAC_FRAME_SAMPLES,
  );
  const firstSample = samples(itemStartSec) + framesBefore * AAC_FRAME_SAMPLES;
  return [
    ...soundFrom(track, span, firstSample),
    `atrim=end_pts=${samples(span.toSec)}`,
  ].join(',');
}
