import 'reflect-metadata';
import { corsOptions } from './access/crossOrigin';
import { AppModule } from './app.module';
import { readConsoleSecret } from './console/consoleSecret';
import { createConsole } from './console/createConsole';
import { Clock } from './core/clock';
import { Config, makeDataFolder } from './core/config';
import { Database } from './core/database';
import { createLog } from './core/log';
import { migrate } from './core/migrate';
import { listen, requireFreePort } from './core/setupError';
import { DiscoveryService } from './discovery/discovery.service';
import { httpUrl, reachableHosts } from './discovery/homeNetwork';
import { createHttpApp } from './http/createHttpApp';
import { publishOpenApi } from './http/openApi';
import { Jobs } from './jobs/jobs';

const CONSOLE_HOST = '127.0.0.1';

async function createApi(core) {
  const app = await createHttpApp(AppModule.with(core));
  app.enableCors((request, answer) =>
    answer(null, corsOptions(request, core.config.trustedOrigins)),
  );
  publishOpenApi(app);
  await app.get(Jobs).migrate();
  return app.init();
}

/** Starts the whole server from a Config's values: `{ app, url, consoleUrl, stop }`. */
export async function startServer(settings, { clock = new Clock() } = {}) {
  const config = new Config(settings);
  const apiPlace = {
    host: config.host,
    port: config.port,
    setting: 'PORCHLIGHT_PORT',
  };
  const consolePlace = {
    host: CONSOLE_HOST,
    port: config.consolePort,
    setting: 'PORCHLIGHT_CONSOLE_PORT',
  };
  // Starting clears away unfinished work, which may be a running server's.
  await requireFreePort(apiPlace);
  await requireFreePort(consolePlace);

  const log = createLog(config);
  const database = new Database(config.databaseUrl, log);
  await migrate(database, log);
  await makeDataFolder(config);
  const secret = readConsoleSecret(config);

  const app = await createApi({ config, clock, database, log });
  const consoleApp = await createConsole(app, secret);
  const port = await listen(app.getHttpServer(), apiPlace);
  const consolePort = await listen(consoleApp.getHttpServer(), consolePlace);
  await app.get(Jobs).start();
  await app.get(DiscoveryService).advertise(port);

  async function stop() {
    // Jobs first: Ctrl-C ends their ffmpeg too, and that is no fault of a file's.
    await app.get(Jobs).stop();
    await consoleApp.close();
    await app.close();
    await database.close();
  }

  const secretQuery = new URLSearchParams({ secret });
  return {
    app,
    url: httpUrl(reachableHosts(config.host)[0], port),
    consoleUrl: `${httpUrl(CONSOLE_HOST, consolePort)}/?${secretQuery}`,
    stop,
  };
}
