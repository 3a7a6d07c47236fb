import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import chunk from 'lodash/chunk';
import { isAway, locationError } from '../../core/locationErrors';

const FILES_A_TASK = 40;
const FILES_A_BATCH = 400;
const FILES_A_QUERY = 1000;
const BATCH_EVERY_MS = 100;
// The next batch is read while one is being written.
const TASKS_READ_AHEAD = FILES_A_BATCH / FILES_A_TASK;
// A file must stand still this long before it is taken to be whole.
const QUIET_MS = 2000;

const HANGS_THAT_MEAN_OFFLINE = 3;

const HUNG = { problem: 'Reading it took too long.', retry: 'nextScan' };
const CRASHED = {
  problem: 'It is damaged in a way that stops its reader.',
  retry: 'whenChanged',
};

/** Yields the files that have to be read, a task's worth at a time. */
async function* tasksOf({ source, changes }) {
  let files = await changes.nextToRead(source.id, '', FILES_A_QUERY);
  while (files.length > 0) {
    yield* chunk(files, FILES_A_TASK);
    const after = files.at(-1).path;
    files = await changes.nextToRead(source.id, after, FILES_A_QUERY);
  }
}

async function untilQuiet(files, walkedMs, signal) {
  const newestMs = Math.max(...files.map(file => file.modifiedMs));
  // A share's clock can be ahead of ours, which dates its files after the walk.
  const waitMs = Math.min(newestMs, walkedMs) + QUIET_MS - Date.now();
  if (waitMs > 0) {
    await sleep(Math.min(waitMs, QUIET_MS), null, { signal });
  }
}

const withRetry = reading =>
  reading.retry === 'whenChanged' ? { ...reading, retry: 'nextScan' } : reading;

async function read(scan, files) {
  const { source, pool, signal, isLarge } = scan;
  const loan = { borrower: source.id, signal };
  try {
    const input = { source, files, isBackground: isLarge };
    const readings = await pool.run(loan, 'readFiles', input);
    return readings.map((reading, n) => ({ ...reading, file: files[n] }));
  } catch (error) {
    if (!error.isProcessLost) {
      throw error;
    }
    // This fails if the source is away. Otherwise one of the files is to blame.
    await pool.run(loan, 'checkSource', { source });
    return files.length > 1
      ? readOneByOne(scan, files)
      : [{ ...(isAway(error) ? HUNG : CRASHED), file: files[0] }];
  }
}

// A hung share can still list its folders from the system's cache, so several hung
// files in a row also mean that it is offline.
async function readOneByOne(scan, files) {
  const readings = [];
  let hangsInARow = 0;
  for (const file of files) {
    const [reading] = await read(scan, [file]);
    hangsInARow = reading.problem === HUNG.problem ? hangsInARow + 1 : 0;
    if (hangsInARow === HANGS_THAT_MEAN_OFFLINE) {
      throw locationError('ETIMEDOUT');
    }
    readings.push(reading);
  }
  return readings;
}

async function readTask(scan, files, walkedMs) {
  await untilQuiet(files, walkedMs, scan.signal);
  const { outageCount } = scan.location;
  const readings = await read(scan, files);
  // If its host was away meanwhile, ffprobe may have taken a good file for damaged.
  const hadOutage = scan.location.outageCount > outageCount;
  return hadOutage ? readings.map(withRetry) : readings;
}

/**
 * Phase 2. Reads the new and changed files on every core, and yields batches of
 * readings in path order. A reading is what child/readFile.js made of one `file`.
 * A batch ends when it is full or due, so a fast disk needs few transactions and a
 * slow share shows its items as they come.
 */
export async function* readChanges(scan) {
  const walkedMs = Date.now();
  const results = Readable.from(tasksOf(scan)).map(
    files => readTask(scan, files, walkedMs),
    { concurrency: scan.pool.size, highWaterMark: TASKS_READ_AHEAD },
  );
  let batch = [];
  let dueMs = 0;
  for await (const readings of results) {
    batch.push(...readings);
    if (batch.length >= FILES_A_BATCH || performance.now() >= dueMs) {
      yield batch;
      batch = [];
      dueMs = performance.now() + BATCH_EVERY_MS;
    }
  }
  if (batch.length > 0) {
    yield batch;
  }
}
