// Preloaded into the scanner's child processes, to stand in for a failing disk.
// It notes each file that is opened, and obeys the rules of diskTrouble.js.
const fs = require('node:fs');
const path = require('node:path');

const { DISK_TROUBLE_FOLDER: folder, DISK_TROUBLE_ROOT: root } = process.env;
const rulesFile = path.join(folder, 'rules.json');

function troubleAt(target) {
  const rules = JSON.parse(fs.readFileSync(rulesFile, 'utf8'));
  const place = Object.keys(rules).find(
    each => target === each || target.startsWith(each + path.sep),
  );
  return rules[place];
}

function intercept(call, target) {
  const hangs = ['hang'];
  if (call === 'openSync') {
    hangs.push('hangOnFiles');
    fs.appendFileSync(path.join(folder, 'opened.txt'), `${target}\n`);
  }
  while (hangs.includes(troubleAt(target))) {
    Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 100);
  }
  if (troubleAt(target) === 'crash') {
    process.kill(process.pid, 'SIGKILL');
  }
  if (troubleAt(target) === 'deny') {
    throw Object.assign(new Error('permission denied'), { code: 'EACCES' });
  }
}

for (const call of ['openSync', 'readdirSync']) {
  const real = fs[call];
  fs[call] = (target, ...rest) => {
    if (`${target}`.startsWith(root) && !`${target}`.startsWith(folder)) {
      intercept(call, target);
    }
    return real(target, ...rest);
  };
}
