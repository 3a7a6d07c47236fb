import { ConflictException, Dependencies, Injectable } from '@nestjs/common';
import { z } from 'zod';
import {
  identityOf,
  typedAddress,
  withoutSecrets,
} from '../fetching/addresses';
import { Fetcher } from '../fetching/fetcher';
import { SourceError } from '../fetching/sourceError';
import { targetOf } from '../fetching/targets';
import { webUrl } from '../fetching/webUrl';
import { cleanLine } from '../reading/text';
import { RemotePictures } from '../subscriptions/remotePictures';
import { SubscriptionsRepository } from '../subscriptions/subscriptions.repository';
import { SubscriptionsService } from '../subscriptions/subscriptions.service';
import { DirectoryRepository } from './directory.repository';

const LIMITS = { maxBytes: 5e6, timeoutMs: 15_000 };
const MAX_RESULTS = 20;
const TRIAL_TERM = 'news';

const text = z.string().nullish().catch(null);

/** The part of the iTunes Search format that is used. */
const searchAnswer = z.object({
  results: z.array(
    z.object({
      feedUrl: text,
      collectionName: text,
      trackName: text,
      artistName: text,
      artworkUrl100: text,
      artworkUrl600: text,
    }),
  ),
});

function resultsIn({ bytes }) {
  try {
    return searchAnswer.parse(JSON.parse(bytes.toString())).results;
  } catch {
    throw new SourceError(
      'That address does not answer as a podcast directory does. Its address usually ends in /search.',
    );
  }
}

/** Searches the podcast directory that the owner chose. None is built in. */
@Injectable()
@Dependencies(
  DirectoryRepository,
  SubscriptionsRepository,
  SubscriptionsService,
  Fetcher,
  RemotePictures,
)
export class DirectoryService {
  constructor(repository, stored, subscriptions, fetcher, pictures) {
    this.repository = repository;
    this.stored = stored;
    this.subscriptions = subscriptions;
    this.fetcher = fetcher;
    this.pictures = pictures;
  }

  async describe() {
    const url = await this.repository.address();
    return { url: url && withoutSecrets(url) };
  }

  /** Keeps an address once a search of it has worked. */
  async choose(typed) {
    const url = typedAddress(typed);
    await this.#ask(url, TRIAL_TERM);
    await this.repository.saveAddress(url);
    return this.describe();
  }

  async search(term) {
    const url = await this.#requireAddress();
    const results = (await this.#ask(url, term)).filter(result =>
      webUrl(result.feedUrl),
    );
    const items = await Promise.all(
      results.slice(0, MAX_RESULTS).map(result => this.#present(url, result)),
    );
    return { items, total: items.length, nextCursor: null };
  }

  /** The owner did not type this address, so it may reach no more than the directory's own. */
  async subscribe(feedUrl) {
    const listedAt = await this.#requireAddress();
    return this.subscriptions.add({
      type: 'podcast',
      sourceUrl: feedUrl,
      listedAt,
    });
  }

  async #requireAddress() {
    const url = await this.repository.address();
    if (!url) {
      throw new ConflictException(
        'Choose a podcast directory before searching.',
      );
    }
    return url;
  }

  async #ask(sourceUrl, term) {
    const url = new URL(sourceUrl);
    url.searchParams.set('term', term);
    url.searchParams.set('media', 'podcast');
    url.searchParams.set('limit', MAX_RESULTS);
    return resultsIn(
      await this.fetcher.read(targetOf({ sourceUrl }, url.href), LIMITS),
    );
  }

  async #present(sourceUrl, result) {
    const feedUrl = webUrl(result.feedUrl);
    const known = await this.stored.findKnownAs('podcast', [
      identityOf(feedUrl),
    ]);
    return {
      feedUrl: feedUrl.href,
      title:
        cleanLine(result.collectionName ?? result.trackName) ?? feedUrl.host,
      author: cleanLine(result.artistName),
      artworkUrl: await this.pictures.inline(
        { sourceUrl },
        result.artworkUrl600 ?? result.artworkUrl100,
      ),
      isSubscribed: known !== null,
    };
  }
}
