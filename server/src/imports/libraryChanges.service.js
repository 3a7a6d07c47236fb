import { setTimeout as sleep } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import { LimitsStampInterceptor } from '../access/limitsStamp.interceptor';
import { OpenAnswersService } from '../access/openAnswers.service';
import { EnrichmentService } from '../enrich/enrichment.service';
import { ScannerService } from '../scanner/scanner.service';
import { SearchIndexerService } from '../search/searchIndexer.service';

const ASK_EVERY_MS = 250;

/** What an import has to wait for, and whom it has to tell, as it changes the library. */
@Injectable()
@Dependencies(
  ScannerService,
  LimitsStampInterceptor,
  OpenAnswersService,
  EnrichmentService,
  SearchIndexerService,
)
export class LibraryChangesService {
  constructor(scanner, limitsStamp, openAnswers, enrichment, searchIndexer) {
    this.scanner = scanner;
    this.limitsStamp = limitsStamp;
    this.openAnswers = openAnswers;
    this.enrichment = enrichment;
    this.searchIndexer = searchIndexer;
  }

  /** A file that a scan has yet to list could not be matched. */
  async untilScanned({ signal, report }) {
    while ((await this.scanner.status()).state === 'indexing') {
      report('scanning');
      await sleep(ASK_EVERY_MS, null, { signal });
    }
  }

  /** Age ratings may have changed, so phones check again, and what is now refused stops. */
  async announce() {
    this.limitsStamp.renew();
    await this.openAnswers.cutRefused();
  }

  /** Resolves once every change shows, in Search too. */
  async settle({ signal }) {
    await this.announce();
    await this.searchIndexer.indexEverything(signal);
    await this.enrichment.wake();
  }
}
