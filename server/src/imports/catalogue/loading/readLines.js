import fs from 'node:fs';
import { pipeline } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import zlib from 'node:zlib';
import { isLocationError, reasonFor } from '../../../core/locationErrors';
import { importProblem } from '../../importProblem';
import { textOf } from '../store/cells';

const CHUNK_BYTES = 120 * 1024;
const LONGEST_LINE_BYTES = 1024 ** 2;
const GZIP_MARK = Buffer.from([0x1f, 0x8b]);

const CUT_OFF = 'is cut off. Download it again.';
const DAMAGED = 'is damaged. Download it again.';

const problemWith = (file, what) => importProblem(`"${file.path}" ${what}`);

/** A browser may unpack a file and leave its name, so the content tells what it is. */
async function openUnpacked(file, onBytes) {
  const start = await buffer(fs.createReadStream(file.path, { end: 1 }));
  const stored = fs.createReadStream(file.path, { highWaterMark: CHUNK_BYTES });
  stored.pause().on('data', chunk => onBytes(chunk.length));
  if (!start.equals(GZIP_MARK)) {
    return stored;
  }
  const gunzip = zlib.createGunzip({
    chunkSize: CHUNK_BYTES,
    highWaterMark: CHUNK_BYTES * 2,
  });
  // Whoever reads the last stream is given the error of either.
  return pipeline(stored, gunzip, () => {});
}

/** Columns that IMDb may add after ours do no harm. */
function requireHeader(file, firstChunk) {
  const [header] = textOf(firstChunk).trimStart().split(/\r?\n/, 1);
  const names = header.split('\t');
  if (file.columns.some((column, n) => names[n] !== column)) {
    const columns = file.columns.join(', ');
    throw problemWith(
      file,
      `does not begin with IMDb's columns (${columns}), with tabs between them. Download it again. If IMDb has changed them, update Porchlight.`,
    );
  }
}

async function* splitLines(file, chunks) {
  let rest = null;
  for await (const chunk of chunks) {
    const text = chunk.toString('latin1');
    const lines = text.split(text.includes('\r') ? /\r?\n/ : '\n');
    if (rest === null) {
      requireHeader(file, text);
      lines.shift();
    } else {
      lines[0] = (rest + lines[0]).replace(/\r$/, '');
    }
    rest = lines.pop();
    if (rest?.length > LONGEST_LINE_BYTES) {
      throw problemWith(file, DAMAGED);
    }
    yield lines;
  }
  // IMDb ends the last line too.
  if (rest !== '') {
    throw problemWith(file, CUT_OFF);
  }
}

function explained(file, error) {
  if (error.code?.startsWith('Z_')) {
    return problemWith(file, error.code === 'Z_BUF_ERROR' ? CUT_OFF : DAMAGED);
  }
  return isLocationError(error)
    ? importProblem(`Can't read "${file.path}". ${reasonFor(error)}`)
    : error;
}

/**
 * Yields the lines of `{ path, columns }` after its header, some at a time.
 * `onBytes(count)` is told of each part of the file as it is read from the disk.
 */
export async function* readLines(file, onBytes) {
  try {
    yield* splitLines(file, await openUnpacked(file, onBytes));
  } catch (error) {
    throw explained(file, error);
  }
}
