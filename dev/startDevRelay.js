import { startRelay } from '../relay/startRelay';
import { isLoopback } from '../server/src/http/homeNetwork';
import { RemoteService } from '../server/src/remote/remote.service';

/** A relay on loopback, with its address filled in so that the switch just works. */
export async function startDevRelay(app, port) {
  const remote = app.get(RemoteService);
  const { relayUrl, ownRemoteId } = await remote.describe();
  const relay = await startRelay({
    host: '127.0.0.1',
    port,
    listedHomes: [ownRemoteId],
  });
  if (!relayUrl || isLoopback(new URL(relayUrl).hostname)) {
    await remote.change({ relayUrl: relay.url });
  }
  return relay;
}
