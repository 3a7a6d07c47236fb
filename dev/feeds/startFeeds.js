import http from 'node:http';
import express from 'express';
import { projectPath } from '../../server/src/core/projectPath';
import { listen } from '../../server/src/core/setupError';
import { serveIptv } from './sites/iptv';
import { servePodcasts } from './sites/podcasts';
import { serveRadio } from './sites/radio';
import { serveYoutube } from './sites/youtube';

const HOST = '127.0.0.1';

/** The server settings that put a stand-in YouTube, at `youtubeUrl`, in place of the real one. */
export const standInYoutube = youtubeUrl => ({
  youtubeUrl,
  ytDlpCommand: [process.execPath, projectPath('dev/feeds/standInYtDlp.cjs')],
});

/**
 * One site on loopback that stands in for everything a household subscribes to.
 * It keeps what it makes in `dataDir`.
 * Resolves to `{ url, settings, close }`, with `settings` for the server.
 */
export async function startFeeds({ port, dataDir }) {
  const router = express();
  const server = http.createServer(router);
  const setting = 'PORCHLIGHT_FEEDS_PORT';
  const portInUse = await listen(server, { host: HOST, port, setting });
  const url = `http://${HOST}:${portInUse}`;
  for (const serve of [serveIptv, servePodcasts, serveRadio, serveYoutube]) {
    serve({ router, url, dataDir });
  }
  return {
    url,
    // Media is made when it is first asked for, which can take a while.
    settings: { ...standInYoutube(`${url}/youtube`), fetchTimeoutMs: 60_000 },
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
