import { buffer } from 'node:stream/consumers';
import { Dependencies, Injectable } from '@nestjs/common';
import { programPath } from '../core/projectPath';
import { Workers } from '../core/workers';
import { FetcherService } from '../fetching/fetcher.service';
import { openText } from '../fetching/openText';
import { targetOf } from '../fetching/targets';
import { LiveStreamsService } from '../live/liveStreams.service';
import { countOf } from '../core/countOf';
import { SubscribedItemsService } from '../subscriptions/subscribedItems.service';
import { SubscriptionTypesService } from '../subscriptions/subscriptionTypes.service';
import { GuideLoaderService } from './guide/guideLoader.service';
import { readPlaylist } from './readPlaylist';
import { recogniseChannels } from './recogniseChannels';

const LIMITS = { maxBytes: 150e6, timeoutMs: 120_000 };

function summaryOf(channels, guideUrl) {
  const { size } = new Set(channels.flatMap(channel => channel.groups));
  return [
    countOf(channels.length, 'channel'),
    size > 0 && countOf(size, 'group'),
    guideUrl ? 'With a guide' : 'No guide',
  ]
    .filter(Boolean)
    .join(' · ');
}

/** IPTV playlists as subscriptions. Each channel is a live item, with its groups as genres. */
@Injectable()
@Dependencies(
  SubscriptionTypesService,
  SubscribedItemsService,
  LiveStreamsService,
  GuideLoaderService,
  FetcherService,
)
export class IptvPlaylistsService {
  refreshEveryMs = 12 * 60 * 60_000;
  // Decoding a long playlist takes seconds, and memory that its guide needs next.
  #workers = new Workers(programPath('playlistWorker'), {
    type: 'process',
    idleMs: 0,
  });

  constructor(types, items, streams, guides, fetcher) {
    this.types = types;
    this.items = items;
    this.streams = streams;
    this.guides = guides;
    this.fetcher = fetcher;
  }

  onModuleInit() {
    this.types.set('iptv', this);
    this.streams.addKind('iptv', {
      findTarget: item =>
        targetOf(item, item.feedEntry.url, item.feedEntry.headers),
    });
  }

  async read(source, { signal }) {
    const { title, channels, guideUrl } = await this.#fetch(source, signal);
    // A wrong address is refused while the owner still has the form open.
    if (source.guideUrl && !source.id) {
      await this.guides.check(targetOf(source, source.guideUrl), signal);
    }
    return {
      title,
      summary: summaryOf(channels, source.guideUrl ?? guideUrl),
      samples: channels.map(channel => channel.name),
      entries: channels,
      save: async (subscription, stopped) => {
        // Emptying the list frees it while the guide loads.
        await this.#saveChannels(subscription.id, channels.splice(0));
        const url = subscription.guideUrl ?? guideUrl;
        return { rest: url && this.guides.load(subscription, url, stopped) };
      },
    };
  }

  async #fetch(source, signal) {
    const { body, url } = await openText(this.fetcher, targetOf(source), {
      ...LIMITS,
      signal,
      expected: 'an M3U playlist',
    });
    const text = await this.#workers.run('decodeText', await buffer(body));
    return readPlaylist(text, url);
  }

  async #saveChannels(subscriptionId, channels) {
    const known = await this.items.knownEntries(subscriptionId, 'iptv');
    const keys = recogniseChannels(channels, known);
    const entries = channels.map((channel, at) => ({
      matchKey: keys[at],
      title: channel.name,
      genres: channel.groups,
      trackNo: at + 1,
      pictureUrl: channel.logoUrl,
      isLive: true,
      feedEntry: channel,
    }));
    await this.items.replaceAll(subscriptionId, 'iptv', entries);
  }
}
