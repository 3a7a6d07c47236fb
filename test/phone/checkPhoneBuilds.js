// Checks what can be checked of the phone builds without Apple's or Google's SDK.
import { execFile } from 'node:child_process';
import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import { promisify } from 'node:util';
import { globSync } from 'tinyglobby';
import { dependencies } from '../../package.json';
import { projectPath } from '../../server/src/core/projectPath';

const ROOT = projectPath();
const MODULES = path.join(ROOT, 'node_modules');
const SYSTEMS = ['android', 'ios'];

const HERMESC = {
  darwin: 'osx-bin/hermesc',
  linux: 'linux64-bin/hermesc',
  win32: 'win64-bin/hermesc.exe',
};

const BROWSER_PACKAGE =
  /node_modules[\\/](react-native-web|react-dom|hls\.js)[\\/]/;

const run = (program, args) =>
  promisify(execFile)(program, args, { cwd: ROOT });

const reactNative = (...args) =>
  run(process.execPath, [path.join(MODULES, 'react-native/cli.js'), ...args]);

const hasNativeCode = name =>
  globSync(['*.podspec', 'android/build.gradle*'], {
    cwd: path.join(MODULES, name),
  }).length > 0;

async function checkAutolinking() {
  const config = JSON.parse((await reactNative('config')).stdout);
  const libraries = Object.keys(dependencies).filter(
    name => name !== 'react-native' && hasNativeCode(name),
  );
  for (const system of SYSTEMS) {
    if (!config.project[system]) {
      throw new Error(`React Native finds no project in ${system}/.`);
    }
    const unlinked = libraries.filter(
      name => !config.dependencies[name]?.platforms[system],
    );
    if (unlinked.length > 0) {
      throw new Error(`Not linked on ${system}: ${unlinked.join(', ')}.`);
    }
  }
  console.log(`Autolinking finds all ${libraries.length} native libraries.`);
}

async function checkBundle(system, folder) {
  const bundle = path.join(folder, `${system}.js`);
  const sourceMap = `${bundle}.map`;
  const bytecode = `${bundle}.hbc`;
  await reactNative(
    'bundle',
    `--platform=${system}`,
    '--entry-file=index.js',
    // As in a real release, where Hermes does the shrinking.
    '--dev=false',
    '--minify=false',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${sourceMap}`,
  );

  const { sources } = JSON.parse(await readFile(sourceMap, 'utf8'));
  const stray = sources.find(source => BROWSER_PACKAGE.test(source));
  if (stray) {
    throw new Error(`The ${system} bundle holds browser code: ${stray}`);
  }

  const hermesc = path.join(
    MODULES,
    'hermes-compiler/hermesc',
    HERMESC[process.platform],
  );
  await run(hermesc, ['-emit-binary', '-O', '-w', '-out', bytecode, bundle]);
  const sizeMb = ((await stat(bytecode)).size / 1e6).toFixed(1);
  console.log(`The ${system} release compiles to ${sizeMb} MB of bytecode.`);
}

async function checkPhoneBuilds() {
  const folder = await mkdtemp(path.join(os.tmpdir(), 'porchlight-phone-'));
  try {
    await checkAutolinking();
    for (const system of SYSTEMS) {
      await checkBundle(system, folder);
    }
  } finally {
    await rm(folder, { recursive: true });
  }
}

checkPhoneBuilds().catch(error => {
  console.error(error.message);
  process.exitCode = 1;
});
