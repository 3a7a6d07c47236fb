import { shortHash } from '../../core/shortHash';
import { isGone, locationError, reasonFor } from '../../core/locationErrors';
import { holdsMedia } from '../../locations/holdsMedia';
import { folderOf, joinPath, nameOf, topNameOf } from '../../core/paths';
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
  const entry = (name, key, file) => ({ name, key: Buffer.from(key), file });
  return [
    ...files.map(file => entry(file.name, file.name, file)),
    ...folders.map(name => entry(name, `${name}/`)),
  ].sort((a, b) => Buffer.compare(a.key, b.key));
}

const isFull = ({ files, unreadable, unsupported }) =>
  files.length + unreadable.length + unsupported.length >= PAGE_ENTRIES;

/**
 * Lists a source's media files in path order, a page at a time, and opens none of
 * them. It keeps only the listings on the way to the current folder. `within`
 * limits it to the files at the top and to those top folders.
 */
export class Walk {
  #listings = new Map();
  #hasMetOnlineOnly = false;
  #page;
  // The visits add to the page, and pause with `yield` whenever it is full.
  #visits = this.#visitSource();

  constructor(location, { type, hasFiles, within, onProgress }) {
    this.location = location;
    this.type = type;
    this.hasFiles = hasFiles;
    this.within = within;
    this.onProgress = onProgress;
  }

  /** Fails with EEMPTY if a source that `hasFiles` on record now holds no media. */
  async nextPage() {
    this.#page = { files: [], playlists: [], unreadable: [], unsupported: [] };
    const { done } = await this.#visits.next();
    return { ...this.#page, isLast: done };
  }

  async *#visitSource() {
    await this.location.listAhead?.(this.onProgress);
    // This fails if the source's own folder can't be listed, which ends the scan.
    const hasMedia = await holdsMedia(path => this.#list(path), this.#isMedia);
    if (this.hasFiles && !hasMedia) {
      throw locationError('EEMPTY');
    }
    yield* this.#visitFolder('', []);
    // A drive pulled during the walk makes the rest of its files look deleted.
    if (this.hasFiles && !(await this.location.isPresent(this.#isMedia))) {
      throw locationError('EEMPTY');
    }
  }

  // An unreadable place with no reason keeps its files, and is not reported.
  async *#visitFolder(folder, outerRules) {
    const all = await this.#list(folder).catch(error => ({ error }));
    if (all.error) {
      const reason = isGone(all.error) ? null : reasonFor(all.error);
      this.#page.unreadable.push({ path: folder, reason });
      return;
    }
    const place = { folder, open: path => this.location.open(path) };
    const { listing, rules, problem } = await applyIgnoreFiles(
      all,
      outerRules,
      place,
    );
    if (problem) {
      this.#page.unreadable.push(problem, { path: folder, reason: null });
      return;
    }
    this.#listings.set(folder, listing);
    for (const { name, reason } of listing.unreadable) {
      if (isIgnoreFile(name) || !JUNK.test(name)) {
        this.#page.unreadable.push({ path: joinPath(folder, name), reason });
      }
    }
    await this.#listSidecarFolders(folder, listing);
    for (const { name, file } of inPathOrder(listing)) {
      const path = joinPath(folder, name);
      if (file && this.#isMedia(path)) {
        this.#addMedia(path, file);
      } else if (file && this.type === 'music' && PLAYLIST_FILE.test(name)) {
        this.#page.playlists.push(path);
      } else if (file || isIgnoredFolder(name)) {
        this.#addIfUnsupported(path);
      } else if (!this.within || this.within.includes(topNameOf(path))) {
        yield* this.#visitFolder(path, rules);
      }
      if (isFull(this.#page)) {
        yield;
      }
    }
    this.#forget(folder);
  }

  #addMedia(path, { size, modifiedMs }) {
    this.onProgress();
    const sidecars = findSidecars(this.type, path, this.#listed);
    // It only belongs to another file's item, as a camera's proxy does.
    if (!sidecars) {
      return;
    }
    // A file is read again whenever this changes.
    const fingerprint = shortHash(JSON.stringify([size, modifiedMs, sidecars]));
    const found = { path, size, modifiedMs, sidecars, fingerprint };
    if (this.#hasMetOnlineOnly) {
      found.awaitedPaths = awaitedPathsOf(path, sidecars, this.#isOnlineOnly);
    }
    this.#page.files.push(found);
  }

  #addIfUnsupported(path) {
    const reason = whyUnsupported(this.type, path, this.#listed);
    if (reason) {
      this.#page.unsupported.push({ path, reason });
    }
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
