import { buffer } from 'node:stream/consumers';
import {
  NotFoundException,
  ServiceUnavailableException,
  UnprocessableEntityException,
} from '@nestjs/common';
import { fileTypeOf } from '../reading/fileTypes';
import {
  isAway,
  isGone,
  isHostError,
  isLocationError,
  locationError,
  reasonFor,
} from '../core/locationErrors';

const DEFAULT_MAX_BYTES = 64 * 1024 * 1024;

export class FileMissingError extends NotFoundException {
  constructor(path) {
    super('The file is missing. It may have been moved or deleted.');
    this.path = path;
  }
}

export class OnlineOnlyError extends NotFoundException {
  constructor(path) {
    super('The file is only online. Playing it brings it to the computer.');
    this.path = path;
  }
}

export class SourceOfflineError extends ServiceUnavailableException {
  constructor(
    sourceName,
    reason = 'Check that its drive or share is connected.',
  ) {
    super(`"${sourceName}" is offline. ${reason}`);
  }
}

/** A source's location as requests use it: with a deadline and HTTP errors. */
export class SourceLocation {
  #location;
  #overdueCalls = 0;

  constructor(
    location,
    { name, isMedia = fileTypeOf, timeoutMs, onTrouble, onDownload },
  ) {
    this.#location = location;
    this.name = name;
    this.isMedia = isMedia;
    this.timeoutMs = timeoutMs;
    this.onTrouble = onTrouble;
    this.onDownload = onDownload;
  }

  /** Whether every read is a request to another host. */
  get isHosted() {
    return Boolean(this.#location.isHosted);
  }

  /** How often that host has been out of reach. */
  get outageCount() {
    return this.#location.outageCount ?? 0;
  }

  /** `{ size, modifiedMs }` */
  stat(path) {
    return this.#call(path, () => this.#location.stat(path));
  }

  /** Whether reading it would download it. Any other trouble shows in the read. */
  async isOnlineOnly(path) {
    return (
      !this.isHosted &&
      this.#inTime(() => this.#location.isOnlineOnly(path)).catch(() => false)
    );
  }

  /** Call before reading files that nobody has asked for. */
  async requireOnDisk(paths) {
    for (const path of paths) {
      if (await this.isOnlineOnly(path)) {
        throw new OnlineOnlyError(path);
      }
    }
  }

  /** A Readable of the file, or of `start` to `end`, both included. */
  openStream(path, range = {}) {
    return this.#call(path, () => this.#location.openStream(path, range));
  }

  /** The whole file as a Buffer. One over `maxBytes` is refused with 422. */
  async readAll(path, { maxBytes = DEFAULT_MAX_BYTES } = {}) {
    const { size } = await this.stat(path);
    if (size > maxBytes) {
      throw new UnprocessableEntityException('The file is too large to read.');
    }
    const isDownload =
      this.#location.isCloud || (await this.isOnlineOnly(path));
    const stream = await this.openStream(path, {
      end: size - 1,
      isAllWanted: true,
    });
    const chunks = await this.#call(path, () => stream.toArray()).finally(() =>
      stream.destroy(),
    );
    if (isDownload) {
      this.onDownload(path);
    }
    return Buffer.concat(chunks);
  }

  /** The file as `withFile` takes it, for reading its header by range. */
  async open(path) {
    return {
      isHosted: this.isHosted,
      ffmpegInput: await this.ffmpegInput(path),
      read: async (start, length) =>
        buffer(await this.openStream(path, { start, end: start + length - 1 })),
      close() {},
    };
  }

  /** What `inputArgs` takes. */
  ffmpegInput(path) {
    return this.#call(path, () => this.#location.ffmpegInput(path));
  }

  async #call(path, work) {
    try {
      return await this.#inTime(work);
    } catch (error) {
      throw isLocationError(error) ? await this.#explain(error, path) : error;
    }
  }

  #inTime(work) {
    if (this.#overdueCalls > 0) {
      return Promise.reject(locationError('ETIMEDOUT'));
    }
    return new Promise((resolve, reject) => {
      const answer = Promise.resolve().then(work);
      const deadline = setTimeout(async () => {
        reject(locationError('ETIMEDOUT'));
        this.#overdueCalls += 1;
        const late = await answer.catch(() => null);
        this.#overdueCalls -= 1;
        late?.destroy?.();
      }, this.timeoutMs).unref();
      answer.then(resolve, reject).finally(() => clearTimeout(deadline));
    });
  }

  async #explain(error, path) {
    if (!isGone(error) && !isAway(error)) {
      return new NotFoundException(
        `The file can't be read. ${reasonFor(error)}`,
      );
    }
    this.onTrouble();
    if (isHostError(error)) {
      return new SourceOfflineError(this.name, error.message);
    }
    const isPresent =
      isGone(error) &&
      (await this.#inTime(() => this.#location.isPresent(this.isMedia)).catch(
        () => false,
      ));
    return isPresent
      ? new FileMissingError(path)
      : new SourceOfflineError(this.name);
  }
}
