import 'reflect-metadata';
import { corsOptions } from './access/crossOrigin';
import { AppModule } from './app.module';
import { readConsoleSecret } from './console/consoleSecret';
import { createConsole } from './console/createConsole';
import { Clock } from './core/clock';
import { Config, makeDataFolder } from './core/config';
import { Database } from './core/database';
import { lockDatabase } from './core/databaseLock';
import { createLog } from './core/log';
import { migrate } from './core/migrate';
import { Restarter } from './core/restarter';
import { exitWith, listen, requireFreePort } from './core/setupError';
import { DiscoveryService } from './discovery/discovery.service';
import { httpUrl, reachableHosts } from './http/homeNetwork';
import { createHttpApp } from './http/createHttpApp';
import { publishOpenApi } from './http/openApi';
import { JobsService } from './jobs/jobs.service';

const CONSOLE_HOST = '127.0.0.1';

async function createApi(core) {
  const app = await createHttpApp(AppModule.with(core));
  app.enableCors((request, answer) =>
    answer(null, corsOptions(request, core.config.trustedOrigins)),
  );
  publishOpenApi(app);
  await app.get(JobsService).migrate();
  return app.init();
}

const apiPlaceOf = config => ({
  host: config.host,
  port: config.port,
  setting: 'PORCHLIGHT_PORT',
});

const consolePlaceOf = config => ({
  host: CONSOLE_HOST,
  port: config.consolePort,
  setting: 'PORCHLIGHT_CONSOLE_PORT',
});

async function startParts(core, onStart) {
  const { config, database, log } = core;
  // Starting clears away unfinished work, which may be a running server's.
  await requireFreePort(apiPlaceOf(config));
  await requireFreePort(consolePlaceOf(config));

  await migrate(database, log);
  await makeDataFolder(config);
  const secret = readConsoleSecret(config);

  const app = await createApi(core);
  const consoleApp = await createConsole(app, secret);
  onStart?.(app);
  // A restart keeps these ports, also where the system chose them.
  config.port = await listen(app.getHttpServer(), apiPlaceOf(config));
  config.consolePort = await listen(
    consoleApp.getHttpServer(),
    consolePlaceOf(config),
  );
  await app.get(JobsService).start();
  await app.get(DiscoveryService).advertise(config.port);

  async function stop() {
    // Jobs first: Ctrl-C ends their ffmpeg too, and that is no fault of a file's.
    await app.get(JobsService).stop();
    await consoleApp.close();
    await app.close();
  }

  return { app, secret, stop };
}

/**
 * Starts the whole server from a Config's values: `{ app, url, consoleUrl, stop }`.
 * `onStart(app)` is called before it listens, and again after each restore.
 * `onFailure(error)` is called if it later cannot go on.
 */
export async function startServer(
  settings,
  { clock = new Clock(), onStart, onFailure = exitWith } = {},
) {
  const config = new Config(settings);
  const log = createLog(config);
  const unlock = await lockDatabase(config.databaseUrl, onFailure);
  const database = new Database(config.databaseUrl, log);
  const leaveDatabase = () => database.close().finally(unlock);
  const restarter = new Restarter(
    () => startParts({ config, clock, database, log, restarter }, onStart),
    onFailure,
  );
  await restarter.start().catch(async error => {
    await unlock();
    throw error;
  });

  const secretQuery = new URLSearchParams({ secret: restarter.running.secret });
  return {
    get app() {
      return restarter.running.app;
    },
    url: httpUrl(reachableHosts(config.host)[0], config.port),
    consoleUrl: `${httpUrl(CONSOLE_HOST, config.consolePort)}/?${secretQuery}`,
    stop: () => restarter.stop().finally(leaveDatabase),
  };
}
