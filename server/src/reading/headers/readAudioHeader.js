import { parseFromTokenizer } from 'music-metadata';
import { AbstractRandomAccessTokenizer, EndOfStreamError } from 'strtok3';
import { UnreadableFile } from '../unreadableFile';
import { readAudioTags, readPlainAudioTags } from './audioTags';
import { measureSound } from './container';
import { probeWithFfprobe } from './ffprobe';
import {
  isAboutAsLong,
  requireWhole,
  shortfallOf,
  sizeOfMp3,
} from './wholeness';

// From music-metadata's names for the commonest formats to those of a probe.
const FORMATS = [
  [/^MPEG: MPEG [\d.]+ Layer 3$/, { container: 'mp3', codec: 'mp3' }],
  [/^FLAC: FLAC$/, { container: 'flac', codec: 'flac' }],
  [/^M4A.*: MPEG-4\/AAC$/, { container: 'mp4', codec: 'aac' }],
];

class FileTokenizer extends AbstractRandomAccessTokenizer {
  constructor(file, { trustsName }) {
    super();
    this.file = file;
    this.fileInfo = {
      size: file.size,
      path: trustsName ? file.path : undefined,
    };
  }

  async readAt(target, { position, length, mayBeLess }) {
    const bytes = await this.file.read(position, length);
    if (bytes.length < length && !mayBeLess) {
      throw new EndOfStreamError();
    }
    target.set(bytes);
    return bytes.length;
  }
}

async function parse(file, { skipCovers }) {
  const attempt = trustsName =>
    parseFromTokenizer(new FileTokenizer(file, { trustsName }), { skipCovers });
  // The MP3 parser finds frames in any bytes, so it gets only what starts as one.
  const magic = (await file.read(0, 3)).toString('latin1');
  const isDoubtful =
    /\.mp3$/i.test(file.path) && !/^(?:ID3|\xff|\0\0\0$)/.test(magic);
  const isMp4 = (await file.read(4, 4)).toString('latin1') === 'ftyp';
  return attempt(!isDoubtful && !(isMp4 && /\.(?:mp3|aac)$/i.test(file.path)))
    .catch(() => attempt(false))
    .catch(() => null);
}

/** An MP3's length is a guess, unless a Xing frame that fits the file states it. */
async function lengthOf(file, { container, duration }) {
  const isMp3 = container === 'MPEG';
  const statedSize = isMp3 ? await sizeOfMp3(file) : null;
  const isSure =
    duration > 0 &&
    Number.isFinite(duration) &&
    (!isMp3 || isAboutAsLong(file.size, statedSize));
  // These have no index, so measuring one fetches all of it.
  const isTooCostly = file.isHosted && /^(MPEG|ADTS)/.test(container);
  return {
    durationSec: isSure || isTooCostly ? duration : await measureSound(file),
    // Programs that split MP3s leave the old frame in, so this only warns.
    warning: shortfallOf(file, statedSize),
  };
}

/** `{ container, codec }` of a file that holds sound alone, in one of `FORMATS`. */
function formatOf({ container, codec, hasVideo, trackInfo }) {
  const [, format] =
    FORMATS.find(([names]) => names.test(`${container}: ${codec}`)) ?? [];
  return hasVideo || trackInfo.length > 1 ? undefined : format;
}

async function readWithFfprobe(file) {
  const probe = await probeWithFfprobe(file);
  if (!probe?.durationSec || !probe.audio[0]?.channels) {
    throw new UnreadableFile('It is damaged, or is not a sound file.');
  }
  return {
    durationSec: probe.durationSec,
    tags: readPlainAudioTags(probe.tags),
  };
}

export const blankAudioHeader = () => ({ tags: readPlainAudioTags({}) });

/** `{ durationSec, format, tags, cover, warning }` of an open file. */
export async function readAudioHeader(file, { skipCovers = false } = {}) {
  await requireWhole(file);
  const parsed = await parse(file, { skipCovers });
  if (!parsed) {
    return readWithFfprobe(file);
  }
  const { durationSec, warning } = await lengthOf(file, parsed.format);
  const pictures = parsed.common.picture ?? [];
  const front = pictures.find(({ type }) => type === 'Cover (front)');
  return {
    durationSec: durationSec || (await readWithFfprobe(file)).durationSec,
    format: formatOf(parsed.format),
    tags: readAudioTags(parsed),
    cover: (front ?? pictures[0])?.data,
    warning,
  };
}
