import { Dependencies, Injectable } from '@nestjs/common';
import pick from 'lodash/pick';
import sortBy from 'lodash/sortBy';
import uniqBy from 'lodash/uniqBy';
import { imdbIdsIn } from '../../../../contract/catalogue';
import { readTitle } from '../../reading/names/titles';
import { CatalogueService } from './catalogue.service';
import { spellingsOf } from './matching/spellings';
import { titleKeyOf } from './titleKey';

const MOST_RESULTS = 20;
const MOST_DIRECTORS = 2;
const MOST_ACTORS = 3;

const SHOWN = [
  'id',
  'type',
  'title',
  'year',
  'endYear',
  'runtimeMin',
  'isAdult',
];

const namesOf = (people, role) =>
  people.filter(person => person.role === role).map(person => person.name);

/** The catalogue's works, with what the owner needs to tell namesakes apart. */
@Injectable()
@Dependencies(CatalogueService)
export class WorksService {
  constructor(catalogue) {
    this.catalogue = catalogue;
  }

  async find(ids) {
    return this.#present(await this.catalogue.findByIds(ids));
  }

  /** The text is a title, with or without a year, or holds an id as a link does. */
  async search(text) {
    const ids = imdbIdsIn(text);
    if (ids.length > 0 || !text) {
      return this.find(ids);
    }
    const { title, year } = readTitle(text);
    const keys = [text, ...spellingsOf(title)].map(titleKeyOf);
    const isOtherYear = work => !(year && Math.abs(work.year - year) <= 1);
    const namesakes = await this.catalogue.findByKeys(keys);
    const begun = await Promise.all(
      [text, `the ${text}`].map(start =>
        this.catalogue.search(start, MOST_RESULTS),
      ),
    );
    // A little-known film must not be crowded out by famous ones that only begin alike.
    const bestOf = (works, count) =>
      sortBy(uniqBy(works, 'id'), isOtherYear, work => -work.voteCount).slice(
        0,
        count,
      );
    const found = [namesakes, begun.flat()].flatMap(works =>
      bestOf(works, MOST_RESULTS / 2),
    );
    return this.#present(bestOf(found, MOST_RESULTS));
  }

  async #present(works) {
    const peopleOf = await this.catalogue.peopleOf(works.map(({ id }) => id));
    return works.map(work => ({
      ...pick(work, SHOWN),
      directors: namesOf(peopleOf.get(work.id), 'director').slice(
        0,
        MOST_DIRECTORS,
      ),
      cast: namesOf(peopleOf.get(work.id), 'actor').slice(0, MOST_ACTORS),
    }));
  }
}
