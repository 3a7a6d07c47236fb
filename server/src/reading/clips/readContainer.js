import mapKeys from 'lodash/mapKeys';
import mapValues from 'lodash/mapValues';
import { clockTimeIn } from '../clockTimes';
import { runFfprobe } from '../headers/ffprobe';
import { tagReader } from '../headers/tagReader';
import { readProbe } from '../../ffmpeg/readProbe';
import { extensionOf } from '../paths';
import { firstStated } from './cameraMeta';
import { codecOf } from './codecs';
import { PRORES_RAW } from './formats';
import {
  FRAME_HEADER_BYTES,
  readBlackmagicFrame,
  readProResRawFrame,
} from './frameHeaders';
import { readCanonExif } from './readCanonExif';
import { readMovieHeader } from './readMovieHeader';

const FIRST_FRAME =
  '-select_streams v:0 -show_entries packet=pos -read_intervals %+#1'.split(
    ' ',
  );

// Makers agree on a tag's last word more than on what comes before it, as in
// "com.arri.camera.LensType" and "lens_type".
const TAG_WORDS = {
  make: 'manufacturer make ©mak manu companyname',
  model: 'cameramodel cameratype modelname model ©mod modl cameraname',
  lens: 'lensmodel lenstype lens',
  focalLengthMm: 'focallength',
  iso: 'iso exposureindexasa exposureindex isosensitivity',
  shutterAngle: 'shutterangle',
  shutter: 'shutterspeed shutter',
  aperture: 'aperture fnumber irisfnumber',
  kelvin: 'whitebalancekelvin whitebalance',
  timecode: 'timecode',
  reel: 'reelname reel',
};

const byLastWord = tags =>
  mapKeys(tags, (_, name) => name.split('.').at(-1).replaceAll('_', ''));

function detailsIn(tag) {
  const { make, ...rest } = mapValues(TAG_WORDS, words =>
    tag(...words.split(' ')),
  );
  return {
    ...rest,
    // An MXF file's company is whoever wrote it.
    make: make === 'FFmpeg' ? null : make,
    takenAt: clockTimeIn(tag('creationdate')),
    createdMs: Date.parse(tag('creationtime', 'modificationdate')),
  };
}

async function readWithFfprobe(file) {
  const report = await runFfprobe(file);
  if (!report) {
    return null;
  }
  const { format, streams } = report;
  const { durationSec, video } = readProbe(report);
  const { width, height, frameRate, hdr } = video ?? {};
  return {
    picture: { durationSec, width, height, frameRate, hdr: Boolean(hdr) },
    streams,
    tags: Object.assign({}, ...streams.map(({ tags }) => tags), format.tags),
  };
}

async function readFirstFrame(file) {
  const report = await runFfprobe(file, FIRST_FRAME);
  const at = Number(report?.packets?.[0]?.pos);
  return at >= 0 ? file.read(at, FRAME_HEADER_BYTES) : Buffer.alloc(0);
}

/** What makers keep outside the tags that ffprobe reads. */
async function readMakersNotes(file, format) {
  const extension = extensionOf(file.path);
  if (extension === 'braw') {
    return [readBlackmagicFrame(await readFirstFrame(file))];
  }
  if (format === PRORES_RAW) {
    return [readProResRawFrame(await readFirstFrame(file))];
  }
  return ['crm', 'mp4'].includes(extension) ? readCanonExif(file) : [];
}

/** The header of a QuickTime, MP4 or MXF file; empty where it can't be read. */
export async function readContainer(file) {
  const header = (await readMovieHeader(file)) ?? (await readWithFfprobe(file));
  if (!header) {
    return {};
  }
  const tag = tagReader(byLastWord(header.tags));
  const codec = codecOf(header.streams, {
    company: tag('companyname'),
    brand: tag('majorbrand'),
  });
  return firstStated(
    header.picture,
    codec,
    detailsIn(tag),
    ...(await readMakersNotes(file, codec.format)),
  );
}
