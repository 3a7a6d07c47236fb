import fs from 'node:fs/promises';
import path from 'node:path';
import dayjs from 'dayjs';
import difference from 'lodash/difference';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { ifAbsent, remove } from '../core/files';
import { DRAFT_ENDING, readManifest } from './archive';

const KEPT = { newest: 3, days: 7, months: 6 };
const NAME_START = 'porchlight-';
const NAME_ENDING = /(\d{4}-\d\d-\d\dT\d\d)-(\d\d)-(\d\d)Z\.tar\.gz$/;

/** Only days and months that have a backup count, so a long time switched off costs none. */
function surplusOf(newestFirst) {
  const lastOfEach = period =>
    uniqBy(newestFirst, ({ madeAt }) =>
      dayjs(madeAt).startOf(period).valueOf(),
    );
  return difference(
    newestFirst,
    newestFirst.slice(0, KEPT.newest),
    lastOfEach('day').slice(0, KEPT.days),
    lastOfEach('month').slice(0, KEPT.months),
  );
}

async function namesIn(folder, prefix) {
  const names = await fs.readdir(folder).catch(ifAbsent([]));
  return names.filter(name => name.startsWith(prefix));
}

async function describe(folder, name) {
  const [, dayAndHour, minute, second] = name.match(NAME_ENDING);
  const file = path.join(folder, name);
  return {
    name,
    file,
    madeAt: new Date(`${dayAndHour}:${minute}:${second}Z`),
    sizeBytes: (await fs.stat(file)).size,
  };
}

const byNewest = backups => sortBy(backups, ({ madeAt }) => -madeAt);

/** `[{ name, file, madeAt, sizeBytes }]`, newest first, by default of every server. */
async function listBackups(folder, prefix = NAME_START) {
  const backups = await Promise.all(
    (await namesIn(folder, prefix))
      .filter(name => NAME_ENDING.test(name))
      .map(name => describe(folder, name).catch(ifAbsent(null))),
  );
  return byNewest(backups.filter(Boolean));
}

/** Every server's backups in those of `folders` that can be read, newest first. */
export async function findBackups(folders) {
  const lists = await Promise.all(
    folders.map(folder => listBackups(folder).catch(() => [])),
  );
  return byNewest(uniqBy(lists.flat(), 'name'));
}

/** Adds the `serverName` that is inside a backup, or null if it cannot be read. */
export async function withServerName(backup) {
  const manifest = await readManifest(backup.file).catch(() => null);
  return { ...backup, serverName: manifest?.serverName ?? null };
}

/** The folders above it are not made: they may be a disk that is unplugged. */
export const makeFolder = folder =>
  fs.access(folder).catch(() => fs.mkdir(folder, { mode: 0o700 }));

/**
 * One server's backups in a folder. Their names hold the server's id, so a new
 * server that is given the same folder never removes those of the old one.
 */
export class BackupFolder {
  constructor(folder, serverId) {
    this.path = folder;
    this.prefix = `${NAME_START}${serverId.slice(0, 8)}-`;
  }

  pathOf(name) {
    return path.join(this.path, name);
  }

  /** Windows allows no colon in a name. */
  nameFor(madeAt) {
    const time = madeAt.toISOString().slice(0, 19).replaceAll(':', '-');
    return `${this.prefix}${time}Z.tar.gz`;
  }

  list() {
    return listBackups(this.path, this.prefix);
  }

  /** `{ kept, surplus }`: the backups that are worth keeping by their dates, and the rest. */
  async sortOut(now) {
    const all = await this.list();
    // Those from a clock that was once set ahead must not push out today's.
    const surplus = surplusOf(all.filter(({ madeAt }) => madeAt <= now));
    return { kept: difference(all, surplus), surplus };
  }

  /** Removes any backup that a crash left half written. */
  async removeDrafts() {
    const names = await namesIn(this.path, this.prefix);
    for (const name of names.filter(each => each.endsWith(DRAFT_ENDING))) {
      await remove(this.pathOf(name));
    }
  }
}
