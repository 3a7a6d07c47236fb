const crypto = require('node:crypto');
const { isOwnOrigin, isSigned } = require('./claims');
const { REFUSALS, remoteIdOf, TOPICS } = require('./protocol');

/** The homes that are connected, by remoteId. */
class Homes {
  #tunnels = new Map();
  #settings;

  constructor(settings) {
    this.#settings = settings;
  }

  /** The home's tunnel, or null while it is away. */
  tunnelOf(remoteId) {
    const tunnel = this.#tunnels.get(remoteId);
    return tunnel?.isOpen ? tunnel : null;
  }

  list() {
    return [...this.#tunnels].map(([remoteId, tunnel]) => ({
      remoteId,
      tunnel,
    }));
  }

  /** Lets a new tunnel, which arrived at `localUrl`, prove whose it is. */
  async admit(tunnel, localUrl) {
    try {
      const nonce = crypto.randomUUID();
      const claim = await tunnel.ask(TOPICS.claim, { nonce });
      const remoteId = remoteIdOf(claim.key);
      const refusal = isSigned(claim, nonce)
        ? this.#refusalOf(remoteId, claim.origin, localUrl)
        : REFUSALS.badClaim;
      if (refusal) {
        tunnel.turnAway(refusal);
      } else if (tunnel.isOpen) {
        this.#add(remoteId, tunnel);
        await tunnel.ask(TOPICS.welcome);
      }
    } catch {
      tunnel.turnAway(REFUSALS.badClaim);
    }
  }

  #refusalOf(remoteId, origin, localUrl) {
    const { publicUrl, listedHomes = [], maxHomes } = this.#settings;
    if (!isOwnOrigin(origin, { publicUrl, localUrl })) {
      return REFUSALS.otherAddress;
    }
    if (!listedHomes.includes(remoteId)) {
      return REFUSALS.notListed;
    }
    const hasRoom =
      this.#tunnels.has(remoteId) || this.#tunnels.size < maxHomes;
    return hasRoom ? null : REFUSALS.full;
  }

  // The newer tunnel wins, since a home may notice a dead link before we do.
  #add(remoteId, tunnel) {
    this.#tunnels.get(remoteId)?.turnAway(REFUSALS.replaced);
    this.#tunnels.set(remoteId, tunnel);
    tunnel.onClose(() => {
      if (this.#tunnels.get(remoteId) === tunnel) {
        this.#tunnels.delete(remoteId);
      }
    });
  }
}

module.exports = { Homes };
