import pLimit from 'p-limit';
import { SourceError } from '../fetching/sourceError';

const CONNECT_WITHIN_MS = 20_000;

/** A station or a channel while anyone is tuned in: one connection, however many they are. */
export class Broadcast {
  /** The song that a station says it is playing. */
  songTitle = null;
  #stopper = new AbortController();
  #oneAtATime = pLimit(1);
  #current = null;

  constructor(receiver, { findTarget, isSoundOnly = false }) {
    this.receiver = receiver;
    this.findTarget = findTarget;
    this.isSoundOnly = isSoundOnly;
  }

  /** The reception under way, or else a new one. */
  reception() {
    return this.#oneAtATime(async () => {
      if (!this.#current || this.#current.splitter.hasEnded) {
        this.#current = await this.#connect();
      }
      return this.#current;
    });
  }

  stop() {
    this.#stopper.abort(new SourceError('This stream has been stopped.'));
  }

  async #connect() {
    const timeout = new AbortController();
    const signal = AbortSignal.any([this.#stopper.signal, timeout.signal]);
    const deadline = setTimeout(
      () => timeout.abort(new SourceError('It took too long to start.')),
      CONNECT_WITHIN_MS,
    );
    try {
      return await this.receiver.receive(await this.findTarget(signal), {
        signal,
        isSoundOnly: this.isSoundOnly,
        onTitle: title => {
          this.songTitle = title;
        },
      });
    } catch (error) {
      throw signal.reason ?? error;
    } finally {
      clearTimeout(deadline);
    }
  }
}
