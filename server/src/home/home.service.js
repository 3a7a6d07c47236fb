import { Dependencies, Injectable } from '@nestjs/common';
import dayjs from 'dayjs';
import sortBy from 'lodash/sortBy';
import { Clock } from '../core/clock';
import { FavoritesService } from '../favorites/favorites.service';
import { ItemSummariesService } from '../items/itemSummaries.service';
import { LibraryService } from '../library/library.service';
import { dailyPivot } from '../recommendations/dailyPivot';
import { RecommendationsService } from '../recommendations/recommendations.service';
import { ArrivalsRepository } from './arrivals.repository';
import { arrivalTiles } from './arrivalTiles';
import { RediscoverService } from './rediscover.service';
import { WatchingRepository } from './watching.repository';

const ROW_LENGTH = 20;
const CONTINUE_LENGTH = 40;

const ROWS = [
  { id: 'continue', title: 'Continue watching' },
  { id: 'nextUp', title: 'Next up' },
  { id: 'recent', title: 'Recently added' },
  { id: 'recommended', title: 'Recommended' },
  { id: 'favorites', title: 'Favorites' },
  { id: 'rediscover', title: 'Rediscover' },
];

/** The last row, Rediscover, leads with what no row above it shows. */
function withRepeatsLast(lists) {
  const above = lists.slice(0, -1);
  const shown = new Set(above.flat().map(entry => entry.id));
  const isRepeat = entry => shown.has(entry.id) && !entry.isMemory;
  return [...above, sortBy(lists.at(-1), isRepeat)];
}

/** The best recommendation that has the pictures to fill the feature card. */
function featuredIn(rows) {
  const { items } = rows.find(row => row.id === 'recommended');
  return (
    items.find(item => item.backdropUrl) ??
    items.find(item => item.artworkUrl) ??
    items[0] ??
    null
  );
}

@Injectable()
@Dependencies(
  WatchingRepository,
  ArrivalsRepository,
  RecommendationsService,
  FavoritesService,
  RediscoverService,
  LibraryService,
  ItemSummariesService,
  Clock,
)
export class HomeService {
  constructor(
    watching,
    arrivals,
    recommendations,
    favorites,
    rediscover,
    library,
    summaries,
    clock,
  ) {
    this.watching = watching;
    this.arrivals = arrivals;
    this.recommendations = recommendations;
    this.favorites = favorites;
    this.rediscover = rediscover;
    this.library = library;
    this.summaries = summaries;
    this.clock = clock;
  }

  async forViewer(
    viewer,
    today = dayjs(this.clock.now()).format('YYYY-MM-DD'),
  ) {
    const entries = this.#entriesByRow(viewer, today);
    const [hasSources, ...lists] = await Promise.all([
      this.library.hasSources(viewer),
      ...ROWS.map(row => entries[row.id]),
    ]);
    const items = await this.summaries.describeLists(
      viewer,
      withRepeatsLast(lists),
    );
    const rows = ROWS.map((row, place) => ({ ...row, items: items[place] }));
    return { rows, featured: featuredIn(rows), hasSources };
  }

  #entriesByRow(viewer, today) {
    const daily = {
      today,
      pivot: dailyPivot(viewer.profile.id, today),
      limit: ROW_LENGTH,
    };
    return {
      recommended: this.recommendations.forViewer(viewer, daily),
      continue: this.watching.underWay(viewer, CONTINUE_LENGTH),
      nextUp: this.watching.nextUp(viewer, ROW_LENGTH),
      recent: this.#recentlyAdded(viewer),
      favorites: this.favorites.newest(viewer, ROW_LENGTH),
      rediscover: this.rediscover.forViewer(viewer, daily),
    };
  }

  async #recentlyAdded(viewer) {
    const arrivals = await Promise.all([
      this.arrivals.singles(viewer, ROW_LENGTH),
      this.arrivals.byParent(viewer, ROW_LENGTH),
      this.arrivals.byFolder(viewer, ROW_LENGTH),
    ]);
    return arrivalTiles(arrivals.flat(), ROW_LENGTH);
  }
}
