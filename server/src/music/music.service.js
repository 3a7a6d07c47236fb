import { Dependencies, Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service';
import { ItemSummariesService } from '../items/itemSummaries.service';
import { MusicRepository } from './music.repository';

/** Lists music by artist, genre or mood, or in a shuffle. */
@Injectable()
@Dependencies(MusicRepository, ItemSummariesService, AccessService)
export class MusicService {
  constructor(repository, summaries, access) {
    this.repository = repository;
    this.summaries = summaries;
    this.access = access;
  }

  async shuffle(viewer, filter) {
    return this.#list(viewer, await this.repository.shuffle(viewer, filter));
  }

  async labels(viewer) {
    const [genres, moods] = await Promise.all([
      this.repository.labels(viewer, 'genres'),
      this.repository.labels(viewer, 'moods'),
    ]);
    return { genres, moods };
  }

  async tracksBy(viewer, artistId) {
    await this.access.requireItem(viewer, artistId);
    return this.#list(viewer, await this.repository.tracksBy(viewer, artistId));
  }

  async artistsOf(viewer, itemId) {
    await this.access.requireItem(viewer, itemId);
    return this.#list(viewer, await this.repository.artistsOf(viewer, itemId));
  }

  async #list(viewer, rows) {
    return { items: await this.summaries.describe(viewer, rows) };
  }
}
