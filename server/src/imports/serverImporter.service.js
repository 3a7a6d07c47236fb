import { Dependencies, Injectable } from '@nestjs/common';
import { Clock } from '../core/clock';
import { ImportedDetailsService } from './details/importedDetails.service';
import { ImportsRepository } from './imports.repository';
import { ImportWorkerService } from './importWorker.service';
import { LibraryChangesService } from './libraryChanges.service';
import { OurItemsRepository } from './matching/ourItems.repository';
import { ImportedPlaylistsRepository } from './playlists/importedPlaylists.repository';
import { sideBySide } from './sideBySide';
import { ImportedViewingsService } from './viewings/importedViewings.service';

/**
 * Imports from Plex, Jellyfin, Emby and Kodi. A run reads the other server afresh and
 * writes only what differs, so one that was cut short can simply start again.
 */
@Injectable()
@Dependencies(
  ImportWorkerService,
  ImportsRepository,
  OurItemsRepository,
  ImportedDetailsService,
  ImportedViewingsService,
  ImportedPlaylistsRepository,
  LibraryChangesService,
  Clock,
)
export class ServerImporterService {
  constructor(
    worker,
    imports,
    ourItems,
    details,
    viewings,
    playlists,
    changes,
    clock,
  ) {
    this.worker = worker;
    this.imports = imports;
    this.ourItems = ourItems;
    this.details = details;
    this.viewings = viewings;
    this.playlists = playlists;
    this.changes = changes;
    this.clock = clock;
  }

  read(run) {
    return this.worker.holdingLibrary(run, library =>
      this.#match(run, library),
    );
  }

  bring(run) {
    return this.worker.holdingLibrary(run, async library => {
      await this.#match(run, library);
      const accounts = await this.imports.accountsToBring(run.id);
      const plan = await library.plan({
        accountIds: accounts.map(account => account.accountId),
        nowMs: this.clock.now().getTime(),
      });
      await sideBySide(run, [
        part => this.#bringDetails(part, plan),
        part => this.#bringAccounts(part, accounts, plan),
      ]);
      await this.details.bringPictures(run, plan);
    });
  }

  takeBack(run) {
    return sideBySide(run, [
      part => this.details.takeBack(part),
      part => this.#takeBackAccounts(part, () => true),
    ]);
  }

  async #match(run, library) {
    await this.changes.untilScanned(run);
    for await (const items of this.ourItems.pages()) {
      await library.addOurItems(items);
    }
    await this.imports.savePreview(run.id, await library.match());
  }

  async #bringDetails(run, { details }) {
    await this.details.bring(run, details);
    await this.changes.announce();
  }

  async #bringAccounts(run, accounts, { viewings, playlists }) {
    const hasOtherProfile = ({ accountId, profileId }) =>
      accounts.some(
        now => now.accountId === accountId && now.profileId !== profileId,
      );
    await this.#takeBackAccounts(run, hasOtherProfile);

    await this.viewings.bring(run, accounts, viewings);
    for (const playlist of await playlists.slice()) {
      const account = accounts.find(
        each => each.accountId === playlist.accountId,
      );
      await this.playlists.save(account, playlist, this.clock.now());
    }
  }

  async #takeBackAccounts(run, isUnwanted) {
    await this.viewings.takeBack(run, isUnwanted);
    const brought = await this.playlists.broughtBy(run.id);
    for (const account of brought.filter(isUnwanted)) {
      await this.playlists.remove(account);
    }
  }
}
