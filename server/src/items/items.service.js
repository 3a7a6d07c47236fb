import { Dependencies, Injectable } from '@nestjs/common';
import omit from 'lodash/omit';
import unionBy from 'lodash/unionBy';
import { aboutKind } from '../../../contract/kinds';
import { AccessService } from '../access/access.service';
import { ArtworkAddressesService } from '../artwork/artworkAddresses.service';
import { shownArtwork } from '../artwork/shownArtwork';
import { episodeToPlay } from './episodeToPlay';
import { ItemMediaService } from './itemMedia.service';
import { ItemsRepository } from './items.repository';
import { ItemSummariesService } from './itemSummaries.service';

// An item in full has every field of a MediaItem, whatever its kind.
const UNSET_FIELDS = {
  seriesId: null,
  season: null,
  episode: null,
  albumId: null,
  trackNo: null,
};

@Injectable()
@Dependencies(
  ItemsRepository,
  ItemSummariesService,
  ItemMediaService,
  AccessService,
  ArtworkAddressesService,
)
export class ItemsService {
  constructor(repository, summaries, media, access, addresses) {
    this.repository = repository;
    this.summaries = summaries;
    this.media = media;
    this.access = access;
    this.addresses = addresses;
  }

  async inFull(viewer, id, { maxEpisodes } = {}) {
    const item = await this.access.requireItem(viewer, id);
    // This comes before the details, because a first opening settles `hdr`.
    const media = await this.media.describe(viewer, item);
    const [[summary], details, family] = await Promise.all([
      this.summaries.byIds(viewer, [id]),
      this.#details(viewer, item),
      this.#family(viewer, item, maxEpisodes),
    ]);
    return { ...UNSET_FIELDS, ...summary, ...details, ...media, ...family };
  }

  /** An episode's own people come first, and then its series'. */
  async #details(viewer, { id, kind, parentId }) {
    const [{ people, ...details }, series] = await Promise.all([
      this.repository.details(viewer, id),
      kind === 'episode' ? this.repository.details(viewer, parentId) : null,
    ]);
    const artwork = shownArtwork(details);
    return {
      ...omit(details, 'artwork', 'importedArtwork', 'chosenArtwork'),
      logoUrl: this.addresses.of(viewer, { id, artwork }, 'logo'),
      hasCatalogueDetails: [details, series].some(
        each => each?.hasCatalogueDetails,
      ),
      people: unionBy(
        this.#credits(viewer, id, people),
        this.#credits(viewer, parentId, series?.people ?? []),
        ({ name, role }) => `${role} ${name}`,
      ),
    };
  }

  #credits(viewer, itemId, people) {
    return people.map(({ name, role, character = null, picture }) => ({
      name,
      role,
      character,
      pictureUrl: this.addresses.ofPicture(viewer, itemId, picture),
    }));
  }

  async #family(viewer, item, maxEpisodes) {
    const lists = await Promise.all([
      this.#childrenOf(viewer, item, maxEpisodes),
      this.repository.children(viewer, item.id, 'extra'),
      item.kind === 'episode'
        ? this.repository.episodeAfter(viewer, item.id)
        : [],
    ]);
    const [children, extras, [nextEpisode = null]] =
      await this.summaries.describeLists(viewer, lists);
    const isContainer = aboutKind(item.kind).holds || item.kind === 'artist';
    return {
      ...(isContainer && { children }),
      extras,
      next: item.kind === 'series' ? episodeToPlay(children) : nextEpisode,
    };
  }

  #childrenOf(viewer, item, maxEpisodes) {
    const { holds, subscription } = aboutKind(item.kind);
    if (holds && subscription) {
      return this.repository.newestChildren(viewer, item.id, maxEpisodes);
    }
    if (item.kind === 'artist') {
      return this.repository.albumsOf(viewer, item.id);
    }
    return holds ? this.repository.children(viewer, item.id, holds) : [];
  }
}
