import { Dependencies, Injectable } from '@nestjs/common';
import chunk from 'lodash/chunk';
import memoize from 'lodash/memoize';
import { ArtworkAddressesService } from '../artwork/artworkAddresses.service';
import { artworkTypeOf } from '../artwork/artworkType';
import { MediaService } from '../media/media.service';
import { SummariesRepository } from './summaries.repository';

// A query runs on one core, so a long list is read in several at once.
const IDS_PER_QUERY = 250;

const isClip = item => item.kind === 'rawClip';

const cameraFields = ({ takenAt, width, height }) => ({
  takenAt,
  width,
  height,
});

const showFields = row => ({
  seriesId: row.parentId,
  seriesTitle: row.seriesTitle,
});

const FIELDS_OF_KIND = {
  episode: row => ({
    season: row.season,
    episode: row.episode,
    episodeEnd: row.episodeEnd,
    ...showFields(row),
    ...(row.takenAt && { airedAt: row.takenAt }),
  }),
  extra: ({ parentId }) => ({ parentId }),
  album: ({ artist }) => ({ artist }),
  track: row => ({
    albumId: row.parentId,
    artist: row.artist,
    album: row.album,
    discNo: row.discNo,
    trackNo: row.trackNo,
  }),
  podcast: ({ artist }) => ({ artist }),
  podcastEpisode: showFields,
  youtube: showFields,
  photo: cameraFields,
  homevideo: cameraFields,
  rawClip: cameraFields,
};

const progressOf = ({ positionSec, finished, updatedAt, setAsideSec }) => ({
  positionSec,
  finished,
  updatedAt,
  ...(setAsideSec > 0 && { setAsideSec }),
});

function present(row, pictures, unplayableIds) {
  const { favoritedAt, subscriptionId } = row;
  const artworkType = artworkTypeOf(row);
  const isBackdropBlank = row.blankFrames.includes(
    row.artwork.backdrop?.revision,
  );
  return {
    id: row.id,
    kind: row.kind,
    title: row.title,
    year: row.year,
    genres: row.genres,
    artworkUrl: pictures.primary(row),
    backdropUrl: isBackdropBlank ? null : pictures.backdrop(row),
    thumbhash: row.thumbhash,
    durationSec: row.durationSec,
    addedAt: row.addedAt,
    isFavorite: favoritedAt !== null,
    isWatched: row.isWatched,
    ...FIELDS_OF_KIND[row.kind]?.(row),
    ...(artworkType && { artworkType }),
    ...(favoritedAt && { favoritedAt }),
    ...(row.updatedAt && { progress: progressOf(row) }),
    ...(subscriptionId && { subscriptionId }),
    ...(row.isLive && { isLive: true }),
    ...(row.hasVideo && { hasVideo: true }),
    ...(isClip(row) && { isPlayable: !unplayableIds.includes(row.id) }),
  };
}

/** Items in the shape that every list gives them. */
@Injectable()
@Dependencies(SummariesRepository, ArtworkAddressesService, MediaService)
export class ItemSummariesService {
  constructor(repository, addresses, media) {
    this.repository = repository;
    this.addresses = addresses;
    this.media = media;
  }

  /** In the order of `ids`, without those that the viewer may not see. */
  byIds(viewer, ids) {
    return this.describe(
      viewer,
      ids.map(id => ({ id })),
    );
  }

  /** Like `byIds`, for entries such as `{ id, caption }`, whose fields the items get too. */
  async describe(viewer, entries) {
    const [items] = await this.describeLists(viewer, [entries]);
    return items;
  }

  /** Like `describe`, for several lists together. */
  async describeLists(viewer, lists) {
    const ids = lists.flat().map(entry => entry.id);
    const batches = await Promise.all(
      chunk(ids, IDS_PER_QUERY).map(some =>
        this.repository.byIds(viewer, some),
      ),
    );
    const rows = batches.flat();
    const unplayableIds = await this.#unplayableAmong(rows);
    const pictures = {
      primary: this.#pictureFinder(viewer, 'primary'),
      backdrop: this.#pictureFinder(viewer, 'backdrop'),
    };
    const byId = new Map(rows.map(row => [row.id, row]));
    return lists.map(entries =>
      entries
        .filter(entry => byId.has(entry.id))
        .map(entry => {
          const item = present(byId.get(entry.id), pictures, unplayableIds);
          return Object.assign(item, entry);
        }),
    );
  }

  #unplayableAmong(rows) {
    const ids = rows.filter(isClip).map(clip => clip.id);
    return ids.length > 0 ? this.media.unplayableClips(ids) : [];
  }

  /**
   * An episode or a track with no picture borrows its series' or album's, whose
   * address is signed once for the whole answer.
   */
  #pictureFinder(viewer, role) {
    const addressOf = item => this.addresses.of(viewer, item, role);
    const borrowedBy = memoize(
      row => addressOf({ id: row.parentId, artwork: row.parentArtwork }),
      row => row.parentId,
    );
    return row =>
      addressOf(row) ?? (row.parentArtwork?.[role] ? borrowedBy(row) : null);
  }
}
