import fs from 'node:fs';
import path from 'node:path';
import { gunzipSync } from 'node:zlib';

/** The path of a file that the first release wrote. format1/README.md lists them. */
export const releasedFile = name => path.join(__dirname, 'format1', name);

export const releasedText = name =>
  gunzipSync(fs.readFileSync(releasedFile(`${name}.gz`))).toString();
