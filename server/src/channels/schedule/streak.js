import takeRightWhile from 'lodash/takeRightWhile';
import { kindsWhere } from '../../../../contract/kinds';

const EPISODE_KINDS = kindsWhere(kind => kind.isEpisode);

/** A strand is a series, all that was hand-picked, or all the other items of one kind. */
export function strandOf({ kind, parentId, isHandPicked }) {
  if (isHandPicked) {
    return 'picked';
  }
  return EPISODE_KINDS.includes(kind) ? parentId : kind;
}

/** Follows which strand of a mix played last in this round, and how many of it in a row. */
export class Streak {
  strand;
  #count = 0;
  #inARow;

  constructor({ pool, series }, round) {
    this.#inARow = new Map(series.map(({ id, inARow }) => [id, inARow]));
    const playedIds = round.playedIds();
    const lastId = playedIds.at(-1);
    const last = lastId && pool.find(item => item.id === lastId);
    this.strand = last && strandOf(last);
    if (this.#inARow.has(this.strand)) {
      const items = pool.filter(item => strandOf(item) === this.strand);
      const ids = new Set(items.map(item => item.id));
      this.#count = takeRightWhile(playedIds, id => ids.has(id)).length;
    }
  }

  /** Whether the strand is a series that has more to play in a row. */
  isUnfinished() {
    return this.#count % (this.#inARow.get(this.strand) ?? 1) !== 0;
  }

  note(item) {
    const strand = strandOf(item);
    this.#count = strand === this.strand ? this.#count + 1 : 1;
    this.strand = strand;
  }

  end() {
    this.strand = undefined;
    this.#count = 0;
  }
}
