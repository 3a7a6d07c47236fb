import maxBy from 'lodash/maxBy';
import once from 'lodash/once';
import pickBy from 'lodash/pickBy';
import uniq from 'lodash/uniq';
import uniqBy from 'lodash/uniqBy';
import { readAgeRating } from '../../../reading/ageRatings';
import { fileTypeOf } from '../../../reading/fileTypes';
import { readMarker } from '../../../reading/names/episodeMarkers';
import { stepsOf } from '../../matching/pairByEnds';
import { fileKeyOf, pathsAt, rowAt } from './addresses';

// As in "Artist/Album/01 Song.flac" and "Series/Season 1/01.mkv".
const TELLING_STEPS = 3;

const endOf = address =>
  pathsAt(address)
    .map(path => stepsOf(path).slice(0, TELLING_STEPS).join('/'))
    .join('\n');

const namesAt = address => pathsAt(address).map(path => stepsOf(path)[0]);

function indexBy(list, keyOf) {
  const index = new Map();
  for (const entry of list) {
    const key = keyOf(entry);
    if (index.has(key)) {
      index.get(key).push(entry);
    } else {
      index.set(key, [entry]);
    }
  }
  return index;
}

/** The first profile's details stand, with the strictest rating and every picture. */
function joinCopies(copies) {
  if (copies.length === 1) {
    return copies[0];
  }
  const ageOf = ({ ageRating }) => readAgeRating(ageRating).minAge ?? -1;
  const pictures = copies.map(copy => pickBy(copy.pictures));
  return {
    ...copies[0],
    ageRating: maxBy(copies, ageOf).ageRating,
    pictures: Object.assign(...pictures.reverse()),
    addresses: uniqBy(
      copies.flatMap(copy => copy.addresses ?? []),
      fileKeyOf,
    ),
  };
}

function kindOfFile(name) {
  const videoKind = readMarker(name) ? 'episode' : 'movie';
  return { video: videoKind, audio: 'track' }[fileTypeOf(name)];
}

/**
 * The items of all profiles' libraries, each once, and found by their addresses. An
 * item's key comes from its file, so that it is the same in every library.
 */
export class JoinedItems {
  #items;
  #filesWithKey;
  #filesWithEnd;
  #names;

  constructor(libraries) {
    const all = uniq(libraries).flatMap(library => library.items);
    const items = [...indexBy(all, item => item.key).values()].map(joinCopies);
    const files = items.flatMap(({ key: itemKey, addresses = [] }) =>
      addresses.map(address => ({ itemKey, address, key: fileKeyOf(address) })),
    );
    this.#items = new Map(items.map(item => [item.key, item]));
    this.#filesWithKey = indexBy(files, file => file.key);
    // These two are needed only for an address that no library has.
    this.#filesWithEnd = once(() =>
      indexBy(uniqBy(files, 'key'), file => endOf(file.address)),
    );
    this.#names = once(
      () => new Set(files.flatMap(file => namesAt(file.address))),
    );
  }

  list() {
    return [...this.#items.values()].map(({ row, addresses, ...item }) => ({
      ...item,
      paths: addresses?.flatMap(pathsAt),
    }));
  }

  /** The keys of the items in a file. One from outside the libraries becomes an item. */
  keysOfFile(address) {
    const files = this.#filesWithKey.get(fileKeyOf(address));
    return files?.map(file => file.itemKey) ?? this.#addLooseFile(address);
  }

  /** The key of the item that a favorite or an entry of a playlist leads to, if any. */
  keyAt(address, library) {
    const key = fileKeyOf(address);
    return (
      this.#items.get(key)?.key ??
      this.#filesWithKey.get(key)?.[0].itemKey ??
      library.keyOfRow.get(rowAt(address)) ??
      this.#keyByEnd(endOf(address)) ??
      this.#addLooseFile(address)[0]
    );
  }

  /** A playlist may have relative paths, or those of another computer. */
  #keyByEnd(end) {
    const files = end ? this.#filesWithEnd().get(end) : [];
    return files?.length === 1 ? files[0].itemKey : null;
  }

  /**
   * Kodi also plays files that are in no library, such as home videos. One with the name
   * of a library's file is likely an earlier copy, and would put that file's match in doubt.
   */
  #addLooseFile(address) {
    const [name = ''] = namesAt(address);
    const kind = kindOfFile(name);
    if (!kind || /^https?:/i.test(address) || this.#names().has(name)) {
      return [];
    }
    const key = fileKeyOf(address);
    this.#items.set(key, { key, kind, addresses: [address] });
    return [key];
  }
}
