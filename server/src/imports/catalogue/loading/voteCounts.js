import sortedIndex from 'lodash/sortedIndex';

// Nine in ten scores have fewer votes, and a search need not tell those apart.
const FEWEST_VOTES = 500;
// With an id of nine digits, this is as much as a number can hold exactly.
const VOTE_LIMIT = 9_000_000;

/**
 * The votes of well-known titles. Each id and its count share one number in a sorted
 * list, since a Map of them would add 30 MB to a load's peak.
 */
export class VoteCounts {
  #pairs = [];
  #sorted = null;

  add(id, count) {
    if (count >= FEWEST_VOTES) {
      this.#pairs.push(id * VOTE_LIMIT + Math.min(count, VOTE_LIMIT - 1));
      this.#sorted = null;
    }
  }

  /** It is 0 for a title with few votes. */
  of(id) {
    this.#sorted ??= Float64Array.from(this.#pairs).sort();
    const start = id * VOTE_LIMIT;
    const count = this.#sorted[sortedIndex(this.#sorted, start)] - start;
    return count < VOTE_LIMIT ? count : 0;
  }
}
