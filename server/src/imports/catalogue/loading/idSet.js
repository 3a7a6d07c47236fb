/** A set of ids that takes one bit for each. A Set of millions would take hundreds of MB. */
export class IdSet {
  #bits = new Uint8Array(0);

  add(id) {
    const at = id >> 3;
    if (at >= this.#bits.length) {
      const larger = new Uint8Array(at * 2 + 1);
      larger.set(this.#bits);
      this.#bits = larger;
    }
    this.#bits[at] |= 1 << (id & 7);
  }

  has(id) {
    return (this.#bits[id >> 3] & (1 << (id & 7))) !== 0;
  }
}
