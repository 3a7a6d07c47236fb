import { Dependencies, Injectable } from '@nestjs/common';
import truncate from 'lodash/truncate';
import { allGroupsOf, itemIdsIn } from '../../../contract/channelRules';
import { FILM_AND_TV_VIDEOS } from '../../../contract/kinds';
import { SearchIndexerService } from '../search/searchIndexer.service';
import { EditorRepository } from './editor.repository';
import { LineupService } from './lineup.service';
import { presentChannel } from './presentChannel';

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

/** Helps the owner to make a channel. It changes nothing. */
@Injectable()
@Dependencies(EditorRepository, LineupService, SearchIndexerService)
export class EditorService {
  constructor(repository, lineup, indexer) {
    this.repository = repository;
    this.lineup = lineup;
    this.indexer = indexer;
  }

  /** A channel, with the `names` of the ids in its rules. */
  async describe(viewer, id) {
    const channel = await this.lineup.require(viewer, id);
    const sourceIds = allGroupsOf(channel)
      .flatMap(rules => rules.folders)
      .map(folder => folder.sourceId);
    const ids = [...itemIdsIn(channel), ...sourceIds];
    const names = await this.repository.names(viewer, ids);
    return { ...presentChannel(channel), names };
  }

  async choices(viewer, query) {
    await this.indexer.catchUp();
    return this.repository.choices(viewer, query);
  }

  /** Ready-made channels, each fit to be posted as it is. */
  async suggestions(viewer) {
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
