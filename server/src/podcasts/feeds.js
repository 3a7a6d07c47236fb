import { buffer } from 'node:stream/consumers';
import { Dependencies, Injectable } from '@nestjs/common';
import { identityOf } from '../fetching/addresses';
import { Fetcher } from '../fetching/fetcher';
import { openText } from '../fetching/openText';
import { SourceError } from '../fetching/sourceError';
import { targetOf } from '../fetching/targets';
import { textOf } from '../fetching/textOf';
import { feedsOnPage, isWebPage } from './feedsOnPage';
import { podcastIn } from './podcastIn';

const LIMITS = { maxBytes: 50e6, timeoutMs: 30_000 };
const FEEDS_TRIED_ON_PAGE = 3;

const hasEpisodes = found => found?.podcast.episodes.length > 0;

/** Finds and fetches a podcast's feed, wherever it has moved to. */
@Injectable()
@Dependencies(Fetcher)
export class Feeds {
  constructor(fetcher) {
    this.fetcher = fetcher;
  }

  /**
   * `{ podcast, feedUrl, fetchedUrl, validators }`, where `feedUrl` is the
   * address to ask next time. Null where the feed has not changed.
   */
  async read(source, signal) {
    const { feedUrl = source.sourceUrl, validators } = source.state;
    const document = await this.#fetch(source, feedUrl, { signal, validators });
    if (document.isUnchanged) {
      const atNewAddress = { ...source, state: { feedUrl: document.movedTo } };
      return validators && document.movedTo
        ? this.read(atNewAddress, signal)
        : null;
    }
    const found = isWebPage(document.text)
      ? await this.#discover(source, document, signal)
      : await this.#parse(document);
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
    const text = textOf({ ...answer, bytes: await buffer(answer.body) });
    return { ...answer, text, feedUrl: answer.movedTo ?? url };
  }

  async #parse({ text, url, feedUrl, validators }) {
    return {
      podcast: await podcastIn(text, url),
      feedUrl,
      fetchedUrl: url,
      validators,
    };
  }

  async #discover(source, page, signal) {
    let failure = new SourceError(
      'That address is a web page, and it names no podcast feed. Look on it for a link called RSS.',
    );
    // A feed that has become a web page must not turn into some other podcast.
    const urls = source.state.feedUrl ? [] : feedsOnPage(page.text, page.url);
    for (const url of urls.slice(0, FEEDS_TRIED_ON_PAGE)) {
      try {
        const document = await this.#fetch(source, url, { signal });
        const found = await this.#parse(document);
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
    const moved = await this.#fetch(source, newFeedUrl, { signal })
      .then(document => this.#parse(document))
      .catch(() => null);
    return hasEpisodes(moved) ? moved : null;
  }
}
