import { shortHash } from '../../core/shortHash';
import { isGone, locationError, reasonFor } from '../../core/locationErrors';
import { holdsMedia } from '../../locations/holdsMedia';
import { folderOf, joinPath, nameOf } from '../../core/paths';
import { findSidecars } from '../../reading/findSidecars';
import { isIgnoredFolder } from '../../reading/junkFiles';
import { isMediaPath } from '../../reading/readName';
import { isSidecarFolder } from '../../reading/sidecarFolders';
import { whyUnsupported } from '../../reading/unsupported';
import { awaitedPathsOf } from './awaitedPaths';
import { applyIgnoreFiles, isIgnoreFile } from './ignoreFiles';

const PAGE_ENTRIES = 1000;
const JUNK = /^\.|^(desktop\.ini|thumbs\.db)$/i;
const PLAYLIST_FILE = /^[^.].*\.m3u8?$/i;
const NOTHING = { files: [], folders: [] };

/** A folder's entries in the order that PostgreSQL gives their whole paths. */
function inPathOrder({ files, folders }) {
  return [
    ...files.map(file => ({ file, key: Buffer.from(file.name) })),
    ...folders.map(name => ({ name, key: Buffer.from(`${name}/`) })),
  ].sort((a, b) => Buffer.compare(a.key, b.key));
}

/**
 * Lists a source's media files in path order, a page at a time, and opens none of
 * them. It keeps only the listings on the way to the current folder. `within`
 * limits it to the files at the top and to those top folders.
 */
export class Walk {
  #listings = new Map();
  #hasMetOnlineOnly = false;
  #entries = this.#visitSource();

  constructor(location, { type, hasFiles, within, onProgress }) {
    this.location = location;
    this.type = type;
    this.hasFiles = hasFiles;
    this.within = within;
    this.onProgress = onProgress;
  }

  /**
   * `{ files, playlists, unreadable, isLast }`. Fails with EEMPTY for a source
   * that `hasFiles` on record and now holds no media, as when its drive is away.
   */
  async nextPage() {
    const page = { files: [], playlists: [], unreadable: [], isLast: false };
    while (page.files.length + page.unreadable.length < PAGE_ENTRIES) {
      const { value: entry, done } = await this.#entries.next();
      if (done) {
        return { ...page, isLast: true };
      }
      if (entry.isPlaylist) {
        page.playlists.push(entry.path);
      } else {
        (entry.fingerprint ? page.files : page.unreadable).push(entry);
      }
    }
    return page;
  }

  async *#visitSource() {
    // A new source is asked too, since this fails where its folder is away.
    const hasMedia = await holdsMedia(
      folder => this.#list(folder),
      this.#isMedia,
    );
    if (this.hasFiles && !hasMedia) {
      throw locationError('EEMPTY');
    }
    yield* this.#visit('', []);
    // A drive pulled during the walk makes the rest of its files look deleted.
    if (this.hasFiles && !(await this.location.isPresent(this.#isMedia))) {
      throw locationError('EEMPTY');
    }
  }

  async *#visit(folder, outerRules) {
    const all = await this.#list(folder).catch(error => ({ error }));
    if (all.error) {
      const reason = isGone(all.error) ? null : reasonFor(all.error);
      yield { path: folder, reason };
      return;
    }
    const place = { folder, open: path => this.location.open(path) };
    const { listing, rules, problem } = await applyIgnoreFiles(
      all,
      outerRules,
      place,
    );
    if (problem) {
      yield* [problem, { path: folder, reason: null }];
      return;
    }
    this.#listings.set(folder, listing);
    for (const { name, reason } of listing.unreadable) {
      if (isIgnoreFile(name) || !JUNK.test(name)) {
        yield { path: joinPath(folder, name), reason };
      }
    }
    await this.#listSidecarFolders(folder, listing);
    for (const { file, name = file.name } of inPathOrder(listing)) {
      const path = joinPath(folder, name);
      if (file && this.#isMedia(path)) {
        const found = this.#describe(path, file);
        if (found) {
          yield found;
        }
      } else if (file && this.type === 'music' && PLAYLIST_FILE.test(name)) {
        yield { path, isPlaylist: true };
      } else if (!file && !isIgnoredFolder(name)) {
        if (this.#isAskedFor(folder, name)) {
          yield* this.#visit(path, rules);
        }
      } else {
        const reason = whyUnsupported(this.type, path, this.#listed);
        if (reason) {
          yield { path, reason, isUnsupported: true };
        }
      }
    }
    this.#forget(folder);
  }

  #isAskedFor(folder, name) {
    return folder || !this.within || this.within.includes(name);
  }

  #describe(path, { size, modifiedMs }) {
    this.onProgress();
    const sidecars = findSidecars(this.type, path, this.#listed);
    if (!sidecars) {
      return null;
    }
    const facts = JSON.stringify([size, modifiedMs, sidecars]);
    const fingerprint = shortHash(facts);
    const awaitedPaths = this.#hasMetOnlineOnly
      ? awaitedPathsOf(path, sidecars, this.#isOnlineOnly)
      : undefined;
    return { path, size, modifiedMs, sidecars, fingerprint, awaitedPaths };
  }

  #isOnlineOnly = path =>
    this.#listings.get(folderOf(path))?.onlineOnly.has(nameOf(path));

  #isMedia = path => isMediaPath(this.type, path);

  #listed = folder => this.#listings.get(folder) ?? NOTHING;

  /** A listing is kept until the walk leaves the folder `keptFor`. */
  async #list(folder, keptFor = folder) {
    if (!this.#listings.has(folder)) {
      const listing = await this.location.list(folder, this.onProgress);
      const onlineOnly = new Set(
        listing.files.filter(file => file.isOnlineOnly).map(file => file.name),
      );
      this.#hasMetOnlineOnly ||= onlineOnly.size > 0;
      this.#listings.set(folder, { ...listing, onlineOnly, keptFor });
      this.onProgress();
    }
    return this.#listings.get(folder);
  }

  #forget(folder) {
    for (const [path, { keptFor }] of this.#listings) {
      if (keptFor === folder) {
        this.#listings.delete(path);
      }
    }
  }

  // `findSidecars` cannot wait for a listing, so these are made ahead. One that
  // fails is reported when the walk gets there.
  async #listSidecarFolders(folder, { folders }) {
    const tryToList = path => this.#list(path, folder).catch(() => null);
    for (const name of folders.filter(isSidecarFolder)) {
      const path = joinPath(folder, name);
      for (const inner of (await tryToList(path))?.folders ?? []) {
        await tryToList(joinPath(path, inner));
      }
    }
  }
}
