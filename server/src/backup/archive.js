import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { constants, createGzip } from 'node:zlib';
import * as tar from 'tar';
import { z } from 'zod';
import { remove, rename } from '../core/files';
import { IMPORTED_PICTURES_FOLDER } from '../imports/details/importedPictures.service';
import { PICTURE_NAME } from './dataFiles';
import { tarOf } from './tarOf';

const MANIFEST = 'manifest.json';
const MANY_PICTURES = 1000;
const CHUNK_BYTES = 256 * 1024;

export const DRAFT_ENDING = '.draft';

// No part starts with a dot, so none leads out of the folder.
const innerPath = z.string().regex(/^[\w-][\w.-]*(\/[\w-][\w.-]*)*$/);

const manifestSchema = z.object({
  serverName: z.string(),
  madeAt: z.coerce.date(),
  migrations: z.array(z.string()).min(1),
  tables: z.array(
    z.object({
      name: z.string(),
      columns: z.array(z.string()),
      file: innerPath,
    }),
  ),
  dataFiles: z.array(innerPath),
  // These are the imported pictures that its library shows.
  usedPictures: z.array(z.string()).default([]),
  // These are the ones that it holds. Hashes would make the manifest several times
  // as large, so gzip's own check serves.
  pictures: z.array(z.string().regex(PICTURE_NAME)).default([]),
  sha256: z.record(innerPath, z.string()),
});

const filesOf = ({ tables, dataFiles }) => [
  ...tables.map(table => table.file),
  ...dataFiles,
];

const innerPathOf = picture => `${IMPORTED_PICTURES_FOLDER}/${picture}`;

// Pictures don't shrink, and trying would be most of the work.
const gzipLevelFor = ({ pictures }) =>
  pictures.length > MANY_PICTURES
    ? constants.Z_NO_COMPRESSION
    : constants.Z_DEFAULT_COMPRESSION;

async function sha256Of(file) {
  const hash = createHash('sha256');
  await pipeline(createReadStream(file), hash);
  return hash.digest('hex');
}

/**
 * Packs the files in `folder` that `contents` names, and resolves to the pictures
 * that could be read for it. `target` appears whole or not at all.
 */
export async function pack(
  folder,
  contents,
  target,
  { picturesFrom = folder, signal },
) {
  const files = filesOf(contents);
  const sha256 = {};
  for (const file of files) {
    sha256[file] = await sha256Of(path.join(folder, file));
  }
  const manifest = manifestSchema.parse({ ...contents, sha256 });
  await fs.writeFile(
    path.join(folder, MANIFEST),
    JSON.stringify(manifest, null, 2),
  );

  const packed = [];
  async function* readEntries() {
    for (const name of [MANIFEST, ...files]) {
      const file = path.join(folder, name);
      const { size } = await fs.stat(file);
      yield { name, size, read: () => createReadStream(file) };
    }
    for (const picture of manifest.pictures) {
      const name = innerPathOf(picture);
      const file = path.join(picturesFrom, name);
      const bytes = await fs.readFile(file).catch(() => null);
      if (bytes) {
        yield { name, size: bytes.length, read: () => [bytes] };
        packed.push(picture);
      }
    }
  }

  const draft = target + DRAFT_ENDING;
  try {
    await pipeline(
      tarOf(readEntries(), manifest.madeAt),
      // Unlike tar's own, Node's gzip works off the thread that serves requests.
      createGzip({ chunkSize: CHUNK_BYTES, level: gzipLevelFor(manifest) }),
      createWriteStream(draft, { mode: 0o600, flush: true }),
      { signal },
    );
    await rename(draft, target);
    return packed;
  } finally {
    await remove(draft);
  }
}

/** Reads no further than the manifest, which is an archive's first file. */
export async function readManifest(archive) {
  const bytes = createReadStream(archive, { highWaterMark: 4096 });
  const text = await new Promise((resolve, reject) => {
    const parser = new tar.Parser({
      strict: true,
      onReadEntry: entry => entry.concat().then(resolve, reject),
    });
    parser.on('error', reject);
    parser.on('end', () => setImmediate(reject, new Error('No manifest')));
    bytes.on('error', reject).pipe(parser);
  }).finally(() => bytes.destroy());
  return manifestSchema.parse(JSON.parse(text));
}

/**
 * Unpacks into `folder`, with only these of the imported `pictures`, and gives the
 * manifest. Rejects unless every file is as it was packed.
 */
export async function unpack(archive, folder, { pictures = [], signal } = {}) {
  const wanted = new Set(pictures.map(innerPathOf));
  const isWanted = name =>
    path.dirname(name) !== IMPORTED_PICTURES_FOLDER || wanted.has(name);
  await pipeline(
    createReadStream(archive, { highWaterMark: CHUNK_BYTES }),
    tar.extract({
      cwd: folder,
      strict: true,
      preserveOwner: false,
      filter: (name, entry) => entry.type === 'File' && isWanted(name),
    }),
    { signal },
  );
  const manifest = manifestSchema.parse(
    JSON.parse(await fs.readFile(path.join(folder, MANIFEST))),
  );
  for (const file of filesOf(manifest)) {
    if ((await sha256Of(path.join(folder, file))) !== manifest.sha256[file]) {
      throw new Error(`${file} has changed`);
    }
  }
  return manifest;
}
