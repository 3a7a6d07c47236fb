import { randomUUID } from 'node:crypto';
import { Dependencies, Injectable } from '@nestjs/common';
import pick from 'lodash/pick';
import { Clock } from '../core/clock';
import { identityOf, secretHider } from '../fetching/addresses';
import { targetOf } from '../fetching/targets';
import { countOf } from '../core/countOf';
import { SubscribedItemsService } from '../subscriptions/subscribedItems.service';
import { SubscriptionTypesService } from '../subscriptions/subscriptionTypes.service';
import { OpenFilesService } from '../subscriptions/media/openFiles.service';
import { FeedsService } from './feeds.service';
import { matchEpisodes } from './matchEpisodes';

const EPISODE = 'podcastEpisode';
const EXPLICIT = { ageRating: 'Explicit', minAge: 17 };

/** Podcasts, as a type of subscription. */
@Injectable()
@Dependencies(
  SubscriptionTypesService,
  SubscribedItemsService,
  OpenFilesService,
  FeedsService,
  Clock,
)
export class PodcastTypeService {
  refreshEveryMs = 60 * 60_000;

  constructor(types, items, files, feeds, clock) {
    this.types = types;
    this.items = items;
    this.files = files;
    this.feeds = feeds;
    this.clock = clock;
  }

  onModuleInit() {
    this.types.set('podcast', this);
    this.files.addKind(EPISODE, item => ({
      media: targetOf(item, item.feedEntry.url),
    }));
  }

  async read(source, { signal }) {
    const found = await this.feeds.read(source, signal);
    if (!found) {
      return null;
    }
    const { podcast, feedUrl, validators } = found;
    return {
      ...pick(podcast, 'title', 'description', 'pictureUrl'),
      summary: [podcast.author, countOf(podcast.episodes.length, 'episode')]
        .filter(Boolean)
        .join(' · '),
      samples: podcast.episodes.map(episode => episode.title),
      identities: [identityOf(feedUrl)],
      entries: podcast.episodes,
      save: async subscription => {
        await this.#save(subscription, found);
        return { state: { feedUrl, validators } };
      },
    };
  }

  /** Many feeds list only their latest episodes, so one that has left stays here. */
  async #save({ id, title, sourceUrl }, { podcast, feedUrl }) {
    // A private feed's notes often quote its own address.
    const hideSecrets = secretHider([sourceUrl, feedUrl]);
    const parentId = await this.items.saveOne(id, 'podcast', {
      ...pick(podcast, 'genres', 'pictureUrl'),
      ...(podcast.isExplicit && EXPLICIT),
      matchKey: 'podcast',
      title,
      artist: podcast.author,
      description: hideSecrets(podcast.description),
    });
    const known = await this.items.knownEntries(id, EPISODE);
    const matches = matchEpisodes(podcast.episodes, known);
    const entries = podcast.episodes.map((episode, place) => ({
      ...this.#entryOf(episode, place, matches.get(episode)),
      ...((episode.isExplicit || podcast.isExplicit) && EXPLICIT),
      parentId,
      seriesTitle: title,
      genres: podcast.genres,
      description: hideSecrets(episode.description),
    }));
    await this.items.save(id, EPISODE, entries);
  }

  #entryOf(episode, place, { matchKey = randomUUID(), measuredSec } = {}) {
    const { guid, url, title, publishedAt, hasVideo } = episode;
    // Undated episodes keep the feed's order, and none is newer than now.
    const latestMs = this.clock.now() - place;
    const addedAt = new Date(
      Math.min(Date.parse(publishedAt) || latestMs, latestMs),
    );
    return {
      title,
      season: episode.season,
      episode: episode.episode,
      pictureUrl: episode.pictureUrl,
      matchKey,
      addedAt,
      year: publishedAt && addedAt.getFullYear(),
      durationSec: measuredSec ?? episode.durationSec,
      feedEntry: { guid, url, title, publishedAt, hasVideo, measuredSec },
    };
  }
}
