import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import uniq from 'lodash/uniq';
import { kindsWhere } from '../../../contract/kinds';
import { ArtworkAddressesService } from '../artwork/artworkAddresses.service';
import { ItemSummariesService } from '../items/itemSummaries.service';
import { SearchRepository } from './search.repository';
import { SearchIndexerService } from './searchIndexer.service';
import { exactly } from './tsquery';
import { squash } from './words';

// Episodes come last, since there may be hundreds.
const CREDITED_KINDS = [
  ...kindsWhere(kind => kind.hasCredits && !kind.isEpisode),
  ...kindsWhere(kind => kind.hasCredits && kind.isEpisode),
];
const MAX_CREDITS = 2000;

@Injectable()
@Dependencies(
  SearchRepository,
  SearchIndexerService,
  ItemSummariesService,
  ArtworkAddressesService,
)
export class PeopleService {
  constructor(repository, indexer, summaries, addresses) {
    this.repository = repository;
    this.indexer = indexer;
    this.summaries = summaries;
    this.addresses = addresses;
  }

  /** `{ name, roles, pictureUrl, items }`, from only the items that the viewer may see. */
  async find(viewer, name) {
    await this.indexer.catchUp();
    const key = squash(name);
    const tiers = CREDITED_KINDS.map(kind => exactly(kind, 'person', key));
    const works = await this.repository.credits(viewer, tiers, MAX_CREDITS);
    if (works.length === 0) {
      throw new NotFoundException('Nobody in the library has that name.');
    }

    const credits = works.flatMap(work =>
      work.people
        .filter(person => squash(person.name) === key)
        .map(person => ({ work, person })),
    );
    const pictured = credits.find(({ person }) => person.picture);
    return {
      name: credits[0]?.person.name ?? name,
      roles: uniq(credits.map(({ person }) => person.role)),
      pictureUrl: pictured
        ? this.addresses.ofPicture(
            viewer,
            pictured.work.id,
            pictured.person.picture,
          )
        : null,
      items: await this.summaries.byIds(
        viewer,
        works.map(work => work.id),
      ),
    };
  }
}
