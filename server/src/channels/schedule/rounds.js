import difference from 'lodash/difference';
import mapValues from 'lodash/mapValues';
import partition from 'lodash/partition';
import takeWhile from 'lodash/takeWhile';
import { PlayLog } from './playLog';
import { entriesInBrief } from './runs';

// In a round, everything in a mix has one turn. A schedule keeps a round for each mix,
// under the block's id or under `USUAL`, as three lists:
//   playedIds   what has played in this round, with the latest at the end
//   earlierIds  what else the mix has ever played, in the same order
//   skippedIds  what this round passes over, since its series starts from a later episode

export const USUAL = 'usual';

export const mixIdOf = entry => entry.blockId ?? USUAL;

/** The item whose turn an entry uses, if any. A stand-in keeps its own turn. */
export const turnOf = ({ inPlaceOf, isFiller, itemId }) =>
  inPlaceOf ?? (isFiller ? null : itemId);

export class Round {
  #played;
  #skipped;

  constructor({ playedIds = [], earlierIds = [], skippedIds = [] } = {}) {
    this.#played = new Set(playedIds);
    this.#skipped = new Set(skippedIds);
    this.log = new PlayLog([...earlierIds, ...playedIds]);
  }

  hasHadTurn(id) {
    return this.#played.has(id) || this.#skipped.has(id);
  }

  playedIds() {
    return [...this.#played];
  }

  startNext() {
    this.#played.clear();
    this.#skipped.clear();
  }

  /** A round ends when an item comes up again, unless that is only a rerun. */
  note(id, { isRerun } = {}) {
    if (this.hasHadTurn(id) && !isRerun) {
      this.startNext();
    }
    this.#played.add(id);
    this.log.note(id);
  }

  toJSON() {
    const [playedIds, earlierIds] = partition(this.log.ids(), id =>
      this.#played.has(id),
    );
    return { playedIds, earlierIds, skippedIds: [...this.#skipped] };
  }
}

/** Each mix's round when `runs` end, given those at their start. */
export function roundsAfter(stored, runs) {
  const rounds = {};
  for (const entry of entriesInBrief(runs).filter(turnOf)) {
    const mixId = mixIdOf(entry);
    rounds[mixId] ??= new Round(stored[mixId]);
    rounds[mixId].note(turnOf(entry), entry);
  }
  return { ...stored, ...mapValues(rounds, round => round.toJSON()) };
}

/** The round, changed so that these items have yet to have their turn. */
function withTurnsBack({ playedIds, earlierIds, skippedIds }, ids) {
  const stillPlayedIds = difference(playedIds, ids);
  return {
    playedIds: stillPlayedIds,
    earlierIds: [...earlierIds, ...difference(playedIds, stillPlayedIds)],
    skippedIds: difference(skippedIds, ids),
  };
}

function startingWith(round, episode, pool) {
  const seriesIds = pool
    .filter(item => item.parentId === episode.parentId)
    .map(item => item.id);
  const afresh = withTurnsBack(round, seriesIds);
  const passedIds = takeWhile(seriesIds, id => id !== episode.id);
  return { ...afresh, skippedIds: [...afresh.skippedIds, ...passedIds] };
}

/** What an edit asks of a mix's round: to begin again, or to go on from some episodes. */
export function roundAfterEdit(stored, mix) {
  const { pool, order, startsAfresh, startWithIds } = mix;
  const round = { playedIds: [], earlierIds: [], skippedIds: [], ...stored };
  if (order === 'shuffle') {
    return { ...round, skippedIds: [] };
  }
  return startWithIds
    .map(id => pool.find(item => item.id === id))
    .filter(Boolean)
    .reduce(
      (soFar, episode) => startingWith(soFar, episode, pool),
      startsAfresh ? withTurnsBack(round, round.playedIds) : round,
    );
}
