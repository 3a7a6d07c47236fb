import { posix } from 'node:path';
import takeRightWhile from 'lodash/takeRightWhile';
import { folderOf } from '../../core/paths';

// Artist, album and name. Fewer, such as "Disc 1/01", could be any record's.
const TELLING_STEPS = 3;
const ABSOLUTE = /^(\/|~\/|[a-z]+:)/i;

const fold = text => text.normalize().toLowerCase();

/** A path's folders and name, without the extension, so that a re-rip matches. */
function stepsOf(path) {
  const { dir, name } = posix.parse(fold(path));
  return [...dir.split('/').filter(step => !/^\.{0,2}$/.test(step)), name];
}

const endOf = steps => steps.slice(-2).join('/');

/** How many steps at their ends two paths share, or 0 if that may be chance. */
function sharedSteps(wanted, steps) {
  const offset = wanted.steps.length - steps.length;
  const { length } = takeRightWhile(
    steps,
    (step, at) => step === wanted.steps[at + offset],
  );
  const isAllOfWanted = length === wanted.steps.length;
  const isAllOfFile = length === steps.length;
  const isTelling =
    length >= TELLING_STEPS ||
    (isAllOfWanted && (isAllOfFile || length > 1)) ||
    (isAllOfFile && wanted.isOutside);
  return isTelling ? length : 0;
}

/** Those of `files` with the highest score. */
function best(files, scoreOf) {
  const scores = files.map(file => Number(scoreOf(file)));
  const top = scores.reduce((a, b) => Math.max(a, b), 0);
  return files.filter((_, index) => scores[index] === top);
}

/**
 * Finds the tracks that a playlist file names among `files`, which are
 * `{ sourceId, path, itemId, missing }`. The playlist may have been written on
 * another computer, so a path that leads nowhere is matched by its end.
 */
export class TrackFinder {
  #filesByEnd = new Map();

  constructor(playlistFile, files) {
    this.sourceId = playlistFile.sourceId;
    this.folder = folderOf(playlistFile.path);
    for (const file of files) {
      const steps = stepsOf(file.path);
      const alike = this.#endingLike(steps);
      alike.push({ ...file, steps });
      this.#filesByEnd.set(endOf(steps), alike);
    }
  }

  /** The ids that best fit the first of `paths` to fit any. Several mean that it is ambiguous. */
  find(paths) {
    const fits = paths.map(path => this.#fitting(path));
    return fits.find(itemIds => itemIds.length > 0) ?? [];
  }

  #fitting(path) {
    const resolved = ABSOLUTE.test(path) ? null : posix.join(this.folder, path);
    const isOutside = !resolved || resolved.startsWith('../');
    const inPlace = isOutside ? [] : this.#at(stepsOf(resolved));
    const found =
      inPlace.length > 0
        ? inPlace
        : this.#elsewhere({ steps: stepsOf(path), isOutside });
    const tieBreakers = [
      file => !file.missing,
      file => fold(posix.extname(file.path)) === fold(posix.extname(path)),
      file => (resolved ?? path).endsWith(file.path),
      file => file.sourceId === this.sourceId,
    ];
    return [
      ...new Set(tieBreakers.reduce(best, found).map(file => file.itemId)),
    ];
  }

  #at(steps) {
    return this.#endingLike(steps).filter(
      file =>
        file.sourceId === this.sourceId &&
        file.steps.join('/') === steps.join('/'),
    );
  }

  #elsewhere(wanted) {
    const likeness = file => sharedSteps(wanted, file.steps);
    const inFolders = this.#endingLike(wanted.steps);
    const atTop = this.#endingLike(wanted.steps.slice(-1));
    return best([...inFolders, ...atTop].filter(likeness), likeness);
  }

  #endingLike(steps) {
    return this.#filesByEnd.get(endOf(steps)) ?? [];
  }
}
