import { Dependencies, Injectable } from '@nestjs/common';
import truncate from 'lodash/truncate';
import { FILM_AND_TV_VIDEOS } from '../../../contract/kinds';
import { withLimits } from '../access/visibility';
import {
  CARTOON_GENRES,
  FAMILY_MAX_AGE,
  familyBlocks,
  familyWeek,
  fridayFilm,
  onlyDuring,
  saturdayCartoons,
  SITCOM_GENRES,
  weeknightSitcoms,
} from './suggestions.clock';
import { SuggestionsRepository } from './suggestions.repository';

const FEWEST_TO_SUGGEST = 2;
const FEWEST_BLOCKS_OF_A_WEEK = 2;
const SITCOMS_IN_A_BLOCK = 4;

const KIND_CHANNELS = {
  movie: 'Movie night',
  track: 'Jukebox',
  homevideo: 'Home movies',
};

const genreChannel = ({ name, itemCount }) => ({
  name: `${truncate(name, { length: 60 })} all day`,
  rules: { kinds: FILM_AND_TV_VIDEOS, genres: [name] },
  order: 'shuffle',
  itemCount,
});

const decadeChannel = ({ year, itemCount }) => ({
  name: `Movies of the ${year}s`,
  rules: { kinds: ['movie'], yearFrom: year, yearTo: year + 9 },
  order: 'shuffle',
  itemCount,
});

const marathon = ({ id, title, itemCount }) => ({
  name: `${truncate(title, { length: 60 })} marathon`,
  rules: { kinds: ['episode'], seriesIds: [id] },
  order: 'sequential',
  itemCount,
});

const kindChannel = ({ kind, itemCount }) => ({
  name: KIND_CHANNELS[kind],
  rules: { kinds: [kind] },
  order: 'shuffle',
  itemCount,
});

const reruns = profile => ({
  name: 'Reruns',
  logo: { symbol: 'tv', color: 'indigo' },
  rules: { kinds: FILM_AND_TV_VIDEOS, seenBy: [profile.id] },
  order: 'shuffle',
});

const hasEnough = ({ itemCount }) => itemCount >= FEWEST_TO_SUGGEST;

@Injectable()
@Dependencies(SuggestionsRepository)
export class SuggestionsService {
  constructor(repository) {
    this.repository = repository;
  }

  /**
   * Ready-made channels, each fit to be posted as it is. Those with a clock need the
   * phone's `timeZone`, since a server in a container often keeps UTC.
   */
  async list(viewer, { timeZone }) {
    const [withClock, allDay] = await Promise.all([
      timeZone ? this.#withClock(viewer) : [],
      this.#allDay(viewer),
    ]);
    return [
      ...withClock.map(channel => ({ ...channel, timeZone })),
      ...allDay,
    ].filter(hasEnough);
  }

  async #allDay(viewer) {
    const [genres, decades, series, kinds, seen] = await Promise.all([
      this.repository.topGenres(viewer, 2),
      this.repository.topDecades(viewer, 1),
      this.repository.longestSeries(viewer, 1),
      this.repository.kindCounts(viewer, Object.keys(KIND_CHANNELS)),
      this.#counted(viewer, [reruns(viewer.profile)]),
    ]);
    return [
      ...genres.map(genreChannel),
      ...decades.map(decadeChannel),
      ...series.map(marathon),
      ...kinds.map(kindChannel),
      ...seen,
    ];
  }

  async #withClock(viewer) {
    const [sitcomIds, blocks] = await Promise.all([
      this.#sitcomIds(viewer),
      this.#familyBlocks(viewer),
    ]);
    const channels = [
      saturdayCartoons(),
      fridayFilm(),
      sitcomIds.length > 0 && weeknightSitcoms(sitcomIds),
      blocks.length >= FEWEST_BLOCKS_OF_A_WEEK && familyWeek(blocks),
    ];
    return this.#counted(viewer, channels.filter(Boolean));
  }

  /** The blocks for which the library has enough that suits a family. */
  async #familyBlocks(viewer) {
    const child = withLimits(viewer, {
      ageLimit: FAMILY_MAX_AGE,
      allowUnrated: false,
      hasPicks: false,
    });
    const blocks = familyBlocks(await this.#sitcomIds(child));
    const counted = await this.#counted(
      child,
      blocks.map(block => onlyDuring(block)),
    );
    return counted.filter(hasEnough).flatMap(channel => channel.blocks);
  }

  #sitcomIds(viewer) {
    return this.repository.halfHourSeries(viewer, {
      genres: SITCOM_GENRES,
      notGenres: CARTOON_GENRES,
      limit: SITCOMS_IN_A_BLOCK,
    });
  }

  #counted(viewer, channels) {
    return Promise.all(
      channels.map(async channel => ({
        ...channel,
        itemCount: await this.repository.countItems(viewer, channel),
      })),
    );
  }
}
