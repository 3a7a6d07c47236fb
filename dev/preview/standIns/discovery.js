const LOOK_EVERY_MS = 2000;

/** A browser has no mDNS, so this finds the one server that it was told of. */
export function createDiscovery({ serverUrl, conditions }) {
  async function findServer() {
    if (!serverUrl || conditions.get().network !== 'wifi') {
      return null;
    }
    const address = new URL('/server', serverUrl);
    const response = await fetch(address);
    const { id, name } = await response.json();
    return response.ok
      ? { id, name, host: address.hostname, port: Number(address.port) }
      : null;
  }

  function browse({ onFound, onLost, onDenied }) {
    let known = null;
    let isStopped = false;
    let timer;

    async function look() {
      const isDenied = conditions.get().localNetwork === 'denied';
      const server = await (isDenied ? null : findServer().catch(() => null));
      if (isStopped) {
        return;
      }
      if (isDenied) {
        onDenied?.();
        return;
      }
      if (known && known.id !== server?.id) {
        onLost?.(known.id);
      }
      if (server && server.id !== known?.id) {
        onFound(server);
      }
      known = server;
      timer = setTimeout(look, LOOK_EVERY_MS);
    }

    look();
    return () => {
      isStopped = true;
      clearTimeout(timer);
    };
  }

  return { checkAccess: async () => conditions.get().localNetwork, browse };
}
