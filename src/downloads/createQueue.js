import { isDone } from '../lib/describeDownload';
import { attemptDownload } from './attemptDownload';
import { judgeFailure } from './judgeFailure';
import { waitReasonOf, mustEnd } from './networkRules';

const AT_ONCE = 3;
// While the app sleeps, iOS continues only the transfers that have started.
const IOS_TRANSFERS_AT_ONCE = 100;
const FIRST_WAIT_MS = 500;
const LONGEST_WAIT_MS = 15_000;

const NO_HISTORY = { notBeforeMs: 0, idleCount: 0, failureCount: 0 };

/** Works through one profile's queued downloads, in the order they were asked for. */
export function createQueue({
  platform,
  transport,
  settings,
  client,
  store,
  pictureFolder,
  onDone,
}) {
  const running = new Map();
  const histories = new Map();
  let timer;
  let isStopped = false;

  const historyOf = ({ folder }) => histories.get(folder) ?? NO_HISTORY;

  function hasRoom() {
    const asking = [...running.values()].filter(run => !run.isTransferring);
    return platform.os === 'ios'
      ? asking.length < AT_ONCE && running.size < IOS_TRANSFERS_AT_ONCE
      : running.size < AT_ONCE;
  }

  /** The wait before the next try doubles each time that a download makes no progress. */
  function retryOrFail(before, failure) {
    const after = store.get(before.itemId);
    const hasAdvanced =
      after.bytesDone > before.bytesDone ||
      after.preparedFraction > before.preparedFraction;
    const history = hasAdvanced && !failure ? NO_HISTORY : historyOf(before);
    const failureCount = history.failureCount + (failure ? 1 : 0);
    const waitMs = Math.min(
      FIRST_WAIT_MS * 2 ** history.idleCount,
      LONGEST_WAIT_MS,
    );
    if (failureCount >= failure?.tries) {
      histories.delete(before.folder);
      store.update(before, {
        state: 'failed',
        error: failure.message,
        preparedFraction: null,
      });
    } else {
      histories.set(before.folder, {
        failureCount,
        idleCount: history.idleCount + 1,
        notBeforeMs: Date.now() + waitMs,
      });
      store.update(before, { state: 'queued' });
    }
  }

  async function savedBytesOf({ itemId }) {
    const { etag, localPath, bytesDone } = store.get(itemId) ?? {};
    return etag
      ? (await platform.files.size(localPath).catch(() => bytesDone)) ?? 0
      : 0;
  }

  async function work(download, run) {
    const { signal } = run.controller;
    const error = await attemptDownload({
      platform,
      client,
      store,
      pictureFolder,
      download,
      signal,
      allowCellular: run.allowCellular,
      update: changes => !signal.aborted && store.update(download, changes),
      onTransferring() {
        run.isTransferring = true;
        advance();
      },
    }).catch(thrown => thrown);
    const bytesDone = await savedBytesOf(download);
    if (isStopped) {
      return;
    }
    store.update(download, { bytesDone });
    if (isDone(store.get(download.itemId))) {
      onDone(download);
    } else if (!signal.aborted) {
      retryOrFail(download, error && judgeFailure(error));
    }
  }

  function begin(download) {
    const run = {
      controller: new AbortController(),
      allowCellular: settings.get().cellularDownloads,
    };
    running.set(download.itemId, run);
    run.ended = work(download, run).finally(() => {
      running.delete(download.itemId);
      advance();
    });
  }

  /** Resolves once nothing writes to the download's folder any more. */
  function end({ itemId }) {
    const run = running.get(itemId);
    run?.controller.abort();
    return run?.ended;
  }

  function obeyNetwork() {
    running.forEach((run, itemId) => {
      if (
        !run.controller.signal.aborted &&
        !isDone(store.get(itemId)) &&
        mustEnd({ platform, settings }, run)
      ) {
        end({ itemId });
        store.update(store.get(itemId), { state: 'queued' });
      }
    });
  }

  /** Starts whatever may start. Call after any change that could allow more. */
  function advance() {
    clearTimeout(timer);
    obeyNetwork();
    if (
      isStopped ||
      waitReasonOf({ platform, settings, transport }) ||
      !client.canCall()
    ) {
      return;
    }
    let soonestMs = Infinity;
    for (const download of store.all()) {
      if (
        download.state === 'queued' &&
        !running.has(download.itemId) &&
        hasRoom()
      ) {
        const waitMs = historyOf(download).notBeforeMs - Date.now();
        if (waitMs > 0 && waitMs <= LONGEST_WAIT_MS) {
          soonestMs = Math.min(soonestMs, waitMs);
        } else {
          begin(download);
        }
      }
    }
    if (soonestMs < Infinity) {
      timer = setTimeout(advance, soonestMs);
    }
  }

  // These were running when the app was killed.
  store
    .all()
    .filter(({ state }) => state === 'downloading')
    .forEach(download => store.update(download, { state: 'queued' }));

  return {
    advance,
    end,
    stop() {
      isStopped = true;
      clearTimeout(timer);
      return Promise.all([...running.keys()].map(itemId => end({ itemId })));
    },
  };
}
