import { Dependencies, Injectable } from '@nestjs/common';
import { FfmpegService, FfmpegError } from '../ffmpeg/ffmpeg.service';
import { inputArgs } from '../ffmpeg/inputArgs';
import { ImagesService } from '../images/images.service';
import { LocationsService } from '../locations/locations.service';
import { pictureFilters } from '../media/pictureFilters';
import { DamagedFileException } from '../media/unplayable';
import { layoutOf, PICTURE_BOX, stretchesOf } from './layout';

const CHANNELS = 3;
const TIMEOUT_MS = 5 * 60_000;

function keyframeArgs(
  input,
  { file, startSec, count },
  { everySec, width, height },
  { hasZscale },
) {
  const { video } = file.probe;
  const filters = [
    // The last keyframe stands for all that follows it.
    'tpad=stop=-1:stop_mode=clone',
    `fps=1/${everySec}:start_time=0`,
    pictureFilters(video, PICTURE_BOX, { hasZscale }),
    // A later part may have another shape than the first.
    `scale=${width}:${height}`,
  ];
  return [
    ...['-threads', '1', '-skip_frame', 'nokey', '-noaccurate_seek'],
    // AVI stores no display times, and its pictures would come a keyframe late.
    ...['-fflags', '+genpts'],
    ...(startSec > 0 ? ['-ss', startSec.toFixed(3)] : []),
    ...inputArgs(input),
    ...['-map', `0:${video.index}`, '-vf', filters.join(',')],
    ...['-frames:v', String(count)],
    ...['-pix_fmt', 'rgb24', '-f', 'rawvideo', 'pipe:1'],
  ];
}

/** Draws one sheet of preview pictures, decoding nothing but keyframes. */
@Injectable()
@Dependencies(LocationsService, FfmpegService, ImagesService)
export class SheetMakerService {
  constructor(locations, ffmpeg, images) {
    this.locations = locations;
    this.ffmpeg = ffmpeg;
    this.images = images;
  }

  /** Resolves to the bytes of a JPEG. `options` is `{ signal, isBackground }`. */
  async draw(version, sheetNo, options) {
    options.signal.throwIfAborted();
    const layout = layoutOf(version);
    const pictures = [];
    for (const stretch of stretchesOf(version, layout, sheetNo)) {
      pictures.push(...(await this.#picturesOf(stretch, layout, options)));
    }
    return this.images.sheetOf(pictures, layout);
  }

  async #picturesOf(stretch, layout, options) {
    const location = await this.locations.of(stretch.file.sourceId);
    const input = await location.ffmpegInput(stretch.file.path);
    const pixels = await this.ffmpeg
      .run(keyframeArgs(input, stretch, layout, this.ffmpeg), {
        ...options,
        timeoutMs: TIMEOUT_MS,
      })
      .catch(error => {
        throw error instanceof FfmpegError
          ? new DamagedFileException(error)
          : error;
      });
    // A file that ends early leaves the rest of its pictures black.
    const pictureBytes = layout.width * layout.height * CHANNELS;
    const padded = Buffer.concat([pixels], stretch.count * pictureBytes);
    return Array.from({ length: stretch.count }, (_, at) =>
      padded.subarray(at * pictureBytes, (at + 1) * pictureBytes),
    );
  }
}
