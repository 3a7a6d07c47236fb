import { Dependencies, Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service';
import { TicketsService } from '../access/tickets.service';
import { ItemSummariesService } from '../items/itemSummaries.service';
import { etagOf } from '../http/sendFile';
import { DownloadsRepository } from './downloads.repository';
import { DownloadFilesService } from './downloadFiles.service';
import { unchangedWhileRead } from './unchangedWhileRead';

export const DOWNLOAD_TICKET = 'download';

@Injectable()
@Dependencies(
  DownloadsRepository,
  AccessService,
  TicketsService,
  ItemSummariesService,
  DownloadFilesService,
)
export class DownloadsService {
  constructor(repository, access, tickets, summaries, files) {
    this.repository = repository;
    this.access = access;
    this.tickets = tickets;
    this.summaries = summaries;
    this.files = files;
  }

  /** `[{ itemId, sizes }]` of the items that the viewer may see. */
  async sizes(viewer, { itemIds, device }) {
    const items = await this.summaries.byIds(viewer, itemIds);
    return this.files.sizes(items, device);
  }

  async offer(viewer, itemId, request) {
    const item = await this.access.requireItem(viewer, itemId);
    const { file, ...about } = await this.files.offer(viewer, item, request);
    if (!file) {
      return {
        ...about,
        state: 'preparing',
        url: null,
        bytesTotal: null,
        etag: null,
      };
    }
    const { location, path } = await this.fileToSend({ itemId, file });
    const stats = await location.stat(path);
    const ticket = this.tickets.issue(DOWNLOAD_TICKET, viewer, itemId, {
      details: { file },
    });
    return {
      ...about,
      state: 'ready',
      url: `downloads/${ticket}/media.${file.extension}`,
      bytesTotal: stats.size,
      etag: etagOf(stats),
    };
  }

  async fileToSend({ itemId, file }) {
    const found = await this.files.locate(itemId, file);
    return {
      ...found,
      location: unchangedWhileRead(found.location),
      type: file.extension,
    };
  }

  /**
   * How a phone's downloads stand now. One that has merely left the library is
   * in neither list, since the phone may hold its only copy.
   */
  async review(viewer, itemIds) {
    const [items, forbiddenIds] = await Promise.all([
      this.summaries.byIds(viewer, itemIds),
      this.repository.forbiddenAmong(viewer, itemIds),
    ]);
    return { items, forbiddenIds };
  }

  /** The same `forbiddenIds` for a profile that is not open, since it may next be opened offline. */
  async forbiddenFor(viewer, { profileId, itemIds }) {
    const limited = await this.access.viewerAs(viewer, profileId);
    return {
      forbiddenIds: await this.repository.forbiddenAmong(limited, itemIds),
    };
  }
}
