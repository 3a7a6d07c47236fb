import os from 'node:os';
import { Dependencies, Injectable } from '@nestjs/common';
import { LocationsService } from '../locations/locations.service';
import { DiskProcess } from './diskProcess';

const MAX_PROCESSES = 8;
const LONGEST_WAIT_MS = 1500;
const IDLE_MS = 20_000;

/**
 * The child processes that touch the disks for the scanner. There is one for
 * each core, but a user with none gets one anyway after a short wait, so a slow
 * or hung share keeps nobody else from theirs.
 */
@Injectable()
@Dependencies(LocationsService)
export class DiskPoolService {
  size = Math.min(MAX_PROCESSES, os.availableParallelism());
  #waiting = [];
  #userOfBusy = new Map();
  #timerOfIdle = new Map();
  #overflowTimer = null;

  constructor(locations) {
    this.timeoutMs = locations.timeoutMs;
  }

  /** Lends `work` a DiskProcess. `user` names whom it is for, such as a source. */
  async lend({ user, signal }, work) {
    const child = await new Promise(grant => {
      this.#waiting.push({ user, grant });
      this.#admit();
    });
    const abort = () => child.stop(signal.reason);
    signal?.addEventListener('abort', abort);
    try {
      signal?.throwIfAborted();
      return await work(child);
    } finally {
      signal?.removeEventListener('abort', abort);
      this.#takeBack(child);
    }
  }

  /** Runs one task of child/tasks.js. */
  run(borrower, task, input) {
    return this.lend(borrower, child => child.call(task, input));
  }

  onApplicationShutdown() {
    this.#timerOfIdle.forEach((_, child) => this.#retire(child));
    this.#userOfBusy.forEach((_, child) => child.stop());
  }

  // A process stays with its last user where it can, since it has loaded and
  // warmed up the parsers for that source's files.
  #admit(lastUser) {
    while (this.#waiting.length > 0 && this.#userOfBusy.size < this.size) {
      const again = this.#waiting.find(({ user }) => user === lastUser);
      this.#serve(this.#firstWithNone() ?? again ?? this.#waiting[0]);
    }
    if (this.#firstWithNone()) {
      this.#overflowTimer ??= setTimeout(this.#overflow, LONGEST_WAIT_MS);
    }
  }

  #overflow = () => {
    const request = this.#firstWithNone();
    if (request) {
      this.#serve(request);
    }
    this.#overflowTimer = null;
    this.#admit();
  };

  #firstWithNone() {
    const served = new Set(this.#userOfBusy.values());
    return this.#waiting.find(({ user }) => !served.has(user));
  }

  #serve(request) {
    this.#waiting.splice(this.#waiting.indexOf(request), 1);
    const child =
      [...this.#timerOfIdle.keys()].findLast(idle => idle.isAlive) ??
      new DiskProcess(this.timeoutMs);
    this.#endIdling(child);
    this.#userOfBusy.set(child, request.user);
    request.grant(child);
  }

  #takeBack(child) {
    const user = this.#userOfBusy.get(child);
    this.#userOfBusy.delete(child);
    const timer = setTimeout(() => this.#retire(child), IDLE_MS).unref();
    this.#timerOfIdle.set(child, timer);
    this.#admit(user);
  }

  #retire(child) {
    this.#endIdling(child);
    child.stop();
  }

  #endIdling(child) {
    clearTimeout(this.#timerOfIdle.get(child));
    this.#timerOfIdle.delete(child);
  }
}
