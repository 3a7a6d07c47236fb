import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import { UploadsService } from '../artwork/uploads.service';
import { describeLocation } from '../locations/describeLocation';
import { RemovedSourcesRepository } from './removed.repository';
import { SourcesService } from './sources.service';

const notRemoved = () =>
  new NotFoundException('That source is not among the removed ones.');

/** The sources that wait to be added again or erased. */
@Injectable()
@Dependencies(RemovedSourcesRepository, SourcesService, UploadsService)
export class RemovedSourcesService {
  constructor(repository, sources, uploads) {
    this.repository = repository;
    this.sources = sources;
    this.uploads = uploads;
  }

  async list() {
    const sources = await this.repository.list();
    return sources.map(({ location, ...source }) => ({
      ...source,
      ...describeLocation(location),
    }));
  }

  /** One whose folder is away comes back offline, and can then be given another. */
  async restore(id) {
    const source = await this.repository.find(id);
    if (!source) {
      throw notRemoved();
    }
    return this.sources.addAt(source);
  }

  /** Forgets its items, and all that the household did with them. No file is touched. */
  async erase(id) {
    const erased = await this.repository.erase(id);
    if (!erased) {
      throw notRemoved();
    }
    await Promise.all(erased.pictures.map(each => this.uploads.remove(each)));
  }
}
