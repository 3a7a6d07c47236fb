import { once } from 'node:events';
import http from 'node:http';
import { createServer } from 'vite';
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
