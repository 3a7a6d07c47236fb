import { ConflictException, Dependencies, Injectable } from '@nestjs/common';
import { z } from 'zod';
import {
  identityOf,
  typedAddress,
  withoutSecrets,
} from '../fetching/addresses';
import { FetcherService } from '../fetching/fetcher.service';
import { SourceError } from '../fetching/sourceError';
import { targetOf, typedBy } from '../fetching/targets';
import { webUrl } from '../fetching/webUrl';
import { cleanLine } from '../reading/text';
import { WebPicturesService } from '../subscriptions/webPictures.service';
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

const sourceOf = ({ url, isFromHome }) =>
  typedBy({ isAtHome: isFromHome }, { sourceUrl: url });

/** Searches the podcast directory that the owner chose. None is built in. */
@Injectable()
@Dependencies(
  DirectoryRepository,
  SubscriptionsService,
  FetcherService,
  WebPicturesService,
)
export class DirectoryService {
  constructor(repository, subscriptions, fetcher, pictures) {
    this.repository = repository;
    this.subscriptions = subscriptions;
    this.fetcher = fetcher;
    this.pictures = pictures;
  }

  async describe() {
    const { url } = await this.repository.read();
    return { url: url && withoutSecrets(url) };
  }

  /** Keeps an address once a search of it has worked. */
  async choose(caller, typed) {
    const directory = { url: typedAddress(typed), isFromHome: caller.isAtHome };
    await this.#ask(sourceOf(directory), TRIAL_TERM);
    await this.repository.save(directory);
    return this.describe();
  }

  async search(term) {
    const source = sourceOf(await this.#require());
    const results = (await this.#ask(source, term)).filter(result =>
      webUrl(result.feedUrl),
    );
    const items = await Promise.all(
      results
        .slice(0, MAX_RESULTS)
        .map(result => this.#present(source, result)),
    );
    return { items, total: items.length, nextCursor: null };
  }

  /** The owner did not type this address, so it may reach no more than the directory's own. */
  async subscribe(caller, feedUrl) {
    const { url: listedAt, isFromHome } = await this.#require();
    return this.subscriptions.add(
      { isAtHome: caller.isAtHome && isFromHome },
      { type: 'podcast', sourceUrl: feedUrl, listedAt },
    );
  }

  async #require() {
    const directory = await this.repository.read();
    if (!directory.url) {
      throw new ConflictException(
        'Choose a podcast directory before searching.',
      );
    }
    return directory;
  }

  async #ask(source, term) {
    const url = new URL(source.sourceUrl);
    url.searchParams.set('term', term);
    url.searchParams.set('media', 'podcast');
    url.searchParams.set('limit', MAX_RESULTS);
    return resultsIn(
      await this.fetcher.read(targetOf(source, url.href), LIMITS),
    );
  }

  async #present(source, result) {
    const feedUrl = webUrl(result.feedUrl);
    return {
      feedUrl: feedUrl.href,
      title:
        cleanLine(result.collectionName ?? result.trackName) ?? feedUrl.host,
      author: cleanLine(result.artistName),
      artworkUrl: await this.pictures.inline(
        source,
        result.artworkUrl600 ?? result.artworkUrl100,
      ),
      isSubscribed: await this.subscriptions.has('podcast', [
        identityOf(feedUrl),
      ]),
    };
  }
}
