import { once } from 'node:events';
import net from 'node:net';
import { pipeline } from 'node:stream';
import pg from 'pg';
import { databaseUrlFor } from '../../../../dev/databases';

/** Leads the databases made from now on through a line that a test can `cut` and `mend`. */
export async function startDatabaseLine() {
  const url = new URL(databaseUrlFor('postgres'));
  const { host, port } = new pg.Client(url.href);
  const postgres = host.startsWith('/')
    ? { path: `${host}/.s.PGSQL.${port}` }
    : { host, port };
  const callers = new Set();
  let isCut = false;

  const listener = net.createServer(caller => {
    if (isCut) {
      caller.resetAndDestroy();
    } else {
      callers.add(caller);
      pipeline(caller, net.connect(postgres), caller, () =>
        callers.delete(caller),
      );
    }
  });
  await once(listener.listen(0, '127.0.0.1').unref(), 'listening');
  url.host = `127.0.0.1:${listener.address().port}`;
  url.searchParams.delete('host');
  process.env.DATABASE_URL = url.href;

  return {
    cut() {
      isCut = true;
      callers.forEach(caller => caller.destroy());
    },
    mend() {
      isCut = false;
    },
  };
}
