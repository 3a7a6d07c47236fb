import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { MOVIE_FORMATS, withContainer } from '../headers/container';
import { readPicture } from '../headers/readVideoHeader';
import { readTimecodeTrack } from './readTimecodeTrack';

const FFPROBE_CODEC_NAMES = { avc: 'h264', hevc: 'hevc', prores: 'prores' };

/**
 * mediabunny gives a number as its bytes, without their type. A camera's whole
 * numbers are small, so only a float fills the first of four.
 */
function withNumberAsText(value) {
  if (!(value instanceof Uint8Array && value.length > 0 && value.length <= 4)) {
    return value;
  }
  const bytes = Buffer.from(value);
  const isFloat = bytes.length === 4 && bytes[0] > 0;
  return String(
    isFloat ? bytes.readFloatBE() : bytes.readUIntBE(0, bytes.length),
  );
}

/**
 * `{ picture, streams, tags }` of an MP4 or QuickTime file, in ffprobe's words
 * but read in this process. Null for any file that needs ffprobe itself.
 */
export const readMovieHeader = file =>
  withContainer(file, MOVIE_FORMATS, async input => {
    const [track] = await input.getVideoTracks();
    const stream = {
      codec_type: 'video',
      codec_name: FFPROBE_CODEC_NAMES[await track.getCodec()],
      codec_tag_string: await track.getInternalCodecId(),
    };
    const rates = await track.computeFrameRateMetrics();
    if (!stream.codec_name || rates.probedPacketCount < 2) {
      return null;
    }
    const { raw, creationTime } = await input.getMetadataTags();
    const tags = {
      ...pickBy(await readTimecodeTrack(file)),
      major_brand: (await file.read(8, 4)).toString(),
      creation_time: creationTime?.toISOString(),
      ...mapValues(raw, withNumberAsText),
    };
    const picture = {
      ...(await readPicture(input)),
      frameRate: rates.bestGuessFrameRate,
    };
    return { picture, streams: [stream], tags };
  });
