import {
  ConflictException,
  Dependencies,
  Injectable,
  UnprocessableEntityException,
} from '@nestjs/common';
import compact from 'lodash/compact';
import keyBy from 'lodash/keyBy';
import pick from 'lodash/pick';
import { FILM_AND_TV_WORKS } from '../../../../contract/kinds';
import { AccessService } from '../../access/access.service';
import { nameOf } from '../../core/paths';
import { pageByOffset } from '../../items/paging';
import { MatchesRepository } from './matches.repository';
import { MatchesService } from './matches.service';
import { WorksService } from './works.service';

const NO_CATALOGUE =
  "IMDb's files are not loaded. Import them in Settings, and try again.";

/** Lets the owner see, pick and remove the match of a film or series. */
@Injectable()
@Dependencies(MatchesRepository, MatchesService, WorksService, AccessService)
export class MatchPicksService {
  constructor(repository, matches, works, access) {
    this.repository = repository;
    this.matches = matches;
    this.works = works;
    this.access = access;
  }

  /** The app credits IMDb for as long as the library has details from it. */
  async describeUse() {
    return { isInUse: Boolean(await this.repository.importInUse()) };
  }

  async listDoubtful(viewer, query) {
    const hasCatalogue = await this.matches.hasCatalogue();
    const { rows, ...page } = await pageByOffset(query, range =>
      hasCatalogue ? this.repository.doubtful(viewer, range) : [],
    );
    return { items: await this.#present(rows), ...page };
  }

  async describe(viewer, itemId) {
    await this.#requireTitle(viewer, itemId);
    const [match] = await this.#present([await this.repository.find(itemId)]);
    return { ...match, hasCatalogue: await this.matches.hasCatalogue() };
  }

  /** A wrong match can be removed even while the catalogue is not loaded. */
  async pick(viewer, itemId, workId) {
    await this.#requireTitle(viewer, itemId);
    if (workId) {
      await this.#requireCatalogue();
      await this.#requireWork(workId);
    }
    await this.matches.pick(itemId, { workId, isPicked: true });
  }

  /** The title is then matched as if it had just arrived. */
  async forgetPick(viewer, itemId) {
    await this.#requireTitle(viewer, itemId);
    await this.#requireCatalogue();
    await this.matches.pick(itemId, { workId: null, isPicked: false });
  }

  async #present(rows) {
    const ids = compact(rows.flatMap(row => [row.workId, ...row.candidateIds]));
    const workOfId = keyBy(await this.works.find(ids), 'id');
    return rows.map(row => ({
      ...pick(row, 'id', 'kind', 'title', 'durationSec', 'episodeCount'),
      fileName: nameOf(row.path ?? ''),
      workId: row.workId,
      isPicked: row.isPicked,
      work: workOfId[row.workId] ?? null,
      candidates: compact(row.candidateIds.map(id => workOfId[id])),
    }));
  }

  async #requireTitle(viewer, itemId) {
    const { kind } = await this.access.requireItem(viewer, itemId);
    if (!FILM_AND_TV_WORKS.includes(kind)) {
      throw new UnprocessableEntityException(
        'Only a movie or a series has a match.',
      );
    }
  }

  async #requireCatalogue() {
    if (!(await this.matches.hasCatalogue())) {
      throw new ConflictException(NO_CATALOGUE);
    }
  }

  async #requireWork(workId) {
    const [work] = await this.works.find([workId]);
    if (!work) {
      throw new UnprocessableEntityException(
        `The catalogue has no movie or series with the id ${workId}.`,
      );
    }
  }
}
