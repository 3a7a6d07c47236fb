import fs from 'node:fs/promises';
import path from 'node:path';
import intersection from 'lodash/intersection';
import { isDiskFull } from '../core/failures';
import { pack } from './archive';
import { copyDataFiles, inWorkFolder, listDataFiles } from './dataFiles';
import { hasRoomFor, listImportedPictures } from './importedPictures';

/** Every other table is saved, unless it is unlogged and so would not outlive a crash either. */
export const TABLES_LEFT_OUT = [
  // They are short-lived, or stand for files that a backup does not hold.
  'pairing_codes',
  'prepared_downloads',
  'download_claims',
  // These would dwarf all the rest. The intros found with them are in `versions`.
  'soundprints',
  'shared_themes',
  // So would IMDb's files, which can be loaded again. Each item keeps what they gave it.
  'catalogue_files',
  'catalogue_blocks',
  'catalogue_keys',
];

async function saveTables(repository, folder, signal) {
  const tables = (await repository.list())
    .filter(
      ({ name, isUnlogged }) => !isUnlogged && !TABLES_LEFT_OUT.includes(name),
    )
    .map((table, index) => ({ ...table, file: `tables/${index}.tsv` }));
  await fs.mkdir(path.join(folder, 'tables'));
  for (const table of tables) {
    signal?.throwIfAborted();
    await repository.save(table, path.join(folder, table.file));
  }
  return tables;
}

/** The rest matters more than the pictures, so it is saved even where they don't fit. */
async function packWhatFits(config, folder, contents, { target, signal }) {
  const picturesFrom = config.dataPath();
  const packWith = pictures =>
    pack(folder, { ...contents, pictures }, target, { picturesFrom, signal });
  const all = intersection(
    contents.usedPictures,
    await listImportedPictures(picturesFrom),
  );
  if (await hasRoomFor(all, { from: picturesFrom, to: path.dirname(target) })) {
    try {
      return { pictures: await packWith(all), isWhole: true };
    } catch (error) {
      // A FAT32 drive holds no file over 4 GB.
      if (error.code !== 'EFBIG' && !isDiskFull(error)) {
        throw error;
      }
    }
  }
  return { pictures: await packWith([]), isWhole: false };
}

/**
 * Writes the household's tables and files, as they are at one moment, to `target`.
 * Resolves to `{ pictures, isWhole }`, with the imported pictures that it holds.
 */
export function writeBackup(
  { repository, config },
  { target, madeAt, signal },
) {
  return inWorkFolder(config.dataPath('backing-up'), async folder => {
    const contents = await repository.atOneMoment(async moment => {
      const { name: serverName } = await moment.household();
      // The first query fixed the moment. Pictures are copied at once, before one can be replaced.
      const dataFiles = await listDataFiles(config.dataPath());
      await copyDataFiles(dataFiles, { from: config.dataPath(), to: folder });
      return {
        serverName,
        madeAt,
        dataFiles,
        usedPictures: await moment.picturesInUse(),
        migrations: await moment.migrationNames(),
        tables: await saveTables(moment, folder, signal),
      };
    });
    return packWhatFits(config, folder, contents, { target, signal });
  });
}
