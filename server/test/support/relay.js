import { spawn } from 'node:child_process';
import { once } from 'node:events';
import readline from 'node:readline';
import { startRelay } from '../../../relay/startRelay';
import { createPhone } from './phone';

export const RELAY_MAIN = require.resolve('../../../relay/main');

/** A relay in this process, which stops when `test` ends. */
export async function startTestRelay(test, settings) {
  const relay = await startRelay({ host: '127.0.0.1', port: 0, ...settings });
  test.after(relay.stop);
  return relay;
}

/** `npm run relay` as a process of its own, to be weighed, frozen or killed. */
class RelayProcess {
  #child;
  #exited;
  #port = 0;

  get pid() {
    return this.#child.pid;
  }

  async switchOn() {
    this.#child = spawn(process.execPath, [RELAY_MAIN], {
      stdio: ['ignore', 'pipe', 'inherit'],
      env: { RELAY_HOST: '127.0.0.1', RELAY_PORT: this.#port },
    });
    this.#exited = once(this.#child, 'exit');
    const lines = readline.createInterface(this.#child.stdout);
    const [announcement] = await once(lines, 'line');
    this.url = announcement.split(' ').at(-1);
    this.#port = new URL(this.url).port;
  }

  /** Resolves to the exit code, which is null after SIGKILL. */
  async switchOff(signal = 'SIGTERM') {
    this.#child.kill(signal);
    const [exitCode] = await this.#exited;
    return exitCode;
  }
}

export async function startRelayProcess() {
  const relay = new RelayProcess();
  await relay.switchOn();
  return relay;
}

/** Turns remote access on, and gives the owner's phone as it calls from away. */
export async function goAway({ owner }, relayUrl) {
  const { body } = await owner
    .patch('/server', { remoteAccess: true, relayUrl })
    .expect(200);
  const { remoteId, remoteUrl } = body;
  const base = remoteUrl.slice(0, -1);
  return {
    remoteId,
    remoteUrl,
    owner: createPhone(base, owner),
    stranger: createPhone(base),
  };
}
