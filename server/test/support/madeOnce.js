import crypto from 'node:crypto';
import { existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import once from 'lodash/once';
import { scratchFolder } from './scratch';
import { waitFor } from './waitFor';

// The sample library takes minutes on a slow computer.
const LONGEST_FILL_MS = 20 * 60_000;

const sharedFolder = once(() => process.env.TEST_RUN_FOLDER ?? scratchFolder());

/** Only one process can make a folder, so making it claims the work. */
async function claim(folder) {
  try {
    await fs.mkdir(folder);
    return true;
  } catch (error) {
    if (error.code === 'EEXIST') {
      return false;
    }
    throw error;
  }
}

/**
 * A folder that `fill(folder)` fills once for all the test files of a run that
 * ask with the same `recipe`. It is theirs to read or copy, and not to change.
 */
export async function madeOnce(recipe, fill) {
  const name = crypto.hash('sha1', JSON.stringify(recipe));
  const claimed = path.join(sharedFolder(), name);
  const unfinished = path.join(claimed, 'unfinished');
  const finished = path.join(claimed, 'finished');

  await waitFor(() => existsSync(finished) || claim(claimed), {
    timeoutMs: LONGEST_FILL_MS,
  });
  if (existsSync(finished)) {
    return finished;
  }
  try {
    await fs.mkdir(unfinished);
    await fill(unfinished);
    await fs.rename(unfinished, finished);
    return finished;
  } catch (error) {
    await fs.rm(claimed, { recursive: true });
    throw error;
  }
}
