import { randomUUID } from 'node:crypto';
import pick from 'lodash/pick';
import remove from 'lodash/remove';
import {
  directoryListing,
  newSubscription,
  podcastDirectory,
} from '../../contract/subscriptions';
import { findItem, pageOf, presentItem } from './present';
import { parseOrRefuse, refuse } from './refuse';
import { NOTHING_KEPT } from './sources';

/** A row of `state.subscriptions` or, with `removedAt`, of `state.removedSubscriptions`. */
export const makeSubscription = fields => ({
  id: randomUUID(),
  type: 'podcast',
  sourceUrl: 'https://example.org/feed',
  guideUrl: null,
  itemCount: 1,
  item: null,
  refreshedAt: '2026-01-01T00:00:00.000Z',
  isRefreshing: false,
  error: null,
  ...fields,
});

/**
 * The fake reads no feeds. A test says what lies at an address in `state.feeds`,
 * as `{ type, sourceUrl, title, samples }`, and the directory lists its podcasts.
 */
export function subscriptionRoutes({ route, state }) {
  const find = (subscriptions, { id }) =>
    subscriptions.find(subscription => subscription.id === id) ??
    refuse(404, 'There is no such subscription.');

  const takeFrom = (subscriptions, params) =>
    remove(subscriptions, { id: find(subscriptions, params).id })[0];

  const feedAt = sourceUrl =>
    state.feeds.find(feed => feed.sourceUrl === sourceUrl) ??
    refuse(422, 'There is nothing at that address.');

  const isSubscribed = ({ sourceUrl }) =>
    state.subscriptions.some(known => known.sourceUrl === sourceUrl);

  function subscribeTo(sourceUrl) {
    const { samples, ...feed } = feedAt(sourceUrl);
    const added = makeSubscription({ ...feed, itemCount: samples.length });
    state.subscriptions.push(added);
    return added;
  }

  route('GET /subscriptions', () => pageOf(state.subscriptions, {}));

  route('POST /subscriptions/preview', 'owner', ({ body }) => {
    const feed = feedAt(parseOrRefuse(newSubscription, body).sourceUrl);
    return {
      ...pick(feed, 'type', 'title', 'samples'),
      summary: null,
      description: null,
      artworkUrl: null,
      isSubscribed: isSubscribed(feed),
    };
  });

  route('POST /subscriptions', 'owner', ({ body }) =>
    subscribeTo(parseOrRefuse(newSubscription, body).sourceUrl),
  );

  route('POST /subscriptions/:id/refresh', 'owner', ({ params }) =>
    find(state.subscriptions, params),
  );

  route('DELETE /subscriptions/:id', 'owner', ({ params, now }) => {
    state.removedSubscriptions.unshift({
      ...takeFrom(state.subscriptions, params),
      removedAt: new Date(now).toISOString(),
    });
  });

  route('GET /removed-subscriptions', 'owner', () =>
    state.removedSubscriptions.map(removed => ({
      ...pick(removed, 'id', 'type', 'title', 'sourceUrl', 'removedAt'),
      kept: { ...NOTHING_KEPT, items: removed.itemCount },
    })),
  );

  route('POST /removed-subscriptions/:id/restore', 'owner', ({ params }) => {
    const { removedAt, ...back } = takeFrom(state.removedSubscriptions, params);
    state.subscriptions.push(back);
    return back;
  });

  route('DELETE /removed-subscriptions/:id', 'owner', ({ params }) => {
    takeFrom(state.removedSubscriptions, params);
  });

  route('GET /items/:id/episodes', ({ profile, params, query }) => {
    const show = findItem(state, params.id);
    const episodes = state.items
      .filter(item => item.seriesId === show.id)
      .map(item => ({
        ...presentItem(state, profile, item),
        description: item.description,
      }))
      .filter(item => !(query.unplayed === 'true' && item.isWatched));
    return pageOf(episodes, query);
  });

  route('GET /podcasts/directory', 'owner', () => state.podcastDirectory);

  route('PUT /podcasts/directory', 'owner', ({ body }) => {
    state.podcastDirectory = parseOrRefuse(podcastDirectory, body);
    return state.podcastDirectory;
  });

  route('GET /podcasts/directory/search', 'owner', () => {
    const listings = state.feeds
      .filter(feed => feed.type === 'podcast')
      .map(feed => ({
        feedUrl: feed.sourceUrl,
        title: feed.title,
        author: null,
        artworkUrl: null,
        isSubscribed: isSubscribed(feed),
      }));
    return pageOf(listings, {});
  });

  route('POST /podcasts/directory/subscriptions', 'owner', ({ body }) =>
    subscribeTo(parseOrRefuse(directoryListing, body).feedUrl),
  );

  route('POST /podcasts/import', 'owner', ({ body: { opml } }) => {
    const named = state.feeds.filter(feed => opml.includes(feed.sourceUrl));
    const fresh = named.filter(feed => !isSubscribed(feed));
    fresh.forEach(feed => subscribeTo(feed.sourceUrl));
    return {
      added: fresh.length,
      alreadyThere: named.length - fresh.length,
      skipped: [],
    };
  });
}
