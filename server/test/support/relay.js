import { spawn } from 'node:child_process';
import { once } from 'node:events';
import readline from 'node:readline';
import { startRelay } from '../../../relay/startRelay';
import { projectPath } from '../../src/core/projectPath';
import { createPhone } from './phone';

export const RELAY_MAIN = projectPath('relay/main.js');

/** The homes that the relays in this process take. `goAway` adds its own. */
export const listedHomes = [];

export const startLocalRelay = settings =>
  startRelay({ host: '127.0.0.1', port: 0, listedHomes, ...settings });

/** A relay in this process, which stops when `test` ends. */
export async function startTestRelay(test, settings) {
  const relay = await startLocalRelay(settings);
  test.after(relay.stop);
  return relay;
}

/** `npm run relay` as a process of its own, to be weighed, frozen or killed. */
class RelayProcess {
  #child;
  #exited;
  #port = 0;
  #settings;
  /** The lines that it has printed. */
  said = [];

  constructor(settings) {
    this.#settings = settings;
  }

  get pid() {
    return this.#child.pid;
  }

  async switchOn() {
    this.#child = spawn(process.execPath, [RELAY_MAIN], {
      stdio: ['ignore', 'pipe', 'inherit'],
      env: {
        RELAY_HOST: '127.0.0.1',
        RELAY_PORT: this.#port,
        ...this.#settings,
      },
    });
    this.#exited = once(this.#child, 'exit');
    const lines = readline.createInterface(this.#child.stdout);
    lines.on('line', line => this.said.push(line));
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

export async function startRelayProcess(settings) {
  const relay = new RelayProcess(settings);
  await relay.switchOn();
  return relay;
}

export const remoteIdOfServer = async ({ owner }) =>
  (await owner.get('/server').expect(200)).body.ownRemoteId;

/** Turns remote access on, and gives the owner's phone as it calls from away. */
export async function goAway({ owner }, relayUrl) {
  listedHomes.push(await remoteIdOfServer({ owner }));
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
