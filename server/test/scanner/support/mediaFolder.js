import { randomBytes } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { after, afterEach, before } from 'node:test';
import { addSource, findItem, listItems, rescan } from '../../support/library';
import { makeClip, makeTrack, writeFile } from '../../support/media';
import { scratchFolder } from '../../support/scratch';
import { clearLibrary } from '../../support/seedItems';
import { startTestServer } from '../../support/testServer';

const clips = new Map();
let filesMade = 0;

/** A video's bytes with padding that no other has, so that it is not taken for a copy. */
export const madeUnique = bytes =>
  Buffer.concat([bytes, Buffer.from('\0\0\0\x10free'), randomBytes(8)]);

/** The bytes of a small video that differs from every other. */
export async function clipBytes({ extension = '.mp4', durationSec = 2 } = {}) {
  const name = `${durationSec}${extension}`;
  if (!clips.has(name)) {
    const file = path.join(scratchFolder(), name);
    clips.set(name, makeClip(file, { durationSec }).then(fs.readFile));
  }
  return madeUnique(await clips.get(name));
}

/** A media folder that a test fills and rearranges. */
export class MediaFolder {
  root = path.join(scratchFolder(), 'Shelf');

  pathOf(file) {
    return path.join(this.root, file);
  }

  /** Files are dated in the past, so that no scan waits for them to settle. */
  async write(file, content, date) {
    await writeFile(this.pathOf(file), content);
    await this.#backdate(file, date);
  }

  async addClips(...files) {
    for (const file of files) {
      await this.addClip(file);
    }
  }

  async addClip(file, { date, ...options } = {}) {
    const extension = path.extname(file);
    await this.write(file, await clipBytes({ extension, ...options }), date);
  }

  async addTrack(file, tags) {
    await makeTrack(this.pathOf(file), tags);
    await this.#backdate(file);
  }

  async move(from, to) {
    await fs.mkdir(path.dirname(this.pathOf(to)), { recursive: true });
    await fs.rename(this.pathOf(from), this.pathOf(to));
  }

  copy(from, to) {
    const options = { recursive: true, preserveTimestamps: true };
    return fs.cp(this.pathOf(from), this.pathOf(to), options);
  }

  remove(file) {
    return fs.rm(this.pathOf(file), { recursive: true });
  }

  #backdate(file, date = new Date(2020, 0, 1, 0, filesMade++)) {
    return fs.utimes(this.pathOf(file), date, date);
  }
}

/** One server for a test file, seen as its owner, with no source between tests. */
export function shareHousehold(settings) {
  const ask = async address => (await home.owner.get(address).expect(200)).body;
  const home = {
    ask,
    add: (type, media) => addSource(home.owner, type, media.root),
    rescan: () => rescan(home.owner),
    list: kind => listItems(home.owner, kind),
    titles: async kind => (await home.list(kind)).map(item => item.title),
    open: ({ id }) => ask(`/items/${id}`),
    find: (kind, title) => findItem(home.owner, kind, title).then(home.open),
    source: ({ id }) => ask(`/sources/${id}`),
    problems: async ({ id }) => (await ask(`/sources/${id}/problems`)).items,
  };
  before(async () => {
    home.server = await startTestServer(settings);
    home.owner = home.server.owner;
  });
  afterEach(async () => {
    for (const { id } of await ask('/sources')) {
      await home.owner.delete(`/sources/${id}`).expect(204);
    }
    await clearLibrary(home.server.db);
  });
  after(() => home.server.stop());
  return home;
}

/** A media folder that holds these videos. */
export async function mediaWith(...files) {
  const media = new MediaFolder();
  await fs.mkdir(media.root);
  await media.addClips(...files);
  return media;
}
