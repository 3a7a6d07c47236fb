import { execFile } from 'node:child_process';
import { promisify } from 'node:util';
import { Dependencies, Injectable } from '@nestjs/common';
import { Config } from '../../core/config';
import { lowerPriority } from '../../ffmpeg/ffmpeg.service';
import { MediaService } from '../../media/media.service';
import { isRawFormat } from '../../reading/clips/formats';

const LIBRAW_TIMEOUT_MS = 10 * 60_000;

/** The open decoders of sensor data that this computer has. */
@Injectable()
@Dependencies(MediaService, Config)
export class DecodersService {
  constructor(media, config) {
    this.media = media;
    this.libRawProgram = config.libRawProgram;
  }

  /** 'original', 'developedProxy' or 'cameraProxy' */
  async playsFrom(format) {
    if (!isRawFormat(format)) {
      return 'original';
    }
    return (await this.media.undecodableFormats()).includes(format)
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
