import { Dependencies, Injectable } from '@nestjs/common';
import pick from 'lodash/pick';
import { ArtworkAddresses } from '../artwork/artworkAddresses';
import { SummariesRepository } from './summaries.repository';

const cameraFields = row => pick(row, 'takenAt', 'width', 'height');

const showFields = row => ({
  seriesId: row.parentId,
  seriesTitle: row.seriesTitle,
});

const FIELDS_OF_KIND = {
  episode: row => ({
    seriesId: row.parentId,
    ...pick(row, 'seriesTitle', 'season', 'episode', 'episodeEnd'),
    ...(row.takenAt && { airedAt: row.takenAt }),
  }),
  extra: row => pick(row, 'parentId'),
  album: row => pick(row, 'artist'),
  track: row => ({
    albumId: row.parentId,
    ...pick(row, 'artist', 'album', 'discNo', 'trackNo'),
  }),
  podcast: row => pick(row, 'artist'),
  podcastEpisode: showFields,
  youtube: showFields,
  photo: cameraFields,
  homevideo: cameraFields,
  rawClip: cameraFields,
};

/** Items in the shape that every list gives them. */
@Injectable()
@Dependencies(SummariesRepository, ArtworkAddresses)
export class ItemSummaries {
  constructor(repository, addresses) {
    this.repository = repository;
    this.addresses = addresses;
  }

  /** In the order of `ids`, without those that the viewer may not see. */
  byIds(viewer, ids) {
    return this.describe(
      viewer,
      ids.map(id => ({ id })),
    );
  }

  /** Like `byIds`, for `{ id, ...notes }` entries, whose notes are kept. */
  async describe(viewer, entries) {
    const [items] = await this.describeLists(viewer, [entries]);
    return items;
  }

  /** Like `describe`, for several lists in one query. */
  async describeLists(viewer, lists) {
    const ids = lists.flat().map(entry => entry.id);
    const rows = ids.length > 0 ? await this.repository.byIds(viewer, ids) : [];
    const byId = new Map(rows.map(row => [row.id, this.#present(viewer, row)]));
    return lists.map(entries =>
      entries
        .filter(entry => byId.has(entry.id))
        .map(entry => ({ ...byId.get(entry.id), ...entry })),
    );
  }

  #present(viewer, row) {
    const { positionSec, finished, updatedAt, subscriptionId } = row;
    return {
      id: row.id,
      kind: row.kind,
      title: row.title,
      year: row.year,
      genres: row.genres,
      artworkUrl: this.#pictureOf(viewer, row, 'primary'),
      backdropUrl: this.#pictureOf(viewer, row, 'backdrop'),
      thumbhash: row.thumbhash,
      durationSec: row.durationSec,
      addedAt: row.addedAt,
      isFavorite: row.isFavorite,
      isWatched: row.isWatched,
      ...FIELDS_OF_KIND[row.kind]?.(row),
      ...(updatedAt && { progress: { positionSec, finished, updatedAt } }),
      ...(subscriptionId && { subscriptionId }),
      ...(row.isLive && { isLive: true }),
    };
  }

  /** An episode or a track with no picture borrows its series' or album's. */
  #pictureOf(viewer, row, role) {
    const own = this.addresses.of(viewer, row, role);
    if (own || !row.parentArtwork) {
      return own;
    }
    const parent = { id: row.parentId, artwork: row.parentArtwork };
    return this.addresses.of(viewer, parent, role);
  }
}
