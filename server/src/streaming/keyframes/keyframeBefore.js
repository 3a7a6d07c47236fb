import { inputArgs } from '../../ffmpeg/inputArgs';

// Broadcasts and discs have a keyframe within 3 s. Other files may need longer.
const LOOK_BACK_SEC = [3, 30];
// Sound and picture for one moment can lie this far apart in the file.
const MUXING_SKEW_SEC = 0.5;
const TIMEOUT_MS = 45_000;

/** In these containers a seek lands between keyframes, and the picture begins too late. */
export const hasNoSeekIndex = probe =>
  probe.video !== null && ['ts', 'mpeg'].includes(probe.container);

/** The position to open such a file at, so as to have a picture by `timeSec`. */
export async function keyframeBefore(
  ffmpeg,
  { input, probe, timeSec, signal },
) {
  const until = probe.startSec + timeSec;
  for (const backSec of LOOK_BACK_SEC.filter(span => span < timeSec)) {
    const report = await ffmpeg.run(
      [
        ...['-select_streams', `${probe.video.index}`, '-of', 'json'],
        ...['-show_entries', 'packet=pts_time,dts_time,flags'],
        '-read_intervals',
        `${(until - backSec).toFixed(3)}%${until.toFixed(3)}`,
        ...inputArgs(input),
      ],
      { program: 'ffprobe', signal, timeoutMs: TIMEOUT_MS },
    );
    const keyframe = JSON.parse(report).packets?.findLast(
      packet => packet.flags.startsWith('K') && packet.dts_time,
    );
    if (keyframe) {
      return Number(keyframe.dts_time) - probe.startSec - MUXING_SKEW_SEC;
    }
  }
  return timeSec - LOOK_BACK_SEC.at(-1);
}
