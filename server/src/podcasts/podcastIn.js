import { once } from 'node:events';
import path from 'node:path';
import { Worker } from 'node:worker_threads';
import pLimit from 'p-limit';
import { SourceError } from '../fetching/sourceError';
import { countOf } from '../subscriptions/countOf';
import { readFeed } from './readFeed';

const MAX_EPISODES = 25_000;
// A longer feed would hold up every other request for more than a second. A
// shorter one is read in little more time than a thread takes to start.
const OWN_THREAD_FROM_CHARS = 8e6;

const oneAtATime = pLimit(1);

async function readInThread(workerData) {
  const worker = new Worker(path.join(__dirname, 'feedWorker.cjs'), {
    workerData,
    execArgv: [],
  });
  const [podcast] = await once(worker, 'message');
  return podcast;
}

/** What `readFeed` gives, or a SourceError that names the cause. */
export async function podcastIn(text, feedUrl) {
  const podcast =
    text.length < OWN_THREAD_FROM_CHARS
      ? readFeed(text, feedUrl)
      : await oneAtATime(() => readInThread({ text, feedUrl }));
  if (!podcast) {
    throw new SourceError(
      /<(rss|feed)\b/i.test(text)
        ? "The feed is damaged, and can't be read. Its publisher has to fix it."
        : 'What is at that address is not an RSS or Atom feed.',
    );
  }
  if (podcast.episodes.length > MAX_EPISODES) {
    const limit = countOf(MAX_EPISODES, 'episode');
    throw new SourceError(`The feed has more than the limit of ${limit}.`);
  }
  return podcast;
}
