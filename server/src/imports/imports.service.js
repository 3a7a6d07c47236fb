import {
  ConflictException,
  Dependencies,
  Injectable,
  NotFoundException,
  ServiceUnavailableException,
} from '@nestjs/common';
import omit from 'lodash/omit';
import sumBy from 'lodash/sumBy';
import pLimit from 'p-limit';
import { isCatalogue } from '../../../contract/wording/importProducts';
import { Clock } from '../core/clock';
import { pageByOffset } from '../items/paging';
import { ImportAccountsService } from './importAccounts.service';
import { ImportPlacesService } from './importPlaces.service';
import { ImportRunnerService } from './importRunner.service';
import { ImportsRepository } from './imports.repository';

const TAKING_BACK = { step: 'takingBack', fraction: null };

/** A server's folder has one import. So has the catalogue, whatever its folder. */
const isImportOf = ({ product, path }, row) =>
  row.product === product && (row.path === path || isCatalogue(product));

function requireKept({ state }) {
  if (state === 'takingBack') {
    throw new ConflictException(
      'That import is being taken back. Wait until it has gone.',
    );
  }
}

/** What the owner can do with imports. */
@Injectable()
@Dependencies(
  ImportsRepository,
  ImportRunnerService,
  ImportPlacesService,
  ImportAccountsService,
  Clock,
)
export class ImportsService {
  // Each command looks at the state that the one before it left.
  #inTurn = pLimit(1);

  constructor(repository, runner, places, accounts, clock) {
    this.repository = repository;
    this.runner = runner;
    this.places = places;
    this.accounts = accounts;
    this.clock = clock;
  }

  async list() {
    const rows = await this.repository.list();
    return rows.map(row => this.#present(row));
  }

  async describe(id) {
    return this.#present(await this.#require(id));
  }

  async unmatched(id, query) {
    await this.#require(id);
    const { rows, ...page } = await pageByOffset(query, range =>
      this.repository.misses(id, range),
    );
    return { items: rows.map(row => omit(row, 'total')), ...page };
  }

  countWithoutDetails(viewer) {
    return this.repository.countWithoutDetails(viewer);
  }

  /** Reads a folder, or reads it again. A run that is under way is left to go on. */
  async add(typedPath) {
    const place = await this.places.requireOne(typedPath);
    return this.#inTurn(async () => {
      const rows = await this.repository.list();
      const known = rows.find(row => isImportOf(place, row)) ?? {};
      requireKept(known);
      const id = known.id ?? (await this.repository.add(place));
      if (known.state !== 'importing') {
        await this.runner.start(id, { state: 'reading', path: place.path });
      }
      return this.describe(id);
    });
  }

  run(viewer, id, { repeatsDaily, ...choices }) {
    return this.#inTurn(async () => {
      const row = await this.#require(id);
      requireKept(row);
      if (row.state === 'reading') {
        throw new ConflictException(
          'The folder is still being read. Wait for the preview.',
        );
      }
      if (choices.profiles || choices.newProfiles) {
        await this.accounts.map(viewer, row, choices);
      }
      const startedAt = this.clock.now();
      await this.runner.start(id, {
        state: 'importing',
        repeatsDaily,
        startedAt,
      });
      return this.describe(id);
    });
  }

  async change(id, changes) {
    await this.repository.change(id, changes);
    return this.describe(id);
  }

  async takeBack(id) {
    await this.#inTurn(async () => {
      const { state } = await this.#require(id);
      if (state !== 'takingBack') {
        await this.runner.start(id, {
          state: 'takingBack',
          repeatsDaily: false,
        });
      }
    });
    await this.runner.carryOn(id);
    const left = await this.repository.find(id);
    if (left) {
      throw new ServiceUnavailableException(left.problem);
    }
  }

  async #require(id) {
    const row = await this.repository.find(id);
    if (!row) {
      throw new NotFoundException('There is no such import.');
    }
    return row;
  }

  #present(row) {
    const isTakingBack = row.state === 'takingBack';
    return {
      ...row,
      state: isTakingBack ? 'importing' : row.state,
      progress: isTakingBack ? TAKING_BACK : this.runner.progressOf(row.id),
      matchedCount: sumBy(row.counts, 'matchedCount'),
      unmatchedCount: sumBy(row.counts, 'unmatchedCount'),
    };
  }
}
