import { Dependencies, Injectable } from '@nestjs/common';
import pick from 'lodash/pick';
import { Clock } from '../core/clock';
import { Config } from '../core/config';
import { hashOfName } from '../fetching/addresses';
import { SourceError } from '../fetching/sourceError';
import { countOf } from '../core/countOf';
import { SubscribedItemsService } from '../subscriptions/subscribedItems.service';
import { SubscriptionTypesService } from '../subscriptions/subscriptionTypes.service';
import { channelPath } from './channelAddress';
import { readChannel, readVideos } from './readListing';
import { FORMATS, YtDlpService } from './ytDlp.service';

const VIDEO = 'youtube';
// YouTube lists 30 at a request.
const VIDEOS_LISTED = { preview: 30, first: 210, refresh: 60 };
const BROADCASTS_LISTED = 30;
const BROADCASTS_ASKED_ABOUT = 3;

function summaryOf(videos) {
  const liveCount = videos.filter(video => video.isLive).length;
  const count = videos.length - liveCount;
  const recorded =
    count < VIDEOS_LISTED.preview
      ? countOf(count, 'video')
      : `${VIDEOS_LISTED.preview} videos or more`;
  return liveCount > 0 ? `${recorded} · Live now` : recorded;
}

/** YouTube channels, as a type of subscription. */
@Injectable()
@Dependencies(
  SubscriptionTypesService,
  SubscribedItemsService,
  YtDlpService,
  Config,
  Clock,
)
export class YoutubeTypeService {
  refreshEveryMs = 30 * 60_000;

  constructor(types, items, ytDlp, config, clock) {
    this.types = types;
    this.items = items;
    this.ytDlp = ytDlp;
    this.youtubeUrl = config.youtubeUrl;
    this.clock = clock;
  }

  onModuleInit() {
    this.types.set('youtube', this);
  }

  addressOf(typed) {
    return new URL(this.youtubeUrl + channelPath(typed)).href;
  }

  async read({ id, sourceUrl }, { signal, isPreview }) {
    const occasion = (isPreview && 'preview') || (id ? 'refresh' : 'first');
    const [uploads, streams] = await Promise.all([
      this.#tab(`${sourceUrl}/videos`, {
        count: VIDEOS_LISTED[occasion],
        signal,
      }),
      this.#tab(`${sourceUrl}/streams`, { count: BROADCASTS_LISTED, signal }),
    ]);
    const videos = [
      ...(await this.#broadcastsIn(streams, signal)),
      ...readVideos(uploads, this.clock.now()),
    ];
    if (videos.length === 0 && !streams) {
      throw new SourceError('That channel has no videos or broadcasts.');
    }
    const channel = readChannel(uploads ?? streams);
    return {
      ...pick(channel, 'title', 'description', 'pictureUrl'),
      summary: summaryOf(videos),
      samples: videos.map(video => video.title),
      identities: channel.id ? [hashOfName(channel.id)] : [],
      save: subscription => this.#save(subscription, channel, videos),
    };
  }

  /** A tab's listing, or null where the channel has no such tab. */
  #tab(url, options) {
    return this.ytDlp.list(url, options).catch(error => {
      if (!error.isMissingTab) {
        throw error;
      }
      return null;
    });
  }

  /** In one of YouTube's layouts, what is on air and what is to come look alike. */
  async #broadcastsIn(listing, signal) {
    const broadcasts = readVideos(listing, this.clock.now());
    const isKnown = broadcast => broadcast.isLive || broadcast.durationSec > 0;
    for (const unknown of broadcasts
      .filter(each => !isKnown(each))
      .slice(0, BROADCASTS_ASKED_ABOUT)) {
      const details = await this.ytDlp
        .inspect(unknown.feedEntry.url, { format: FORMATS.live, signal })
        .catch(() => null);
      unknown.isLive = details?.live_status === 'is_live';
    }
    return broadcasts.filter(isKnown);
  }

  /** Older videos stay, but a broadcast that left no recording goes. */
  async #save({ id, title }, channel, videos) {
    const parentId = await this.items.saveOne(id, 'youtubeChannel', {
      ...channel,
      matchKey: 'channel',
      title,
    });
    const known = await this.items.knownEntries(id, VIDEO);
    const recorded = known.filter(video => !video.isLive);
    await this.items.replaceAll(
      id,
      VIDEO,
      videos.map(video => ({ ...video, parentId, seriesTitle: title })),
      recorded,
    );
  }
}
