import { joinPath } from '../../core/paths';
import { fileTypeOf } from '../fileTypes';
import { isHidden, isIgnoredFolder } from '../junkFiles';
import { extensionOf, stemOf } from '../paths';

/** Names match whatever their case and Unicode form. */
export const keyOf = name => name.normalize('NFC').toLowerCase();

/** One folder's files, each `{ path, size, modifiedMs }`, by type and stem. */
class FolderIndex {
  #filesByType = new Map();
  #fileByStem = new Map();
  #remembered = new Map();

  constructor(path, { files, folders }) {
    this.path = path;
    this.folderNames = folders.filter(name => !isIgnoredFolder(name));
    const usable = files.filter(
      ({ name, size }) => size > 0 && !isHidden(name),
    );
    for (const { name, size, modifiedMs } of usable.sort((a, b) =>
      a.name < b.name ? -1 : 1,
    )) {
      const type = fileTypeOf(name) ?? extensionOf(name);
      const file = { path: joinPath(path, name), size, modifiedMs };
      const key = `${type}/${keyOf(stemOf(name))}`;
      this.#filesByType.set(type, this.all(type));
      this.all(type).push(file);
      this.#fileByStem.set(key, this.#fileByStem.get(key) ?? file);
    }
  }

  /** `type` is one of `fileTypeOf`'s, or another extension, such as 'nfo'. */
  all(type) {
    return this.#filesByType.get(type) ?? [];
  }

  /** The files of this type that have one of the stems, in the stems' order. */
  named(type, stems) {
    if (!this.#filesByType.has(type)) {
      return [];
    }
    const files = stems.map(stem =>
      this.#fileByStem.get(`${type}/${keyOf(stem)}`),
    );
    return [...new Set(files.filter(Boolean))];
  }

  /** What its videos and the folders in it are called. */
  get names() {
    const stems = this.all('video').map(({ path }) => stemOf(path));
    return [...stems, ...this.folderNames];
  }

  /** The paths of the folders in it whose names pass the test. */
  foldersNamed(isWanted) {
    return this.folderNames
      .filter(isWanted)
      .map(name => joinPath(this.path, name));
  }

  picture(stems) {
    return this.named('picture', stems)[0];
  }

  /** Works something out once for the folder, however many files ask. */
  remember(question, work) {
    if (!this.#remembered.has(question)) {
      this.#remembered.set(question, work());
    }
    return this.#remembered.get(question);
  }
}

const indexByListing = new WeakMap();

export function indexFolder(path, listFolder) {
  const listing = listFolder(path);
  if (indexByListing.get(listing)?.path !== path) {
    indexByListing.set(listing, new FolderIndex(path, listing));
  }
  return indexByListing.get(listing);
}
