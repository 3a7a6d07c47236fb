import { parseFromTokenizer } from 'music-metadata';
import { AbstractRandomAccessTokenizer, EndOfStreamError } from 'strtok3';
import { UnreadableFile } from '../unreadableFile';
import { readAudioTags, readPlainAudioTags } from './audioTags';
import { probeWithFfprobe } from './ffprobe';
import { isAboutAsLong, requireWhole, sizeOfMp3 } from './wholeness';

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
async function statedDuration(file, { container, duration }) {
  const isSure =
    container !== 'MPEG' || isAboutAsLong(file.size, await sizeOfMp3(file));
  return isSure && Number.isFinite(duration) ? duration : null;
}

// Loaded on demand, since most music needs no second library.
const measureSound = file => require('./container').measureSound(file);

/** `{ durationSec, tags, cover }` of an open file. */
export async function readAudioHeader(file, { skipCovers = false } = {}) {
  await requireWhole(file);
  const parsed = await parse(file, { skipCovers });
  const durationSec =
    parsed &&
    ((await statedDuration(file, parsed.format)) || (await measureSound(file)));
  const probe = durationSec > 0 ? null : await probeWithFfprobe(file);
  if (!(durationSec > 0) && !(probe?.durationSec && probe.audio[0]?.channels)) {
    throw new UnreadableFile('It is damaged, or is not a sound file.');
  }
  const pictures = parsed?.common.picture ?? [];
  const front = pictures.find(({ type }) => type === 'Cover (front)');
  return {
    durationSec: probe?.durationSec ?? durationSec,
    tags: parsed ? readAudioTags(parsed) : readPlainAudioTags(probe.tags),
    cover: (front ?? pictures[0])?.data,
  };
}
