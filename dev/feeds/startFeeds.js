import http from 'node:http';
import path from 'node:path';
import express from 'express';
import { globSync } from 'tinyglobby';
import { listen } from '../../server/src/core/setupError';

const HOST = '127.0.0.1';

/** The server settings that put a stand-in YouTube, at `youtubeUrl`, in place of the real one. */
export const standInYoutube = youtubeUrl => ({
  youtubeUrl,
  ytDlpCommand: [process.execPath, path.join(__dirname, 'standInYtDlp.cjs')],
});

/**
 * One site on loopback that stands in for everything a household subscribes to.
 * Each file in sites/ adds its routes, and keeps what it makes in `dataDir`.
 * Resolves to `{ url, settings, close }`, with `settings` for the server.
 */
export async function startFeeds({ port, dataDir }) {
  const router = express();
  const server = http.createServer(router);
  const setting = 'PORCHLIGHT_FEEDS_PORT';
  const url = `http://${HOST}:${await listen(server, {
    host: HOST,
    port,
    setting,
  })}`;
  const closers = [];
  const onClose = close => closers.push(close);
  for (const site of globSync('sites/*.js', {
    cwd: __dirname,
    absolute: true,
  })) {
    await require(site).default({ router, url, dataDir, onClose });
  }
  return {
    url,
    // Media is made when it is first asked for, which can take a while.
    settings: { ...standInYoutube(`${url}/youtube`), fetchPatienceMs: 60_000 },
    async close() {
      server.close();
      server.closeAllConnections();
      await Promise.all(closers.map(close => close()));
    },
  };
}
