import { baseOfFound } from '../lib/serverAddress';
import { createStore } from '../utils/createStore';
import { outOfReach } from './ApiError';

const LAN_TIMEOUT_MS = 3000;
const RELAY_TIMEOUT_MS = 8000;
const BROWSE_MS = 10_000;
const FIRST_RETRY_MS = 1000;
const LONGEST_RETRY_MS = 20_000;
// An address that has been quiet for this long may now belong to another
// computer.
const TRUST_MS = 60_000;

/**
 * Finds the way to the paired server: its address at home, then the relay,
 * then none. An address counts only once it has proved that it holds the key
 * pinned at pairing. `get` and `subscribe` give `{ link, base }`; offline,
 * `base` stays as it was, so that cached artwork keeps its address.
 *
 * A server that answers but does not serve this phone counts as offline too,
 * with an `obstacle`: 'waiting' until the owner confirms the phone after a
 * restore, or 'replaced' while the key's holder runs on another database.
 */
export class Transport {
  #parts;
  #store;
  #search = null;
  #trustedUntilMs = 0;
  #retryMs = FIRST_RETRY_MS;
  #retryTimer;
  #stopBrowsing = null;
  #isStopped = false;
  #wasToldToWait = false;

  constructor({ session, network, discovery, keyHolderAt, stillWaits }) {
    this.#parts = { session, network, discovery, keyHolderAt, stillWaits };
    this.#store = createStore(this.#firstGuess());
    this.get = this.#store.get;
    this.subscribe = this.#store.subscribe;
  }

  /** The proven base address, or null when offline. Mostly answers at once. */
  async resolve() {
    if (Date.now() > this.#trustedUntilMs) {
      return this.confirm();
    }
    if (this.get().link === 'offline') {
      // The call fails without waiting, but it is a good moment to look again.
      this.confirm();
    }
    return this.#provenBase();
  }

  /** Like `resolve`, but asks afresh, starting with the route in use. */
  async confirm() {
    this.#search ??= this.#startSearch(this.get().link);
    while (this.#search) {
      await this.#search;
    }
    return this.#provenBase();
  }

  /** The error of a call that has no route. */
  offlineError() {
    return outOfReach({
      hasNetwork: this.#parts.network.current().isConnected,
      serverName: this.#server()?.name,
      obstacle: this.get().obstacle,
    });
  }

  /** Tells it that the route in use has just answered a call. */
  noteAnswer(base) {
    if (base === this.#provenBase() && Date.now() <= this.#trustedUntilMs) {
      this.#trustedUntilMs = Date.now() + TRUST_MS;
    }
  }

  /** Tells it that the server has refused a call until this phone is confirmed. */
  noteWaiting() {
    this.#wasToldToWait = true;
    this.#settle(this.#offline('waiting'));
  }

  /**
   * Call this when the phone may have changed network. Calls then wait until a
   * route is proven.
   */
  recheck() {
    this.#forget();
    this.confirm();
  }

  /** Call this when the phone pairs with another server, or signs out. */
  reset() {
    this.#forget();
    this.#wasToldToWait = false;
    this.#store.set(this.#firstGuess());
  }

  /** Stops all checks. A call that comes later starts no new timer. */
  stop() {
    this.#isStopped = true;
    this.#forget();
  }

  #forget() {
    clearTimeout(this.#retryTimer);
    this.#stopBrowsing?.();
    this.#search = null;
    this.#trustedUntilMs = 0;
    this.#retryMs = FIRST_RETRY_MS;
  }

  #server() {
    return this.#parts.session.get().server;
  }

  #provenBase() {
    const { link, base } = this.get();
    return link !== 'offline' && this.#trustedUntilMs > 0 ? base : null;
  }

  #routes() {
    const { homeUrl, isHomeDirect, remoteUrl } = this.#server() ?? {};
    return [
      { link: 'home', base: homeUrl, isDirect: isHomeDirect },
      { link: 'remote', base: remoteUrl },
    ].filter(route => route.base);
  }

  #firstGuess() {
    const { link = 'offline', base = null } = this.#routes()[0] ?? {};
    return { link, base };
  }

  #offline(obstacle) {
    return { link: 'offline', base: this.get().base, obstacle };
  }

  /** The route itself if it leads to a server that serves this phone. */
  async #tryRoute(route) {
    const { keyHolderAt, stillWaits } = this.#parts;
    const { id, publicKey } = this.#server() ?? {};
    const timeoutMs = route.link === 'home' ? LAN_TIMEOUT_MS : RELAY_TIMEOUT_MS;
    const holderId = await keyHolderAt(route, { publicKey, timeoutMs });
    if (holderId !== id) {
      return holderId ? this.#offline('replaced') : this.#offline();
    }
    return this.#wasToldToWait && (await stillWaits(route.base, timeoutMs))
      ? this.#offline('waiting')
      : route;
  }

  async #findRoute(firstLink) {
    if (!this.#parts.network.current().isConnected) {
      return this.#offline();
    }
    const routes = this.#routes();
    let obstacle;
    for (const route of firstLink === 'remote' ? routes.reverse() : routes) {
      const outcome = await this.#tryRoute(route);
      if (outcome === route) {
        return route;
      }
      obstacle ??= outcome.obstacle;
    }
    return this.#offline(obstacle);
  }

  #startSearch(firstLink) {
    const search = this.#findRoute(firstLink).then(route => {
      if (this.#search === search) {
        this.#settle(route);
      }
    });
    return search;
  }

  #settle({ link, base, obstacle }) {
    const before = this.get();
    const hasChanged =
      link !== before.link ||
      base !== before.base ||
      obstacle !== before.obstacle;
    this.#wasToldToWait &&= link === 'offline';
    this.#search = null;
    this.#trustedUntilMs = Date.now() + TRUST_MS;
    clearTimeout(this.#retryTimer);
    if (hasChanged) {
      this.#retryMs = FIRST_RETRY_MS;
    }
    if (link === 'home') {
      this.#stopBrowsing?.();
    } else if (this.#server() && !this.#isStopped) {
      this.#retryLater();
      this.#browse();
    }
    if (hasChanged) {
      this.#store.set({ link, base, obstacle });
    }
  }

  #retryLater() {
    this.#retryTimer = setTimeout(() => {
      this.#search ??= this.#startSearch('home');
    }, this.#retryMs);
    this.#retryMs = Math.min(this.#retryMs * 2, LONGEST_RETRY_MS);
  }

  // The router may have given the server a new address.
  #browse() {
    const { discovery, network } = this.#parts;
    const { isConnected, isCellular } = network.current();
    if (this.#stopBrowsing || !isConnected || isCellular) {
      return;
    }
    const stop = discovery.browse({
      onFound: found => this.#tryFound(found),
      onLost() {},
      onDenied() {},
    });
    const timer = setTimeout(() => this.#stopBrowsing(), BROWSE_MS);
    this.#stopBrowsing = () => {
      this.#stopBrowsing = null;
      clearTimeout(timer);
      stop();
    };
  }

  async #tryFound(found) {
    const route = { link: 'home', base: baseOfFound(found), isDirect: true };
    const isOurs = () => found.id === this.#server()?.id;
    if (!isOurs()) {
      return;
    }
    const outcome = await this.#tryRoute(route);
    if (isOurs() && (outcome === route || outcome.obstacle === 'waiting')) {
      this.#parts.session.updateServer({
        homeUrl: route.base,
        isHomeDirect: true,
      });
      this.#settle(outcome);
    }
  }
}
