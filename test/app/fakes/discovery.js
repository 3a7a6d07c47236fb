/**
 * `announce({ id, name, host, port })` and `withdraw(id)` put a server on the
 * network and take it off. Set `access` to 'denied' to refuse the permission.
 */
export function createFakeDiscovery() {
  const servers = new Map();
  const browsers = new Set();
  const discovery = {
    access: 'granted',
    checkAccess: async () => discovery.access,
    browse(browser) {
      if (discovery.access === 'denied') {
        Promise.resolve().then(() => browser.onDenied?.());
        return () => {};
      }
      browsers.add(browser);
      Promise.resolve().then(() =>
        servers.forEach(
          server => browsers.has(browser) && browser.onFound(server),
        ),
      );
      return () => {
        browsers.delete(browser);
      };
    },
    announce(server) {
      servers.set(server.id, server);
      browsers.forEach(browser => browser.onFound(server));
    },
    withdraw(id) {
      servers.delete(id);
      browsers.forEach(browser => browser.onLost?.(id));
    },
  };
  return discovery;
}
