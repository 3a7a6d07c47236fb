import { joinPath } from '../../core/paths';

// An address resolves these, so they could lead out of the source.
export const isStep = name => ['', '.', '..'].includes(name);

export const isReachable = name => !isStep(name) && !/[/\0]/.test(name);

/** Sorts a host's entries into the listings of their folders. */
export class FolderTree {
  #byFolder = new Map();

  /** An entry's `name` is its path below `top`, and implies the folders on the way. */
  add(top, { name: path, isFolder, size, modifiedMs }) {
    const names = path.split('/');
    let folder = top;
    for (const [depth, name] of names.entries()) {
      if (!isReachable(name)) {
        return;
      }
      if (isFolder || depth < names.length - 1) {
        this.#at(folder).folders.add(name);
      } else {
        this.#at(folder).files.set(name, { name, size, modifiedMs });
      }
      folder = joinPath(folder, name);
    }
  }

  list(folder) {
    const { folders, files } = this.#at(folder);
    return {
      folders: [...folders],
      files: [...files.values()],
      unreadable: [],
    };
  }

  #at(folder) {
    if (!this.#byFolder.has(folder)) {
      this.#byFolder.set(folder, { folders: new Set(), files: new Map() });
    }
    return this.#byFolder.get(folder);
  }
}
