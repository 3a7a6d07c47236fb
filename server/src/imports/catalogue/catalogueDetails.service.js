import { Dependencies, Injectable } from '@nestjs/common';
import chunk from 'lodash/chunk';
import compact from 'lodash/compact';
import difference from 'lodash/difference';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import { ImportedDetailsRepository } from '../details/importedDetails.repository';
import { CatalogueService } from './catalogue.service';
import {
  detailsOfEpisodes,
  detailsOfWork,
  namingOfPick,
} from './matching/catalogueDetails';
import { isSeries } from './matching/fits';
import { pairEpisodes } from './matching/pairEpisodes';

const ITEMS_A_BATCH = 500;

const itemIdsOf = ({ id, episodes }) => [id, ...episodes.map(each => each.id)];

/** Gives films, series and episodes what the catalogue says of them. */
@Injectable()
@Dependencies(CatalogueService, ImportedDetailsRepository)
export class CatalogueDetailsService {
  constructor(catalogue, repository) {
    this.catalogue = catalogue;
    this.repository = repository;
  }

  /**
   * Each match is `{ id, workId, isPicked, isNamedAsWork, episodes }`. A title without a
   * work loses its details. One whose work has left the catalogue keeps those it has.
   */
  async bring(importId, matches) {
    const workIds = compact(matches.map(match => match.workId));
    const workOfId = keyBy(await this.catalogue.findByIds(workIds), 'id');
    const rows = await this.#rowsOf(
      matches.filter(({ workId }) => workOfId[workId]),
      workOfId,
    );
    const bareIds = difference(
      matches
        .filter(({ workId }) => !workId || workOfId[workId])
        .flatMap(itemIdsOf),
      rows.map(row => row.itemId),
    );
    for (const batch of chunk(rows, ITEMS_A_BATCH)) {
      await this.repository.save(importId, batch);
    }
    await this.repository.remove(importId, bareIds);
  }

  async #rowsOf(matches, workOfId) {
    const works = Object.values(workOfId);
    const episodesOf = groupBy(
      await this.catalogue.episodesOf(
        works.filter(isSeries).map(({ id }) => id),
      ),
      'seriesId',
    );
    const pairs = matches.flatMap(({ workId, episodes }) => [
      ...pairEpisodes(episodes, episodesOf[workId] ?? [], workOfId[workId]),
    ]);
    const peopleOf = await this.catalogue.peopleOf(
      [...works, ...pairs.flatMap(([, held]) => held)].map(({ id }) => id),
    );
    const detailsOf = (match, work) => ({
      ...detailsOfWork(work, peopleOf),
      ...(match.isPicked && { pick: namingOfPick(work, match) }),
    });
    return [
      ...matches.map(match => [
        match.id,
        detailsOf(match, workOfId[match.workId]),
      ]),
      ...pairs.map(([id, held]) => [id, detailsOfEpisodes(held, peopleOf)]),
    ].map(([itemId, details]) => ({ itemId, details, artwork: {} }));
  }
}
