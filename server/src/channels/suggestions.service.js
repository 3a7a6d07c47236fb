import { Dependencies, Injectable } from '@nestjs/common';
import truncate from 'lodash/truncate';
import { FILM_AND_TV_VIDEOS } from '../../../contract/kinds';
import { SuggestionsRepository } from './suggestions.repository';

const FEWEST_TO_SUGGEST = 2;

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

@Injectable()
@Dependencies(SuggestionsRepository)
export class SuggestionsService {
  constructor(repository) {
    this.repository = repository;
  }

  /** Ready-made channels, each fit to be posted as it is. */
  async list(viewer) {
    const [genres, decades, series, kinds] = await Promise.all([
      this.repository.topGenres(viewer, 2),
      this.repository.topDecades(viewer, 1),
      this.repository.longestSeries(viewer, 1),
      this.repository.kindCounts(viewer, Object.keys(KIND_CHANNELS)),
    ]);
    return [
      ...genres.map(genreChannel),
      ...decades.map(decadeChannel),
      ...series.map(marathon),
      ...kinds.map(kindChannel),
    ].filter(({ itemCount }) => itemCount >= FEWEST_TO_SUGGEST);
  }
}
