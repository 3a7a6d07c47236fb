import { Readable } from 'node:stream';
import { setTimeout as sleep } from 'node:timers/promises';
import { isAway, locationError } from '../../core/locationErrors';
import { isLostCall } from '../diskProcess';

const FILES_A_TASK = 40;
const TASKS_A_QUERY = 25;
const MOST_FILES_A_BATCH = 400;
// A file must stand still this long before it is taken to be whole.
const QUIET_MS = 2000;

const HANGS_THAT_MEAN_OFFLINE = 3;

const HUNG = { problem: 'Reading it took too long.', retry: 'nextScan' };
const CRASHED = {
  problem: 'It is damaged in a way that stops its reader.',
  retry: 'whenChanged',
};

async function* tasksOf({ source, changes }) {
  let after = '';
  while (after !== undefined) {
    const limit = FILES_A_TASK * TASKS_A_QUERY;
    const files = await changes.nextToRead(source.id, after, limit);
    after = files.at(-1)?.path;
    while (files.length > 0) {
      yield files.splice(0, FILES_A_TASK);
    }
  }
}

// A share's clock can be ahead of ours, so no wait runs from later than the walk.
async function untilQuiet(files, walkedMs, signal) {
  const newestMs = Math.max(...files.map(file => file.modifiedMs));
  const waitMs = Math.min(newestMs, walkedMs) + QUIET_MS - Date.now();
  if (waitMs > 0) {
    await sleep(Math.min(waitMs, QUIET_MS), null, { signal });
  }
}

// ffprobe reads a hosted file through this process, and takes an outage for damage.
const inDoubt = reading =>
  reading.retry === 'whenChanged' ? { ...reading, retry: 'nextScan' } : reading;

/** When a process is lost, either the source is away or one file is to blame. */
async function read(scan, files) {
  const { source, pool, borrower, isLarge: isBackground } = scan;
  try {
    const input = { source, files, isBackground };
    const readings = await pool.run(borrower, 'readFiles', input);
    return readings.map((reading, n) => ({ ...reading, file: files[n] }));
  } catch (error) {
    if (!isLostCall(error)) {
      throw error;
    }
    await pool.run(borrower, 'checkSource', { source });
    return files.length > 1
      ? readOneByOne(scan, files)
      : [{ ...(isAway(error) ? HUNG : CRASHED), file: files[0] }];
  }
}

// A share that has hung can go on listing its folders from the system's cache.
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

/**
 * Phase 2. Reads the new and changed files on every core, and yields their
 * readings in path order. A batch holds whatever is ready by then, so a slow
 * share shows its first items at once and a fast disk needs few transactions.
 */
export async function* readChanges(scan) {
  const walkedMs = Date.now();
  const readTask = async files => {
    await untilQuiet(files, walkedMs, scan.borrower.signal);
    const { outageCount } = scan.location;
    const readings = await read(scan, files);
    return scan.location.outageCount > outageCount
      ? readings.map(inDoubt)
      : readings;
  };
  const ready = Readable.from(
    Readable.from(tasksOf(scan)).map(readTask, { concurrency: scan.pool.size }),
    { highWaterMark: MOST_FILES_A_BATCH / FILES_A_TASK },
  );
  for await (const batch of ready) {
    while (ready.readableLength > 0 && !ready.destroyed) {
      batch.push(...ready.read());
    }
    yield batch;
  }
}
