import assert from 'node:assert/strict';
import { subscribe } from 'node:diagnostics_channel';
import { once } from 'node:events';
import { afterEach, beforeEach, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  BadPictureException,
  contentTypeOf,
  ImagesService,
} from '../../src/images/images.service';

const BLACK = {
  input: Buffer.alloc(8 * 8 * 3),
  raw: { width: 8, height: 8, channels: 3 },
};

let images;
let children;

subscribe('child_process', message => children.push(message.process));

beforeEach(() => {
  images = new ImagesService();
  children = [];
});

afterEach(() => images.onApplicationShutdown());

const encode = () => images.encode(BLACK, 8);

async function killChildren(signal) {
  for (const child of [...children]) {
    process.kill(child.pid, signal);
    await once(child, 'exit');
  }
}

test('a picture is made after the idle processes were killed', async () => {
  await Promise.all([encode(), encode()]);
  await killChildren('SIGKILL');
  assert.equal(contentTypeOf(await encode()), 'image/jpeg');
});

test('a picture is made although its process is killed meanwhile', async () => {
  const [bytes] = await Promise.all([encode(), killChildren('SIGKILL')]);
  assert.equal(contentTypeOf(bytes), 'image/jpeg');
});

test('stopping does not wait for a process that Ctrl-C has ended', async () => {
  await encode();
  await killChildren('SIGINT');
  const outcome = await Promise.race([
    images.onApplicationShutdown(),
    sleep(2000, 'still waiting'),
  ]);
  assert.notEqual(outcome, 'still waiting');
});

test('a picture is not called damaged because the server stops', async () => {
  const refused = assert.rejects(
    encode(),
    error => !(error instanceof BadPictureException),
  );
  await images.onApplicationShutdown();
  await refused;
});

test('bytes that are no picture are called damaged', () =>
  assert.rejects(images.open(Buffer.from('words')), BadPictureException));
