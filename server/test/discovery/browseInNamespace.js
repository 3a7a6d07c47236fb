// Runs inside a network namespace of its own. It announces a server, asks for
// it as a phone would, and prints what the answer says.
import { EventEmitter } from 'node:events';
import createBrowser from 'multicast-dns';
import { DiscoveryService } from '../../src/discovery/discovery.service';

const [id, name, port] = process.argv.slice(2);

const identity = {
  events: new EventEmitter(),
  describeToAnyone: async () => ({ id, name }),
};
new DiscoveryService({ host: '0.0.0.0' }, identity, console).advertise(
  Number(port),
);

const browser = createBrowser();
setInterval(() => browser.query('_porchlight._tcp.local', 'PTR'), 500);

browser.on('response', ({ answers, additionals }) => {
  const record = type =>
    [...answers, ...additionals].find(found => found.type === type)?.data;
  if (record('SRV') && record('TXT') && record('A')) {
    const txt = record('TXT').map(String);
    console.log(
      JSON.stringify({ host: record('A'), port: record('SRV').port, txt }),
    );
    process.exit(0);
  }
});
