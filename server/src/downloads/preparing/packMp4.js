import fs from 'node:fs/promises';
import { remove } from '../../core/files';
import { inputArgs } from '../../ffmpeg/inputArgs';
import { withCodecTag } from '../../streaming/codecNames';
import { copyVideoArgs } from '../../streaming/encode/videoArgs';
import { TIMESTAMP_OFFSET_SEC } from '../../streaming/timeline';

// Holds the description of the first track, which is the video.
const HEAD_BYTES = 4096;

function videoArgs({ method, keepsDolbyVision }, video) {
  return method === 'copy'
    ? copyVideoArgs({ video: { ...video, index: 0 }, keepsDolbyVision })
    : ['-map', '0:v?', '-c:v', 'copy'];
}

/** Repacks a file of a stream's segments as an ordinary MP4 that starts at 0, and flushes it. */
export async function packMp4(ffmpeg, { input, output, stream, signal }) {
  const { plan, version } = stream;
  const { video } = version.files[0].probe;
  const args = [
    ...['-y', '-copyts', '-itsoffset', `${-TIMESTAMP_OFFSET_SEC}`],
    ...inputArgs(`file:${input}`),
    ...videoArgs(plan, video),
    ...['-map', '0:a?', '-c:a', 'copy'],
    ...['-movflags', '+faststart', '-f', 'mp4', `file:${output}`],
  ];
  // The ffmpeg of a server that was killed may still be writing to the old file.
  await remove(output);
  await ffmpeg.run(args, { signal, isBackground: true });

  const file = await fs.open(output, 'r+');
  try {
    if (plan.method === 'copy') {
      const { buffer, bytesRead } = await file.read(Buffer.alloc(HEAD_BYTES));
      await file.write(withCodecTag(buffer.subarray(0, bytesRead), video), {
        position: 0,
      });
    }
    await file.sync();
  } finally {
    await file.close();
  }
}
