// Writes the list behind Settings > Licences. After changing the app's
// dependencies, run: node dev/run.js dev/writeLicences.js
import fs from 'node:fs';
import path from 'node:path';
import { projectPath } from '../server/src/core/projectPath';

const ROOT = projectPath();
const OUTPUT = path.join(ROOT, 'src/components/settings/licences.json');

const read = (...parts) => fs.readFileSync(path.join(ROOT, ...parts), 'utf8');

// Licence files are wrapped for a terminal, and a phone wraps for itself.
const unwrap = text =>
  text
    .trim()
    .split(/\n\s*\n/)
    .map(paragraph => paragraph.trim().replace(/\s+/g, ' '))
    .join('\n\n');

function describePackage(name) {
  const folder = path.join('node_modules', name);
  const { license } = JSON.parse(read(folder, 'package.json'));
  const file = fs
    .readdirSync(path.join(ROOT, folder))
    .find(entry => /^licen[cs]e/i.test(entry));
  const text = file ? read(folder, file) : `Used under the ${license} licence.`;
  return { name, licence: license, text: unwrap(text) };
}

const { dependencies } = JSON.parse(read('package.json'));
const licences = [
  {
    name: 'Hanken Grotesk',
    licence: 'OFL-1.1',
    text: unwrap(read('assets/fonts/LICENSE_FONT')),
  },
  ...Object.keys(dependencies).map(describePackage),
];
fs.writeFileSync(OUTPUT, `${JSON.stringify(licences, null, 2)}\n`);
