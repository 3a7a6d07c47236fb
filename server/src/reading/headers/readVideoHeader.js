import { UnreadableFile } from '../unreadableFile';
import { VIDEO_FORMATS, withContainer } from './container';
import { probeWithFfprobe } from './ffprobe';
import { tagReader } from './tagReader';
import { readVideoTags } from './videoTags';
import { requireWhole } from './wholeness';

const HDR_TRANSFERS = ['pq', 'hlg'];

/** `{ durationSec, width, height, hdr }` of a mediabunny Input. */
export async function readPicture(input) {
  const [track] = await input.getVideoTracks();
  const { transfer } = await track.getColorSpace();
  return {
    durationSec:
      (await input.getDurationFromMetadata()) ||
      (await input.computeDuration()),
    width: await track.getDisplayWidth(),
    height: await track.getDisplayHeight(),
    hdr: HDR_TRANSFERS.includes(transfer),
  };
}

async function readInProcess(input) {
  const {
    raw,
    title,
    images = [],
    creationTime,
  } = await input.getMetadataTags();
  return {
    ...(await readPicture(input)),
    tags: readVideoTags({ ...raw, title }),
    createdMs: creationTime?.getTime(),
    cover: (images.find(({ kind }) => kind === 'coverFront') ?? images[0])
      ?.data,
  };
}

async function readWithFfprobe(file) {
  const probe = await probeWithFfprobe(file);
  if (!probe?.durationSec) {
    throw new UnreadableFile('It is damaged, or is not a video.');
  }
  if (!probe.video) {
    throw new UnreadableFile('It has no picture, only sound.');
  }
  return {
    durationSec: probe.durationSec,
    width: probe.video.width,
    height: probe.video.height,
    hdr: Boolean(probe.video.hdr),
    tags: readVideoTags(probe.tags),
    createdMs: Date.parse(tagReader(probe.tags)('creation_time')),
  };
}

/** `{ durationSec, width, height, hdr, tags, createdMs, cover }` of an open file. */
export async function readVideoHeader(file) {
  await requireWhole(file);
  const header = await withContainer(file, VIDEO_FORMATS, readInProcess);
  return header?.durationSec > 0 ? header : readWithFfprobe(file);
}
