import { setTimeout as sleep } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import clamp from 'lodash/clamp';
import { SourceError } from '../fetching/sourceError';
import { targetOf } from '../fetching/targets';
import { OpenFiles } from '../subscriptions/media/openFiles';
import { Refresher } from '../subscriptions/refresher';
import { SubscribedItemsRepository } from '../subscriptions/subscribedItems.repository';
import { FORMATS, YtDlp } from './ytDlp';

const LONGEST_WAIT_MS = 30_000;

const readChapter = chapter => ({
  startSec: chapter.start_time,
  endSec: chapter.end_time,
  title: chapter.title,
});

/** YouTube refuses an address until the advert that it would have shown is over. */
async function targetWhenReady(item, format, signal) {
  const waitMs = (format.available_at ?? 0) * 1000 - Date.now();
  await sleep(clamp(waitMs, 0, LONGEST_WAIT_MS), null, { signal });
  return targetOf(item, format.url, format.http_headers);
}

/** Finds where a video or a broadcast can be had just now. Addresses last hours. */
@Injectable()
@Dependencies(OpenFiles, SubscribedItemsRepository, Refresher, YtDlp)
export class YoutubeMedia {
  constructor(files, items, refresher, ytDlp) {
    this.files = files;
    this.items = items;
    this.refresher = refresher;
    this.ytDlp = ytDlp;
  }

  onModuleInit() {
    this.files.addKind('youtube', (item, signal) =>
      this.#locateVideo(item, signal),
    );
  }

  /** The target of a broadcast's HLS. */
  async locateBroadcast(itemId) {
    const item = await this.items.find(itemId);
    const details = await this.ytDlp.inspect(item.remote.url, {
      format: FORMATS.live,
    });
    if (details.live_status !== 'is_live') {
      this.refresher.refreshSoon([item.subscriptionId]);
      throw new SourceError('This broadcast has ended.');
    }
    return targetWhenReady(item, details);
  }

  async #locateVideo(item, signal) {
    const details = await this.ytDlp.inspect(item.remote.url, {
      format: FORMATS.recorded,
      signal,
    });
    const formats = details.requested_formats ?? [details];
    const [media, sound] = await Promise.all(
      formats.map(format => targetWhenReady(item, format, signal)),
    );
    return { media, sound, chapters: details.chapters?.map(readChapter) };
  }
}
