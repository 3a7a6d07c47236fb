const HEADER_BYTES = 8;
const ENTRY_BYTES = 12;
const RATIO_PARTS = 100_000;

const field = (type, count, array) => ({
  type,
  count,
  bytes: Buffer.from(array.buffer),
});

const ratiosOf = numbers =>
  Int32Array.from(
    numbers.flatMap(number => [Math.round(number * RATIO_PARTS), RATIO_PARTS]),
  );

export const bytes = (...numbers) =>
  field(1, numbers.length, Uint8Array.from(numbers));
export const shorts = (...numbers) =>
  field(3, numbers.length, Uint16Array.from(numbers));
export const longs = (...numbers) =>
  field(4, numbers.length, Uint32Array.from(numbers));
export const ratios = (...numbers) =>
  field(5, numbers.length, ratiosOf(numbers));
export const signedRatios = (...numbers) =>
  field(10, numbers.length, ratiosOf(numbers));
export const text = words => ({
  ...bytes(...Buffer.from(`${words}\0`)),
  type: 2,
});

/** `fields` by tag, as a directory that will lie at `start`, with its long values. */
function directoryOf(fields, start) {
  const entries = Object.entries(fields);
  const table = Buffer.alloc(2 + entries.length * ENTRY_BYTES + 4);
  let directory = table;
  table.writeUInt16LE(entries.length);
  entries.forEach(([tag, { type, count, bytes: value }], n) => {
    const at = 2 + n * ENTRY_BYTES;
    directory.writeUInt16LE(Number(tag), at);
    directory.writeUInt16LE(type, at + 2);
    directory.writeUInt32LE(count, at + 4);
    if (value.length <= 4) {
      value.copy(directory, at + 8);
    } else {
      directory.writeUInt32LE(start + directory.length, at + 8);
      directory = Buffer.concat([
        directory,
        value,
        Buffer.alloc(value.length % 2),
      ]);
    }
  });
  return directory;
}

/** A TIFF file of one strip, followed by its Exif and its own directory. */
export function encodeTiff(strip, fields, exifFields) {
  const exifAt = HEADER_BYTES + strip.length;
  const exif = directoryOf(exifFields, exifAt);
  const header = Buffer.from('II*\0\0\0\0\0');
  header.writeUInt32LE(exifAt + exif.length, 4);
  const pointers = {
    273: longs(HEADER_BYTES), // StripOffsets
    279: longs(strip.length), // StripByteCounts
    34665: longs(exifAt), // ExifIFD
  };
  return Buffer.concat([
    header,
    strip,
    exif,
    directoryOf({ ...fields, ...pointers }, exifAt + exif.length),
  ]);
}
