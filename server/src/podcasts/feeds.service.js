import { buffer } from 'node:stream/consumers';
import { Dependencies, Injectable } from '@nestjs/common';
import { programPath } from '../core/projectPath';
import { Workers } from '../core/workers';
import { identityOf } from '../fetching/addresses';
import { FetcherService } from '../fetching/fetcher.service';
import { openText } from '../fetching/openText';
import { SourceError } from '../fetching/sourceError';
import { targetOf } from '../fetching/targets';

const LIMITS = { maxBytes: 50e6, timeoutMs: 30_000 };
const FEEDS_TRIED_ON_PAGE = 3;

const hasEpisodes = found => found?.podcast?.episodes.length > 0;

/** Finds and fetches a podcast's feed, wherever it has moved to. */
@Injectable()
@Dependencies(FetcherService)
export class FeedsService {
  // Reading a long feed would hold up every other request for a second or more.
  #workers = new Workers(programPath('feedWorker'));

  constructor(fetcher) {
    this.fetcher = fetcher;
  }

  onApplicationShutdown() {
    this.#workers.end();
  }

  /**
   * `{ podcast, feedUrl, fetchedUrl, validators }`, where `feedUrl` is the
   * address to ask next time. Null where the feed has not changed.
   */
  async read(source, signal) {
    const { feedUrl = source.sourceUrl, validators } = source.state;
    // With no validators a whole feed will come, so its reader loads meanwhile.
    if (!validators) {
      this.#workers.warmUp();
    }
    const document = await this.#fetch(source, feedUrl, { signal, validators });
    if (document.isUnchanged) {
      const moved = { ...source, state: { feedUrl: document.feedUrl } };
      return document.feedUrl === feedUrl ? null : this.read(moved, signal);
    }
    const found = document.feedUrls
      ? await this.#discover(source, document.feedUrls, signal)
      : document;
    const latest = (await this.#followMove(source, found, signal)) ?? found;
    if (!hasEpisodes(latest)) {
      throw new SourceError('That feed has no episodes to listen to.');
    }
    return latest;
  }

  async #fetch(source, url, options) {
    const answer = await openText(this.fetcher, targetOf(source, url), {
      ...LIMITS,
      ...options,
      expected: "a podcast's feed",
    });
    const { url: fetchedUrl, validators, isUnchanged } = answer;
    const feedUrl = answer.movedTo ?? url;
    const bytes = await buffer(answer.body);
    if (isUnchanged) {
      return { isUnchanged, feedUrl };
    }
    const { refusal, ...found } = await this.#workers.run(
      'readDocument',
      bytes,
      fetchedUrl,
    );
    if (refusal) {
      throw new SourceError(refusal);
    }
    return { ...found, feedUrl, fetchedUrl, validators };
  }

  async #discover(source, feedUrls, signal) {
    let failure = new SourceError(
      'That address is a web page, and it names no podcast feed. Look on it for a link called RSS.',
    );
    // A feed that has become a web page must not turn into some other podcast.
    const urls = source.state.feedUrl ? [] : feedUrls;
    for (const url of urls.slice(0, FEEDS_TRIED_ON_PAGE)) {
      try {
        const found = await this.#fetch(source, url, { signal });
        if (hasEpisodes(found)) {
          return found;
        }
      } catch (error) {
        failure = error;
      }
    }
    throw failure;
  }

  /** A new address is trusted only once it works, since many are left over or mistyped. */
  async #followMove(source, { podcast: { newFeedUrl }, fetchedUrl }, signal) {
    if (!newFeedUrl || identityOf(newFeedUrl) === identityOf(fetchedUrl)) {
      return null;
    }
    const moved = await this.#fetch(source, newFeedUrl, { signal }).catch(
      () => null,
    );
    return hasEpisodes(moved) ? moved : null;
  }
}
