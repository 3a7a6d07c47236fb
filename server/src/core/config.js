import fs from 'node:fs/promises';
import os from 'node:os';
import path from 'node:path';
import envPaths from 'env-paths';
import defaults from 'lodash/defaults';
import { z } from 'zod';
import { DEFAULT_PORT } from '../../../contract/pairing';
import { SetupError } from './setupError';

/** Every setting, with its default. docs/server.md explains those that an owner can set. */
const DEFAULTS = {
  databaseUrl: null,
  host: '0.0.0.0',
  port: DEFAULT_PORT,
  consolePort: DEFAULT_PORT + 1,
  dataDir: envPaths('porchlight', { suffix: '' }).data,
  backupDir: null, // With none, the owner chooses one in the console.
  rescanMinutes: 5,
  maxEncoders: Math.min(8, Math.max(3, os.availableParallelism())),
  segmentCacheBytes: 2 * 1024 ** 3,
  hardwareEncoders: null, // With no list, those of this system are tried.

  // Only tests and dev/ change the rest.
  logLevel: 'info',
  trustedOrigins: [], // Web pages that may use the API. A phone sends no origin.
  artworkCacheBytes: 8 * 1024 ** 3, // The room for resized pictures.
  backupCheckMs: 60_000, // How often to look whether a backup is due.
  fetchTimeoutMs: 10_000, // How long a subscription's host may stay silent.
  guideWaitMs: 10_000, // How long adding an IPTV playlist waits for its guide.
  relayHeartbeatMs: 15_000, // How often the link to the relay is tested.
  sourceTimeoutMs: 40_000, // A source may be silent this long, as while a NAS wakes.
  libRawProgram: 'dcraw_emu', // It develops CinemaDNG frames.
  ytDlpCommand: ['yt-dlp'], // The program, and any arguments that come first.
  youtubeUrl: 'https://www.youtube.com',
};

export class Config {
  constructor(settings) {
    const unknown = Object.keys(settings).find(name => !(name in DEFAULTS));
    if (unknown) {
      throw new Error(`There is no setting named ${unknown}.`);
    }
    defaults(this, settings, DEFAULTS);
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

// Each of these messages follows the name of the variable.
const text = z.string();
const onOrOff = z.stringbool('must be on or off.');
const port = z.coerce
  .number('must be a port number from 0 to 65535.')
  .int()
  .min(0)
  .max(65535);
const minutes = z.coerce
  .number('must be a number of minutes, up to 10080.')
  .positive()
  .max(10_080);
const atLeast = least =>
  z.coerce.number(`must be a whole number, ${least} or more.`).int().min(least);

/** The settings for a Config, from environment variables. */
export function readSettings(env) {
  function read(name, schema) {
    const value = env[name] === '' ? undefined : env[name];
    const { data, error } = schema.optional().safeParse(value);
    if (error) {
      throw new SetupError(`${name} ${error.issues[0].message}`);
    }
    return data;
  }

  if (!env.DATABASE_URL) {
    throw new SetupError(
      'DATABASE_URL is not set. Set it to a PostgreSQL database, such as postgres://localhost/porchlight.',
    );
  }
  const cacheMb = read('PORCHLIGHT_SEGMENT_CACHE_MB', atLeast(100));
  const usesHardware = read('PORCHLIGHT_HARDWARE_ENCODING', onOrOff) ?? true;
  const given = {
    databaseUrl: env.DATABASE_URL,
    host: read('PORCHLIGHT_HOST', text),
    port: read('PORCHLIGHT_PORT', port),
    consolePort: read('PORCHLIGHT_CONSOLE_PORT', port),
    dataDir: read('PORCHLIGHT_DATA_DIR', text),
    backupDir: read('PORCHLIGHT_BACKUP_DIR', text),
    rescanMinutes: read('PORCHLIGHT_RESCAN_MINUTES', minutes),
    maxEncoders: read('PORCHLIGHT_MAX_ENCODERS', atLeast(1)),
    segmentCacheBytes: cacheMb && cacheMb * 1024 ** 2,
    hardwareEncoders: usesHardware ? null : [],
  };
  return defaults(given, DEFAULTS);
}
