import { once } from 'node:events';
import net from 'node:net';

/** Something that stops the server from starting: one line, cause and fix. */
export class SetupError extends Error {}

/** Listens, or explains which setting to change. */
export function listen(httpServer, { host, port, setting }) {
  return new Promise((resolve, reject) => {
    httpServer.once('error', ({ code }) => {
      const message =
        code === 'EADDRINUSE'
          ? `Port ${port} is in use. Stop the program that has it, or set ${setting} to another port.`
          : `Can't listen on ${host}:${port} (${code}). Check PORCHLIGHT_HOST and ${setting}.`;
      reject(new SetupError(message));
    });
    httpServer.listen(port, host, () => resolve(httpServer.address().port));
  });
}

/** Gives the port, or fails, as `listen` would, and leaves it free. */
export async function requireFreePort(place) {
  const trial = net.createServer(caller => caller.destroy());
  const port = await listen(trial, place);
  await once(trial.close(), 'close');
  return port;
}

export function exitWith(error) {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
}
