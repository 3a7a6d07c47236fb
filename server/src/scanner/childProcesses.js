import { fork } from 'node:child_process';
import os from 'node:os';

const MAX_PROCESSES = 8;
// Long enough for a new owner to get as far as choosing a folder.
const SPARE_MS = 10 * 60_000;

export const PROCESS_COUNT = Math.min(MAX_PROCESSES, os.availableParallelism());

const spares = new Set();

const forkChild = (args = []) =>
  fork(require.resolve('./child/main'), args, {
    execArgv: [],
    stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
    windowsHide: true,
  });

/**
 * A server's first work is a scan. These processes load their parsers on the
 * other cores while the server itself is still loading.
 */
export function startSpares() {
  while (spares.size < PROCESS_COUNT) {
    const child = forkChild(['--load-readers']);
    const forget = () => spares.delete(child);
    spares.add(child.once('error', forget).once('exit', forget));
  }
  setTimeout(stopSpares, SPARE_MS).unref();
}

export function stopSpares() {
  spares.forEach(child => child.kill());
  spares.clear();
}

/** A process that runs child/main.js: a spare one, or else a new one. */
export function takeChild() {
  const [child = forkChild()] = spares;
  spares.delete(child);
  return child;
}
