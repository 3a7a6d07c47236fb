import { once } from 'node:events';
import net from 'node:net';

/** The network between a server and its relay, for a test to watch or spoil. */
export async function startCable(test, relay, { maxConnections } = {}) {
  const sockets = [];
  const cable = {
    connectionCount: 0,
    /** As a router that has forgotten them does: neither end is told. */
    swallowOpenConnections: () => sockets.forEach(socket => socket.unpipe()),
  };
  const listener = net.createServer(near => {
    const far = net.connect(new URL(relay.url).port, '127.0.0.1');
    cable.connectionCount++;
    sockets.push(near, far);
    near.on('error', () => far.destroy()).pipe(far);
    far.on('error', () => near.destroy()).pipe(near);
  });
  listener.maxConnections = maxConnections;
  await once(listener.listen(0, '127.0.0.1'), 'listening');
  test.after(() => {
    listener.close();
    sockets.forEach(socket => socket.destroy());
  });
  cable.url = `http://127.0.0.1:${listener.address().port}`;
  return cable;
}
