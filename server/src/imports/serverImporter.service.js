import { Dependencies, Injectable } from '@nestjs/common';
import groupBy from 'lodash/groupBy';
import { Clock } from '../core/clock';
import { ImportedDetailsService } from './details/importedDetails.service';
import { planDetails } from './details/planDetails';
import { ImportsRepository } from './imports.repository';
import { ImportWorkerService } from './importWorker.service';
import { LibraryChangesService } from './libraryChanges.service';
import { matchItems } from './matching/matchItems';
import { OurItemsRepository } from './matching/ourItems.repository';
import { previewOf } from './matching/preview';
import { ImportedPlaylistsRepository } from './playlists/importedPlaylists.repository';
import { planPlaylists } from './playlists/planPlaylists';
import { ImportedViewingsService } from './viewings/importedViewings.service';

function withParents(items, idField, parentField) {
  const byId = new Map(items.map(item => [item[idField], item]));
  return items.map(item =>
    Object.assign(item, { parent: byId.get(item[parentField]) }),
  );
}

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

  async read(run) {
    const library = await this.worker.readLibrary(run, run.signal);
    await this.changes.untilScanned(run);
    const matched = matchItems(
      withParents(library.items, 'key', 'parentKey'),
      withParents(await this.ourItems.list(), 'id', 'parentId'),
    );
    await this.imports.savePreview(run.id, previewOf(library, matched));
    return { library, matches: matched.matches };
  }

  async bring(run) {
    const { library, matches } = await this.read(run);
    const rows = planDetails(matches);
    await this.details.bring(run, rows);
    await this.changes.announce();
    await this.#bringAccounts(run, library, matches);
    await this.details.bringPictures(run, rows);
  }

  async takeBack(run) {
    await this.#takeBackAccounts(run, () => true);
    await this.details.takeBack(run);
  }

  async #bringAccounts(run, { viewings, playlists }, matches) {
    const accounts = await this.imports.accountsToBring(run.id);
    const hasOtherProfile = ({ accountId, profileId }) =>
      accounts.some(
        now => now.accountId === accountId && now.profileId !== profileId,
      );
    await this.#takeBackAccounts(run, hasOtherProfile);

    const matchesOfKey = groupBy(matches, 'theirs.key');
    const oursOfKey = key => matchesOfKey[key]?.map(match => match.ours) ?? [];
    await this.viewings.bring(run, accounts, { viewings, oursOfKey });
    for (const account of accounts) {
      const own = playlists.filter(
        each => each.accountId === account.accountId,
      );
      for (const playlist of planPlaylists(own, oursOfKey)) {
        await this.playlists.save(account, playlist, this.clock.now());
      }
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
