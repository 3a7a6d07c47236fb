import compact from 'lodash/compact';
import isEqual from 'lodash/isEqual';
import omit from 'lodash/omit';
import uniqWith from 'lodash/uniqWith';
import { allGroupsOf, withGroups } from '../../../../contract/channelRules';
import { nameOf } from '../../core/paths';
import { RATING } from '../../reading/ageRatings';
import { findFolder, fullPathOf, isUnder } from './findFolder';

// Each function here takes a move: `{ repository, removed, source, pairs }`, where the
// pairs are the files that went from the source `removed` to `source`.

/**
 * Finds the `place` that a folder has in the new source. Resolves to null where it has
 * none, or where most of the files there are new to it. `isEmptied` says that all of
 * its files have returned. `isMixed` says that the place holds other files too, and
 * has neither the folder's name nor its path on the disk.
 */
async function follow(folder, move) {
  const { repository, removed, source } = move;
  const pairs = move.pairs.filter(({ old }) => isUnder(folder, old.path));
  const place = findFolder(folder, pairs, move);
  if (place === null) {
    return null;
  }
  const otherCount =
    (await repository.countItems(source.id, place)) - pairs.length;
  const isUnmoved = isUnder(
    fullPathOf(removed, folder),
    fullPathOf(source, place),
  );
  const hasItsName = folder !== '' && nameOf(folder) === nameOf(place);
  if (!isUnmoved && otherCount > pairs.length) {
    return null;
  }
  return {
    place,
    isEmptied:
      (await repository.countItems(removed.id, folder)) <= pairs.length,
    isMixed: otherCount > 0 && !isUnmoved && !hasItsName,
  };
}

/**
 * A rating that a child may watch never spreads to files that it was not given
 * for. Resolves to the old folders whose files have all returned.
 */
export async function followCorrections(move) {
  const { repository, removed, source } = move;
  const editsByPlace = new Map();
  const emptiedFolders = [];
  for (const row of await repository.folderEdits(removed.id)) {
    const found = await follow(row.folder, move);
    if (found) {
      const { place, isMixed } = found;
      const edits =
        isMixed && !row.isPastEveryLimit ? omit(row.edits, RATING) : row.edits;
      editsByPlace.set(place, { ...editsByPlace.get(place), ...edits });
    }
    if (found?.isEmptied) {
      emptiedFolders.push(row.folder);
    }
  }
  for (const [place, edits] of editsByPlace) {
    await repository.addFolderEdits(source.id, place, edits);
  }
  return emptiedFolders;
}

/** A rule also keeps the old folder while some of its files are still to return. */
async function foldersInPlaceOf(named, move) {
  const found =
    named.sourceId === move.removed.id && (await follow(named.path, move));
  return compact([
    !found?.isEmptied && named,
    found && { sourceId: move.source.id, path: found.place },
  ]);
}

export function followChannels(move) {
  return move.repository.changeChannelRules(async channel => {
    const followed = new Map();
    for (const named of allGroupsOf(channel).flatMap(rules => rules.folders)) {
      followed.set(named, await foldersInPlaceOf(named, move));
    }
    return withGroups(channel, rules => ({
      ...rules,
      folders: uniqWith(
        rules.folders.flatMap(named => followed.get(named)),
        isEqual,
      ),
    }));
  });
}
