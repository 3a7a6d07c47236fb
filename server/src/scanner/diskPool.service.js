import os from 'node:os';
import { Dependencies, Injectable } from '@nestjs/common';
import { LocationsService } from '../locations/locations.service';
import { DiskProcess } from './diskProcess';

const MAX_PROCESSES = 8;
const LONGEST_WAIT_MS = 1500;
const IDLE_MS = 20_000;

/**
 * Lends out the child processes that touch the disks, one for each core. A
 * borrower that has none goes first, and gets an extra one after a short wait,
 * so a slow or hung share cannot hold up the other sources.
 */
@Injectable()
@Dependencies(LocationsService)
export class DiskPoolService {
  size = Math.min(MAX_PROCESSES, os.availableParallelism());
  #requests = [];
  #borrowerOfLent = new Map();
  #timerOfIdle = new Map();
  #extraTimer = null;

  constructor(locations) {
    this.timeoutMs = locations.timeoutMs;
  }

  /** Lends `work` a DiskProcess. `borrower` names whom it is for, such as a source. */
  async lend({ borrower, signal }, work) {
    const child = await new Promise(resolve => {
      this.#requests.push({ borrower, resolve });
      this.#serveRequests();
    });
    const abort = () => child.stop(signal.reason);
    signal?.addEventListener('abort', abort);
    try {
      signal?.throwIfAborted();
      return await work(child);
    } finally {
      signal?.removeEventListener('abort', abort);
      this.#takeBack(child);
      // The process has already loaded the readers that this borrower's files need.
      this.#serveRequests({ preferred: borrower });
    }
  }

  /** Borrows a process for one task of child/tasks.js. */
  run(loan, task, input) {
    return this.lend(loan, child => child.call(task, input));
  }

  onApplicationShutdown() {
    this.#timerOfIdle.forEach((_, child) => this.#endIdle(child));
    this.#borrowerOfLent.forEach((_, child) => child.stop());
  }

  #serveRequests({ preferred } = {}) {
    while (this.#requests.length > 0 && this.#borrowerOfLent.size < this.size) {
      this.#serve(
        this.#firstWithNoProcess() ??
          this.#requests.find(({ borrower }) => borrower === preferred) ??
          this.#requests[0],
      );
    }
    if (this.#firstWithNoProcess()) {
      this.#extraTimer ??= setTimeout(() => this.#lendExtra(), LONGEST_WAIT_MS);
    }
  }

  #lendExtra() {
    const request = this.#firstWithNoProcess();
    if (request) {
      this.#serve(request);
    }
    this.#extraTimer = null;
    this.#serveRequests();
  }

  #firstWithNoProcess() {
    const served = new Set(this.#borrowerOfLent.values());
    return this.#requests.find(({ borrower }) => !served.has(borrower));
  }

  #serve(request) {
    this.#requests = this.#requests.filter(other => other !== request);
    const child =
      [...this.#timerOfIdle.keys()].findLast(idle => idle.isAlive) ??
      new DiskProcess(this.timeoutMs);
    clearTimeout(this.#timerOfIdle.get(child));
    this.#timerOfIdle.delete(child);
    this.#borrowerOfLent.set(child, request.borrower);
    request.resolve(child);
  }

  #takeBack(child) {
    // The answer to an abandoned task must not go to the next borrower.
    if (child.isBusy) {
      child.stop();
    }
    this.#borrowerOfLent.delete(child);
    const timer = setTimeout(() => this.#endIdle(child), IDLE_MS).unref();
    this.#timerOfIdle.set(child, timer);
  }

  #endIdle(child) {
    this.#timerOfIdle.delete(child);
    child.stop();
  }
}
