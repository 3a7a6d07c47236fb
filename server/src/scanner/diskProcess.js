import { fork } from 'node:child_process';
import { locationError } from '../core/locationErrors';
import { programPath } from '../core/projectPath';

const START_TIMEOUT_MS = 120_000;

const asLost = error => Object.assign(error, { isProcessLost: true });

/**
 * A child process that runs the tasks of child/tasks.js, one at a time. If it
 * dies, or is silent for `timeoutMs`, its call fails with `isProcessLost` set.
 */
export class DiskProcess {
  isAlive = true;
  #child;
  #hasStarted = false;
  #call = null;
  #deadline;

  constructor(timeoutMs) {
    this.timeoutMs = timeoutMs;
    this.#child = fork(programPath('scanWorker'), {
      execArgv: [],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      windowsHide: true,
    });
    this.#child.on('message', message => this.#onMessage(message));
    this.#child.on('error', error => this.stop(asLost(error)));
    this.#child.on('exit', () =>
      this.stop(asLost(new Error('A scanning process ended early'))),
    );
  }

  get isBusy() {
    return this.#call !== null;
  }

  call(task, input) {
    return new Promise((resolve, reject) => {
      if (!this.isAlive) {
        throw asLost(new Error('The scanning process has ended'));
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

  #onMessage({ isHeartbeat, result, error }) {
    this.#hasStarted = true;
    if (!this.#call) {
      return;
    }
    if (isHeartbeat) {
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
      () => this.stop(asLost(locationError('ETIMEDOUT'))),
      this.#hasStarted ? this.timeoutMs : START_TIMEOUT_MS,
    );
  }

  #endCall() {
    const call = this.#call;
    this.#call = null;
    clearTimeout(this.#deadline);
    return call;
  }
}
