import { Dependencies, Module } from '@nestjs/common';
import { ArtworkModule } from '../artwork/artwork.module';
import { EditsModule } from '../edits/edits.module';
import { EnrichModule } from '../enrich/enrich.module';
import { ProfilesModule } from '../profiles/profiles.module';
import { ScannerModule } from '../scanner/scanner.module';
import { SearchModule } from '../search/search.module';
import { SourcesModule } from '../sources/sources.module';
import { CatalogueService } from './catalogue/catalogue.service';
import { CatalogueDetailsService } from './catalogue/catalogueDetails.service';
import { CatalogueImporterService } from './catalogue/catalogueImporter.service';
import { MatchesController } from './catalogue/matches.controller';
import { MatchesRepository } from './catalogue/matches.repository';
import { MatchesService } from './catalogue/matches.service';
import { MatchPicksService } from './catalogue/matchPicks.service';
import { CatalogueRepository } from './catalogue/store/catalogue.repository';
import { WorksService } from './catalogue/works.service';
import { ImportedDetailsRepository } from './details/importedDetails.repository';
import { ImportedDetailsService } from './details/importedDetails.service';
import { ImportedPicturesService } from './details/importedPictures.service';
import { ImportAccountsService } from './importAccounts.service';
import { ImportPlacesService } from './importPlaces.service';
import { ImportRunnerService } from './importRunner.service';
import { ImportsController } from './imports.controller';
import { ImportsRepository } from './imports.repository';
import { ImportsService } from './imports.service';
import { ImportWorkerService } from './importWorker.service';
import { LibraryChangesService } from './libraryChanges.service';
import { OurItemsRepository } from './matching/ourItems.repository';
import { ImportedPlaylistsRepository } from './playlists/importedPlaylists.repository';
import { ServerImporterService } from './serverImporter.service';
import { ImportedViewingsRepository } from './viewings/importedViewings.repository';
import { ImportedViewingsService } from './viewings/importedViewings.service';

@Module({
  imports: [
    ArtworkModule,
    EditsModule,
    EnrichModule,
    ProfilesModule,
    ScannerModule,
    SearchModule,
    SourcesModule,
  ],
  controllers: [ImportsController, MatchesController],
  providers: [
    CatalogueDetailsService,
    CatalogueImporterService,
    CatalogueRepository,
    CatalogueService,
    ImportAccountsService,
    ImportedDetailsRepository,
    ImportedDetailsService,
    ImportedPicturesService,
    ImportedPlaylistsRepository,
    ImportedViewingsRepository,
    ImportedViewingsService,
    ImportPlacesService,
    ImportRunnerService,
    ImportsRepository,
    ImportsService,
    ImportWorkerService,
    LibraryChangesService,
    MatchesRepository,
    MatchesService,
    MatchPicksService,
    OurItemsRepository,
    ServerImporterService,
    WorksService,
  ],
})
@Dependencies(ImportWorkerService, ImportRunnerService)
export class ImportsModule {
  constructor(worker, runner) {
    this.worker = worker;
    this.runner = runner;
  }

  async onApplicationBootstrap() {
    await this.worker.clearUp();
    await this.runner.startUp();
  }
}
