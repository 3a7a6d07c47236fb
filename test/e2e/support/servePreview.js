import { once } from 'node:events';
import express from 'express';
import { madeOnce } from '../../../server/test/support/madeOnce';

async function build(folder) {
  // Vite takes a second to load, and only one test file of a run needs it.
  const { buildPreview } = await import('../../../dev/preview/buildPreview');
  await buildPreview(folder);
}

/** Serves the run's one build of the preview, for the server at `serverUrl`. */
export async function servePreview(serverUrl) {
  const folder = await madeOnce('preview', build);
  const server = express()
    .get('/preview.json', (request, response) => response.json({ serverUrl }))
    .use(express.static(folder))
    .listen(0, '127.0.0.1');
  await once(server, 'listening');
  return {
    url: `http://127.0.0.1:${server.address().port}`,
    close() {
      server.close();
      server.closeAllConnections();
    },
  };
}
