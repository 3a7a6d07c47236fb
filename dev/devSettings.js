import crypto from 'node:crypto';
import path from 'node:path';
import { readSettings } from '../server/src/core/config';
import { requireFreePort } from '../server/src/core/setupError';
import { databaseUrlFor } from './databases';
import { DEV_DIR } from './sampleHousehold';

// Its rows point into this checkout's .dev folder, so no other may share it.
const DEV_DATABASE = `porchlight_dev_${crypto
  .hash('sha1', DEV_DIR)
  .slice(0, 6)}`;

const freePort = (host, port, setting) =>
  requireFreePort({ host, port: Number(port), setting });

/** The server's settings with dev's defaults, and a free port for each other program. */
export async function readDevSettings(env) {
  const settings = readSettings({
    ...env,
    DATABASE_URL: env.DATABASE_URL || databaseUrlFor(DEV_DATABASE),
    PORCHLIGHT_HOST: env.PORCHLIGHT_HOST || '127.0.0.1',
    PORCHLIGHT_DATA_DIR: env.PORCHLIGHT_DATA_DIR || path.join(DEV_DIR, 'data'),
  });
  const portOf = (setting, usual) =>
    freePort(settings.host, env[setting] || usual, setting);
  return {
    host: settings.host,
    serverSettings: {
      ...settings,
      logLevel: 'warn',
      port: await portOf('PORCHLIGHT_PORT', settings.port),
      consolePort: await portOf(
        'PORCHLIGHT_CONSOLE_PORT',
        settings.consolePort,
      ),
    },
    previewPort: await portOf('PORCHLIGHT_PREVIEW_PORT', 7342),
    feedsPort: await portOf('PORCHLIGHT_FEEDS_PORT', 7345),
    relayPort: await portOf('RELAY_PORT', 7350),
    metroPort: await portOf('RCT_METRO_PORT', 8081),
  };
}
