import { Dependencies, Injectable } from '@nestjs/common';
import mapValues from 'lodash/mapValues';
import pickBy from 'lodash/pickBy';
import { WORK_KINDS } from '../../../contract/kinds';
import { AccessService } from '../access/access.service';
import { ArtworkService } from '../artwork/artwork.service';
import { shownArtwork } from '../artwork/shownArtwork';
import { SearchService } from '../search/search.service';
import { ConsoleRepository } from './console.repository';

const NEWEST = { kinds: WORK_KINDS, limit: 24 };

function present({ artwork, importedArtwork, chosenArtwork, ...item }) {
  const describe = ({ revision }, role) => ({
    url: `/api/items/${item.id}/pictures/${revision}`,
    isChosen: role in chosenArtwork,
  });
  const pictures = pickBy(
    shownArtwork({ artwork, importedArtwork, chosenArtwork }),
  );
  return { ...item, pictures: mapValues(pictures, describe) };
}

/**
 * Items with their `pictures` by role, each `{ url, isChosen }`. The API's
 * addresses are signed for a device, so the console has its own.
 */
@Injectable()
@Dependencies(ConsoleRepository, AccessService, SearchService, ArtworkService)
export class PicturedItemsService {
  constructor(repository, access, search, artwork) {
    this.repository = repository;
    this.access = access;
    this.search = search;
    this.artwork = artwork;
  }

  /** What a search finds or, with no words, the newest arrivals. */
  async find(viewer, query) {
    const found = query.q.trim()
      ? await this.#search(viewer, query)
      : await this.repository.newest(viewer, NEWEST);
    return this.byIds(
      viewer,
      found.map(item => item.id),
    );
  }

  async get(viewer, id) {
    await this.access.requireItem(viewer, id);
    const [item] = await this.byIds(viewer, [id]);
    return item;
  }

  async byIds(viewer, ids) {
    const rows = await this.repository.picturedItems(viewer, ids);
    return rows.map(present);
  }

  async picture(viewer, itemId, revision, width) {
    await this.access.requireItem(viewer, itemId);
    return this.artwork.picture({ itemId, revision }, width);
  }

  async #search(viewer, query) {
    const { groups } = await this.search.search(viewer, query);
    // A photo is its own picture.
    return groups
      .filter(group => group.kind !== 'photo')
      .flatMap(group => group.items);
  }
}
