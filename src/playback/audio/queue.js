/**
 * A queue's `entries` are `{ key, item }` in playing order. Each has a key of
 * its own, since one item can be queued twice. While it is shuffled,
 * `unshuffledKeys` is the order to go back to.
 */
export const EMPTY_QUEUE = {
  entries: [],
  currentKey: null,
  unshuffledKeys: null,
  keysUsed: 0,
};

export const indexOfKey = ({ entries }, key) =>
  entries.findIndex(entry => entry.key === key);

export const currentIndexOf = queue => indexOfKey(queue, queue.currentKey);

export const currentItemOf = queue =>
  queue.entries[currentIndexOf(queue)]?.item ?? null;

export const isShuffled = queue => queue.unshuffledKeys !== null;

/**
 * The nearest entry after (`step` 1) or before (-1) the current one whose item
 * `isWanted`. Repeat joins the ends.
 */
export function neighbourOf(queue, step, isWanted = () => true) {
  const entries = step > 0 ? queue.entries : [...queue.entries].reverse();
  const index = indexOfKey({ entries }, queue.currentKey);
  const ahead = entries.find(({ item }, at) => at > index && isWanted(item));
  const wrapsRound = !ahead && queue.repeat === 'all';
  return (
    (wrapsRound ? entries.find(({ item }) => isWanted(item)) : ahead) ?? null
  );
}

const keysOf = entries => entries.map(entry => entry.key);

const insert = (list, index, added) => [
  ...list.slice(0, index),
  ...added,
  ...list.slice(index),
];

export const inRandomOrder = list =>
  list
    .map(value => ({ value, rank: Math.random() }))
    .sort((one, other) => one.rank - other.rank)
    .map(({ value }) => value);

function withItems(queue, items, placeIn) {
  const { entries, currentKey, unshuffledKeys, keysUsed } = queue;
  const added = items.map((item, at) => ({ key: `${keysUsed + at}`, item }));
  return {
    ...queue,
    entries: insert(entries, placeIn(keysOf(entries)), added),
    unshuffledKeys:
      unshuffledKeys &&
      insert(unshuffledKeys, placeIn(unshuffledKeys), keysOf(added)),
    currentKey: currentKey ?? added[0]?.key ?? null,
    keysUsed: keysUsed + items.length,
  };
}

export const withLast = (queue, items) =>
  withItems(queue, items, keys => keys.length);

export const withNext = (queue, items) =>
  withItems(queue, items, keys => keys.indexOf(queue.currentKey) + 1);

/** Keys are never used again, so that a late event can't name a new entry. */
export const emptied = queue => ({
  ...queue,
  ...EMPTY_QUEUE,
  keysUsed: queue.keysUsed,
});

/** The current entry goes first, so that all the others are still to come. */
export function shuffled(queue) {
  const isCurrent = entry => entry.key === queue.currentKey;
  const others = queue.entries.filter(entry => !isCurrent(entry));
  return {
    ...queue,
    entries: [...queue.entries.filter(isCurrent), ...inRandomOrder(others)],
    unshuffledKeys: queue.unshuffledKeys ?? keysOf(queue.entries),
  };
}

export function unshuffled(queue) {
  const ranks = new Map(queue.unshuffledKeys.map((key, rank) => [key, rank]));
  const rankOf = entry => ranks.get(entry.key) ?? ranks.size;
  return {
    ...queue,
    entries: [...queue.entries].sort((a, b) => rankOf(a) - rankOf(b)),
    unshuffledKeys: null,
  };
}

/** A new queue of `items`. A shuffle with no `index` starts anywhere. */
export function replaced(queue, items, { index, shuffle = false } = {}) {
  const filled = withLast(emptied(queue), items);
  const first =
    index ?? (shuffle ? Math.floor(Math.random() * items.length) : 0);
  const started = { ...filled, currentKey: filled.entries[first].key };
  return shuffle ? shuffled(started) : started;
}

export function withEntry(queue, entry, index) {
  const others = queue.entries.filter(({ key }) => key !== entry.key);
  return {
    ...queue,
    entries: insert(others, index, [entry]),
    currentKey: queue.currentKey ?? entry.key,
  };
}

/** If the current entry goes, the next that stays takes over, or else the first. */
export function without(queue, isUnwanted) {
  const isKept = entry => !isUnwanted(entry);
  const entries = queue.entries.filter(isKept);
  const current =
    queue.entries.slice(currentIndexOf(queue)).find(isKept) ?? entries[0];
  return { ...queue, entries, currentKey: current?.key ?? null };
}
