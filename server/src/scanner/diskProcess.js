import { fork } from 'node:child_process';
import { locationError } from '../core/locationErrors';
import { programPath } from '../core/projectPath';

const START_TIMEOUT_MS = 120_000;

/** A call whose process died, or said nothing for too long. */
export const isLostCall = error => error.isLost === true;

const lost = error => Object.assign(error, { isLost: true });

/** A child process that runs the tasks of child/tasks.js, one at a time. */
export class DiskProcess {
  isAlive = true;
  #child;
  #hasSpoken = false;
  #call = null;
  #deadline;

  constructor(timeoutMs) {
    this.timeoutMs = timeoutMs;
    this.#child = fork(programPath('scanWorker'), {
      execArgv: [],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      windowsHide: true,
    });
    this.#child.on('message', message => this.#hear(message));
    this.#child.on('error', error => this.stop(lost(error)));
    this.#child.on('exit', () =>
      this.stop(lost(new Error('A scanning process ended early'))),
    );
  }

  call(task, input) {
    return new Promise((resolve, reject) => {
      if (!this.isAlive) {
        throw lost(new Error('The scanning process has ended'));
      }
      this.#call = { resolve, reject };
      this.#renewDeadline();
      this.#child.send({ task, input });
    });
  }

  /** Does not wait: a process stuck on a hung share may outlast any signal. */
  stop(reason = new Error('The scanning process was stopped')) {
    this.#endCall()?.reject(reason);
    if (this.isAlive) {
      this.isAlive = false;
      this.#child.kill('SIGKILL');
      this.#child.unref();
      this.#child.channel?.unref();
    }
  }

  #hear({ isProgress, result, error }) {
    this.#hasSpoken = true;
    if (!this.#call) {
      return;
    }
    if (isProgress) {
      this.#renewDeadline();
    } else if (error) {
      this.#endCall().reject(Object.assign(new Error(), error));
    } else {
      this.#endCall().resolve(result);
    }
  }

  #renewDeadline() {
    clearTimeout(this.#deadline);
    this.#deadline = setTimeout(
      () => this.stop(lost(locationError('ETIMEDOUT'))),
      this.#hasSpoken ? this.timeoutMs : START_TIMEOUT_MS,
    );
  }

  #endCall() {
    const call = this.#call;
    this.#call = null;
    clearTimeout(this.#deadline);
    return call;
  }
}
