import { Dependencies, Injectable } from '@nestjs/common';
import { Log } from '../../core/log';
import { EditsService } from '../../edits/edits.service';
import { SourceScannerService } from '../../scanner/sourceScanner.service';
import { ImportedDetailsService } from '../details/importedDetails.service';
import { LibraryChangesService } from '../libraryChanges.service';
import { CatalogueService } from './catalogue.service';
import { MatchesService } from './matches.service';

const SOURCES_OF_TITLES = ['movies', 'tv'];

/** Imports from IMDb's files, and from then on describes whatever arrives or is renamed. */
@Injectable()
@Dependencies(
  CatalogueService,
  MatchesService,
  ImportedDetailsService,
  LibraryChangesService,
  SourceScannerService,
  EditsService,
  Log,
)
export class CatalogueImporterService {
  constructor(catalogue, matches, details, changes, scanner, edits, log) {
    this.catalogue = catalogue;
    this.matches = matches;
    this.details = details;
    this.changes = changes;
    this.scanner = scanner;
    this.edits = edits;
    this.log = log;
  }

  onModuleInit() {
    this.scanner.afterChanges(async ({ source, signal }) => {
      if (SOURCES_OF_TITLES.includes(source.type)) {
        await this.follow({ signal });
      }
    });
    this.edits.afterEdit(({ id, parentId }) =>
      this.follow({ itemIds: [parentId ?? id] }),
    );
  }

  async read(run) {
    await this.#load(run);
    await this.matches.preview(run);
  }

  async bring(run) {
    await this.#load(run);
    await this.matches.matchAll(run);
  }

  async takeBack(run) {
    await this.matches.dropCatalogue();
    await this.details.takeBack(run);
  }

  /** Catches up with a change to the library. If that fails, the next change tries again. */
  async follow(changed) {
    try {
      await this.matches.matchOutdated(changed);
    } catch (err) {
      if (!changed.signal?.aborted) {
        this.log.error({ err }, 'Could not match titles to the catalogue');
      }
    }
  }

  async #load(run) {
    await this.catalogue.load(run);
    await this.changes.untilScanned(run);
  }
}
