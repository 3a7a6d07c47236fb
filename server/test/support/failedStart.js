import { execFile } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';

/** Runs Node with these arguments to its end: `{ exitCode, lines }` of stderr. */
export const failedStart = (args, env) =>
  new Promise(resolve => {
    const options = { env: { ...process.env, ...env } };
    execFile(process.execPath, args, options, (error, _, stderr) =>
      resolve({ exitCode: error?.code, lines: stderr.trim().split('\n') }),
    );
  });

/** A loopback port that stays taken until the test ends, and hangs up on all. */
export async function takenPort(test) {
  const holder = net.createServer(socket => socket.destroy());
  await once(holder.listen(0, '127.0.0.1'), 'listening');
  test.after(() => holder.close());
  return holder.address().port;
}
