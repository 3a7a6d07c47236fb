import { createReadStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import range from 'lodash/range';
import pLimit from 'p-limit';
import { Config } from '../../core/config';
import { exists, remove, rename } from '../../core/files';
import { inBackgroundUntil } from '../../derived/inBackgroundUntil';
import { FfmpegService, FfmpegError } from '../../ffmpeg/ffmpeg.service';
import { ImagesService } from '../../images/images.service';
import { LocationsService } from '../../locations/locations.service';
import { SourceOfflineError } from '../../locations/sourceLocation';
import { probeInput } from '../../media/probeInput';
import { CINEMA_DNG } from '../../reading/clips/formats';
import { STILL_SHARE } from '../../reading/clips/sequence';
import { UnreadableFile } from '../../reading/unreadableFile';
import { UndevelopableException } from '../refusals';
import { DecodersService } from './decoders.service';
import { openDngNegative } from './dngNegative';
import { stillOf } from './linearStill';
import { openProResRawNegative } from './proResRawNegative';
import { joinArgs, stillArgs, stretchArgs } from './proxyArgs';

const FRAMES_IN_STRETCH = 24;
const STRETCHES_AT_ONCE = 2;
const TIMEOUT_MS = 15 * 60_000;

/** Splits a clip into stretches. The last takes the remainder, so no frame is alone. */
function stretchesOf({ frameCount }) {
  const total = Math.max(1, Math.floor(frameCount / FRAMES_IN_STRETCH));
  return range(total).map(n => {
    const firstFrame = n * FRAMES_IN_STRETCH;
    const count = n === total - 1 ? frameCount - firstFrame : FRAMES_IN_STRETCH;
    return { firstFrame, count };
  });
}

async function* bytesOf(files) {
  for (const file of files) {
    yield* createReadStream(file);
  }
}

/**
 * Turns sensor data into pictures. A negative is an opened RAW file: `{ frameRate,
 * frameCount, soundPath, load({ firstFrame, count, width? }, options) }`. `load`
 * gives ffmpeg's `{ input, filters }` for those frames. With LibRaw it also gives
 * the first frame as `linear`, from which a still is made without ffmpeg.
 */
@Injectable()
@Dependencies(
  LocationsService,
  FfmpegService,
  DecodersService,
  ImagesService,
  Config,
)
export class DeveloperService {
  #backgroundQueue = pLimit(STRETCHES_AT_ONCE);
  #viewersQueue = pLimit(STRETCHES_AT_ONCE);

  constructor(locations, ffmpeg, decoders, images, config) {
    this.locations = locations;
    this.ffmpeg = ffmpeg;
    this.decoders = decoders;
    this.images = images;
    this.scratch = config.dataPath('developing');
  }

  onModuleInit() {
    return remove(this.scratch);
  }

  /** One frame of a clip's file, as an image to be shown `width` wide. */
  still(format, file, width) {
    const options = { signal: AbortSignal.timeout(TIMEOUT_MS) };
    return this.#withNegative(format, file, options, negative => {
      const firstFrame = Math.floor(negative.frameCount * STILL_SHARE);
      return this.#inScratch(options, async run => {
        const frame = await negative.load({ firstFrame, count: 1, width }, run);
        return frame.linear
          ? stillOf(frame.linear, width, this.images)
          : { input: await this.ffmpeg.run(stillArgs(frame), run) };
      });
    });
  }

  /**
   * Writes a clip's file to `target` as an MP4. Finished stretches stay beside
   * it until then, so after playback or a restart it goes on from where it was.
   * Each stretch yields the processor to playback, until its `awaitedSignal()` aborts.
   */
  proxy(format, file, { target, signal, onProgress, awaitedSignal }) {
    const folder = `${target}.stretches`;
    return this.#withNegative(format, file, { signal }, async negative => {
      await fs.mkdir(folder, { recursive: true });
      const stretches = stretchesOf(negative);
      const files = stretches.map((_, n) => path.join(folder, `${n}.h264`));
      for (const [n, stretch] of stretches.entries()) {
        if (!(await exists(files[n]))) {
          onProgress(n / stretches.length);
          const encode = (stop, how) =>
            this.#inTurn({ signal: stop, ...how }, options =>
              this.#encode(negative, stretch, files[n], options),
            );
          await inBackgroundUntil(awaitedSignal(), encode, signal);
        }
      }
      await this.#join(negative, files, target, signal);
      await remove(folder);
    });
  }

  async #withNegative(format, file, { signal }, work) {
    const { ffmpeg, decoders } = this;
    const location = await this.locations.of(file.sourceId);
    const open =
      format === CINEMA_DNG ? openDngNegative : openProResRawNegative;
    try {
      const negative = await open(file, { location, ffmpeg, decoders, signal });
      return await work({ ...negative, location, path: file.path });
    } catch (error) {
      if (!(error instanceof FfmpegError || error instanceof UnreadableFile)) {
        throw error;
      }
      // A file that is gone is reported as that, and not as damaged.
      await location.stat(file.path);
      throw new UndevelopableException(format, error);
    }
  }

  /** Queues the work. If it is stopped before its turn, this rejects at once. */
  #inTurn({ signal, isBackground }, work) {
    const queue = isBackground ? this.#backgroundQueue : this.#viewersQueue;
    return new Promise((resolve, reject) => {
      const leave = () => reject(signal.reason);
      signal.throwIfAborted();
      signal.addEventListener('abort', leave);
      queue(() => {
        signal.removeEventListener('abort', leave);
        return work({ signal, isBackground, timeoutMs: TIMEOUT_MS });
      }).then(resolve, reject);
    });
  }

  #encode(negative, stretch, target, options) {
    const { location, frameRate } = negative;
    const { outageCount } = location;
    return this.#inScratch(options, async run => {
      const draft = path.join(run.cwd, 'stretch.h264');
      const loaded = await negative.load(stretch, run);
      await this.ffmpeg.run(
        stretchArgs(loaded, { ...stretch, frameRate }, draft),
        run,
      );
      // ffmpeg takes an outage for the clip's end, and that must not be kept.
      await location.stat(negative.path);
      if (location.outageCount !== outageCount) {
        throw new SourceOfflineError(location.name);
      }
      await rename(draft, target);
    });
  }

  /** Copying needs little of the processor, so it does not yield it. */
  async #join(negative, files, target, signal) {
    const args = joinArgs(negative, await this.#soundOf(negative), target);
    const { child, finished } = this.ffmpeg.start(args, {
      signal,
      timeoutMs: TIMEOUT_MS,
    });
    await Promise.all([pipeline(bytesOf(files), child.stdin), finished]);
  }

  /** A clip whose sound is damaged is still worth seeing. */
  async #soundOf({ location, soundPath }) {
    if (!soundPath) {
      return null;
    }
    const input = await location.ffmpegInput(soundPath);
    const probe = await probeInput(this.ffmpeg, input).catch(() => null);
    await location.stat(soundPath);
    return probe?.audio.length > 0 ? input : null;
  }

  async #inScratch(options, work) {
    options.signal.throwIfAborted();
    await fs.mkdir(this.scratch, { recursive: true });
    const cwd = await fs.mkdtemp(this.scratch + path.sep);
    try {
      return await work({ ...options, cwd });
    } finally {
      await remove(cwd);
    }
  }
}
