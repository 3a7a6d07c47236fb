import { Dependencies, Injectable } from '@nestjs/common';
import clamp from 'lodash/clamp';
import { FfmpegService } from '../ffmpeg/ffmpeg.service';
import { inputArgs } from '../ffmpeg/inputArgs';
import { words } from '../ffmpeg/words';
import { LocationsService } from '../locations/locations.service';
import { fingerprint } from './fingerprint';
import { SAMPLE_RATE } from './spectrum';

const MIN_OPENING_SEC = 10 * 60;
const MAX_OPENING_SEC = 20 * 60;
const CLOSING_SEC = 6 * 60;
const TIMEOUT_MS = 15 * 60_000;

// Sound that starts late or has holes is padded, to keep it on the file's clock.
const AS_PCM = words(
  `-af aresample=${SAMPLE_RATE}:async=1:first_pts=0 -ac 1 -f s16le pipe:1`,
);

/** Makes an episode's soundprint: fingerprints of the sound at its start and its end. */
@Injectable()
@Dependencies(LocationsService, FfmpegService)
export class SoundprinterService {
  constructor(locations, ffmpeg) {
    this.locations = locations;
    this.ffmpeg = ffmpeg;
  }

  /** `{ versionId, durationSec, opening, closing, closingStartSec }` */
  async soundprintOf({ id, files, durationSec }, signal) {
    const openingSec = clamp(durationSec / 3, MIN_OPENING_SEC, MAX_OPENING_SEC);
    const last = files.at(-1);
    const startSec = Math.max(0, Math.ceil(last.durationSec - CLOSING_SEC));
    const opening = await this.#listen(
      files[0],
      ['-t', openingSec.toFixed()],
      signal,
    );
    const closingStartSec = last.offsetSec + startSec;
    const closing =
      closingStartSec === 0
        ? opening
        : await this.#listen(last, ['-ss', String(startSec)], signal);
    return { versionId: id, durationSec, opening, closing, closingStartSec };
  }

  async #listen(file, rangeArgs, signal) {
    const { audio } = file.probe;
    const track = audio.find(({ isDefault }) => isDefault) ?? audio[0];
    const location = await this.locations.of(file.sourceId);
    const input = await location.ffmpegInput(file.path);
    const args = [
      ...['-nostdin', ...rangeArgs, ...inputArgs(input)],
      ...['-map', `0:${track.index}`, ...AS_PCM],
    ];
    const options = { signal, timeoutMs: TIMEOUT_MS, isBackground: true };
    const { child, finished } = this.ffmpeg.start(args, options);
    const [hashes] = await Promise.all([fingerprint(child.stdout), finished]);
    return hashes;
  }
}
