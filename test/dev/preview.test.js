import assert from 'node:assert/strict';
import { after, before, test } from 'node:test';
import { pathToFileURL } from 'node:url';
import { startPreview } from '../../dev/preview/startPreview';
import { projectPath } from '../../server/src/core/projectPath';

const SERVER_URL = 'http://127.0.0.1:7340';

let preview;

before(async () => {
  preview = await startPreview({ port: 0, serverUrl: SERVER_URL });
});
after(() => preview.close());

test('the preview tells its page where the server is', async () => {
  const response = await fetch(`${preview.url}/preview.json`);
  assert.deepEqual(await response.json(), { serverUrl: SERVER_URL });
});

test("the preview hands out none of the project's other files", async () => {
  const file = pathToFileURL(projectPath('server/package.json'));
  const response = await fetch(`${preview.url}/@fs${file.pathname}`);
  assert.equal(response.status, 403);
});

test('the preview refuses a port that is taken', async () => {
  const port = Number(new URL(preview.url).port);
  await assert.rejects(startPreview({ port }), { code: 'EADDRINUSE' });
});
