import { UnreadableFile } from '../unreadableFile';

const ENTRY_BYTES = 12;
const MAX_VALUE_BYTES = 1024;
const MAX_DIRECTORIES = 8;
const MAX_ENTRIES = 1000;
const TEXT = 2;
const POINTERS = { 330: 'subDirectories', 34665: 'exif' };

// By TIFF's number for a type: its size, and how a DataView reads it.
const TYPES = {
  1: { bytes: 1, get: 'getUint8' },
  2: { bytes: 1 },
  3: { bytes: 2, get: 'getUint16' },
  4: { bytes: 4, get: 'getUint32' },
  5: { bytes: 8, get: 'getUint32', isRatio: true },
  7: { bytes: 1, get: 'getUint8' },
  9: { bytes: 4, get: 'getInt32' },
  10: { bytes: 8, get: 'getInt32', isRatio: true },
  11: { bytes: 4, get: 'getFloat32' },
  12: { bytes: 8, get: 'getFloat64' },
  13: { bytes: 4, get: 'getUint32' },
};

const damaged = () =>
  new UnreadableFile('It is damaged, or is not a DNG frame.');

async function viewOf(read, start, length) {
  const bytes = await read(start, length);
  if (bytes.length < length) {
    throw damaged();
  }
  return new DataView(bytes.buffer, bytes.byteOffset, length);
}

async function readValue({ read, isLittle }, entry, entryAt) {
  const typeNo = entry.getUint16(2, isLittle);
  const count = entry.getUint32(4, isLittle);
  const type = TYPES[typeNo];
  const length = count * type?.bytes;
  if (!(length <= MAX_VALUE_BYTES)) {
    return undefined;
  }
  const start = length > 4 ? entry.getUint32(8, isLittle) : entryAt + 8;
  const view = await viewOf(read, start, length);
  if (typeNo === TEXT) {
    return new TextDecoder().decode(view).split('\0')[0];
  }
  const numberAt = at => view[type.get](at, isLittle);
  return Array.from({ length: count }, (_, n) =>
    type.isRatio
      ? numberAt(n * 8) / numberAt(n * 8 + 4)
      : numberAt(n * type.bytes),
  );
}

async function* entriesOf(file, start, nameOfTag) {
  const count = (await viewOf(file.read, start, 2)).getUint16(0, file.isLittle);
  if (count > MAX_ENTRIES) {
    throw damaged();
  }
  for (let n = 0; n < count; n += 1) {
    const at = start + 2 + n * ENTRY_BYTES;
    const entry = await viewOf(file.read, at, ENTRY_BYTES);
    const name = nameOfTag[entry.getUint16(0, file.isLittle)];
    if (name) {
      yield { name, at, value: await readValue(file, entry, at) };
    }
  }
}

/**
 * `[{ name, value, at, directoryNo }]` for the tags that `nameOfTag` names, from a
 * TIFF file's first directory and those under it. A value is text or a list of
 * numbers, and `at` is where its entry lies. It reads by range, since a DNG frame
 * may keep its directories after megabytes of picture.
 */
export async function readTiffEntries(read, nameOfTag) {
  const head = await viewOf(read, 0, 8);
  const isLittle = head.getUint8(0) === 'I'.charCodeAt(0);
  if (head.getUint16(2, isLittle) !== 42) {
    throw damaged();
  }
  const wanted = { ...nameOfTag, ...POINTERS };
  const starts = [head.getUint32(4, isLittle)];
  const entries = [];
  for (let n = 0; n < Math.min(starts.length, MAX_DIRECTORIES); n += 1) {
    for await (const entry of entriesOf(
      { read, isLittle },
      starts[n],
      wanted,
    )) {
      if (Object.values(POINTERS).includes(entry.name)) {
        starts.push(...[entry.value].flat().filter(Number.isInteger));
      } else {
        entries.push({ ...entry, directoryNo: n });
      }
    }
  }
  return entries;
}

/** The same, as values by name. The full picture's overrule those of its previews. */
export async function readTiffTags(read, nameOfTag) {
  const entries = await readTiffEntries(read, {
    ...nameOfTag,
    254: 'isPreview',
  });
  const previews = entries
    .filter(({ name, value }) => name === 'isPreview' && value?.[0])
    .map(entry => entry.directoryNo);
  const own = entries.filter(entry => !previews.includes(entry.directoryNo));
  return Object.fromEntries(
    [...entries, ...own].map(({ name, value }) => [name, value]),
  );
}
