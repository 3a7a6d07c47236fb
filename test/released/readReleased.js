import fs from 'node:fs';
import { gunzipSync } from 'node:zlib';
import { projectPath } from '../../server/src/core/projectPath';

/** The path of a file that the first release wrote. format1/README.md lists them. */
export const releasedFile = name => projectPath('test/released/format1', name);

export const releasedText = name =>
  gunzipSync(fs.readFileSync(releasedFile(`${name}.gz`))).toString();
