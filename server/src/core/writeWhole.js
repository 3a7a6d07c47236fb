import { randomUUID } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { rename } from './files';

/** Writes a file so that no reader ever finds half of it. */
export async function writeWhole(file, bytes, { flush = false, mode } = {}) {
  const draft = path.join(path.dirname(file), `${randomUUID()}.new`);
  await fs.mkdir(path.dirname(file), { recursive: true });
  try {
    await fs.writeFile(draft, bytes, { flush, mode });
    await rename(draft, file);
  } catch (error) {
    await fs.rm(draft, { force: true });
    throw error;
  }
}
