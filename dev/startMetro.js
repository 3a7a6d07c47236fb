import { spawn } from 'node:child_process';
import { once } from 'node:events';
import path from 'node:path';
import { projectPath } from '../server/src/core/projectPath';

/** Starts React Native's bundler, which serves the app to a phone. */
export function startMetro({ host, port }) {
  const root = projectPath();
  const cli = path.join(root, 'node_modules', 'react-native', 'cli.js');
  const metro = spawn(
    process.execPath,
    [cli, 'start', '--no-interactive', '--host', host, '--port', port],
    { cwd: root, stdio: ['ignore', 'ignore', 'inherit'] },
  );
  const exited = once(metro, 'exit');
  process.once('exit', () => metro.kill());
  return {
    close() {
      metro.kill();
      return exited;
    },
  };
}
