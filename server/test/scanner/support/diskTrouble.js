import fs from 'node:fs';
import path from 'node:path';
import { projectPath } from '../../../src/core/projectPath';
import { scratchFolder } from '../../support/scratch';

/**
 * Puts troubledDisk.js into the Node processes that are started from now on,
 * until `stop`. It bears only on scratch folders.
 */
export function startDiskTrouble() {
  const folder = scratchFolder();
  const inFolder = name => path.join(folder, name);
  const { NODE_OPTIONS = '' } = process.env;
  const preload = JSON.stringify(
    projectPath('server/test/scanner/support/troubledDisk.js'),
  );
  const disk = {
    /** `{ [path]: 'hang' | 'hangOnFiles' | 'crash' | 'deny' }`, from there down. */
    set(rules) {
      fs.writeFileSync(inFolder('draft.json'), JSON.stringify(rules));
      fs.renameSync(inFolder('draft.json'), inFolder('rules.json'));
    },
    /** The files that were opened since the last call. */
    takeOpened() {
      const text = fs.readFileSync(inFolder('opened.txt'), { flag: 'a+' });
      fs.truncateSync(inFolder('opened.txt'));
      return `${text}`.split('\n').filter(Boolean);
    },
    stop: () => Object.assign(process.env, { NODE_OPTIONS }),
  };
  disk.set({});
  Object.assign(process.env, {
    DISK_TROUBLE_FOLDER: folder,
    DISK_TROUBLE_ROOT: path.dirname(folder),
    NODE_OPTIONS: `${NODE_OPTIONS} --require ${preload}`,
  });
  return disk;
}
