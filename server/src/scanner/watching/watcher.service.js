import { fork } from 'node:child_process';
import { EventEmitter } from 'node:events';
import path from 'node:path';
import { Dependencies, Injectable } from '@nestjs/common';
import { Log } from '../../core/log';
import { programPath } from '../../core/projectPath';
import { isIgnoredFolder } from '../../reading/junkFiles';

const topNamesOf = paths =>
  paths
    .map(each => each.split(path.sep))
    .filter(steps => !steps.some(isIgnoredFolder))
    .map(([topName]) => topName);

/** Hears of changes in local folders, through one child process for them all. */
@Injectable()
@Dependencies(Log)
export class WatcherService {
  /** Emits 'change' with a source's id and the top names that changed, or null for any. */
  events = new EventEmitter();
  #folderOfSource = new Map();
  #child = null;

  constructor(log) {
    this.log = log;
  }

  watch({ id: sourceId, location }) {
    if (location.path && !this.#folderOfSource.has(sourceId)) {
      this.#folderOfSource.set(sourceId, location.path);
      this.#send(sourceId, location.path);
    }
  }

  /** Starts a fresh process for the rest, in case this source has hung the old. */
  unwatch(sourceId) {
    if (this.#folderOfSource.delete(sourceId)) {
      this.#stopChild();
      this.#folderOfSource.forEach((folder, id) => this.#send(id, folder));
    }
  }

  onApplicationShutdown() {
    this.#stopChild();
  }

  #send(sourceId, folder) {
    this.#child ??= this.#startChild();
    this.#child.send({ sourceId, folder });
  }

  #startChild() {
    const child = fork(programPath('folderWatcher'), {
      execArgv: [],
      stdio: ['ignore', 'ignore', 'inherit', 'ipc'],
      windowsHide: true,
    });
    child.on('message', message => this.#hear(message));
    child.on('error', err => this.log.debug({ err }, 'The watcher failed'));
    child.on('exit', () => {
      // Each source is watched again after its next timed scan.
      if (child === this.#child) {
        this.#child = null;
        this.#folderOfSource.clear();
      }
    });
    return child;
  }

  #stopChild() {
    this.#child?.removeAllListeners('message');
    this.#child?.kill('SIGKILL');
    this.#child = null;
  }

  #hear({ sourceId, changed = null, isBroken, failure }) {
    if (failure) {
      this.log.warn(
        { sourceId, failure },
        "Can't watch a folder, so its new files appear with the timed scan",
      );
      return;
    }
    if (isBroken) {
      this.unwatch(sourceId);
    }
    const within = changed && topNamesOf(changed);
    if (within === null || within.length > 0) {
      this.events.emit('change', sourceId, within);
    }
  }
}
