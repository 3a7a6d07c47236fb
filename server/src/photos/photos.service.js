import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { ItemSummariesService } from '../items/itemSummaries.service';
import { pageByOffset, pageByPlace } from '../items/paging';
import { LibraryService } from '../library/library.service';
import { albumTitle } from './albumTitle';
import { PhotosRepository } from './photos.repository';
import { orderOf } from './photos.sql';

function monthsOf(days) {
  const byMonth = groupBy(days, ({ day }) => day.slice(0, 'YYYY-MM'.length));
  return Object.entries(byMonth).map(([month, itsDays]) => ({
    month,
    count: sumBy(itsDays, 'count'),
  }));
}

@Injectable()
@Dependencies(PhotosRepository, ItemSummariesService, LibraryService)
export class PhotosService {
  constructor(repository, summaries, library) {
    this.repository = repository;
    this.summaries = summaries;
    this.library = library;
  }

  async page(viewer, { cursor, from, offset, limit, ...album }) {
    const start = cursor ? {} : { from, offset };
    const list = {
      sort: 'day',
      placeSchema: orderOf(album).placeSchema,
      read: range =>
        this.repository.page(viewer, album, { ...start, ...range }),
      count: () => this.repository.count(viewer, album),
    };
    const { rows, ...page } = await pageByPlace({ cursor, limit }, list);
    const ids = rows.map(row => row.id);
    return { items: await this.summaries.byIds(viewer, ids), ...page };
  }

  /** How many photos each month and each day has, in the order of the list. */
  async calendar(viewer, album) {
    const days = await this.repository.days(viewer, album);
    const list = album.sourceId
      ? { days, title: await this.#titleOf(album, days) }
      : {
          days: days.toReversed(),
          hasSources: await this.library.hasSources(viewer),
        };
    return {
      ...list,
      total: sumBy(days, 'count'),
      months: monthsOf(list.days),
    };
  }

  async albums(viewer, query) {
    const { rows, ...page } = await pageByOffset(query, range =>
      this.repository.albums(viewer, range),
    );
    const coverIds = rows.map(row => row.coverId);
    const covers = await this.summaries.byIds(viewer, coverIds);
    const items = rows.map(row => ({
      id: `${row.sourceId}/${row.folder}`,
      sourceId: row.sourceId,
      folder: row.folder,
      title: albumTitle(row.folder, row.sourceName),
      count: row.count,
      firstDay: row.firstDay,
      lastDay: row.lastDay,
      cover: covers.find(({ id }) => id === row.coverId) ?? null,
    }));
    return { items, ...page };
  }

  async #titleOf({ sourceId, folder }, days) {
    if (days.length === 0) {
      throw new NotFoundException('That album is no longer in the library.');
    }
    return albumTitle(folder, await this.repository.sourceName(sourceId));
  }
}
