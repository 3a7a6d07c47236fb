import { Dependencies, Injectable } from '@nestjs/common';
import { FfmpegService } from '../ffmpeg/ffmpeg.service';
import { inputArgs } from '../ffmpeg/inputArgs';
import { LocationsService } from '../locations/locations.service';
import { decodeText } from '../core/decodeText';
import { readCues } from './formats/readCues';

const MAX_BYTES = 32 * 1024 * 1024;
const TIMEOUT_MS = 30_000;
const OLDER_FORMATS = 'microdvd,mpl2,sami,subviewer,subviewer1,vplayer';
const COUNTS_FRAMES = /^\s*\{\d+\}\{\d*\}/;

/** Reads subtitle files afresh each time, so a corrected one shows at once. */
@Injectable()
@Dependencies(LocationsService, FfmpegService)
export class ExternalSubtitlesService {
  constructor(locations, ffmpeg) {
    this.locations = locations;
    this.ffmpeg = ffmpeg;
  }

  /** The cues of the subtitle file at `path`, which goes with the video `file`. */
  async cues(file, path) {
    const location = await this.locations.of(file.sourceId);
    const text = decodeText(
      await location.readAll(path, { maxBytes: MAX_BYTES }),
    );
    const cues = readCues(text);
    return cues.length > 0
      ? cues
      : readCues(await this.#olderFormatAsSrt(text, file));
  }

  async #olderFormatAsSrt(text, file) {
    const frameRate = COUNTS_FRAMES.test(text) && file.probe.video?.frameRate;
    const srt = await this.ffmpeg.run(
      [
        ...(frameRate ? ['-subfps', String(frameRate)] : []),
        ...inputArgs('pipe:0', { formats: OLDER_FORMATS }),
        ...['-f', 'srt', 'pipe:1'],
      ],
      { stdin: text.trimStart(), timeoutMs: TIMEOUT_MS },
    );
    return srt.toString();
  }
}
