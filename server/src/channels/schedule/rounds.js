import difference from 'lodash/difference';
import mapValues from 'lodash/mapValues';
import takeWhile from 'lodash/takeWhile';
import { entriesInBrief } from './runs';

// In a round, everything in a mix plays once. A schedule keeps a round for each mix, as
// `{ playedIds, earlierIds, skippedIds }`, under the block's id or under `USUAL`.

export const USUAL = 'usual';

export const mixIdOf = entry => entry.blockId ?? USUAL;

/** The item whose turn an entry uses, if any. A stand-in keeps its own turn. */
export const turnOf = ({ inPlaceOf, isFiller, itemId }) =>
  inPlaceOf ?? (isFiller ? null : itemId);

const placesOf = ids => new Map(ids.map((id, place) => [id, place]));

export class Round {
  #earlierPlaces;
  #skipped;

  constructor({ playedIds = [], earlierIds = [], skippedIds = [] } = {}) {
    this.played = new Set(playedIds);
    this.#earlierPlaces = placesOf(earlierIds);
    this.#skipped = new Set(skippedIds);
  }

  hasHadTurn(id) {
    return this.played.has(id) || this.#skipped.has(id);
  }

  remembers(id) {
    return this.hasHadTurn(id) || this.#earlierPlaces.has(id);
  }

  /** For an item that has yet to have its turn, how many have played since it last did. */
  playsSince(id) {
    const place = this.#earlierPlaces.get(id) ?? -Infinity;
    return this.#earlierPlaces.size - 1 - place + this.played.size;
  }

  startNext() {
    if (this.played.size > 0) {
      this.#earlierPlaces = placesOf([...this.played]);
    }
    this.played.clear();
    this.#skipped.clear();
  }

  /** A round ends when an item comes up again. */
  note(id) {
    if (this.hasHadTurn(id)) {
      this.startNext();
    }
    this.played.add(id);
  }

  toJSON() {
    return {
      playedIds: [...this.played],
      earlierIds: [...this.#earlierPlaces.keys()],
      skippedIds: [...this.#skipped],
    };
  }
}

/** Each mix's round when `runs` end, given those at their start. */
export function roundsAfter(stored, runs) {
  const rounds = mapValues(stored, round => new Round(round));
  for (const entry of entriesInBrief(runs).filter(turnOf)) {
    rounds[mixIdOf(entry)] ??= new Round();
    rounds[mixIdOf(entry)].note(turnOf(entry));
  }
  return mapValues(rounds, round => round.toJSON());
}

/** The round, changed so that the series of `episode` goes on from that episode. */
export function startingWith(round, episode, pool) {
  const { playedIds, earlierIds, skippedIds } = new Round(round).toJSON();
  const ids = pool
    .filter(item => item.parentId === episode.parentId)
    .map(item => item.id);
  return {
    playedIds: difference(playedIds, ids),
    earlierIds,
    skippedIds: [
      ...difference(skippedIds, ids),
      ...takeWhile(ids, id => id !== episode.id),
    ],
  };
}
