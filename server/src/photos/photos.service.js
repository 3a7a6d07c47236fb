import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import groupBy from 'lodash/groupBy';
import sumBy from 'lodash/sumBy';
import { z } from 'zod';
import { readCursor, writeCursor } from '../items/cursors';
import { ItemSummaries } from '../items/itemSummaries';
import { LibraryService } from '../library/library.service';
import { albumTitle } from './albumTitle';
import { PhotosRepository } from './photos.repository';
import { orderOf } from './photos.sql';

const photosCursor = album =>
  z.object({ after: orderOf(album).placeSchema, total: z.int() });
const albumsCursor = z.int32().min(0);

function monthsOf(days) {
  const byMonth = groupBy(days, ({ day }) => day.slice(0, 'YYYY-MM'.length));
  return Object.entries(byMonth).map(([month, itsDays]) => ({
    month,
    count: sumBy(itsDays, 'count'),
  }));
}

@Injectable()
@Dependencies(PhotosRepository, ItemSummaries, LibraryService)
export class PhotosService {
  constructor(repository, summaries, library) {
    this.repository = repository;
    this.summaries = summaries;
    this.library = library;
  }

  async page(viewer, { cursor, from, offset, limit, ...album }) {
    const start = cursor
      ? readCursor(cursor, photosCursor(album))
      : { from, offset };
    const [rows, total] = await Promise.all([
      this.repository.page(viewer, album, { ...start, limit: limit + 1 }),
      start.total ?? this.repository.count(viewer, album),
    ]);
    const shown = rows.slice(0, limit);
    const ids = shown.map(row => row.id);
    const nextCursor =
      rows.length > limit
        ? writeCursor({ after: shown.at(-1).place, total })
        : null;
    return {
      items: await this.summaries.byIds(viewer, ids),
      total,
      nextCursor,
    };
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

  async albums(viewer, { cursor, limit }) {
    const offset = cursor ? readCursor(cursor, albumsCursor) : 0;
    const rows = await this.repository.albums(viewer, { offset, limit });
    const coverIds = rows.map(row => row.coverId);
    const covers = await this.summaries.byIds(viewer, coverIds);
    const total = rows[0]?.total ?? 0;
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
    const next = offset + limit;
    return {
      items,
      total,
      nextCursor: next < total ? writeCursor(next) : null,
    };
  }

  async #titleOf({ sourceId, folder }, days) {
    if (days.length === 0) {
      throw new NotFoundException('That album is no longer in the library.');
    }
    return albumTitle(folder, await this.repository.sourceName(sourceId));
  }
}
