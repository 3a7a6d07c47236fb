import { inputArgs } from '../../ffmpeg/inputArgs';
import { words } from '../../ffmpeg/words';
import { probeInput } from '../../media/probeInput';
import { DamagedFileException } from '../../media/unplayable';
import { rgbMatrixThrough } from '../../reading/clips/cameraColour';
import { readProResRawFrame } from '../../reading/clips/frameHeaders';
import { sensorFilters } from './colourFilters';

const FIRST_FRAME_AS_IT_IS = words(
  '-map 0:v:0 -c copy -frames:v 1 -f data pipe:1',
);

const DECODED_BITS = words(
  '-select_streams v:0 -show_entries stream=bits_per_raw_sample -of csv=p=0',
);

/** ffmpeg 9 gives linear light in 16 bits. ffmpeg 8 gives the 12 bits as coded. */
async function isDecodedLinear(ffmpeg, input, signal) {
  const bits = await ffmpeg.run([...DECODED_BITS, ...inputArgs(input)], {
    program: 'ffprobe',
    signal,
  });
  return parseInt(bits, 10) === 16;
}

/** A ProRes RAW file, opened as a negative for DeveloperService. */
export async function openProResRawNegative(
  file,
  { location, ffmpeg, signal },
) {
  const input = await location.ffmpegInput(file.path);
  const { video, durationSec } = await probeInput(ffmpeg, input);
  const colour = readProResRawFrame(
    await ffmpeg.run([...inputArgs(input), ...FIRST_FRAME_AS_IT_IS], {
      signal,
    }),
  );
  if (!colour || !video) {
    throw new DamagedFileException();
  }
  const { frameRate } = video;
  const filters = sensorFilters({
    ...colour,
    toRgb: rgbMatrixThrough(colour.cameraToXyz),
    curve: (await isDecodedLinear(ffmpeg, input, signal)) ? null : colour.curve,
  });

  return {
    frameRate,
    frameCount: Math.round(durationSec * frameRate),
    soundPath: file.path,
    load({ firstFrame }) {
      // Half a frame early, so that rounding never loses the first one.
      const startSec = Math.max(0, firstFrame - 0.5) / frameRate;
      return {
        input: ['-ss', startSec.toFixed(6), ...inputArgs(input)],
        filters: ['setpts=PTS-STARTPTS', ...filters],
      };
    },
  };
}
