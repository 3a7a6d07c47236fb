import { existsSync } from 'node:fs';
import { mkdir, mkdtemp, rename, rm, utimes } from 'node:fs/promises';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import pLimit from 'p-limit';

/** Makes a file out of sight, and moves it into place only once it is whole. */
async function writeWhole(planned, dir, draftsDir) {
  const workDir = await mkdtemp(path.join(draftsDir, 'file-'));
  const draft = path.join(workDir, `draft${path.extname(planned.name)}`);
  await planned.write(draft);
  if (planned.date) {
    await utimes(draft, planned.date.toDate(), planned.date.toDate());
  }
  const target = path.join(dir, planned.name);
  await mkdir(path.dirname(target), { recursive: true });
  await rename(draft, target);
  await rm(workDir, { recursive: true });
}

/** Writes those files of a plan (see plans/files.js) that `dir` lacks. */
export async function writeMissingFiles(dir, plan) {
  const missing = plan.filter(({ name }) => !existsSync(path.join(dir, name)));
  const draftsDir = path.resolve(dir, '.drafts');
  await mkdir(draftsDir, { recursive: true });

  const limit = pLimit(availableParallelism());
  const results = await Promise.allSettled(
    missing.map(planned => limit(writeWhole, planned, dir, draftsDir)),
  );

  await rm(draftsDir, { recursive: true, force: true });
  const failure = results.find(result => result.status === 'rejected');
  if (failure) {
    throw failure.reason;
  }
}
