import difference from 'lodash/difference';
import min from 'lodash/min';
import sumBy from 'lodash/sumBy';
import uniq from 'lodash/uniq';
import { describeLocation } from '../../locations/describeLocation';
import { findFolder, fullPathOf, isUnder } from './findFolder';
import { followChannels, followCorrections } from './followFolders';
import { pairFiles, pairParents } from './pairFiles';

function withRoot({ id, type, location }) {
  const root = location.realPath ?? describeLocation(location).path;
  return { id, type, root: root.replaceAll('\\', '/').replace(/\/$/, '') };
}

const overlap = (one, other) =>
  isUnder(one.root, other.root) || isUnder(other.root, one.root);

async function findPairs(items, source, removedSources, since) {
  const byId = new Map([source, ...removedSources].map(one => [one.id, one]));
  const arrivals = await items.filesFoundSince(source.id, since);
  const oldFiles = arrivals.length > 0 ? await items.filesLike(arrivals) : [];
  for (const file of [...arrivals, ...oldFiles]) {
    file.fullPath = fullPathOf(byId.get(file.sourceId), file.path);
  }
  return pairFiles(oldFiles, arrivals);
}

const isPartOfRemoved = ({ removed, source }) =>
  source.type === removed.type && isUnder(removed.root, source.root);

const isFolderAbove = move => findFolder('', move.pairs, move) !== '';

/**
 * Ticks the new source for each profile that had the removed one ticked, if that shows
 * it nothing more. A folder above the old one is never ticked, since anything may be
 * put there later.
 */
async function followTicks(repository, source, moves) {
  const itemCount = await repository.countItems(source.id, '');
  for (const { id, sourceIds } of await repository.profilesWithout(source.id)) {
    const ticked = moves.filter(
      ({ removed, pairs }) =>
        pairs.length > 0 && sourceIds.includes(removed.id),
    );
    const seenCount = sumBy(ticked, move => move.pairs.length);
    const holdsNothingElse =
      seenCount > 0 && seenCount >= itemCount && !ticked.some(isFolderAbove);
    if (ticked.some(isPartOfRemoved) || holdsNothingElse) {
      await repository.tick(id, source.id);
    }
  }
}

/** No item comes back with a lower rating, even if its NFO file stayed behind. */
async function returnItems(items, source, pairs, startedAt) {
  const oldIds = pairs.map(({ old }) => old.itemId);
  const paths = pairs.map(({ arrival }) => arrival.path);
  const groups = [
    ...pairParents(pairs),
    ...(await items.pairArtists(oldIds, source.id)),
  ];
  const found = [
    ...pairs.map(({ old, arrival }) => ({
      oldId: old.itemId,
      newId: arrival.itemId,
    })),
    ...groups,
  ];
  const newParentIds = difference(
    uniq(pairs.flatMap(({ arrival }) => arrival.parentId ?? [])),
    groups.map(group => group.newId),
  );

  const ratings = await items.ratingsOf(found.map(pair => pair.oldId));
  await items.dropSeasonRatings(found, startedAt);
  await items.mergeIntoOld(found, startedAt);
  await items.rateAtLeast(ratings);
  await items.rateAtLeast(await items.lowestRatingsIn(newParentIds));
  await items.rateCopies(paths, source.id, startedAt);
  await items.rateArrivalsInSeasons(source.id, startedAt);
  await items.releaseLeftBehind(groups.map(group => group.oldId));
}

/**
 * Gives the items of removed sources the files that this source has newly found,
 * where they are the same files. Folder corrections, channels and the profiles' choices
 * of sources follow them.
 */
export function takeBackRemoved({ source: scanned, startedAt, returns }) {
  const isFirstScan = !scanned.scannedAt;
  const since = isFirstScan ? null : min([scanned.scannedAt, startedAt]);
  const source = withRoot(scanned);

  return returns.withRemovedSources(async (stored, { items, folders }) => {
    const removedSources = stored.map(withRoot);
    const pairs = await findPairs(items, source, removedSources, since);
    const moves = removedSources
      .map(removed => ({
        repository: folders,
        removed,
        source,
        pairs: pairs.filter(({ old }) => old.sourceId === removed.id),
      }))
      .filter(
        move =>
          move.pairs.length > 0 ||
          (isFirstScan && overlap(move.removed, source)),
      );
    const emptiedFoldersOf = new Map();
    for (const move of moves) {
      emptiedFoldersOf.set(move.removed.id, await followCorrections(move));
      await followChannels(move);
    }
    if (pairs.length === 0) {
      return;
    }
    if (isFirstScan) {
      await followTicks(folders, source, moves);
    }
    // An item takes its old folders' corrections along, so they go only afterwards.
    await returnItems(items, source, pairs, startedAt);
    for (const [removedId, emptiedFolders] of emptiedFoldersOf) {
      await folders.dropFolderEdits(removedId, emptiedFolders);
      await folders.untickEmptied(removedId, source.id);
    }
    await folders.forgetSpentLogins();
  });
}
