import { Dependencies, Injectable } from '@nestjs/common';
import { Config } from '../../core/config';
import { Log } from '../../core/log';
import { FfmpegService } from '../../ffmpeg/ffmpeg.service';
import { rungOf } from '../rungs';
import { encodeVideoArgs } from './videoArgs';
import { hardwareEncodersFor, SOFTWARE_ENCODER } from './videoEncoders';

const TRIAL_TIMEOUT_MS = 20_000;

const trialArgs = encoder => [
  ...['-f', 'lavfi', '-i', 'testsrc2=s=640x360:r=25:d=0.4'],
  ...encodeVideoArgs({
    video: { index: 0, width: 640, height: 360 },
    rung: rungOf('480p'),
    encoder,
  }),
  ...['-f', 'mpegts', 'pipe:1'],
];

/**
 * `current` is the H.264 encoder to use: software, until a hardware one has
 * passed its trial. Start-up does not wait for the trials.
 */
@Injectable()
@Dependencies(FfmpegService, Config, Log)
export class EncoderChoiceService {
  current = SOFTWARE_ENCODER;
  #stopping = new AbortController();

  constructor(ffmpeg, config, log) {
    this.ffmpeg = ffmpeg;
    this.log = log;
    this.candidates =
      config.hardwareEncoders ?? hardwareEncodersFor(process.platform);
  }

  onApplicationBootstrap() {
    this.trials = this.#tryHardware();
  }

  onModuleDestroy() {
    this.#stopping.abort();
    return this.trials;
  }

  async #tryHardware() {
    for (const encoder of this.candidates) {
      if (await this.#works(encoder)) {
        this.current = encoder;
        this.log.info({ encoder: encoder.name }, 'Encoding video in hardware');
        return;
      }
    }
  }

  async #works(encoder) {
    const { signal } = this.#stopping;
    try {
      signal.throwIfAborted();
      const options = { signal, timeoutMs: TRIAL_TIMEOUT_MS };
      return (await this.ffmpeg.run(trialArgs(encoder), options)).length > 0;
    } catch {
      return false;
    }
  }
}
