import { spawn } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';
import { pipeline } from 'node:stream';
import { AwsV4Signer } from 'aws4fetch';
import { needs } from '../../support/programs';
import { scratchFolder } from '../../support/scratch';

export const USER = 'gaffer-7f3a';
export const SECRET = 'Kl1eg+light/9c';

export const NEEDS_RCLONE = needs('rclone');

function startRclone(args) {
  const config = path.join(scratchFolder(), 'rclone.conf');
  const child = spawn(
    'rclone',
    [
      'serve',
      ...args,
      '--addr=127.0.0.1:0',
      '--read-only',
      `--config=${config}`,
    ],
    {
      stdio: ['ignore', 'ignore', 'pipe'],
    },
  );
  let log = '';
  return new Promise((resolve, reject) => {
    child.stderr.on('data', text => {
      log = (log + text).slice(-4000);
      const port = /http:\/\/127\.0\.0\.1:(\d+)\//.exec(log)?.[1];
      if (port) {
        resolve({ child, port });
      }
    });
    child.once('error', reject);
    child.once('close', () => reject(new Error(`rclone ended.\n${log}`)));
  });
}

/** rclone behind a line that counts what passes, and that a test can cut. */
async function serve(args, sourceAt, addressOf) {
  const { child, port } = await startRclone(args);
  const clients = new Set();
  let isCut = false;
  const line = net.createServer({ noDelay: true }, client => {
    if (isCut) {
      client.destroy();
      return;
    }
    const upstream = net.connect({ port, host: '127.0.0.1', noDelay: true });
    clients.add(client);
    pipeline(client, upstream, client, () => clients.delete(client));
    upstream.on('data', bytes => (host.bytesSent += bytes.length));
    client.on('data', bytes => {
      host.requestCount += `${bytes}`.startsWith('GET ') ? 1 : 0;
    });
  });
  await once(line.listen(0, '127.0.0.1'), 'listening');
  const url = `http://127.0.0.1:${line.address().port}`;
  const host = {
    url,
    bytesSent: 0,
    requestCount: 0,
    /** Its part of POST /sources. `sourceAt` gives that of a folder in it. */
    source: sourceAt(url, ''),
    sourceAt: folder => sourceAt(url, folder),
    /** Resolves to an address of one file, with the login in it. */
    addressOf: async file => addressOf(url, file),
    cut() {
      isCut = true;
      clients.forEach(client => client.destroy());
    },
    mend() {
      isCut = false;
    },
    stop() {
      host.cut();
      line.close();
      child.kill();
    },
  };
  return host;
}

export const serveWebdav = (root, password = SECRET) =>
  serve(
    ['webdav', root, `--user=${USER}`, `--pass=${password}`],
    (url, folder) => ({
      webdav: { url: `${url}/${folder}`, username: USER, password },
    }),
    (url, file) =>
      Object.assign(new URL(file, url), { username: USER, password }).href,
  );

/** The folder is the bucket. */
export const serveS3 = (root, secretAccessKey = SECRET) =>
  serve(
    [
      's3',
      path.dirname(root),
      `--auth-key=${USER},${secretAccessKey}`,
      '--etag-hash=',
    ],
    (endpoint, prefix) => ({
      s3: {
        endpoint,
        region: 'us-east-1',
        bucket: path.basename(root),
        prefix,
        accessKeyId: USER,
        secretAccessKey,
      },
    }),
    async (url, file) => {
      const signer = new AwsV4Signer({
        url: `${url}/${path.basename(root)}/${file}`,
        service: 's3',
        region: 'us-east-1',
        accessKeyId: USER,
        secretAccessKey,
        signQuery: true,
      });
      return (await signer.sign()).url.href;
    },
  );

export const HOSTS = { WebDAV: serveWebdav, S3: serveS3 };
