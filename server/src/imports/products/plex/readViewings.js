import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import max from 'lodash/max';
import maxBy from 'lodash/maxBy';
import once from 'lodash/once';
import { aboutKind } from '../../../../../contract/kinds';
import { laterColumns, millisecondsOf } from './columns';
import { aliasesOfItem, aliasOfPlay } from './guids';

// Plex has no favorites. The nearest is a rating of five stars, which is also what
// the heart in its music player gives.
const FIVE_STARS = 10;

// Both tables go by guid, so the copies of a film in two libraries share their rows.

/** Where each account stands with each item. */
const readStates = db =>
  db.all(`
    select account_id, guid, view_count, view_offset, last_viewed_at, rating,
      ${laterColumns(db, 'metadata_item_settings', ['last_rated_at'])}
    from metadata_item_settings
    where view_count > 0 or view_offset > 0 or rating >= ${FIVE_STARS}`);

/** Each time that an item was played to its end. */
const readPlays = db =>
  db.all('select account_id, guid, title, viewed_at from metadata_item_views');

function itemsByName(items, namesOf) {
  const itemsNamed = new Map();
  for (const item of items) {
    for (const name of namesOf(item).filter(Boolean)) {
      itemsNamed.set(name, [...(itemsNamed.get(name) ?? []), item]);
    }
  }
  return itemsNamed;
}

function itemsByAlias(items) {
  const itemOfKey = keyBy(items, 'key');
  return itemsByName(items, item =>
    aliasesOfItem(item, itemOfKey[item.parentKey]),
  );
}

/** During a rewatch, `last_viewed_at` moves on, and only the plays tell when it ended. */
function progressOf(state, plays, playedAt) {
  const isWatched = state.view_count > 0;
  const positionSec = state.view_offset > 0 ? state.view_offset / 1000 : null;
  const endedAt = positionSec ? max(plays) : playedAt ?? max(plays);
  return {
    isWatched,
    watchedAt: isWatched ? endedAt : null,
    positionSec,
    plays,
  };
}

/** `entries` are one account's for one item, and each has a `state` or a `playedAt`. */
function viewingOf(entries) {
  const [{ accountId, item }] = entries;
  const states = entries.flatMap(entry => entry.state ?? []);
  const plays = entries.flatMap(entry => entry.playedAt ?? []);
  const state =
    maxBy(states, each => millisecondsOf(each.last_viewed_at) ?? 0) ?? {};
  const playedAt = millisecondsOf(state.last_viewed_at);
  return {
    accountId,
    itemKey: item.key,
    playedAt,
    isFavorite: state.rating >= FIVE_STARS,
    favoritedAt: millisecondsOf(state.last_rated_at),
    // A series' or an album's count is of its children's plays.
    ...(aboutKind(item.kind).plays && progressOf(state, plays, playedAt)),
  };
}

export function readViewings(db, items) {
  const byGuid = itemsByName(items, item => [item.guid]);
  const byAlias = once(() => itemsByAlias(items));
  const entriesOf = (row, found, fields) =>
    (found ?? []).map(item => ({
      accountId: String(row.account_id),
      item,
      ...fields,
    }));
  const states = readStates(db).flatMap(state =>
    entriesOf(state, byGuid.get(state.guid), { state }),
  );
  const plays = readPlays(db).flatMap(play =>
    entriesOf(play, byGuid.get(play.guid) ?? byAlias().get(aliasOfPlay(play)), {
      playedAt: millisecondsOf(play.viewed_at),
    }),
  );
  const grouped = groupBy(
    [...states, ...plays],
    ({ accountId, item }) => `${accountId} ${item.key}`,
  );
  return Object.values(grouped).map(viewingOf);
}
