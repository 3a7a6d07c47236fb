import {
  Dependencies,
  Injectable,
  UnprocessableEntityException,
} from '@nestjs/common';
import { aboutKind, kindsWhere } from '../../../contract/kinds';
import { shortHash } from '../core/shortHash';
import { FfmpegService, FfmpegError } from '../ffmpeg/ffmpeg.service';
import { inputArgs } from '../ffmpeg/inputArgs';
import { words } from '../ffmpeg/words';
import { LocationsService } from '../locations/locations.service';
import { FileMissingError } from '../locations/sourceLocation';
import { MediaService } from '../media/media.service';
import {
  fitPicture,
  hasTrueColours,
  pictureFilters,
} from '../media/pictureFilters';
import { pictureNameIn } from '../media/versions';
import { ArtworkRepository } from './artwork.repository';

/** A series takes a frame from one of its episodes. */
export const KINDS_WITH_FRAMES = kindsWhere(
  kind => kind.isVideoFile || aboutKind(kind.holds).isVideoFile,
);

const BOX = { maxWidth: 1920, maxHeight: 1920 };
const TIMEOUT_MS = 90_000;
const CANDIDATES = 12;
const SAMPLES = 4001;
const GOOD_SCORE = 24;
const NEAREST_KEYFRAME = ['-skip_frame', 'nokey', '-noaccurate_seek'];
const ONE_RGB_FRAME = words(
  '-fps_mode passthrough -frames:v 1 -pix_fmt rgb24 -f rawvideo pipe:1',
);

// Where to look, as shares of the video's length. The nearest keyframe is quick
// to get, but a short clip's only keyframe may be black.
const TRIES = [
  { share: 0.2, isExact: false },
  { share: 0.35, isExact: true },
  { share: 0.5, isExact: true },
  { share: 0.7, isExact: true },
  { share: 0.88, isExact: true },
  { share: 0, isExact: true },
];

/** Low for a frame that is black, white or flat. */
function scoreOf(pixels) {
  let sum = 0;
  let sumOfSquares = 0;
  for (let sample = 0; sample < SAMPLES; sample += 1) {
    const at = 3 * Math.floor((sample * pixels.length) / 3 / SAMPLES);
    const light = (pixels[at] + pixels[at + 1] + pixels[at + 2]) / 3;
    sum += light;
    sumOfSquares += light * light;
  }
  const mean = sum / SAMPLES;
  const contrast = Math.sqrt(Math.max(0, sumOfSquares / SAMPLES - mean * mean));
  const exposure = Math.min(mean, 255 - mean);
  return Math.min(exposure, contrast + exposure / 10);
}

function toImage(pixels, video) {
  if (!pixels) {
    throw new UnprocessableEntityException(
      'No frame could be taken from there.',
    );
  }
  return { input: pixels, raw: { ...fitPicture(video, BOX), channels: 3 } };
}

/** Frames of a video as images: upright, in their true shape and in SDR. */
@Injectable()
@Dependencies(ArtworkRepository, MediaService, LocationsService, FfmpegService)
export class FramesService {
  constructor(repository, media, locations, ffmpeg) {
    this.repository = repository;
    this.media = media;
    this.locations = locations;
    this.ffmpeg = ffmpeg;
  }

  /** A frame with something to see in it, and the same one every time. */
  async best(item, { path }, options) {
    const file =
      (await this.repository.fileAt(item.sourceId, path)) ??
      (await this.repository.firstFileOf(item.id));
    if (!file) {
      throw new FileMissingError(path);
    }
    const location = await this.locations.of(file.sourceId);
    await location.requireOnDisk([file.path]);
    const clip = await this.#open(file);
    let best = { score: -1, pixels: null };
    for (const { share, isExact } of TRIES) {
      const atSec = share * clip.durationSec;
      const pixels = await this.#grab(clip, { atSec, isExact }, options);
      const score = pixels ? scoreOf(pixels) : -1;
      best = score > best.score ? { score, pixels } : best;
      if (score >= GOOD_SCORE) {
        break;
      }
    }
    return toImage(best.pixels, clip.video);
  }

  /** Pictures to choose from, each `{ revision, atSec }`, evenly spread. */
  async candidates(itemId) {
    const { files, durationSec } = await this.#timelineOf(itemId);
    const content = files.map(({ revision }) => revision).join();
    return Array.from({ length: CANDIDATES }, (_, index) => {
      const middleSec = (durationSec * (index + 0.5)) / CANDIDATES;
      const atSec = Number(middleSec.toFixed(2));
      const moment = shortHash(`${content}@${atSec}`);
      return { revision: pictureNameIn({ files }, moment), atSec };
    });
  }

  /** The frame at a second of the item's timeline, or of a series' first episode. */
  async at(itemId, atSec, options) {
    const { files, durationSec } = await this.#timelineOf(itemId);
    if (atSec >= durationSec) {
      throw new UnprocessableEntityException(
        'The video ends before that moment.',
      );
    }
    const file = files.findLast(({ offsetSec }) => offsetSec <= atSec);
    const clip = await this.#open(file);
    const moment = { atSec: atSec - file.offsetSec, isExact: true };
    return toImage(await this.#grab(clip, moment, options), clip.video);
  }

  /** Whether taking a frame would make a sync client download the video. */
  async wouldDownload(itemId) {
    const first = await this.repository.firstFileOf(itemId);
    const [version] = await this.media.versionsOf(first?.itemId ?? itemId);
    return this.media.wouldDownload(version?.files ?? []);
  }

  async #timelineOf(itemId) {
    const first = await this.repository.firstFileOf(itemId);
    return this.media.open(first?.itemId ?? itemId);
  }

  async #open(file) {
    const { video, durationSec } =
      file.probe ?? (await this.media.probeFile(file));
    if (!video || !hasTrueColours(video)) {
      throw new UnprocessableEntityException(
        'No picture can be made from this file.',
      );
    }
    const location = await this.locations.of(file.sourceId);
    return { video, durationSec, input: await location.ffmpegInput(file.path) };
  }

  /** RGB pixels, or null where ffmpeg finds no frame. */
  async #grab({ input, video }, { atSec, isExact }, options) {
    const filters = pictureFilters(video, BOX, this.ffmpeg);
    const args = [
      ...(isExact ? [] : NEAREST_KEYFRAME),
      ...(atSec > 0 ? ['-ss', atSec.toFixed(3)] : []),
      ...inputArgs(input),
      ...['-map', `0:${video.index}`, '-vf', filters],
      ...ONE_RGB_FRAME,
    ];
    try {
      const pixels = await this.ffmpeg.run(args, {
        ...options,
        timeoutMs: TIMEOUT_MS,
      });
      return pixels.length > 0 ? pixels : null;
    } catch (error) {
      if (error instanceof FfmpegError && !error.timedOut) {
        return null;
      }
      throw error;
    }
  }
}
