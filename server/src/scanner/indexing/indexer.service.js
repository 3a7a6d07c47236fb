import { Dependencies, Injectable } from '@nestjs/common';
import uniqBy from 'lodash/uniqBy';
import { EnrichmentService } from '../../enrich/enrichment.service';
import { keyOf } from './chooseItems';
import { findEarlierFiles } from './findEarlierFiles';
import { IndexRepository } from './index.repository';
import { keepUnreadDetails } from './keepUnreadDetails';
import { planItems } from './planItems';
import { planVersions } from './planVersions';

const pathsOf = readings => readings.map(({ file }) => file.path);

const ifAny = (rows, write) => rows.length > 0 && write(rows);

function keysIn(readings) {
  const keys = readings
    .flatMap(({ item, parent, artists = [] }) => [item, parent, ...artists])
    .filter(Boolean)
    .map(({ kind, matchKey }) => ({ kind, matchKey }));
  return uniqBy(keys, keyOf);
}

/** A file that is saved without a fingerprint is read again by the next scan. */
const problemRow = ({ file, problem, retry }) => ({
  ...file,
  problem,
  revision: file.fingerprint,
  fingerprint: retry === 'whenChanged' ? file.fingerprint : null,
});

/** The versions whose files are about to be saved with a new revision. */
function rewrittenVersionIds(knownFiles, rows) {
  const rowAt = new Map(rows.map(row => [row.path, row]));
  return knownFiles.flatMap(({ path, revision, versionId }) => {
    const row = rowAt.get(path);
    return row && row.revision !== revision ? row.versionId ?? versionId : [];
  });
}

/** Turns a batch of readings into rows. */
@Injectable()
@Dependencies(IndexRepository, EnrichmentService)
export class IndexerService {
  constructor(repository, enrichment) {
    this.repository = repository;
    this.enrichment = enrichment;
  }

  async index(sourceId, readings, foundAt) {
    const readable = readings.filter(reading => !reading.problem);
    const problems = readings.filter(reading => reading.problem);
    await this.repository.writeBatch(sourceId, async (known, writer) => {
      const plan = await this.#plan(known, sourceId, readable);
      await this.#writeItems(writer, plan, foundAt);
      await this.#writeFiles(writer, plan);
      const paths = pathsOf(readable);
      await writer.rateCopies(paths, foundAt);
      await writer.keepHidden({ paths, titles: plan.titles }, foundAt);
      await ifAny(problems.map(problemRow), async rows => {
        const knownFiles = await known.files(sourceId, pathsOf(problems), []);
        await writer.forgetMarkers(rewrittenVersionIds(knownFiles, rows));
        await writer.saveProblems(rows);
      });
      await writer.markAsRead(pathsOf(readings));
    });
  }

  async #plan(known, sourceId, readable) {
    const paths = pathsOf(readable);
    const hashes = [...new Set(readable.map(each => each.partialHash))];
    const knownFiles = await known.files(sourceId, paths, hashes);
    const earlierOf = findEarlierFiles(readable, knownFiles);
    const readings = readable.map(reading => ({
      ...reading,
      earlier: earlierOf.get(reading),
    }));

    const knownItems = await known.items(
      sourceId,
      keysIn(readings),
      [...earlierOf.values()].map(file => file.itemId),
    );
    const items = planItems(
      keepUnreadDetails(readings, knownItems),
      knownItems,
    );

    const knownIds = items.placed
      .filter(({ item }) => !item.isNew)
      .map(({ item }) => item.id);
    const otherFiles =
      knownIds.length > 0 ? await known.otherFiles(knownIds, paths) : [];
    const versions = planVersions(items.placed, otherFiles);
    return { ...items, versions, knownFiles };
  }

  async #writeItems(writer, plan, foundAt) {
    const { groups, playables, successorOf, placed } = plan;
    await ifAny(groups, rows => writer.saveItems(rows, foundAt));
    await writer.saveItems(playables, foundAt);
    if (successorOf.size > 0) {
      await writer.noteSuccessors(successorOf);
    }
    const marks = placed
      .filter(({ reading }) => reading.watchedAt)
      .map(({ reading: { watchedAt }, row }) => ({
        itemId: row.id,
        watchedAt,
      }));
    await ifAny(marks, rows => writer.importMarks(rows));
  }

  async #writeFiles(writer, { placed, versions, knownFiles }) {
    const rows = placed.map(({ reading }, n) =>
      this.#fileRow(reading, versions[n]),
    );
    // New intro markers may be hours away, and the old ones would skip the wrong part.
    const outdatedIds = versions
      .filter((version, n) => version.hasNewContent && !placed[n].item.isNew)
      .map(version => version.id)
      .concat(rewrittenVersionIds(knownFiles, rows));
    const movedFrom = placed
      .filter(({ reading: { earlier, file }, row }) => {
        const hasMoved = earlier?.missing && earlier.path !== file.path;
        return hasMoved && earlier.itemId === row.id;
      })
      .map(({ reading }) => reading.earlier.id);

    await writer.saveVersions([...new Set(versions)]);
    await ifAny(outdatedIds, ids => writer.forgetMarkers(ids));
    await ifAny(movedFrom, ids => writer.removeFiles(ids));
    await writer.saveFiles(rows);
  }

  #fileRow({ file, item, version, warnings, ...reading }, { id: versionId }) {
    return {
      path: file.path,
      size: file.size,
      modifiedMs: file.modifiedMs,
      fingerprint: file.fingerprint,
      partialHash: reading.partialHash,
      revision: reading.revision,
      companions: reading.companions,
      awaitedPaths: reading.awaitedPaths,
      headerFormat: reading.headerFormat,
      versionId,
      partNo: version.partNo,
      durationSec: version.durationSec,
      pending: this.enrichment.stepsFor(item.kind),
      warnings: warnings.length > 0 ? warnings : null,
    };
  }
}
