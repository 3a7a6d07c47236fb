import { Dependencies, Injectable } from '@nestjs/common';
import chunk from 'lodash/chunk';
import groupBy from 'lodash/groupBy';
import keyBy from 'lodash/keyBy';
import pickBy from 'lodash/pickBy';
import sortBy from 'lodash/sortBy';
import zip from 'lodash/zip';
import { cleanLine } from '../../reading/text';
import { ImportWorkerService } from '../importWorker.service';
import { CatalogueRepository } from './store/catalogue.repository';
import { idAt } from './store/cells';
import { creditsOf } from './store/credits';
import { describeEpisode, describeTitle } from './store/describeTitles';
import {
  CREDITS,
  CREWS,
  EPISODES,
  isWorkType,
  PEOPLE,
  RATINGS,
  TITLES,
} from './store/layout';
import { titleKeyOf } from './titleKey';

// The lines about a large library's people would take 170 MB if they were read together.
const CASTS_AT_ONCE = 2000;

const numbersOf = ids => ids.map(id => idAt(id));
const idOfRow = ([id]) => idAt(id);

/**
 * What IMDb's files say, once they are loaded. Ids are IMDb's, such as "tt0000417". A
 * work is a film or a series, as `describeTitle` gives it.
 */
@Injectable()
@Dependencies(CatalogueRepository, ImportWorkerService)
export class CatalogueService {
  constructor(repository, worker) {
    this.repository = repository;
    this.worker = worker;
  }

  /** Does nothing unless the folder has a file that is not loaded, so files may be deleted. */
  async load({ path, signal, report }) {
    const files = await this.worker.findCatalogueFiles(path, signal);
    const loaded = keyBy(await this.repository.loadedFiles(), 'name');
    const isNew = file => file.revision !== loaded[file.name]?.revision;
    if (!loaded[TITLES.name] || files.some(isNew)) {
      const onProgress = fraction => report('catalogue', fraction);
      onProgress(0);
      await this.worker.loadCatalogue(path, files, { signal, onProgress });
    }
  }

  clear() {
    return this.repository.clear();
  }

  async isLoaded() {
    return (await this.repository.loadedFiles()).length > 0;
  }

  /** A work comes once for each `key` that finds it, with `isMainTitle` for that key. */
  async findByKeys(keys) {
    const found = await this.repository.findKeys(keys);
    const titleOf = await this.#titles(found.map(row => row.titleId));
    return found
      .filter(({ titleId }) => titleOf.has(titleId))
      .map(({ titleId, ...how }) => ({ ...titleOf.get(titleId), ...how }));
  }

  async findByIds(ids) {
    const titleOf = await this.#titles(numbersOf(ids));
    return [...titleOf.values()].filter(title => isWorkType(title.type));
  }

  /** The works with a name that begins with the text, the best known first. */
  async search(text, limit) {
    const key = titleKeyOf(text);
    const ids = key ? await this.repository.searchKeys(key, limit) : [];
    const titleOf = await this.#titles(ids);
    const works = ids.flatMap(id => titleOf.get(id) ?? []);
    return sortBy(works, work => -work.voteCount);
  }

  /** A Map from each id, of a work or an episode, to its `{ name, role, character }`. */
  async peopleOf(ids) {
    const entries = [];
    for (const batch of chunk(ids, CASTS_AT_ONCE)) {
      entries.push(...zip(batch, await this.#people(numbersOf(batch))));
    }
    return new Map(entries);
  }

  async episodesOf(seriesIds) {
    const rows = await this.repository.rowsOf(EPISODES, numbersOf(seriesIds));
    const titleOf = await this.#titles(rows.map(idOfRow));
    const episodes = rows.map(row =>
      describeEpisode(row, titleOf.get(idOfRow(row))),
    );
    return sortBy(episodes, 'seriesId', 'season', 'episode');
  }

  async #titles(ids) {
    const rows = await this.repository.rowsOf(TITLES, ids);
    const ratingOf = await this.#rowsById(RATINGS, ids);
    return new Map(
      rows.map(row => [
        idOfRow(row),
        describeTitle(row, ratingOf[idOfRow(row)]?.[0]),
      ]),
    );
  }

  async #people(ids) {
    const principalsOf = await this.#rowsById(CREDITS, ids);
    const crewOf = await this.#rowsById(CREWS, ids);
    const credits = ids.map(id => creditsOf(principalsOf[id], crewOf[id]?.[0]));
    const nameOf = await this.#names(credits.flat().map(each => each.personId));
    const named = ({ personId, ...part }) =>
      nameOf.get(personId)
        ? pickBy({ name: nameOf.get(personId), ...part })
        : [];
    return credits.map(ofOneTitle => ofOneTitle.flatMap(named));
  }

  async #names(ids) {
    const rows = await this.repository.rowsOf(PEOPLE, ids);
    return new Map(rows.map(([id, name]) => [idAt(id), cleanLine(name)]));
  }

  async #rowsById(file, ids) {
    return groupBy(await this.repository.rowsOf(file, ids), idOfRow);
  }
}
