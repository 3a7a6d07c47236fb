import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { Dependencies, Injectable } from '@nestjs/common';
import { Config } from '../../core/config';
import { FfmpegService, lowerPriority } from '../../ffmpeg/ffmpeg.service';
import {
  CLOSED_FORMATS,
  isRawFormat,
  PRORES_RAW,
} from '../../reading/clips/formats';

const LIBRAW_TIMEOUT_MS = 10 * 60_000;

/** The open decoders of sensor data that this computer has. */
@Injectable()
@Dependencies(FfmpegService, Config)
export class DecodersService {
  #ffmpegDecoders;

  constructor(ffmpeg, config) {
    this.ffmpeg = ffmpeg;
    this.libRawProgram = config.libRawProgram;
  }

  /** The RAW formats that play only through a proxy that the camera made. */
  async undecodableFormats() {
    this.#ffmpegDecoders ??= String(await this.ffmpeg.run(['-decoders']));
    return this.#ffmpegDecoders.includes(' prores_raw ')
      ? CLOSED_FORMATS
      : [...CLOSED_FORMATS, PRORES_RAW];
  }

  /** 'original', 'developedProxy' or 'cameraProxy' */
  async playsFrom(format) {
    if (!isRawFormat(format)) {
      return 'original';
    }
    return (await this.undecodableFormats()).includes(format)
      ? 'cameraProxy'
      : 'developedProxy';
  }

  /** Runs on one core, and passes over a bad frame. False where LibRaw is not installed. */
  async runLibRaw(args, { cwd, signal, isBackground }) {
    const run = promisify(execFile)(this.libRawProgram, args, {
      cwd,
      // Node leaves its listener on the signal of a program that isn't there.
      signal: AbortSignal.any([signal]),
      timeout: LIBRAW_TIMEOUT_MS,
      killSignal: 'SIGKILL',
      windowsHide: true,
      // Its threads spin while they wait, which takes the cores from playback.
      env: { ...process.env, OMP_NUM_THREADS: '1' },
    });
    if (isBackground) {
      run.child.once('spawn', () => lowerPriority(run.child));
    }
    const failure = await run.then(
      () => null,
      error => error,
    );
    signal.throwIfAborted();
    if (failure?.signal) {
      throw failure;
    }
    return failure?.code !== 'ENOENT';
  }
}
