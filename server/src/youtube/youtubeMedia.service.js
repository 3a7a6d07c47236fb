import { setTimeout as sleep } from 'node:timers/promises';
import { Dependencies, Injectable } from '@nestjs/common';
import clamp from 'lodash/clamp';
import { SourceError } from '../fetching/sourceError';
import { targetOf } from '../fetching/targets';
import { LiveStreamsService } from '../live/liveStreams.service';
import { OpenFilesService } from '../subscriptions/media/openFiles.service';
import { RefresherService } from '../subscriptions/refresher.service';
import { FORMATS, YtDlpService } from './ytDlp.service';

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
@Dependencies(
  OpenFilesService,
  LiveStreamsService,
  RefresherService,
  YtDlpService,
)
export class YoutubeMediaService {
  constructor(files, liveStreams, refresher, ytDlp) {
    this.files = files;
    this.liveStreams = liveStreams;
    this.refresher = refresher;
    this.ytDlp = ytDlp;
  }

  onModuleInit() {
    this.files.addKind('youtube', (item, signal) =>
      this.#locateVideo(item, signal),
    );
    this.liveStreams.addKind('youtube', {
      findTarget: (item, signal) => this.#locateBroadcast(item, signal),
    });
  }

  async #locateBroadcast(item, signal) {
    const details = await this.ytDlp.inspect(item.feedEntry.url, {
      format: FORMATS.live,
      signal,
    });
    if (details.live_status !== 'is_live') {
      this.refresher.refreshSoon([item.subscriptionId]);
      throw new SourceError('This broadcast has ended.');
    }
    return targetWhenReady(item, details, signal);
  }

  async #locateVideo(item, signal) {
    const details = await this.ytDlp.inspect(item.feedEntry.url, {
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
