/** Remembers when each item last played, counted in plays. */
export class PlayLog {
  #places = new Map();
  #count = 0;

  constructor(ids = []) {
    ids.forEach(id => this.note(id));
  }

  note(id) {
    // A Map lists a key where it was first set.
    this.#places.delete(id);
    this.#places.set(id, ++this.#count);
  }

  has(id) {
    return this.#places.has(id);
  }

  /** How many plays have followed the item's last one. It is Infinity if there was none. */
  playsSince(id) {
    return this.#count - (this.#places.get(id) ?? -Infinity);
  }

  /** Each item once, with the one that played last at the end. */
  ids() {
    return [...this.#places.keys()];
  }
}
