import keyBy from 'lodash/keyBy';
import sumBy from 'lodash/sumBy';
import { isDiskFull } from '../../../core/failures';
import { importProblem } from '../../importProblem';
import { idAt } from '../store/cells';
import { TITLES } from '../store/layout';
import { CatalogueWriter } from './catalogueWriter';
import { NextCatalogueRepository } from './nextCatalogue.repository';
import { readLines } from './readLines';
import { selectInto } from './selection';

// The indexes take the rest of the time.
const READING_SHARE = 0.85;

/** The list of titles takes longest for its size, since its names are folded. */
const effortOf = ({ name }, bytes) => bytes * (name === TITLES.name ? 3 : 1);

function takeLines(file, lines, take, firstLineNumber) {
  lines.forEach((line, n) => {
    const id = idAt(line);
    if (id > 0) {
      take(id, line);
    } else if (line.trim() !== '') {
      throw importProblem(
        `"${file.path}" is damaged: line ${
          firstLineNumber + n
        } does not begin with an id. Download it again.`,
      );
    }
  });
}

async function fill(repository, files, onEffort) {
  const writer = new CatalogueWriter(repository);
  const foundOf = keyBy(files, 'name');
  const steps = selectInto(writer).filter(([{ name }]) => foundOf[name]);
  for (const [{ name, columns }, take] of steps) {
    const file = { ...foundOf[name], columns };
    const onBytes = count => onEffort(effortOf(file, count));
    let lineNumber = 2;
    for await (const lines of readLines(file, onBytes)) {
      takeLines(file, lines, take, lineNumber);
      lineNumber += lines.length;
      await writer.saveIfDue();
    }
  }
  await writer.saveAll();
}

/** Replaces the catalogue with what the `files` of a `folder` hold, or leaves it whole. */
export async function loadCatalogue(database, { folder, files }, onProgress) {
  if (!files.some(file => file.name === TITLES.name)) {
    throw importProblem(
      `"${folder}" has no ${TITLES.name}.tsv.gz, which lists the titles. Download it from IMDb into that folder, and try again.`,
    );
  }
  const allEffort = sumBy(files, file => effortOf(file, file.size));
  let spentEffort = 0;
  const load = async db => {
    const repository = new NextCatalogueRepository(db);
    await repository.create();
    await fill(repository, files, effort => {
      spentEffort += effort;
      onProgress(READING_SHARE * Math.min(1, spentEffort / allEffort));
    });
    await repository.indexBlocks();
    onProgress(0.9);
    await repository.indexKeys();
    onProgress(1);
    await repository.putInUse(files);
  };
  await database.transaction(load).catch(error => {
    throw isDiskFull(error)
      ? importProblem(
          `PostgreSQL's disk has no room for IMDb's files in "${folder}". Free 4 GB there, and try again.`,
        )
      : error;
  });
}
