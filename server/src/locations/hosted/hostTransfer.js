import { setTimeout as sleep } from 'node:timers/promises';
import { Transfer } from '../../fetching/transfer';
import { isTemporary } from './hostFailures';

// A sleeping NAS needs about 15 s to wake its disks.
const SILENCE_MS = 20_000;
const RETRY_DELAYS_MS = [100, 1000];

/** A transfer from a WebDAV or S3 host. */
export class HostTransfer extends Transfer {
  constructor(silenceMs = SILENCE_MS) {
    super(silenceMs);
  }

  /** Resolves to what `request(signal)` gives. It is tried again after a temporary failure. */
  async ask(request) {
    const { signal } = this;
    for (const delayMs of RETRY_DELAYS_MS) {
      try {
        return await this.waitFor(request(signal));
      } catch (error) {
        if (!isTemporary(error)) {
          throw error;
        }
        await sleep(delayMs, null, { signal });
      }
    }
    return this.waitFor(request(signal));
  }
}
