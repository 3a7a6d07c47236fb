import { once } from 'node:events';
import http from 'node:http';
import { build, createServer, preview } from 'vite';
import { projectPath } from '../../server/src/core/projectPath';
import { createViteConfig } from './viteConfig';

const LOOPBACK = '127.0.0.1';

// These and whatever the app imports. By default Vite would serve the whole
// project, the development server's keys included.
const SERVED_FOLDERS = ['dev/preview', 'assets', 'node_modules'].map(folder =>
  projectPath(folder),
);

/** Serves the app from its sources, reloading as they change. */
export async function startPreview({ host = LOOPBACK, port, serverUrl }) {
  // With a server of its own, Vite would end this whole process on a signal.
  const server = http.createServer();
  await once(server.listen(port, host), 'listening');
  const vite = await createServer({
    ...createViteConfig({ serverUrl }),
    server: {
      middlewareMode: true,
      hmr: { server },
      allowedHosts: [host],
      fs: { allow: SERVED_FOLDERS },
    },
  });
  server.on('request', vite.middlewares);
  return {
    url: `http://${host}:${server.address().port}`,
    async close() {
      await vite.close();
      server.close();
      server.closeAllConnections();
    },
  };
}

/** Bundles the app into `outDir`. One build serves any server. */
export async function buildPreview({ outDir }) {
  await build({
    ...createViteConfig(),
    build: {
      outDir,
      emptyOutDir: true,
      target: 'esnext',
      minify: false,
      reportCompressedSize: false,
    },
  });
}

/** Serves a build on loopback, for the server at `serverUrl`. */
export async function servePreview({ outDir, port = 0, serverUrl }) {
  const server = await preview({
    ...createViteConfig({ serverUrl }),
    build: { outDir },
    preview: { host: LOOPBACK, port, strictPort: true },
  });
  return {
    url: `http://${LOOPBACK}:${server.httpServer.address().port}`,
    close: () => server.close(),
  };
}
