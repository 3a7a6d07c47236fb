import { Dependencies, Injectable } from '@nestjs/common';
import { AccessService } from '../access/access.service';
import { identityOf } from '../fetching/addresses';
import { targetOf } from '../fetching/targets';
import { webUrl } from '../fetching/webUrl';
import { Broadcast } from '../live/broadcast';
import { icyHeader } from '../live/icy';
import { LiveStreamsService } from '../live/liveStreams.service';
import { ReceiverService } from '../live/receiver.service';
import { distinctNames } from '../reading/text';
import { SubscribedItemsService } from '../subscriptions/subscribedItems.service';
import { SubscriptionTypesService } from '../subscriptions/subscriptionTypes.service';

const ASK_FOR_SONGS = { 'Icy-MetaData': '1' };
// What streaming servers say until somebody fills their settings in.
const PLACEHOLDER =
  /^(no name|unnamed server|unspecified( name| description)?|various|this is my server (name|description))$/i;

const streamOf = source => targetOf(source, source.sourceUrl, ASK_FOR_SONGS);

function describeStation(headers, listed) {
  const said = name =>
    icyHeader(headers, name)?.replace(PLACEHOLDER, '') || null;
  return {
    title: said('icy-name') ?? listed.name,
    description: said('icy-description'),
    genres: distinctNames(said('icy-genre')?.split(/[,;]/) ?? []),
    pictureUrl: listed.logoUrl ?? webUrl(said('icy-logo'))?.href,
  };
}

/** Internet radio: a subscription that is one live item. */
@Injectable()
@Dependencies(
  SubscriptionTypesService,
  SubscribedItemsService,
  LiveStreamsService,
  ReceiverService,
  AccessService,
)
export class StationsService {
  refreshEveryMs = 24 * 60 * 60_000;

  constructor(types, items, streams, receiver, access) {
    this.types = types;
    this.items = items;
    this.streams = streams;
    this.receiver = receiver;
    this.access = access;
  }

  onModuleInit() {
    this.types.set('radio', this);
    this.streams.addKind('radio', { findTarget: streamOf, isSoundOnly: true });
  }

  /** A station names its songs only while somebody is listening. */
  async song(viewer, itemId) {
    await this.access.requireItem(viewer, itemId);
    return { title: this.streams.songTitleOf(itemId) };
  }

  async read(source, { signal }) {
    const { headers, listed } = await this.#listenBriefly(source, signal);
    const station = describeStation(headers, listed);
    return {
      ...station,
      identities: listed.url ? [identityOf(listed.url)] : [],
      summary: ['Live radio', ...station.genres].join(' · '),
      entries: [station],
      save: ({ id, title }) =>
        this.items.save(id, 'radio', [
          { ...station, title, matchKey: 'station', isLive: true },
        ]),
    };
  }

  /** Only hearing some of it shows that an address is a station. */
  async #listenBriefly(source, signal) {
    const broadcast = new Broadcast(this.receiver, {
      findTarget: () => streamOf(source),
      isSoundOnly: true,
    });
    signal?.addEventListener('abort', () => broadcast.stop());
    try {
      return await broadcast.reception();
    } finally {
      broadcast.stop();
    }
  }
}
