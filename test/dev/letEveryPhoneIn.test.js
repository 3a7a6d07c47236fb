import path from 'node:path';
import { test } from 'node:test';
import { letEveryPhoneIn } from '../../dev/letEveryPhoneIn';
import { startServer } from '../../server/src/startServer';
import { backUp, statusOf } from '../../server/test/backup/support';
import { createPhone } from '../../server/test/support/phone';
import { prepareServer } from '../../server/test/support/testServer';
import { waitFor } from '../../server/test/support/waitFor';

/** A server as `npm run dev` starts it: `{ desk, tapToPair }`. */
async function startOpenServer(t) {
  const { settings, database } = await prepareServer();
  const server = await startServer(settings, { onStart: letEveryPhoneIn });
  t.after(() => server.stop().finally(database.drop));
  const { origin, searchParams } = new URL(server.consoleUrl);
  return {
    desk: createPhone(`${origin}/api`, { token: searchParams.get('secret') }),
    tapToPair: () =>
      createPhone(server.url).post('/pair', { deviceName: 'Browser' }),
  };
}

async function restore(server, file) {
  await server.desk.post(`/backups/${path.basename(file)}/restore`).expect(202);
  await waitFor(async () => {
    // The console does not answer while the server starts again.
    const status = await statusOf(server).catch(() => null);
    return status?.isRestoring === false;
  });
}

test('a phone still gets in with one tap after a restore', async t => {
  const server = await startOpenServer(t);
  await server.tapToPair().expect(201);

  await restore(server, await backUp(server));

  await server.tapToPair().expect(201);
});
