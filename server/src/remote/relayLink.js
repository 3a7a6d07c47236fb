import { openTunnel } from './openTunnel';

const FIRST_RETRY_MS = 250;
const LONGEST_RETRY_MS = 5000;
// The wait between retries is reset only after a tunnel has lasted this long.
const STEADY_MS = 10_000;

/** Keeps one tunnel to a relay open until `close()`, dialling again when it ends. */
export class RelayLink {
  /** Why phones cannot call through it just now, or null. */
  problem = 'Connecting to the relay…';
  #route;
  #closeTunnel = null;
  #dialling;
  #retryTimer;
  #retryMs = FIRST_RETRY_MS;
  #isClosed = false;

  /** `route` is `{ relayUrl, remoteId, requests, log, heartbeatMs? }`. */
  constructor(route) {
    this.#route = route;
    this.relayUrl = route.relayUrl;
  }

  /** Dials now unless there is a tunnel, and resolves once `problem` is known. */
  connect() {
    if (!this.#closeTunnel) {
      clearTimeout(this.#retryTimer);
      this.#dialling = new Promise(resolve => this.#dial(resolve));
    }
    return this.#dialling;
  }

  close() {
    this.#isClosed = true;
    clearTimeout(this.#retryTimer);
    this.#closeTunnel?.();
  }

  #dial(onOutcome) {
    const startedAtMs = performance.now();
    this.#closeTunnel = openTunnel(this.#route, {
      onWelcome: () => {
        this.problem = null;
        onOutcome();
      },
      onEnd: problem => {
        this.#closeTunnel = null;
        if (!this.#isClosed) {
          this.#retryLater(problem, performance.now() - startedAtMs);
        }
        onOutcome();
      },
    });
  }

  #retryLater(problem, lastedMs) {
    if (problem !== this.problem) {
      this.#route.log.warn({ problem }, 'Remote access is down');
    }
    this.problem = problem;
    if (lastedMs > STEADY_MS) {
      this.#retryMs = FIRST_RETRY_MS;
    }
    this.#retryTimer = setTimeout(() => this.connect(), this.#retryMs);
    this.#retryMs = Math.min(this.#retryMs * 2, LONGEST_RETRY_MS);
  }
}
