import fs from 'node:fs';

/** Writes `make()` to a file that only this account can read, unless the file is there. */
export function ensureSecretFile(file, make) {
  if (!fs.existsSync(file)) {
    fs.writeFileSync(`${file}.new`, make(), { mode: 0o600, flush: true });
    fs.renameSync(`${file}.new`, file);
  }
}
