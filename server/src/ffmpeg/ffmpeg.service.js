import { execFile, spawn } from 'node:child_process';
import os from 'node:os';
import { buffer } from 'node:stream/consumers';
import { promisify } from 'node:util';
import { Injectable } from '@nestjs/common';
import { SetupError } from '../core/setupError';

const QUIET = ['-hide_banner', '-loglevel', 'error'];
const KEPT_STDERR_CHARS = 4000;

/** A run that failed. `stderr` can hold paths, so it is not for viewers. */
export class FfmpegError extends Error {
  constructor(program, stderr, timedOut) {
    const cause = timedOut
      ? 'it took too long'
      : stderr.trim().split('\n').pop();
    super(`${program} failed: ${cause || 'it was stopped'}`);
    this.stderr = stderr;
    this.timedOut = timedOut;
  }
}

export async function requireFfmpeg() {
  const check = program =>
    promisify(execFile)(program, ['-version'], { windowsHide: true }).catch(
      () => {
        throw new SetupError(
          `Can't run ${program}. Install ffmpeg 5.1 or later and put it on the PATH.`,
        );
      },
    );
  await Promise.all(['ffmpeg', 'ffprobe'].map(check));
}

export function lowerPriority(child) {
  try {
    os.setPriority(child.pid, os.constants.priority.PRIORITY_LOW);
  } catch {
    // It has ended already.
  }
}

/** Starts every ffmpeg and ffprobe, so that none outlives the server. */
@Injectable()
export class FfmpegService {
  /** Whether this build has the zscale filter, the quickest way to convert HDR. */
  hasZscale = false;
  #running = new Set();

  async onModuleInit() {
    this.hasZscale = (await this.run(['-filters'])).includes(' zscale ');
  }

  /**
   * Gives the child process, and `finished`, which rejects with an FfmpegError
   * or the signal's reason. `isBackground` yields the processor to playback.
   */
  start(
    args,
    { program = 'ffmpeg', signal, timeoutMs, isBackground, cwd } = {},
  ) {
    const child = spawn(program, [...QUIET, ...args], {
      cwd,
      signal,
      killSignal: 'SIGKILL',
      windowsHide: true,
    });
    // With no file descriptors left it has no pipes, and its error comes later.
    if (!child.stderr) {
      child.on('error', () => {});
      throw new Error(`Can't start ${program}: too many files are open`);
    }
    this.#running.add(child);
    if (isBackground) {
      child.once('spawn', () => lowerPriority(child));
    }
    return {
      child,
      finished: this.#watch(child, { program, signal, timeoutMs }),
    };
  }

  /** Runs to the end, reading `stdin` if given, and resolves to its standard output. */
  async run(args, { stdin, ...options } = {}) {
    const { child, finished } = this.start(args, options);
    child.stdin.end(stdin);
    const [output] = await Promise.all([buffer(child.stdout), finished]);
    return output;
  }

  get runningCount() {
    return this.#running.size;
  }

  onApplicationShutdown() {
    this.#running.forEach(child => child.kill('SIGKILL'));
  }

  #watch(child, { program, signal, timeoutMs }) {
    let stderr = '';
    let timedOut = false;
    const giveUp = () => {
      timedOut = true;
      child.kill('SIGKILL');
    };
    const deadline = timeoutMs && setTimeout(giveUp, timeoutMs);

    child.stderr.setEncoding('utf8').on('data', text => {
      stderr = (stderr + text).slice(-KEPT_STDERR_CHARS);
    });
    // 'close' follows both of these, and reports the failure.
    child.on('error', error => (stderr ||= error.message));
    child.stdin.on('error', () => {});

    return new Promise((resolve, reject) => {
      child.once('close', exitCode => {
        clearTimeout(deadline);
        this.#running.delete(child);
        if (exitCode === 0) {
          resolve();
        } else {
          reject(signal?.reason ?? new FfmpegError(program, stderr, timedOut));
        }
      });
    });
  }
}
