import { Dependencies, Injectable } from '@nestjs/common';
import pLimit from 'p-limit';
import { ImportsRepository } from '../imports.repository';
import { inBatches } from '../inBatches';
import { LibraryChangesService } from '../libraryChanges.service';
import { CatalogueService } from './catalogue.service';
import { CatalogueDetailsService } from './catalogueDetails.service';
import { MatchesRepository } from './matches.repository';
import { cluesOf } from './matching/clues';
import { matchTitles } from './matching/matchTitles';
import { previewOf } from './matching/preview';
import { settleMatch } from './matching/settleMatch';

const TITLES_A_BATCH = 40;

const UNWATCHED_RUN = { signal: new AbortController().signal, report() {} };

const idsOf = titles => titles.map(title => title.id);

/** Matches our films and series to the catalogue, and keeps their details in step. */
@Injectable()
@Dependencies(
  MatchesRepository,
  CatalogueService,
  CatalogueDetailsService,
  ImportsRepository,
  LibraryChangesService,
)
export class MatchesService {
  // A run, a scan and the owner may all reach one title, so each batch works alone.
  #inTurn = pLimit(1);

  constructor(repository, catalogue, details, imports, changes) {
    this.repository = repository;
    this.catalogue = catalogue;
    this.details = details;
    this.imports = imports;
    this.changes = changes;
  }

  /** A restored backup has the import and its matches, but not the catalogue. */
  async hasCatalogue() {
    const importId = await this.repository.importInUse();
    return Boolean(importId) && this.catalogue.isLoaded();
  }

  /** Stores the counts that a run would give, and changes nothing in the library. */
  async preview(run) {
    const titles = await this.repository.list();
    const titleOfId = new Map(titles.map(title => [title.id, title]));
    const batches = { run, step: 'matching', size: TITLES_A_BATCH };
    await inBatches(idsOf(titles), batches, async itemIds => {
      for (const { id, workId, candidateIds } of await this.#match(itemIds)) {
        Object.assign(titleOfId.get(id), { workId, candidateIds });
      }
    });
    await this.#inTurn(() =>
      this.imports.savePreview(run.id, previewOf(titles)),
    );
  }

  async matchAll(run) {
    await this.#update(run, idsOf(await this.repository.list()));
  }

  /** Matches whichever titles are new or have changed, of `itemIds` or else of all. */
  async matchOutdated({ itemIds, ...run }) {
    if (await this.hasCatalogue()) {
      const outdatedIds = await this.repository.outdatedIds(itemIds);
      if (outdatedIds.length > 0) {
        await this.#update({ ...UNWATCHED_RUN, ...run }, outdatedIds);
      }
    }
  }

  /** `pick` is `{ workId, isPicked }`. */
  async pick(itemId, pick) {
    await this.#whileInUse(async importId => {
      await this.repository.savePick(importId, itemId, pick);
      await this.#bring(importId, [itemId]);
    });
    await this.#announce();
  }

  /** Resolves once no batch can write any more. */
  dropCatalogue() {
    return this.#inTurn(() => this.catalogue.clear());
  }

  async #update(run, itemIds) {
    const batches = { run, step: 'matching', size: TITLES_A_BATCH };
    await inBatches(itemIds, batches, batch =>
      this.#whileInUse(importId => this.#bring(importId, batch)),
    ).finally(() => this.#announce());
  }

  /** The match is stored last, so that a title is done again after a kill in between. */
  async #bring(importId, itemIds) {
    const matches = await this.#match(itemIds);
    await this.details.bring(importId, matches);
    await this.repository.save(importId, matches);
  }

  async #match(itemIds) {
    const titles = await this.repository.titlesToMatch(itemIds);
    const clues = titles.map(cluesOf);
    const found = await matchTitles(clues, this.catalogue);
    return titles.map((title, n) => ({
      ...title,
      ...settleMatch(title, clues[n], found[n]),
    }));
  }

  async #announce() {
    await this.changes.announce();
    await this.#whileInUse(async importId =>
      this.imports.savePreview(
        importId,
        previewOf(await this.repository.list()),
      ),
    );
  }

  #whileInUse(work) {
    return this.#inTurn(async () => {
      const importId = await this.repository.importInUse();
      if (importId) {
        await work(importId);
      }
    });
  }
}
