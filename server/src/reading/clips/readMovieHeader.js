import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { MOVIE_FORMATS, withContainer } from '../headers/container';
import { readPicture } from '../headers/readVideoHeader';
import { boxesAt, readIndex } from '../../formats/mp4Boxes';
import { readTimecodeTrack } from './readTimecodeTrack';

const FFPROBE_CODEC_NAMES = { avc: 'h264', hevc: 'hevc', prores: 'prores' };
const NAMING_BOXES = ['©mak', '©mod', 'manu', 'modl', 'reel'];
// The text may come after a version and a language, or after a length and a language.
const TEXT_IN_BOX = /^(?:\0{4}..|\0...)?([^\0]*)/s;

/** mediabunny gives these as bytes, or reads past one that states no length. */
function namesIn(index) {
  const entries = NAMING_BOXES.flatMap(type =>
    Array.from(boxesAt(index, 'moov', 'udta', type), box => {
      const [, text] = TEXT_IN_BOX.exec(box.toString('latin1'));
      return [type, Buffer.from(text, 'latin1').toString()];
    }),
  );
  return Object.fromEntries(entries);
}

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
    const index = await readIndex(file);
    const tags = {
      ...pickBy(await readTimecodeTrack(file, index)),
      major_brand: (await file.read(8, 4)).toString(),
      creation_time: creationTime?.toISOString(),
      ...mapValues(raw, withNumberAsText),
      ...namesIn(index),
    };
    const picture = {
      ...(await readPicture(input)),
      frameRate: rates.bestGuessFrameRate,
    };
    return { picture, streams: [stream], tags };
  });
