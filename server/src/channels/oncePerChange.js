/** Does a piece of work for a channel, and again only when its conditions have changed. */
export class OncePerChange {
  #latest = new Map();

  /** Callers with the same `conditions` share one run. One that fails is tried again. */
  async run(channelId, conditions, work) {
    const key = JSON.stringify(conditions);
    if (this.#latest.get(channelId)?.key !== key) {
      this.#latest.set(channelId, { key, done: work() });
    }
    try {
      await this.#latest.get(channelId).done;
    } catch (err) {
      this.#latest.delete(channelId);
      throw err;
    }
  }
}
