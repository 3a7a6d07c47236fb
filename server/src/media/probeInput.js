import { inputArgs } from '../ffmpeg/inputArgs';
import { readProbe } from '../ffmpeg/readProbe';

const TIMEOUT_MS = 45_000;
const REPORT = [
  '-of json -show_format -show_streams -show_chapters',
  // A header can call a video progressive when its frames are interlaced.
  '-show_entries frame=interlaced_frame -read_intervals %+#3',
].flatMap(options => options.split(' '));
const READ_THROUGH = '-sn -c copy -progress pipe:1 -f null -'.split(' ');

/** A recording that was never closed states no length, so it is read through. */
async function measureDurationSec(ffmpeg, input) {
  const progress = await ffmpeg.run([...inputArgs(input), ...READ_THROUGH], {
    timeoutMs: TIMEOUT_MS,
  });
  const reports = [...String(progress).matchAll(/out_time_us=(\d+)/g)];
  return Number(reports.at(-1)?.[1]) / 1e6 || null;
}

/** Runs ffprobe on what `location.ffmpegInput` gave. */
export async function probeInput(ffmpeg, input) {
  const report = await ffmpeg.run([...REPORT, ...inputArgs(input)], {
    program: 'ffprobe',
    timeoutMs: TIMEOUT_MS,
  });
  const probe = readProbe(JSON.parse(report));
  probe.durationSec ??= await measureDurationSec(ffmpeg, input);
  return probe;
}
