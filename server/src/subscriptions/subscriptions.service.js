import { Dependencies, Injectable, NotFoundException } from '@nestjs/common';
import union from 'lodash/union';
import pLimit from 'p-limit';
import { Log } from '../core/log';
import { identityOf, typedAddress } from '../fetching/addresses';
import { typedBy } from '../fetching/targets';
import { RefresherService } from './refresher.service';
import { WebPicturesService } from './webPictures.service';
import { RemovedSubscriptionsService } from './removed/removed.service';
import { SubscriptionsRepository } from './subscriptions.repository';
import { SubscriptionTypesService } from './subscriptionTypes.service';

const PREVIEW_SAMPLES = 3;

export const noSuchSubscription = () =>
  new NotFoundException('That subscription has been removed.');

/** The `state` goes too, since it holds the address at which a feed was last found. */
const freshAddresses = ({ sourceUrl, guideUrl, listedAt, homeOrigins }) => ({
  sourceUrl,
  guideUrl,
  listedAt,
  homeOrigins,
  state: {},
});

/** An address from a directory or a fetched list does not replace the known one. */
const mergedAddresses = (known, source) => ({
  ...(!source.listedAt && { sourceUrl: source.sourceUrl, listedAt: null }),
  guideUrl: source.guideUrl ?? known.guideUrl,
  homeOrigins: union(known.homeOrigins, source.homeOrigins),
});

@Injectable()
@Dependencies(
  SubscriptionsRepository,
  SubscriptionTypesService,
  RefresherService,
  WebPicturesService,
  RemovedSubscriptionsService,
  Log,
)
export class SubscriptionsService {
  #oneAtATime = pLimit(1);

  constructor(repository, types, refresher, pictures, removed, log) {
    this.repository = repository;
    this.types = types;
    this.refresher = refresher;
    this.pictures = pictures;
    this.removed = removed;
    this.log = log;
  }

  /** Whether the household subscribes to something that has one of these identities. */
  async has(type, identities) {
    return (await this.repository.findKnownAs(type, identities)) !== null;
  }

  /** What adding would bring. It stores nothing. */
  async preview(caller, fields) {
    const { source, reading } = await this.#read(caller, fields, {
      isPreview: true,
    });
    return {
      type: source.type,
      title: source.title,
      summary: reading.summary ?? null,
      description: reading.description ?? null,
      samples: reading.samples?.slice(0, PREVIEW_SAMPLES) ?? [],
      artworkUrl: await this.pictures.inline(source, reading.pictureUrl),
      isSubscribed: await this.has(source.type, source.identities),
    };
  }

  /** Resolves to its id. A source that is there already, or was removed, is refreshed. */
  async add(caller, fields) {
    const { source, reading } = await this.#read(caller, fields);
    const { subscription, isNew } = await this.#oneAtATime(() =>
      this.#findOrCreate(source, reading.entries),
    );
    try {
      await this.refresher.store(subscription, reading);
    } catch (error) {
      if (isNew) {
        await this.repository.discard(subscription.id);
      }
      throw error;
    }
    return subscription.id;
  }

  /**
   * Lists many `{ type, sourceUrl, title, listedAt }` at once, and reads them in
   * the background. Resolves to the number that were new.
   */
  async addUnread(caller, sources) {
    const ids = [];
    for (const { title, ...source } of sources) {
      const { subscription, isNew, isBack } = await this.#oneAtATime(() =>
        this.#findOrCreate({
          ...typedBy(caller, source),
          title: title ?? new URL(source.sourceUrl).hostname,
          isNamedByOwner: false,
          identities: [identityOf(source.sourceUrl)],
        }),
      );
      if (isNew || isBack) {
        ids.push(subscription.id);
      }
    }
    this.#readInBackground(ids);
    return ids.length;
  }

  async remove(id) {
    const subscription = await this.repository.find(id);
    if (!subscription) {
      throw noSuchSubscription();
    }
    await this.#oneAtATime(() => this.removed.remove(subscription));
  }

  /** Only its entries show that a changed address leads to a removed subscription. */
  async #readInBackground(ids) {
    await this.refresher.refreshSoon(ids);
    await this.#oneAtATime(() => this.removed.handOverToTwins('podcast')).catch(
      err =>
        this.log.warn({ err }, 'Could not compare with removed subscriptions'),
    );
  }

  async #read(
    caller,
    { type, sourceUrl, guideUrl, title, listedAt = null },
    options = {},
  ) {
    const reader = this.types.get(type);
    const addresses = typedBy(caller, {
      sourceUrl: reader.addressOf?.(sourceUrl) ?? typedAddress(sourceUrl),
      guideUrl: type === 'iptv' && guideUrl ? typedAddress(guideUrl) : null,
      listedAt,
    });
    const reading = await reader.read({ ...addresses, state: {} }, options);
    const source = {
      ...addresses,
      type,
      title: title ?? (reading.title || new URL(addresses.sourceUrl).hostname),
      isNamedByOwner: Boolean(title),
      identities: union([identityOf(addresses.sourceUrl)], reading.identities),
    };
    return { source, reading };
  }

  /** Adding again is how the owner gives a new password, guide or name. */
  async #findOrCreate(source, entries) {
    const known =
      (await this.repository.findKnownAs(source.type, source.identities)) ??
      (await this.removed.restoreAs(source, entries));
    if (!known) {
      return { subscription: await this.repository.add(source), isNew: true };
    }
    // One that was removed, or sealed under a lost key, keeps no old address.
    const isBack = Boolean(known.removedAt) || known.sourceUrl === null;
    const subscription = {
      ...known,
      ...(source.isNamedByOwner && {
        title: source.title,
        isNamedByOwner: true,
      }),
      ...(isBack ? freshAddresses(source) : mergedAddresses(known, source)),
      identities: union(known.identities, source.identities),
    };
    if (isBack) {
      await this.repository.noteRefresh(subscription, known.refreshedAt);
    }
    return { subscription, isNew: false, isBack };
  }
}
