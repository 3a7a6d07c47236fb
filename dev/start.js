// `npm run dev`: the real server with a sample library, Metro, and the preview.
import path from 'node:path';
import { exitWith } from '../server/src/core/setupError';
import { stopOnSignals } from '../server/src/core/stopOnSignals';
import { httpUrl, reachableHosts } from '../server/src/http/homeNetwork';
import { requireFfmpeg } from '../server/src/ffmpeg/ffmpeg.service';
import { startServer } from '../server/src/startServer';
import { ensureDatabase } from './databases';
import { readDevSettings } from './devSettings';
import { startFeeds } from './feeds/startFeeds';
import { letEveryPhoneIn } from './letEveryPhoneIn';
import { startPreview } from './preview/startPreview';
import {
  DEV_DIR,
  FEEDS_DIR,
  moveSampleHouseholdIn,
  SAMPLE_LIBRARY_DIR,
  TEST_LOGINS,
} from './sampleHousehold';
import { makeSampleLibrary } from './samples/makeSampleLibrary';
import { writeSamplePlex } from './samples/writeSamplePlex';
import { startDevRelay } from './startDevRelay';
import { startMetro } from './startMetro';

function startDevServer({ host, previewPort, serverSettings }, feeds) {
  const hosts = [...reachableHosts(host), '127.0.0.1', 'localhost'];
  const trustedOrigins = hosts.map(each => httpUrl(each, previewPort));
  return startServer(
    { ...serverSettings, ...feeds.settings, trustedOrigins },
    { onStart: letEveryPhoneIn },
  );
}

function describeLogin({ name, pin, ageLimit }) {
  if (pin) {
    return `${name} (the owner, PIN ${pin})`;
  }
  return ageLimit ? `${name} (a child of ${ageLimit})` : name;
}

async function main() {
  const settings = await readDevSettings(process.env);
  const { databaseUrl } = settings.serverSettings;
  await requireFfmpeg();
  await ensureDatabase(databaseUrl);

  console.log(
    'Making the sample library, which takes about a minute the first time…',
  );
  const sampleSources = await makeSampleLibrary(SAMPLE_LIBRARY_DIR);
  const plexFolder = writeSamplePlex(path.join(DEV_DIR, 'plex'));

  const { host, previewPort, metroPort } = settings;
  const feeds = await startFeeds({
    port: settings.feedsPort,
    dataDir: FEEDS_DIR,
  });
  const server = await startDevServer(settings, feeds);
  await moveSampleHouseholdIn(server.app, sampleSources, feeds.url);
  const relay = await startDevRelay(server.app, settings.relayPort);
  const preview = await startPreview({
    host,
    port: previewPort,
    serverUrl: server.url,
  });
  const metro = startMetro({ host, port: metroPort });
  stopOnSignals(() =>
    Promise.all([
      metro.close(),
      preview.close(),
      server.stop(),
      relay.stop(),
      feeds.close(),
    ]),
  );

  const [shownHost] = reachableHosts(host);
  console.log(`
  App preview  ${httpUrl(shownHost, previewPort)}
  Console      ${server.consoleUrl}
  Server       ${server.url}
  Relay        ${relay.url}
  Metro        ${httpUrl(shownHost, metroPort)}
  Database     ${new URL(databaseUrl).pathname.slice(1)}

  Test logins  ${TEST_LOGINS.map(describeLogin).join(', ')}
  Plex folder  ${plexFolder}

  Ctrl-C ends all of it.
`);
}

main().catch(exitWith);
