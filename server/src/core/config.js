import fs from 'node:fs/promises';
import path from 'node:path';
import envPaths from 'env-paths';
import { z } from 'zod';
import { DEFAULT_PORT } from '../../../contract/pairing';
import { SetupError } from './setupError';

const port = name => {
  const rule = `${name} must be a port number from 0 to 65535.`;
  return z.coerce.number(rule).int(rule).min(0, rule).max(65535, rule);
};

const wholeNumber = (name, least) => {
  const rule = `${name} must be a whole number, ${least} or more.`;
  return z.coerce.number(rule).int(rule).min(least, rule).optional();
};

const RESCAN_RULE =
  'PORCHLIGHT_RESCAN_MINUTES must be a number of minutes, up to 10080.';

const environment = z.object({
  DATABASE_URL: z.string(
    'DATABASE_URL is not set. Set it to a PostgreSQL database, such as postgres://localhost/porchlight.',
  ),
  PORCHLIGHT_HOST: z.string().default('0.0.0.0'),
  PORCHLIGHT_PORT: port('PORCHLIGHT_PORT').default(DEFAULT_PORT),
  PORCHLIGHT_CONSOLE_PORT: port('PORCHLIGHT_CONSOLE_PORT').default(
    DEFAULT_PORT + 1,
  ),
  PORCHLIGHT_RESCAN_MINUTES: z.coerce
    .number(RESCAN_RULE)
    .positive(RESCAN_RULE)
    .max(10_080, RESCAN_RULE)
    .optional(),
  PORCHLIGHT_DATA_DIR: z
    .string()
    .default(envPaths('porchlight', { suffix: '' }).data),
  PORCHLIGHT_BACKUP_DIR: z.string().optional(),
  PORCHLIGHT_MAX_ENCODERS: wholeNumber('PORCHLIGHT_MAX_ENCODERS', 1),
  PORCHLIGHT_SEGMENT_CACHE_MB: wholeNumber('PORCHLIGHT_SEGMENT_CACHE_MB', 100),
  PORCHLIGHT_HARDWARE_ENCODING: z
    .stringbool('PORCHLIGHT_HARDWARE_ENCODING must be on or off.')
    .default(true),
});

export class Config {
  /** Web origins whose pages may use the API. A phone sends no origin. */
  trustedOrigins = [];
  logLevel = 'info';

  constructor(values) {
    Object.assign(this, values);
  }

  /** A path inside the data folder. */
  dataPath(...parts) {
    return path.resolve(this.dataDir, ...parts);
  }
}

export async function makeDataFolder({ dataDir }) {
  await fs
    .mkdir(dataDir, { recursive: true, mode: 0o700 })
    .catch(({ code }) => {
      throw new SetupError(
        `Can't make the data folder ${dataDir} (${code}). Set PORCHLIGHT_DATA_DIR to a folder that you can write to.`,
      );
    });
}

/** The values for a Config, from environment variables. */
export function readSettings(env) {
  const given = Object.entries(env).filter(([, value]) => value !== '');
  const { data, error } = environment.safeParse(Object.fromEntries(given));
  if (error) {
    throw new SetupError(error.issues[0].message);
  }
  return {
    databaseUrl: data.DATABASE_URL,
    host: data.PORCHLIGHT_HOST,
    port: data.PORCHLIGHT_PORT,
    consolePort: data.PORCHLIGHT_CONSOLE_PORT,
    rescanMinutes: data.PORCHLIGHT_RESCAN_MINUTES,
    dataDir: data.PORCHLIGHT_DATA_DIR,
    backupDir: data.PORCHLIGHT_BACKUP_DIR,
    maxEncoders: data.PORCHLIGHT_MAX_ENCODERS,
    segmentCacheBytes:
      data.PORCHLIGHT_SEGMENT_CACHE_MB &&
      data.PORCHLIGHT_SEGMENT_CACHE_MB * 1024 ** 2,
    hardwareEncoders: data.PORCHLIGHT_HARDWARE_ENCODING ? undefined : [],
  };
}
